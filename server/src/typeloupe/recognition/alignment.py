"""Stage 4: divides the line into letters and settles its text, in turns with the search.

Measuring letters needs a fitted font, and finding a font needs measured letters. The embedding's
nearest fonts start the loop, and each better font divides and spells the line better.
"""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from typeloupe.recognition.fitting.fitter import LineFitter
from typeloupe.recognition.reading import Reading
from typeloupe.recognition.resemblance import Resemblance
from typeloupe.recognition.retrieval import FontSearch, find_lowest
from typeloupe.recognition.spelling import Speller
from typeloupe.recognition.types import FontIndex

FIRST_FONT_COUNT = 2
# Per round, how many fonts are tried from the search and from the embedding alone.
ROUNDS = ((4, 0), (5, 8), (10, 20), (4, 0))
# A fit at least this good divides the letters well enough to need no further search.
SUFFICIENT_RESIDUAL = 0.07
REQUIRED_MISMATCH_RATIO = 0.8  # for a later alignment to replace an earlier one


@dataclass(frozen=True)
class Alignment:
    leader: Speller  # the best-fitting font, with its text and fitter
    search: FontSearch


def choose_alignment(alignments: Iterable[Alignment]) -> Alignment | None:
    """Take later alignments only while no font fits well, and prefer the earlier ones."""
    best = None
    for alignment in alignments:
        mismatch = alignment.leader.fit.mismatch
        if best is None or mismatch < REQUIRED_MISMATCH_RATIO * best.leader.fit.mismatch:
            best = alignment
        if best.leader.fit.residual < SUFFICIENT_RESIDUAL:
            break
    return best


class LineAligner:
    def __init__(self, fitter: LineFitter, font_index: FontIndex, resemblance: Resemblance) -> None:
        self._fitter = fitter
        self._font_index = font_index
        self._resemblance = resemblance
        self._embedded_rows = find_lowest(
            -resemblance.similarities, max(count for _, count in ROUNDS)
        ).tolist()

    def align_readings(self, readings: Iterable[Reading], typed_text: str) -> Iterator[Alignment]:
        """Yield an alignment for each distinct reading that a font can draw."""
        tried_texts = set()
        for reading in readings:
            if reading.text not in tried_texts and (
                alignment := self._align_reading(reading, typed_text)
            ):
                yield alignment
            tried_texts.add(reading.text)

    def _align_reading(self, reading: Reading, typed_text: str) -> Alignment | None:
        embedded = [(row, reading.text) for row in self._embedded_rows]
        leader = self._find_leader(embedded[:FIRST_FONT_COUNT])
        if leader is None:
            return None
        search = self._search_letters(leader)
        for searched_count, embedded_count in ROUNDS:
            candidates = search.nearest_candidates[:searched_count]
            searched = [(candidate.row_indices[0], candidate.text) for candidate in candidates]
            challenger = self._find_leader(searched + embedded[:embedded_count]) or leader
            if challenger.fit.mismatch < leader.fit.mismatch:
                if leader.fit.residual >= SUFFICIENT_RESIDUAL:
                    search = self._search_letters(challenger)
                leader = challenger
            if leader.fit.residual < SUFFICIENT_RESIDUAL:
                break
        leader.correct_text(reading.options)
        if typed_text:
            leader.try_typed_text(typed_text)
        return Alignment(
            leader, search if search.text == leader.text else self._search_letters(leader)
        )

    def _find_leader(self, rows_and_texts: list[tuple[int, str]]) -> Speller | None:
        spellers = [
            Speller(self._fitter, self._font_index, row, text, fit)
            for row, text in rows_and_texts
            if (fit := self._fitter.fit_text(self._font_index.sources[row], text))
        ]
        return min(spellers, key=lambda speller: speller.fit.mismatch, default=None)

    def _search_letters(self, leader: Speller) -> FontSearch:
        letters = self._fitter.measure_letters(leader.fit, leader.text)
        return FontSearch(self._font_index, self._resemblance, letters, leader.row_index)
