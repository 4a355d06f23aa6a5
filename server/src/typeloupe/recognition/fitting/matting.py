"""Recovers the letters' coverage from the crop's own pixels.

The segmenter's mask is robust, but it is a guess at one fixed resolution. The matte keeps the
hairlines and details that tell near-identical families apart.
"""

import cv2
import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.fitting.target import FitTarget, smooth_coverage
from typeloupe.recognition.segmentation import TextLine

ZOOMS = (1.0, 1.25, 1.5)
EDGE_WIDTH_PX = 3  # around the mask, where blur mixes the two colors
COLOR_CELL_PX = 4
BACKGROUND_SIGMA_CELLS = 1.5
FOREGROUND_SIGMA_CELLS = 12.0
# Luma, then two color differences, weighted down because JPEG blurs them.
COLOR_TRANSFORM = np.array(
    [[0.299, 0.587, 0.114], [0.15, -0.126, -0.024], [-0.05, -0.1, 0.15]], dtype=np.float32
)

Image = NDArray[np.float32]


def create_matte_target(line: TextLine) -> FitTarget:
    """Express each pixel near the mask as a mixture of the local background and text colors."""
    zoom = min(ZOOMS, key=lambda zoom: abs(zoom * line.frame.scale - 1))
    strip = line.frame.resize_frame(zoom).extract_strip(line.crop, line.background_color)
    size = strip.shape[1::-1]
    colors = np.asarray(cv2.transform(strip.astype(np.float32), COLOR_TRANSFORM), np.float32)

    diameter = 2 * round(EDGE_WIDTH_PX * max(1, line.frame.scale / 2) * zoom) + 1
    mask = np.asarray(cv2.resize(line.mask, size), np.float32)
    kernel = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (diameter, diameter))
    is_near_text = cv2.dilate((mask > 0.12).astype(np.uint8), kernel).astype(np.float32)

    differences = colors - _average_locally(colors, 1 - is_near_text, BACKGROUND_SIGMA_CELLS)
    contrast = _average_locally(differences, mask * mask * mask, FOREGROUND_SIGMA_CELLS)
    projection = np.einsum("ijk,ijk->ij", differences, contrast)
    alpha = projection / (np.einsum("ijk,ijk->ij", contrast, contrast) + 1)
    return FitTarget(smooth_coverage(np.clip(alpha, -0.5, 2) * is_near_text), zoom)


def _average_locally(colors: Image, weights: Image, sigma_cells: float) -> Image:
    """Return the weighted mean color around each pixel, or the strip's where no weight is near."""
    height, width = weights.shape
    weighted = cv2.merge([*(plane * weights for plane in cv2.split(colors)), weights])
    grid_size = (width // COLOR_CELL_PX, height // COLOR_CELL_PX)
    cells = cv2.resize(weighted, grid_size, interpolation=cv2.INTER_AREA)
    sums = cv2.GaussianBlur(cells, (0, 0), sigma_cells) + 0.01 * cells.mean(axis=(0, 1))
    means = sums[..., :3] / (sums[..., 3:] + 1e-9)
    return np.asarray(cv2.resize(means, (width, height)), np.float32)
