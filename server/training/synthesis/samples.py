"""Generates labeled strips for the networks."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import accumulate

import numpy as np
from numpy.typing import NDArray

from training.corpus import Corpus, CorpusFont
from training.synthesis.framing import (
    STRIP_SHAPE,
    STRIP_WIDTH_PX,
    frame_cropped_line,
    frame_straightened_line,
)
from training.synthesis.randomness import Randomness
from training.synthesis.scenes import paint_empty_scene
from training.synthesis.strips import paint_mask, paint_strip
from training.synthesis.text import (
    generate_latin_text,
    generate_other_text,
    remove_missing_characters,
)
from training.synthesis.typesetting import (
    Distortion,
    PlacedLine,
    place_text,
    sample_distortion,
    sample_typography,
    vary_weight,
)
from typeloupe.rendering.fonts import FontSource, load_font
from typeloupe.rendering.shaping import shape_text

SCRIPT_WEIGHTS = {"Cyrl": 70, "Grek": 12, "Arab": 10, "Hani": 6, "Hebr": 5, "Thai": 6, "Deva": 4}
OTHER_SCRIPT_WEIGHT = 1.5
CASED_SCRIPTS = ("Cyrl", "Grek")
CROPPED_SHARE = 0.33
PHOTOGRAPH_SHARE = 0.62
BRIDGED_SHARE = 0.03
EMPTY_SHARE = 0.03


@dataclass(frozen=True)
class Lettering:
    source: FontSource
    text: str
    is_latin: bool
    font_index: int | None = None  # in the corpus's fonts


@dataclass(frozen=True)
class Sample:
    planes: NDArray[np.uint8]  # (height, width, plane_count)
    text_right: int  # a column a little beyond the last glyph
    is_latin: bool = False
    font_index: int | None = None
    style_tags: tuple[str, ...] = ()


class SampleGenerator:
    def __init__(self, corpus: Corpus, seed: int) -> None:
        self.corpus = corpus
        self.randomness = Randomness(seed)
        self._cumulative_weights = list(accumulate(_weigh_fonts(corpus.fonts)))

    def generate_scenes(self) -> Iterator[Sample]:
        """Yield strips with five planes: red, green, blue, foreground mask and baseline."""
        randomness = self.randomness
        while True:
            if randomness.flip_coin(EMPTY_SHARE):
                image = paint_empty_scene(randomness, self.corpus, STRIP_SHAPE)
                yield Sample(np.pad(image, ((0, 0), (0, 0), (0, 2))), STRIP_WIDTH_PX)
            is_photograph = randomness.flip_coin(PHOTOGRAPH_SHARE)
            lettering = self.choose_lettering(multiscript_share=0.08)
            if placed := self._place_line(
                lettering, is_photograph, randomness.flip_coin(CROPPED_SHARE)
            ):
                has_bridges = randomness.flip_coin(BRIDGED_SHARE)
                planes = paint_strip(randomness, self.corpus, placed, is_photograph, has_bridges)
                yield Sample(planes, int(placed.get_bounds()[2]) + 48)

    def generate_masks(self, multiscript_share: float) -> Iterator[Sample]:
        """Yield half-size masks with flaws like the segmenter's."""
        while True:
            is_photograph = self.randomness.flip_coin(PHOTOGRAPH_SHARE)
            lettering = self.choose_lettering(multiscript_share)
            if placed := self._place_line(lettering, is_photograph, is_cropped=False):
                has_bridges = self.randomness.flip_coin(BRIDGED_SHARE)
                mask = paint_mask(self.randomness, placed, is_photograph, has_bridges)
                index = lettering.font_index
                tags = () if index is None else tuple(self.corpus.fonts[index].style_tags)
                tags += ("stencil",) if has_bridges else ()
                yield Sample(
                    mask[..., None],
                    int(placed.get_bounds()[2] / 2) + 8,
                    lettering.is_latin,
                    index,
                    tags,
                )

    def choose_lettering(self, multiscript_share: float) -> Lettering:
        randomness, corpus = self.randomness, self.corpus
        text = generate_latin_text(randomness, corpus, randomness.choice([1, 3, 3, 4]))
        if not randomness.flip_coin(multiscript_share):
            (index,) = randomness.choices(
                range(len(corpus.fonts)), cum_weights=self._cumulative_weights
            )
            return Lettering(vary_weight(randomness, corpus.fonts[index].source), text, True, index)

        scripts = list(corpus.fonts_by_script)
        weights = [SCRIPT_WEIGHTS.get(script, OTHER_SCRIPT_WEIGHT) for script in scripts]
        (script,) = randomness.choices(scripts, weights)
        source = randomness.choice(corpus.fonts_by_script[script])
        # These fonts set Latin text too, so that the font does not give the script away.
        if script in CASED_SCRIPTS and randomness.flip_coin(0.25):
            return Lettering(source, text, is_latin=True)
        return Lettering(source, generate_other_text(randomness, corpus, script), is_latin=False)

    def _place_line(
        self, lettering: Lettering, is_photograph: bool, is_cropped: bool
    ) -> PlacedLine | None:
        randomness, font = self.randomness, load_font(lettering.source)
        text = remove_missing_characters(lettering.text, font)
        typography = sample_typography(randomness)
        distortion = Distortion()
        if is_photograph:
            distortion = sample_distortion(randomness, 0.07 if is_cropped else 0.005)
        if not is_cropped:
            return frame_straightened_line(randomness, font, text, typography, distortion)
        placed = place_text(font, text, typography, distortion)
        return placed and frame_cropped_line(randomness, placed)


def _weigh_fonts(fonts: list[CorpusFont]) -> Iterator[float]:
    """Give fewer samples to each style of a large family, and to each copy of one design."""
    style_counts = Counter(font.family for font in fonts)
    designs = [
        shape_text(load_font(font.source), "agRe").boxes.round(2).tobytes() for font in fonts
    ]
    copy_counts = Counter(designs)
    for font, design in zip(fonts, designs, strict=True):
        weight = style_counts[font.family] ** -0.5 * copy_counts[design] ** -0.8
        # Letterforms tell text fonts apart well, so scripts and stencils need the embedding most.
        yield 0 if font.is_held_out else weight * (3 if font.style_tags else 1)
