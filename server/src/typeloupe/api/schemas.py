"""Schemas that several endpoints share."""

from functools import cache
from typing import Annotated, Any
from uuid import UUID

from flask import Response
from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from typeloupe.text import MAX_TEXT_LENGTH, normalize_text

Identifier = Annotated[str, Field(max_length=128, pattern=r"^[A-Za-z0-9_-]+$")]
UserText = Annotated[str, Field(max_length=MAX_TEXT_LENGTH), AfterValidator(normalize_text)]


class ApiModel(BaseModel):
    """Has snake_case fields in Python and camelCase fields in HTTP."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        serialize_by_alias=True,
        use_attribute_docstrings=True,
        validate_by_name=True,
    )

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]
        # flask-openapi asks for the schema on every request, and building it takes milliseconds.
        return super().model_json_schema(*args, **kwargs)

    def create_response(self, status: int = 200) -> Response:
        return Response(self.model_dump_json(), status, mimetype="application/json")


class DeviceHeader(ApiModel):
    device_id: UUID = Field(alias="X-Device-Id")


class ErrorResponse(ApiModel):
    code: str
    message: str
