"""Turns text into positioned glyphs, with kerning, ligatures and contextual alternates."""

from collections.abc import Mapping
from dataclasses import dataclass

import numpy as np
import uharfbuzz as hb
from numpy.typing import NDArray

from typeloupe.rendering.fonts import UNITS_PER_EM

# A font's own missing-glyph outline may be blank or a logo, so the renderer draws this box instead.
MISSING_GLYPH_ID = 0
MISSING_GLYPH_BOX = (0.07, -0.68, 0.53, 0.0)
MISSING_GLYPH_ADVANCE = round(0.6 * UNITS_PER_EM)
# Some fonts have no space, or one whose negative width has overflowed.
DEFAULT_SPACE_ADVANCE = round(0.3 * UNITS_PER_EM)
MAX_SPACE_ADVANCE = 2 * UNITS_PER_EM

NO_LIGATURES: Mapping[str, int] = {"liga": 0, "clig": 0, "calt": 0}


@dataclass(frozen=True)
class ShapedLine:
    """The visible glyphs of one line. Lengths are in em, with y pointing down from the baseline."""

    font: hb.Font
    glyph_ids: list[int]
    character_indices: list[int]  # index in the text of each glyph's first character
    origins: NDArray[np.float64]  # (glyph_count, 2): x, y
    boxes: NDArray[np.float64]  # (glyph_count, 4): left, top, right, bottom, from each origin

    def get_bounds(self) -> tuple[float, float, float, float]:
        """Return left, top, right and bottom of a line that has at least one glyph."""
        left, top = (self.origins + self.boxes[:, :2]).min(axis=0)
        right, bottom = (self.origins + self.boxes[:, 2:]).max(axis=0)
        return left, top, right, bottom


def _get_glyph_box(font: hb.Font, glyph_id: int) -> tuple[float, float, float, float] | None:
    """Return left, top, right and bottom in em, or None for a glyph without an outline."""
    if glyph_id == MISSING_GLYPH_ID:
        return MISSING_GLYPH_BOX
    extents = font.get_glyph_extents(glyph_id)
    if extents is None or extents.width == 0 or extents.height == 0:
        return None
    left, top = extents.x_bearing / UNITS_PER_EM, -extents.y_bearing / UNITS_PER_EM
    return left, top, left + extents.width / UNITS_PER_EM, top - extents.height / UNITS_PER_EM


def shape_text(font: hb.Font, text: str, features: Mapping[str, int] | None = None) -> ShapedLine:
    buffer = hb.Buffer()
    buffer.add_codepoints([ord(character) for character in text])
    buffer.guess_segment_properties()
    hb.shape(font, buffer, dict(features or {}))

    glyph_ids, character_indices, origins, boxes = [], [], [], []
    pen_x = 0
    for info, position in zip(buffer.glyph_infos, buffer.glyph_positions or [], strict=True):
        is_missing = info.codepoint == MISSING_GLYPH_ID
        if text[info.cluster].isspace() and (is_missing or position.x_advance > MAX_SPACE_ADVANCE):
            pen_x += DEFAULT_SPACE_ADVANCE
            continue
        if box := _get_glyph_box(font, info.codepoint):
            glyph_ids.append(info.codepoint)
            character_indices.append(info.cluster)
            origins.append((pen_x + position.x_offset, -position.y_offset))
            boxes.append(box)
        pen_x += MISSING_GLYPH_ADVANCE if is_missing else position.x_advance
    return ShapedLine(
        font,
        glyph_ids,
        character_indices,
        np.array(origins, dtype=np.float64).reshape(-1, 2) / UNITS_PER_EM,
        np.array(boxes, dtype=np.float64).reshape(-1, 4),
    )
