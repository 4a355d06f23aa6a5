"""Muon for the convolution kernels, and AdamW for every other parameter."""

import torch
from torch import Tensor, nn

LEARNING_RATE = 2e-3
WEIGHT_DECAY = 0.05
MOMENTUM = 0.95
UPDATE_RMS = 0.2  # about AdamW's, so that both take one learning rate
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 5


def orthogonalize_matrices(matrices: Tensor) -> Tensor:
    """Bring the singular values of (count, rows, columns) matrices near 1."""
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    result = matrices / (matrices.norm(dim=(1, 2), keepdim=True) + 1e-12)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = result @ result.mT
        polynomial = torch.baddbmm(gram, gram, gram, beta=cubic, alpha=quintic)
        result = torch.baddbmm(result, polynomial, result, beta=linear)
    return result


class KernelMuon(torch.optim.Optimizer):
    """Muon for four-dimensional kernels, which `torch.optim.Muon` does not take."""

    def __init__(self, kernels: list[Tensor]) -> None:
        super().__init__(kernels, {"lr": LEARNING_RATE})
        # Kernels of one shape are updated as one stack, which needs fewer calls.
        shapes = {kernel.shape for kernel in kernels}
        self._groups = [[kernel for kernel in kernels if kernel.shape == shape] for shape in shapes]
        self._momenta = [torch.zeros_like(torch.stack(group).flatten(2)) for group in self._groups]

    @torch.no_grad()
    def step(self) -> None:
        rate = self.param_groups[0]["lr"]
        for kernels, momentum in zip(self._groups, self._momenta, strict=True):
            gradients = torch.stack([kernel.grad for kernel in kernels]).flatten(2)
            momentum.lerp_(gradients, 1 - MOMENTUM)
            updates = orthogonalize_matrices(gradients.lerp(momentum, MOMENTUM))
            step_size = rate * UPDATE_RMS * max(updates.shape[1:]) ** 0.5
            for kernel, update in zip(kernels, updates, strict=True):
                kernel.mul_(1 - rate * WEIGHT_DECAY).sub_(update.view_as(kernel), alpha=step_size)


def create_optimizers(networks: nn.Module) -> list[torch.optim.Optimizer]:
    kernels: list[Tensor] = []
    others: list[Tensor] = []
    for parameter in networks.parameters():
        if parameter.requires_grad:
            is_hidden_kernel = parameter.ndim == 4 and min(parameter.shape[:2]) > 8
            (kernels if is_hidden_kernel else others).append(parameter)
    adamw = torch.optim.AdamW(others, LEARNING_RATE, (0.9, 0.98), weight_decay=0.01, foreach=True)
    return [KernelMuon(kernels), adamw]
