"""Degrades a picture as light, lenses, sensors and compression do."""

import cv2
import numpy as np
from numpy.typing import NDArray

from training.synthesis.painting import blend_pictures
from training.synthesis.randomness import Picture, Randomness

WHITE = np.ones((3, 1, 1), dtype=np.float32)


def quantize_picture(picture: Picture) -> NDArray[np.uint8]:
    """Return the picture as (height, width, 3) bytes."""
    planes = np.clip(picture * 255 + 0.5, 0, 255).astype(np.uint8)
    return np.asarray(cv2.merge(list(planes)), np.uint8)


def add_glare(randomness: Randomness, picture: Picture) -> Picture:
    shape = picture.shape[1:]
    field = randomness.sample_smooth_noise(shape, shape[0], shape[0] * randomness.uniform(0.7, 2))
    return blend_pictures(picture, WHITE, np.clip(0.5 * field, 0, randomness.uniform(0.3, 0.75)))


def photograph_picture(
    randomness: Randomness, picture: Picture, text_height_px: float
) -> NDArray[np.uint8]:
    """Return (height, width, 3) bytes with uneven light, blur, noise and JPEG artifacts."""
    shape = picture.shape[1:]
    light = randomness.sample_smooth_noise(shape, 2 * shape[0], 2.5 * shape[0])
    picture = picture * (randomness.uniform(0.8, 1.05) + randomness.uniform(0, 0.16) * light)
    if randomness.flip_coin(0.07):
        picture = add_glare(randomness, picture)
    image = quantize_picture(picture)

    sigma_px = 0.3 + text_height_px * 0.035 * randomness.random() ** 2
    blurred = cv2.GaussianBlur(
        image, (0, 0), sigma_px, None, sigma_px * randomness.uniform(0.7, 1.3)
    )
    if randomness.flip_coin(0.15):  # a phone's sharpening
        amount = randomness.uniform(0.3, 1.2)
        blurred = cv2.addWeighted(blurred, 1 + amount, cv2.blur(blurred, (5, 5)), -amount, 0)
    noise = randomness.sample_white_noise(image.shape) * randomness.sample_log_uniform(0.8, 10)
    return compress_image(randomness, np.clip(blurred + noise, 0, 255).astype(np.uint8))


def compress_image(randomness: Randomness, image: NDArray[np.uint8]) -> NDArray[np.uint8]:
    options = [cv2.IMWRITE_JPEG_QUALITY, randomness.randint(35, 95)]
    _, encoded = cv2.imencode(".jpg", cv2.cvtColor(image, cv2.COLOR_RGB2BGR), options)
    return np.asarray(cv2.imdecode(encoded, cv2.IMREAD_COLOR_RGB), np.uint8)
