"""The pixel loop of the least-squares fit."""

import numba
import numpy as np
from numpy.typing import NDArray

# The terms of one pixel. The first six are the rendering's derivatives by a 2 x 3 affine change.
(
    WIDTH_TERM,
    SHEAR_TERM,
    SHIFT_X_TERM,
    SLOPE_TERM,
    HEIGHT_TERM,
    SHIFT_Y_TERM,
    BLUR_TERM,
    SPREAD_TERM,
    RENDERING_TERM,
    TARGET_TERM,
) = range(10)
TERM_COUNT = 10
MIN_COVERAGE = 0.002


@numba.njit(cache=True, fastmath=True, nogil=True)
def accumulate_moments(
    rendering: NDArray[np.float32],
    target: NDArray[np.float32],
    origins: NDArray[np.float64],
    boundaries: NDArray[np.int64],
) -> NDArray[np.float32]:
    """Return (glyph_count, TERM_COUNT, TERM_COUNT) sums of the products of each pixel's terms.

    In row y, glyph i owns the columns from `boundaries[y, i]` up to `boundaries[y, i + 1]`.
    """
    moments = np.zeros((len(origins), TERM_COUNT, TERM_COUNT), dtype=np.float32)
    terms = np.empty((TERM_COUNT, rendering.size + 16), dtype=np.float32)
    for glyph in range(len(origins)):
        pixel_count = 0
        uncovered_energy = 0.0
        for y in range(1, len(rendering) - 1):
            above, row, below = rendering[y - 1], rendering[y], rendering[y + 1]
            offset_y = y + 0.5 - origins[glyph, 1]
            for x in range(boundaries[y, glyph], boundaries[y, glyph + 1]):
                if row[x] < MIN_COVERAGE:
                    uncovered_energy += target[y, x] ** 2
                    continue
                offset_x = x + 0.5 - origins[glyph, 0]
                descent_x, descent_y = (row[x - 1] - row[x + 1]) / 2, (above[x] - below[x]) / 2
                terms[WIDTH_TERM, pixel_count] = descent_x * offset_x
                terms[SHEAR_TERM, pixel_count] = descent_x * offset_y
                terms[SHIFT_X_TERM, pixel_count] = descent_x
                terms[SLOPE_TERM, pixel_count] = descent_y * offset_x
                terms[HEIGHT_TERM, pixel_count] = descent_y * offset_y
                terms[SHIFT_Y_TERM, pixel_count] = descent_y
                laplacian = row[x - 1] + row[x + 1] + above[x] + below[x] - 4 * row[x]
                terms[BLUR_TERM, pixel_count] = laplacian / 2
                terms[SPREAD_TERM, pixel_count] = np.sqrt(descent_x**2 + descent_y**2)
                terms[RENDERING_TERM, pixel_count] = row[x]
                terms[TARGET_TERM, pixel_count] = target[y, x]
                pixel_count += 1
        _sum_products(terms, pixel_count, moments[glyph])
        moments[glyph, TARGET_TERM, TARGET_TERM] += uncovered_energy
    return moments


@numba.njit(cache=True, fastmath=True, nogil=True)
def _sum_products(
    terms: NDArray[np.float32], pixel_count: int, output: NDArray[np.float32]
) -> None:
    for first in range(TERM_COUNT):
        for second in range(first + 1):
            total = np.float32(0)
            for pixel in range(pixel_count):
                total += terms[first, pixel] * terms[second, pixel]
            output[first, second] = output[second, first] = total
