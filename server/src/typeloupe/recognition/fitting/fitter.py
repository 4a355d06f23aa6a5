"""Fits any font to one line, from a quick estimate up to the crop's own resolution."""

import unicodedata
from collections.abc import Mapping

import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.fitting.coverage_statistics import measure_coverage
from typeloupe.recognition.fitting.matting import create_matte_target
from typeloupe.recognition.fitting.placement import copy_placement, place_glyphs
from typeloupe.recognition.fitting.refinement import GlyphFit, refine_glyphs
from typeloupe.recognition.fitting.target import FitTarget, create_mask_target
from typeloupe.recognition.letterforms.extraction import measure_line
from typeloupe.recognition.letterforms.matching import LineLetters, select_letters
from typeloupe.recognition.segmentation import TextLine
from typeloupe.rendering.fonts import FontSource, load_font
from typeloupe.rendering.shaping import ShapedLine, shape_text

COARSE_ZOOM = 0.5
STEP_COUNT = 2
MATTE_STEP_COUNT = 3  # the photograph's blur has to be found as well
MAX_MODEL_RESIDUAL = 0.12


class LineFitter:
    def __init__(self, line: TextLine) -> None:
        self.line = line
        self._coarse_target = create_mask_target(line.mask, COARSE_ZOOM)
        self.mask_target = create_mask_target(line.mask, 1)
        self.matte_target = create_matte_target(line)
        self._statistics = measure_coverage(self._coarse_target.coverage)
        self._coarse_fits: dict[tuple[FontSource, tuple[int, ...], tuple[int, ...]], GlyphFit] = {}

    def fit_text(
        self, source: FontSource, text: str, features: Mapping[str, int] | None = None
    ) -> GlyphFit | None:
        """Fit to the mask at half size. Return None if the font draws nothing for `text`."""
        line = _shape_drawable_text(source, text, features)
        if not any(line.glyph_ids):
            return None
        key = (source, tuple(line.glyph_ids), tuple(line.character_indices))
        if key not in self._coarse_fits:
            transforms = place_glyphs(line, self._coarse_target, self._statistics)
            self._coarse_fits[key] = self._refine_glyphs(line, transforms, self._coarse_target)
        return self._coarse_fits[key]

    def fit_text_like(self, source: FontSource, text: str, model: GlyphFit) -> GlyphFit | None:
        """A quicker, rougher `fit_text` that starts from another font's fit, if that is good."""
        line = _shape_drawable_text(source, text)
        if (
            model.residual > MAX_MODEL_RESIDUAL
            or line.character_indices != model.line.character_indices
        ):
            return self.fit_text(source, text)
        return self._refine_glyphs(
            line, copy_placement(line, model), self._coarse_target, step_count=1
        )

    def measure_letters(self, fit: GlyphFit, text: str) -> LineLetters:
        """Measure the line's own letters, divided as `fit` divides them."""
        measurements = measure_line(
            self.line.mask, fit.line, fit.transforms, self._statistics.shear
        )
        return select_letters(measurements, fit.line.character_indices, text)

    def refine_on_mask(self, fit: GlyphFit) -> GlyphFit:
        return self._refine_glyphs(fit.line, fit.transforms, self.mask_target)

    def refine_on_matte(self, fit: GlyphFit) -> GlyphFit:
        return self._refine_glyphs(fit.line, fit.transforms, self.matte_target, MATTE_STEP_COUNT)

    def _refine_glyphs(
        self,
        line: ShapedLine,
        transforms: NDArray[np.float64],
        target: FitTarget,
        step_count: int = STEP_COUNT,
    ) -> GlyphFit:
        return refine_glyphs(line, transforms, target, self._statistics.shear, step_count)


def _shape_drawable_text(
    source: FontSource, text: str, features: Mapping[str, int] | None = None
) -> ShapedLine:
    """A letter that the font lacks is set without its accent, which fits better than a box."""
    font = load_font(source)
    characters = (
        character
        if font.get_nominal_glyph(ord(character))
        else unicodedata.normalize("NFD", character)[0]
        for character in text
    )
    return shape_text(font, "".join(characters), features)
