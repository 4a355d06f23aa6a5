"""Endpoints that run the recognizer on a stored crop."""

from flask import Response

from typeloupe.api.blueprints import PNG_RESPONSE, create_blueprint, describe_error
from typeloupe.api.schemas import DeviceHeader
from typeloupe.matches.payloads import MatchParameters, OverlayParameters
from typeloupe.matches.responses import build_match_response
from typeloupe.matches.schemas import MatchRequest, MatchResponse, OverlayPath, OverlayQuery
from typeloupe.matches.services import rank_fonts, render_overlay_png

blueprint = create_blueprint("matches")


@blueprint.post(
    "/matches",
    responses={
        200: MatchResponse,
        404: describe_error("upload_not_found"),
        413: describe_error("request_too_large"),
        422: describe_error("invalid_request", "non_latin_text", "no_latin_glyphs"),
    },
)
def match_fonts(header: DeviceHeader, body: MatchRequest) -> Response:
    """Rank the fonts of a category by their similarity to a crop."""
    parameters = MatchParameters(category=body.category, typed_text=body.typed_text or None)
    ranking = rank_fonts(header.device_id, body.remote_image_key, parameters)
    response = build_match_response(ranking).create_response()
    response.headers["Server-Timing"] = ", ".join(
        f"{stage};dur={duration_ms:.1f}"
        for stage, duration_ms in ranking.stage_durations_ms.items()
    )
    return response


@blueprint.get(
    "/uploads/<remoteImageKey>/overlays/<fontId>",
    responses={
        200: PNG_RESPONSE,
        404: describe_error("upload_not_found", "font_not_found"),
        422: describe_error("invalid_request", "text_not_fitted"),
    },
)
def get_overlay(header: DeviceHeader, path: OverlayPath, query: OverlayQuery) -> Response:
    """Draw text in a font where the crop shows it, in an image of the crop's size."""
    parameters = OverlayParameters(font_id=path.font_id, text=query.text)
    overlay_png = render_overlay_png(header.device_id, path.remote_image_key, parameters)
    return Response(overlay_png, mimetype="image/png")
