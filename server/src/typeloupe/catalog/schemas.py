"""Requests and responses of the catalog endpoints."""

from pydantic import Field

from typeloupe.api.schemas import ApiModel, Identifier, UserText


class FontPath(ApiModel):
    font_id: Identifier


class PreviewQuery(ApiModel):
    text: UserText = ""
    """The family name is drawn when this is empty."""
    height_px: int = Field(default=96, ge=16, le=512)


class FontCounts(ApiModel):
    all: int
    freemium: int
    commercial: int
    google: int


class CatalogResponse(ApiModel):
    font_counts: FontCounts
