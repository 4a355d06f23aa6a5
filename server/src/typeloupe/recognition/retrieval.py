"""Stage 3: finds the fonts whose embeddings are nearest to the line's. All vector search is here."""

from collections import Counter
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.types import FontIndex

SHORTLIST_SIZE = 2500
IDENTICAL_SIMILARITY = 0.9999
CAPITAL_WEIGHT = 1.3  # a capital fills more of the strip than a small letter
MAX_STYLES_PER_FAMILY = 4
MAX_EXTRA_STYLE_COUNT = 8
EXTRA_STYLE_MARGIN = 0.12  # below the best similarity


@dataclass(frozen=True)
class Candidate:
    """A font, with the other rows of the index that are copies of it."""

    row_indices: tuple[int, ...]  # by precedence
    similarity: float  # cosine


def weigh_character_classes(text: str) -> NDArray[np.float32]:
    """Return the shares of small letters, capitals and digits, in the embeddings' order."""
    counts = [sum(map(test, text)) for test in (str.islower, str.isupper, str.isdigit)]
    weights = np.array(counts if any(counts) else [1, 1, 1]) * [1, CAPITAL_WEIGHT, 1]
    return np.asarray(weights / weights.sum(), np.float32)


class FontSearch:
    """One line's similarity to every font in the index."""

    def __init__(self, font_index: FontIndex, embedding: NDArray[np.float32], text: str) -> None:
        self._font_index = font_index
        self._embedding = embedding
        self._class_weights = weigh_character_classes(text)
        self._products = np.zeros(len(font_index.family_indices), dtype=np.float32)
        for embeddings, weight in zip(font_index.embeddings, self._class_weights, strict=True):
            if weight > 0:
                self._products += embeddings @ (weight * embedding)

    def select_candidates(
        self, eligible_rows: NDArray[np.bool_], family_count: int
    ) -> list[Candidate]:
        """Return the best style of `family_count` families, and more styles of the nearest ones."""
        rows, vectors, similarities = self._create_shortlist(eligible_rows)
        families = self._font_index.family_indices[rows].tolist()
        is_taken = np.zeros(len(rows), dtype=bool)
        style_counts: Counter[int] = Counter()
        candidates: list[Candidate] = []
        extra_style_count = 0
        for position, family in enumerate(families):
            if len(candidates) - extra_style_count == family_count:
                break
            allows_extra_style = (
                style_counts[family] < MAX_STYLES_PER_FAMILY
                and extra_style_count < min(MAX_EXTRA_STYLE_COUNT, family_count // 2)
                and similarities[position] > similarities[0] - EXTRA_STYLE_MARGIN
            )
            if is_taken[position] or (style_counts[family] and not allows_extra_style):
                continue
            is_copy = (vectors @ vectors[position] >= IDENTICAL_SIMILARITY) & ~is_taken
            is_taken |= is_copy
            extra_style_count += style_counts[family] > 0
            copies = rows[is_copy]
            style_counts.update(set(self._font_index.family_indices[copies].tolist()))
            copies = copies[np.argsort(self._font_index.precedences[copies], kind="stable")]
            candidates.append(Candidate(tuple(copies.tolist()), float(similarities[position])))
        return candidates

    def _create_shortlist(
        self, eligible_rows: NDArray[np.bool_]
    ) -> tuple[NDArray[np.intp], NDArray[np.float32], NDArray[np.float32]]:
        """Return rows, their unit vectors for this text and their similarities, best first."""
        rows = np.flatnonzero(eligible_rows)
        if len(rows) > SHORTLIST_SIZE:
            rows = rows[np.argpartition(-self._products[rows], SHORTLIST_SIZE)[:SHORTLIST_SIZE]]
        vectors = np.tensordot(
            self._class_weights, self._font_index.embeddings.take(rows, axis=1), 1
        )
        vectors /= np.linalg.norm(vectors, axis=1, keepdims=True)
        similarities = vectors @ self._embedding
        order = np.argsort(-similarities, kind="stable")
        return rows[order], vectors[order], similarities[order]
