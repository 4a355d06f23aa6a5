"""The fonts, words and textures that samples are generated from."""

import json
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from typeloupe.rendering.fonts import FontSource

MANIFEST_NAME = "corpus.json"


@dataclass(frozen=True)
class CorpusFont:
    """One style of a catalog family: a class of the embedder."""

    source: FontSource
    family: str
    weight: int
    is_italic: bool
    style_tags: list[str]
    is_held_out: bool  # never trained on, so that accuracy on unseen families can be measured


@dataclass(frozen=True)
class Corpus:
    fonts: list[CorpusFont]
    fonts_by_script: dict[str, list[FontSource]]  # keyed by ISO 15924 code; no Latin entry
    english_words: list[list[str]]  # grouped by length
    words_by_script: dict[str, list[str]]
    textures: list[NDArray[np.uint8]]  # RGB photographs


def load_corpus(directory: Path) -> Corpus:
    manifest = json.loads((directory / MANIFEST_NAME).read_text(encoding="utf-8"))
    fonts = []
    for record in manifest["fonts"]:
        source = FontSource(directory / record.pop("file"), tuple(record.pop("axes").items()))
        fonts.append(CorpusFont(source=source, **record))
    return Corpus(
        fonts=fonts,
        fonts_by_script={
            script: [FontSource(directory / file) for file in files]
            for script, files in manifest["fonts_by_script"].items()
        },
        english_words=manifest["english_words"],
        words_by_script=manifest["words_by_script"],
        textures=[np.array(Image.open(directory / file)) for file in manifest["textures"]],
    )
