"""Places a line in a training strip: as the recognizer straightens it, or as a user crops it."""

import uharfbuzz as hb

from training.synthesis.randomness import Randomness
from training.synthesis.typesetting import Distortion, PlacedLine, Typography, place_text
from typeloupe.recognition.model_format import STRIP_HEIGHT_PX, TEXT_HEIGHT_PX

STRIP_WIDTH_PX = 384
STRIP_SHAPE = (STRIP_HEIGHT_PX, STRIP_WIDTH_PX)


def frame_straightened_line(
    randomness: Randomness, font: hb.Font, text: str, typography: Typography, distortion: Distortion
) -> PlacedLine | None:
    """Return the longest start of `text` that fits the strip at about TEXT_HEIGHT_PX."""
    height_px = TEXT_HEIGHT_PX * randomness.triangular(0.85, 1.15)
    margin_px = randomness.uniform(2, 24)
    while placed := place_text(font, text, typography, distortion):
        left, top, right, bottom = placed.get_bounds()
        scale = height_px / (bottom - top)
        fitting_share = (STRIP_WIDTH_PX - margin_px) / ((right - left) * scale)
        if fitting_share >= 1:
            center_y = STRIP_HEIGHT_PX / 2 + randomness.gauss(0, 1.2)
            offset_y = center_y - scale * (top + bottom) / 2
            return placed.move_line(scale, margin_px - scale * left, offset_y)
        text = text[: min(len(text) - 1, round(len(text) * fitting_share))].rstrip()
    return None


def frame_cropped_line(randomness: Randomness, placed: PlacedLine) -> PlacedLine:
    """Return the line with any margin from none to very loose. It may leave the strip sideways."""
    left, top, right, bottom = placed.get_bounds()
    height_share = randomness.triangular(0.1, 1.08, 0.7)
    scale = STRIP_HEIGHT_PX * min(1, height_share) / (bottom - top)
    spare_height = STRIP_HEIGHT_PX - scale * (bottom - top)
    spare_width = STRIP_WIDTH_PX - scale * (right - left)
    margin_px = randomness.choice([randomness.uniform(0, 16), randomness.uniform(0, spare_width)])
    offset_y = spare_height * randomness.betavariate(4, 4) - scale * top
    return placed.move_line(scale, margin_px - scale * left, offset_y)
