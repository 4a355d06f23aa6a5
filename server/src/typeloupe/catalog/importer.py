"""Brings the catalog up to date with a list of entries."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import StrEnum

from typeloupe.catalog.changes import change_catalog, commit_in_batches
from typeloupe.catalog.entries import FontEntry, SkippedFont
from typeloupe.catalog.errors import UnusableFontError
from typeloupe.catalog.identity import derive_font_id, find_stored_fonts
from typeloupe.catalog.indexing import IndexingJob, IndexingResult, index_fonts
from typeloupe.catalog.models import Font
from typeloupe.catalog.services import get_font_source
from typeloupe.database import db
from typeloupe.recognition.indexer import get_model_version
from typeloupe.recognition.types import FontDescriptor
from typeloupe.settings import get_settings

DUPLICATE_REASON = "duplicate: an earlier file has the same family, style and publisher"
NO_LETTERS_REASON = "symbol, barcode or non-Latin font: it draws other shapes for Latin letters"


class Outcome(StrEnum):
    ADDED = "added"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    SUPERSEDED = "already imported from a more reliable source"


@dataclass
class ImportReport:
    font_counts: Counter[Outcome] = field(default_factory=Counter)
    skipped_fonts: list[SkippedFont] = field(default_factory=list)


@dataclass(frozen=True, slots=True)
class _PendingFont:
    """An entry whose outlines have no current embeddings."""

    font_id: str
    entry: FontEntry
    stored_font: Font | None


def _apply_entry(font: Font, entry: FontEntry) -> None:
    font.family_name = entry.family.name
    font.publisher = entry.family.publisher
    font.license = entry.family.license
    font.source_url = entry.family.source_url
    font.origin = entry.family.origin
    font.precedence = entry.family.precedence
    font.declared_tags = list(entry.family.style_tags)
    font.style_name = entry.style.name
    font.weight = entry.style.weight
    font.is_italic = entry.style.is_italic
    font.axis_values = dict(entry.style.axis_values)
    font.content_hash = entry.file.content_hash


def _is_indexed(font: Font, entry: FontEntry) -> bool:
    return (
        font.model_version == get_model_version()
        and font.content_hash == entry.file.content_hash
        and font.axis_values == dict(entry.style.axis_values)
        and get_font_source(font).path.exists()
    )


def _update_indexed_fonts(entries: Sequence[FontEntry], report: ImportReport) -> list[_PendingFont]:
    """Settle the entries that need no indexing, and return the others."""
    pending_fonts = []
    seen_font_ids = set()
    for entry, font in zip(entries, find_stored_fonts(entries), strict=True):
        font_id = font.id if font else derive_font_id(entry)
        if font_id in seen_font_ids:
            report.skipped_fonts.append(SkippedFont(entry.label, DUPLICATE_REASON))
        elif font and font.origin.reliability > entry.family.origin.reliability:
            report.font_counts[Outcome.SUPERSEDED] += 1
        elif font and _is_indexed(font, entry):
            _apply_entry(font, entry)
            outcome = Outcome.UPDATED if db.session.is_modified(font) else Outcome.UNCHANGED
            report.font_counts[outcome] += 1
        else:
            pending_fonts.append(_PendingFont(font_id, entry, font))
        seen_font_ids.add(font_id)
    db.session.commit()
    return pending_fonts


def _save_font(pending: _PendingFont, descriptor: FontDescriptor) -> Outcome:
    font = pending.stored_font or Font(id=pending.font_id)
    _apply_entry(font, pending.entry)
    font.set_descriptor(descriptor, get_model_version())
    db.session.add(font)
    return Outcome.UPDATED if pending.stored_font else Outcome.ADDED


def _record_result(pending: _PendingFont, result: IndexingResult, report: ImportReport) -> None:
    entry = pending.entry
    if isinstance(result, UnusableFontError):
        report.skipped_fonts.append(SkippedFont(entry.label, str(result)))
    elif result.draws_latin_letters or entry.family.has_verified_letters:
        report.font_counts[_save_font(pending, result)] += 1
    else:
        report.skipped_fonts.append(SkippedFont(entry.label, NO_LETTERS_REASON))


def import_fonts(entries: Sequence[FontEntry], process_count: int = 1) -> ImportReport:
    """Add or update a font for each entry. Repeating the call resumes it, or changes nothing."""
    report = ImportReport()
    with change_catalog() as touched_hashes:
        pending_fonts = _update_indexed_fonts(entries, report)
        jobs = [IndexingJob(p.entry.file, p.entry.style.axis_values) for p in pending_fonts]
        with index_fonts(jobs, get_settings().font_directory, process_count) as results:
            for pending, result in commit_in_batches(zip(pending_fonts, results, strict=True)):
                touched_hashes.add(pending.entry.file.content_hash)
                if pending.stored_font:
                    touched_hashes.add(pending.stored_font.content_hash)
                _record_result(pending, result, report)
    return report
