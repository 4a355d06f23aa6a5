"""Building blocks of the calibrated models."""

from collections.abc import Callable

import torch
from torch import Tensor, nn

STEP_COUNT = 600


class Standardizer(nn.Module):
    """Gives each feature the zero mean and unit variance that it has in `examples`."""

    def __init__(self, examples: Tensor) -> None:
        super().__init__()
        self.register_buffer("means", examples.mean(dim=0))
        self.register_buffer("deviations", examples.std(dim=0))

    def forward(self, features: Tensor) -> Tensor:
        return (features - self.means) / self.deviations


def minimize_loss(network: nn.Module, compute_loss: Callable[[], Tensor]) -> None:
    optimizer = torch.optim.Adam(network.parameters(), lr=0.1)
    schedule = torch.optim.lr_scheduler.CosineAnnealingLR(optimizer, STEP_COUNT)
    for _ in range(STEP_COUNT):
        optimizer.zero_grad()
        compute_loss().backward()
        optimizer.step()
        schedule.step()
