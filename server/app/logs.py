"""JSON logs on standard output, free of user data."""

import logging
import sys
import time
import traceback
from collections.abc import Iterator
from contextlib import contextmanager

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger


def summarize_exception(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    """Replace `exc_info` with the type and stack: an exception's message can quote user data."""
    exc_info = event.pop("exc_info", None)
    if exc_info:
        error = exc_info[1] if isinstance(exc_info, tuple) else sys.exception()
        if error is not None:
            event["exception"] = f"{type(error).__module__}.{type(error).__qualname__}"
            event["stack"] = [
                f"{frame.f_globals.get('__name__')}:{line_number}"
                for frame, line_number in traceback.walk_tb(error.__traceback__)
            ]
    return event


@contextmanager
def log_and_suppress(event: str, **fields: object) -> Iterator[None]:
    """Log an exception as `event`, and continue after the block."""
    try:
        yield
    except Exception:
        structlog.get_logger().exception(event, **fields)


def get_elapsed_ms(start: float) -> float:
    """Return the milliseconds since the `time.perf_counter()` value `start`."""
    return round((time.perf_counter() - start) * 1000, 1)


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        summarize_exception,
    ]
    renderer = structlog.processors.JSONRenderer(default=str)
    structlog.configure(
        processors=[*processors, renderer],
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    library_handler = logging.StreamHandler(sys.stdout)
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(foreign_pre_chain=processors, processor=renderer)
    )
    logging.basicConfig(handlers=[library_handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    logging.getLogger("uvicorn").handlers = [library_handler]
    # RequestMiddleware writes the access log, without the query string or the client address.
    logging.getLogger("uvicorn.access").handlers = []
