"""Draws glyph outlines as anti-aliased coverage."""

import math
from dataclasses import dataclass

import cv2
import numpy as np
import uharfbuzz as hb
from numpy.typing import NDArray

from typeloupe.rendering.fonts import UNITS_PER_EM
from typeloupe.rendering.shaping import MISSING_GLYPH_BOX, MISSING_GLYPH_ID, ShapedLine

MISSING_GLYPH_STROKE_EM = 0.04


@dataclass(frozen=True, slots=True)
class Viewport:
    """The pixel rectangle to draw, relative to the origin, with y pointing down."""

    left: int
    top: int
    width: int
    height: int


def enclose_bounds(
    bounds: tuple[float, float, float, float], pixels_per_em: float, padding_px: int
) -> Viewport:
    """Return the viewport around `bounds`: left, top, right and bottom in em."""
    left = math.floor(bounds[0] * pixels_per_em) - padding_px
    top = math.floor(bounds[1] * pixels_per_em) - padding_px
    right = math.ceil(bounds[2] * pixels_per_em) + padding_px
    bottom = math.ceil(bounds[3] * pixels_per_em) + padding_px
    return Viewport(left, top, right - left, bottom - top)


def rasterize_glyphs(
    font: hb.Font,
    glyph_ids: list[int],
    origins_px: list[list[float]],
    pixels_per_em: float,
    viewport: Viewport,
) -> NDArray[np.uint8]:
    """Return coverage in 0-255, shaped (viewport.height, viewport.width)."""
    scale = pixels_per_em / UNITS_PER_EM
    rasterizer = hb.RasterDraw()
    rasterizer.extents = hb.RasterExtents(
        viewport.left, viewport.top, viewport.width, viewport.height, viewport.width
    )
    missing_origins = []
    for glyph_id, (x, y) in zip(glyph_ids, origins_px, strict=True):
        if glyph_id == MISSING_GLYPH_ID:
            missing_origins.append((x - viewport.left, y - viewport.top))
        else:
            # HarfBuzz stores rows bottom to top, so the mirrored y scale gives top to bottom.
            rasterizer.transform = (scale, 0, 0, -scale, x, y)
            rasterizer.draw_glyph(font, glyph_id)
    pixels = np.frombuffer(bytearray(rasterizer.render().buffer), dtype=np.uint8)
    coverage = pixels.reshape(viewport.height, viewport.width)
    for x, y in missing_origins:
        _draw_missing_glyph(coverage, x, y, pixels_per_em)
    return coverage


def rasterize_line(line: ShapedLine, pixels_per_em: float, viewport: Viewport) -> NDArray[np.uint8]:
    """Return coverage in 0-255, shaped (viewport.height, viewport.width)."""
    origins_px = (line.origins * pixels_per_em).tolist()
    return rasterize_glyphs(line.font, line.glyph_ids, origins_px, pixels_per_em, viewport)


def _draw_missing_glyph(
    coverage: NDArray[np.uint8], x: float, y: float, pixels_per_em: float
) -> None:
    left, top, right, bottom = (edge * pixels_per_em for edge in MISSING_GLYPH_BOX)
    thickness = max(1, round(MISSING_GLYPH_STROKE_EM * pixels_per_em))
    top_left = (round(x + left), round(y + top))
    bottom_right = (round(x + right), round(y + bottom))
    cv2.rectangle(coverage, top_left, bottom_right, (255,), thickness)
