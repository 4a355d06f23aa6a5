"""A residual network that maps any text in one font to about the same vector."""

from torch import Tensor, nn
from torch.nn import functional

from training.networks.layers import (
    AttentionPooling,
    ResidualBlock,
    create_convolution,
    join_inputs,
)
from typeloupe.recognition.model_format import STYLE_TAGS
from typeloupe.recognition.types import EMBEDDING_SHAPE

POOLED_CHANNELS = 768
COSINE_SCALE = 30


class Embedder(nn.Module):
    """Maps an image and its mask to a unit vector, and a logit per style tag."""

    def __init__(self) -> None:
        super().__init__()
        self.trunk = nn.Sequential(
            create_convolution(4, 32, 3, (5, 5)),
            create_convolution(32, 56, 2),
            create_convolution(56, 56),
            create_convolution(56, 112, 2),
            ResidualBlock(112),
            create_convolution(112, 192, 2),
            ResidualBlock(192),
            create_convolution(192, 320, 2),
            ResidualBlock(320),
            create_convolution(320, POOLED_CHANNELS, kernel_size=(1, 1)),
            AttentionPooling(POOLED_CHANNELS),
            nn.BatchNorm1d(POOLED_CHANNELS),
        )
        self.embedding = nn.Linear(POOLED_CHANNELS, EMBEDDING_SHAPE[1], bias=False)
        self.style_tags = nn.Linear(POOLED_CHANNELS, len(STYLE_TAGS))

    def forward(self, image: Tensor, mask: Tensor) -> tuple[Tensor, Tensor]:
        features = self.trunk(join_inputs(image, mask))
        return functional.normalize(self.embedding(features).float()), self.style_tags(features)


class FontClassifier(nn.Linear):
    """Scores an embedding against every training font by cosine. Only training uses it."""

    def __init__(self, font_count: int) -> None:
        super().__init__(EMBEDDING_SHAPE[1], font_count, bias=False)

    def forward(self, embedding: Tensor) -> Tensor:
        return COSINE_SCALE * functional.linear(embedding, functional.normalize(self.weight))
