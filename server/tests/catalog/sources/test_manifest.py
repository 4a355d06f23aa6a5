import pytest

from tests.catalog.font_files import write_font, write_manifest
from typeloupe.catalog.entries import Family, Origin, Style
from typeloupe.catalog.errors import InvalidSourceError
from typeloupe.catalog.licenses import License
from typeloupe.catalog.sources.manifest import list_manifest_fonts


@pytest.fixture
def list_rows(tmp_path):
    write_font(tmp_path / "example.ttf")
    return lambda *rows: list_manifest_fonts(write_manifest(tmp_path, *rows))


def test_row_describes_the_family(list_rows):
    row = {"name": "Café Sans", "license": "Freemium", "style_tags": "Stencil; script,"}

    [entry] = list_rows(row).entries

    assert entry.family == Family(
        name="Café Sans",
        publisher="Example Foundry",
        license=License.FREEMIUM,
        source_url="https://foundry.example/sans",
        origin=Origin.MANIFEST,
        style_tags=("script", "stencil"),
    )


def test_style_name_column_overrides_the_name_table(list_rows):
    [entry] = list_rows({"style_name": "Bold Italic"}).entries

    assert entry.style == Style("Bold Italic", 700, is_italic=True)


def test_resolves_windows_path_from_the_manifest_directory(list_rows, tmp_path):
    font_path = write_font(tmp_path / "fonts/nested.ttf")

    [entry] = list_rows({"file": r"fonts\nested.ttf"}).entries

    assert entry.file.path == font_path


@pytest.mark.parametrize(
    ("column", "cell"),
    [
        ("file", "absent.ttf"),
        ("name", " "),
        ("publisher", ""),
        ("license", "gratis"),
        ("source_url", "foundry.example"),
        ("source_url", "ftp://foundry.example/"),
        ("source_url", "https:foundry.example"),
    ],
)
def test_error_names_row_and_column(list_rows, column, cell):
    [error] = list_rows({}, {column: cell}).errors

    assert f"row 3, column {column}:" in error


def test_rejects_manifest_without_rows(list_rows):
    with pytest.raises(InvalidSourceError, match="no rows"):
        list_rows()


def test_reports_every_error_at_once(list_rows):
    listing = list_rows({"name": "", "license": "gratis"}, {"publisher": ""})

    assert len(listing.errors) == 3


def test_reports_cell_that_an_unquoted_comma_pushed_past_the_header(tmp_path):
    write_font(tmp_path / "a.ttf")
    manifest_path = tmp_path / "manifest.csv"
    manifest_path.write_text(
        "file,name,publisher,license,source_url,style_tags\n"
        "a.ttf,A,Foundry,free,https://foundry.example,script,stencil\n"
    )

    [error] = list_manifest_fonts(manifest_path).errors

    assert "row 2, column 7: 'stencil'" in error


def test_skipped_font_names_its_row(list_rows, tmp_path):
    (tmp_path / "corrupt.ttf").write_bytes(b"not a font")

    [skipped_font] = list_rows({}, {"file": "corrupt.ttf"}).skipped_fonts

    assert skipped_font.label.startswith("row 3, column file")
