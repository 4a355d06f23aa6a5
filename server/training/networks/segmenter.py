"""A U-Net that finds the central line of text."""

from itertools import pairwise

from torch import Tensor, nn
from torch.nn import functional

from training.networks.layers import (
    LineContext,
    ResidualBlock,
    create_convolution,
    standardize_image,
)

LEVEL_CHANNELS = (16, 24, 40, 64)  # at 1/2, 1/4, 1/8 and 1/16 of the resolution


class Segmenter(nn.Module):
    """Maps an image to two planes of logits: the foreground mask and the baseline."""

    def __init__(self) -> None:
        super().__init__()
        first, last = LEVEL_CHANNELS[0], LEVEL_CHANNELS[-1]
        steps = list(pairwise(LEVEL_CHANNELS))
        self.stem = nn.Sequential(
            create_convolution(3, first, 2, (4, 4)), create_convolution(first, first)
        )
        self.encoders = nn.ModuleList(
            nn.Sequential(create_convolution(fine, coarse, 2), create_convolution(coarse, coarse))
            for fine, coarse in steps
        )
        self.context = nn.Sequential(
            LineContext(last),
            ResidualBlock(last, horizontal_dilation=2),
            LineContext(last),
            ResidualBlock(last, horizontal_dilation=3),
        )
        self.reducers = nn.ModuleList(nn.Conv2d(coarse, fine, 1) for fine, coarse in steps[::-1])
        self.decoders = nn.ModuleList(create_convolution(fine, fine) for fine, _ in steps[::-1])
        self.head = nn.Sequential(
            create_convolution(first, first), nn.Conv2d(first, 8, 3, padding=1), nn.PixelShuffle(2)
        )
        nn.init.constant_(self.head[1].bias, -2)

    def forward(self, image: Tensor) -> Tensor:
        levels = [self.stem(standardize_image(image))]
        for encoder in self.encoders:
            levels.append(encoder(levels[-1]))
        features = self.context(levels.pop())
        for reducer, decoder in zip(self.reducers, self.decoders, strict=True):
            enlarged = functional.interpolate(reducer(features), scale_factor=2.0)
            features = decoder(enlarged + levels.pop())
        return self.head(features)
