"""What each model learns from: its samples and its loss."""

import random
from abc import ABC, abstractmethod
from collections import deque
from collections.abc import Iterator
from itertools import islice

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from training.networks.embedder import Embedder
from training.networks.script_classifier import ScriptClassifier
from training.networks.segmenter import Segmenter
from training.optimizer import create_optimizers
from training.synthesis.samples import Sample, SampleGenerator
from typeloupe.recognition.model_format import STYLE_TAGS
from typeloupe.recognition.types import EMBEDDING_SHAPE

REPLAY_BUFFER_SIZE = 8000
INITIAL_SAMPLE_COUNT = 500
TEXT_PIXEL_WEIGHT = 3  # extra weight of the pixels in and beside a stroke
COSINE_SCALE = 24
FONT_VECTOR_LEARNING_RATE = 2.0


class Objective(nn.Module, ABC):
    network: nn.Module

    def __init__(self, samples: Iterator[Sample]) -> None:
        super().__init__()
        self._samples = samples
        self._buffer = deque(islice(samples, INITIAL_SAMPLE_COUNT), REPLAY_BUFFER_SIZE)

    @abstractmethod
    def compute_loss(self) -> Tensor: ...

    def create_optimizers(self) -> list[torch.optim.Optimizer]:
        return create_optimizers(self.network)

    def draw_batch(
        self, new_count: int, reused_count: int, width_px: int
    ) -> tuple[list[Sample], Tensor]:
        """Return samples, and a window on each one's text as (batch, planes, height, width_px).

        Generating a sample costs about as much as learning from it, so some are used again.
        """
        new_samples = list(islice(self._samples, new_count))
        samples = new_samples + random.choices(self._buffer, k=reused_count)
        self._buffer += new_samples
        windows = []
        for sample in samples:
            left = random.randint(
                0, max(0, min(sample.text_right, sample.planes.shape[1]) - width_px)
            )
            windows.append(sample.planes[:, left : left + width_px])
        return samples, torch.from_numpy(np.stack(windows)).permute(0, 3, 1, 2) / 255


class SegmenterObjective(Objective):
    def __init__(self, generator: SampleGenerator) -> None:
        super().__init__(generator.generate_scenes())
        self.network = Segmenter()

    def compute_loss(self) -> Tensor:
        _, planes = self.draw_batch(new_count=6, reused_count=14, width_px=160)
        image, mask, baseline = planes.split([3, 1, 1], dim=1)
        image = image[:, torch.randperm(3)].contiguous(memory_format=torch.channels_last)
        mask_logits, baseline_logits = self.network(image).split(1, dim=1)
        pixel_weights = 1 + TEXT_PIXEL_WEIGHT * functional.max_pool2d(mask, 3, 1, 1)
        mask_loss = functional.binary_cross_entropy_with_logits(mask_logits, mask, pixel_weights)
        return mask_loss + functional.binary_cross_entropy_with_logits(baseline_logits, baseline)


class EmbedderObjective(Objective):
    """A cosine softmax over the training fonts. Their vectors are discarded afterwards."""

    def __init__(self, generator: SampleGenerator) -> None:
        super().__init__(generator.generate_masks(multiscript_share=0))
        self.network = Embedder()
        self.font_vectors = nn.Parameter(
            torch.randn(len(generator.corpus.fonts), EMBEDDING_SHAPE[1])
        )

    def create_optimizers(self) -> list[torch.optim.Optimizer]:
        # A font appears in few batches, and plain large steps make the most of each.
        return [
            *super().create_optimizers(),
            torch.optim.SGD([self.font_vectors], FONT_VECTOR_LEARNING_RATE),
        ]

    def compute_loss(self) -> Tensor:
        samples, masks = self.draw_batch(new_count=80, reused_count=48, width_px=128)
        embeddings, tag_logits = self.network(masks)
        self.font_vectors.data = functional.normalize(self.font_vectors.data)
        font_indices = torch.tensor([sample.font_index for sample in samples])
        font_loss = functional.cross_entropy(
            COSINE_SCALE * embeddings @ self.font_vectors.T, font_indices
        )
        tags = torch.tensor(
            [[float(tag in sample.style_tags) for tag in STYLE_TAGS] for sample in samples]
        )
        return font_loss + 2 * functional.binary_cross_entropy_with_logits(tag_logits, tags)


class ScriptClassifierObjective(Objective):
    def __init__(self, generator: SampleGenerator) -> None:
        super().__init__(generator.generate_masks(multiscript_share=0.6))
        self.network = ScriptClassifier()

    def compute_loss(self) -> Tensor:
        samples, masks = self.draw_batch(new_count=20, reused_count=28, width_px=160)
        labels = torch.tensor([[float(not sample.is_latin)] for sample in samples])
        return functional.binary_cross_entropy_with_logits(self.network(masks), labels)


OBJECTIVES = {
    "segmenter": SegmenterObjective,
    "embedder": EmbedderObjective,
    "script_classifier": ScriptClassifierObjective,
}
