"""Runs the stages in order."""

import time
from collections.abc import Iterator
from contextlib import contextmanager

import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.alignment import Alignment, LineAligner, choose_alignment
from typeloupe.recognition.comparison import CandidateComparison
from typeloupe.recognition.evidence import Evidence
from typeloupe.recognition.fitting.fitter import LineFitter
from typeloupe.recognition.fitting.parameters import measure_fit_parameters, round_fit_parameters
from typeloupe.recognition.grouping import FontGroup, group_fonts
from typeloupe.recognition.letter_case import copy_case
from typeloupe.recognition.line_variants import list_line_variants
from typeloupe.recognition.models import Model
from typeloupe.recognition.overlay import fit_overlay
from typeloupe.recognition.reading import Reading, TextReader
from typeloupe.recognition.rereading import list_readings
from typeloupe.recognition.resemblance import measure_resemblance
from typeloupe.recognition.runtime import prepare_runtime
from typeloupe.recognition.scoring import Scorer, convert_to_score
from typeloupe.recognition.screening import Content, ContentScreener
from typeloupe.recognition.segmentation import LineSegmenter, TextLine
from typeloupe.recognition.types import FontIndex, FontMatch, NoLatinGlyphsError, Recognition
from typeloupe.rendering.fonts import FontSource

MAX_MATCH_COUNT = 31
MAX_FITTED_RESIDUAL = 0.4  # the parameters of a worse fit mean nothing


class FontRecognizer:
    def __init__(self) -> None:
        prepare_runtime()
        self._segmenter = LineSegmenter()
        self._reader = TextReader()
        self._screener = ContentScreener()
        self._embedder = Model("embedder")
        self._scorer = Scorer()

    def recognize_crop(
        self,
        image: NDArray[np.uint8],
        font_index: FontIndex,
        eligible_rows: NDArray[np.bool_],
        typed_text: str | None,
    ) -> Recognition:
        """Rank the `eligible_rows` for an RGB crop. Raise NoLatinGlyphsError for another script."""
        durations_ms: dict[str, float] = {}
        text, ranking = self.rank_candidates(
            image, font_index, eligible_rows, typed_text, durations_ms
        )
        with _time_stage("group", durations_ms):
            groups = group_fonts(ranking, font_index)[:MAX_MATCH_COUNT]
            matches = [_create_match(group) for group in groups]
        return Recognition(text, matches, durations_ms)

    def rank_candidates(
        self,
        image: NDArray[np.uint8],
        font_index: FontIndex,
        eligible_rows: NDArray[np.bool_],
        typed_text: str | None,
        durations_ms: dict[str, float],
    ) -> tuple[str, list[Evidence]]:
        """Return the text and the evidence, best first. Add each stage's time to `durations_ms`."""
        typed_text = " ".join((typed_text or "").split())
        with _time_stage("segment", durations_ms):
            line = self._segmenter.find_line(image)
        if line is None:
            return "", []
        with _time_stage("read", durations_ms):
            reading = self._reader.read_strip(line.image)
            content = self._screener.classify_content(line, reading, typed_text)
        if content == Content.OTHER_SCRIPT:
            raise NoLatinGlyphsError("The crop's text is not in the Latin script.")
        if content == Content.NO_TEXT:
            return "", []

        with _time_stage("search", durations_ms):
            alignment = choose_alignment(
                self._list_alignments(line, reading, font_index, typed_text)
            )
            if alignment is None:
                return reading.text, []
            candidates = alignment.search.select_candidates(eligible_rows)
        with _time_stage("compare", durations_ms):
            comparison = CandidateComparison(alignment, self._scorer, font_index)
            ranking = comparison.rank_candidates(candidates)
        # Only the crop's own font shows which case was typed.
        if ranking and ranking[0].log_odds >= 0:
            return ranking[0].candidate.text, ranking
        return copy_case(typed_text or reading.text, alignment.leader.text), ranking

    def _list_alignments(
        self, line: TextLine, reading: Reading, font_index: FontIndex, typed_text: str
    ) -> Iterator[Alignment]:
        for variant in list_line_variants(self._segmenter, line):
            resemblance = measure_resemblance(
                self._embedder, font_index, variant.mask, reading.text
            )
            aligner = LineAligner(LineFitter(variant), font_index, resemblance)
            yield from aligner.align_readings(
                list_readings(self._reader, variant, reading, typed_text), typed_text
            )

    def render_overlay(
        self, image: NDArray[np.uint8], source: FontSource, text: str
    ) -> NDArray[np.uint8] | None:
        """Return the coverage of `text` fitted to an RGB crop, or None if it cannot be fitted."""
        line = self._segmenter.find_line(image)
        if line is None:
            return None
        return fit_overlay(list_line_variants(self._segmenter, line), source, text)


def _create_match(group: FontGroup) -> FontMatch:
    leader, *equivalents = group.row_indices
    fit, text = group.evidence.fits[:2][-1], group.evidence.candidate.text
    parameters = round_fit_parameters(measure_fit_parameters(fit, text))
    return FontMatch(
        row_index=leader,
        score=convert_to_score(group.evidence.log_odds),
        equivalent_row_indices=tuple(equivalents),
        fit_parameters=parameters if fit.residual < MAX_FITTED_RESIDUAL else None,
    )


@contextmanager
def _time_stage(name: str, durations_ms: dict[str, float]) -> Iterator[None]:
    started_at = time.perf_counter()
    yield
    durations_ms[name] = 1000 * (time.perf_counter() - started_at)
