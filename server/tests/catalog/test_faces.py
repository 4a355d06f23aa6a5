import pytest

from tests.catalog.font_files import write_font
from typeloupe.catalog.errors import UnusableFontError
from typeloupe.catalog.faces import read_faces


@pytest.mark.parametrize(
    ("family", "subfamily", "weight_class", "expected"),
    [
        ("Example", "Bold Italic", 700, ("Example", "Bold Italic", 700, True)),
        ("Example Light", "Italic", 300, ("Example", "Light Italic", 300, True)),
        ("Example Semi Bold", "Regular", 600, ("Example", "Semi Bold", 600, False)),
        ("Example Black", "Regular", 400, ("Example Black", "Regular", 400, False)),
        ("Example", "Regular", 800, ("Example", "ExtraBold", 800, False)),
        ("Example", "Regular", 500, ("Example", "Regular", 400, False)),
        ("Example", "Thin", 250, ("Example", "Thin", 100, False)),
        ("Example", "Oblique", 5, ("Example", "Oblique", 400, True)),
        ("Example\0", "", 400, ("Example", "Regular", 400, False)),
    ],
)
def test_reads_family_and_style(tmp_path, family, subfamily, weight_class, expected):
    path = write_font(
        tmp_path / "font.ttf", family=family, subfamily=subfamily, weight_class=weight_class
    )

    [face] = read_faces(path)

    style = face.default_style
    assert (face.family_name, style.name, style.weight, style.is_italic) == expected


def test_prefers_typographic_names(tmp_path):
    path = write_font(
        tmp_path / "font.ttf", typographic_family="Example", typographic_subfamily="Narrow Light"
    )

    [face] = read_faces(path)

    assert (face.family_name, face.default_style.name) == ("Example", "Narrow Light")


@pytest.mark.parametrize("byte_count", [0, 10, 400])
def test_rejects_truncated_file(tmp_path, byte_count):
    path = write_font(tmp_path / "font.ttf")
    path.write_bytes(path.read_bytes()[:byte_count])

    with pytest.raises(UnusableFontError, match="not a readable font file"):
        read_faces(path)
