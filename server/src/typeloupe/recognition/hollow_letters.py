"""Fills letters that are drawn as outlines, so that they match the solid font they came from."""

from dataclasses import replace

import cv2
import numpy as np

from typeloupe.recognition.segmentation import TextLine

STROKE_THRESHOLD = 0.3
# Solid text has counters in a few letters; an outline has an inner edge all along its outer edge.
MIN_INNER_EDGE_RATIO = 0.65


def fill_hollow_letters(line: TextLine) -> TextLine | None:
    """Return the line with the outlines' interiors as its mask, or None if it is not hollow."""
    strokes = (line.mask > STROKE_THRESHOLD * line.mask.max()).view(np.uint8)
    contours, hierarchy = cv2.findContours(strokes, cv2.RETR_TREE, cv2.CHAIN_APPROX_NONE)
    depths: list[int] = []
    for parent in hierarchy[0, :, 3]:  # a parent precedes its children
        depths.append(0 if parent < 0 else depths[parent] + 1)
    lengths = np.bincount(depths, [len(contour) for contour in contours], minlength=2)
    if lengths[1] < MIN_INNER_EDGE_RATIO * lengths[0]:
        return None

    # Depth 1 bounds a letter's interior, and depth 2 the outline of a counter within it.
    edges = [contour for contour, depth in zip(contours, depths, strict=True) if depth in (1, 2)]
    filled = cv2.drawContours(np.zeros_like(line.mask), edges, -1, (1,), cv2.FILLED)
    return replace(line, mask=np.asarray(filled, np.float32))
