"""A network that maps any text in one font to about the same vector."""

from torch import Tensor, nn
from torch.nn import functional

from training.networks.layers import create_mask_encoder
from typeloupe.recognition.model_format import STYLE_TAGS
from typeloupe.recognition.types import EMBEDDING_SHAPE

CHANNELS = (24, 64, 128, 256, 512)


class Embedder(nn.Module):
    """Maps a half-size mask to a unit vector, and a logit per style tag."""

    def __init__(self) -> None:
        super().__init__()
        self.encoder = create_mask_encoder(*CHANNELS)
        self.embedding = nn.Linear(CHANNELS[-1], EMBEDDING_SHAPE[1], bias=False)
        self.style_tags = nn.Linear(CHANNELS[-1], len(STYLE_TAGS))

    def forward(self, mask: Tensor) -> tuple[Tensor, Tensor]:
        features = self.encoder(mask)
        return functional.normalize(self.embedding(features)), self.style_tags(features)
