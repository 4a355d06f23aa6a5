"""Request rate limits, counted per endpoint and client address."""

import time

from flask import Flask, Response, request
from flask_limiter import Limiter, RequestLimit
from flask_limiter.util import get_remote_address

from typeloupe.api.error_handlers import create_error_response
from typeloupe.settings import Settings
from typeloupe.task_queue import REDIS_SOCKET_OPTIONS


def init_rate_limits(app: Flask, settings: Settings) -> None:
    limits_by_endpoint: dict[str | None, str] = {
        "uploads.upload_crop": settings.upload_rate_limit,
        "matches.match_fonts": settings.match_rate_limit,
        "matches.get_overlay": settings.match_rate_limit,
    }
    Limiter(
        # A client chooses its own device id, so a limit on that would bind nobody.
        get_remote_address,
        app=app,
        default_limits=[
            lambda: limits_by_endpoint.get(request.endpoint, settings.default_rate_limit)
        ],
        storage_uri=settings.celery_broker_url or "memory://",
        storage_options=dict(REDIS_SOCKET_OPTIONS),
        # While Redis is down, each process counts for itself.
        in_memory_fallback_enabled=True,
        on_breach=_create_refusal,
    )


def _create_refusal(request_limit: RequestLimit) -> Response:
    message = f"Requests from {get_remote_address()} exceed the limit of {request_limit.limit}"
    response = create_error_response(429, "rate_limited", message)
    response.headers["Retry-After"] = str(max(1, request_limit.reset_at - int(time.time())))
    return response
