"""Paints training strips: scenes for the segmenter, and masks for the networks after it."""

import cv2
import numpy as np
from numpy.typing import NDArray

from training.corpus import Corpus
from training.synthesis.framing import STRIP_SHAPE, STRIP_WIDTH_PX
from training.synthesis.lettering import cut_stencil_bridges
from training.synthesis.painting import blur_plane
from training.synthesis.randomness import Randomness
from training.synthesis.scenes import paint_scene
from training.synthesis.screens import pixelate_line
from training.synthesis.typesetting import PlacedLine
from typeloupe.recognition.model_format import STRIP_HEIGHT_PX, TEXT_HEIGHT_PX
from typeloupe.rendering.rasterizer import rasterize_line

MIN_TEXT_HEIGHT_PX = 13


def paint_strip(
    randomness: Randomness,
    corpus: Corpus,
    placed: PlacedLine,
    is_photograph: bool,
    has_bridges: bool,
) -> NDArray[np.uint8]:
    """Return (height, width, 5): red, green, blue, foreground mask and baseline."""
    mask = rasterize_line(placed.line, placed.transforms, STRIP_SHAPE)
    if has_bridges:
        cut_stencil_bridges(randomness, mask, placed)

    # Small text reaches the models enlarged, so paint the scene at its own resolution.
    height_px = _sample_source_height(randomness, placed)
    size = (height_px * STRIP_WIDTH_PX // STRIP_HEIGHT_PX, height_px)
    coverage = np.asarray(cv2.resize(mask, size, interpolation=cv2.INTER_AREA), np.uint8)
    reduced = placed.move_line(height_px / STRIP_HEIGHT_PX, 0, 0)
    scene = paint_scene(randomness, corpus, reduced, coverage, is_photograph)
    image = np.asarray(
        cv2.resize(scene, STRIP_SHAPE[::-1], interpolation=cv2.INTER_CUBIC), np.uint8
    )
    if randomness.flip_coin(0.3):
        _fill_outside_crop(randomness, image, mask, placed)
    return np.asarray(cv2.merge([*cv2.split(image), mask, _draw_baseline(placed)]), np.uint8)


def paint_mask(
    randomness: Randomness, placed: PlacedLine, is_photograph: bool, has_bridges: bool
) -> NDArray[np.uint8]:
    """Return the line's half-size mask, as soft and uneven as the segmenter might predict it."""
    halved, shape = placed.move_line(0.5, 0, 0), (STRIP_HEIGHT_PX // 2, STRIP_WIDTH_PX // 2)
    coverage = rasterize_line(halved.line, halved.transforms, shape)
    if has_bridges:
        cut_stencil_bridges(randomness, coverage, halved)
    mask = coverage.astype(np.float32) / np.float32(255)
    if not has_bridges and randomness.flip_coin(0.04):
        mask = pixelate_line(randomness, halved, shape, TEXT_HEIGHT_PX / 2)
    mask = blur_plane(mask, randomness.uniform(0.25, 0.8 if is_photograph else 0.45))
    if is_photograph:
        sharpening = randomness.uniform(0, 1) * (2 * mask - 1)
        unevenness = randomness.uniform(0, 0.45) * randomness.sample_smooth_noise(shape, 3, 3)
        mask += mask * (1 - mask) * (sharpening + unevenness + randomness.gauss(0.1, 0.35))
    return np.asarray(np.clip(mask * 255, 0, 255), np.uint8)


def _sample_source_height(randomness: Randomness, placed: PlacedLine) -> int:
    _, top, _, bottom = placed.line.get_bounds()
    text_height_px = (bottom - top) * placed.transforms[:, 1, 1].mean()
    if text_height_px < MIN_TEXT_HEIGHT_PX or randomness.flip_coin(0.55):
        return STRIP_HEIGHT_PX
    return round(STRIP_HEIGHT_PX * randomness.uniform(MIN_TEXT_HEIGHT_PX / text_height_px, 1))


def _fill_outside_crop(
    randomness: Randomness, image: NDArray[np.uint8], mask: NDArray[np.uint8], placed: PlacedLine
) -> None:
    """Fill the margins with the background's color, as the recognizer does beyond a crop's edge."""
    color = cv2.mean(image, (mask < 16).astype(np.uint8))[:3]
    left, top, right, bottom = (round(edge) for edge in placed.get_bounds())
    image[: max(0, top - randomness.randint(0, 10))] = color
    image[bottom + randomness.randint(0, 10) :] = color
    image[:, : max(0, left - randomness.randint(0, 20))] = color
    image[:, right + randomness.randint(0, 30) :] = color


def _draw_baseline(placed: PlacedLine) -> NDArray[np.uint8]:
    """Return a soft ridge along the baseline, from the first glyph to the last."""
    edges = placed.line.boxes[:, [0, 2], None]
    points = (placed.transforms[:, None, :, 0] * edges + placed.transforms[:, None, :, 2]).reshape(
        -1, 2
    )
    points = points[np.argsort(points[:, 0])]
    columns = np.arange(STRIP_WIDTH_PX) + 0.5
    baseline_y = np.interp(columns, points[:, 0], points[:, 1], left=np.inf, right=np.inf)
    rows = np.arange(STRIP_HEIGHT_PX, dtype=np.float32)[:, None] + 0.5
    distance_px = np.abs(rows - baseline_y.astype(np.float32))
    return np.asarray(np.clip(300 - 100 * distance_px, 0, 255), np.uint8)
