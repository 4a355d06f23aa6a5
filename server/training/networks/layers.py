"""Building blocks that the networks share."""

import torch
from torch import Tensor, nn

MIN_DEVIATION = 0.03  # keeps the noise of a blank picture from being amplified


def standardize_image(image: Tensor) -> Tensor:
    """Give each (3, height, width) image in 0-1 zero mean and about unit contrast."""
    centered = image - image.mean(dim=(2, 3), keepdim=True)
    return centered / (
        (centered * centered).mean(dim=(1, 2, 3), keepdim=True).sqrt() + MIN_DEVIATION
    )


def create_convolution(
    input_channels: int,
    output_channels: int,
    stride: int | tuple[int, int] = 1,
    kernel_size: tuple[int, int] = (3, 3),
    horizontal_dilation: int = 1,
) -> nn.Sequential:
    padding = ((kernel_size[0] - 1) // 2, horizontal_dilation * ((kernel_size[1] - 1) // 2))
    dilation = (1, horizontal_dilation)
    return nn.Sequential(
        nn.Conv2d(
            input_channels, output_channels, kernel_size, stride, padding, dilation, bias=False
        ),
        nn.BatchNorm2d(output_channels),
        nn.ReLU(),
    )


class ResidualBlock(nn.Module):
    def __init__(
        self, channels: int, kernel_size: tuple[int, int] = (3, 3), horizontal_dilation: int = 1
    ) -> None:
        super().__init__()
        self.first = create_convolution(channels, channels, 1, kernel_size, horizontal_dilation)
        self.second = create_convolution(channels, channels, 1, kernel_size)[:2]
        nn.init.constant_(self.second[1].weight, 0.2)

    def forward(self, features: Tensor) -> Tensor:
        return torch.relu(features + self.second(self.first(features)))


class LineContext(nn.Module):
    """Adds a summary of the whole line, such as its colors or its style, to every position."""

    def __init__(self, channels: int) -> None:
        super().__init__()
        self.projection = nn.Conv2d(channels, channels, 1)

    def forward(self, features: Tensor) -> Tensor:
        return features + self.projection(features.mean(dim=(2, 3), keepdim=True))


class AttentionPooling(nn.Module):
    """Averages (batch, channels, height, width) over the positions that carry evidence."""

    def __init__(self, channels: int) -> None:
        super().__init__()
        self.attention = nn.Conv2d(channels, 1, 1)

    def forward(self, features: Tensor) -> Tensor:
        weights = self.attention(features).flatten(2).softmax(dim=2)
        return (features.flatten(2) * weights).sum(dim=2)


def create_mask_encoder(
    stem: int, first: int, second: int, third: int, pooled: int
) -> nn.Sequential:
    """Return layers with these channel counts that map a mask of any width to `pooled` features."""
    return nn.Sequential(
        create_convolution(1, stem, 2, (4, 4)),
        create_convolution(stem, first, 2),
        create_convolution(first, first),
        create_convolution(first, second, 2),
        create_convolution(second, second),
        create_convolution(second, third, 2),
        create_convolution(third, pooled, kernel_size=(1, 1)),
        AttentionPooling(pooled),
        nn.BatchNorm1d(pooled),
    )
