import pytest

from tests.catalog.font_files import write_font
from typeloupe.catalog.entries import Family, Origin
from typeloupe.catalog.licenses import License
from typeloupe.catalog.sources.directory import FallbackMetadata, list_directory_fonts

FALLBACK = FallbackMetadata("Studio", License.COMMERCIAL, "https://studio.example/")


def test_name_table_takes_priority_over_the_fallback(tmp_path):
    write_font(tmp_path / "nested/directory/EXAMPLE.TTF")

    [entry] = list_directory_fonts(tmp_path, FALLBACK).entries

    assert entry.family == Family(
        "Example Sans",
        "Example Foundry",
        License.FREE,
        "https://foundry.example/",
        Origin.DIRECTORY,
    )


def test_designer_is_the_publisher_without_a_manufacturer(tmp_path):
    write_font(tmp_path / "a.ttf", manufacturer="", designer="Example Designer")

    [entry] = list_directory_fonts(tmp_path, FALLBACK).entries

    assert entry.family.publisher == "Example Designer"


@pytest.mark.parametrize(
    ("names", "expected_url"),
    [
        ({"vendor_url": "www.foundry.example"}, "http://www.foundry.example"),
        ({"vendor_url": "", "designer_url": "https://me.example"}, "https://me.example"),
        ({"vendor_url": "designer@mail.example"}, FALLBACK.source_url),
        ({"vendor_url": "ftp://foundry.example"}, FALLBACK.source_url),
        ({"vendor_url": "unknown"}, FALLBACK.source_url),
    ],
)
def test_takes_only_web_addresses_from_the_name_table(tmp_path, names, expected_url):
    write_font(tmp_path / "a.ttf", **names)

    [entry] = list_directory_fonts(tmp_path, FALLBACK).entries

    assert entry.family.source_url == expected_url


@pytest.mark.parametrize(
    ("names", "expected_option"),
    [
        ({"license": "All rights reserved."}, "--license"),
        ({"manufacturer": ""}, "--publisher"),
        ({"vendor_url": ""}, "--source-url"),
    ],
)
def test_skips_font_with_unknown_metadata_and_names_the_option(tmp_path, names, expected_option):
    write_font(tmp_path / "a.ttf", **names)

    listing = list_directory_fonts(tmp_path, FallbackMetadata())

    assert listing.entries == []
    assert listing.skipped_fonts[0].reason.endswith(f"supply {expected_option}")
