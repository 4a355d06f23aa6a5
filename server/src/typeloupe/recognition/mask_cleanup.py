"""Removes what the segmenter kept of the lines above and below."""

import cv2
import numpy as np
from numpy.typing import NDArray

# Shares of the typical stroke value: where a stroke ends, and what haze never reaches.
STROKE_LEVEL = 0.25
SOLID_LEVEL = 0.6
# The core is the run of rows above the baseline with at least this share of the fullest row.
CORE_LEVEL = 0.3
MAX_ACCENT_DISTANCE = 0.3  # in core heights, beyond the strokes that reach the core
MAX_ACCENT_AREA_SHARE = 0.035  # of the line; more at the crop's edge is another line
EDGE_KERNEL = np.ones((5, 5), dtype=np.uint8)


def remove_fragments(
    mask: NDArray[np.float32], baseline_rows: NDArray[np.floating], is_outside: NDArray[np.bool_]
) -> NDArray[np.float32]:
    """Return the mask without haze, and without detached strokes that are not accents or dots.

    `baseline_rows` gives the baseline's row in each column, and `is_outside` the pixels beyond
    the crop's edge.
    """
    stroke_value = float((mask**3).sum() / (mask**2).sum())
    stroke_count, components = cv2.connectedComponents(
        (mask > STROKE_LEVEL * stroke_value).view(np.uint8)
    )
    strokes = np.asarray(components, np.int32)
    rows, columns = np.nonzero(strokes)
    labels, values = strokes[rows, columns], mask[rows, columns]
    heights = baseline_rows[columns] - rows
    core_height = _measure_core_height(heights, values)

    def find_strokes(is_selected: NDArray[np.bool_]) -> NDArray[np.bool_]:
        return np.bincount(labels[is_selected], minlength=stroke_count) > 0

    is_solid = find_strokes(values > SOLID_LEVEL * stroke_value)
    is_in_core = find_strokes((heights > 0) & (heights < core_height))
    letter_heights = heights[(is_in_core & is_solid)[labels]]
    if not len(letter_heights):
        return mask
    reach = MAX_ACCENT_DISTANCE * core_height
    is_near = find_strokes(
        (heights > letter_heights.min() - reach / 3) & (heights < letter_heights.max() + reach)
    )

    edge = cv2.dilate(
        is_outside.view(np.uint8), EDGE_KERNEL, borderType=cv2.BORDER_CONSTANT, borderValue=(1,)
    )
    is_kept = is_in_core | (is_near & is_solid)
    for is_on_side in (heights > 0, heights <= 0):
        is_cut_off = find_strokes((edge[rows, columns] > 0) & is_on_side) & ~is_in_core
        if values[is_cut_off[labels]].sum() > MAX_ACCENT_AREA_SHARE * values.sum():
            is_kept &= ~is_cut_off
    return np.asarray(mask * cv2.dilate(is_kept[strokes].view(np.uint8), EDGE_KERNEL), np.float32)


def _measure_core_height(heights: NDArray[np.floating], values: NDArray[np.float32]) -> int:
    profile = np.bincount(heights.clip(0).astype(np.intp), values * (heights > 0), minlength=8)
    # The maximum over a window bridges the gaps of stencil, striped and dotted letters.
    window = max(3, len(profile) // 6)
    profile = np.lib.stride_tricks.sliding_window_view(np.pad(profile, (0, window)), window).max(
        axis=1
    )
    return int(np.argmax(profile < CORE_LEVEL * np.maximum.accumulate(profile)))
