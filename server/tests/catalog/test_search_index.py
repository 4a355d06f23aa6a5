import numpy as np
import pytest

from tests.font_factory import add_font
from typeloupe.catalog import search_index
from typeloupe.catalog.errors import StaleIndexError
from typeloupe.catalog.licenses import Category, License
from typeloupe.catalog.models import STORED_EMBEDDING_DTYPE
from typeloupe.catalog.search_index import get_search_index
from typeloupe.catalog.services import get_font_source
from typeloupe.recognition.types import EMBEDDING_SHAPE, LETTERFORM_SHAPE

pytestmark = pytest.mark.usefixtures("app_context")


def test_empty_catalog_gives_index_without_rows():
    index = get_search_index("test")

    assert index.font_ids == []
    assert index.font_index.embeddings.shape == (EMBEDDING_SHAPE[0], 0, EMBEDDING_SHAPE[1])


def test_row_holds_the_source_and_precedence_of_its_font():
    font = add_font(precedence=5, axis_values={"wght": 700})
    add_font("lato", family_name="Another")

    index = get_search_index("test")

    row = index.font_ids.index(font.id)
    assert index.font_index.sources[row] == get_font_source(font)
    assert index.font_index.precedences[row] == 5


def test_matrices_follow_the_font_ids_across_batches(monkeypatch):
    monkeypatch.setattr(search_index, "FETCH_BATCH_SIZE", 2)
    generator = np.random.default_rng(0)
    embeddings = generator.normal(size=(3, *EMBEDDING_SHAPE)).astype(STORED_EMBEDDING_DTYPE)
    letterforms = generator.integers(256, size=(3, *LETTERFORM_SHAPE), dtype=np.uint8)
    for row in (2, 0, 1):
        add_font(
            id=f"f_{row}",
            embeddings=embeddings[row].tobytes(),
            letterforms=letterforms[row].tobytes(),
        )

    font_index = get_search_index("test").font_index

    np.testing.assert_array_equal(font_index.embeddings, embeddings.swapaxes(0, 1))
    np.testing.assert_array_equal(font_index.letterforms, letterforms.swapaxes(0, 1))


def test_styles_of_one_family_share_a_family_index():
    add_font(id="f_1", family_name="Chunk Five")
    add_font(id="f_2", family_name="Another")
    add_font(id="f_3", family_name="ChunkFive")

    assert get_search_index("test").font_index.family_indices.tolist() == [0, 1, 0]


@pytest.mark.parametrize(
    ("category", "expected_ids"),
    [
        (Category.ALL, {"f_free", "f_freemium", "f_commercial", "f_google"}),
        (Category.FREEMIUM, {"f_free", "f_freemium"}),
        (Category.COMMERCIAL, {"f_commercial"}),
        (Category.GOOGLE, {"f_google"}),
    ],
)
def test_category_selects_rows_by_license(category, expected_ids):
    for license in License:
        add_font(id=f"f_{license}", license=license)

    index = get_search_index("test")

    assert set(np.array(index.font_ids)[index.eligible_rows[category]]) == expected_ids


def test_reuses_index_while_catalog_is_unchanged():
    add_font()

    assert get_search_index("test") is get_search_index("test")


def test_reloads_index_after_a_change():
    add_font(id="f_1")
    get_search_index("test")

    add_font(id="f_2")

    assert get_search_index("test").font_ids == ["f_1", "f_2"]


def test_refuses_to_search_while_any_font_is_stale():
    add_font(id="f_1")
    add_font(id="f_2", model_version="previous")

    with pytest.raises(StaleIndexError, match="rebuild-index"):
        get_search_index("test")
