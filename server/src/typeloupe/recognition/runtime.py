"""Prepares the numeric libraries, so that a process's first match is as quick as its later ones."""

import cv2
import numpy as np
from threadpoolctl import threadpool_limits

from typeloupe.recognition.fitting.chain_search import search_glyph_chain
from typeloupe.recognition.fitting.coverage_statistics import measure_coverage
from typeloupe.recognition.fitting.moments import accumulate_moments
from typeloupe.recognition.letterforms.encoding import SHAPE_SIZE, scan_shapes
from typeloupe.recognition.letterforms.extraction import assign_pixels
from typeloupe.recognition.letterforms.measurement import measure_glyphs
from typeloupe.recognition.types import LETTERFORM_SHAPE


def prepare_runtime() -> None:
    # The arrays are small and each core has a worker process, so more threads only contend.
    cv2.setNumThreads(0)
    threadpool_limits(1)

    # Numba compiles a kernel, or loads it from its cache, at the first call.
    coverage = np.ones((4, 4), dtype=np.float32)
    boundaries = np.array([[1, 3]] * 4)
    measure_coverage(coverage)
    search_glyph_chain(coverage, np.array([0, 4]), np.array([0]), coverage)
    measure_glyphs(coverage, assign_pixels(np.zeros((4, 4), dtype=np.uint16), boundaries), 1)
    scan_shapes(np.zeros(LETTERFORM_SHAPE, dtype=np.uint8), np.zeros(SHAPE_SIZE, dtype=np.float32))
    accumulate_moments(coverage, coverage, np.zeros((1, 2)), boundaries)
