"""Summarizes a picture of a line by its extent, area and slant."""

from dataclasses import dataclass

import numba
import numpy as np
from numpy.typing import NDArray

SHEAR_GAIN = 1.25  # edge directions understate a shear by about this factor
CORE_QUANTILES = (0.08, 0.92)
EDGE_LEVEL = 0.3  # share of the strongest coverage from which a row or column counts as text


@dataclass(frozen=True)
class CoverageStatistics:
    left: float
    top: float
    right: float
    bottom: float
    area: float
    core_center_y: float  # the core is the band of rows between the area's CORE_QUANTILES
    core_height: float
    shear: float  # mean lean of the edges to the right


def measure_coverage(coverage: NDArray[np.float32]) -> CoverageStatistics:
    """Measure smoothed (height, width) coverage in 0-1."""
    return CoverageStatistics(*_compute_statistics(coverage))


@numba.njit(cache=True, fastmath=True, nogil=True)
def _compute_statistics(coverage: NDArray[np.float32]) -> tuple[float, ...]:
    height, width = coverage.shape
    threshold = EDGE_LEVEL * coverage.max()
    left, top, right, bottom = width, height, 0, 0
    areas_above = np.zeros(height + 1)
    horizontal_energy, mixed_energy = 1e-6, 0.0
    for y in range(height):
        areas_above[y + 1] = areas_above[y] + coverage[y].sum() + 1e-6
        for x in range(width):
            if coverage[y, x] >= threshold:
                left, top = min(left, x), min(top, y)
                right, bottom = max(right, x + 1), y + 1
    for y in range(1, height - 1):
        for x in range(1, width - 1):
            gradient_x = coverage[y, x + 1] - coverage[y, x - 1]
            horizontal_energy += gradient_x * gradient_x
            mixed_energy += gradient_x * (coverage[y + 1, x] - coverage[y - 1, x])

    area = areas_above[-1]
    core_top = _find_crossing(areas_above, CORE_QUANTILES[0] * area)
    core_bottom = _find_crossing(areas_above, CORE_QUANTILES[1] * area)
    shear = SHEAR_GAIN * mixed_energy / horizontal_energy
    return (
        left,
        top,
        right,
        bottom,
        area,
        (core_top + core_bottom) / 2,
        core_bottom - core_top,
        shear,
    )


@numba.njit(cache=True)
def _find_crossing(values: NDArray[np.float64], level: float) -> float:
    """Return the fractional index at which the increasing `values` reach `level`."""
    index = 0
    while values[index + 1] < level:
        index += 1
    return float(index + (level - values[index]) / (values[index + 1] - values[index]))
