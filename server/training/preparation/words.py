"""Collects words in English and in every script that gettext catalogs cover."""

import random
import re
import unicodedata
from collections import Counter, defaultdict
from pathlib import Path

from fontTools.unicodedata import script as get_script

from training.synthesis.text import ALPHABET

CATALOG_NAMES = ("glib20.mo", "gtk30.mo", "coreutils.mo", "iso_3166-1.mo")
MAX_WORD_LENGTH = 12
MAX_CHARACTERS_PER_SCRIPT = 400
MAX_WORDS_PER_SCRIPT = {"Latn": 60_000, "Cyrl": 20_000}
DEFAULT_MAX_WORDS = 3000
MIN_WORDS_PER_SCRIPT = 500
JAPANESE_SCRIPTS = {"Hira": "Hani", "Kana": "Hani"}


def read_english_words(word_list_path: Path) -> list[list[str]]:
    """Return lower-case words grouped by length, so that short words can be drawn as often."""
    words_by_length = defaultdict(list)
    for word in sorted(set(word_list_path.read_text(encoding="utf-8").lower().split())):
        if word.isalpha():
            words_by_length[min(max(len(word), 2), 10)].append(word)
    return list(words_by_length.values())


def read_words_by_script(locale_directory: Path) -> dict[str, list[str]]:
    words = set()
    for name in CATALOG_NAMES:
        for path in locale_directory.glob(f"*/LC_MESSAGES/{name}"):
            text = path.read_text(encoding="utf-8", errors="ignore")
            words.update(
                re.split(r"[\s\x00-\x40、。，]+", unicodedata.normalize("NFC", text).lower())
            )

    words_by_script = defaultdict(list)
    for word in sorted(words):
        scripts = {JAPANESE_SCRIPTS.get(script, script) for script in map(get_script, word)}
        if len(scripts) == 1 and 3 <= len(word) <= MAX_WORD_LENGTH and not word.isascii():
            words_by_script[scripts.pop()].append(word)
    selected = {script: _select_words(script, words) for script, words in words_by_script.items()}
    return {
        script: words for script, words in selected.items() if len(words) >= MIN_WORDS_PER_SCRIPT
    }


def _select_words(script: str, words: list[str]) -> list[str]:
    """Keep words made of the script's common characters, which most of its fonts draw."""
    counts = Counter("".join(words))
    min_count = counts.total() / (200 if script == "Cyrl" else 2000)
    common = {
        character
        for character, count in counts.most_common(MAX_CHARACTERS_PER_SCRIPT)
        if count >= min_count
    }
    characters = set(ALPHABET) if script == "Latn" else common
    selected = [word for word in words if characters.issuperset(word)]
    random.Random(0).shuffle(selected)
    return selected[: MAX_WORDS_PER_SCRIPT.get(script, DEFAULT_MAX_WORDS)]
