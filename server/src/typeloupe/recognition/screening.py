"""Tells Latin text from other scripts, and from pictures without text."""

import math
from enum import IntEnum
from statistics import mean

from typeloupe.recognition.models import Model, apply_softmax
from typeloupe.recognition.reading import Reading
from typeloupe.recognition.segmentation import TextLine

# A wrong refusal costs the user more than a poor list of matches does.
MIN_REFUSAL_PROBABILITY = 0.7
MIN_TYPED_REFUSAL_PROBABILITY = 0.99  # the user has seen Latin letters
MIN_OTHER_SCRIPT_PROBABILITY = 0.5  # in doubt, "no match" misleads less than naming a cause


class Content(IntEnum):
    LATIN = 0
    OTHER_SCRIPT = 1
    NO_TEXT = 2


class ContentScreener:
    def __init__(self) -> None:
        self._script_classifier = Model("script_classifier")
        self._screener = Model("screener")

    def classify_content(self, line: TextLine, reading: Reading, typed_text: str) -> Content:
        features = describe_content(self._script_classifier, line, reading)
        latin, other_script, _ = apply_softmax(self._screener.run_on_features(features))
        threshold = MIN_TYPED_REFUSAL_PROBABILITY if typed_text else MIN_REFUSAL_PROBABILITY
        if 1 - latin < threshold:
            return Content.LATIN
        return (
            Content.OTHER_SCRIPT if other_script > MIN_OTHER_SCRIPT_PROBABILITY else Content.NO_TEXT
        )


def describe_content(script_classifier: Model, line: TextLine, reading: Reading) -> list[float]:
    """Return the screener's features. The reader takes Cyrillic for Latin, but less confidently."""
    return [
        script_classifier.run_on_mask(line.mask)[0].item(),
        math.log(0.003 + reading.other_script_share),
        reading.other_script_share,
        math.log(1.003 - mean(reading.confidences)),
        math.log(1.003 - min(reading.confidences)),
        math.log(1 + min(8, sum(map(str.isalnum, reading.text)))),
        float((line.mask**2).sum() / line.mask.sum()),  # near 1 for a decisive mask
        line.baseline_confidence,
    ]
