import string

import pytest
from fontTools.ttLib import TTFont

from tests.starter_fonts import get_starter_font_path, get_starter_font_source
from typeloupe.recognition.indexer import FontIndexer
from typeloupe.rendering.fonts import FontSource


@pytest.fixture(scope="module")
def indexer():
    return FontIndexer()


@pytest.mark.parametrize(
    ("package", "expected_tags"),
    [
        ("pacifico", ("script",)),
        ("great-vibes", ("script",)),
        ("saira-stencil-one", ("stencil",)),
        ("stardos-stencil", ("stencil",)),
        ("lato", ()),
        ("lora", ()),
    ],
)
def test_tags_a_font_by_its_letterforms(indexer, package, expected_tags):
    assert indexer.describe_font(get_starter_font_source(package)).style_tags == expected_tags


@pytest.mark.parametrize("package", ["lato", "sacramento", "cinzel"])
def test_a_text_font_draws_latin_letters(indexer, package):
    assert indexer.describe_font(get_starter_font_source(package)).draws_latin_letters


def test_a_font_with_symbols_for_letters_draws_no_latin_letters(indexer, tmp_path):
    font = TTFont(get_starter_font_path("lato"))
    symbols = [font.getBestCmap()[ord(symbol)] for symbol in "#*+=%<>"]
    for table in font["cmap"].tables:
        table.cmap |= {ord(letter): symbols[ord(letter) % 7] for letter in string.ascii_letters}
    font.save(tmp_path / "symbols.ttf")

    assert not indexer.describe_font(FontSource(tmp_path / "symbols.ttf")).draws_latin_letters
