"""Converts exceptions to the `{code, message, details}` response."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from stallbook import errors

MAX_REPORTED_FIELD_COUNT = 20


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
        error_classes = {404: errors.NotFoundError, 405: errors.MethodNotAllowedError}
        error_class = error_classes.get(error.status_code, errors.ValidationFailedError)
        return build_error_response(error_class(error.detail))

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(errors.DatabaseUnavailableError("PostgreSQL did not answer"))
