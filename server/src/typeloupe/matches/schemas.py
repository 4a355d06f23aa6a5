"""Requests and responses of the match and overlay endpoints."""

from pydantic import Field

from typeloupe.api.schemas import ApiModel, Identifier, UserText
from typeloupe.catalog.licenses import Category, License
from typeloupe.catalog.schemas import FontPath
from typeloupe.recognition.types import FitParameters
from typeloupe.uploads.schemas import UploadPath


class MatchRequest(ApiModel):
    remote_image_key: Identifier
    category: Category
    typed_text: UserText | None = None
    """The letters that the crop shows: Latin letters, digits, punctuation and symbols."""


class EquivalentFont(ApiModel):
    """Another family that draws the crop's letters identically."""

    font_id: str
    name: str
    license: License
    source_url: str


class MatchResult(ApiModel):
    font_id: str
    """Identifies one style of a family."""
    score: float = Field(ge=0, le=1)
    name: str
    """The family name."""
    style_name: str
    weight: int
    is_italic: bool
    publisher: str
    license: License
    source_url: str
    preview_image_url: str
    style_tags: list[str]
    equivalent_fonts: list[EquivalentFont]
    fit_parameters: FitParameters | None
    """Null when the text could not be fitted."""


class MatchResponse(ApiModel):
    recognized_text: str
    results: list[MatchResult]
    """Up to 31 families by descending score; empty for no text or a category without fonts."""


class OverlayPath(FontPath, UploadPath):
    pass


class OverlayQuery(ApiModel):
    text: UserText
