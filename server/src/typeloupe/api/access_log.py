"""An access log that names the route, never the URL, its query or any header."""

import logging
import time

from flask import Flask, Response, g, request

logger = logging.getLogger("typeloupe.access")


def init_access_log(app: Flask) -> None:
    app.before_request(_start_timer)
    app.after_request(_log_request)


def _start_timer() -> None:
    g.request_start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    route = request.url_rule or "(no route)"
    logger.info("%s %s %d %.0f ms", request.method, route, response.status_code, duration_ms)
    return response
