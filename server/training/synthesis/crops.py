"""Generates whole crops, as the app uploads them, for calibration and tuning."""

import math

import numpy as np
from numpy.typing import NDArray

from training.corpus import Corpus
from training.synthesis.lettering import cut_stencil_bridges
from training.synthesis.randomness import Randomness
from training.synthesis.scenes import paint_scene
from training.synthesis.screens import imitate_hinting
from training.synthesis.text import remove_missing_characters
from training.synthesis.typesetting import (
    Distortion,
    PlacedLine,
    place_text,
    sample_distortion,
    sample_typography,
)
from typeloupe.rendering.fonts import FontSource, load_font
from typeloupe.rendering.rasterizer import rasterize_line

TEXT_HEIGHT_RANGE_PX = (18, 110)
MAX_TEXT_WIDTH_PX = 1400
HINTED_SHARE = 0.15


def crop_line(
    placed: PlacedLine, pixels_per_em: float, margin_px: float
) -> tuple[PlacedLine, NDArray[np.uint8]]:
    """Return the line in the pixels of a crop around it, and its coverage."""
    left, top, right, bottom = (edge * pixels_per_em for edge in placed.get_bounds())
    moved = placed.move_line(pixels_per_em, margin_px - left, margin_px - top)
    shape = (math.ceil(bottom - top + 2 * margin_px), math.ceil(right - left + 2 * margin_px))
    return moved, rasterize_line(moved.line, moved.transforms, shape)


def generate_crop(
    randomness: Randomness, corpus: Corpus, source: FontSource, text: str
) -> NDArray[np.uint8] | None:
    """Return an RGB crop, or None if the font draws nothing of `text`."""
    font = load_font(source)
    text = remove_missing_characters(text, font)
    is_photograph = randomness.flip_coin(0.6)
    distortion = sample_distortion(randomness, 0.025) if is_photograph else Distortion()
    placed = place_text(font, text, sample_typography(randomness), distortion)
    if placed is None:
        return None

    if randomness.flip_coin(HINTED_SHARE):
        placed = imitate_hinting(randomness, placed)
    _, top, _, bottom = placed.line.get_bounds()
    left, _, right, _ = placed.get_bounds()
    text_height_px = randomness.sample_log_uniform(*TEXT_HEIGHT_RANGE_PX)
    pixels_per_em = min(text_height_px / (bottom - top), MAX_TEXT_WIDTH_PX / (right - left))
    margin_px = text_height_px * randomness.uniform(0.03, 0.45)
    placed, coverage = crop_line(placed, pixels_per_em, margin_px)
    if randomness.flip_coin(0.02):
        cut_stencil_bridges(randomness, coverage, placed)
    return paint_scene(randomness, corpus, placed, coverage, is_photograph)
