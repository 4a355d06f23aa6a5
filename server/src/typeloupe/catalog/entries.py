"""What a source of fonts offers to the catalog, before anything is stored."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from pathlib import Path

from typeloupe.catalog.errors import UnusableFontError
from typeloupe.catalog.licenses import License

EARLIEST_RELEASE_DATE = date(2000, 1, 1)
UNKNOWN_RELEASE_DATE = date(2200, 1, 1)
SCRIPT_RANK_UNIT = 10**7
RELEASE_DAY_UNIT = 10**2


class Origin(StrEnum):
    """The command that imported a font, from the least to the most reliable metadata."""

    DIRECTORY = "directory"
    MANIFEST = "manifest"
    GOOGLE = "google"

    @property
    def reliability(self) -> int:
        return list(Origin).index(self)


@dataclass(frozen=True, slots=True)
class FaceFile:
    """One face of a font file in any supported format."""

    path: Path
    face_index: int  # above 0 only in a collection
    content_hash: str


@dataclass(frozen=True, slots=True)
class Style:
    name: str
    weight: int  # CSS font weight
    is_italic: bool
    axis_values: tuple[tuple[str, float], ...] = ()  # sorted by tag; empty for a static font


@dataclass(frozen=True, slots=True)
class Family:
    name: str
    publisher: str
    license: License
    source_url: str
    origin: Origin
    style_tags: tuple[str, ...] = ()
    has_verified_letters: bool = False  # if so, import it even if the recognizer cannot read it
    is_latin_first: bool = True
    release_date: date = UNKNOWN_RELEASE_DATE

    @property
    def precedence(self) -> int:
        """Sort key among families with the same letters; the lowest is taken as the original.

        Its decimal digits hold, most significant first: whether another script comes before
        Latin (1 digit), the release day (5 digits) and the length of the name (2 digits).
        """
        script_rank = 0 if self.is_latin_first else 1
        release_day = (self.release_date - EARLIEST_RELEASE_DATE).days
        name_length = min(len(self.name), 99)
        return script_rank * SCRIPT_RANK_UNIT + release_day * RELEASE_DAY_UNIT + name_length


@dataclass(frozen=True, slots=True)
class FontEntry:
    family: Family
    style: Style
    file: FaceFile

    @property
    def label(self) -> str:
        return f"{self.file.path} ({self.family.name} {self.style.name})"


@dataclass(frozen=True, slots=True)
class SkippedFont:
    label: str
    reason: str


@dataclass
class FontListing:
    entries: list[FontEntry] = field(default_factory=list)
    skipped_fonts: list[SkippedFont] = field(default_factory=list)
    errors: list[str] = field(default_factory=list)  # mistakes that the operator must correct

    @contextmanager
    def skip_unusable(self, label: str | Path) -> Iterator[None]:
        """Record `label` as skipped if the block raises `UnusableFontError`."""
        try:
            yield
        except UnusableFontError as error:
            self.skipped_fonts.append(SkippedFont(str(label), str(error)))
