"""Stage 4: divides the line into letters and settles its text, in turns with the search.

Measuring letters needs a fitted font, and finding a font needs measured letters. The embedding's
nearest fonts start the loop, and each better font divides and spells the line better.
"""

import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.fitting.fitter import LineFitter
from typeloupe.recognition.reading import Reading
from typeloupe.recognition.retrieval import FontSearch, find_lowest
from typeloupe.recognition.spelling import Speller
from typeloupe.recognition.types import FontIndex

FIRST_FONT_COUNT = 2
# Per round, how many fonts are tried from the search and from the embedding alone.
ROUNDS = ((4, 0), (5, 8), (10, 20), (4, 0))
# A fit at least this good divides the letters well enough to need no further search.
SUFFICIENT_RESIDUAL = 0.07


class LineAlignment:
    def __init__(
        self, fitter: LineFitter, font_index: FontIndex, similarities: NDArray[np.float32]
    ) -> None:
        self._fitter = fitter
        self._font_index = font_index
        self._similarities = similarities

    def create_search(self, reading: Reading, typed_text: str | None) -> FontSearch | None:
        """Return the search for the settled text, or None if no font draws it."""
        rows = find_lowest(-self._similarities, max(count for _, count in ROUNDS)).tolist()
        embedded = [(row, reading.text) for row in rows]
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

        read_text = leader.text
        leader.correct_text(reading.options, typed_text)
        return search if leader.text == read_text else self._search_letters(leader)

    def _find_leader(self, rows_and_texts: list[tuple[int, str]]) -> Speller | None:
        spellers = [
            Speller(self._fitter, self._font_index, row, text, fit)
            for row, text in rows_and_texts
            if (fit := self._fitter.fit_text(self._font_index.sources[row], text))
        ]
        return min(spellers, key=lambda speller: speller.fit.mismatch, default=None)

    def _search_letters(self, leader: Speller) -> FontSearch:
        letters = self._fitter.measure_letters(leader.fit, leader.text)
        return FontSearch(self._font_index, self._similarities, letters, leader.row_index)
