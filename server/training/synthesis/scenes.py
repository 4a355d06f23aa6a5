"""Turns a placed line into a screenshot or a photograph."""

import cv2
import numpy as np
from numpy.typing import NDArray

from training.corpus import Corpus
from training.synthesis.backgrounds import draw_blot, draw_shapes, paint_background, sample_texture
from training.synthesis.camera import compress_image, photograph_picture, quantize_picture
from training.synthesis.lettering import paint_lettering
from training.synthesis.painting import blend_pictures, sample_color, sample_contrasting_color
from training.synthesis.randomness import Plane, Randomness
from training.synthesis.screens import pixelate_line
from training.synthesis.text import generate_latin_text
from training.synthesis.typesetting import Distortion, PlacedLine, Typography, place_text
from typeloupe.rendering.rasterizer import rasterize_line


def paint_scene(
    randomness: Randomness,
    corpus: Corpus,
    placed: PlacedLine,
    coverage: NDArray[np.uint8],
    is_photograph: bool,
) -> NDArray[np.uint8]:
    """Return (height, width, 3) bytes. `coverage` is `placed`, rasterized."""
    _, top, _, bottom = placed.line.get_bounds()
    text_height_px = float((bottom - top) * placed.transforms[:, 1, 1].mean())
    shape = coverage.shape
    if randomness.flip_coin(0.12 if is_photograph else 0.02):
        letters = pixelate_line(randomness, placed, shape, text_height_px)
    else:
        letters = coverage.astype(np.float32) / np.float32(255)

    background = paint_background(randomness, corpus.textures, shape)
    if randomness.flip_coin(0.4):
        clutter = _draw_clutter(randomness, corpus, placed, shape, text_height_px)
        if randomness.flip_coin(0.7):
            letters = np.maximum(letters, clutter)
        else:
            color = sample_contrasting_color(randomness, background)
            background = blend_pictures(background, color, clutter)
    picture = paint_lettering(randomness, background, letters, text_height_px)
    if randomness.flip_coin(0.03):
        obstacle = draw_blot(randomness, shape, text_height_px)
        picture = blend_pictures(picture, sample_color(randomness), obstacle)

    if is_photograph:
        return photograph_picture(randomness, picture, text_height_px)
    image = quantize_picture(picture)
    return compress_image(randomness, image) if randomness.flip_coin(0.25) else image


def paint_empty_scene(
    randomness: Randomness, corpus: Corpus, shape: tuple[int, int]
) -> NDArray[np.uint8]:
    if randomness.flip_coin(0.75):
        picture = sample_texture(randomness, corpus.textures, shape)
    else:
        picture = paint_background(randomness, corpus.textures, shape)
        picture = blend_pictures(picture, sample_color(randomness), draw_shapes(randomness, shape))
    return photograph_picture(randomness, picture, text_height_px=20)


def _draw_clutter(
    randomness: Randomness,
    corpus: Corpus,
    placed: PlacedLine,
    shape: tuple[int, ...],
    text_height_px: float,
) -> Plane:
    """Return the coverage of adjacent lines, rules and frame edges around `placed`."""
    clutter = np.zeros(shape, dtype=np.uint8)
    for direction in (-1, 1):
        if randomness.flip_coin(0.6):
            gap_px = text_height_px * randomness.triangular(-0.12, 0.5, 0)
            neighbor = _place_neighbor(randomness, corpus, placed, direction, gap_px)
            if neighbor:
                clutter |= rasterize_line(neighbor.line, neighbor.transforms, shape)

    left, top, right, bottom = (
        round(edge + direction * text_height_px * randomness.uniform(0.05, 0.45))
        for edge, direction in zip(placed.get_bounds(), (-1, -1, 1, 1), strict=True)
    )
    height, width = shape
    edges = [(left, 0, left, height), (right, 0, right, height)]
    edges += [(0, top, width, top), (0, bottom, width, bottom)]
    for x0, y0, x1, y1 in edges:
        if randomness.flip_coin(0.13):
            cv2.line(clutter, (x0, y0), (x1, y1), (255,), randomness.randint(1, 3))
    return clutter.astype(np.float32) / np.float32(255)


def _place_neighbor(
    randomness: Randomness, corpus: Corpus, placed: PlacedLine, direction: int, gap_px: float
) -> PlacedLine | None:
    """Return another line in the same font, above (`direction` -1) or below (1) `placed`."""
    middle = placed.transforms[len(placed.transforms) // 2]
    distortion = Distortion(tilt_rad=float(np.arctan2(middle[1, 0], middle[0, 0])))
    text = generate_latin_text(randomness, corpus, randomness.randint(1, 3))
    neighbor = place_text(placed.line.font, text, Typography(), distortion)
    if neighbor is None:
        return None
    scale = middle[1, 1] * randomness.choice([1, 1, randomness.uniform(0.3, 1.2)])
    near_edge, far_edge = (3, 1) if direction > 0 else (1, 3)
    edge_y = middle[1, 2] + placed.line.get_bounds()[near_edge] * middle[1, 1]
    baseline_y = edge_y + direction * gap_px - neighbor.line.get_bounds()[far_edge] * scale
    return neighbor.move_line(scale, middle[0, 2] + randomness.gauss(0, scale), baseline_y)
