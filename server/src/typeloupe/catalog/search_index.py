"""The in-memory copy of the catalog that each process searches."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from threading import Lock
from typing import overload
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import select

from typeloupe.catalog.errors import StaleIndexError
from typeloupe.catalog.licenses import LICENSES_BY_CATEGORY, Category
from typeloupe.catalog.models import STORED_EMBEDDING_DTYPE, CatalogRevision, Font
from typeloupe.catalog.names import normalize_name
from typeloupe.catalog.services import count_stale_fonts
from typeloupe.catalog.storage import get_stored_source
from typeloupe.database import db
from typeloupe.recognition.types import EMBEDDING_SHAPE, FontIndex
from typeloupe.rendering.fonts import FontSource
from typeloupe.settings import get_settings

FETCH_BATCH_SIZE = 2000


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
    files: Sequence[tuple[str, dict[str, float]]]  # content hash and axis values

    def __len__(self) -> int:
        return len(self.files)

    @overload
    def __getitem__(self, index: int) -> FontSource: ...
    @overload
    def __getitem__(self, index: slice) -> Sequence[FontSource]: ...
    def __getitem__(self, index: int | slice) -> FontSource | Sequence[FontSource]:
        if isinstance(index, slice):
            return _LazyFontSources(self.font_directory, self.files[index])
        return get_stored_source(self.font_directory, *self.files[index])


def _stack_embeddings(stored_embeddings: Sequence[bytes]) -> NDArray[np.float32]:
    """Return the embeddings of all fonts as (vector_count, font_count, dimension_count)."""
    vector_count, dimension_count = EMBEDDING_SHAPE
    matrix = np.empty((vector_count, len(stored_embeddings), dimension_count), np.float32)
    for row_index, buffer in enumerate(stored_embeddings):
        vectors = np.frombuffer(buffer, STORED_EMBEDDING_DTYPE)
        matrix[:, row_index] = vectors.reshape(EMBEDDING_SHAPE)
    return matrix


def _assign_family_indices(family_names: Sequence[str]) -> NDArray[np.int32]:
    indices_by_name: dict[str, int] = {}
    family_indices = [
        indices_by_name.setdefault(normalize_name(name), len(indices_by_name))
        for name in family_names
    ]
    return np.array(family_indices, np.int32)


def _load_search_index(revision_token: UUID | None, model_version: str) -> SearchIndex:
    if stale_font_count := count_stale_fonts(model_version):
        raise StaleIndexError(stale_font_count, model_version)
    query = select(
        Font.id,
        Font.family_name,
        Font.license,
        Font.precedence,
        Font.weight,
        Font.content_hash,
        Font.axis_values,
        Font.embeddings,
    ).where(Font.model_version == model_version)
    # Iterating with `yield_per` keeps the driver from buffering the whole table as text.
    result = db.session.execute(query.execution_options(yield_per=FETCH_BATCH_SIZE))
    # A fixed order makes ties between fonts break the same way in every process.
    rows = sorted(result, key=lambda row: row.id)

    font_index = FontIndex(
        embeddings=_stack_embeddings([row.embeddings for row in rows]),
        family_indices=_assign_family_indices([row.family_name for row in rows]),
        precedences=np.array([row.precedence for row in rows], np.int32),
        weights=np.array([row.weight for row in rows], np.int16),
        sources=_LazyFontSources(
            get_settings().font_directory, [(row.content_hash, row.axis_values) for row in rows]
        ),
    )
    row_licenses = np.array([row.license for row in rows], np.str_)
    eligible_rows = {
        category: np.isin(row_licenses, licenses)
        for category, licenses in LICENSES_BY_CATEGORY.items()
    }
    return SearchIndex(revision_token, font_index, [row.id for row in rows], eligible_rows)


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
