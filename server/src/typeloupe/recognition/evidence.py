"""What is known about one candidate, and the numbers that the scorers take from it."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from typeloupe.recognition.fitting.fitter import LineFitter
from typeloupe.recognition.fitting.parameters import measure_fit_parameters, measure_letter_gaps
from typeloupe.recognition.fitting.refinement import GlyphFit
from typeloupe.recognition.retrieval import Candidate
from typeloupe.rendering.fonts import has_special_axes

CROP_FEATURE_COUNT = 5
RESIDUAL_FLOOR = 0.0005
POOR_RESIDUAL = 0.15


@dataclass(frozen=True)
class Evidence:
    candidate: Candidate
    fits: tuple[
        GlyphFit, ...
    ]  # the coarse fit; for a finalist also those on the mask and the matte
    features: list[float]
    log_odds: float  # that this is the crop's font, against a font outside the catalog


def describe_crop(fitter: LineFitter, text: str) -> list[float]:
    """Return CROP_FEATURE_COUNT values that tell how closely even the right font could fit."""
    mask, matte = fitter.mask_target.coverage, fitter.matte_target.coverage
    resized_matte = cv2.resize(matte, mask.shape[::-1])
    agreement = np.vdot(mask, resized_matte) ** 2 / (
        np.vdot(mask, mask) * np.vdot(resized_matte, resized_matte) + 1e-6
    )
    line = fitter.line
    softness = (line.mask * (1 - line.mask)).sum() / (np.abs(np.diff(line.mask)).sum() + 1e-6)
    return [
        math.log(min(len(text), 24)),
        math.log(1.002 - agreement),
        math.log(0.02 + softness),
        math.log(line.mask.mean()),
        math.log(max(0.7, line.frame.scale)),
    ]


def describe_mismatch(candidate: Candidate, fits: tuple[GlyphFit, ...]) -> list[float]:
    """Return values that each grow as the match gets worse."""
    shape_fit = fits[:2][-1]
    parameters = measure_fit_parameters(shape_fit, candidate.text)
    gap_deviations = np.abs(
        measure_letter_gaps(shape_fit, candidate.text) - parameters.letter_spacing_em
    )
    features = [
        -candidate.similarity,
        # The worse the fit, the more the embedding has to decide.
        (1 - candidate.similarity) * min(fits[0].residual, POOR_RESIDUAL),
        candidate.letterform_cost,
        float(has_special_axes(shape_fit.line.font)),
        math.log(0.001 + np.minimum(gap_deviations, 0.08).mean()),
        math.log(0.003 + abs(parameters.letter_spacing_em)),
        math.log(0.02 + abs(math.log(max(parameters.width_scale, 0.1)))),
        math.log(3 + abs(parameters.slant_deg)),
        math.log(shape_fit.mismatch / shape_fit.residual),
        # Noise is spread evenly, while a wrong font's error gathers in a few glyphs.
        math.log(shape_fit.glyph_errors.max() / shape_fit.glyph_errors.mean()),
    ]
    for fit in fits:
        features += [
            math.log(RESIDUAL_FLOOR + fit.residual),
            math.log(RESIDUAL_FLOOR + fit.typical_residual),
            math.log(0.1 + abs(fit.spread_px)),
        ]
    if len(fits) > 1:  # noise also fades at half size, and a wrong shape does not
        features.append(
            math.log((RESIDUAL_FLOOR + fits[0].residual) / (RESIDUAL_FLOOR + fits[-1].residual))
        )
    return features
