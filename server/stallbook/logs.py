"""Log configuration. Codes, tokens, request bodies and query values are never logged."""

import logging
import traceback
from contextvars import ContextVar

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s [%(request_id)s] %(message)s"

current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(_add_request_id)
    handler.addFilter(_redact_exception)
    logging.basicConfig(format=LOG_FORMAT, handlers=[handler])
    logging.getLogger("stallbook").setLevel(logging.INFO)
    # uvicorn's access log includes query strings.
    logging.getLogger("uvicorn.access").disabled = True
    # uvicorn logs the exceptions of WebSocket routes through its own handler.
    logging.getLogger("uvicorn.error").addFilter(_redact_exception)


def format_redacted_traceback(error: BaseException) -> str:
    """Format frames and exception types without messages, which can quote a row or a request."""
    frames = "".join(traceback.format_tb(error.__traceback__))
    text = f"{frames}{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, BaseExceptionGroup):
        for nested_error in error.exceptions:
            text += f"\nContains:\n{format_redacted_traceback(nested_error)}"
    if error.__cause__ is None:
        return text
    return f"{text}\nCaused by:\n{format_redacted_traceback(error.__cause__)}"


def _add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get()
    return True


def _redact_exception(record: logging.LogRecord) -> bool:
    if record.exc_info and (error := record.exc_info[1]):
        record.exc_text = format_redacted_traceback(error)
        record.exc_info = None
    return True
