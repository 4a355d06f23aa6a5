"""Paints what lies behind the text."""

import math

import cv2
import numpy as np
from numpy.typing import NDArray

from training.synthesis.painting import blend_pictures, sample_color
from training.synthesis.randomness import Picture, Plane, Randomness

Shape = tuple[int, ...]

BACKGROUND_WEIGHTS = {"flat": 38, "gradient": 8, "grain": 11, "tinted": 23, "photo": 14, "bands": 6}


def paint_background(
    randomness: Randomness, textures: list[NDArray[np.uint8]], shape: Shape
) -> Picture:
    background = sample_color(randomness)
    kind = randomness.choices(list(BACKGROUND_WEIGHTS), list(BACKGROUND_WEIGHTS.values()))
    if kind == ["gradient"]:
        ramp = np.clip(0.3 + 0.25 * randomness.sample_smooth_noise(shape, 200, 300), 0, 1)
        background = blend_pictures(background, sample_color(randomness), ramp)
    elif kind == ["grain"]:
        background = background + randomness.uniform(0.01, 0.07) * sample_grain(randomness, shape)
    elif kind == ["tinted"]:
        texture = sample_texture(randomness, textures, shape)[randomness.randrange(3)]
        relief = (texture - texture.mean()) * randomness.uniform(0.3, 1.2)
        background = background + relief * (background if randomness.flip_coin(0.6) else 0.6)
    elif kind == ["photo"]:
        background = sample_texture(randomness, textures, shape)
    elif kind == ["bands"]:
        background = _paint_bands(randomness, background, shape)

    if randomness.flip_coin(0.15):
        for _ in range(randomness.randint(1, 3)):
            alpha = draw_shapes(randomness, shape) * randomness.uniform(0.1, 0.7)
            background = blend_pictures(background, sample_color(randomness), alpha)
    if randomness.flip_coin(0.04):
        alpha = _draw_grid(randomness, shape) * randomness.uniform(0.1, 0.6)
        background = blend_pictures(background, sample_color(randomness), alpha)
    return background


def sample_grain(randomness: Randomness, shape: Shape) -> Plane:
    """Return noise that can pass for paper, concrete, wood or brushed metal."""
    cell_height = randomness.sample_log_uniform(1.2, 12)
    cell_width = cell_height * randomness.choice([1, 1, randomness.sample_log_uniform(0.3, 30)])
    return randomness.sample_smooth_noise(shape, cell_height, max(1.2, cell_width))


def sample_texture(
    randomness: Randomness, textures: list[NDArray[np.uint8]], shape: Shape
) -> Picture:
    texture = randomness.choice(textures)
    center = (randomness.uniform(0, texture.shape[1]), randomness.uniform(0, texture.shape[0]))
    angle_deg = randomness.choice([0, 0, 90, randomness.uniform(0, 360)])
    matrix = cv2.getRotationMatrix2D(center, angle_deg, randomness.sample_log_uniform(0.35, 3))
    matrix[:, 2] += np.array(shape[::-1]) / 2 - center
    patch = cv2.warpAffine(texture, matrix, shape[::-1], borderMode=cv2.BORDER_REFLECT)
    return np.array(cv2.split(patch), dtype=np.float32) / np.float32(255)


def draw_shapes(randomness: Randomness, shape: Shape) -> Plane:
    height, width = shape
    canvas = np.zeros(shape, dtype=np.uint8)
    for _ in range(randomness.randint(1, 3)):
        x, y = randomness.randrange(width), randomness.randint(-height // 2, 3 * height // 2)
        size = (randomness.randint(2, 2 * height), randomness.randint(2, height))
        thickness = randomness.choice([cv2.FILLED, cv2.FILLED, 1, 2, 4])
        if randomness.flip_coin(0.5):
            angle_deg = randomness.uniform(0, 180)
            cv2.ellipse(canvas, (x, y), size, angle_deg, 0, 360, (255,), thickness, cv2.LINE_AA)
        else:
            cv2.rectangle(canvas, (x, y), (x + size[0], y + 2 * size[1]), (255,), thickness)
    return canvas.astype(np.float32) / np.float32(255)


def draw_blot(randomness: Randomness, shape: Shape, text_height_px: float) -> Plane:
    """Return an ellipse smaller than a letter, such as a bolt, a leaf or a sticker."""
    canvas = np.zeros(shape, dtype=np.uint8)
    center = (randomness.randrange(shape[1]), randomness.randrange(shape[0]))
    radii = [max(1, round(text_height_px * randomness.uniform(0.04, 0.35))) for _ in range(2)]
    angle_deg = randomness.uniform(0, 180)
    cv2.ellipse(canvas, center, radii, angle_deg, 0, 360, (255,), cv2.FILLED, cv2.LINE_AA)
    return canvas.astype(np.float32) / np.float32(255)


def _paint_bands(randomness: Randomness, base_color: Picture, shape: Shape) -> Picture:
    """Return bent stripes of many colors, as on a poster."""
    rows, columns = np.indices(shape, dtype=np.float32) / np.float32(shape[0])
    angle_rad = randomness.uniform(0, math.pi)
    bend = randomness.sample_smooth_noise(shape, shape[0], shape[0]) * randomness.uniform(0, 0.3)
    distances = rows * math.cos(angle_rad) + columns * math.sin(angle_rad) + bend
    palette = np.hstack([sample_color(randomness)[:, 0] for _ in range(randomness.randint(2, 7))])
    band_indices = np.floor(distances * randomness.sample_log_uniform(1, 12)).astype(np.intp)
    bands = palette[:, band_indices % palette.shape[1]]
    return base_color + (bands - base_color) * randomness.uniform(0.25, 0.9)


def _draw_grid(randomness: Randomness, shape: Shape) -> Plane:
    grid = np.zeros(shape, dtype=np.float32)
    pitch = randomness.randint(5, shape[0])
    grid[randomness.randrange(pitch) :: pitch] = 1
    grid[:, randomness.randrange(pitch) :: pitch * randomness.choice([1, 1, 3])] = 1
    return grid
