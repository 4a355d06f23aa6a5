"""Divides the line into letters and settles its text, in turns with the search.

Measuring letters needs a fitted font, and finding a font needs measured letters. The embedding's
nearest font starts the loop, and each better font divides and spells the line better.
"""

import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.fitting.fitter import LineFitter
from typeloupe.recognition.reading import Reading
from typeloupe.recognition.retrieval import FontSearch, find_lowest
from typeloupe.recognition.spelling import Speller
from typeloupe.recognition.types import FontIndex

FIRST_FONT_COUNT = 2
TRIED_CANDIDATE_COUNT = 4
MAX_ROUND_COUNT = 2
# A fit at least this good divides the letters well enough to need no further search.
SUFFICIENT_RESIDUAL = 0.08


class LineAlignment:
    def __init__(
        self, fitter: LineFitter, font_index: FontIndex, similarities: NDArray[np.float32]
    ) -> None:
        self._fitter = fitter
        self._font_index = font_index
        self._similarities = similarities

    def create_search(self, reading: Reading, typed_text: str | None) -> FontSearch | None:
        """Return the search for the settled text, or None if no font draws it."""
        rows = find_lowest(-self._similarities, FIRST_FONT_COUNT).tolist()
        leader = self._find_leader([(row, reading.text) for row in rows])
        if leader is None:
            return None
        search, searched_fit = self._search_letters(leader), leader.fit
        for _ in range(MAX_ROUND_COUNT):
            candidates = search.nearest_candidates[:TRIED_CANDIDATE_COUNT]
            challenger = self._find_leader(
                [(entry.row_indices[0], entry.text) for entry in candidates]
            )
            if challenger is None or challenger.fit.residual >= leader.fit.residual:
                break
            leader = challenger
            if searched_fit.residual < SUFFICIENT_RESIDUAL:
                break
            search, searched_fit = self._search_letters(leader), leader.fit

        read_text = leader.text
        leader.correct_text(reading.options, typed_text)
        return search if leader.text == read_text else self._search_letters(leader)

    def _find_leader(self, rows_and_texts: list[tuple[int, str]]) -> Speller | None:
        index = self._font_index
        spellers = [
            Speller(self._fitter, index.sources[row], index.letterforms[:, row], text, fit)
            for row, text in rows_and_texts
            if (fit := self._fitter.fit_text(index.sources[row], text))
        ]
        return min(spellers, key=lambda speller: speller.fit.residual, default=None)

    def _search_letters(self, leader: Speller) -> FontSearch:
        letters = self._fitter.measure_letters(leader.fit, leader.text)
        return FontSearch(self._font_index, self._similarities, letters)
