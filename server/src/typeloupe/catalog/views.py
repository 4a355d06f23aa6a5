"""Endpoints that describe the catalog. None of them serves a font file."""

from flask import Response, request

from typeloupe.api.blueprints import PNG_RESPONSE, create_blueprint, describe_error
from typeloupe.catalog.schemas import CatalogResponse, FontCounts, FontPath, PreviewQuery
from typeloupe.catalog.services import count_fonts_by_category, find_font, get_font_source
from typeloupe.database import db
from typeloupe.errors import FontNotFoundError
from typeloupe.rendering.preview import encode_coverage_png, render_preview

# Private, because a shared cache would keep the user's text.
PREVIEW_CACHE_CONTROL = "private, max-age=86400"

blueprint = create_blueprint("catalog")


@blueprint.get(
    "/fonts/<fontId>/preview",
    responses={200: PNG_RESPONSE, 304: None, 404: describe_error("font_not_found")},
)
def get_preview(path: FontPath, query: PreviewQuery) -> Response:
    """Draw one line of text in a font."""
    font = find_font(path.font_id)
    if font is None:
        raise FontNotFoundError
    db.session.close()  # frees the connection for the duration of the rendering
    text = query.text or font.family_name
    coverage = render_preview(get_font_source(font), text, query.height_px)
    response = Response(encode_coverage_png(coverage), mimetype="image/png")
    response.headers["Cache-Control"] = PREVIEW_CACHE_CONTROL
    response.add_etag()
    response.make_conditional(request)
    return response


@blueprint.get("/catalog", responses={200: CatalogResponse})
def get_font_counts() -> Response:
    """Count the fonts in each category."""
    font_counts = FontCounts.model_validate(count_fonts_by_category())
    return CatalogResponse(font_counts=font_counts).create_response()
