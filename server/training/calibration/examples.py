"""Runs the recognizer on generated crops, and labels the candidates that it weighs."""

import zlib
from collections import defaultdict
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from itertools import groupby

import numpy as np
from tqdm import tqdm

from training.corpus import Corpus, CorpusFont
from training.synthesis.crops import generate_crop
from training.synthesis.randomness import Randomness
from training.synthesis.text import generate_latin_text
from training.synthesis.typesetting import vary_weight
from typeloupe.recognition.equivalence import NormalizedLine
from typeloupe.recognition.evidence import CROP_FEATURE_COUNT, Evidence, describe_mismatch
from typeloupe.recognition.indexer import FontIndexer
from typeloupe.recognition.model_format import STYLE_TAGS
from typeloupe.recognition.recognizer import FontRecognizer
from typeloupe.recognition.types import FontIndex, NoLatinGlyphsError
from typeloupe.rendering.fonts import FontSource, has_special_axes, load_font
from typeloupe.rendering.shaping import shape_text

ABSENT_FAMILY_PERCENT = 25
SPECIAL_AXES_WEIGHT = 0.1  # of a style at another width or optical size, which is seldom used


@dataclass(frozen=True)
class Example:
    coarse_features: list[float]
    final_features: list[float]  # empty unless the candidate was a finalist
    is_correct: bool


def select_listed_fonts(corpus: Corpus) -> list[CorpusFont]:
    """Leave some families out, so that the scorers learn what an absent font looks like."""
    return [
        font
        for font in corpus.fonts
        if zlib.crc32(font.family[::-1].encode()) % 100 >= ABSENT_FAMILY_PERCENT
    ]


def create_font_index(sources: list[FontSource], family_names: list[str]) -> FontIndex:
    """Index fonts without a database. Earlier fonts take precedence."""
    indexer = FontIndexer()
    descriptors = [indexer.describe_font(source) for source in tqdm(sources, disable=None)]
    return FontIndex(
        embeddings=np.stack([descriptor.embeddings for descriptor in descriptors], axis=1),
        letterforms=np.stack([descriptor.letterforms for descriptor in descriptors], axis=1),
        family_indices=np.unique(family_names, return_inverse=True)[1].astype(np.int32),
        precedences=np.arange(len(sources), dtype=np.int32),
        log_priors=np.zeros(len(sources), dtype=np.float32),
        style_tags=np.array(
            [[tag in entry.style_tags for tag in STYLE_TAGS] for entry in descriptors]
        ),
        sources=sources,
    )


def generate_rankings(
    corpus: Corpus, listed_fonts: list[CorpusFont], font_index: FontIndex, seed: int
) -> Iterator[list[Example]]:
    """Yield the candidates of one crop after another. Copies of a design count once."""
    randomness, recognizer = Randomness(seed), FontRecognizer()
    styles_by_design: dict[bytes, list[CorpusFont]] = defaultdict(list)
    for _, styles in groupby(corpus.fonts, key=lambda font: font.family):
        first, *others = styles
        design = (
            shape_text(load_font(FontSource(first.source.path)), "agRe").boxes.round(2).tobytes()
        )
        styles_by_design[design] += [first, *others]
    families = list(styles_by_design.values())
    all_rows = np.ones(len(listed_fonts), dtype=bool)
    while True:
        fonts = randomness.choice(families)
        weights = [
            SPECIAL_AXES_WEIGHT if has_special_axes(load_font(font.source)) else 1 for font in fonts
        ]
        (font,) = randomness.choices(fonts, weights)
        text = generate_latin_text(randomness, corpus, randomness.choice([1, 2, 2, 2, 3]))
        crop = generate_crop(randomness, corpus, vary_weight(randomness, font.source), text)
        if crop is None:
            continue
        with suppress(NoLatinGlyphsError):
            _, ranking = recognizer.rank_candidates(crop, font_index, all_rows, None, {})
            if ranking:
                yield [_label_evidence(evidence, font, listed_fonts) for evidence in ranking]


def _label_evidence(
    evidence: Evidence, font: CorpusFont, listed_fonts: list[CorpusFont]
) -> Example:
    candidate = evidence.candidate
    members = [listed_fonts[row] for row in candidate.row_indices]
    expected, actual = (
        NormalizedLine(shape_text(load_font(entry.source), candidate.text))
        for entry in (font, members[0])
    )
    return Example(
        coarse_features=evidence.features[:CROP_FEATURE_COUNT]
        + describe_mismatch(candidate, evidence.fits[:1]),
        final_features=evidence.features if len(evidence.fits) > 1 else [],
        is_correct=any(member.family == font.family for member in members)
        or expected.has_same_letters(actual),
    )
