"""Decides which stored font an entry is, so that font ids stay stable across imports."""

import hashlib
from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import select

from typeloupe.catalog.entries import FontEntry, Origin
from typeloupe.catalog.licenses import License
from typeloupe.catalog.models import Font
from typeloupe.catalog.names import normalize_name
from typeloupe.database import db

FONT_ID_DIGIT_COUNT = 16


def _get_namespace(license: License, publisher: str) -> str:
    """Two foundries may each have a "Garamond", but a name is unique within Google Fonts."""
    return "fonts.google.com" if license is License.GOOGLE else normalize_name(publisher)


def _get_name_key(family_name: str, style_name: str) -> str:
    return f"{normalize_name(family_name)} {normalize_name(style_name)}"


def derive_font_id(entry: FontEntry) -> str:
    """Return the id for a new font. It is the same in every database and for every file version."""
    namespace = _get_namespace(entry.family.license, entry.family.publisher)
    key = f"{namespace} {_get_name_key(entry.family.name, entry.style.name)}"
    return f"f_{hashlib.sha256(key.encode()).hexdigest()[:FONT_ID_DIGIT_COUNT]}"


def _is_same_font(font: Font, entry: FontEntry) -> bool:
    """Compare a font and an entry whose family and style names are equal."""
    family = entry.family
    is_local_copy_of_google_font = (
        font.origin is Origin.DIRECTORY and family.license is License.GOOGLE
    ) or (family.origin is Origin.DIRECTORY and font.license is License.GOOGLE)
    namespace = _get_namespace(family.license, family.publisher)
    return (
        _get_namespace(font.license, font.publisher) == namespace
        or font.content_hash == entry.file.content_hash
        or is_local_copy_of_google_font
    )


def find_stored_fonts(entries: Sequence[FontEntry]) -> list[Font | None]:
    """Return the stored font for each of `entries`, or None where the entry is new."""
    family_keys = {normalize_name(entry.family.name) for entry in entries}
    stored_names = db.session.scalars(select(Font.family_name).distinct())
    family_names = [name for name in stored_names if normalize_name(name) in family_keys]

    fonts_by_id = {}
    fonts_by_name_key = defaultdict(list)
    query = select(Font).where(Font.family_name.in_(family_names)).order_by(Font.id)
    for font in db.session.scalars(query):
        fonts_by_id[font.id] = font
        fonts_by_name_key[_get_name_key(font.family_name, font.style_name)].append(font)

    def find_stored_font(entry: FontEntry) -> Font | None:
        namesakes = fonts_by_name_key[_get_name_key(entry.family.name, entry.style.name)]
        matching_fonts = (font for font in namesakes if _is_same_font(font, entry))
        return fonts_by_id.get(derive_font_id(entry)) or next(matching_fonts, None)

    return [find_stored_font(entry) for entry in entries]
