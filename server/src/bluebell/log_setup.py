"""One JSON object per line on standard output, without personal data."""

import logging
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger


def _describe_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Keep an exception's type and stack. Its message can quote an address, a token or a row."""
    if isinstance(error := event.pop("exc_info", None), BaseException):
        event["error_type"] = type(error).__qualname__
        frames = traceback.extract_tb(error.__traceback__)
        event["stack"] = [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames]
    return event


class LibraryLogHandler(logging.Handler):
    """Logs a library's message template without its arguments, which hold URLs and job arguments."""

    def emit(self, record: logging.LogRecord) -> None:
        error = record.exc_info[1] if record.exc_info else None
        structlog.get_logger().log(
            record.levelno, str(record.msg).strip(), logger=record.name, exc_info=error
        )


def configure_logging(level: str) -> None:
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            _describe_exception,
            structlog.processors.JSONRenderer(),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    logging.basicConfig(level=logging.WARNING, handlers=[LibraryLogHandler()], force=True)
    logging.captureWarnings(capture=True)
    # Uvicorn's own command gives this logger a handler that prints client addresses and signed URLs.
    logging.getLogger("uvicorn.access").disabled = True
