"""Logging that cannot leak what users sent."""

import logging
import re
import traceback
from typing import Any

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"
QUERY_STRING_PATTERN = re.compile(r"\?\S.*")


class RedactingFormatter(logging.Formatter):
    """Omits query strings and exception messages, in which libraries quote their input."""

    def __init__(self) -> None:
        super().__init__(LOG_FORMAT)

    def formatMessage(self, record: logging.LogRecord) -> str:  # noqa: N802 (overrides)
        return QUERY_STRING_PATTERN.sub("?[redacted]", super().formatMessage(record))

    def formatException(self, exc_info: Any) -> str:  # noqa: N802 (overrides)
        return _format_trace(exc_info[1])


def _format_trace(error: BaseException) -> str:
    """Return the stack frames and the type of `error`, after those of its causes."""
    frames = "".join(traceback.format_tb(error.__traceback__))
    error_type = type(error)
    trace = f"{frames}{error_type.__module__}.{error_type.__qualname__}"
    return f"{_format_trace(error.__cause__)}, which caused:\n{trace}" if error.__cause__ else trace


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(handlers=[handler])
    logging.getLogger("typeloupe").setLevel(logging.INFO)
    # The development server's access log would repeat ours.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
