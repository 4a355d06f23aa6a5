"""Tells whether two fonts draw one text alike, and which of them is the original."""

import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.types import FontIndex
from typeloupe.rendering.fonts import has_special_axes, load_font
from typeloupe.rendering.rasterizer import create_transforms, rasterize_line
from typeloupe.rendering.shaping import ShapedLine

# Lengths are shares of the line's height.
MAX_BOX_DIFFERENCE = 0.012
MAX_GAP_DIFFERENCE = 0.006  # mean over the line
MAX_OUTLINE_DIFFERENCE = 0.002  # share of the coverage's energy
COMPARISON_HEIGHT_PX = 40


class NormalizedLine:
    """A shaped line, measured in its own height."""

    def __init__(self, line: ShapedLine) -> None:
        _, top, _, bottom = line.get_bounds()
        lefts = line.origins[:, 0] + line.boxes[:, 0]
        self._line = line
        self._height_em = bottom - top
        self._sizes = (line.boxes[:, 2:] - line.boxes[:, :2]) / self._height_em
        self._gaps = (lefts[1:] - lefts[:-1]) / self._height_em
        self._mean_size = float(self._sizes.mean())

    def has_same_letters(self, other: "NormalizedLine") -> bool:
        if (
            abs(self._mean_size - other._mean_size) > MAX_BOX_DIFFERENCE
            or self._sizes.shape != other._sizes.shape
            or abs(self._sizes - other._sizes).max() > MAX_BOX_DIFFERENCE
            or abs(self._gaps - other._gaps).sum() > MAX_GAP_DIFFERENCE * len(self._gaps)
        ):
            return False
        cell_width_px = int(self._sizes[:, 0].max() * COMPARISON_HEIGHT_PX) + 2
        cells, other_cells = self._draw_cells(cell_width_px), other._draw_cells(cell_width_px)
        return bool(((cells - other_cells) ** 2).sum() <= MAX_OUTLINE_DIFFERENCE * (cells**2).sum())

    def _draw_cells(self, cell_width_px: int) -> NDArray[np.float32]:
        """Draw each glyph in the top left corner of a cell of its own."""
        line, scale = self._line, COMPARISON_HEIGHT_PX / self._height_em
        glyph_count = len(line.glyph_ids)
        origins = np.arange(glyph_count)[:, None] * [cell_width_px, 0] - scale * line.boxes[:, :2]
        shape = (COMPARISON_HEIGHT_PX, glyph_count * cell_width_px)
        return rasterize_line(line, create_transforms(origins, scale), shape).astype(np.float32)


def rank_as_leader(font_index: FontIndex, row: int) -> tuple[bool, int]:
    """A family that has the letters by default leads one that needs a width or an optical size."""
    source = font_index.sources[row]
    return len(source.axis_values) > 1 and has_special_axes(
        load_font(source)
    ), font_index.precedences[row]
