"""Writes the font files, manifests and checkouts that the catalog tests import."""

import csv

from fontTools.fontBuilder import addFvar
from fontTools.ttLib import TTCollection, TTFont

from tests.starter_fonts import get_starter_font_path
from typeloupe.catalog.faces import NameId

DEFAULT_NAMES = {
    "family": "Example Sans",
    "subfamily": "Regular",
    "manufacturer": "Example Foundry",
    "vendor_url": "https://foundry.example/",
    "license": "Licensed under the SIL Open Font License, Version 1.1.",
}
DEFAULT_MANIFEST_ROW = {
    "file": "example.ttf",
    "name": "Example Sans",
    "publisher": "Example Foundry",
    "license": "commercial",
    "source_url": "https://foundry.example/sans",
    "style_tags": "",
    "style_name": "",
}


def create_font(package="lato", *, weight_class=400, axes=None, instances=None, **names):
    """Return the outlines of `package` under an invented name table.

    `axes` maps tags to (minimum, default, maximum), and `instances` names to axis values.
    """
    font = TTFont(get_starter_font_path(package), recalcTimestamp=False)
    font["OS/2"].usWeightClass = weight_class
    font["name"].names = []
    for field, text in (DEFAULT_NAMES | names).items():
        font["name"].setName(text, NameId[field.upper()], platformID=3, platEncID=1, langID=0x409)
    if axes:
        addFvar(
            font,
            [(tag, *values, tag) for tag, values in axes.items()],
            [{"stylename": name, "location": values} for name, values in (instances or {}).items()],
        )
    return font


def create_symbol_font():
    """Return a font that maps every character, letters included, to a symbol."""
    font = create_font()
    symbol_names = [font.getBestCmap()[ord(symbol)] for symbol in "|*¤÷»±¬^~"]
    for table in font["cmap"].tables:
        table.cmap = {code: symbol_names[code % len(symbol_names)] for code in table.cmap}
    return font


def save_font(font, path):
    path.parent.mkdir(parents=True, exist_ok=True)
    font.flavor = {".woff": "woff", ".woff2": "woff2"}.get(path.suffix)
    font.save(path)
    return path


def write_font(path, package="lato", **options):
    return save_font(create_font(package, **options), path)


def write_collection(path, fonts):
    collection = TTCollection()
    collection.fonts = fonts
    collection.save(path)


def write_manifest(directory, *rows):
    """Write manifest.csv, where each of `rows` overrides cells of the default row."""
    path = directory / "manifest.csv"
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, DEFAULT_MANIFEST_ROW)
        writer.writeheader()
        writer.writerows(DEFAULT_MANIFEST_ROW | row for row in rows)
    return path


def write_google_family(checkout_directory, name, package="lato", extra_metadata=""):
    directory = checkout_directory / "ofl" / name.lower().replace(" ", "")
    write_font(directory / "Regular.ttf", package, family=name)
    (directory / "METADATA.pb").write_text(
        f"""
        name: "{name}"
        designer: "Example Designer"
        category: "DISPLAY"
        fonts {{ style: "normal" weight: 400 filename: "Regular.ttf" }}
        {extra_metadata}
        """
    )
    return directory


def write_google_tags(checkout_directory, *lines):
    path = checkout_directory / "tags/all/families.csv"
    path.parent.mkdir(parents=True)
    path.write_text("\n".join(lines))
