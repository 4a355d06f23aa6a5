"""Removes fonts and recomputes their embeddings."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, delete, func, select

from typeloupe.catalog.changes import change_catalog, commit_in_batches
from typeloupe.catalog.entries import FaceFile, Origin, SkippedFont
from typeloupe.catalog.errors import UnusableFontError
from typeloupe.catalog.indexing import IndexingJob, index_fonts
from typeloupe.catalog.licenses import License
from typeloupe.catalog.models import Font
from typeloupe.catalog.services import get_font_source
from typeloupe.database import db
from typeloupe.recognition.indexer import get_model_version
from typeloupe.settings import get_settings


@dataclass(frozen=True)
class FontFilter:
    """Selects the fonts that match one value of each non-empty field. Names ignore case."""

    font_ids: Sequence[str] = ()
    family_names: Sequence[str] = ()
    publishers: Sequence[str] = ()
    licenses: Sequence[License] = ()
    origins: Sequence[Origin] = ()

    def build_conditions(self) -> list[ColumnElement[bool]]:
        conditions = [
            (Font.id, self.font_ids),
            (func.lower(Font.family_name), [func.lower(name) for name in self.family_names]),
            (func.lower(Font.publisher), [func.lower(name) for name in self.publishers]),
            (Font.license, self.licenses),
            (Font.origin, self.origins),
        ]
        return [column.in_(values) for column, values in conditions if values]


@dataclass(frozen=True)
class RebuildReport:
    indexed_font_count: int
    failed_fonts: list[SkippedFont]


def count_matching_fonts(font_filter: FontFilter) -> int:
    query = select(func.count(Font.id)).where(*font_filter.build_conditions())
    return db.session.scalars(query).one()


def remove_matching_fonts(font_filter: FontFilter) -> int:
    """Delete the fonts with their files, and return their count."""
    with change_catalog() as touched_hashes:
        statement = delete(Font).where(*font_filter.build_conditions()).returning(Font.content_hash)
        content_hashes = db.session.scalars(statement).all()
        touched_hashes.update(content_hashes)
    return len(content_hashes)


def _create_job(font: Font) -> IndexingJob:
    source = get_font_source(font)
    return IndexingJob(FaceFile(source.path, 0, font.content_hash), source.axis_values)


def reindex_stale_fonts(process_count: int = 1) -> RebuildReport:
    """Describe again, from their stored files, the fonts that another model version indexed."""
    model_version = get_model_version()
    query = select(Font).where(Font.model_version != model_version).order_by(Font.content_hash)
    fonts = db.session.scalars(query).all()
    jobs = [_create_job(font) for font in fonts]
    failed_fonts = []
    font_directory = get_settings().font_directory
    with change_catalog(), index_fonts(jobs, font_directory, process_count) as results:
        for font, result in commit_in_batches(zip(fonts, results, strict=True)):
            if isinstance(result, UnusableFontError):
                label = f"{font.id} ({font.family_name} {font.style_name})"
                failed_fonts.append(SkippedFont(label, str(result)))
            else:
                font.set_descriptor(result, model_version)
    return RebuildReport(len(fonts) - len(failed_fonts), failed_fonts)
