"""Measures the letters of a font, and the letters of a crop, in the same way."""

import string

import cv2
import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.fitting.refinement import find_boundaries
from typeloupe.recognition.letterforms.measurement import (
    CENTER_X,
    CENTER_Y,
    GlyphMeasurements,
    measure_glyphs,
)
from typeloupe.rendering.fonts import UNITS_PER_EM, FontSource, load_font
from typeloupe.rendering.rasterizer import create_transforms, rasterize_line
from typeloupe.rendering.shaping import MISSING_GLYPH_BOX, ShapedLine, get_glyph_box

CHARACTERS = string.ascii_letters + string.digits
GLYPH_HEIGHT_PX = 30  # of the font's mean glyph
ATLAS_HEIGHT_PX = 72
BASELINE_Y = 50
MAX_CELL_WIDTH_PX = 160
STROKE_THRESHOLD = 0.3
MIN_OWNED_SHARE = 0.75


def measure_font(source: FontSource) -> tuple[GlyphMeasurements, NDArray[np.float64]]:
    """Return measurements from each origin, and advances, in pixels, for all CHARACTERS."""
    font = load_font(source)
    glyph_ids = [font.get_nominal_glyph(ord(character)) or 0 for character in CHARACTERS]
    boxes = np.array([get_glyph_box(font, glyph_id) or MISSING_GLYPH_BOX for glyph_id in glyph_ids])
    indices = np.arange(len(boxes))
    line = ShapedLine(font, glyph_ids, indices.tolist(), np.zeros((len(boxes), 2)), boxes)

    scale = GLYPH_HEIGHT_PX / np.mean(boxes[:, 3] - boxes[:, 1])
    cell_widths = np.minimum((boxes[:, 2] - boxes[:, 0]) * scale + 1, MAX_CELL_WIDTH_PX).astype(int)
    origins_x = np.cumsum(cell_widths) - cell_widths - boxes[:, 0] * scale
    origins = np.column_stack([origins_x, np.full(len(boxes), BASELINE_Y)])
    shape = (ATLAS_HEIGHT_PX, cell_widths.sum())
    coverage = rasterize_line(line, create_transforms(origins, scale), shape) * np.float32(1 / 255)

    owners = np.tile(np.repeat(indices, cell_widths).astype(np.int16), (ATLAS_HEIGHT_PX, 1))
    measurements = measure_glyphs(coverage, owners, len(boxes))
    measurements.moments[:, [CENTER_X, CENTER_Y]] -= origins
    advances = np.array([font.get_glyph_h_advance(glyph_id) for glyph_id in glyph_ids])
    return measurements, advances * scale / UNITS_PER_EM


def measure_line(
    mask: NDArray[np.float32], line: ShapedLine, transforms: NDArray[np.float64], shear: float
) -> GlyphMeasurements:
    """Measure the mask's letters, divided as in a fit of any roughly similar font."""
    glyph_count = len(line.glyph_ids)
    boundaries = find_boundaries(line, transforms, shear, mask.shape)
    boundaries[:, 0], boundaries[:, -1] = 0, mask.shape[1]
    glyphs_by_row = np.tile(np.arange(glyph_count), len(mask))
    owners = np.repeat(glyphs_by_row, np.diff(boundaries).ravel()).reshape(mask.shape)

    # A stroke that mostly belongs to one glyph, such as the bar of a kerned T, goes to it whole.
    stroke_count, strokes = cv2.connectedComponents((mask > STROKE_THRESHOLD).astype(np.uint8))
    areas = np.bincount(
        (strokes * glyph_count + owners).ravel(), minlength=stroke_count * glyph_count
    )
    areas = areas.reshape(stroke_count, glyph_count)
    is_owned = areas.max(axis=1) >= MIN_OWNED_SHARE * areas.sum(axis=1)
    is_owned[0] = False
    strokes = cv2.dilate(strokes.astype(np.uint16), np.ones((3, 3), np.uint8)).astype(np.intp)
    owners = np.where(is_owned[strokes], areas.argmax(axis=1)[strokes], owners)
    return measure_glyphs(mask, owners.astype(np.int16), glyph_count)
