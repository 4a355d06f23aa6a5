"""The vocabulary of family and style names."""

import re
import unicodedata

REGULAR_WEIGHT = 400
NORMAL_WIDTH_PERCENT = 100.0

WEIGHT_NAMES = {
    100: "Thin",
    200: "ExtraLight",
    300: "Light",
    400: "Regular",
    500: "Medium",
    600: "SemiBold",
    700: "Bold",
    800: "ExtraBold",
    900: "Black",
    1000: "ExtraBlack",
}
WIDTH_NAMES = {
    25.0: "SuperCondensed",
    50.0: "UltraCondensed",
    62.5: "ExtraCondensed",
    75.0: "Condensed",
    87.5: "SemiCondensed",
    100.0: "",
    112.5: "SemiExpanded",
    125.0: "Expanded",
    150.0: "ExtraExpanded",
    200.0: "UltraExpanded",
}
_WEIGHTS_BY_KEYWORD = {name.lower(): weight for weight, name in WEIGHT_NAMES.items()} | {
    "hairline": 100,
    "ultralight": 200,
    "semilight": 350,
    "book": 400,
    "demibold": 600,
    "ultrabold": 800,
    "heavy": 800,
}


def normalize_name(name: str) -> str:
    """Return the form in which names are compared, so that "Semi Bold" equals "SemiBold".

    Font ids derive from this form: changing it changes the ids of future imports.
    """
    return re.sub(r"[\s_.,-]", "", unicodedata.normalize("NFKC", name).casefold())


def compose_style_name(weight: int, is_italic: bool, qualifier: str = "") -> str:
    """Return a name such as "Condensed Bold Italic", where "Condensed" is the `qualifier`."""
    named_weight = min(WEIGHT_NAMES, key=lambda candidate: abs(candidate - weight))
    words = [qualifier]
    if named_weight != REGULAR_WEIGHT:
        words.append(WEIGHT_NAMES[named_weight])
    if is_italic:
        words.append("Italic")
    return " ".join(filter(None, words)) or WEIGHT_NAMES[REGULAR_WEIGHT]


def parse_weight(style_name: str) -> int | None:
    """Return the CSS weight that `style_name` names, or None if it names none."""
    keywords = [keyword for keyword in _WEIGHTS_BY_KEYWORD if keyword in normalize_name(style_name)]
    return _WEIGHTS_BY_KEYWORD[max(keywords, key=len)] if keywords else None


def is_italic_name(style_name: str) -> bool:
    return re.search("italic|oblique|slanted", style_name, re.IGNORECASE) is not None


def _split_words(name: str) -> list[str]:
    """Split `name` at spaces, but keep a compound such as "Semi Bold" as one word."""
    return re.split(r"(?i)(?<!semi)(?<!demi)(?<!extra)(?<!ultra) ", name)


def extract_qualifier(style_name: str) -> str:
    """Return the words that name neither weight nor slope: "Narrow" for "Narrow Semi Bold"."""
    words = _split_words(style_name)
    return " ".join(word for word in words if not (parse_weight(word) or is_italic_name(word)))


def move_weight_to_style(family_name: str, style_name: str) -> tuple[str, str]:
    """Turn the four-style naming ("Lato Light", "Italic") into ("Lato", "Light Italic")."""
    *family_words, last_word = _split_words(family_name)
    if not family_words or normalize_name(last_word) not in _WEIGHTS_BY_KEYWORD:
        return family_name, style_name
    style_words = [word for word in _split_words(style_name) if word not in ("Regular", last_word)]
    return " ".join(family_words), " ".join([last_word, *style_words])
