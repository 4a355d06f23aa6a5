"""Measures the letters of a font, and the letters of a crop, in the same way."""

import string

import cv2
import numba
import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.backdrop import draw_letters, trim_boxes
from typeloupe.recognition.fitting.coverage_statistics import measure_coverage
from typeloupe.recognition.fitting.refinement import find_boundaries
from typeloupe.recognition.fitting.target import create_mask_target
from typeloupe.recognition.letterforms.measurement import (
    CENTER_X,
    GlyphMeasurements,
    measure_glyphs,
)
from typeloupe.rendering.fonts import UNITS_PER_EM, FontSource, load_font
from typeloupe.rendering.rasterizer import create_transforms
from typeloupe.rendering.shaping import ShapedLine, shape_text

CHARACTERS = string.ascii_letters + string.digits
# Small letters stand inside a word, so that a script's joins are cut as they are in a crop.
SPECIMEN_TEXT = "navebicodufapetyshmrlwnkgxjqze " + " ".join(string.ascii_uppercase + string.digits)
SPECIMEN_INDICES = [SPECIMEN_TEXT.index(character, 1) for character in CHARACTERS]
GLYPH_HEIGHT_PX = 28  # of the font's mean glyph
SPECIMEN_HEIGHT_PX = 60
MAX_SPECIMEN_WIDTH_PX = 6000
BASELINE_Y = 42
STROKE_THRESHOLD = 0.3
MIN_OWNED_SHARE = 0.75


def measure_font(source: FontSource) -> tuple[GlyphMeasurements, NDArray[np.float64]]:
    """Return measurements from each origin, and advances, in pixels, for all CHARACTERS."""
    font = load_font(source)
    line = trim_boxes(shape_text(font, SPECIMEN_TEXT, {"liga": 0, "clig": 0}))
    left, _, right, _ = line.get_bounds()
    is_letter = [SPECIMEN_TEXT[index] != " " for index in line.character_indices]
    mean_height = np.mean(line.boxes[:, 3] - line.boxes[:, 1], where=is_letter)
    scale = min(GLYPH_HEIGHT_PX / mean_height, MAX_SPECIMEN_WIDTH_PX / (right - left))
    transforms = create_transforms(line.origins * scale + (-left * scale, BASELINE_Y), scale)
    shape = (SPECIMEN_HEIGHT_PX, int((right - left) * scale) + 2)
    coverage = draw_letters(line, transforms, shape)
    small_letters = create_mask_target(coverage[:, : shape[1] // 4], zoom=0.5)
    measurements = measure_line(
        coverage, line, transforms, measure_coverage(small_letters.coverage).shear
    )

    # A character that the font leaves blank gets the glyph before it, which matches nothing.
    glyphs = np.searchsorted(line.character_indices, SPECIMEN_INDICES, side="right") - 1
    moments = measurements.moments[glyphs]
    moments[:, CENTER_X] -= transforms[glyphs, 0, 2]
    advances = np.array([font.get_glyph_h_advance(line.glyph_ids[glyph]) for glyph in glyphs])
    return GlyphMeasurements(moments, measurements.grids[glyphs]), advances * scale / UNITS_PER_EM


def measure_line(
    mask: NDArray[np.float32], line: ShapedLine, transforms: NDArray[np.float64], shear: float
) -> GlyphMeasurements:
    """Measure the mask's letters, divided as in a fit of any roughly similar font."""
    boundaries = find_boundaries(line, transforms, shear, mask.shape)
    _, strokes = cv2.connectedComponents((mask > STROKE_THRESHOLD).view(np.uint8), ltype=cv2.CV_16U)
    strokes = cv2.dilate(strokes, np.ones((3, 3), np.uint8))  # with their soft edges
    return measure_glyphs(
        mask, assign_pixels(np.asarray(strokes, np.uint16), boundaries), len(line.glyph_ids)
    )


@numba.njit(cache=True, nogil=True)
def assign_pixels(strokes: NDArray[np.uint16], boundaries: NDArray[np.int64]) -> NDArray[np.int16]:
    """Return each pixel's glyph by `boundaries`. A stroke mostly in one glyph goes to it whole."""
    glyph_count = boundaries.shape[1] - 1
    owners = np.zeros(strokes.shape, dtype=np.int16)
    areas = np.zeros((strokes.max() + 1, glyph_count), dtype=np.int32)
    for y in range(len(strokes)):
        for glyph in range(glyph_count):
            for x in range(boundaries[y, glyph], boundaries[y, glyph + 1]):
                owners[y, x] = glyph
                if strokes[y, x]:
                    areas[strokes[y, x], glyph] += 1

    stroke_owners = np.full(len(areas), -1)
    for stroke in range(1, len(areas)):
        if areas[stroke].max() >= MIN_OWNED_SHARE * areas[stroke].sum():
            stroke_owners[stroke] = areas[stroke].argmax()
    for y in range(len(strokes)):
        for x in range(strokes.shape[1]):
            if stroke_owners[strokes[y, x]] >= 0:
                owners[y, x] = stroke_owners[strokes[y, x]]
    return owners
