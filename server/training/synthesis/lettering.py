"""Paints letters on a background, with the effects and damage that real lettering has."""

import math

import cv2
import numpy as np
from numpy.typing import NDArray

from training.synthesis.backgrounds import sample_grain
from training.synthesis.painting import (
    blend_pictures,
    blur_plane,
    dilate_plane,
    sample_color,
    sample_contrasting_color,
    shift_plane,
)
from training.synthesis.randomness import Picture, Plane, Randomness
from training.synthesis.typesetting import PlacedLine

EFFECT_WEIGHTS = {
    "none": 77,
    "shadow": 6,
    "raised": 5,
    "embossed": 2,
    "outline": 5,
    "hollow": 2,
    "glow": 3,
}


def cut_stencil_bridges(
    randomness: Randomness, coverage: NDArray[np.uint8], placed: PlacedLine
) -> None:
    """Erase a thin bar through most glyphs of `coverage`, in place."""
    thickness = max(1, round(placed.transforms[0, 1, 1] * randomness.uniform(0.02, 0.06)))
    vertical_share = randomness.choice([1, 1, 0.7, 0])
    for (left, top, right, bottom), transform in zip(
        placed.line.boxes, placed.transforms, strict=True
    ):
        if right - left < 0.3 or randomness.flip_coin(0.15):
            continue
        position = randomness.uniform(0.4, 0.6)
        x, y = left + position * (right - left), top + position * (bottom - top)
        is_vertical = randomness.flip_coin(vertical_share)
        ends = [[x, top, 1], [x, bottom, 1]] if is_vertical else [[left, y, 1], [right, y, 1]]
        start, end = np.rint(np.array(ends) @ transform.T).astype(int).tolist()
        cv2.line(coverage, start, end, (0,), thickness, cv2.LINE_AA)


def paint_lettering(
    randomness: Randomness, background: Picture, coverage: Plane, text_height_px: float
) -> Picture:
    fill = sample_contrasting_color(randomness, background)
    if randomness.flip_coin(0.06):
        background, fill = _split_colors(randomness, background, fill, coverage.shape)
    elif randomness.flip_coin(0.06):
        noise = randomness.sample_smooth_noise(coverage.shape, text_height_px, 200)
        other_fill = sample_contrasting_color(randomness, background)
        fill = blend_pictures(fill, other_fill, np.clip(0.3 + 0.3 * noise, 0, 1))
    if randomness.flip_coin(0.06):
        fill = fill + randomness.uniform(0.02, 0.09) * sample_grain(randomness, coverage.shape)

    if randomness.flip_coin(0.4):  # text renderers differ in gamma
        coverage = coverage + randomness.uniform(-0.5, 0.8) * coverage * (1 - coverage)
    if randomness.flip_coin(0.04):
        coverage = wear_paint(randomness, coverage, text_height_px)
    effect = randomness.choices(list(EFFECT_WEIGHTS), list(EFFECT_WEIGHTS.values()))[0]
    return paint_effect(randomness, effect, background, fill, coverage, text_height_px)


def wear_paint(randomness: Randomness, coverage: Plane, text_height_px: float) -> Plane:
    cell_px = max(1.5, text_height_px * randomness.uniform(0.03, 0.12))
    flakes = randomness.sample_smooth_noise(coverage.shape, cell_px, cell_px)
    patches = randomness.sample_smooth_noise(coverage.shape, 6 * cell_px, 6 * cell_px)
    loss = np.clip(3 * (flakes + 0.5 * patches - randomness.uniform(0.8, 1.6)), 0, 1)
    return np.asarray(coverage * (1 - randomness.uniform(0.6, 1) * loss), np.float32)


def paint_effect(
    randomness: Randomness,
    effect: str,
    background: Picture,
    fill: Picture,
    coverage: Plane,
    text_height_px: float,
) -> Picture:
    """Paint `coverage` in `fill`, with one of the effects named in EFFECT_WEIGHTS."""
    depth_px = max(1.0, text_height_px * randomness.uniform(0.025, 0.1))
    angle = randomness.gauss(1.1, 1.0)
    offset_x, offset_y = depth_px * math.cos(angle), depth_px * math.sin(angle)
    if effect == "shadow":
        shadow = shift_plane(coverage, offset_x, offset_y)
        shadow = blur_plane(shadow, randomness.choice([0.3, randomness.uniform(0.5, depth_px)]))
        color = sample_color(randomness) * randomness.choice([0, 0.2, 1])
        background = blend_pictures(background, color, shadow * randomness.uniform(0.4, 1))
    elif effect == "raised":
        steps = np.linspace(0.25, 1, 4)
        sides = np.max([shift_plane(coverage, offset_x * s, offset_y * s) for s in steps], axis=0)
        if randomness.flip_coin(0.25):  # letters of the wall's own material
            fill = background + randomness.uniform(0, 0.3) * (fill - background)
        background = blend_pictures(background, fill * randomness.uniform(0.2, 0.65), sides)
        bevel = coverage - shift_plane(coverage, offset_x / 3, offset_y / 3)
        fill = fill + randomness.uniform(0, 0.35) * bevel
    elif effect == "embossed":  # only light and shade show the letters
        relief = blur_plane(coverage, depth_px / 2)
        shading = relief - shift_plane(relief, offset_x / 2, offset_y / 2)
        fill = background + randomness.uniform(0, 0.15) * (fill - background)
        return blend_pictures(background, fill, coverage) + randomness.uniform(0.2, 0.6) * shading
    elif effect == "outline":
        outline = dilate_plane(coverage, depth_px * 0.7)
        if randomness.flip_coin(0.4):
            fill = sample_color(randomness)
        background = blend_pictures(background, sample_contrasting_color(randomness, fill), outline)
    elif effect == "hollow":
        coverage = dilate_plane(coverage, depth_px * 0.4) - coverage
    elif effect == "glow":
        halo = np.clip(blur_plane(coverage, 1.5 * depth_px) * randomness.uniform(0.6, 1.5), 0, 0.8)
        background = blend_pictures(background, (fill + sample_color(randomness)) / 2, halo)
    return blend_pictures(background, fill, coverage)


def _split_colors(
    randomness: Randomness, background: Picture, fill: Picture, shape: tuple[int, ...]
) -> tuple[Picture, Picture]:
    """Give the right part of the line another fill, and sometimes another background."""
    right_part = np.zeros(shape, dtype=np.float32)
    right_part[:, randomness.randrange(shape[1]) :] = 1
    other_background = sample_color(randomness) if randomness.flip_coin(0.5) else background
    other_fill = sample_contrasting_color(randomness, other_background)
    return (
        blend_pictures(background, other_background, right_part),
        blend_pictures(fill, other_fill, right_part),
    )
