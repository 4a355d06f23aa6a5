"""Where a line of text lies in a crop, and how to read it out as a straight strip."""

import math
from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np
from numpy.typing import NDArray

Coordinates = NDArray[np.floating]


@dataclass(frozen=True)
class Baseline:
    """A straight line or a circular arc through (`x`, `y`), in crop pixels.

    Line coordinates are the distance along it from that point, and the distance below it.
    """

    x: float
    y: float
    angle_rad: float = 0
    curvature: float = 0  # radians per pixel

    def map_to_crop(
        self, along: Coordinates, below: Coordinates
    ) -> tuple[Coordinates, Coordinates]:
        turn_rad = self.curvature * along
        chord = along * np.sinc(turn_rad / (2 * np.pi))
        chord_rad, tangent_rad = self.angle_rad + turn_rad / 2, self.angle_rad + turn_rad
        return (
            self.x + chord * np.cos(chord_rad) - below * np.sin(tangent_rad),
            self.y + chord * np.sin(chord_rad) + below * np.cos(tangent_rad),
        )

    def map_from_crop(self, x: Coordinates, y: Coordinates) -> tuple[Coordinates, Coordinates]:
        cosine, sine = math.cos(self.angle_rad), math.sin(self.angle_rad)
        along = (x - self.x) * cosine + (y - self.y) * sine
        below = (y - self.y) * cosine - (x - self.x) * sine
        if self.curvature == 0:
            return along, below
        opposite, adjacent = self.curvature * along, 1 - self.curvature * below
        return (
            np.arctan2(opposite, adjacent) / self.curvature,
            (1 - np.hypot(opposite, adjacent)) / self.curvature,
        )


@dataclass(frozen=True)
class StripFrame:
    """A strip of `width` by `height` pixels whose top left corner is given in line coordinates."""

    baseline: Baseline
    left: float
    top: float
    scale: float  # strip pixels per crop pixel
    width: int
    height: int

    def map_to_crop(self, x: Coordinates, y: Coordinates) -> tuple[Coordinates, Coordinates]:
        return self.baseline.map_to_crop(self.left + x / self.scale, self.top + y / self.scale)

    def trace_baseline(self, baseline: Baseline) -> Coordinates:
        """Return the row of another, nearly parallel, baseline in each of the strip's columns."""
        x, y = self._pixel_centers
        return -baseline.map_from_crop(x[0], y[0])[1] * self.scale

    def resize_frame(self, zoom: float) -> "StripFrame":
        width, height = round(self.width * zoom), round(self.height * zoom)
        return StripFrame(self.baseline, self.left, self.top, self.scale * zoom, width, height)

    def find_outside_pixels(self, crop_shape: tuple[int, ...]) -> NDArray[np.bool_]:
        x, y = self._pixel_centers
        return (x < 0) | (x > crop_shape[1]) | (y < 0) | (y > crop_shape[0])

    @cached_property
    def _pixel_centers(self) -> tuple[Coordinates, Coordinates]:
        columns, rows = np.arange(0.5, self.width), np.arange(0.5, self.height)
        return self.map_to_crop(columns, rows[:, None])

    def extract_strip(
        self, crop: NDArray[np.uint8], outside_color: tuple[float, ...]
    ) -> NDArray[np.uint8]:
        """Return the strip's (height, width, 3) pixels."""
        x, y = self._pixel_centers
        height, width = crop.shape[:2]
        # Interpolation alone would alias, so a large crop is first reduced by area.
        reduction = min(1, self.scale)
        size = (max(1, round(width * reduction)), max(1, round(height * reduction)))
        strip = cv2.remap(
            cv2.resize(crop, size, interpolation=cv2.INTER_AREA),
            (x * size[0] / width - 0.5).astype(np.float32),
            (y * size[1] / height - 0.5).astype(np.float32),
            cv2.INTER_CUBIC,
            borderMode=cv2.BORDER_REPLICATE,
        )
        strip[self.find_outside_pixels(crop.shape)] = outside_color
        return np.asarray(strip, np.uint8)
