"""How much each font looks like the line as a whole, by the embedder."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.models import Model, apply_sigmoid
from typeloupe.recognition.types import FontIndex

CAPITAL_WEIGHT = 1.3  # a capital fills more of the strip than a small letter
MIN_CLASS_SHARE = 0.3  # a rarer class of characters is not worth a pass over its vectors


@dataclass(frozen=True)
class Resemblance:
    similarities: NDArray[np.float32]  # (font_count,), cosines of the embeddings
    tag_mismatches: NDArray[np.float32]  # (font_count,), expected count of differing style tags


def measure_resemblance(
    embedder: Model, font_index: FontIndex, mask: NDArray[np.float32], text: str
) -> Resemblance:
    embedding, tag_logits = embedder.run_on_mask(mask)
    probabilities = apply_sigmoid(tag_logits)
    # Equals abs(probabilities - style_tags).sum(axis=1), which is slower.
    tag_mismatches = probabilities.sum() + font_index.style_tags @ (1 - 2 * probabilities)
    return Resemblance(_compute_similarities(font_index, embedding, text), tag_mismatches)


def _compute_similarities(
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
