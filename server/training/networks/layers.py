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


def join_inputs(image: Tensor, mask: Tensor) -> Tensor:
    """The image stays an input, so that a wrong mask can be overruled."""
    return torch.cat([standardize_image(image), 3 * mask], dim=1)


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
