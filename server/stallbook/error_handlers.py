"""Converts exceptions to the `{code, message, details}` response."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from stallbook import errors
from stallbook.database import UNAVAILABLE_ERRORS

MAX_REPORTED_FIELD_COUNT = 20

logger = logging.getLogger(__name__)


def build_error_response(error: errors.ApiError) -> JSONResponse:
    body = {"code": error.code, "message": error.message, "details": error.details}
    return JSONResponse(body, error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.ApiError)
    async def handle_api_error(_request: Request, error: errors.ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        messages = {
            ".".join(map(str, item["loc"])): item["msg"]
            for item in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        }
        summary = "; ".join(f"{field}: {message}" for field, message in messages.items())
        return build_error_response(errors.ValidationFailedError(summary, {"fields": messages}))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        error_classes = {
            404: errors.NotFoundError,
            405: errors.MethodNotAllowedError,
            413: errors.PayloadTooLargeError,
        }
        error_class = error_classes.get(error.status_code, errors.ValidationFailedError)
        return build_error_response(error_class(error.detail))

    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("PostgreSQL did not answer: %s", type(error.__cause__ or error).__name__)
        return build_error_response(errors.DatabaseUnavailableError("PostgreSQL did not answer"))

    for error_class in UNAVAILABLE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)
