"""Lists the fonts under a directory, described by their own name tables."""

from dataclasses import dataclass
from pathlib import Path

from tqdm import tqdm

from typeloupe.catalog.entries import Family, FontEntry, FontListing, Origin
from typeloupe.catalog.errors import InvalidSourceError, UnusableFontError
from typeloupe.catalog.faces import Face, NameId, read_faces
from typeloupe.catalog.licenses import License
from typeloupe.catalog.sources.addresses import is_web_address
from typeloupe.catalog.sources.license_text import classify_license
from typeloupe.catalog.styles import list_styles

FONT_SUFFIXES = (".otf", ".ttf", ".otc", ".ttc", ".woff2", ".woff")


@dataclass(frozen=True)
class FallbackMetadata:
    """The operator's values for whatever a font's name table does not state."""

    publisher: str | None = None
    license: License | None = None
    source_url: str | None = None


def _find_source_url(face: Face) -> str | None:
    for text in (face.names[NameId.VENDOR_URL], face.names[NameId.DESIGNER_URL]):
        # Many fonts state an address without a scheme, from before their site had HTTPS.
        address = text if "://" in text else f"http://{text}"
        if "." in address and is_web_address(address):
            return address
    return None


def _create_family(face: Face, fallback: FallbackMetadata) -> Family:
    if not face.family_name:
        raise UnusableFontError("its name table has no family name; list it in a manifest")
    names = face.names
    publisher = names[NameId.MANUFACTURER] or names[NameId.DESIGNER] or fallback.publisher
    license_text = f"{names[NameId.LICENSE]} {names[NameId.COPYRIGHT]}"
    license = classify_license(license_text, names[NameId.LICENSE_URL]) or fallback.license
    source_url = _find_source_url(face) or fallback.source_url
    if publisher and license and source_url:
        return Family(face.family_name, publisher, license, source_url, Origin.DIRECTORY)
    values = {"--publisher": publisher, "--license": license, "--source-url": source_url}
    missing_options = ", ".join(option for option, value in values.items() if not value)
    raise UnusableFontError(f"its name table lacks metadata; supply {missing_options}")


def list_directory_fonts(directory: Path, fallback: FallbackMetadata) -> FontListing:
    """List every style of every font file under `directory`, at any depth."""
    paths = sorted(
        (p for p in directory.rglob("*") if p.suffix.lower() in FONT_SUFFIXES and not p.is_dir()),
        # Of a font's copies the first is imported, and web formats are often subsets.
        key=lambda path: (FONT_SUFFIXES.index(path.suffix.lower()), path),
    )
    if not paths:
        raise InvalidSourceError(f"{directory} holds no {', '.join(FONT_SUFFIXES)} file.")
    listing = FontListing()
    for path in tqdm(paths, desc="Reading", unit=" files", disable=None):
        with listing.skip_unusable(path):
            for face in read_faces(path):
                with listing.skip_unusable(path):
                    styles = list_styles(face)
                    family = _create_family(face, fallback)
                    listing.entries += [FontEntry(family, style, face.file) for style in styles]
    return listing
