"""Font files under FONT_DIRECTORY, named by the content hash of the imported face."""

from collections.abc import Mapping
from io import BytesIO
from pathlib import Path
from uuid import uuid4

from fontTools.ttLib import TTFont

from typeloupe.catalog.entries import FaceFile
from typeloupe.catalog.errors import convert_font_errors
from typeloupe.rendering.fonts import FontSource


def get_stored_path(font_directory: Path, content_hash: str) -> Path:
    return font_directory / f"{content_hash[:2]}/{content_hash}.sfnt"


def get_stored_source(
    font_directory: Path, content_hash: str, axis_values: Mapping[str, float]
) -> FontSource:
    path = get_stored_path(font_directory, content_hash)
    return FontSource(path, tuple(sorted(axis_values.items())))


@convert_font_errors()
def _extract_face(file: FaceFile) -> bytes:
    output = BytesIO()
    with TTFont(
        file.path, fontNumber=file.face_index, recalcBBoxes=False, recalcTimestamp=False
    ) as font:
        font.flavor = None
        font.save(output, reorderTables=None)
    return output.getvalue()


def store_face(font_directory: Path, file: FaceFile) -> Path:
    """Store `file` as an uncompressed single-face font, unless it is stored already."""
    stored_path = get_stored_path(font_directory, file.content_hash)
    if stored_path.exists():
        return stored_path
    stored_path.parent.mkdir(parents=True, exist_ok=True)
    # The rename is atomic, so an interrupted import leaves no truncated font behind.
    temporary_path = stored_path.with_suffix(f".{uuid4().hex}.tmp")
    temporary_path.write_bytes(_extract_face(file))
    return temporary_path.replace(stored_path)
