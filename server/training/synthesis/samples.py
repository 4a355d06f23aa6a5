"""Generates labeled strips for all three models."""

import logging
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import accumulate

import cv2
import numpy as np
from numpy.typing import NDArray

from training.corpus import Corpus, CorpusFont
from training.synthesis.framing import STRIP_SHAPE, frame_cropped_line, frame_straightened_line
from training.synthesis.randomness import Randomness
from training.synthesis.scenes import paint_empty_scene
from training.synthesis.strips import paint_strip
from training.synthesis.text import (
    generate_latin_text,
    generate_other_text,
    remove_missing_characters,
)
from training.synthesis.typesetting import (
    Distortion,
    place_text,
    sample_distortion,
    sample_typography,
    vary_weight,
)
from typeloupe.recognition.model_format import ALPHABET, Content
from typeloupe.rendering.fonts import FontSource, load_font

NO_LABEL = -100  # torch's default ignore_index
MAX_TEXT_LENGTH = 40
SAMPLES_PER_FONT = 4  # opening a font costs as much as painting a sample
SCRIPT_WEIGHTS = {"Cyrl": 50, "Grek": 12, "Arab": 10, "Hani": 8, "Hebr": 5, "Thai": 6, "Deva": 5}
OTHER_SCRIPT_WEIGHT = 2
CASED_SCRIPTS = ("Cyrl", "Grek")


@dataclass(frozen=True)
class Sample:
    planes: NDArray[np.uint8]  # (height, width, 5): red, green, blue, foreground mask, baseline
    content: Content
    text: str = ""
    font_index: int = NO_LABEL
    style_tags: tuple[str, ...] = ()


class SampleGenerator:
    def __init__(self, corpus: Corpus, seed: int) -> None:
        self._corpus = corpus
        self._randomness = Randomness(seed)
        style_counts = Counter(font.family for font in corpus.fonts)
        self._cumulative_weights = list(
            accumulate(_weigh_font(font, style_counts[font.family]) for font in corpus.fonts)
        )

    def generate_samples(self, is_straightened: bool) -> Iterator[Sample]:
        generators = [self._generate_catalog, self._generate_multiscript, self._generate_empty]
        while True:
            generate = self._randomness.choices(generators, [88, 9, 3])[0]
            try:
                yield from generate(is_straightened)
            except (ArithmeticError, IndexError, ValueError, cv2.error) as error:
                # Among millions of samples, a few glyphs have degenerate outlines.
                logging.getLogger(__name__).warning("Skipped a sample: %r", error)

    def _generate_catalog(self, is_straightened: bool) -> Iterator[Sample]:
        randomness, fonts = self._randomness, self._corpus.fonts
        index = randomness.choices(range(len(fonts)), cum_weights=self._cumulative_weights)[0]
        font = fonts[index]
        source = vary_weight(randomness, font.source)
        for _ in range(SAMPLES_PER_FONT):
            text = generate_latin_text(randomness, self._corpus, randomness.choice([1, 3, 4, 4]))
            text = text.upper() if font.has_one_case else text
            if sample := self._create_sample(source, text, "Latn", is_straightened):
                tags = (*sample.style_tags, *font.style_tags)
                yield replace(sample, font_index=index, style_tags=tags)

    def _generate_multiscript(self, is_straightened: bool) -> Iterator[Sample]:
        """Set Latin text in these fonts too, so that the font does not give the script away."""
        randomness, scripts = self._randomness, list(self._corpus.fonts_by_script)
        weights = [SCRIPT_WEIGHTS.get(script, OTHER_SCRIPT_WEIGHT) for script in scripts]
        script = randomness.choices(scripts, weights)[0]
        source = randomness.choice(self._corpus.fonts_by_script[script])
        texts = [(generate_other_text(randomness, self._corpus, script), script) for _ in range(3)]
        if script in CASED_SCRIPTS:
            texts += [(generate_latin_text(randomness, self._corpus, 3), "Latn") for _ in range(2)]
        for text, text_script in texts:
            if sample := self._create_sample(source, text, text_script, is_straightened):
                yield sample

    def _generate_empty(self, is_straightened: bool) -> Iterator[Sample]:
        for _ in range(SAMPLES_PER_FONT):
            image = paint_empty_scene(self._randomness, self._corpus, STRIP_SHAPE)
            planes = np.pad(image, ((0, 0), (0, 0), (0, 2)))
            yield Sample(planes, Content.NO_TEXT)

    def _create_sample(
        self, source: FontSource, text: str, script: str, is_straightened: bool
    ) -> Sample | None:
        randomness, font = self._randomness, load_font(source)
        is_latin = script == "Latn"
        if is_latin:
            text = "".join(character for character in text if character in ALPHABET)
        text = remove_missing_characters(text[:MAX_TEXT_LENGTH], font)
        typography = sample_typography(randomness)
        if not is_latin and script not in CASED_SCRIPTS:
            typography = replace(typography, letter_spacing_em=0, word_spacing_em=0)
        is_photograph = randomness.flip_coin(0.62)
        distortion = Distortion()
        if is_photograph:
            distortion = sample_distortion(randomness, 0.005 if is_straightened else 0.07)

        if is_straightened:
            framed = frame_straightened_line(randomness, font, text, typography, distortion)
            placed, text = framed or (None, "")
        else:
            placed = place_text(font, text, typography, distortion)
            placed = placed and frame_cropped_line(randomness, placed)
        if placed is None or not any(character.isalnum() for character in text):
            return None

        has_bridges = randomness.flip_coin(0.025)
        planes = paint_strip(randomness, self._corpus, placed, is_photograph, has_bridges)
        content = Content.LATIN if is_latin else Content.OTHER_SCRIPT
        tags = ("stencil",) if has_bridges else ()
        return Sample(planes, content, text if is_latin else "", style_tags=tags)


def _weigh_font(font: CorpusFont, family_style_count: int) -> float:
    """Large families get more samples than small ones, but fewer per style."""
    if font.is_held_out:
        return 0
    return float(family_style_count**-0.5) * (1.5 if font.style_tags else 1)
