"""Logging that cannot leak what users sent."""

import logging
import re
import traceback

# A query string, or the bytes that Gunicorn quotes from a malformed request.
REQUEST_DATA_PATTERN = re.compile(r"(\?|Invalid request from ip=\S* )\S.*")


class RedactingFormatter(logging.Formatter):
    """Omits request data and exception messages, in which libraries quote their input."""

    def format(self, record: logging.LogRecord) -> str:
        message = REQUEST_DATA_PATTERN.sub(r"\1[redacted]", record.getMessage())
        line = f"{self.formatTime(record)} {record.levelname} {record.name}: {message}"
        error = record.exc_info[1] if record.exc_info else None
        return f"{line}\n{_format_trace(error)}" if error else line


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
    # In a Redis outage it demands a restart, although the next request reconnects.
    logging.getLogger("celery.backends.asynchronous").disabled = True
