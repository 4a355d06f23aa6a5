"""Colors and compositing."""

import cv2
import numpy as np

from training.synthesis.randomness import Picture, Plane, Randomness

LUMA_WEIGHTS = np.array([0.299, 0.587, 0.114], dtype=np.float32)


def sample_color(randomness: Randomness) -> Picture:
    if randomness.flip_coin(0.45):
        level = randomness.betavariate(0.45, 0.45)
        channels = [min(1, max(0, level + randomness.gauss(0, 0.02))) for _ in range(3)]
    else:
        channels = [randomness.betavariate(0.8, 0.8) for _ in range(3)]
    return np.array(channels, dtype=np.float32).reshape(3, 1, 1)


def sample_contrasting_color(randomness: Randomness, other: Picture) -> Picture:
    other_luma = LUMA_WEIGHTS @ other[:, ::8, ::8].mean(axis=(1, 2))
    min_contrast = randomness.uniform(0.12, 0.4)
    while True:
        color = sample_color(randomness)
        if abs(LUMA_WEIGHTS @ color.ravel() - other_luma) >= min_contrast:
            return color


def blend_pictures(below: Picture, above: Picture, alpha: Plane) -> Picture:
    return below + (above - below) * alpha


def shift_plane(plane: Plane, offset_x: float, offset_y: float) -> Plane:
    matrix = np.array([[1, 0, offset_x], [0, 1, offset_y]], dtype=np.float32)
    return np.asarray(cv2.warpAffine(plane, matrix, plane.shape[::-1]), np.float32)


def blur_plane(plane: Plane, sigma_px: float) -> Plane:
    return np.asarray(cv2.GaussianBlur(plane, (0, 0), sigma_px), np.float32)


def dilate_plane(plane: Plane, radius_px: float) -> Plane:
    diameter = 2 * max(1, round(radius_px)) + 1
    kernel = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (diameter, diameter))
    return np.asarray(cv2.dilate(plane, kernel), np.float32)
