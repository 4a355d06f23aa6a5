"""Requests and responses of the upload endpoints."""

from typing import Annotated, Self

import flask_openapi
import numpy as np
from pydantic import Field, FiniteFloat, field_validator, model_validator
from werkzeug.datastructures import FileStorage

from typeloupe.api.schemas import ApiModel, Identifier
from typeloupe.uploads.png import MAX_SIDE_PX
from typeloupe.uploads.warp import Warp

SideLengthPx = Annotated[int, Field(ge=1, le=MAX_SIDE_PX)]


class Point(ApiModel):
    x: FiniteFloat
    y: FiniteFloat


class UploadForm(ApiModel):
    image: flask_openapi.FileStorage
    """A PNG file whose longest side is at most 1600 px."""
    corners: Annotated[list[Point], Field(min_length=4, max_length=4)] | None = None
    """A JSON array of positions in `image`, clockwise from the text's top left."""
    output_width_px: SideLengthPx | None = None
    output_height_px: SideLengthPx | None = None

    @field_validator("image")
    @classmethod
    def require_file(cls, image: object) -> object:
        # flask_openapi.FileStorage also accepts a text field.
        if not isinstance(image, FileStorage):
            raise ValueError("expected a file part with a filename")
        return image

    @model_validator(mode="after")
    def require_complete_warp(self) -> Self:
        warp_fields = (self.corners, self.output_width_px, self.output_height_px)
        if any(warp_fields) and not all(warp_fields):
            raise ValueError("corners, outputWidthPx and outputHeightPx must be sent together")
        return self

    def get_warp(self) -> Warp | None:
        if not (self.corners and self.output_width_px and self.output_height_px):
            return None
        corners = np.array([(corner.x, corner.y) for corner in self.corners])
        return Warp(corners, (self.output_width_px, self.output_height_px))


class UploadPath(ApiModel):
    remote_image_key: Identifier


class UploadResponse(ApiModel):
    remote_image_key: str
