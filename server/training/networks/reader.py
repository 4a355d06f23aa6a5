"""A convolutional text recognizer, trained with CTC."""

from torch import Tensor, nn

from training.networks.layers import (
    AttentionPooling,
    LineContext,
    ResidualBlock,
    create_convolution,
    join_inputs,
)
from typeloupe.recognition.model_format import ALPHABET, Content

FRAME_CHANNELS = 192


class Reader(nn.Module):
    """Maps an image and its mask to character logits per frame, and `Content` logits."""

    def __init__(self) -> None:
        super().__init__()
        self.trunk = nn.Sequential(
            create_convolution(4, 24, 2, (4, 4)),
            create_convolution(24, 48, 2),
            create_convolution(48, 48),
            create_convolution(48, 64, (2, 1)),
            ResidualBlock(64),
            create_convolution(64, 112, (2, 1)),
            ResidualBlock(112, horizontal_dilation=2),
            nn.Conv2d(112, FRAME_CHANNELS, (4, 1), bias=False),
            nn.BatchNorm2d(FRAME_CHANNELS),
            nn.ReLU(),
            ResidualBlock(FRAME_CHANNELS, (1, 3), 2),
            LineContext(FRAME_CHANNELS),
            *(ResidualBlock(FRAME_CHANNELS, (1, 3), dilation) for dilation in (4, 8, 3)),
        )
        self.characters = nn.Linear(FRAME_CHANNELS, len(ALPHABET) + 1)
        self.content = nn.Sequential(
            AttentionPooling(FRAME_CHANNELS), nn.Linear(FRAME_CHANNELS, len(Content))
        )

    def forward(self, image: Tensor, mask: Tensor) -> tuple[Tensor, Tensor]:
        features = self.trunk(join_inputs(image, mask))
        return self.characters(features.flatten(2).transpose(1, 2)), self.content(features)
