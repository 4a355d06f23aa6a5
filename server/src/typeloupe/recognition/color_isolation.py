"""Separates letters of one color from a background of many, which misleads the segmenter."""

import cv2
import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.segmentation import TextLine

SAMPLE_COUNT = 2000
CANDIDATE_COUNT = 60
# Distances in 8-bit RGB.
SAME_COLOR_DISTANCE = 22.0
MIN_CONTRAST = 40.0
BACKGROUND_QUANTILE = 0.25  # of the background's distances from the letters' color
MAX_AGREEMENT = 0.9  # with the line's mask; above it, isolation would change little


def isolate_text_color(line: TextLine) -> NDArray[np.uint8] | None:
    """Return the crop as a gray RGB image that is bright where it has the letters' color.

    Return None if the line's mask already follows that color.
    """
    colors, weights = line.image.reshape(-1, 3).astype(np.float32), line.mask.ravel()
    text_color = _find_text_color(colors, weights)
    distances = np.linalg.norm(colors - text_color, axis=1)
    background_distance = np.quantile(distances[weights <= np.median(weights)], BACKGROUND_QUANTILE)
    contrast = max(MIN_CONTRAST, float(background_distance))

    levels = np.clip(1 - distances / contrast, 0, 1)
    if (levels @ weights) ** 2 > MAX_AGREEMENT * (levels @ levels) * (weights @ weights):
        return None
    crop_levels = np.clip(1 - np.linalg.norm(line.crop - text_color, axis=2) / contrast, 0, 1)
    gray = (255 * crop_levels).astype(np.uint8)
    return np.asarray(cv2.cvtColor(gray, cv2.COLOR_GRAY2RGB), np.uint8)


def _find_text_color(
    colors: NDArray[np.float32], weights: NDArray[np.float32]
) -> NDArray[np.float32]:
    """Return the one of (pixel_count, 3) `colors` that is frequent in the mask and rare outside."""
    random = np.random.default_rng(0)
    candidates = random.choice(colors, CANDIDATE_COUNT, p=weights**2 / (weights**2).sum())
    samples = random.integers(len(colors), size=SAMPLE_COUNT)
    is_near = np.linalg.norm(candidates[:, None] - colors[samples], axis=2) < SAME_COLOR_DISTANCE
    masked_counts = is_near @ weights[samples]
    masked_shares = masked_counts / (is_near.sum(axis=1) + 1)
    return np.asarray(candidates[np.argmax(masked_counts * masked_shares**2)], np.float32)
