"""The in-memory copy of the catalog that each process searches."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from threading import Lock
from typing import Any, overload
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import Text, select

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
    files: Sequence[tuple[str, str]]  # content hash, and axis values as JSON

    def __len__(self) -> int:
        return len(self.files)

    @overload
    def __getitem__(self, index: int) -> FontSource: ...
    @overload
    def __getitem__(self, index: slice) -> Sequence[FontSource]: ...
    def __getitem__(self, index: int | slice) -> FontSource | Sequence[FontSource]:
        if isinstance(index, slice):
            return _LazyFontSources(self.font_directory, self.files[index])
        content_hash, axis_values_json = self.files[index]
        return get_stored_source(self.font_directory, content_hash, json.loads(axis_values_json))


def _fetch_columns(model_version: str) -> dict[str, list[Any]]:
    """Return the values of all fonts by column name."""
    query = (
        select(
            Font.id,
            Font.family_name,
            Font.license,
            Font.precedence,
            Font.weight,
            Font.content_hash,
            Font.axis_values.cast(Text).label("axis_values_json"),
            Font.embeddings,
        )
        .where(Font.model_version == model_version)
        # A fixed order makes ties between fonts break the same way in every process.
        .order_by(Font.id)
        # Batches keep the driver from buffering the whole table as text.
        .execution_options(yield_per=FETCH_BATCH_SIZE)
    )
    columns: dict[str, list[Any]] = {column.name: [] for column in query.selected_columns}
    for rows in db.session.connection().execute(query).partitions():
        for column, values in zip(columns.values(), zip(*rows, strict=True), strict=True):
            column += values
    return columns


def _stack_embeddings(stored_embeddings: Sequence[bytes]) -> NDArray[np.float32]:
    """Return the embeddings of all fonts as (vector_count, font_count, dimension_count)."""
    values = np.frombuffer(b"".join(stored_embeddings), STORED_EMBEDDING_DTYPE)
    return np.ascontiguousarray(values.reshape(-1, *EMBEDDING_SHAPE).swapaxes(0, 1), np.float32)


def _assign_family_indices(family_names: Sequence[str]) -> NDArray[np.int32]:
    indices_by_key: dict[str, int] = {}
    indices_by_name = {
        name: indices_by_key.setdefault(normalize_name(name), len(indices_by_key))
        for name in dict.fromkeys(family_names)
    }
    return np.array([indices_by_name[name] for name in family_names], np.int32)


def _load_search_index(revision_token: UUID | None, model_version: str) -> SearchIndex:
    if stale_font_count := count_stale_fonts(model_version):
        raise StaleIndexError(stale_font_count, model_version)
    columns = _fetch_columns(model_version)
    files = list(zip(columns["content_hash"], columns["axis_values_json"], strict=True))
    font_index = FontIndex(
        embeddings=_stack_embeddings(columns["embeddings"]),
        family_indices=_assign_family_indices(columns["family_name"]),
        precedences=np.array(columns["precedence"], np.int32),
        weights=np.array(columns["weight"], np.int16),
        sources=_LazyFontSources(get_settings().font_directory, files),
    )
    eligible_rows = {
        category: np.array([license in licenses for license in columns["license"]], np.bool_)
        for category, licenses in LICENSES_BY_CATEGORY.items()
    }
    return SearchIndex(revision_token, font_index, columns["id"], eligible_rows)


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
