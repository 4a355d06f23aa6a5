import pytest

from tests.catalog.font_files import create_font, save_font
from typeloupe.catalog.entries import Style
from typeloupe.catalog.errors import UnusableFontError
from typeloupe.catalog.faces import read_faces
from typeloupe.catalog.styles import list_styles


@pytest.fixture
def list_font_styles(tmp_path):
    return lambda font: list_styles(read_faces(save_font(font, tmp_path / "font.ttf"))[0])


def test_lists_every_hundred_of_weight_in_range(list_font_styles):
    styles = list_font_styles(create_font(axes={"wght": (250, 400, 520)}))

    assert styles == [
        Style("Light", 300, False, (("wght", 300),)),
        Style("Regular", 400, False, (("wght", 400),)),
        Style("Medium", 500, False, (("wght", 500),)),
    ]


@pytest.mark.parametrize(
    ("tag", "axis", "expected_values"),
    [
        ("wdth", (62, 62, 100), {"Regular": 100, "ExtraCondensed": 62, "Condensed": 75}),
        ("wdth", (100, 100, 112.5), {"Regular": 100, "SemiExpanded": 112.5}),
        ("slnt", (-12, 0, 12), {"Regular": 0, "Slanted 12°": -12}),
        ("ital", (0, 0, 1), {"Regular": 0, "Italic": 1}),
        ("opsz", (9, 9, 144), {"Regular": 16, "9pt": 9, "36pt": 36, "144pt": 144}),
        ("opsz", (12, 14, 20), {"Regular": 16}),
    ],
)
def test_lists_instances_of_registered_axis(list_font_styles, tag, axis, expected_values):
    styles = list_font_styles(create_font(axes={tag: axis}))

    assert {style.name: dict(style.axis_values)[tag] for style in styles} == expected_values


def test_slanted_style_counts_as_italic(list_font_styles):
    styles = list_font_styles(create_font(axes={"slnt": (-12, 0, 0)}))

    assert [style.is_italic for style in styles] == [False, True]


def test_repeats_weights_for_each_other_axis_separately(list_font_styles):
    axes = {"wght": (400, 400, 500), "wdth": (75, 100, 100), "slnt": (-10, 0, 0)}

    styles = list_font_styles(create_font(axes=axes))

    assert ", ".join(style.name for style in styles) == (
        "Regular, Medium, Slanted 10°, Slanted 10° Medium, Condensed, Condensed Medium"
    )


def test_lists_named_instances_of_custom_axis(list_font_styles):
    instances = {"Linear": {"CASL": 0}, "Casual": {"CASL": 1}}

    styles = list_font_styles(create_font(axes={"CASL": (0, 0, 1)}, instances=instances))

    assert styles == [Style("Regular", 400, False), Style("Casual", 400, False, (("CASL", 1),))]


def test_keeps_width_that_only_the_style_name_states(list_font_styles):
    font = create_font(axes={"wght": (600, 600, 700)}, subfamily="Narrow Semi Bold Italic")

    styles = list_font_styles(font)

    assert [style.name for style in styles] == ["Narrow SemiBold Italic", "Narrow Bold Italic"]


def test_rejects_font_without_latin_alphabet(list_font_styles):
    font = create_font()
    for table in font["cmap"].tables:
        table.cmap = {code: name for code, name in table.cmap.items() if chr(code).isdigit()}

    with pytest.raises(UnusableFontError, match="symbol or non-Latin"):
        list_font_styles(font)


def test_rejects_font_without_outlines(list_font_styles):
    font = create_font()
    del font["glyf"]

    with pytest.raises(UnusableFontError, match="no outlines"):
        list_font_styles(font)
