"""Feeds the trainer. Worker processes generate samples into buffers on the training device."""

import _thread
import os
import queue
import random
import threading
from collections.abc import Iterator
from itertools import islice

import cv2
import numpy as np
import torch
from torch import Tensor

from training.corpus import Corpus
from training.synthesis.samples import MAX_TEXT_LENGTH, Sample, SampleGenerator
from typeloupe.recognition.model_format import ALPHABET, STYLE_TAGS

Batch = dict[str, Tensor]

CHUNK_SIZE = 128
CHUNK_TIMEOUT_S = 120
CROPPED_SHARE = 0.25  # cropped samples per straightened sample


class ReplayBuffer:
    """The newest samples. A GPU consumes samples faster than CPUs make them, so it reuses some."""

    def __init__(self, capacity: int, device: torch.device) -> None:
        self._capacity = capacity
        self._device = device
        self._columns: Batch = {}
        self.added_count = 0

    def add_chunk(self, chunk: Batch) -> None:
        start, length = self.added_count % self._capacity, len(chunk["planes"])
        for name, values in chunk.items():
            if name not in self._columns:
                shape = (self._capacity, *values.shape[1:])
                self._columns[name] = values.new_empty(shape, device=self._device)
            self._columns[name][start : start + length].copy_(values, non_blocking=True)
        self.added_count += length

    def sample_batch(self, batch_size: int) -> Batch:
        stored_count = min(self.added_count, self._capacity)
        indices = torch.randint(stored_count, (batch_size,), device=self._device)
        return {name: values[indices] for name, values in self._columns.items()}


class ChunkDataset(torch.utils.data.IterableDataset):
    """Endless pairs of a straightened and a cropped chunk."""

    def __init__(self, corpus: Corpus) -> None:
        self._corpus = corpus

    def __iter__(self) -> Iterator[tuple[Batch, Batch]]:
        cv2.setNumThreads(0)
        os.nice(10)  # the process that drives the GPU must not wait for a core
        generator = SampleGenerator(self._corpus, seed=random.getrandbits(64))
        straightened = generator.generate_samples(is_straightened=True)
        cropped = generator.generate_samples(is_straightened=False)
        while True:
            yield (
                collate_samples(list(islice(straightened, CHUNK_SIZE))),
                collate_samples(list(islice(cropped, int(CHUNK_SIZE * CROPPED_SHARE)))),
            )


def collate_samples(samples: list[Sample]) -> Batch:
    texts = [sample.text.ljust(MAX_TEXT_LENGTH) for sample in samples]
    return {
        "planes": torch.from_numpy(np.stack([sample.planes for sample in samples])),
        "content": torch.tensor([sample.content for sample in samples]),
        "text": torch.tensor([[ALPHABET.index(letter) + 1 for letter in text] for text in texts]),
        "text_length": torch.tensor([len(sample.text) for sample in samples]),
        "font_index": torch.tensor([sample.font_index for sample in samples]),
        "style_tags": torch.tensor(
            [[float(tag in sample.style_tags) for tag in STYLE_TAGS] for sample in samples]
        ),
    }


class BatchSource:
    def __init__(
        self, corpus: Corpus, worker_count: int, chunk_capacity: int, device: torch.device
    ) -> None:
        self.straightened = ReplayBuffer(chunk_capacity * CHUNK_SIZE, device)
        self._cropped = ReplayBuffer(int(chunk_capacity * CHUNK_SIZE * CROPPED_SHARE), device)
        self._chunks: queue.Queue[tuple[Batch, Batch]] = queue.Queue(chunk_capacity // 4)
        loader = torch.utils.data.DataLoader(
            ChunkDataset(corpus),
            batch_size=None,
            num_workers=worker_count,
            pin_memory=device.type == "cuda",
            in_order=False,
        )
        threading.Thread(target=self._receive_chunks, args=(iter(loader),), daemon=True).start()

    def sample_batch(self, batch_size: int) -> Batch:
        """Return `batch_size` straightened samples; "planes" has cropped ones after them."""
        while not self._chunks.empty() or self.straightened.added_count < batch_size:
            straightened, cropped = self._chunks.get(timeout=CHUNK_TIMEOUT_S)
            self.straightened.add_chunk(straightened)
            self._cropped.add_chunk(cropped)
        batch = self.straightened.sample_batch(batch_size)
        cropped = self._cropped.sample_batch(int(batch_size * CROPPED_SHARE))
        return batch | {"planes": torch.cat([batch["planes"], cropped["planes"]])}

    def _receive_chunks(self, chunks: Iterator[tuple[Batch, Batch]]) -> None:
        try:
            for pair in chunks:
                self._chunks.put(pair)
        finally:  # a failed worker must stop the training, which would otherwise overfit
            _thread.interrupt_main()
