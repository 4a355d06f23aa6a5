"""Stage 1: finds the central line of a crop, straightens it and masks its letters."""

import math
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.geometry import Baseline, Coordinates, StripFrame
from typeloupe.recognition.mask_cleanup import remove_fragments
from typeloupe.recognition.model_format import STRIP_HEIGHT_PX, TEXT_HEIGHT_PX, WIDTH_MULTIPLE_PX
from typeloupe.recognition.models import Model, apply_sigmoid

MAX_PASS_COUNT = 4
MAX_STRIP_WIDTH_PX = 3200
STRIP_MARGIN_PX = 16
FOREGROUND_THRESHOLD = 0.2
MIN_FOREGROUND_PIXEL_COUNT = 20
MIN_TEXT_HEIGHT_PX = 4  # in the crop
MAX_MISALIGNMENT_PX = 4.5  # in the strip; the models are trained to tolerate this much
MAX_TURN_RAD = 2.0
# In text heights. Less than this is noise, and straightening it would only blur the letters.
MIN_ARCH_HEIGHT = 0.05
MIN_RISE = 0.02


@dataclass(frozen=True)
class TextLine:
    crop: NDArray[np.uint8]  # (height, width, 3), in which `frame` lies
    frame: StripFrame
    image: NDArray[np.uint8]  # (STRIP_HEIGHT_PX, width, 3)
    mask: NDArray[np.float32]  # (STRIP_HEIGHT_PX, width), the letters' coverage in 0-1
    background_color: tuple[float, ...]
    baseline_confidence: float


class LineSegmenter:
    def __init__(self) -> None:
        self._model = Model("segmenter")

    def find_line(self, crop: NDArray[np.uint8]) -> TextLine | None:
        """Return the line in an RGB crop, or None if it shows nothing like text.

        Each pass frames what the previous one found, until the frame stays where it is.
        """
        height, width = crop.shape[:2]
        frame = _create_frame(Baseline(0, 0), (0, 0, width, height), STRIP_HEIGHT_PX, margin_px=0)
        border = np.concatenate([crop[0], crop[-1], crop[:, 0], crop[:, -1]])
        background_color = tuple(np.median(border, axis=0))
        for pass_index in range(MAX_PASS_COUNT):
            image = frame.extract_strip(crop, background_color)
            mask, baseline_map = apply_sigmoid(self._model.run_on_image(image)[0])
            rows, columns = np.nonzero(mask > FOREGROUND_THRESHOLD)
            if len(rows) < MIN_FOREGROUND_PIXEL_COUNT:
                return None
            background_color = tuple(cv2.mean(image, (mask < 0.05).astype(np.uint8))[:3])
            baseline = _fit_baseline(
                baseline_map, frame, *frame.map_to_crop(columns + 0.5, rows + 0.5)
            )
            mask = remove_fragments(
                mask, frame.trace_baseline(baseline), frame.find_outside_pixels(crop.shape)
            )
            confidence = float(baseline_map.max(axis=0)[columns].mean())
            line = TextLine(crop, frame, image, mask, background_color, confidence)

            rows, columns = np.nonzero(mask >= FOREGROUND_THRESHOLD * mask.max())
            along, below = baseline.map_from_crop(*frame.map_to_crop(columns + 0.5, rows + 0.5))
            if np.ptp(below) < MIN_TEXT_HEIGHT_PX:
                return None
            bounds = (along.min(), below.min(), along.max(), below.max())
            frame = _create_frame(baseline, bounds, TEXT_HEIGHT_PX - 1, STRIP_MARGIN_PX)
            row_shifts = (below - frame.top) * frame.scale - (rows + 0.5)
            is_cut_off = columns.min() == 0 or columns.max() == mask.shape[1] - 1
            if pass_index > 0 and not is_cut_off and np.abs(row_shifts).max() < MAX_MISALIGNMENT_PX:
                break
        return line


def _create_frame(
    baseline: Baseline, bounds: tuple[float, float, float, float], height_px: int, margin_px: int
) -> StripFrame:
    """Return the frame that shows `bounds`, in line coordinates, `height_px` tall."""
    left, top, right, bottom = bounds
    scale = min(height_px / (bottom - top), MAX_STRIP_WIDTH_PX / (right - left + 1))
    width = (right - left) * scale + 2 * margin_px
    return StripFrame(
        baseline,
        left=left - margin_px / scale,
        top=(top + bottom - STRIP_HEIGHT_PX / scale) / 2,
        scale=scale,
        width=math.ceil(width / WIDTH_MULTIPLE_PX) * WIDTH_MULTIPLE_PX,
        height=STRIP_HEIGHT_PX,
    )


def _fit_baseline(
    baseline_map: NDArray[np.float32], frame: StripFrame, text_x: Coordinates, text_y: Coordinates
) -> Baseline:
    """Fit the simplest curve that follows the ridge of `baseline_map`: level, tilted or arched."""
    confidence = baseline_map.max(axis=0)
    (columns,) = np.nonzero(confidence > max(0.05, 0.4 * confidence.max()))
    if len(columns) < 8:
        return Baseline(text_x.mean(), text_y.mean())
    ridge = baseline_map[:, columns] ** 4
    ridge_rows = (np.arange(len(ridge)) + 0.5) @ ridge / ridge.sum(axis=0)
    x, y = frame.map_to_crop(columns + 0.5, ridge_rows)
    center_x, half_width = (x.min() + x.max()) / 2, np.ptp(x) / 2

    parabola = np.polyfit(x - center_x, y, 2, w=confidence[columns])
    text_height = np.ptp(text_y - np.polyval(parabola, text_x - center_x))
    bend, slope, center_y = parabola
    is_arched = abs(bend) * half_width**2 > MIN_ARCH_HEIGHT * text_height
    if is_arched and half_width > 1.5 * text_height and 4 * abs(bend) * half_width < MAX_TURN_RAD:
        curvature = 2 * bend / (1 + slope**2) ** 1.5 / (1 + (bend * half_width) ** 2)
        return Baseline(center_x, center_y, math.atan(slope), curvature)
    slope, center_y = np.polyfit(x - center_x, y, 1, w=confidence[columns])
    is_tilted = abs(slope) * 2 * half_width > MIN_RISE * text_height
    return Baseline(center_x, center_y, math.atan(slope) if is_tilted else 0)
