"""Gives each request an id and one log line, and turns an unexpected exception into a 500."""

import logging
import secrets
import time
from urllib.parse import quote

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from stallbook.error_handlers import build_error_response
from stallbook.errors import InternalError
from stallbook.logs import current_request_id, format_redacted_traceback

logger = logging.getLogger("stallbook.requests")


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        context_token = current_request_id.set(request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception as error:
            logger.error("Unexpected exception\n%s", format_redacted_traceback(error))
            if status_code is None:
                internal_error = InternalError("Unexpected server error", {"requestId": request_id})
                await build_error_response(internal_error)(scope, receive, send_with_request_id)
        finally:
            duration_ms = (time.perf_counter() - start_time) * 1000
            # The path is decoded, so it can hold a line break until it is quoted again.
            path = quote(scope["path"])
            logger.info("%s %s %s %.1fms", scope["method"], path, status_code, duration_ms)
            current_request_id.reset(context_token)
