"""Packs a letter into bytes: its shape's principal components, its moments and its advance."""

from functools import cache

import numba
import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.letterforms.measurement import GlyphMeasurements
from typeloupe.recognition.models import WEIGHTS_DIRECTORY

BASIS_PATH = WEIGHTS_DIRECTORY / "letterform_basis.npz"
SHAPE_SIZE = 16
SHAPE_LIMIT = 0.8
SHAPE_STEP = 2 * SHAPE_LIMIT / 255
# The range of each byte: the shape, the moments in their order, and the advance.
RANGES = np.array(
    [
        *[(-SHAPE_LIMIT, SHAPE_LIMIT)] * SHAPE_SIZE,
        (-5, 50),
        (-0.7, 3.5),
        (0.5, 3.2),
        (-2, 1.5),
        (-1.5, 3),
        (0, 100),
    ],
    dtype=np.float32,
)
STEPS = (RANGES[:, 1] - RANGES[:, 0]) / 255
LETTER_COUNT = 26
MAX_LATIN_LETTER_RANK = 6  # arbitrary pictures average 12.5


@cache
def load_basis() -> tuple[NDArray[np.float32], NDArray[np.float32]]:
    """Return each character's mean grid (62, grid_size) and components (62, grid_size, 16)."""
    with np.load(BASIS_PATH) as basis:
        return basis["means"], basis["components"].astype(np.float32)


def project_grids(grids: NDArray[np.float32], characters: list[int] | slice) -> NDArray[np.float32]:
    """Return (glyph_count, SHAPE_SIZE) shapes. `characters` are indices into CHARACTERS."""
    means, components = load_basis()
    return np.asarray(np.vecmat(grids - means[characters], components[characters]))


def restore_grids(codes: NDArray[np.uint8]) -> NDArray[np.float32]:
    """Return one font's approximate (62, grid_size) grids."""
    means, components = load_basis()
    return np.asarray(means + np.matvec(components, decode_letterforms(codes)[:, :SHAPE_SIZE]))


def encode_letterforms(
    measurements: GlyphMeasurements, advances: NDArray[np.float64]
) -> NDArray[np.uint8]:
    shapes = project_grids(measurements.grids, slice(None))
    values = np.column_stack([shapes, measurements.moments, advances])
    return np.asarray(np.rint((values - RANGES[:, 0]) / STEPS).clip(0, 255), np.uint8)


def decode_letterforms(codes: NDArray[np.uint8]) -> NDArray[np.float32]:
    return np.asarray(codes * STEPS + RANGES[:, 0])


@numba.njit(cache=True, fastmath=True, nogil=True)
def scan_shapes(codes: NDArray[np.uint8], shape: NDArray[np.float32]) -> NDArray[np.float32]:
    """Return the squared distance from `shape` to one character's code in every font."""
    encoded = np.empty(SHAPE_SIZE, dtype=np.float32)
    for index in range(SHAPE_SIZE):
        encoded[index] = (shape[index] + SHAPE_LIMIT) / SHAPE_STEP
    distances = np.empty(len(codes), dtype=np.float32)
    for row in range(len(codes)):
        total = np.float32(0)
        for index in range(len(shape)):  # LLVM would unroll a constant count, not vectorize it
            difference = np.float32(codes[row, index]) - encoded[index]
            total += difference * difference
        distances[row] = total * np.float32(SHAPE_STEP**2)
    return distances


def has_latin_letters(measurements: GlyphMeasurements) -> bool:
    """Tell whether a font's letters resemble the letters that they stand for more than others."""
    letters = slice(2 * LETTER_COUNT)
    means, grids = load_basis()[0][letters], measurements.grids[letters]
    prototypes = means - means.mean(axis=0)
    prototypes /= np.linalg.norm(prototypes, axis=1, keepdims=True)
    similarities = (grids - grids.mean(axis=0)) @ prototypes.T
    # Either case may be drawn: (drawn case, drawn letter, prototype letter).
    similarities = similarities.reshape(2, LETTER_COUNT, 2, LETTER_COUNT).max(axis=2)
    own_similarities = similarities.diagonal(axis1=1, axis2=2)[..., None]
    ranks = (similarities >= own_similarities).sum(axis=2) - 1
    return bool(ranks.mean(axis=1).min() <= MAX_LATIN_LETTER_RANK)
