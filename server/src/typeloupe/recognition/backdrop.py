"""Leaves out the guide lines or the grid that a font draws behind its letters, even in a space.

The segmenter takes them for background, so the index must describe the letters alone.
"""

from dataclasses import replace

import numpy as np
from numpy.typing import NDArray

from typeloupe.rendering.rasterizer import create_transforms, rasterize_line
from typeloupe.rendering.shaping import ShapedLine, shape_text

MAX_BACKDROP_COVERAGE = 0.9  # a solid underline or box is part of the lettering
PROBE_HEIGHT_PX = 48
LETTER_LEVEL = 0.5  # share of the strongest coverage


def draw_letters(
    line: ShapedLine, transforms: NDArray[np.float64], shape: tuple[int, int]
) -> NDArray[np.float32]:
    """Return upright, level text as coverage in 0-1, without its backdrop."""
    coverage = rasterize_line(line, transforms, shape) / np.float32(255)
    space = shape_text(line.font, " ")
    if space.glyph_ids:
        scale, baseline_y = transforms[0, 1, 1:]
        left, _, right, _ = space.get_bounds()
        space_transforms = create_transforms(np.array([[-left * scale, baseline_y]]), scale)
        space_shape = (shape[0], max(1, int((right - left) * scale)))
        backdrop = rasterize_line(space, space_transforms, space_shape).mean(axis=1)[:, None] / 255
        backdrop[backdrop > MAX_BACKDROP_COVERAGE] = 0
        coverage = (coverage - backdrop).clip(0) / (1 - backdrop)
    return np.asarray(coverage, np.float32)


def trim_boxes(line: ShapedLine) -> ShapedLine:
    """Return `line` with each glyph's box only as tall as its letter."""
    if not shape_text(line.font, " ").glyph_ids:
        return line
    left, top, right, bottom = line.get_bounds()
    scale = PROBE_HEIGHT_PX / (bottom - top)
    origins_px = (line.origins - (left, top)) * scale
    shape = (PROBE_HEIGHT_PX, int((right - left) * scale) + 1)
    coverage = draw_letters(line, create_transforms(origins_px, scale), shape)

    boxes = line.boxes.copy()
    for box, (origin_x, origin_y) in zip(boxes, origins_px, strict=True):
        start, end = (origin_x + scale * box[[0, 2]]).astype(int)
        (rows,) = np.nonzero((coverage[:, start:end] > LETTER_LEVEL * coverage.max()).any(axis=1))
        if len(rows):
            box[[1, 3]] = (np.array([rows[0], rows[-1] + 1]) - origin_y) / scale
    return replace(line, boxes=boxes)
