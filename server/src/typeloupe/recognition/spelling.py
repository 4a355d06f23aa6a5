"""Corrects the text, by trying edits in the leading font and keeping those that fit."""

import math
from dataclasses import dataclass

import numpy as np
from rapidfuzz import fuzz
from rapidfuzz.distance import Levenshtein

from typeloupe.recognition.fitting.fitter import LineFitter
from typeloupe.recognition.fitting.parameters import measure_all_gaps
from typeloupe.recognition.fitting.refinement import GlyphFit
from typeloupe.recognition.letter_case import LOWER_CASE
from typeloupe.recognition.letterforms.encoding import restore_grids
from typeloupe.recognition.letterforms.extraction import CHARACTERS
from typeloupe.recognition.reading import CharacterOptions
from typeloupe.recognition.types import FontIndex
from typeloupe.rendering.fonts import UNITS_PER_EM

# Costs are negative log probabilities.
RESIDUAL_COST = 20.0  # per unit of log residual
RESIDUAL_FLOOR = 0.002
GUESS_COST = 6.0  # of an edit that neither the reader nor the user proposed
CONTRADICTION_COST = 20.0  # of such an edit where the reader was certain
CERTAIN_CONFIDENCE = 0.97
TYPED_TEXT_COST = -2.5
MAX_OPTION_COST = 4.5
MAX_OPTION_COUNT = 4
MAX_TYPED_EDIT_COUNT = 6
MAX_REPAIR_COUNT = 3
GUESS_COUNT = 3
OUTLIER_RATIO = 4.0  # of a misread glyph's error to the median glyph's
MAX_TRUSTED_RESIDUAL = 0.08  # a font that fits worse is no authority on the text
# In the font's own spaces.
MIN_WORD_GAP = 0.25
MAX_LETTER_GAP = 0.7


@dataclass
class Speller:
    fitter: LineFitter
    font_index: FontIndex
    row_index: int
    text: str
    fit: GlyphFit

    def correct_text(self, options: list[CharacterOptions]) -> None:
        self._try_reader_options(options)
        if self.fit.typical_residual < MAX_TRUSTED_RESIDUAL:
            self._repair_outliers([max(entry.values()) for entry in options])
            self._restore_spaces()

    def _try_text(self, text: str, cost: float) -> bool:
        """Adopt `text` if it improves the fit by more than `cost`."""
        text = " ".join(text.split())
        fit = self.fitter.fit_text(self.font_index.sources[self.row_index], text)
        if fit is None:
            return False
        ratio = (self.fit.residual + RESIDUAL_FLOOR) / (fit.residual + RESIDUAL_FLOOR)
        is_better = RESIDUAL_COST * math.log(ratio) > cost
        if is_better:
            self.text, self.fit = text, fit
        return is_better

    def _try_reader_options(self, options: list[CharacterOptions]) -> None:
        substitutions = sorted(
            (max(0.5, math.log(max(probabilities.values()) / probability)), index, character)
            for index, probabilities in enumerate(options)
            for character, probability in list(probabilities.items())[1:]
            if character != " "
        )
        for cost, index, character in substitutions[:MAX_OPTION_COUNT]:
            if cost < MAX_OPTION_COST:
                self._try_text(self.text[:index] + character + self.text[index + 1 :], cost)

    def _repair_outliers(self, confidences: list[float]) -> None:
        """Drop a glyph that fits far worse than the rest, or take the font's nearest letter."""
        for _ in range(MAX_REPAIR_COUNT):
            errors = self.fit.glyph_errors
            noise_floor = 0.01 * self.fit.glyph_energies.mean()
            if errors.max() < OUTLIER_RATIO * np.median(errors) + noise_floor:
                return
            index = self.fit.line.character_indices[errors.argmax()]
            is_certain = self.text[index].isalnum() and confidences[index] > CERTAIN_CONFIDENCE
            guesses = [*self._guess_letters(index), ""]
            proposals = [self.text[:index] + guess + self.text[index + 1 :] for guess in guesses]
            cost = CONTRADICTION_COST if is_certain else GUESS_COST
            is_repaired = self._try_text(min(proposals, key=self._measure_residual), cost)
            if not is_repaired or len(self.text) != len(confidences):
                return

    def _restore_spaces(self) -> None:
        """Put spaces where a well-fitting font shows gaps; scripts hide them from the reader."""
        if self.fit.residual > MAX_TRUSTED_RESIDUAL or len(self.fit.line.glyph_ids) < 4:
            return
        font = self.fit.line.font
        space_em = font.get_glyph_h_advance(font.get_nominal_glyph(ord(" ")) or 0) / UNITS_PER_EM
        gaps = measure_all_gaps(self.fit)
        extra_gaps = (gaps - np.median(gaps)) / np.clip(space_em, 0.1, 0.7)
        indices = self.fit.line.character_indices[1:]
        text = self.text
        for index, extra_gap in zip(indices[::-1], extra_gaps[::-1], strict=True):
            has_space = text[index - 1] == " "
            if has_space and 1 + extra_gap < MIN_WORD_GAP:
                text = text[: index - 1] + text[index:]
            elif not has_space and text[index].isalnum() and extra_gap > MAX_LETTER_GAP:
                text = text[:index] + " " + text[index:]
        self._try_text(text, -GUESS_COST)

    def try_typed_text(self, typed_text: str) -> None:
        """The typed text may have mistakes of its own, so each difference is also tried alone."""
        typed_line = splice_typed_text(self.text, typed_text)
        edits = list(Levenshtein.editops(self.text, typed_line))
        for edit in reversed(edits[:MAX_TYPED_EDIT_COUNT]):
            replacement = "" if edit.tag == "delete" else typed_line[edit.dest_pos]
            end = edit.src_pos if edit.tag == "insert" else edit.src_pos + 1
            proposal = self.text[: edit.src_pos] + replacement + self.text[end:]
            self._try_text(proposal, TYPED_TEXT_COST)
        self._try_text(typed_line, TYPED_TEXT_COST)

    def _measure_residual(self, text: str) -> float:
        fit = self.fitter.fit_text(self.font_index.sources[self.row_index], text)
        return fit.residual if fit else math.inf

    def _guess_letters(self, index: int) -> list[str]:
        letters = self.fitter.measure_letters(self.fit, self.text)
        if index not in letters.text_indices:
            return []
        grid = letters.grids[letters.text_indices.index(index)]
        font_grids = restore_grids(self.font_index.letterforms[:, self.row_index])
        nearest = np.argsort(np.linalg.norm(font_grids - grid, axis=1))
        return [CHARACTERS[character] for character in nearest[:GUESS_COUNT]]


def splice_typed_text(read_text: str, typed_text: str) -> str:
    """Return the whole line, with `typed_text` in place of the part that it resembles most."""
    alignment = fuzz.partial_ratio_alignment(
        typed_text.translate(LOWER_CASE), read_text.translate(LOWER_CASE)
    )
    if alignment is None or len(typed_text) >= len(read_text) - 1:
        return typed_text
    return read_text[: alignment.dest_start] + typed_text + read_text[alignment.dest_end :]
