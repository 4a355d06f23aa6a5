"""Sets a line the way a designer might, and distorts it the way a camera might."""

from collections.abc import Mapping
from dataclasses import dataclass, field

import numpy as np
import uharfbuzz as hb
from numpy.typing import NDArray

from training.synthesis.randomness import Randomness
from typeloupe.rendering.fonts import FontSource
from typeloupe.rendering.shaping import NO_LIGATURES, ShapedLine, shape_text

OPTIONAL_FEATURES = ("salt", "swsh", "ss01", "ss02", "ss03", "dlig", "onum", "lnum", "tnum")


@dataclass(frozen=True)
class Typography:
    letter_spacing_em: float = 0
    word_spacing_em: float = 0
    width_scale: float = 1
    shear: float = 0  # tangent of the slant to the right
    features: Mapping[str, int] = field(default_factory=dict)


@dataclass(frozen=True)
class Distortion:
    tilt_rad: float = 0
    bend_rad: float = 0  # change of the baseline's direction from the first glyph to the last
    taper: float = 0  # relative change of size from the first glyph to the last
    shear: float = 0
    shear_change: float = 0  # from the first glyph to the last


@dataclass(frozen=True)
class PlacedLine:
    line: ShapedLine
    transforms: NDArray[np.float64]  # (glyph_count, 2, 3)

    def get_bounds(self) -> tuple[float, float, float, float]:
        """Return left, top, right and bottom of the transformed glyph boxes."""
        corners = self.line.boxes[:, [[0, 2, 2, 0], [1, 1, 3, 3]]]
        points = self.transforms[:, :, :2] @ corners + self.transforms[:, :, 2:]
        (left, top), (right, bottom) = points.min(axis=(0, 2)), points.max(axis=(0, 2))
        return left, top, right, bottom

    def move_line(self, scale: float, offset_x: float, offset_y: float) -> "PlacedLine":
        transforms = self.transforms * scale
        transforms[:, :, 2] += (offset_x, offset_y)
        return PlacedLine(self.line, transforms)


def vary_weight(randomness: Randomness, source: FontSource) -> FontSource:
    """Sometimes return a variable font at a weight between those that the catalog lists."""
    weight = dict(source.axis_values).get("wght")
    if weight and randomness.flip_coin(0.25):
        return source.replace_axis_value("wght", weight + randomness.uniform(-45, 45))
    return source


def sample_typography(randomness: Randomness) -> Typography:
    spacing_range = randomness.choices([(0, 0), (-0.05, 0.1), (0.1, 0.5)], [64, 30, 6])[0]
    letter_spacing_em = randomness.uniform(*spacing_range)
    features = dict(NO_LIGATURES) if letter_spacing_em and randomness.flip_coin(0.7) else {}
    if randomness.flip_coin(0.15):
        features |= dict.fromkeys(randomness.sample(OPTIONAL_FEATURES, 2), 1)
    if randomness.flip_coin(0.1):
        features["kern"] = 0
    return Typography(
        letter_spacing_em=letter_spacing_em,
        word_spacing_em=randomness.uniform(0, 0.7) if randomness.flip_coin(0.1) else 0,
        width_scale=randomness.sample_log_uniform(0.68, 1.45) if randomness.flip_coin(0.14) else 1,
        shear=randomness.uniform(0, 0.29) if randomness.flip_coin(0.06) else 0,
        features=features,
    )


def sample_distortion(randomness: Randomness, tilt_deviation_rad: float) -> Distortion:
    return Distortion(
        tilt_rad=randomness.gauss(0, tilt_deviation_rad),
        bend_rad=randomness.gauss(0, 5 * tilt_deviation_rad) if randomness.flip_coin(0.25) else 0,
        taper=randomness.triangular(-0.3, 0.3),
        shear=randomness.gauss(0, 0.05),
        shear_change=randomness.gauss(0, 0.1),
    )


def place_text(
    font: hb.Font, text: str, typography: Typography, distortion: Distortion
) -> PlacedLine | None:
    """Return the line in em around the origin, or None if the font draws nothing for `text`."""
    line = shape_text(font, text, typography.features)
    if not line.glyph_ids:
        return None
    indices = np.array(line.character_indices)
    space_counts = np.cumsum([character == " " for character in text])[indices]
    x = line.origins[:, 0] + indices * typography.letter_spacing_em
    x = (x + space_counts * typography.word_spacing_em) * typography.width_scale
    x -= (x.min() + x.max()) / 2
    position = x / max(2 * x.max(), 3.0)  # -0.5 to 0.5, less on a short line

    size = 1 / (1 - distortion.taper * position)
    shear = typography.shear + distortion.shear + distortion.shear_change * position
    upright = np.zeros((len(x), 2, 2))
    upright[:, 0, 0] = size**2 * typography.width_scale
    upright[:, 0, 1] = -size * shear
    upright[:, 1, 1] = size

    angle = distortion.tilt_rad + distortion.bend_rad * position
    rotation = np.array([[np.cos(angle), -np.sin(angle)], [np.sin(angle), np.cos(angle)]])
    chord_angle = (angle + distortion.tilt_rad) / 2
    transforms = np.empty((len(x), 2, 3))
    transforms[:, :, :2] = rotation.transpose(2, 0, 1) @ upright
    transforms[:, 0, 2] = x * size * np.cos(chord_angle)
    transforms[:, 1, 2] = x * size * np.sin(chord_angle) + line.origins[:, 1]
    return PlacedLine(line, transforms)
