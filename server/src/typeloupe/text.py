"""Rules for text that users type."""

import unicodedata

from fontTools.unicodedata import script

from typeloupe.errors import NonLatinTextError

MAX_TEXT_LENGTH = 200
# ISO 15924 codes: Latin, Common (digits, punctuation, symbols) and Inherited (combining accents).
LATIN_TEXT_SCRIPTS = frozenset({"Latn", "Zyyy", "Zinh"})


def normalize_text(text: str) -> str:
    """Return `text` as one trimmed NFC line, with a space for each control character."""
    line = "".join(
        " " if unicodedata.category(character) == "Cc" else character for character in text
    )
    return unicodedata.normalize("NFC", line).strip()


def require_latin_text(text: str) -> None:
    for character in text:
        if script(character) not in LATIN_TEXT_SCRIPTS:
            raise NonLatinTextError(
                f"typedText contains U+{ord(character):04X}; "
                "only Latin letters and symbols are supported"
            )
