"""What is known about one candidate, and the numbers that the scorers take from it."""

import math
from dataclasses import dataclass

import numpy as np

from typeloupe.recognition.fitting.parameters import measure_fit_parameters, measure_letter_gaps
from typeloupe.recognition.fitting.refinement import GlyphFit
from typeloupe.recognition.retrieval import Candidate
from typeloupe.rendering.fonts import has_special_axes

RESIDUAL_FLOOR = 0.0005


@dataclass(frozen=True)
class Evidence:
    candidate: Candidate
    fits: tuple[
        GlyphFit, ...
    ]  # the coarse fit; for a finalist also those on the mask and the matte
    features: list[float]
    log_odds: float  # that this is the crop's font, against a font outside the catalog


def compute_features(candidate: Candidate, fits: tuple[GlyphFit, ...]) -> list[float]:
    """Return two values that describe the crop, then values that grow as the match gets worse."""
    shape_fit = fits[:2][-1]
    parameters = measure_fit_parameters(shape_fit, candidate.text)
    gap_deviations = np.abs(
        measure_letter_gaps(shape_fit, candidate.text) - parameters.letter_spacing_em
    )
    features = [
        math.log(min(len(shape_fit.line.glyph_ids), 24)),
        math.log(fits[-1].blur_px),
        -candidate.similarity,
        candidate.letterform_cost,
        float(has_special_axes(shape_fit.line.font)),
        math.log(0.001 + np.minimum(gap_deviations, 0.08).mean()),
        math.log(0.003 + abs(parameters.letter_spacing_em)),
        math.log(0.02 + abs(math.log(max(parameters.width_scale, 0.1)))),
        math.log(3 + abs(parameters.slant_deg)),
        math.log(shape_fit.mismatch / shape_fit.residual),
    ]
    for fit in fits:
        features += [
            math.log(RESIDUAL_FLOOR + fit.residual),
            math.log(RESIDUAL_FLOOR + fit.typical_residual),
            math.log(0.1 + abs(fit.spread_px)),
        ]
    return features
