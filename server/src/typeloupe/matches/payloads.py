"""The parameters and results that jobs hold."""

from pydantic import BaseModel

from typeloupe.catalog.licenses import Category
from typeloupe.recognition.types import FitParameters


class MatchParameters(BaseModel):
    category: Category
    typed_text: str | None


class RankedFont(BaseModel):
    font_id: str
    score: float
    equivalent_font_ids: list[str]
    fit_parameters: FitParameters | None


class Ranking(BaseModel):
    recognized_text: str
    fonts: list[RankedFont]  # by descending score
    stage_durations_ms: dict[str, float]


class OverlayParameters(BaseModel):
    font_id: str
    text: str
