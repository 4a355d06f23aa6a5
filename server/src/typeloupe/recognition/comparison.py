"""Stage 5: fits every candidate coarsely, and the finalists again in full detail."""

from collections.abc import Iterable

import numpy as np

from typeloupe.recognition.alignment import Alignment
from typeloupe.recognition.evidence import POOR_RESIDUAL, Evidence, describe_crop
from typeloupe.recognition.fitting.refinement import GlyphFit
from typeloupe.recognition.fitting.variants import find_best_variant
from typeloupe.recognition.retrieval import Candidate
from typeloupe.recognition.scoring import Scorer
from typeloupe.recognition.types import FontIndex

CONTENDER_COUNT = 15
FINALIST_COUNT = 8
FINALIST_MARGIN = 8.0  # in log odds, below the best coarse fit
TIE_MARGIN = 0.01
# Among fonts that merely resemble a script or a stencil, those of another kind lose odds.
MAX_TAG_COST = 14.0  # in log odds
TAG_COST_RESIDUALS = (0.05, 0.11)  # where the cost starts, and where it is full


class CandidateComparison:
    """Compares fonts with one line.

    The contenders are the best candidates of the whole catalog. They alone set the threshold
    for finalists, so that a font is examined, and scored, alike in every category.
    """

    def __init__(self, alignment: Alignment, scorer: Scorer, font_index: FontIndex) -> None:
        self._fitter = alignment.leader.fitter
        self._leading_fit = alignment.leader.fit
        self._contenders = alignment.search.nearest_candidates[:CONTENDER_COUNT]
        self._contending_rows = {row for entry in self._contenders for row in entry.row_indices}
        self._crop_features = describe_crop(self._fitter, alignment.leader.text)
        self._scorer = scorer
        self._sources = font_index.sources
        self._log_priors = font_index.log_priors

    def rank_candidates(self, candidates: list[Candidate]) -> list[Evidence]:
        """Return the evidence for each candidate that can draw its text, best first."""
        threshold = self._find_finalist_threshold()
        return _sort_evidence(
            self._examine_finalist(evidence) if evidence.log_odds > threshold else evidence
            for evidence in self._compare_coarsely(candidates)
        )

    def _find_finalist_threshold(self) -> float:
        leaders = self._compare_coarsely(self._contenders)[:FINALIST_COUNT]
        if not leaders:
            return 0
        return max(leaders[-1].log_odds - TIE_MARGIN, leaders[0].log_odds - FINALIST_MARGIN)

    def _compare_coarsely(self, candidates: list[Candidate]) -> list[Evidence]:
        return _sort_evidence(
            self._weigh_evidence(candidate, (fit,))
            for candidate in candidates
            if (fit := self._fit_coarsely(candidate))
        )

    def _fit_coarsely(self, candidate: Candidate) -> GlyphFit | None:
        row = candidate.row_indices[0]
        if row in self._contending_rows:
            return self._fitter.fit_text(self._sources[row], candidate.text)
        return self._fitter.fit_text_like(self._sources[row], candidate.text, self._leading_fit)

    def _examine_finalist(self, evidence: Evidence) -> Evidence:
        candidate = evidence.candidate
        source = self._sources[candidate.row_indices[0]]
        coarse_fit = find_best_variant(self._fitter, source, candidate.text, evidence.fits[0])
        if coarse_fit.residual > POOR_RESIDUAL:  # more detail would only add noise
            return self._weigh_evidence(candidate, (coarse_fit,))
        mask_fit = self._fitter.refine_on_mask(coarse_fit)
        return self._weigh_evidence(
            candidate,
            (coarse_fit, mask_fit, self._fitter.refine_on_matte(mask_fit)),
        )

    def _weigh_evidence(self, candidate: Candidate, fits: tuple[GlyphFit, ...]) -> Evidence:
        row = candidate.row_indices[0]
        tag_cost = candidate.tag_mismatch * np.interp(
            fits[0].residual, TAG_COST_RESIDUALS, (0, MAX_TAG_COST)
        )
        log_prior = float(self._log_priors[row] - tag_cost)
        return self._scorer.weigh_evidence(self._crop_features, log_prior, candidate, fits)


def _sort_evidence(evidence: Iterable[Evidence]) -> list[Evidence]:
    return sorted(evidence, key=lambda entry: -entry.log_odds)
