"""Copies fonts into the corpus, reduced to the characters that samples use."""

import io
import random
import zlib
from collections import defaultdict
from contextlib import suppress
from pathlib import Path
from typing import Any

import uharfbuzz as hb
from fontTools.ttLib import woff2

from training.synthesis.text import ALPHABET
from training.synthesis.typesetting import OPTIONAL_FEATURES
from typeloupe.catalog.sources.google import list_google_fonts
from typeloupe.recognition.model_format import STYLE_TAGS
from typeloupe.rendering.fonts import load_face

HELD_OUT_FAMILY_PERCENT = 5
MAX_FONTS_PER_DIRECTORY = {"Cyrl": 4, "Grek": 2, "Hani": 5, "Hang": 5}
DEFAULT_MAX_FONTS_PER_DIRECTORY = 20
MIN_CHARACTER_COVERAGE = 0.75
ASCII_CHARACTERS = "".join(filter(str.isascii, ALPHABET))


def copy_catalog_fonts(google_directory: Path, output_directory: Path) -> list[dict[str, Any]]:
    """Return a manifest record for every style of every family that draws Latin letters."""
    records = []
    for entry in list_google_fonts(google_directory).entries:
        file_name = f"{entry.file.content_hash[:16]}.ttf"
        if not (output_directory / file_name).exists():
            _write_subset(load_face(entry.file.path), ALPHABET, output_directory / file_name)
        family = entry.family
        records.append(
            {
                "file": file_name,
                "axes": dict(entry.style.axis_values),
                "family": family.name,
                "weight": entry.style.weight,
                "is_italic": entry.style.is_italic,
                "style_tags": [tag for tag in STYLE_TAGS if tag in family.style_tags],
                "is_held_out": zlib.crc32(family.name.encode()) % 100 < HELD_OUT_FAMILY_PERCENT,
            }
        )
    return records


def copy_multiscript_fonts(
    font_paths: list[Path], words_by_script: dict[str, list[str]], output_directory: Path
) -> dict[str, list[str]]:
    """Return file names by script. Each directory, usually a family, gives a few fonts at most."""
    characters_by_script = {
        script: "".join(set("".join(words) + "".join(words).upper()))
        for script, words in words_by_script.items()
        if script != "Latn"
    }
    file_names: dict[str, list[str]] = defaultdict(list)
    counts: dict[tuple[str, Path], int] = defaultdict(int)
    for path in random.Random(0).sample(font_paths, len(font_paths)):
        face = _open_face(path)
        drawn = set(map(chr, face.unicodes))
        for script, characters in characters_by_script.items():
            limit = MAX_FONTS_PER_DIRECTORY.get(script, DEFAULT_MAX_FONTS_PER_DIRECTORY)
            coverage = len(drawn.intersection(characters)) / len(characters)
            if coverage >= MIN_CHARACTER_COVERAGE and counts[script, path.parent] < limit:
                counts[script, path.parent] += 1
                file_name = f"{script}-{len(file_names[script])}.ttf"
                latin = ASCII_CHARACTERS if characters != characters.lower() else " "
                with suppress(RuntimeError):  # HarfBuzz cannot subset a malformed font
                    _write_subset(face, characters + latin, output_directory / file_name)
                    file_names[script].append(file_name)
    return file_names


def _open_face(path: Path) -> hb.Face:
    if path.suffix != ".woff2":
        return load_face(path)
    decompressed = io.BytesIO()
    woff2.decompress(path, decompressed)
    return hb.Face(decompressed.getvalue())


def _write_subset(face: hb.Face, characters: str, output_path: Path) -> None:
    subset_input = hb.SubsetInput()
    subset_input.unicode_set.update(map(ord, characters))
    subset_input.layout_feature_tag_set.update(
        int.from_bytes(tag.encode()) for tag in OPTIONAL_FEATURES
    )
    subset_input.flags = hb.SubsetFlags.NO_HINTING
    output_path.write_bytes(hb.subset(face, subset_input).blob.data)
