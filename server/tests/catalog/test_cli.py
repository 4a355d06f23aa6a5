import pytest

from tests.catalog.font_files import create_symbol_font, save_font, write_font, write_manifest
from tests.font_factory import add_font
from typeloupe.catalog.entries import Origin
from typeloupe.catalog.licenses import License
from typeloupe.catalog.search_index import get_search_index
from typeloupe.catalog.services import get_font_source
from typeloupe.recognition.indexer import get_model_version


def test_import_manifest_imports_valid_rows_and_fails_for_others(run_command, source_directory):
    write_font(source_directory / "example.ttf")
    manifest_path = write_manifest(source_directory, {}, {"name": "Other", "license": "gratis"})

    result = run_command("import-manifest", manifest_path)

    assert result.exit_code == 1
    assert "1 added" in result.stdout
    assert "row 3, column license" in result.stderr


def test_import_manifest_keeps_an_illegible_font_on_request(run_command, source_directory):
    save_font(create_symbol_font(), source_directory / "example.ttf")
    manifest_path = write_manifest(source_directory, {})

    result = run_command("import-manifest", manifest_path, "--keep-illegible")

    assert "1 added" in result.stdout


def test_import_directory_names_a_corrupt_file_and_succeeds(run_command, source_directory):
    (source_directory / "corrupt.ttf").write_bytes(b"not a font")
    write_font(source_directory / "valid.ttf")

    result = run_command("import-directory", source_directory)

    assert result.exit_code == 0
    assert "1 added, 1 skipped" in result.stdout
    assert "corrupt.ttf: not a readable font file" in result.stderr


def test_import_directory_takes_missing_metadata_from_options(
    run_command, source_directory, list_fonts
):
    write_font(source_directory / "a.ttf", manufacturer="", vendor_url="", license="")
    options = ["--publisher=Studio", "--license=commercial", "--source-url=https://studio.example"]

    run_command("import-directory", source_directory, *options)

    assert [(font.publisher, font.license, font.source_url) for font in list_fonts()] == [
        ("Studio", License.COMMERCIAL, "https://studio.example")
    ]


def test_import_directory_rejects_invalid_source_url(run_command, source_directory):
    result = run_command("import-directory", source_directory, "--source-url=studio.example")

    assert result.exit_code == 2
    assert "'studio.example' is not an http" in result.stderr


@pytest.mark.parametrize("command", ["import-directory", "import-google"])
def test_import_fails_for_a_directory_without_fonts(run_command, source_directory, command):
    result = run_command(command, source_directory)

    assert result.exit_code == 1
    assert str(source_directory) in result.stderr


@pytest.mark.parametrize(
    ("options", "expected_remaining_names"),
    [
        (["--font-id=f_a"], ["B", "C"]),
        (["--family=a", "--family=B"], ["C"]),
        (["--publisher=other foundry"], ["A"]),
        (["--publisher=Other Foundry", "--license=free"], ["A", "C"]),
        (["--origin=directory"], ["B", "C"]),
    ],
)
def test_remove_fonts_removes_the_matching_fonts(
    run_command, list_fonts, options, expected_remaining_names
):
    add_font(family_name="A", origin=Origin.DIRECTORY)
    add_font(family_name="B", publisher="Other Foundry")
    add_font(family_name="C", publisher="Other Foundry", license=License.COMMERCIAL)

    run_command("remove-fonts", "--yes", *options)

    assert [font.family_name for font in list_fonts()] == expected_remaining_names


@pytest.mark.parametrize("options", [["--yes"], ["--yes", "--family=Unknown"], ["--family=A"]])
def test_remove_fonts_needs_a_matching_filter_and_confirmation(run_command, list_fonts, options):
    add_font(family_name="A")

    result = run_command("remove-fonts", *options)

    assert result.exit_code != 0
    assert len(list_fonts()) == 1


def test_remove_fonts_deletes_only_files_that_no_font_uses(run_command, list_stored_files):
    add_font("lato", family_name="A")
    add_font("lobster", family_name="B")
    remaining_font = add_font("lobster", family_name="C")

    run_command("remove-fonts", "--yes", "--family=A", "--family=B")

    assert list_stored_files() == [get_font_source(remaining_font).path]


def test_loaded_search_index_drops_removed_fonts(run_command):
    font = add_font()
    get_search_index(font.model_version)

    run_command("remove-fonts", "--yes", f"--font-id={font.id}")

    assert get_search_index("test").font_ids == []


def test_rebuild_index_makes_stale_fonts_searchable(run_command):
    font = add_font(model_version="previous")

    run_command("rebuild-index")

    index = get_search_index(get_model_version())
    assert index.font_ids == [font.id]
    assert index.font_index.embeddings.any()


def test_rebuild_index_fails_and_names_a_font_whose_file_is_lost(run_command):
    font = add_font(model_version="previous")
    get_font_source(font).path.unlink()

    result = run_command("rebuild-index")

    assert result.exit_code == 1
    assert font.id in result.stderr


def test_show_stats_counts_fonts_and_families(run_command):
    add_font(id="f_1", family_name="A")
    add_font(id="f_2", family_name="A")
    add_font(id="f_3", family_name="B", license=License.COMMERCIAL)

    output = " ".join(run_command("show-stats").stdout.split())

    assert "3 fonts in 2 families. free 2 freemium 0 commercial 1 google 0" in output


def test_show_stats_reports_stale_fonts(run_command):
    add_font(model_version="previous")

    assert "rebuild-index" in run_command("show-stats").stdout
