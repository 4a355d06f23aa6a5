"""Draws glyph outlines as anti-aliased coverage."""

import cv2
import numpy as np
import uharfbuzz as hb
from numpy.typing import NDArray

from typeloupe.rendering.fonts import UNITS_PER_EM
from typeloupe.rendering.shaping import MISSING_GLYPH_BOX, MISSING_GLYPH_ID, ShapedLine

MISSING_GLYPH_STROKE_EM = 0.04


def create_transforms(origins_px: NDArray[np.float64], pixels_per_em: float) -> NDArray[np.float64]:
    """Return (glyph_count, 2, 3) transforms that set upright glyphs at `origins_px`."""
    transforms = np.zeros((len(origins_px), 2, 3))
    transforms[:, 0, 0] = transforms[:, 1, 1] = pixels_per_em
    transforms[:, :, 2] = origins_px
    return transforms


def rasterize_line(
    line: ShapedLine, transforms: NDArray[np.float64], shape: tuple[int, ...]
) -> NDArray[np.uint8]:
    """Return coverage in 0-255 with the given (height, width) shape.

    `transforms` is (glyph_count, 2, 3): each glyph's affine map from em to pixels.
    """
    height, width = shape
    rasterizer = hb.RasterDraw()
    rasterizer.extents = hb.RasterExtents(0, 0, width, height, width)
    # HarfBuzz takes a matrix by columns, in font units with y pointing up.
    unit_scale = np.array([1 / UNITS_PER_EM, -1 / UNITS_PER_EM, 1])
    matrices = (transforms * unit_scale).transpose(0, 2, 1).reshape(-1, 6).tolist()
    for glyph_id, matrix in zip(line.glyph_ids, matrices, strict=True):
        if glyph_id != MISSING_GLYPH_ID:
            rasterizer.transform = tuple(matrix)
            rasterizer.draw_glyph(line.font, glyph_id)
    pixels = np.frombuffer(bytearray(rasterizer.render().buffer), dtype=np.uint8)
    coverage = pixels.reshape(height, width)
    for index, glyph_id in enumerate(line.glyph_ids):
        if glyph_id == MISSING_GLYPH_ID:
            _draw_missing_glyph(coverage, transforms[index])
    return coverage


def _draw_missing_glyph(coverage: NDArray[np.uint8], transform: NDArray[np.float64]) -> None:
    left, top, right, bottom = MISSING_GLYPH_BOX
    corners = np.array([[left, top, 1], [right, top, 1], [right, bottom, 1], [left, bottom, 1]])
    points = np.rint(corners @ transform.T).astype(np.int32)
    thickness = max(1, round(MISSING_GLYPH_STROKE_EM * transform[1, 1]))
    cv2.polylines(coverage, [points], isClosed=True, color=(255,), thickness=thickness)
