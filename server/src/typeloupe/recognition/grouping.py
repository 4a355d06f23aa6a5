"""Stage 6: makes one result of each family, and of families that draw the same letters."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.evidence import Evidence
from typeloupe.recognition.types import FontIndex
from typeloupe.rendering.fonts import has_special_axes, load_font
from typeloupe.rendering.rasterizer import create_transforms, rasterize_line
from typeloupe.rendering.shaping import ShapedLine

# Lengths are shares of the line's height.
MAX_BOX_DIFFERENCE = 0.012
MAX_GAP_DIFFERENCE = 0.006  # mean over the line
MAX_OUTLINE_DIFFERENCE = 0.002  # share of the coverage's energy
COMPARISON_HEIGHT_PX = 40


@dataclass
class FontGroup:
    evidence: Evidence  # of the best member
    row_indices: list[int]  # one per family, the original first


def group_fonts(ranking: list[Evidence], font_index: FontIndex) -> list[FontGroup]:
    """Group `ranking`, which is sorted best first. Each family appears once, in its best style."""
    groups: list[FontGroup] = []
    listed_families = set()
    for evidence in ranking:
        rows = []
        for row in evidence.candidate.row_indices:
            if (family := font_index.family_indices[row]) not in listed_families:
                listed_families.add(family)
                rows.append(row)
        line = evidence.fits[0].line
        group = next(
            (group for group in groups if has_same_letters(group.evidence.fits[0].line, line)), None
        )
        if group:
            group.row_indices += rows
        elif rows:
            groups.append(FontGroup(evidence, rows))
    for group in groups:
        group.row_indices.sort(key=lambda row: _rank_as_leader(font_index, row))
    return groups


def _rank_as_leader(font_index: FontIndex, row: int) -> tuple[bool, int]:
    """A family that has the letters by default leads one that needs a width or an optical size."""
    source = font_index.sources[row]
    return len(source.axis_values) > 1 and has_special_axes(
        load_font(source)
    ), font_index.precedences[row]


def has_same_letters(first: ShapedLine, second: ShapedLine) -> bool:
    """Tell whether two fonts draw one text alike, apart from its size."""
    if len(first.glyph_ids) != len(second.glyph_ids):
        return False
    first_boxes, second_boxes = first.boxes.tolist(), second.boxes.tolist()
    if abs(_get_aspect_ratio(first_boxes[-1]) / _get_aspect_ratio(second_boxes[-1]) - 1) > 0.03:
        return False  # settles nearly every pair without further work

    (first_sizes, first_gaps), (second_sizes, second_gaps) = map(_measure_layout, (first, second))
    if np.abs(first_sizes - second_sizes).max() > MAX_BOX_DIFFERENCE:
        return False
    if np.abs(first_gaps - second_gaps).mean() > MAX_GAP_DIFFERENCE:
        return False
    cell_width_px = int(first_sizes[:, 0].max() * COMPARISON_HEIGHT_PX) + 2
    first_cells, second_cells = (_draw_cells(line, cell_width_px) for line in (first, second))
    return bool(
        ((first_cells - second_cells) ** 2).sum() <= MAX_OUTLINE_DIFFERENCE * (first_cells**2).sum()
    )


def _get_aspect_ratio(box: list[float]) -> float:
    left, top, right, bottom = box
    return (right - left) / (bottom - top)


def _get_height(line: ShapedLine) -> float:
    _, top, _, bottom = line.get_bounds()
    return bottom - top


def _measure_layout(line: ShapedLine) -> tuple[NDArray[np.float64], NDArray[np.float64]]:
    """Return each glyph's size, and its distance from the one before, in line heights."""
    lefts = line.origins[:, 0] + line.boxes[:, 0]
    height = _get_height(line)
    return (line.boxes[:, 2:] - line.boxes[:, :2]) / height, np.diff(
        lefts, prepend=lefts[0]
    ) / height


def _draw_cells(line: ShapedLine, cell_width_px: int) -> NDArray[np.float32]:
    """Draw each glyph in the top left corner of a cell of its own."""
    glyph_count = len(line.glyph_ids)
    scale = COMPARISON_HEIGHT_PX / _get_height(line)
    origins = np.arange(glyph_count)[:, None] * [cell_width_px, 0] - scale * line.boxes[:, :2]
    shape = (COMPARISON_HEIGHT_PX, glyph_count * cell_width_px)
    return rasterize_line(line, create_transforms(origins, scale), shape).astype(np.float32)
