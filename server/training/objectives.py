"""What each model learns from: its samples and its loss."""

from abc import ABC, abstractmethod
from functools import partial
from typing import ClassVar

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.batches import Batch, Sampling
from training.corpus import Corpus
from training.networks.embedder import Embedder
from training.networks.script_classifier import ScriptClassifier
from training.networks.segmenter import Segmenter
from training.optimizer import create_optimizers
from training.synthesis.samples import SampleGenerator
from typeloupe.recognition.types import EMBEDDING_SHAPE

TEXT_PIXEL_WEIGHT = 3  # extra weight of the pixels in and beside a stroke
COSINE_SCALE = 24
FONT_VECTOR_LEARNING_RATE = 2.0


class Objective(nn.Module, ABC):
    sampling: ClassVar[Sampling]
    network: nn.Module

    @abstractmethod
    def compute_loss(self, batch: Batch) -> Tensor: ...

    def create_optimizers(self) -> list[torch.optim.Optimizer]:
        return create_optimizers(self.network)


class SegmenterObjective(Objective):
    sampling = Sampling(SampleGenerator.generate_scenes, new_count=8, reused_count=28, width_px=160)

    def __init__(self, _corpus: Corpus) -> None:
        super().__init__()
        self.network = Segmenter()

    def compute_loss(self, batch: Batch) -> Tensor:
        image, mask, baseline = _scale_planes(batch).split([3, 1, 1], dim=1)
        image = image.roll(int(torch.randint(3, ())), dims=1)
        logits = self.network(image.contiguous(memory_format=torch.channels_last))
        mask_logits, baseline_logits = logits.split(1, dim=1)
        pixel_weights = 1 + TEXT_PIXEL_WEIGHT * functional.max_pool2d(mask, 3, 1, 1)
        mask_loss = functional.binary_cross_entropy_with_logits(mask_logits, mask, pixel_weights)
        return mask_loss + functional.binary_cross_entropy_with_logits(baseline_logits, baseline)


class EmbedderObjective(Objective):
    """A cosine softmax over the training fonts. Their vectors are discarded afterwards."""

    sampling = Sampling(
        partial(SampleGenerator.generate_masks, multiscript_share=0),
        new_count=80,
        reused_count=48,
        width_px=128,
    )

    def __init__(self, corpus: Corpus) -> None:
        super().__init__()
        self.network = Embedder()
        self.font_vectors = nn.Parameter(torch.randn(len(corpus.fonts), EMBEDDING_SHAPE[1]))

    def create_optimizers(self) -> list[torch.optim.Optimizer]:
        # A font appears in few batches, and plain large steps make the most of each.
        return [
            *super().create_optimizers(),
            torch.optim.SGD([self.font_vectors], FONT_VECTOR_LEARNING_RATE),
        ]

    def compute_loss(self, batch: Batch) -> Tensor:
        embeddings, tag_logits = self.network(_scale_planes(batch))
        self.font_vectors.data.copy_(functional.normalize(self.font_vectors.data))
        font_logits = COSINE_SCALE * embeddings @ self.font_vectors.T
        font_loss = functional.cross_entropy(font_logits, batch.font_indices)
        tag_loss = functional.binary_cross_entropy_with_logits(tag_logits, batch.style_tags)
        return font_loss + 2 * tag_loss


class ScriptClassifierObjective(Objective):
    sampling = Sampling(
        partial(SampleGenerator.generate_masks, multiscript_share=0.6),
        new_count=20,
        reused_count=28,
        width_px=160,
    )

    def __init__(self, _corpus: Corpus) -> None:
        super().__init__()
        self.network = ScriptClassifier()

    def compute_loss(self, batch: Batch) -> Tensor:
        logits = self.network(_scale_planes(batch))
        return functional.binary_cross_entropy_with_logits(logits, batch.is_other_script)


def _scale_planes(batch: Batch) -> Tensor:
    """Return (batch, plane_count, height, width) values in 0-1."""
    return batch.planes.permute(0, 3, 1, 2) / 255


OBJECTIVES = {
    "segmenter": SegmenterObjective,
    "embedder": EmbedderObjective,
    "script_classifier": ScriptClassifierObjective,
}
