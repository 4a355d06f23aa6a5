"""Transport rules: HTTPS, trusted proxies, CORS and response headers."""

from flask import Flask, Response, request
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from typeloupe.api.error_handlers import create_error_response
from typeloupe.settings import Settings

HSTS_POLICY = "max-age=63072000; includeSubDomains"
PREFLIGHT_MAX_AGE_SECONDS = 3600


def init_security(app: Flask, settings: Settings) -> None:
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    app.after_request(_add_security_headers)
    if settings.is_development:
        # The browser preview runs on Expo's port.
        CORS(app, max_age=PREFLIGHT_MAX_AGE_SECONDS)
    else:
        app.before_request(_refuse_plain_http)


def _refuse_plain_http() -> Response | None:
    # A redirect would hide from the client that it has already sent its data unencrypted.
    if request.is_secure:
        return None
    return create_error_response(403, "https_required", "The scheme is http; only https is served")


def _add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    if request.is_secure:
        response.headers["Strict-Transport-Security"] = HSTS_POLICY
    return response
