import pytest

from tests.catalog.font_files import write_font, write_google_family, write_manifest
from tests.font_factory import import_starter_fonts
from typeloupe.catalog.entries import Origin
from typeloupe.catalog.importer import Outcome
from typeloupe.catalog.licenses import License

# Phones store font ids, so their derivation must never change.
EXAMPLE_SANS_ID = "f_2da4ce17475c543e"


@pytest.fixture
def import_rows(run_command, source_directory):
    write_font(source_directory / "example.ttf", "lato")
    write_font(source_directory / "other.ttf", "arvo")
    return lambda *rows: run_command("import-manifest", write_manifest(source_directory, *rows))


@pytest.mark.parametrize("file_name", ["example.ttf", "other.ttf"])
def test_font_id_depends_on_names_and_not_on_the_file(import_rows, list_fonts, file_name):
    import_rows({"file": file_name})

    assert [font.id for font in list_fonts()] == [EXAMPLE_SANS_ID]


@pytest.mark.parametrize(
    "changed_cells",
    [
        {"file": "other.ttf"},
        {"publisher": "Renamed Foundry"},
        {"license": "freemium"},
        {"source_url": "https://shop.example/"},
        {"style_tags": "stencil"},
        {"name": "ExampleSans"},
    ],
)
def test_corrected_row_updates_the_font_and_keeps_its_id(import_rows, list_fonts, changed_cells):
    import_rows({})

    result = import_rows(changed_cells)

    assert "1 updated" in result.stdout
    assert [font.id for font in list_fonts()] == [EXAMPLE_SANS_ID]


def test_namesakes_of_two_publishers_keep_their_own_licenses(import_rows, list_fonts):
    import_rows({})

    import_rows({"file": "other.ttf", "publisher": "Other Foundry", "license": "free"})

    assert [(font.publisher, font.license) for font in list_fonts()] == [
        ("Example Foundry", License.COMMERCIAL),
        ("Other Foundry", License.FREE),
    ]


def test_google_import_takes_over_the_starter_font(run_command, source_directory, list_fonts):
    import_starter_fonts("Lobster")
    starter_font_id = list_fonts()[0].id
    write_google_family(source_directory, "Lobster", "lobster")

    run_command("import-google", source_directory)

    assert [(font.id, font.origin) for font in list_fonts()] == [(starter_font_id, Origin.GOOGLE)]


def test_starter_import_does_not_undo_the_google_import(run_command, source_directory, list_fonts):
    write_google_family(source_directory, "Lobster", "lobster")
    run_command("import-google", source_directory)

    report = import_starter_fonts("Lobster")

    assert report.font_counts == {Outcome.SUPERSEDED: 1}
    assert [font.origin for font in list_fonts()] == [Origin.GOOGLE]


@pytest.mark.parametrize(
    "commands", [("import-google", "import-directory"), ("import-directory", "import-google")]
)
def test_installed_copy_of_a_google_font_is_listed_once(
    run_command, tmp_path, list_fonts, commands
):
    write_google_family(tmp_path / "import-google", "Example Sans", "lato")
    write_font(tmp_path / "import-directory/older-version.ttf", "arvo")

    for command in commands:
        run_command(command, tmp_path / command)

    assert [font.license for font in list_fonts()] == [License.GOOGLE]
