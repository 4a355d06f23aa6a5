"""Draws text as a low-resolution e-paper or LCD panel shows it."""

import math

import cv2
import numpy as np

from training.synthesis.randomness import Plane, Randomness
from training.synthesis.typesetting import PlacedLine
from typeloupe.rendering.rasterizer import rasterize_line


def pixelate_line(
    randomness: Randomness, placed: PlacedLine, shape: tuple[int, ...], text_height_px: float
) -> Plane:
    """Return coverage in 0-1 on a coarse pixel grid with few gray levels."""
    pitch_px = max(1.0, text_height_px / randomness.sample_log_uniform(12, 40))
    panel_shape = (math.ceil(shape[0] / pitch_px), math.ceil(shape[1] / pitch_px))
    panel = rasterize_line(placed.line, placed.transforms / pitch_px, panel_shape)

    # Hinting keeps thin strokes visible, which the division by the darkest pixel imitates.
    step_count = randomness.choice([1, 1, 3, 3, 15])
    levels = panel / np.float32(max(1, panel.max())) * step_count + randomness.uniform(0.45, 0.75)
    quantized = np.floor(levels) / step_count

    rows, columns = ((np.arange(2 * length) + 0.5) / (2 * pitch_px) for length in shape)
    doubled = quantized[rows.astype(int)][:, columns.astype(int)]
    if pitch_px > 2 and randomness.flip_coin(0.35):  # visible gaps between the pixels
        gap_level = randomness.uniform(0.3, 0.8)
        doubled[rows % 1 < 0.25] *= gap_level
        doubled[:, columns % 1 < 0.25] *= gap_level
    return np.asarray(cv2.resize(doubled, shape[::-1], interpolation=cv2.INTER_AREA), np.float32)


def imitate_hinting(randomness: Randomness, placed: PlacedLine) -> PlacedLine:
    """Round the advances and widths of a line in em to a panel's pixels."""
    pixels_per_em = randomness.uniform(14, 40)
    transforms = placed.transforms.copy()
    advances = np.diff(transforms[:, 0, 2], prepend=0)
    transforms[:, 0, 2] = np.cumsum(np.rint(advances * pixels_per_em)) / pixels_per_em
    widths_px = (placed.line.boxes[:, 2] - placed.line.boxes[:, 0]) * pixels_per_em + 2
    transforms[:, 0, 0] *= np.rint(widths_px) / widths_px
    return PlacedLine(placed.line, transforms)
