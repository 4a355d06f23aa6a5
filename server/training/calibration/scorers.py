"""The two scorers, and the loss that makes their outputs comparable log odds."""

from collections.abc import Callable
from dataclasses import dataclass

import torch
from torch import Tensor, nn
from torch.nn import functional
from torch.nn.utils.rnn import pad_sequence

from training.calibration.examples import Example
from training.calibration.layers import Standardizer, minimize_loss
from typeloupe.recognition.evidence import CROP_FEATURE_COUNT

HIDDEN_SIZE = 6
WEIGHT_PENALTY = 1e-4
# Two fonts share one crop's noise, so a small difference between them says more than their level.
PRESENCE_TEMPERATURE = 2.5
MISLEADING_CROP_SHARE = 0.02  # bounds the loss of a crop that no scorer could get right
RANKING_WEIGHT = 4.0  # naming the right font matters more than knowing when it is absent
IMPOSSIBLE_LOG_ODDS = -1e4


class MonotonicScorer(nn.Module):
    """Log odds that never rise with a measure of mismatch, also outside the training range."""

    def __init__(self, examples: Tensor) -> None:
        super().__init__()
        self.feature_count = examples.shape[1]
        self.standardizer = Standardizer(examples)
        self.crop_layer = nn.Linear(CROP_FEATURE_COUNT, HIDDEN_SIZE + 1)
        self.mismatch_weights = nn.Parameter(
            torch.randn(self.feature_count - CROP_FEATURE_COUNT, HIDDEN_SIZE + 1) - 2
        )
        self.output_weights = nn.Parameter(torch.zeros(HIDDEN_SIZE, 1))

    def forward(self, features: Tensor) -> Tensor:
        features = self.standardizer(features)
        sums = self.crop_layer(features[..., :CROP_FEATURE_COUNT])
        sums = sums - features[..., CROP_FEATURE_COUNT:] @ functional.softplus(
            self.mismatch_weights
        )
        return sums[..., :1] + sums[..., 1:].tanh() @ functional.softplus(self.output_weights)

    def compute_penalty(self) -> Tensor:
        positive = map(functional.softplus, (self.mismatch_weights, self.output_weights))
        return WEIGHT_PENALTY * sum(
            weights.square().sum() for weights in (*positive, self.crop_layer.weight)
        )

    def shift_output(self, offset: float) -> None:
        self.crop_layer.bias.data[0] += offset


@dataclass(frozen=True)
class Rankings:
    """All crops' candidates, padded to one length. Tensors are (crop, candidate, ...)."""

    coarse_features: Tensor
    final_features: Tensor
    is_candidate: Tensor
    is_finalist: Tensor
    is_correct: Tensor


def stack_rankings(rankings: list[list[Example]]) -> Rankings:
    no_features = [0.0] * max(
        len(example.final_features) for ranking in rankings for example in ranking
    )

    def stack_values(get_value: Callable[[Example], object]) -> Tensor:
        rows = [torch.tensor([get_value(example) for example in ranking]) for ranking in rankings]
        return pad_sequence(rows, batch_first=True)

    return Rankings(
        coarse_features=stack_values(lambda example: example.coarse_features).float(),
        final_features=stack_values(lambda example: example.final_features or no_features).float(),
        is_candidate=stack_values(lambda _: True),
        is_finalist=stack_values(lambda example: bool(example.final_features)),
        is_correct=stack_values(lambda example: example.is_correct),
    )


class ScorerPair(nn.Module):
    def __init__(self, rankings: Rankings) -> None:
        super().__init__()
        self.coarse = MonotonicScorer(rankings.coarse_features[rankings.is_finalist])
        self.final = MonotonicScorer(rankings.final_features[rankings.is_finalist])

    def forward(self, rankings: Rankings) -> tuple[Tensor, Tensor]:
        """Return every candidate's log odds before and after the finalists are examined."""
        coarse = self.coarse(rankings.coarse_features)[..., 0].where(
            rankings.is_candidate, IMPOSSIBLE_LOG_ODDS
        )
        return coarse, self.final(rankings.final_features)[..., 0].where(
            rankings.is_finalist, coarse
        )


def fit_scorers(rankings: Rankings) -> ScorerPair:
    torch.manual_seed(0)
    scorers = ScorerPair(rankings)

    def compute_loss() -> Tensor:
        losses = [
            _compute_choice_loss(log_odds, rankings.is_correct) for log_odds in scorers(rankings)
        ]
        return sum(losses) + scorers.coarse.compute_penalty() + scorers.final.compute_penalty()

    minimize_loss(scorers, compute_loss)
    return scorers


def _compute_choice_loss(log_odds: Tensor, is_correct: Tensor) -> Tensor:
    """Cross-entropy of whether the font is a candidate, plus that of which candidate it is."""
    total = log_odds.logsumexp(dim=1)
    correct = log_odds.where(is_correct, IMPOSSIBLE_LOG_ODDS).logsumexp(dim=1)
    is_found = is_correct.any(dim=1)
    presence_loss = functional.binary_cross_entropy_with_logits(
        total / PRESENCE_TEMPERATURE, is_found.float()
    )
    ranking_loss = -((correct - total).exp() + MISLEADING_CROP_SHARE).log()[is_found].mean()
    return presence_loss + RANKING_WEIGHT * ranking_loss
