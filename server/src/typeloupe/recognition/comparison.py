"""Stage 5: fits every candidate coarsely, and the finalists again in full detail."""

from collections.abc import Iterable

from typeloupe.recognition.evidence import RESIDUAL_FLOOR, Evidence
from typeloupe.recognition.fitting.fitter import LineFitter
from typeloupe.recognition.fitting.variants import find_best_variant
from typeloupe.recognition.reading import Reading
from typeloupe.recognition.retrieval import Candidate
from typeloupe.recognition.scoring import Scorer
from typeloupe.recognition.spelling import choose_spelling
from typeloupe.recognition.types import FontIndex
from typeloupe.rendering.fonts import FontSource

FINALIST_COUNT = 5
FINALIST_MARGIN = 5.0  # in log odds, below the best coarse fit
TIE_MARGIN = 0.01


class CandidateComparison:
    """Compares fonts with one line.

    `nearest` are the best candidates of the whole catalog. They alone decide the spelling and
    the threshold for finalists, so a font gets the same score in every category.
    """

    def __init__(
        self, fitter: LineFitter, scorer: Scorer, font_index: FontIndex, nearest: list[Candidate]
    ) -> None:
        self._fitter = fitter
        self._scorer = scorer
        self._font_index = font_index
        self._nearest = nearest

    def choose_text(self, reading: Reading, typed_text: str | None) -> str:
        ranking = self._compare_coarsely(self._nearest, reading.text)
        if not ranking:
            return reading.text
        source = self._get_source(ranking[0].candidate)

        def measure_residual(text: str) -> float:
            fit = self._fitter.fit_text(source, text)
            return RESIDUAL_FLOOR + (fit.residual if fit else 1)

        return choose_spelling(reading, typed_text, measure_residual)

    def rank_candidates(self, candidates: list[Candidate], text: str) -> list[Evidence]:
        """Return the evidence for each candidate that can draw `text`, best first."""
        threshold = self._find_finalist_threshold(text)
        return _sort_evidence(
            self._examine_finalist(evidence, text) if evidence.log_odds > threshold else evidence
            for evidence in self._compare_coarsely(candidates, text)
        )

    def _get_source(self, candidate: Candidate) -> FontSource:
        return self._font_index.sources[candidate.row_indices[0]]

    def _compare_coarsely(self, candidates: list[Candidate], text: str) -> list[Evidence]:
        return _sort_evidence(
            self._scorer.weigh_evidence(candidate, (fit,), text)
            for candidate in candidates
            if (fit := self._fitter.fit_text(self._get_source(candidate), text))
        )

    def _find_finalist_threshold(self, text: str) -> float:
        leaders = self._compare_coarsely(self._nearest, text)[:FINALIST_COUNT]
        if not leaders:
            return 0
        return max(leaders[-1].log_odds - TIE_MARGIN, leaders[0].log_odds - FINALIST_MARGIN)

    def _examine_finalist(self, evidence: Evidence, text: str) -> Evidence:
        source = self._get_source(evidence.candidate)
        coarse_fit = find_best_variant(self._fitter, source, text, evidence.fits[0])
        mask_fit = self._fitter.refine_on_mask(coarse_fit)
        fits = (coarse_fit, mask_fit, self._fitter.refine_on_matte(mask_fit))
        return self._scorer.weigh_evidence(evidence.candidate, fits, text)


def _sort_evidence(evidence: Iterable[Evidence]) -> list[Evidence]:
    return sorted(evidence, key=lambda entry: -entry.log_odds)
