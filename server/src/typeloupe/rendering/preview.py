"""Renders the samples that the app shows."""

import io
import math

import numpy as np
import uharfbuzz as hb
from numpy.typing import NDArray
from PIL import Image

from typeloupe.rendering.fonts import FontSource, load_font
from typeloupe.rendering.rasterizer import create_transforms, rasterize_line
from typeloupe.rendering.shaping import shape_text

# Shares of the image's height.
BASELINE_POSITION = 0.72
LETTER_HEIGHT = 0.46  # mean of cap height and x-height, which is what reads as a font's size

PADDING_PX = 1
MAX_WIDTH_PX = 8192


def render_preview(source: FontSource, text: str, height_px: int) -> NDArray[np.uint8]:
    """Return coverage in 0-255, shaped (height_px, width), starting at the first glyph's edge.

    All fonts share one baseline and optical size. A line whose swashes would be clipped is
    moved, and scaled down only if moving is not enough.
    """
    font = load_font(source)
    line = shape_text(font, text)
    if not line.glyph_ids:
        return np.zeros((height_px, 1), dtype=np.uint8)

    left, top, right, bottom = line.get_bounds()
    pixels_per_em = min(
        LETTER_HEIGHT * height_px / _measure_letter_height(font),
        (height_px - 2 * PADDING_PX - 1) / (bottom - top),
        (MAX_WIDTH_PX - 2 * PADDING_PX - 2) / (right - left),
    )
    baseline_y = np.clip(
        BASELINE_POSITION * height_px,
        PADDING_PX - top * pixels_per_em,
        height_px - PADDING_PX - bottom * pixels_per_em,
    )
    origin_px = (PADDING_PX - left * pixels_per_em, round(baseline_y))
    transforms = create_transforms(line.origins * pixels_per_em + origin_px, pixels_per_em)
    width_px = math.ceil((right - left) * pixels_per_em) + 2 * PADDING_PX
    return rasterize_line(line, transforms, (height_px, width_px))


def encode_coverage_png(coverage: NDArray[np.uint8]) -> bytes:
    """Encode coverage as a black image whose alpha channel is the coverage."""
    alpha = Image.fromarray(coverage)
    output = io.BytesIO()
    Image.merge("LA", (Image.new("L", alpha.size), alpha)).save(output, "PNG", compress_level=1)
    return output.getvalue()


def _measure_letter_height(font: hb.Font) -> float:
    """Return the mean height in em of flat capitals and small letters; 0.6 if none is drawn."""
    boxes = shape_text(font, "E H x n").boxes
    return float(np.mean(boxes[:, 3] - boxes[:, 1])) if len(boxes) else 0.6
