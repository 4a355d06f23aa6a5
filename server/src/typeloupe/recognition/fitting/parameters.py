"""Reads a designer's settings out of a fit."""

import math
from itertools import pairwise
from statistics import median

import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.fitting.refinement import GlyphFit
from typeloupe.recognition.types import FitParameters

# Smaller values are measurement noise, and are reported as unmodified text.
MIN_LETTER_SPACING_EM = 0.008
MIN_WIDTH_CHANGE = 0.02
MIN_SLANT_DEG = 1.0


def measure_all_gaps(fit: GlyphFit) -> NDArray[np.float64]:
    """Return by how many em each gap between glyphs exceeds the font's own, before any stretch."""
    scales_x = fit.transforms[:, 0, 0]
    advances = np.diff(fit.transforms[:, 0, 2]) * 2 / (scales_x[:-1] + scales_x[1:])
    return np.asarray(advances - np.diff(fit.line.origins[:, 0]))


def measure_letter_gaps(fit: GlyphFit, text: str) -> NDArray[np.float64]:
    """Return the gaps within words only, since justification widens those between words."""
    indices = fit.line.character_indices
    is_in_word = [start < end and " " not in text[start:end] for start, end in pairwise(indices)]
    if not any(is_in_word):
        return np.zeros(1)
    return measure_all_gaps(fit)[is_in_word]


def measure_fit_parameters(fit: GlyphFit, text: str) -> FitParameters:
    (scale_x, shear_x), (shear_y, scale_y) = fit.transforms[:, :, :2].mean(axis=0).tolist()
    return FitParameters(
        letter_spacing_em=median(measure_letter_gaps(fit, text).tolist()),
        width_scale=scale_x / scale_y,
        slant_deg=-math.degrees(math.atan2(shear_x, scale_y) + math.atan2(shear_y, scale_x)),
    )


def round_fit_parameters(parameters: FitParameters) -> FitParameters:
    return FitParameters(
        letter_spacing_em=round(
            _suppress_noise(parameters.letter_spacing_em, MIN_LETTER_SPACING_EM), 3
        ),
        width_scale=round(1 + _suppress_noise(parameters.width_scale - 1, MIN_WIDTH_CHANGE), 3),
        slant_deg=round(_suppress_noise(parameters.slant_deg, MIN_SLANT_DEG), 1),
    )


def _suppress_noise(value: float, threshold: float) -> float:
    return value if abs(value) >= threshold else 0.0
