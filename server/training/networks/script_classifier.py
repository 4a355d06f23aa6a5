"""A network that tells Latin text from other scripts."""

from torch import nn

from training.networks.layers import create_mask_encoder

CHANNELS = (16, 32, 64, 96, 192)


class ScriptClassifier(nn.Sequential):
    """Maps a half-size mask to the log odds that its script is not Latin."""

    def __init__(self) -> None:
        super().__init__(create_mask_encoder(*CHANNELS), nn.Linear(CHANNELS[-1], 1))
