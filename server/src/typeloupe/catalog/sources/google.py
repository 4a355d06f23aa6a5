"""Lists the fonts of a checkout of the google/fonts repository."""

from dataclasses import replace
from datetime import date
from pathlib import Path
from urllib.parse import quote_plus

from gfmetadata import FamilyProto, FontProto, text_format
from tqdm import tqdm

from typeloupe.catalog.entries import (
    UNKNOWN_RELEASE_DATE,
    Family,
    FontEntry,
    FontListing,
    Origin,
    Style,
)
from typeloupe.catalog.errors import InvalidSourceError, UnusableFontError
from typeloupe.catalog.faces import read_faces
from typeloupe.catalog.licenses import License
from typeloupe.catalog.names import REGULAR_WEIGHT, compose_style_name
from typeloupe.catalog.sources.google_tags import (
    TagScores,
    is_symbol_family,
    read_tag_scores,
    select_style_tags,
)
from typeloupe.catalog.styles import list_styles

GOOGLE_FONTS_URL = "https://github.com/google/fonts.git"
LICENSE_DIRECTORY_NAMES = ("ofl", "apache", "ufl")


def _read_metadata(metadata_path: Path) -> FamilyProto:
    try:
        text = metadata_path.read_text(encoding="utf-8")
        return text_format.Parse(text, FamilyProto(), allow_unknown_field=True)
    except (text_format.ParseError, UnicodeDecodeError) as error:
        raise UnusableFontError(f"invalid METADATA.pb ({error})") from error


def _parse_release_date(date_added: str) -> date:
    try:
        return date.fromisoformat(date_added)
    except ValueError:
        return UNKNOWN_RELEASE_DATE


def _create_family(metadata: FamilyProto, scores: TagScores) -> Family:
    if not (metadata.name and metadata.designer):
        raise UnusableFontError("METADATA.pb lacks `name` or `designer`")
    if is_symbol_family(metadata, scores):
        raise UnusableFontError("symbol, barcode or redaction font")
    specimen_path = "noto/specimen" if metadata.is_noto else "specimen"
    return Family(
        name=metadata.name,
        publisher=metadata.designer,
        license=License.GOOGLE,
        source_url=f"https://fonts.google.com/{specimen_path}/{quote_plus(metadata.name)}",
        origin=Origin.GOOGLE,
        style_tags=select_style_tags(metadata, scores),
        # The Playwrite families list no Latin subset, but Google has tagged their letters.
        has_verified_letters="latin" in metadata.subsets or bool(scores),
        is_latin_first=metadata.primary_script in ("", "Latn"),
        release_date=_parse_release_date(metadata.date_added),
    )


def _list_file_entries(family: Family, font: FontProto, path: Path) -> list[FontEntry]:
    weight, is_italic = font.weight or REGULAR_WEIGHT, font.style == "italic"
    declared_style = Style(compose_style_name(weight, is_italic), weight, is_italic)
    face = replace(read_faces(path)[0], default_style=declared_style)
    # Families for other scripts mostly repeat the Latin of a sibling, which has the other axes.
    styles = list_styles(face, vary_weight_only=not family.is_latin_first)
    return [FontEntry(family, style, face.file) for style in styles]


def list_google_fonts(checkout_directory: Path) -> FontListing:
    """List every style of every family in `checkout_directory`. Needs no database."""
    metadata_paths = [
        path
        for directory_name in LICENSE_DIRECTORY_NAMES
        for path in sorted(checkout_directory.glob(f"{directory_name}/*/METADATA.pb"))
    ]
    if not metadata_paths:
        raise InvalidSourceError(
            f"{checkout_directory} is not a google/fonts checkout: it has no ofl/*/METADATA.pb."
        )
    scores_by_family = read_tag_scores(checkout_directory)
    listing = FontListing()
    for metadata_path in tqdm(metadata_paths, desc="Reading", unit=" families", disable=None):
        with listing.skip_unusable(metadata_path.parent):
            metadata = _read_metadata(metadata_path)
            family = _create_family(metadata, scores_by_family[metadata.name])
            # A few families list both static and variable files for the same styles.
            entries_by_style_name = {}
            for font in metadata.fonts:
                path = metadata_path.parent / font.filename
                with listing.skip_unusable(path):
                    for entry in _list_file_entries(family, font, path):
                        entries_by_style_name[entry.style.name] = entry
            listing.entries += entries_by_style_name.values()
    return listing
