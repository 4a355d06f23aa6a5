"""Turns every exception into a `{ code, message }` response."""

import logging
from http import HTTPStatus

from flask import Flask, Response
from flask.typing import ResponseReturnValue
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from typeloupe import errors
from typeloupe.api.schemas import ErrorResponse
from typeloupe.catalog.errors import StaleIndexError
from typeloupe.database import DATABASE_OUTAGE_ERRORS
from typeloupe.recognition.types import NoLatinGlyphsError

logger = logging.getLogger(__name__)

RETRY_AFTER_SECONDS = 2
MAX_REPORTED_PROBLEMS = 5
STATUS_AND_CODE_BY_ERROR: dict[type[Exception], tuple[int, str]] = {
    errors.FontNotFoundError: (404, "font_not_found"),
    errors.UploadNotFoundError: (404, "upload_not_found"),
    errors.UnsupportedImageFormatError: (415, "unsupported_image_format"),
    errors.ImageTooLargeError: (422, "image_too_large"),
    errors.InvalidCornersError: (422, "invalid_corners"),
    errors.InvalidImageError: (422, "invalid_image"),
    errors.NonLatinTextError: (422, "non_latin_text"),
    errors.TextNotFittedError: (422, "text_not_fitted"),
    NoLatinGlyphsError: (422, "no_latin_glyphs"),
    errors.TaskQueueFullError: (503, "overloaded"),
    errors.TaskUnavailableError: (503, "unavailable"),
    StaleIndexError: (503, "stale_index"),
}


def register_error_handlers(app: Flask) -> None:
    for error_type in STATUS_AND_CODE_BY_ERROR:
        app.register_error_handler(error_type, _handle_domain_error)
    for error_type in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_type, _handle_database_outage)
    # Flask logs any other exception and passes it here as an InternalServerError.
    app.register_error_handler(HTTPException, _handle_http_error)


def create_error_response(status: int, code: str, message: str) -> Response:
    response = ErrorResponse(code=code, message=message).create_response(status)
    if status == HTTPStatus.SERVICE_UNAVAILABLE:
        logger.warning("%s: %s", code, message)
        response.headers["Retry-After"] = str(RETRY_AFTER_SECONDS)
    return response


def handle_validation_error(error: ValidationError) -> Response:
    problems = error.errors()[:MAX_REPORTED_PROBLEMS]
    message = "; ".join(_describe_problem(problem) for problem in problems)
    return create_error_response(422, "invalid_request", message)


def _describe_problem(problem: ErrorDetails) -> str:
    if problem["type"] == "model_type" and not problem["loc"]:
        return "The body must be a JSON object, sent as application/json"
    field_path = ".".join(str(part) for part in problem["loc"]) or "request"
    description = f"{field_path}: {problem['msg']}"
    value = problem["input"]
    if problem["type"] == "string_too_long":
        return f"{description}, not {len(value)}"
    if isinstance(value, str | int | float):
        return f"{description}, not {value!s:.40}"
    return description


def _handle_domain_error(error: Exception) -> Response:
    status, code = STATUS_AND_CODE_BY_ERROR[type(error)]
    return create_error_response(status, code, str(error))


def _handle_database_outage(_error: Exception) -> Response:
    return create_error_response(503, "unavailable", "The database is unreachable")


def _handle_http_error(error: HTTPException) -> ResponseReturnValue:
    if error.response is not None:
        return error
    status = HTTPStatus(error.code or 500)
    response = create_error_response(status, status.name.lower(), status.description)
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or ())
    return response
