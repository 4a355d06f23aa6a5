import numpy as np
import pytest

from tests.catalog.font_files import (
    create_font,
    create_symbol_font,
    save_font,
    write_collection,
    write_font,
)
from tests.starter_fonts import get_starter_font_source
from typeloupe.catalog import changes
from typeloupe.catalog.importer import NO_LETTERS_REASON, Outcome, import_fonts
from typeloupe.catalog.models import Font
from typeloupe.catalog.search_index import get_search_index
from typeloupe.catalog.services import get_font_source
from typeloupe.catalog.sources.directory import FallbackMetadata, list_directory_fonts
from typeloupe.recognition.indexer import get_model_version
from typeloupe.rendering.preview import render_preview


@pytest.fixture
def import_directory(app_context, source_directory):
    return lambda: import_fonts(list_directory_fonts(source_directory, FallbackMetadata()).entries)


def assert_font_draws_like(font, package):
    expected_preview = render_preview(get_starter_font_source(package), "Hamburg", 48)
    actual_preview = render_preview(get_font_source(font), "Hamburg", 48)
    np.testing.assert_array_equal(actual_preview, expected_preview)


@pytest.mark.parametrize(
    ("file_name", "package"),
    [("a.ttf", "lato"), ("a.otf", "metropolis"), ("a.woff", "lato"), ("a.woff2", "lato")],
)
def test_imports_each_file_format(
    import_directory, source_directory, list_fonts, file_name, package
):
    write_font(source_directory / file_name, package)

    import_directory()

    assert_font_draws_like(list_fonts()[0], package)


def test_imports_each_face_of_a_collection(import_directory, source_directory, list_fonts):
    fonts = [create_font("lato", family="First"), create_font("arvo", family="Second")]
    write_collection(source_directory / "both.ttc", fonts)

    import_directory()

    first_font, second_font = list_fonts()
    assert_font_draws_like(first_font, "lato")
    assert_font_draws_like(second_font, "arvo")


def test_instances_of_a_variable_font_share_one_file(
    import_directory, source_directory, list_fonts, list_stored_files
):
    write_font(source_directory / "a.ttf", axes={"wght": (400, 400, 500)})

    import_directory()

    assert [font.axis_values for font in list_fonts()] == [{"wght": 400}, {"wght": 500}]
    assert len(list_stored_files()) == 1


def test_second_import_changes_nothing(import_directory, source_directory):
    write_font(source_directory / "a.ttf", axes={"wght": (400, 400, 500)})
    import_directory()

    assert import_directory().font_counts == {Outcome.UNCHANGED: 2}


def test_new_file_version_replaces_the_stored_file(
    import_directory, source_directory, list_fonts, list_stored_files
):
    write_font(source_directory / "a.ttf", "lato")
    import_directory()
    write_font(source_directory / "a.ttf", "arvo")

    report = import_directory()

    assert report.font_counts == {Outcome.UPDATED: 1}
    assert len(list_stored_files()) == 1
    assert_font_draws_like(list_fonts()[0], "arvo")


def test_restores_a_lost_file(import_directory, source_directory, list_stored_files):
    write_font(source_directory / "a.ttf")
    import_directory()
    [stored_path] = list_stored_files()
    stored_path.unlink()

    import_directory()

    assert stored_path.exists()


def test_skips_second_copy_of_a_style(import_directory, source_directory):
    write_font(source_directory / "a.woff")
    write_font(source_directory / "b.ttf")

    [skipped_font] = import_directory().skipped_fonts

    assert "a.woff" in skipped_font.label
    assert skipped_font.reason.startswith("duplicate")


def test_interrupted_import_resumes_after_its_last_batch(
    import_directory, source_directory, monkeypatch
):
    write_font(source_directory / "a.ttf", axes={"wght": (100, 400, 500)})
    set_descriptor = Font.set_descriptor

    def interrupt_at_fourth_font(font, *arguments):
        if font.weight == 400:
            raise KeyboardInterrupt
        set_descriptor(font, *arguments)

    with monkeypatch.context() as patch:
        patch.setattr(changes, "COMMIT_BATCH_SIZE", 2)
        patch.setattr(Font, "set_descriptor", interrupt_at_fourth_font)
        with pytest.raises(KeyboardInterrupt):
            import_directory()

    assert import_directory().font_counts == {Outcome.UNCHANGED: 2, Outcome.ADDED: 3}


def test_loaded_search_index_picks_up_an_import(import_directory, source_directory, list_fonts):
    write_font(source_directory / "a.ttf")
    get_search_index(get_model_version())

    import_directory()

    assert get_search_index(get_model_version()).font_ids == [list_fonts()[0].id]


@pytest.mark.parametrize(
    ("package", "expected_tags"),
    [("great-vibes", ["script"]), ("saira-stencil-one", ["stencil"]), ("lato", [])],
)
def test_tags_font_without_metadata_by_its_letterforms(
    import_directory, source_directory, list_fonts, package, expected_tags
):
    write_font(source_directory / "a.ttf", package)

    import_directory()

    assert list_fonts()[0].style_tags == expected_tags


def test_skips_font_that_draws_symbols_for_letters(
    import_directory, source_directory, list_stored_files
):
    save_font(create_symbol_font(), source_directory / "symbols.ttf")

    [skipped_font] = import_directory().skipped_fonts

    assert skipped_font.reason == NO_LETTERS_REASON
    assert list_stored_files() == []
