"""Limits that a request's body must meet before a schema sees it."""

from typing import Any

from flask import Flask, Response, request
from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json
from werkzeug.exceptions import RequestEntityTooLarge

from typeloupe.api.error_handlers import create_error_response

# Holds an incompressible 1600 x 1600 px image with four 8-bit channels.
MAX_BODY_BYTES = 12 * 1024 * 1024
MAX_FORM_PARTS = 16
# flask-openapi passes each text field to json.loads, which fails on long nested or numeric input.
MAX_FORM_FIELD_LENGTH = 500


class _DepthLimitedJsonProvider(DefaultJSONProvider):
    """Treats deep nesting and lone surrogates as invalid JSON, which the json module does not."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s)


def init_body_limits(app: Flask) -> None:
    app.config.update(MAX_CONTENT_LENGTH=MAX_BODY_BYTES, MAX_FORM_PARTS=MAX_FORM_PARTS)
    app.json = _DepthLimitedJsonProvider(app)
    app.before_request(_refuse_long_form_field)
    app.register_error_handler(RequestEntityTooLarge, _handle_large_body)


def _refuse_long_form_field() -> Response | None:
    for name, value in request.form.items():
        if len(value) > MAX_FORM_FIELD_LENGTH:
            message = (
                f"{name:.40} has {len(value)} characters; "
                f"the limit for a part without a filename is {MAX_FORM_FIELD_LENGTH}"
            )
            return create_error_response(422, "invalid_request", message)
    return None


def _handle_large_body(_error: RequestEntityTooLarge) -> Response:
    # A chunked body has no declared length.
    byte_count = request.content_length or "too many"
    message = (
        f"The body has {byte_count} bytes; the limits are {MAX_BODY_BYTES} bytes, "
        f"{MAX_FORM_PARTS} parts and {MAX_FORM_FIELD_LENGTH} characters a text field"
    )
    return create_error_response(413, "request_too_large", message)
