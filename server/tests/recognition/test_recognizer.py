import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageFont

from tests.recognition.pictures import CREAM, NAVY, TEXT, render_coverage, render_crop
from tests.starter_fonts import get_starter_font_source, get_woff_path
from training.calibration.examples import create_font_index
from training.synthesis.backgrounds import sample_grain
from training.synthesis.camera import photograph_picture
from training.synthesis.painting import blend_pictures
from training.synthesis.randomness import Randomness
from training.synthesis.typesetting import sample_distortion
from typeloupe.recognition.scoring import EXACT_MATCH_SCORE
from typeloupe.recognition.types import NoLatinGlyphsError

WORDS = ["Market", "Garden", "Velvet", "Quartz", "Sunday", "bright", "copper", "jungle", "flower"]


def test_names_at_least_90_percent_of_simulated_photographs(catalog):
    randomness = Randomness(0)
    outcomes = []
    for package in dict.fromkeys(name for name, *_ in catalog.styles):
        text = " ".join(randomness.sample(WORDS, 2))
        coverage = render_coverage(package, text, distortion=sample_distortion(randomness, 0.02))
        crop = photograph_picture(randomness, blend_pictures(CREAM, NAVY, coverage), 50)
        outcomes.append(catalog.identify_package(crop) == package)

    assert np.mean(outcomes) >= 0.9


def draw_with_freetype(font_path, text):
    """Render without the project's own renderer."""
    image = Image.new("RGB", (520, 90), "white")
    ImageDraw.Draw(image).text((16, 8), text, fill="black", font=ImageFont.truetype(font_path, 56))
    return np.array(image)


@pytest.mark.parametrize(
    "style", [("lora", 400, "normal"), ("lora", 700, "normal"), ("lora", 400, "italic")]
)
def test_names_the_style_of_the_family(catalog, style):
    recognition = catalog.recognize_crop(draw_with_freetype(get_woff_path(*style), TEXT))

    assert catalog.styles[recognition.matches[0].row_index] == style


def test_lists_31_different_families(catalog):
    packages = catalog.list_packages(catalog.recognize_crop(render_crop("lora")))

    assert len(packages) == len(set(packages)) == 31


def test_sorts_matches_by_descending_score(catalog):
    scores = [match.score for match in catalog.recognize_crop(render_crop("lato")).matches]

    assert scores == sorted(scores, reverse=True)


def test_only_the_right_font_is_an_exact_match(catalog):
    first, second, *_ = catalog.recognize_crop(render_crop("open-sans")).matches

    assert first.score >= EXACT_MATCH_SCORE > second.score


@pytest.mark.parametrize("package", ["aileron", "bitter", "caveat"])
def test_a_font_outside_the_catalog_has_no_exact_match(catalog, package):
    assert catalog.recognize_crop(render_crop(package)).matches[0].score < EXACT_MATCH_SCORE


def test_a_script_brings_scripts_before_italics(catalog):
    recognition = catalog.recognize_crop(render_crop("lobster"), packages={"lora", "pacifico"})

    assert catalog.list_packages(recognition) == ["pacifico", "lora"]


def test_a_script_outside_the_catalog_brings_scripts_first(catalog):
    scripts = {"dancing-script", "great-vibes", "kaushan-script", "lobster", "oleo-script"}
    scripts |= {"pacifico", "sacramento", "satisfy", "yellowtail"}

    packages = catalog.list_packages(catalog.recognize_crop(render_crop("caveat")))

    assert set(packages[:5]) <= scripts


def test_returns_eligible_fonts_only(catalog):
    recognition = catalog.recognize_crop(render_crop("lobster"), packages={"arvo", "oleo-script"})

    assert catalog.list_packages(recognition) == ["oleo-script", "arvo"]


def test_a_category_without_fonts_has_no_matches(catalog):
    assert catalog.recognize_crop(render_crop("lobster"), packages=set()).matches == []


def test_scores_do_not_depend_on_the_category(catalog):
    crop = render_crop("inter")
    unfiltered = catalog.recognize_crop(crop)

    filtered = catalog.recognize_crop(crop, packages=catalog.list_packages(unfiltered)[1:6])

    assert filtered.matches == unfiltered.matches[1:6]


def test_families_with_the_same_letters_share_a_match_led_by_the_original(recognizer):
    sources = [get_starter_font_source(package) for package in ("lato", "lobster", "lobster")]
    font_index = create_font_index(sources, ["Other", "Original", "Derivative"])

    recognition = recognizer.recognize_crop(
        render_crop("lobster"), font_index, np.ones(3, bool), None
    )

    assert [(match.row_index, match.equivalent_row_indices) for match in recognition.matches] == [
        (1, (2,)),
        (0, ()),
    ]


@pytest.mark.parametrize("text", ["Café Müller", "Open 9:30–17:45", "Only $12.99, today!"])
def test_reads_accents_digits_and_punctuation(catalog, text):
    assert catalog.recognize_crop(render_crop("lato", text)).recognized_text == text


@pytest.mark.parametrize(
    "typed_text", ["Harbour Bakerz", "HARBOR BAKERY", "Bakery", "Unrelated", " "]
)
def test_mistaken_typed_text_does_no_harm(catalog, typed_text):
    crop = render_crop("pacifico")

    recognition = catalog.recognize_crop(crop, typed_text)

    assert recognition.recognized_text == TEXT
    assert recognition.matches[0] == catalog.recognize_crop(crop).matches[0]


@pytest.mark.parametrize(
    ("subset", "text"), [("cyrillic", "Свежий хлеб"), ("greek", "Φρέσκο ψωμί")]
)
def test_refuses_other_scripts(catalog, subset, text):
    font_path = get_woff_path("roboto").with_name(f"roboto-{subset}-400-normal.woff2")

    with pytest.raises(NoLatinGlyphsError):
        catalog.recognize_crop(draw_with_freetype(font_path, text))


@pytest.mark.parametrize("shape", [(1, 1), (1, 1600), (1600, 1), (120, 500)])
def test_a_blank_crop_has_no_matches(catalog, shape):
    assert catalog.recognize_crop(np.full((*shape, 3), 200, np.uint8)).matches == []


def test_a_texture_has_no_matches(catalog):
    randomness = Randomness(0)
    crop = photograph_picture(
        randomness, CREAM / 2 + 0.1 * sample_grain(randomness, (120, 500)), 20
    )

    assert catalog.recognize_crop(crop).matches == []
