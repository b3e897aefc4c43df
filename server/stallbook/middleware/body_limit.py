"""Refuses an oversized request body before it is buffered."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from stallbook.error_handlers import build_error_response
from stallbook.errors import PayloadTooLargeError
from stallbook.imports.limits import MAX_FILE_BYTES

MAX_JSON_BYTES = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_UPLOAD_BYTES = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
UPLOAD_PATH_PREFIX = "/buyer-imports"


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        route_path = scope["path"].removeprefix(scope.get("root_path", ""))
        is_upload = route_path.startswith(UPLOAD_PATH_PREFIX)
        max_bytes = MAX_UPLOAD_BYTES if is_upload else MAX_JSON_BYTES
        error_message = f"Request body exceeds maxBytes={max_bytes}"
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            await build_error_response(PayloadTooLargeError(error_message))(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                # While it reads a body, FastAPI turns every other exception into a 400.
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, error_message)
            return message

        await self.app(scope, receive_within_limit, send)
