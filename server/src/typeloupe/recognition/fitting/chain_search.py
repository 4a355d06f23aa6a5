"""Slides every glyph along the line and picks the best consistent set of positions."""

import numba
import numpy as np
from numpy.typing import NDArray

# Lengths are shares of the target's height.
MIN_SEARCH_RADIUS = 0.5
SEARCH_RADIUS_PER_WIDTH = 0.08  # perspective displaces the middle of a long line furthest
GAP_CHANGE_COST = 1.5  # in mean glyph energies, for a gap that changes by the target's height


def search_glyph_chain(
    atlas: NDArray[np.float32],
    cell_edges: NDArray[np.int64],
    cell_lefts: NDArray[np.int64],
    target: NDArray[np.float32],
) -> tuple[float, NDArray[np.int64]]:
    """Return the explained energy, and each glyph's shift in pixels from `cell_lefts`."""
    height, width = target.shape
    radius = int(max(MIN_SEARCH_RADIUS * height, SEARCH_RADIUS_PER_WIDTH * width))
    correlations = _correlate_cells(atlas, cell_edges, cell_lefts - radius, 2 * radius + 1, target)
    energy = float(np.vdot(atlas, atlas)) + 1e-6
    cost_per_px = GAP_CHANGE_COST * energy / len(cell_lefts) / height
    correlation, shifts = _find_best_path(correlations, cost_per_px)
    return max(0.0, correlation) ** 2 / energy, shifts - radius


@numba.njit(cache=True, fastmath=True, nogil=True)
def _correlate_cells(
    atlas: NDArray[np.float32],
    cell_edges: NDArray[np.int64],
    first_lefts: NDArray[np.int64],
    shift_count: int,
    target: NDArray[np.float32],
) -> NDArray[np.float32]:
    """Return (glyph_count, shift_count) dot products of each cell with the target."""
    height, width = target.shape
    correlations = np.zeros((len(first_lefts), shift_count), dtype=np.float32)
    for glyph in range(len(first_lefts)):
        for column in range(cell_edges[glyph], cell_edges[glyph + 1]):
            x = first_lefts[glyph] + column - cell_edges[glyph]
            start, end = max(0, -x), min(shift_count, width - x)
            sums = correlations[glyph, start:]
            for y in range(height):
                weight = atlas[y, column]
                if weight > 0.03:
                    row = target[y, x + start :]
                    for shift in range(end - start):
                        sums[shift] += weight * row[shift]
    return correlations


@numba.njit(cache=True, nogil=True)
def _find_best_path(
    correlations: NDArray[np.float32], cost_per_px: float
) -> tuple[float, NDArray[np.int64]]:
    """Viterbi search, with a cost proportional to the change of shift between two glyphs."""
    glyph_count, shift_count = correlations.shape
    totals = np.zeros(shift_count)
    previous_shifts = np.empty((glyph_count, shift_count), dtype=np.int64)
    for glyph in range(glyph_count):
        previous = previous_shifts[glyph]
        for shift in range(shift_count):
            previous[shift] = shift
        # A linear cost lets one sweep in each direction find every best predecessor.
        for start, end, step in ((1, shift_count, 1), (shift_count - 2, -1, -1)):
            for shift in range(start, end, step):
                if totals[shift - step] - cost_per_px > totals[shift]:
                    totals[shift] = totals[shift - step] - cost_per_px
                    previous[shift] = previous[shift - step]
        for shift in range(shift_count):
            totals[shift] += correlations[glyph, shift]

    shifts = np.empty(glyph_count, dtype=np.int64)
    shifts[-1] = totals.argmax()
    for glyph in range(glyph_count - 1, 0, -1):
        shifts[glyph - 1] = previous_shifts[glyph, shifts[glyph]]
    return totals[shifts[-1]], shifts
