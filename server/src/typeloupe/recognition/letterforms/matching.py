"""Compares the letters of a line with the stored letterforms of many fonts at once."""

from dataclasses import dataclass
from functools import reduce
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.letterforms.encoding import (
    SHAPE_SIZE,
    decode_letterforms,
    project_grids,
    scan_shapes,
)
from typeloupe.recognition.letterforms.extraction import CHARACTERS
from typeloupe.recognition.letterforms.measurement import (
    CENTER_X,
    LOG_DENSITY,
    LOG_HEIGHT,
    LOG_WIDTH,
    SHEAR,
    GlyphMeasurements,
)

MAX_SCANNED_LETTER_COUNT = 10
MAX_COMPARED_LETTER_COUNT = 24
ADVANCE = 5  # the column after the moments
TREND_DAMPING = 0.15

# Costs are negative log likelihoods, with weights fitted on generated crops. They grow like a
# logarithm, so that one misread or damaged letter cannot outvote the others.
SHAPE_WEIGHT, SHAPE_FLOOR = 11.0, 0.01
# Weight and typical error of a measurement that is off in one letter...
LETTER_COSTS = {
    LOG_WIDTH: (1.4, 0.02),
    LOG_HEIGHT: (1.0, 0.015),
    SHEAR: (1.7, 0.02),
    LOG_DENSITY: (0.6, 0.03),
}
GAP_COST = (2.0, 0.5)  # pixels
# ...and in the whole line, which a designer or a camera may have caused.
SPACING_COST, STRETCH_COST, SLANT_COST, WEIGHT_COST = (
    (0.25, 1.0),
    (0.5, 0.05),
    (0.55, 0.07),
    (1.0, 0.12),
)


@dataclass(frozen=True)
class LineLetters:
    """The glyphs of a line that stand for exactly one of CHARACTERS."""

    text: str
    text_indices: list[int]
    moments: NDArray[np.float32]
    grids: NDArray[np.float32]

    def get_characters(self, text: str) -> list[int]:
        """Return indices into CHARACTERS for `text`, which may differ from the line's in case."""
        return [CHARACTERS.index(text[index]) for index in self.text_indices]


def select_letters(
    measurements: GlyphMeasurements, character_indices: list[int], text: str
) -> LineLetters:
    clusters = [text[start:end].strip() for start, end in pairwise([*character_indices, len(text)])]
    glyphs = [
        glyph
        for glyph, cluster in enumerate(clusters)
        if len(cluster) == 1 and text[character_indices[glyph]] in CHARACTERS
    ]
    glyphs = glyphs[:MAX_COMPARED_LETTER_COUNT]
    text_indices = [character_indices[glyph] for glyph in glyphs]
    return LineLetters(
        text,
        text_indices,
        measurements.moments[glyphs].astype(np.float32),
        measurements.grids[glyphs],
    )


def estimate_costs(
    letters: LineLetters, spellings: list[str], letterforms: NDArray[np.uint8]
) -> NDArray[np.float32]:
    """Return every font's cost by shape alone, taking each letter in its best-matching case."""
    characters_by_spelling = [
        letters.get_characters(text)[:MAX_SCANNED_LETTER_COUNT] for text in spellings
    ]
    options = list(zip(*characters_by_spelling, strict=True))
    product = np.ones(letterforms.shape[1], dtype=np.float32)
    for grid, characters in zip(letters.grids, options, strict=False):
        distances = [
            scan_shapes(letterforms[character], project_grids(grid, [character])[0])
            for character in set(characters)
        ]
        product *= reduce(np.minimum, distances) + SHAPE_FLOOR
    return np.asarray(np.log(product) * (SHAPE_WEIGHT / max(1, len(options))), np.float32)


def compute_costs(
    letters: LineLetters, text: str, letterforms: NDArray[np.uint8], rows: NDArray[np.intp]
) -> NDArray[np.float32]:
    """Return the cost of each of `rows` by shape, proportions and spacing."""
    characters = letters.get_characters(text)
    if not characters:
        return np.zeros(len(rows), dtype=np.float32)
    values = decode_letterforms(
        np.stack([letterforms[character].take(rows, axis=0) for character in characters])
    )
    shape_errors = values[..., :SHAPE_SIZE] - project_grids(letters.grids, characters)[:, None]
    distances = np.einsum("lrs,lrs->lr", shape_errors, shape_errors)
    costs = SHAPE_WEIGHT * np.log(distances + SHAPE_FLOOR).mean(axis=0)

    # Size, stretch and perspective change a moment smoothly along the line: that is its trend.
    stored = values[..., SHAPE_SIZE:].transpose(2, 0, 1)  # (column, letter, row)
    trend_matrix = _create_trend_matrix(letters.moments[:, CENTER_X])
    trends = {}
    for column, cost in LETTER_COSTS.items():
        differences = letters.moments[:, column, None] - stored[column]
        trends[column] = trend_matrix @ differences
        costs += _compute_cost(differences - trends[column], cost)
    for trend, cost in (
        (trends[LOG_WIDTH] - trends[LOG_HEIGHT], STRETCH_COST),
        (trends[SHEAR], SLANT_COST),
        (trends[LOG_DENSITY], WEIGHT_COST),
    ):
        costs += _compute_cost(trend.mean(axis=0, keepdims=True), cost)

    is_adjacent = np.diff(letters.text_indices) == 1
    if is_adjacent.sum() > 1:
        scales_x = np.exp((trends[LOG_WIDTH][1:] + trends[LOG_WIDTH][:-1]) / 2)
        steps = (np.diff(stored[CENTER_X], axis=0) + stored[ADVANCE, :-1]) * scales_x
        gaps = (np.diff(letters.moments[:, CENTER_X])[:, None] - steps)[is_adjacent]
        spacing = np.median(gaps, axis=0, keepdims=True)
        costs += _compute_cost(gaps - spacing, GAP_COST) + _compute_cost(spacing, SPACING_COST)
    return np.asarray(costs, np.float32)


def _create_trend_matrix(x: NDArray[np.float32]) -> NDArray[np.float32]:
    """Return the matrix that maps values at `x` to the straight line that fits them."""
    design = np.column_stack([np.ones_like(x), (x - x.mean()) / (np.ptp(x) + 1)])
    normal_matrix = design.T @ design + np.diag([0, TREND_DAMPING])
    return np.asarray(design @ np.linalg.solve(normal_matrix, design.T), np.float32)


def _compute_cost(errors: NDArray[np.float32], cost: tuple[float, float]) -> NDArray[np.float32]:
    weight, typical_error = cost
    return np.asarray(weight * np.log(1 + (errors / typical_error) ** 2).mean(axis=0))
