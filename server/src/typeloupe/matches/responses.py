"""Joins a ranking with the catalog's font details."""

from urllib.parse import urlencode

from flask import request

from typeloupe.catalog.models import Font
from typeloupe.catalog.services import find_fonts
from typeloupe.matches.payloads import RankedFont, Ranking
from typeloupe.matches.schemas import EquivalentFont, MatchResponse, MatchResult
from typeloupe.text import MAX_TEXT_LENGTH


def build_match_response(ranking: Ranking) -> MatchResponse:
    """Return the response, without the fonts that left the catalog during the match."""
    fonts_by_id = find_fonts(
        {
            font_id
            for ranked_font in ranking.fonts
            for font_id in (ranked_font.font_id, *ranked_font.equivalent_font_ids)
        }
    )
    # Clients send this text back for previews and overlays, so it must be within their limit.
    text = ranking.recognized_text[:MAX_TEXT_LENGTH]
    preview_query = urlencode({"text": text})
    results = [
        _build_result(ranked_font, fonts_by_id, preview_query)
        for ranked_font in ranking.fonts
        if ranked_font.font_id in fonts_by_id
    ]
    return MatchResponse(recognized_text=text, results=results)


def _build_result(
    ranked_font: RankedFont, fonts_by_id: dict[str, Font], preview_query: str
) -> MatchResult:
    font = fonts_by_id[ranked_font.font_id]
    return MatchResult(
        font_id=font.id,
        score=ranked_font.score,
        name=font.family_name,
        style_name=font.style_name,
        weight=font.weight,
        is_italic=font.is_italic,
        publisher=font.publisher,
        license=font.license,
        source_url=font.source_url,
        preview_image_url=f"{request.root_url}fonts/{font.id}/preview?{preview_query}",
        style_tags=font.style_tags,
        equivalent_fonts=[
            _build_equivalent_font(fonts_by_id[font_id])
            for font_id in ranked_font.equivalent_font_ids
            if font_id in fonts_by_id
        ],
        fit_parameters=ranked_font.fit_parameters,
    )


def _build_equivalent_font(font: Font) -> EquivalentFont:
    return EquivalentFont(
        font_id=font.id, name=font.family_name, license=font.license, source_url=font.source_url
    )
