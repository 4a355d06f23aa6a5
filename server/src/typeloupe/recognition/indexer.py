"""Describes a font for the catalog: its embeddings and what its letterforms look like."""

import hashlib
import math
from functools import cache

import numpy as np
from numpy.typing import NDArray
from rapidfuzz.distance import LCSseq

from typeloupe.recognition.backdrop import draw_letters, trim_boxes
from typeloupe.recognition.letterforms.encoding import (
    BASIS_PATH,
    encode_letterforms,
    has_latin_letters,
)
from typeloupe.recognition.letterforms.extraction import measure_font
from typeloupe.recognition.model_format import (
    STRIP_HEIGHT_PX,
    STYLE_TAGS,
    TEXT_HEIGHT_PX,
    WIDTH_MULTIPLE_PX,
)
from typeloupe.recognition.models import Model, apply_sigmoid, get_model_path
from typeloupe.recognition.reading import TextReader
from typeloupe.recognition.types import FontDescriptor
from typeloupe.rendering.fonts import FontSource, load_font
from typeloupe.rendering.rasterizer import create_transforms
from typeloupe.rendering.shaping import shape_text

# The frequent and the distinctive characters of each class. An import's time grows with them.
SPECIMEN_TEXTS = ("hamburg festly ocki", "GRAMS QUEKT", "137425")
LEGIBILITY_TEXTS = ("redesigned", "GUARDSCLUB")
MIN_LEGIBLE_SHARE = 0.5
MARGIN_PX = 4
MAX_TEXT_WIDTH_PX = 1200
MIN_TAG_PROBABILITY = 0.55


@cache
def get_model_version() -> str:
    """Return a value that changes whenever stored embeddings stop being comparable."""
    content = (
        get_model_path("embedder").read_bytes()
        + BASIS_PATH.read_bytes()
        + "".join(SPECIMEN_TEXTS).encode()
    )
    return hashlib.sha256(content).hexdigest()[:12]


class FontIndexer:
    def __init__(self) -> None:
        self._embedder = Model("embedder")
        self._reader = TextReader()

    def describe_font(self, source: FontSource) -> FontDescriptor:
        outputs = [
            self._embedder.run_on_mask(_render_mask(source, text)) for text in SPECIMEN_TEXTS
        ]
        embeddings, tag_logits = map(np.stack, zip(*outputs, strict=True))
        tag_probabilities = apply_sigmoid(tag_logits[:2]).mean(axis=0)
        tags = zip(STYLE_TAGS, tag_probabilities, strict=True)
        measurements, advances = measure_font(source)
        return FontDescriptor(
            embeddings=embeddings,
            letterforms=encode_letterforms(measurements, advances),
            style_tags=tuple(
                tag for tag, probability in tags if probability >= MIN_TAG_PROBABILITY
            ),
            # The quick test passes most fonts; outlined and ornate ones need the reader.
            draws_latin_letters=has_latin_letters(measurements)
            or any(self._is_legible(source, text) for text in LEGIBILITY_TEXTS),
        )

    def _is_legible(self, source: FontSource, text: str) -> bool:
        reading = self._reader.read_mask(_render_mask(source, text))
        legible_share = LCSseq.normalized_similarity(reading.text.lower(), text.lower())
        return legible_share >= MIN_LEGIBLE_SHARE


def _render_mask(source: FontSource, text: str) -> NDArray[np.float32]:
    """Return `text` as a strip in 0-1."""
    line = shape_text(load_font(source), text)
    if not line.glyph_ids:
        return np.zeros((STRIP_HEIGHT_PX, WIDTH_MULTIPLE_PX), dtype=np.float32)
    left, top, right, bottom = trim_boxes(line).get_bounds()
    scale = min(TEXT_HEIGHT_PX / (bottom - top), MAX_TEXT_WIDTH_PX / (right - left))
    origin = (MARGIN_PX - scale * left, (STRIP_HEIGHT_PX - scale * (top + bottom)) / 2)
    width = scale * (right - left) + 2 * MARGIN_PX
    shape = (STRIP_HEIGHT_PX, math.ceil(width / WIDTH_MULTIPLE_PX) * WIDTH_MULTIPLE_PX)
    return draw_letters(line, create_transforms(line.origins * scale + origin, scale), shape)
