from datetime import date

import pytest

from tests.catalog.font_files import write_font, write_google_family, write_google_tags
from typeloupe.catalog.entries import Family, Origin
from typeloupe.catalog.licenses import License
from typeloupe.catalog.sources.google import list_google_fonts


def test_metadata_describes_the_family(tmp_path):
    write_google_family(tmp_path, "Example Sans", extra_metadata='date_added: "2012-03-04"')

    [entry] = list_google_fonts(tmp_path).entries

    assert entry.family == Family(
        name="Example Sans",
        publisher="Example Designer",
        license=License.GOOGLE,
        source_url="https://fonts.google.com/specimen/Example+Sans",
        origin=Origin.GOOGLE,
        style_tags=("display",),
        release_date=date(2012, 3, 4),
    )


def test_noto_family_links_to_the_noto_specimen(tmp_path):
    write_google_family(tmp_path, "Noto Example", extra_metadata="is_noto: true")

    [entry] = list_google_fonts(tmp_path).entries

    assert entry.family.source_url == "https://fonts.google.com/noto/specimen/Noto+Example"


@pytest.mark.parametrize(
    ("tag_line", "expected_tags"),
    [
        ("Example,,/Script/Informal,40", ("display", "script")),
        ("Example,,/Theme/Stencil,20", ("display", "stencil")),
        ("Example,,/Slab/Humanist,10", ("display",)),
        ("Another,,/Script/Formal,100", ("display",)),
    ],
)
def test_tag_file_adds_style_tags(tmp_path, tag_line, expected_tags):
    write_google_family(tmp_path, "Example")
    write_google_tags(tmp_path, tag_line)

    [entry] = list_google_fonts(tmp_path).entries

    assert entry.family.style_tags == expected_tags


def test_latin_subset_verifies_the_letters(tmp_path):
    write_google_family(tmp_path, "Example", extra_metadata='subsets: "latin"')

    [entry] = list_google_fonts(tmp_path).entries

    assert entry.family.has_verified_letters


def test_skips_barcode_family(tmp_path):
    write_google_family(tmp_path, "Example")
    write_google_tags(tmp_path, "Example,,/Special use/Barcode,100")

    listing = list_google_fonts(tmp_path)

    assert listing.entries == []
    assert "barcode" in listing.skipped_fonts[0].reason


def test_style_in_both_static_and_variable_files_is_listed_once(tmp_path):
    variable_file = 'fonts { style: "normal" weight: 400 filename: "Variable.ttf" }'
    directory = write_google_family(tmp_path, "Example", extra_metadata=variable_file)
    write_font(directory / "Variable.ttf", axes={"wght": (400, 400, 500)})

    entries = list_google_fonts(tmp_path).entries

    assert [entry.style.name for entry in entries] == ["Regular", "Medium"]


def test_precedence_orders_by_script_then_date_then_name_length(tmp_path):
    metadata_by_name = {
        "Old Original": 'date_added: "2011-01-01"',
        "Newer": 'date_added: "2011-01-02"',
        "Newer SC": 'date_added: "2011-01-02"',
        "Thai": 'date_added: "2010-01-01" primary_script: "Thai"',
    }
    for name, metadata in metadata_by_name.items():
        write_google_family(tmp_path, name, extra_metadata=metadata)

    families = [entry.family for entry in list_google_fonts(tmp_path).entries]

    families.sort(key=lambda family: family.precedence)
    assert [family.name for family in families] == list(metadata_by_name)


def test_ignores_metadata_fields_of_a_newer_schema(tmp_path):
    write_google_family(tmp_path, "Example", extra_metadata='future_field: "value"')

    assert len(list_google_fonts(tmp_path).entries) == 1


@pytest.mark.parametrize("file_name", ["METADATA.pb", "Regular.ttf"])
def test_corrupt_file_does_not_stop_other_families(tmp_path, file_name):
    (write_google_family(tmp_path, "Corrupt") / file_name).write_text("{{{")
    write_google_family(tmp_path, "Valid")

    listing = list_google_fonts(tmp_path)

    assert [entry.family.name for entry in listing.entries] == ["Valid"]
    assert len(listing.skipped_fonts) == 1
