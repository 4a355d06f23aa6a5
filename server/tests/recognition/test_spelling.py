import pytest

from tests.recognition.pictures import TEXT, render_crop
from typeloupe.recognition.fitting.fitter import LineFitter
from typeloupe.recognition.letter_case import list_case_variants
from typeloupe.recognition.segmentation import LineSegmenter
from typeloupe.recognition.spelling import Speller, splice_typed_text


def create_speller(catalog, misread_text):
    crop = render_crop("lora")
    fitter = LineFitter(LineSegmenter().find_line(crop))
    row_index = catalog.styles.index(("lora", 400, "normal"))
    fit = fitter.fit_text(catalog.font_index.sources[row_index], misread_text)
    return Speller(fitter, catalog.font_index, row_index, misread_text, fit)


@pytest.mark.parametrize("misread_text", ["Harbor Oakery", "HarborBakery", "Har bor Bakery"])
def test_the_font_corrects_a_misreading(catalog, misread_text):
    speller = create_speller(catalog, misread_text)

    speller.correct_text([{character: 0.8} for character in misread_text])

    assert speller.text == TEXT


def test_typed_text_corrects_a_misreading_despite_its_own_typo(catalog):
    speller = create_speller(catalog, "Harbor Oakery")

    speller.try_typed_text("Hxrbor Bakery")

    assert speller.text == TEXT


def test_partial_typed_text_replaces_the_part_that_it_resembles():
    assert splice_typed_text("Harbor Bahery 1962", "Bakery") == "Harbor Bakery 1962"


def test_capitals_may_be_small_caps():
    assert list_case_variants("OPEN LATE") == ["OPEN LATE", "Open Late", "Open late", "open late"]


def test_ordinary_mixed_case_has_no_variants():
    assert list_case_variants("Open late") == ["Open late"]
