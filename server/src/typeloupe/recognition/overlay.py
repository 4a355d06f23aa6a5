"""Draws a fit in the crop's own pixels, with the line's tilt and arch."""

from collections.abc import Iterable

import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.fitting.fitter import LineFitter
from typeloupe.recognition.fitting.refinement import GlyphFit
from typeloupe.recognition.fitting.variants import find_best_variant
from typeloupe.recognition.geometry import StripFrame
from typeloupe.recognition.segmentation import TextLine
from typeloupe.rendering.fonts import FontSource
from typeloupe.rendering.rasterizer import rasterize_line


def fit_overlay(
    lines: Iterable[TextLine], source: FontSource, text: str
) -> NDArray[np.uint8] | None:
    """Return coverage of the crop's size, fitted to the best of `lines`, the variants of one line.

    Return None if the font draws nothing for `text`.
    """
    fits = []
    for line in lines:
        fitter = LineFitter(line)
        if fit := fitter.fit_text(source, text):
            fits.append((fitter.refine_on_mask(find_best_variant(fitter, source, text, fit)), line))
    if not fits:
        return None
    best_fit, best_line = min(fits, key=lambda entry: entry[0].mismatch)
    return _draw_fit(best_fit, best_line.frame, best_line.crop.shape[:2])


def _draw_fit(fit: GlyphFit, frame: StripFrame, shape: tuple[int, ...]) -> NDArray[np.uint8]:
    """Return coverage in 0-255 for a crop of the given (height, width) shape."""
    # A box's two bottom corners and top center determine the glyph's transform in the crop.
    corners_em = np.ones((len(fit.transforms), 3, 3))
    corners_em[:, :2] = fit.line.boxes[:, [[0, 2, 0], [3, 3, 1]]]
    corners_em[:, 0, 2] = corners_em[:, 0, :2].mean(axis=1)
    in_strip = fit.transforms @ corners_em
    in_crop = np.stack(frame.map_to_crop(in_strip[:, 0], in_strip[:, 1]), axis=1)
    return rasterize_line(fit.line, in_crop @ np.linalg.inv(corners_em), shape)
