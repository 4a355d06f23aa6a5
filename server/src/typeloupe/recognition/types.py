"""The values that enter and leave the recognizer."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from typeloupe.rendering.fonts import FontSource

# One unit vector each for small letters, capitals and digits.
EMBEDDING_SHAPE = (3, 128)
# One code for each ASCII letter and digit.
LETTERFORM_SHAPE = (62, 22)


class NoLatinGlyphsError(Exception):
    """The crop shows text in a script other than Latin."""


@dataclass(frozen=True)
class FontDescriptor:
    embeddings: NDArray[np.float32]  # EMBEDDING_SHAPE
    letterforms: NDArray[np.uint8]  # LETTERFORM_SHAPE
    style_tags: tuple[str, ...]  # "script" and "stencil", judged from the letterforms
    draws_latin_letters: bool  # False for dingbats, barcodes or another script on Latin code points


@dataclass(frozen=True)
class FontIndex:
    """The searchable catalog. Each row is one style of a family."""

    embeddings: NDArray[np.float32]  # (3, font_count, 128)
    letterforms: NDArray[np.uint8]  # (62, font_count, 22)
    family_indices: NDArray[np.int32]  # (font_count,), equal for the styles of one family
    precedences: NDArray[np.int32]  # (font_count,), the lowest leads fonts with the same letters
    style_tags: NDArray[np.bool_]  # (font_count, 2), whether a font has each of STYLE_TAGS
    log_priors: NDArray[np.float32]  # (font_count,), added to each font's log odds
    sources: Sequence[FontSource]


@dataclass(frozen=True)
class FitParameters:
    """The settings that turn a font's own text into the crop's lettering."""

    letter_spacing_em: float
    width_scale: float
    slant_deg: float


@dataclass(frozen=True)
class FontMatch:
    row_index: int
    score: float
    equivalent_row_indices: tuple[int, ...]
    fit_parameters: FitParameters | None


@dataclass(frozen=True)
class Recognition:
    recognized_text: str
    matches: list[FontMatch]  # by descending score, one per family
    stage_durations_ms: dict[str, float]
