"""The picture that glyphs are fitted to."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

SMOOTHING_SIGMA_PX = 0.8  # gives edges a gradient to follow, and hides pixel noise


@dataclass(frozen=True)
class FitTarget:
    coverage: NDArray[np.float32]  # (height, width) in about 0-1, smoothed
    zoom: float  # pixels of `coverage` per strip pixel


def smooth_coverage(
    coverage: NDArray[np.float32], sigma_px: float = SMOOTHING_SIGMA_PX
) -> NDArray[np.float32]:
    kernel_size = 2 * round(2.8 * sigma_px) + 1
    return np.asarray(cv2.GaussianBlur(coverage, (kernel_size, kernel_size), sigma_px), np.float32)


def create_mask_target(mask: NDArray[np.float32], zoom: float) -> FitTarget:
    resized = cv2.resize(mask, None, fx=zoom, fy=zoom, interpolation=cv2.INTER_AREA)
    return FitTarget(smooth_coverage(np.asarray(resized, np.float32)), zoom)
