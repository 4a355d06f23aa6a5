"""How likely a font is to be in a photo. The values are small, and only settle near ties."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from typeloupe.catalog.entries import EARLIEST_RELEASE_DATE, RELEASE_DAY_UNIT, SCRIPT_RANK_UNIT

# In log odds.
OTHER_SCRIPT_PRIOR = -0.7  # such a family mostly borrows its Latin letters
PRIORS_BY_RELEASE_YEAR = {2010: 0.4, 2026: -0.4, 2200: 0.0}  # the last is an unknown date
RARE_WEIGHT_PRIOR = -0.3
COMMON_WEIGHTS = (400, 700)


def compute_log_priors(
    precedences: NDArray[np.int32], weights: Sequence[int]
) -> NDArray[np.float32]:
    """Return each font's log odds from its `Family.precedence` and its CSS weight."""
    script_ranks, remainders = np.divmod(precedences, SCRIPT_RANK_UNIT)
    years = EARLIEST_RELEASE_DATE.year + remainders / RELEASE_DAY_UNIT / 365.25
    priors = np.interp(years, list(PRIORS_BY_RELEASE_YEAR), list(PRIORS_BY_RELEASE_YEAR.values()))
    priors += OTHER_SCRIPT_PRIOR * script_ranks
    priors += RARE_WEIGHT_PRIOR * ~np.isin(weights, COMMON_WEIGHTS)
    return np.asarray(priors, np.float32)
