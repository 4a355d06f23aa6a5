"""Stage 5: fits every candidate coarsely, and the finalists again in full detail."""

from collections.abc import Iterable

from typeloupe.recognition.evidence import Evidence
from typeloupe.recognition.fitting.fitter import LineFitter
from typeloupe.recognition.fitting.variants import find_best_variant
from typeloupe.recognition.retrieval import Candidate
from typeloupe.recognition.scoring import Scorer
from typeloupe.recognition.types import FontIndex

CONTENDER_COUNT = 10
FINALIST_COUNT = 5
FINALIST_MARGIN = 5.0  # in log odds, below the best coarse fit
TIE_MARGIN = 0.01


class CandidateComparison:
    def __init__(self, fitter: LineFitter, scorer: Scorer, font_index: FontIndex) -> None:
        self._fitter = fitter
        self._scorer = scorer
        self._sources = font_index.sources

    def compare_coarsely(self, candidates: list[Candidate]) -> list[Evidence]:
        """Return the evidence for each candidate that can draw its text, best first."""
        return _sort_evidence(
            self._scorer.weigh_evidence(candidate, (fit,))
            for candidate in candidates
            if (
                fit := self._fitter.fit_text(
                    self._sources[candidate.row_indices[0]], candidate.text
                )
            )
        )

    def compare_fully(
        self, candidates: list[Candidate], nearest: list[Candidate]
    ) -> list[Evidence]:
        """Return the evidence for `candidates`, best first.

        `nearest` are the best candidates of the whole catalog. They alone set the threshold for
        finalists, so that a font is examined, and scored, alike in every category.
        """
        leaders = self.compare_coarsely(nearest[:CONTENDER_COUNT])[:FINALIST_COUNT]
        threshold = (
            max(leaders[-1].log_odds - TIE_MARGIN, leaders[0].log_odds - FINALIST_MARGIN)
            if leaders
            else 0
        )
        return _sort_evidence(
            self._examine_finalist(evidence) if evidence.log_odds > threshold else evidence
            for evidence in self.compare_coarsely(candidates)
        )

    def _examine_finalist(self, evidence: Evidence) -> Evidence:
        candidate = evidence.candidate
        source = self._sources[candidate.row_indices[0]]
        coarse_fit = find_best_variant(self._fitter, source, candidate.text, evidence.fits[0])
        mask_fit = self._fitter.refine_on_mask(coarse_fit)
        return self._scorer.weigh_evidence(
            candidate, (coarse_fit, mask_fit, self._fitter.refine_on_matte(mask_fit))
        )


def _sort_evidence(evidence: Iterable[Evidence]) -> list[Evidence]:
    return sorted(evidence, key=lambda entry: -entry.log_odds)
