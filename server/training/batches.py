"""Assembles batches from generated samples."""

import random
from collections import deque
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor

from training.synthesis.samples import Sample, SampleGenerator
from typeloupe.recognition.model_format import STYLE_TAGS

REPLAY_BUFFER_SIZE = 8000
INITIAL_SAMPLE_COUNT = 1000
NO_FONT_INDEX = -1


@dataclass(frozen=True)
class Sampling:
    """Generating a sample costs about as much as learning from it, so some are used again."""

    generate_samples: Callable[[SampleGenerator], Iterator[Sample]]
    new_count: int
    reused_count: int
    width_px: int


class Batch(NamedTuple):
    planes: Tensor  # uint8, (batch, height, width_px, plane_count)
    font_indices: Tensor  # (batch,)
    style_tags: Tensor  # 0 or 1, (batch, len(STYLE_TAGS))
    is_other_script: Tensor  # 0 or 1, (batch, 1)


def generate_batches(generator: SampleGenerator, sampling: Sampling) -> Iterator[Batch]:
    samples = sampling.generate_samples(generator)
    buffer = deque(islice(samples, INITIAL_SAMPLE_COUNT), REPLAY_BUFFER_SIZE)
    while True:
        reused_samples = random.sample(buffer, sampling.reused_count)
        new_samples = list(islice(samples, sampling.new_count))
        buffer += new_samples
        yield _create_batch(new_samples + reused_samples, sampling.width_px)


def _create_batch(samples: list[Sample], width_px: int) -> Batch:
    """Cut a random window on each sample's text."""
    windows = []
    for sample in samples:
        text_right = min(sample.text_right, sample.planes.shape[1])
        left = random.randint(0, max(0, text_right - width_px))
        windows.append(sample.planes[:, left : left + width_px])
    return Batch(
        planes=torch.from_numpy(np.stack(windows)),
        font_indices=torch.tensor(
            [
                NO_FONT_INDEX if sample.font_index is None else sample.font_index
                for sample in samples
            ]
        ),
        style_tags=torch.tensor(
            [[float(tag in sample.style_tags) for tag in STYLE_TAGS] for sample in samples]
        ),
        is_other_script=torch.tensor([[float(not sample.is_latin)] for sample in samples]),
    )
