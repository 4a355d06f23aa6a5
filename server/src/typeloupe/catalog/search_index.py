"""The in-memory copy of the catalog that each process searches."""

import json
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from threading import Lock
from typing import Any, TypeVar, overload
from uuid import UUID

import numpy as np
from numpy.typing import DTypeLike, NDArray
from sqlalchemy import SQLColumnExpression, Text, any_, literal, select

from typeloupe.catalog.errors import StaleIndexError
from typeloupe.catalog.licenses import LICENSES_BY_CATEGORY, Category
from typeloupe.catalog.models import STORED_EMBEDDING_DTYPE, CatalogRevision, Font
from typeloupe.catalog.names import normalize_name
from typeloupe.catalog.priors import compute_log_priors
from typeloupe.catalog.services import count_stale_fonts
from typeloupe.catalog.storage import get_stored_source
from typeloupe.database import db
from typeloupe.recognition.model_format import STYLE_TAGS
from typeloupe.recognition.types import EMBEDDING_SHAPE, LETTERFORM_SHAPE, FontIndex
from typeloupe.rendering.fonts import FontSource
from typeloupe.settings import get_settings

FETCH_BATCH_SIZE = 2000

T = TypeVar("T")


@dataclass(frozen=True)
class SearchIndex:
    revision_token: UUID | None
    font_index: FontIndex
    font_ids: Sequence[str]  # by row of `font_index`
    eligible_rows: dict[Category, NDArray[np.bool_]]  # each (font_count,)


@dataclass(frozen=True)
class _LazyFontSources(Sequence[FontSource]):
    """Builds a `FontSource` only for the few rows that a match looks at."""

    font_directory: Path
    content_hashes: Sequence[str]
    axis_values_json: Sequence[str]

    def __len__(self) -> int:
        return len(self.content_hashes)

    @overload
    def __getitem__(self, index: int) -> FontSource: ...
    @overload
    def __getitem__(self, index: slice) -> Sequence[FontSource]: ...
    def __getitem__(self, index: int | slice) -> FontSource | Sequence[FontSource]:
        if isinstance(index, slice):
            return [self[row_index] for row_index in range(len(self))[index]]
        axis_values = json.loads(self.axis_values_json[index])
        return get_stored_source(self.font_directory, self.content_hashes[index], axis_values)


@contextmanager
def _open_snapshot() -> Iterator[None]:
    """Make all queries in the block see the same fonts, even while an import commits."""
    db.session.commit()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    try:
        yield
    finally:
        db.session.rollback()


def _fetch_column(column: SQLColumnExpression[T]) -> Sequence[T]:
    return db.session.connection().scalars(select(column).order_by(Font.id)).all()


def _fetch_tag_flags(tag: str) -> Sequence[bool]:
    return _fetch_column(literal(tag) == any_(Font.declared_tags + Font.letterform_tags))


def _fetch_matrix(
    column: SQLColumnExpression[bytes], stored_dtype: DTypeLike, output: NDArray[Any]
) -> None:
    """Fill `output`, which is (vector_count, font_count, dimension_count), one batch at a time."""
    vector_count, _, dimension_count = output.shape
    query = select(column).order_by(Font.id).execution_options(yield_per=FETCH_BATCH_SIZE)
    start_row = 0
    for buffers in db.session.connection().scalars(query).partitions():
        values = np.frombuffer(b"".join(buffers), stored_dtype)
        batch = values.reshape(len(buffers), vector_count, dimension_count)
        output[:, start_row : start_row + len(buffers)] = batch.swapaxes(0, 1)
        start_row += len(buffers)


def _assign_family_indices(family_names: Sequence[str]) -> NDArray[np.int32]:
    indices_by_key: dict[str, int] = {}
    indices_by_name = {
        name: indices_by_key.setdefault(normalize_name(name), len(indices_by_key))
        for name in dict.fromkeys(family_names)
    }
    return np.array([indices_by_name[name] for name in family_names], np.int32)


def _load_font_index(font_count: int) -> FontIndex:
    embeddings = np.empty((EMBEDDING_SHAPE[0], font_count, EMBEDDING_SHAPE[1]), np.float32)
    letterforms = np.empty((LETTERFORM_SHAPE[0], font_count, LETTERFORM_SHAPE[1]), np.uint8)
    _fetch_matrix(Font.embeddings, STORED_EMBEDDING_DTYPE, embeddings)
    _fetch_matrix(Font.letterforms, np.uint8, letterforms)
    precedences = np.array(_fetch_column(Font.precedence), np.int32)
    return FontIndex(
        embeddings=embeddings,
        letterforms=letterforms,
        family_indices=_assign_family_indices(_fetch_column(Font.family_name)),
        log_priors=compute_log_priors(precedences, _fetch_column(Font.weight)),
        precedences=precedences,
        style_tags=np.array([_fetch_tag_flags(tag) for tag in STYLE_TAGS], np.bool_).T,
        sources=_LazyFontSources(
            get_settings().font_directory,
            _fetch_column(Font.content_hash),
            _fetch_column(Font.axis_values.cast(Text)),
        ),
    )


@_open_snapshot()
def _load_search_index(revision_token: UUID | None, model_version: str) -> SearchIndex:
    if stale_font_count := count_stale_fonts(model_version):
        raise StaleIndexError(stale_font_count, model_version)
    font_ids = _fetch_column(Font.id)
    row_licenses = _fetch_column(Font.license)
    eligible_rows = {
        category: np.array([license in licenses for license in row_licenses], np.bool_)
        for category, licenses in LICENSES_BY_CATEGORY.items()
    }
    return SearchIndex(revision_token, _load_font_index(len(font_ids)), font_ids, eligible_rows)


_cache_lock = Lock()
_cached_index: SearchIndex | None = None


def get_search_index(model_version: str) -> SearchIndex:
    """Return this process's index, reloaded first if the catalog has changed.

    Raises `StaleIndexError` while any font has embeddings of a model other than `model_version`.
    """
    global _cached_index
    revision_token = db.session.scalar(select(CatalogRevision.token))
    with _cache_lock:
        if _cached_index is None or _cached_index.revision_token != revision_token:
            # Releasing the old index first keeps one copy in memory instead of two.
            _cached_index = None
            _cached_index = _load_search_index(revision_token, model_version)
        return _cached_index
