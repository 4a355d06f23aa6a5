"""Makes up lines of text like those on signs, posters and screens."""

import string
import unicodedata

import uharfbuzz as hb

from training.corpus import Corpus
from training.synthesis.randomness import Randomness

ACCENTED_LETTERS = "àáâãäåāăąæçćčďđèéêëēėęěğìíîïīłľñńňòóôõöøőœřśşšșťțùúûüūůűýźżž"
SYMBOLS = " !\"#$%&'()*+,-./:;<=>?@[]_|¡¿£€¥©®°·•–‘’“”«»"
ALPHABET = (
    string.ascii_letters
    + string.digits
    + SYMBOLS
    + ACCENTED_LETTERS
    + ACCENTED_LETTERS.upper()
    + "ßıİ"
)

# Each 0 stands for a random digit.
NUMBER_PATTERNS = [
    "0",
    "00",
    "000",
    "0000",
    "0000",
    "00000",
    "000 0000",
    "00:00",
    "0:00",
    "00:00:00",
    "0:00 PM",
    "0:00 am",
    "$0.00",
    "$00,000",
    "00.00",
    "€00",
    "00,00 €",
    "£0.00",
    "¥000",
    "00%",
    "+0.00%",
    "-00%",
    "00°C",
    "00°",
    "00/00/00",
    "0000-00-00",
    "(0)",
    "#00",
    "No. 0",
    "0–00",
    "00 km",
]
PUNCTUATION_PATTERNS = [
    "{},",
    "{},",
    "{},",
    "{}.",
    "{}.",
    "{}.",
    "{}!",
    "{}?",
    "{}:",
    "{};",
    "{}'s",
    "{}’s",
    "{} &",
    "{} &",
    "{} -",
    "{} –",
    "({})",
    "“{}”",
    "‘{}’",
    '"{}"',
    "{} •",
    "{} ·",
    "{} /",
    "{} +",
    "@{}",
    "#{}",
    "{}.com",
    "{}®",
    "© {}",
    "¡{}!",
    "¿{}?",
    "«{}»",
    "[{}]",
    "{}*",
]


def generate_latin_text(randomness: Randomness, corpus: Corpus, word_count: int) -> str:
    kind = randomness.choices(["words", "numbers", "characters", "alphabet"], [86, 7, 5, 2])[0]
    if kind == "numbers":
        return " ".join(_generate_number(randomness) for _ in range(word_count))
    if kind == "characters":
        characters = randomness.choice([ALPHABET, string.ascii_letters + string.digits])
        return "".join(randomness.choices(characters, k=4 * word_count))
    if kind == "alphabet":
        letters = randomness.choice([string.ascii_lowercase, string.ascii_uppercase])
        return letters[randomness.randrange(22) :][: 6 * word_count]
    words = [_generate_word(randomness, corpus) for _ in range(word_count)]
    return _join_words(randomness, words)


def generate_other_text(randomness: Randomness, corpus: Corpus, script: str) -> str:
    words = randomness.choices(corpus.words_by_script[script], k=randomness.randint(1, 4))
    return _join_words(randomness, words)


def remove_missing_characters(text: str, font: hb.Font) -> str:
    drawable = "".join(character for character in text if font.get_nominal_glyph(ord(character)))
    return " ".join(drawable.split())


def _generate_number(randomness: Randomness) -> str:
    pattern = randomness.choice(NUMBER_PATTERNS)
    return "".join(randomness.choice(string.digits) if mark == "0" else mark for mark in pattern)


def _generate_word(randomness: Randomness, corpus: Corpus) -> str:
    kind = randomness.choices(["english", "european", "number", "accented"], [80, 12, 6, 2])[0]
    if kind == "number":
        return _generate_number(randomness)
    if kind == "european":
        return randomness.choice(corpus.words_by_script["Latn"])
    word = randomness.choice(randomness.choice(corpus.english_words))
    if kind == "accented":
        for accented in randomness.sample(ACCENTED_LETTERS, 8):
            word = word.replace(unicodedata.normalize("NFD", accented)[0], accented, 1)
    return word


def _join_words(randomness: Randomness, words: list[str]) -> str:
    case = randomness.choices(["upper", "title", "sentence", "lower"], [27, 33, 22, 18])[0]
    if case == "upper":
        words = [word.upper() for word in words]
    elif case == "title":
        words = [word.capitalize() for word in words]
    elif case == "sentence":
        words = [words[0].capitalize(), *words[1:]]
    separator = "-" if randomness.flip_coin(0.02) else " "
    return separator.join(
        randomness.choice(PUNCTUATION_PATTERNS).format(word) if randomness.flip_coin(0.1) else word
        for word in words
    )
