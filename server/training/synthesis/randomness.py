"""Random choices and noise fields."""

import math
import random
from functools import cache

import cv2
import numpy as np
from numpy.typing import NDArray

Plane = NDArray[np.float32]  # (height, width)
Picture = NDArray[np.float32]  # RGB in 0-1: (3, height, width), or (3, 1, 1) for a flat color

NOISE_POOL_SIZE = 1 << 22


class Randomness(random.Random):
    def flip_coin(self, probability: float) -> bool:
        return self.random() < probability

    def sample_log_uniform(self, low: float, high: float) -> float:
        return math.exp(self.uniform(math.log(low), math.log(high)))

    def sample_white_noise(self, shape: tuple[int, ...]) -> NDArray[np.float32]:
        """Return standard normal values, cut from a pool since drawing them anew is slow."""
        count = math.prod(shape)
        start = self.randrange(NOISE_POOL_SIZE - count)
        return _create_noise_pool()[start : start + count].reshape(shape)

    def sample_smooth_noise(
        self, shape: tuple[int, ...], cell_height_px: float, cell_width_px: float
    ) -> Plane:
        """Return a field of about unit variance whose features have the given size."""
        grid_shape = (int(shape[0] / cell_height_px) + 2, int(shape[1] / cell_width_px) + 2)
        grid = self.sample_white_noise(grid_shape)
        return np.asarray(cv2.resize(grid, shape[::-1], interpolation=cv2.INTER_CUBIC), np.float32)


@cache
def _create_noise_pool() -> NDArray[np.float32]:
    return np.random.default_rng(0).standard_normal(NOISE_POOL_SIZE, dtype=np.float32)
