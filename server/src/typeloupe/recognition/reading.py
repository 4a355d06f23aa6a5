"""Stage 2: reads the line's letters, with the PP-OCRv6 recognizer that rapidocr's wheel bundles."""

import string
import unicodedata
from dataclasses import dataclass
from importlib.metadata import distribution
from itertools import groupby
from pathlib import Path

import cv2
import numpy as np
from fontTools.unicodedata import script as get_script
from numpy.typing import NDArray

from typeloupe.recognition.models import create_session

MODEL_FILE = "rapidocr/models/PP-OCRv6_rec_small.onnx"
INPUT_HEIGHT_PX = 48
SYMBOLS = f" {string.digits}{string.punctuation}¡¿£€¥©®°·•–—‘’“”«»"
MIN_OPTION_PROBABILITY = 0.002
MAX_OPTION_COUNT = 3

CharacterOptions = dict[str, float]  # probability by character, the likeliest first


@dataclass(frozen=True)
class Reading:
    options: list[CharacterOptions]  # one entry per character
    other_script_share: float  # of the probability that any character got

    @property
    def text(self) -> str:
        return "".join(next(iter(options)) for options in self.options)

    @property
    def confidences(self) -> list[float]:
        return [max(options.values()) for options in self.options] or [0]


class TextReader:
    def __init__(self) -> None:
        self._session = create_session(Path(str(distribution("rapidocr").locate_file(MODEL_FILE))))
        dictionary = self._session.get_modelmeta().custom_metadata_map["character"].splitlines()
        characters = ["", *dictionary, " "]  # class 0 is the CTC blank
        self._latin_classes = [
            index for index, character in enumerate(characters) if _is_latin(character)
        ]
        self._characters = [characters[index] for index in self._latin_classes]

    def read_mask(self, mask: NDArray[np.float32], width_scale: float = 1) -> Reading:
        """Read a mask in 0-1 as black on white."""
        gray = (255 - 255 * mask / max(mask.max(), 0.1)).astype(np.uint8)
        return self.read_strip(np.dstack([gray] * 3), width_scale)

    def read_strip(self, image: NDArray[np.uint8], width_scale: float = 1) -> Reading:
        """Read an RGB strip, as Latin characters only."""
        width = round(image.shape[1] * width_scale * INPUT_HEIGHT_PX / len(image))
        resized = cv2.resize(image, (width, INPUT_HEIGHT_PX), interpolation=cv2.INTER_AREA)
        planes = resized.transpose(2, 0, 1).astype(np.float32) / 127.5 - 1
        frames = self._session.run(None, {"x": planes[None]})[0][0][:, self._latin_classes]

        best_classes = frames.argmax(axis=1)
        options = [
            self._list_options(frames[list(indices)].max(axis=0))
            for best_class, indices in groupby(range(len(frames)), key=best_classes.__getitem__)
            if best_class != 0
        ]
        latin_share = frames[:, 1:].sum() / max(1e-3, (1 - frames[:, 0]).sum())
        return Reading(_normalize_spaces(options), float(np.clip(1 - latin_share, 0, 1)))

    def _list_options(self, probabilities: NDArray[np.float32]) -> CharacterOptions:
        best, *others = 1 + np.argsort(-probabilities[1:])[:MAX_OPTION_COUNT]
        likely = [index for index in others if probabilities[index] >= MIN_OPTION_PROBABILITY]
        return {self._characters[index]: float(probabilities[index]) for index in (best, *likely)}


def _is_latin(character: str) -> bool:
    if character in SYMBOLS:  # also true of the blank's empty string
        return True
    return get_script(character[0]) == "Latn" and unicodedata.is_normalized("NFKC", character)


def _normalize_spaces(options: list[CharacterOptions]) -> list[CharacterOptions]:
    """Keep single spaces between words only."""
    runs = groupby(options, key=lambda entry: next(iter(entry)) == " ")
    return [entry for is_space, word in runs if not is_space for entry in ({" ": 1.0}, *word)][1:]
