"""In a small-caps or unicase font, a letter's look does not tell which case was typed."""

import re
import string

from rapidfuzz.distance import Levenshtein

# Only ASCII letters change, so that a text keeps its length.
LOWER_CASE = str.maketrans(string.ascii_uppercase, string.ascii_lowercase)
UPPER_CASE = str.maketrans(string.ascii_lowercase, string.ascii_uppercase)


def list_case_variants(text: str) -> list[str]:
    """Return `text` and, if a capital stands inside a word, the usual ways to type it."""
    if not re.search(r"\w[A-Z]", text):
        return [text]
    lower = text.translate(LOWER_CASE)
    title, sentence = (
        re.sub(pattern, lambda match: match[0].upper(), lower)
        for pattern in (r"(?<!\S)[a-z]", r"^[a-z]")
    )
    return list(dict.fromkeys([text, text.translate(UPPER_CASE), title, sentence, lower]))


def copy_case(model_text: str, text: str) -> str:
    """Return `text` with the case of `model_text`, wherever the two have the same letters."""
    characters = list(text)
    edits = Levenshtein.editops(model_text.translate(LOWER_CASE), text.translate(LOWER_CASE))
    for block in edits.as_matching_blocks():
        characters[block.b : block.b + block.size] = model_text[block.a : block.a + block.size]
    return "".join(characters)
