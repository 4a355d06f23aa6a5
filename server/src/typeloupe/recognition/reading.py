"""Stage 2: reads the line's letters, and tells Latin text from other scripts and from no text."""

from dataclasses import dataclass
from itertools import groupby

import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.model_format import ALPHABET, Content
from typeloupe.recognition.models import StripModel, apply_softmax

MIN_OPTION_PROBABILITY = 0.002
MAX_OPTION_COUNT = 3
# A wrong refusal costs the user more than a poor list of matches does.
MIN_REFUSAL_PROBABILITY = 0.6
# How much likelier a word is to be in lower, upper or title case than in any one mixture.
REGULAR_CASE_ODDS = 8.0

CharacterOptions = dict[str, float]  # probability by character, the likeliest first


@dataclass(frozen=True)
class Reading:
    content: Content
    text: str
    options: list[CharacterOptions]  # one entry per character of `text`


class TextReader:
    def __init__(self) -> None:
        self._model = StripModel("reader")

    def read_strip(self, image: NDArray[np.uint8], mask: NDArray[np.float32]) -> Reading:
        frames, contents = map(apply_softmax, self._model.compute_outputs(image, mask))
        is_refused = 1 - contents[Content.LATIN] >= MIN_REFUSAL_PROBABILITY
        content = Content(1 + int(contents[1:].argmax())) if is_refused else Content.LATIN
        return decode_frames(content, frames)


def decode_frames(content: Content, frames: NDArray[np.float32]) -> Reading:
    """Decode CTC probabilities, shaped (frame_count, 1 + len(ALPHABET))."""
    characters = []
    best_classes = frames.argmax(axis=1)
    for best_class, indices in groupby(range(len(frames)), key=lambda index: best_classes[index]):
        if best_class != 0:
            characters.append(_list_options(frames[list(indices), 1:].mean(axis=0)))

    words = [
        list(word)
        for is_space, word in groupby(characters, key=lambda options: next(iter(options)) == " ")
        if not is_space
    ]
    options = [options for word in words for options in ({" ": 1.0}, *word)][1:]
    return Reading(content, " ".join(map(_spell_word, words)), options)


def _list_options(probabilities: NDArray[np.float32]) -> CharacterOptions:
    best, *others = np.argsort(-probabilities)[:MAX_OPTION_COUNT]
    likely = [index for index in others if probabilities[index] >= MIN_OPTION_PROBABILITY]
    return {ALPHABET[index]: float(probabilities[index]) for index in (best, *likely)}


def _spell_word(word: list[CharacterOptions]) -> str:
    """Return the likeliest spelling, given that words seldom mix cases."""

    def get_probability(spelling: str) -> float:
        pairs = zip(word, spelling, strict=False)
        return float(np.prod([options.get(character, 0) for options, character in pairs]))

    greedy = "".join(next(iter(options)) for options in word)
    regular = max(greedy.upper(), greedy.capitalize(), greedy.lower(), key=get_probability)
    is_regular = REGULAR_CASE_ODDS * get_probability(regular) > get_probability(greedy)
    return regular if is_regular and len(regular) == len(greedy) else greedy
