"""Stage 3: finds likely fonts by their embeddings and letterforms. All vector search is here."""

from collections import Counter
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.letter_case import list_case_variants
from typeloupe.recognition.letterforms.matching import LineLetters, compute_costs, estimate_costs
from typeloupe.recognition.types import FontIndex

FAMILY_COUNT = 33
SHORTLIST_SIZE = 1200
CASE_VARIANT_SHORTLIST_SIZE = 150
CASE_VARIANT_COST = 0.3
ROUNDING_ERROR = 1e-3
SIMILARITY_WEIGHT = 5.0  # of the embedding's cosine, against letterform costs
LEADER_BONUS = 6.0  # keeps the best font so far a candidate, even if its letterforms mislead
CAPITAL_WEIGHT = 1.3  # a capital fills more of the strip than a small letter
MIN_CLASS_SHARE = 0.3  # a rarer class of characters is not worth a pass over its vectors
MAX_STYLES_PER_FAMILY = 3
MAX_EXTRA_STYLE_COUNT = 5
EXTRA_STYLE_MARGIN = 5.0  # above the second lowest cost, since the lowest may have the bonus


@dataclass(frozen=True)
class Candidate:
    row_indices: tuple[int, ...]  # fonts with identical letterforms for the text, by precedence
    text: str  # in the case that suits this font
    similarity: float  # cosine of the embeddings
    letterform_cost: float
    log_prior: float


def compute_similarities(
    font_index: FontIndex, embedding: NDArray[np.float32], text: str
) -> NDArray[np.float32]:
    """Return every font's cosine, weighted by the text's small letters, capitals and digits."""
    counts = [sum(map(test, text)) for test in (str.islower, str.isupper, str.isdigit)]
    weights = np.array(counts if any(counts) else [1, 1, 1]) * [1, CAPITAL_WEIGHT, 1]
    weights[weights < MIN_CLASS_SHARE * weights.sum()] = 0
    similarities = np.zeros(len(font_index.family_indices), dtype=np.float32)
    for embeddings, weight in zip(font_index.embeddings, weights / weights.sum(), strict=True):
        if weight > 0:
            similarities += embeddings @ (float(weight) * embedding)
    return similarities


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
        similarities: NDArray[np.float32],
        letters: LineLetters,
        leading_row: int,
    ) -> None:
        self._font_index = font_index
        self._similarities = similarities
        self._letters = letters
        self.text = letters.text
        self._prior_costs = -SIMILARITY_WEIGHT * similarities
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
        return (
            self._list_candidates(rows[find_lowest(self._estimates[rows], SHORTLIST_SIZE)])
            if len(rows)
            else []
        )

    def _list_candidates(self, rows: NDArray[np.intp]) -> list[Candidate]:
        """Return the best style of FAMILY_COUNT families, and more styles of the likeliest."""
        costs_by_spelling = self._compute_costs(rows)
        letterform_costs = costs_by_spelling.min(axis=0)
        costs = letterform_costs + self._prior_costs[rows]

        families = self._font_index.family_indices
        is_taken = np.zeros(len(rows), dtype=bool)
        style_counts: Counter[int] = Counter()
        candidates: list[Candidate] = []
        extra_style_count, max_extra_style_cost = 0, np.sort(costs)[:2].max() + EXTRA_STYLE_MARGIN
        for position in np.argsort(costs, kind="stable").tolist():
            style_count = style_counts[families[rows[position]]]
            allows_extra_style = (
                style_count < MAX_STYLES_PER_FAMILY
                and extra_style_count < MAX_EXTRA_STYLE_COUNT
                and costs[position] < max_extra_style_cost
            )
            if is_taken[position] or (style_count and not allows_extra_style):
                continue
            is_copy = abs(letterform_costs - letterform_costs[position]) < ROUNDING_ERROR
            is_copy[is_copy] = self._test_identity(rows[is_copy], rows[position])
            is_taken |= is_copy
            extra_style_count += style_count > 0
            copies = sorted(rows[is_copy].tolist(), key=self._font_index.precedences.__getitem__)
            style_counts.update(set(families[copies].tolist()))
            text = self._spellings[costs_by_spelling[:, position].argmin()]
            log_prior = float(self._font_index.log_priors[copies[0]])
            similarity = float(self._similarities[rows[position]])
            candidates.append(
                Candidate(
                    tuple(copies), text, similarity, float(letterform_costs[position]), log_prior
                )
            )
            if len(candidates) - extra_style_count == FAMILY_COUNT:
                break
        return candidates

    def _test_identity(self, rows: NDArray[np.intp], row: int) -> NDArray[np.bool_]:
        """Tell which of `rows` have the same codes as `row` for the line's letters."""
        letterforms = self._font_index.letterforms
        characters = self._letters.get_characters(self._letters.text) or slice(None)
        is_equal = letterforms[:, rows][characters] == letterforms[:, [row]][characters]
        return np.asarray(is_equal.all(axis=(0, 2)))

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
