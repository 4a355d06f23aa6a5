"""Runs a batch through the networks and measures their errors."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.batches import Batch
from training.synthesis.samples import NO_LABEL
from typeloupe.recognition.model_format import Content

TRUE_MASK_SHARE = 0.1  # of samples shown as the indexer shows a font: black on white, exact mask
TEXT_PIXEL_WEIGHT = 3  # extra weight of pixels beside a stroke, where letterforms differ


def run_networks(networks: nn.ModuleDict, planes: Tensor, straightened_count: int) -> Batch:
    """Return the segmenter's losses and the other networks' outputs for (batch, H, W, 5) bytes."""
    image, true_mask, true_baseline = (planes.permute(0, 3, 1, 2) / 255).split([3, 1, 1], dim=1)
    # A reused sample gets other colors.
    image = torch.where(_select_samples(image, 0.5), image.flip(1), image)
    image = torch.where(_select_samples(image, 0.25), 1 - image, image)
    with torch.autocast("cuda", torch.bfloat16, enabled=planes.is_cuda):
        logits = networks["segmenter"](image.contiguous(memory_format=torch.channels_last))
        mask_logits, baseline_logits = logits.float().split(1, dim=1)

        is_clean = _select_samples(image, TRUE_MASK_SHARE)
        shown_image = torch.where(is_clean, 1 - true_mask, image)[:straightened_count]
        shown_mask = torch.where(is_clean, true_mask, mask_logits.detach().sigmoid())
        shown_mask = shown_mask[:straightened_count]
        characters, content = networks["reader"](shown_image, shown_mask)
        embedding, style_tags = networks["embedder"](shown_image, shown_mask)

    pixel_weights = 1 + TEXT_PIXEL_WEIGHT * functional.max_pool2d(true_mask, 3, 1, 1)
    return {
        "mask_loss": functional.binary_cross_entropy_with_logits(
            mask_logits, true_mask, pixel_weights
        ),
        "baseline_loss": functional.binary_cross_entropy_with_logits(
            baseline_logits, true_baseline
        ),
        "characters": characters.float().log_softmax(dim=2),
        "content": content.float(),
        "embedding": embedding,
        "style_tags": style_tags.float(),
    }


def compute_losses(networks: nn.ModuleDict, outputs: Batch, batch: Batch) -> Batch:
    log_probabilities = outputs["characters"].transpose(0, 1)
    frame_count, sample_count, _ = log_probabilities.shape
    text_losses = functional.ctc_loss(
        log_probabilities,
        batch["text"],
        torch.full((sample_count,), frame_count),
        batch["text_length"],
        reduction="none",
        zero_infinity=True,
    )
    has_font = (batch["font_index"] != NO_LABEL).float()[:, None]
    return {
        "mask": outputs["mask_loss"],
        "baseline": outputs["baseline_loss"],
        "text": (text_losses * (batch["content"] != Content.OTHER_SCRIPT)).mean() / 4,
        "content": functional.cross_entropy(outputs["content"], batch["content"]),
        "font": functional.cross_entropy(
            networks["classifier"](outputs["embedding"]), batch["font_index"]
        ),
        "style_tags": functional.binary_cross_entropy_with_logits(
            outputs["style_tags"], batch["style_tags"], has_font
        ),
    }


def _select_samples(batch: Tensor, share: float) -> Tensor:
    return torch.rand(len(batch), 1, 1, 1, device=batch.device) < share
