"""Lists the fonts that a CSV manifest describes."""

import re
from dataclasses import replace
from pathlib import Path

from tqdm import tqdm

from typeloupe.catalog.entries import Family, FontEntry, FontListing, Origin
from typeloupe.catalog.errors import InvalidSourceError
from typeloupe.catalog.faces import Face, create_named_style, read_faces
from typeloupe.catalog.licenses import License
from typeloupe.catalog.sources.addresses import is_web_address
from typeloupe.catalog.sources.spreadsheet import TableRow, read_table
from typeloupe.catalog.styles import list_styles

DEFAULT_ENCODING = "utf-8-sig"
REQUIRED_COLUMNS = ("file", "name", "publisher", "license", "source_url")


def _resolve_font_path(manifest_path: Path, cell: str) -> Path:
    # A manifest written on Windows separates directories with backslashes.
    return manifest_path.parent / cell.replace("\\", "/")


def _find_cell_errors(manifest_path: Path, row: TableRow) -> dict[str, str]:
    """Return a message for each invalid cell, by column."""
    cells = row.cells
    errors = {column: "the cell is empty" for column in REQUIRED_COLUMNS if column not in cells}
    if "file" in cells and not (path := _resolve_font_path(manifest_path, cells["file"])).is_file():
        errors["file"] = f"there is no file {path}"
    if "license" in cells and cells["license"].lower() not in tuple(License):
        errors["license"] = f"{cells['license']!r} is not one of {', '.join(License)}"
    if "source_url" in cells and not is_web_address(cells["source_url"]):
        errors["source_url"] = f"{cells['source_url']!r} is not an http:// or https:// address"
    for column_number, cell in row.surplus_cells.items():
        errors[str(column_number)] = f"{cell!r} has no header; quote cells that hold the delimiter"
    return errors


def _create_family(cells: dict[str, str], has_verified_letters: bool) -> Family:
    style_tags = {tag.strip() for tag in re.split("[,;|]", cells.get("style_tags", "").lower())}
    return Family(
        name=cells["name"],
        publisher=cells["publisher"],
        license=License(cells["license"].lower()),
        source_url=cells["source_url"],
        origin=Origin.MANIFEST,
        style_tags=tuple(sorted(style_tags - {""})),
        has_verified_letters=has_verified_letters,
    )


def _rename_style(face: Face, style_name: str | None) -> Face:
    if style_name is None:
        return face
    style = create_named_style(style_name, face.default_style.weight, face.default_style.is_italic)
    return replace(face, default_style=style)


def list_manifest_fonts(
    manifest_path: Path, encoding: str = DEFAULT_ENCODING, *, has_verified_letters: bool = False
) -> FontListing:
    """List the styles of every valid row, and an error for every invalid cell."""
    listing = FontListing()
    rows = read_table(manifest_path, encoding, REQUIRED_COLUMNS)
    if not rows:
        raise InvalidSourceError(f"{manifest_path} has no rows below its header.")
    for row in tqdm(rows, desc="Reading", unit=" rows", disable=None):
        if cell_errors := _find_cell_errors(manifest_path, row):
            listing.errors += [
                f"{manifest_path}, row {row.number}, column {column}: {message}"
                for column, message in cell_errors.items()
            ]
            continue
        family = _create_family(row.cells, has_verified_letters)
        font_path = _resolve_font_path(manifest_path, row.cells["file"])
        label = f"row {row.number}, column file: {font_path}"
        with listing.skip_unusable(label):
            for face in read_faces(font_path):
                with listing.skip_unusable(label):
                    styles = list_styles(_rename_style(face, row.cells.get("style_name")))
                    listing.entries += [FontEntry(family, style, face.file) for style in styles]
    return listing
