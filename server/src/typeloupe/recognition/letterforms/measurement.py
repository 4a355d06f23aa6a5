"""Measures glyphs in a picture: their moments, and their shape once the moments are normalized."""

from dataclasses import dataclass

import numba
import numpy as np
from numpy.typing import NDArray

GRID_SIZE = 12
GRID_RADIUS = 2.4  # in standard deviations
MIN_COVERAGE = 0.08
PIXEL_VARIANCE = 0.3

# Columns of the moments.
CENTER_X, LOG_WIDTH, LOG_HEIGHT, SHEAR, LOG_DENSITY = range(5)


@dataclass(frozen=True)
class GlyphMeasurements:
    moments: NDArray[np.float64]  # (glyph_count, 5); widths and heights are standard deviations
    grids: NDArray[np.float32]  # (glyph_count, GRID_SIZE ** 2) unit vectors


def measure_glyphs(
    coverage: NDArray[np.float32], owners: NDArray[np.int16], glyph_count: int
) -> GlyphMeasurements:
    """`owners` has the shape of `coverage`, and gives the glyph that each pixel belongs to."""
    moments = _compute_moments(coverage, owners, glyph_count)
    grids = _sample_grids(coverage, owners, moments).reshape(glyph_count, -1)
    x, _, width, height, shear, area = moments.T
    log_density = np.log(area / (width * height) + 0.01)
    return GlyphMeasurements(
        np.column_stack([x, np.log(width), np.log(height), shear, log_density]),
        np.sqrt(grids / area[:, None]).astype(np.float32),
    )


@numba.njit(cache=True, fastmath=True, nogil=True)
def _compute_moments(
    coverage: NDArray[np.float32], owners: NDArray[np.int16], glyph_count: int
) -> NDArray[np.float64]:
    """Return each glyph's center x and y, upright width, height, shear and area."""
    sums = np.zeros((glyph_count, 6))
    for row in range(coverage.shape[0]):
        for column in range(coverage.shape[1]):
            if coverage[row, column] > MIN_COVERAGE:
                x, y = column + 0.5, row + 0.5
                for index, value in enumerate((1.0, x, y, x * x, x * y, y * y)):
                    sums[owners[row, column], index] += coverage[row, column] * value

    moments = np.empty((glyph_count, 6))
    for glyph in range(glyph_count):
        area = sums[glyph, 0] + 1e-9
        x, y = sums[glyph, 1] / area, sums[glyph, 2] / area
        variance_y = sums[glyph, 5] / area - y * y + PIXEL_VARIANCE
        shear = (sums[glyph, 4] / area - x * y) / variance_y
        variance_x = sums[glyph, 3] / area - x * x + PIXEL_VARIANCE - shear**2 * variance_y
        for index, value in enumerate((x, y, variance_x**0.5, variance_y**0.5, shear, area)):
            moments[glyph, index] = value
    return moments


@numba.njit(cache=True, fastmath=True, nogil=True)
def _sample_grids(
    coverage: NDArray[np.float32], owners: NDArray[np.int16], moments: NDArray[np.float64]
) -> NDArray[np.float32]:
    """Add each pixel's coverage to the four nearest nodes of its glyph's grid."""
    grids = np.zeros((len(moments), GRID_SIZE, GRID_SIZE), dtype=np.float32)
    last_node = GRID_SIZE - 1.001
    for row in range(coverage.shape[0]):
        for column in range(coverage.shape[1]):
            if coverage[row, column] <= MIN_COVERAGE:
                continue
            glyph = owners[row, column]
            center_x, center_y, width, height, shear, _ = moments[glyph]
            y = row + 0.5 - center_y
            x = column + 0.5 - center_x - shear * y
            grid_x = min(max(0.5 + x / (2 * GRID_RADIUS * width), 0), 1) * last_node
            grid_y = min(max(0.5 + y / (2 * GRID_RADIUS * height), 0), 1) * last_node
            for node_y in range(int(grid_y), int(grid_y) + 2):
                for node_x in range(int(grid_x), int(grid_x) + 2):
                    share = (1 - abs(grid_y - node_y)) * (1 - abs(grid_x - node_x))
                    grids[glyph, node_y, node_x] += share * coverage[row, column]
    return grids
