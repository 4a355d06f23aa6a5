"""Stage 3: finds likely fonts by their embeddings and letterforms."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, replace
from functools import partial

import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.equivalence import rank_as_leader
from typeloupe.recognition.letter_case import list_case_variants
from typeloupe.recognition.letterforms.matching import LineLetters, compute_costs, estimate_costs
from typeloupe.recognition.resemblance import Resemblance
from typeloupe.recognition.types import LETTERFORM_SHAPE, FontIndex

FAMILY_COUNT = 33
SHORTLIST_SIZE = 1200
CASE_VARIANT_SHORTLIST_SIZE = 150
CASE_VARIANT_COST = 0.3
# Copies of one design differ by rounding: in cost, and in each byte of their codes.
MAX_COPY_COST_DIFFERENCE = 1.5
MEAN_COPY_CODE_DIFFERENCE = 0.5
MAX_COPY_CODE_DIFFERENCE = 6
SIMILARITY_WEIGHT = 5.0  # of the embedding's cosine, against letterform costs
TAG_MISMATCH_COST = 10.0  # makes room for other scripts beside a script, and so for stencils
LEADER_BONUS = 6.0  # keeps the best font so far a candidate, even if its letterforms mislead
MAX_STYLES_PER_FAMILY = 4
MAX_EXTRA_STYLE_COUNT = 14
EXTRA_STYLE_MARGIN = 6.0  # above the first candidate's letterform cost


@dataclass(frozen=True)
class Candidate:
    row_indices: tuple[int, ...]  # fonts with the same letterforms for the text, the original first
    text: str  # in the case that suits this font
    similarity: float  # cosine of the embeddings
    tag_mismatch: float
    letterform_cost: float


def find_lowest(values: NDArray[np.float32], count: int) -> NDArray[np.intp]:
    """Return the indices of the `count` lowest values, lowest first."""
    indices = (
        np.argpartition(values, count)[:count] if len(values) > count else np.arange(len(values))
    )
    return indices[np.argsort(values[indices], kind="stable")]


class FontSearch:
    """Compares one line's letters with every font in the index."""

    def __init__(
        self,
        font_index: FontIndex,
        resemblance: Resemblance,
        letters: LineLetters,
        leading_row: int,
    ) -> None:
        self._font_index = font_index
        self._resemblance = resemblance
        self._letters = letters
        self.text = letters.text
        self._prior_costs = (
            TAG_MISMATCH_COST * resemblance.tag_mismatches
            - SIMILARITY_WEIGHT * resemblance.similarities
        )
        self._prior_costs[leading_row] -= LEADER_BONUS
        self._spellings = list_case_variants(letters.text)
        self._estimates = (
            estimate_costs(letters, self._spellings, font_index.letterforms) + self._prior_costs
        )
        self.nearest_candidates = self._list_candidates(
            find_lowest(self._estimates, SHORTLIST_SIZE)
        )

    def select_candidates(self, eligible_rows: NDArray[np.bool_]) -> list[Candidate]:
        if eligible_rows.all():
            return self.nearest_candidates
        rows = np.flatnonzero(eligible_rows)
        rows = rows[find_lowest(self._estimates[rows], SHORTLIST_SIZE)]
        return self._list_candidates(rows) if len(rows) else []

    def _list_candidates(self, rows: NDArray[np.intp]) -> list[Candidate]:
        """Return the best style of FAMILY_COUNT families, and more styles of the likeliest."""
        style_counts: Counter[int] = Counter()
        candidates: list[Candidate] = []
        extra_style_count = 0
        for candidate in self._rank_designs(rows):
            families = set(self._font_index.family_indices[list(candidate.row_indices)].tolist())
            if style_count := min(style_counts[family] for family in families):
                if (
                    style_count >= MAX_STYLES_PER_FAMILY
                    or extra_style_count == MAX_EXTRA_STYLE_COUNT
                    or candidate.letterform_cost
                    > candidates[0].letterform_cost + EXTRA_STYLE_MARGIN
                ):
                    continue
                extra_style_count += 1
            style_counts.update(families)
            leading_rows = sorted(
                candidate.row_indices, key=partial(rank_as_leader, self._font_index)
            )
            candidates.append(replace(candidate, row_indices=tuple(leading_rows)))
            if len(candidates) - extra_style_count == FAMILY_COUNT:
                break
        return candidates

    def _rank_designs(self, rows: NDArray[np.intp]) -> Iterator[Candidate]:
        """Yield each font together with its copies, the likeliest first."""
        costs_by_spelling = self._compute_costs(rows)
        costs = costs_by_spelling.min(axis=0) + self._prior_costs[rows]
        order = np.argsort(costs, kind="stable")
        rows, costs_by_spelling = rows[order], costs_by_spelling[:, order]
        letterform_costs = costs_by_spelling.min(axis=0)
        characters = self._letters.get_characters(self.text) or range(LETTERFORM_SHAPE[0])
        codes = np.hstack(
            [self._font_index.letterforms[index].take(rows, axis=0) for index in set(characters)]
        )

        is_unlisted = np.ones(len(rows), dtype=bool)
        for position in filter(is_unlisted.__getitem__, range(len(rows))):
            letterform_cost = float(letterform_costs[position])
            is_copy = is_unlisted & (
                abs(letterform_costs - letterform_cost) < MAX_COPY_COST_DIFFERENCE
            )
            differences = abs(codes[is_copy].astype(np.int16) - codes[position])
            is_copy[is_copy] = (
                differences.sum(axis=1) < MEAN_COPY_CODE_DIFFERENCE * codes.shape[1]
            ) & (differences.max(axis=1) <= MAX_COPY_CODE_DIFFERENCE)
            is_unlisted &= ~is_copy
            yield Candidate(
                row_indices=tuple(rows[is_copy].tolist()),
                text=self._spellings[costs_by_spelling[:, position].argmin()],
                similarity=float(self._resemblance.similarities[rows[position]]),
                tag_mismatch=float(self._resemblance.tag_mismatches[rows[position]]),
                letterform_cost=letterform_cost,
            )

    def _compute_costs(self, rows: NDArray[np.intp]) -> NDArray[np.float32]:
        """Return (spelling_count, row_count) costs. Only the first rows try the other cases."""
        costs = np.full((len(self._spellings), len(rows)), np.inf, dtype=np.float32)
        for index, text in enumerate(self._spellings):
            tried_rows = rows[:CASE_VARIANT_SHORTLIST_SIZE] if index else rows
            costs[index, : len(tried_rows)] = compute_costs(
                self._letters, text, self._font_index.letterforms, tried_rows
            )
        costs[1:] += CASE_VARIANT_COST
        return costs
