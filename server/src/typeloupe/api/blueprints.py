"""Blueprints whose routes appear in the OpenAPI file, and their shared response descriptions."""

from flask_openapi import APIBlueprint
from pydantic.alias_generators import to_camel

PNG_RESPONSE = {
    "description": "Black text on a transparent background",
    "content": {"image/png": {"schema": {"type": "string", "format": "binary"}}},
}


def describe_error(*codes: str) -> dict[str, object]:
    """Return the OpenAPI response of an `ErrorResponse` whose code is one of `codes`."""
    return {
        "description": ", ".join(f"`{code}`" for code in codes),
        "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
    }


def create_blueprint(name: str) -> APIBlueprint:
    """Return a blueprint tagged `name`, whose operation ids are its function names in camelCase."""
    return APIBlueprint(
        name,
        __name__,
        abp_tags=[{"name": name}],
        abp_responses={
            403: describe_error("https_required"),
            422: describe_error("invalid_request"),
            429: describe_error("rate_limited"),
            503: describe_error("unavailable", "overloaded", "stale_index"),
        },
        operation_id_callback=lambda name, **_: to_camel(name),
    )
