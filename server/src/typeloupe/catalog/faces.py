"""Reads what a font file says about itself."""

import hashlib
from dataclasses import dataclass
from enum import IntEnum
from io import BytesIO
from pathlib import Path
from string import ascii_lowercase, ascii_uppercase

from fontTools.ttLib import TTCollection, TTFont

from typeloupe.catalog.entries import FaceFile, Style
from typeloupe.catalog.errors import convert_font_errors
from typeloupe.catalog.names import (
    REGULAR_WEIGHT,
    WEIGHT_NAMES,
    compose_style_name,
    is_italic_name,
    move_weight_to_style,
    parse_weight,
)

COLLECTION_SIGNATURE = b"ttcf"
OUTLINE_TABLE_TAGS = ("glyf", "CFF ", "CFF2")
MAC_STYLE_ITALIC_FLAG = 0b10
# Older font editors write 500 for a regular style.
DELIBERATE_WEIGHT_CLASSES = WEIGHT_NAMES.keys() - {500}


class NameId(IntEnum):
    """Records of the OpenType `name` table."""

    COPYRIGHT = 0
    FAMILY = 1
    SUBFAMILY = 2
    MANUFACTURER = 8
    DESIGNER = 9
    VENDOR_URL = 11
    DESIGNER_URL = 12
    LICENSE = 13
    LICENSE_URL = 14
    TYPOGRAPHIC_FAMILY = 16
    TYPOGRAPHIC_SUBFAMILY = 17


@dataclass(frozen=True)
class Axis:
    minimum: float
    default: float
    maximum: float

    def clamp_value(self, value: float) -> float:
        return float(min(max(value, self.minimum), self.maximum))


@dataclass(frozen=True)
class Face:
    file: FaceFile
    names: dict[NameId, str]  # empty strings for absent records
    family_name: str
    default_style: Style
    axes: dict[str, Axis]  # by tag; empty for a static font
    named_instances: dict[str, dict[str, float]]  # axis values by style name
    has_latin_alphabet: bool
    has_outlines: bool


def create_named_style(name: str, fallback_weight: float, is_flagged_italic: bool) -> Style:
    """Describe a style by its name first, since many fonts declare a wrong weight class."""
    is_weight_plausible = min(WEIGHT_NAMES) <= fallback_weight <= max(WEIGHT_NAMES)
    declared_weight = round(fallback_weight) if is_weight_plausible else REGULAR_WEIGHT
    is_italic = is_flagged_italic or is_italic_name(name)
    return Style(name, parse_weight(name) or declared_weight, is_italic)


def _read_name(font: TTFont, name_id: int) -> str:
    text = font["name"].getDebugName(name_id) if "name" in font else None
    # Old font editors pad names with NUL, which PostgreSQL rejects.
    return " ".join((text or "").replace("\0", "").split())


def _has_latin_alphabet(font: TTFont) -> bool:
    character_map = font.getBestCmap() or {}
    return any(
        all(ord(letter) in character_map for letter in alphabet)
        for alphabet in (ascii_uppercase, ascii_lowercase)
    )


def _select_family_and_style(names: dict[NameId, str], weight_class: int) -> tuple[str, str]:
    family_name = names[NameId.TYPOGRAPHIC_FAMILY] or names[NameId.FAMILY]
    style_name = names[NameId.TYPOGRAPHIC_SUBFAMILY] or names[NameId.SUBFAMILY] or "Regular"
    # With a regular weight class, a name such as "Archivo Black" is the family's own.
    if names[NameId.TYPOGRAPHIC_FAMILY] or weight_class == REGULAR_WEIGHT:
        return family_name, style_name
    family_name, style_name = move_weight_to_style(family_name, style_name)
    # Web fonts cut from a variable font may all be named "Regular".
    if style_name in ("Regular", "Italic") and weight_class in DELIBERATE_WEIGHT_CLASSES:
        style_name = compose_style_name(weight_class, style_name == "Italic")
    return family_name, style_name


def _read_face(font: TTFont, file: FaceFile) -> Face:
    names = {name_id: _read_name(font, name_id) for name_id in NameId}
    axes, instances = (font["fvar"].axes, font["fvar"].instances) if "fvar" in font else ([], [])
    weight_class = font["OS/2"].usWeightClass if "OS/2" in font else REGULAR_WEIGHT
    is_flagged_italic = bool(font["head"].macStyle & MAC_STYLE_ITALIC_FLAG)
    family_name, style_name = _select_family_and_style(names, weight_class)
    return Face(
        file=file,
        names=names,
        family_name=family_name,
        default_style=create_named_style(style_name, weight_class, is_flagged_italic),
        axes={axis.axisTag: Axis(axis.minValue, axis.defaultValue, axis.maxValue) for axis in axes},
        named_instances={
            name: instance.coordinates
            for instance in instances
            if (name := _read_name(font, instance.subfamilyNameID))
        },
        has_latin_alphabet=_has_latin_alphabet(font),
        has_outlines=any(tag in font for tag in OUTLINE_TABLE_TAGS),
    )


@convert_font_errors()
def read_faces(path: Path) -> list[Face]:
    """Read a TTF, OTF, TTC, WOFF or WOFF2 file, or raise `UnusableFontError`."""
    content = path.read_bytes()
    file_hash = hashlib.sha256(content).hexdigest()
    if not content.startswith(COLLECTION_SIGNATURE):
        return [_read_face(TTFont(BytesIO(content), lazy=True), FaceFile(path, 0, file_hash))]
    return [
        _read_face(font, FaceFile(path, face_index, f"{file_hash}-{face_index}"))
        for face_index, font in enumerate(TTCollection(BytesIO(content), lazy=True))
    ]
