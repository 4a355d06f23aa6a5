"""Commits changes to the catalog and publishes them to running workers."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import TypeVar
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from typeloupe.catalog.models import CatalogRevision, Font
from typeloupe.catalog.storage import get_stored_path
from typeloupe.database import db
from typeloupe.settings import get_settings

COMMIT_BATCH_SIZE = 50

T = TypeVar("T")


def publish_changes() -> None:
    """Commit, and make every process reload its search index before its next match."""
    token = uuid4()
    db.session.execute(
        insert(CatalogRevision)
        .values(id=1, token=token)
        .on_conflict_do_update(index_elements=["id"], set_={"token": token})
    )
    db.session.commit()


def commit_in_batches(items: Iterable[T]) -> Iterator[T]:
    """Yield `items` and commit between batches, so that an interrupted command can resume."""
    for item_count, item in enumerate(items, start=1):
        yield item
        if item_count % COMMIT_BATCH_SIZE == 0:
            db.session.commit()


def _delete_unused_files(content_hashes: set[str]) -> None:
    query = select(Font.content_hash).where(Font.content_hash.in_(content_hashes))
    for content_hash in content_hashes.difference(db.session.scalars(query)):
        get_stored_path(get_settings().font_directory, content_hash).unlink(missing_ok=True)


@contextmanager
def change_catalog() -> Iterator[set[str]]:
    """Publish the block's changes once, at its end, since each reload stalls the workers.

    Yields a set for the content hashes that the block may leave unused. Those that no font has in
    the end lose their stored files.
    """
    touched_hashes: set[str] = set()
    try:
        yield touched_hashes
        db.session.commit()
    finally:
        # After an interruption, this publishes the batches that were committed.
        db.session.rollback()
        publish_changes()
        _delete_unused_files(touched_hashes)
