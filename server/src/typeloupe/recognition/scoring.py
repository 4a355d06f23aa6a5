"""Turns a candidate's features into odds, and odds into the score that users see.

A score depends on the crop and the font alone, never on the other candidates.
"""

import numpy as np

from typeloupe.recognition.evidence import Evidence, describe_mismatch
from typeloupe.recognition.fitting.refinement import GlyphFit
from typeloupe.recognition.models import Model
from typeloupe.recognition.retrieval import Candidate

EXACT_MATCH_SCORE = 0.85
# The scorers are shifted so that an exact match starts at log odds of 0. Far below it, where a
# probability would be all but zero, the score falls slowly and reads as similarity.
SCORES_BY_LOG_ODDS = {
    -70: 0.0,
    -30: 0.3,
    -18: 0.6,
    -8: 0.76,
    0: EXACT_MATCH_SCORE,
    4: 0.95,
    10: 0.99,
    50: 1.0,
}


class Scorer:
    def __init__(self) -> None:
        self._coarse_model = Model("coarse_scorer")
        self._final_model = Model("final_scorer")

    def weigh_evidence(
        self,
        crop_features: list[float],
        log_prior: float,
        candidate: Candidate,
        fits: tuple[GlyphFit, ...],
    ) -> Evidence:
        features = crop_features + describe_mismatch(candidate, fits)
        model = self._coarse_model if len(fits) == 1 else self._final_model
        log_odds = model.run_on_features(features).item() + log_prior
        return Evidence(candidate, fits, features, log_odds)


def convert_to_score(log_odds: float) -> float:
    score = np.interp(log_odds, list(SCORES_BY_LOG_ODDS), list(SCORES_BY_LOG_ODDS.values()))
    return round(float(score), 4)
