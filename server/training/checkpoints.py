"""Saves and restores the networks' weights, one file each."""

from pathlib import Path

import torch
from torch import nn


def save_weights(networks: nn.ModuleDict, directory: Path) -> None:
    """Parameters are saved in half precision, as they are served."""
    for name, network in networks.items():
        halved = {key: value.detach().half() for key, value in network.named_parameters()}
        partial_path = directory / "weights.partial"
        torch.save(network.state_dict() | halved, partial_path)
        partial_path.replace(directory / f"{name}.pt")


def load_weights(network: nn.Module, path: Path) -> None:
    network.load_state_dict(torch.load(path, map_location="cpu"))
