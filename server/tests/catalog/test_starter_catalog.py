from tests.font_factory import list_starter_fonts
from typeloupe.catalog.identity import derive_font_id


def test_every_row_names_a_usable_installed_font():
    listing = list_starter_fonts()

    assert listing.errors == []
    assert listing.skipped_fonts == []


def test_no_style_is_listed_twice():
    font_ids = [derive_font_id(entry) for entry in list_starter_fonts().entries]

    assert len(set(font_ids)) == len(font_ids)
