"""Real fonts for tests, from the Fontsource packages of the starter catalog."""

from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory

from typeloupe.catalog.entries import FaceFile
from typeloupe.catalog.storage import store_face
from typeloupe.rendering.fonts import FontSource
from typeloupe.settings import REPOSITORY_DIRECTORY

# Removed when the interpreter exits.
_output_directory = TemporaryDirectory(prefix="typeloupe-starter-fonts-")


def get_woff_path(package, weight=400, style="normal"):
    """Return the Latin web font of `@fontsource/{package}`; `style` is "normal" or "italic"."""
    files_directory = REPOSITORY_DIRECTORY / "node_modules/@fontsource" / package / "files"
    # Some packages have only WOFF2, which takes longer to unpack than WOFF.
    return min(files_directory.glob(f"{package}-latin-{weight}-{style}.woff*"))


@cache
def get_starter_font_path(package, weight=400, style="normal"):
    """Return the same font as an uncompressed file, which the renderer can open."""
    woff_path = get_woff_path(package, weight, style)
    return store_face(Path(_output_directory.name), FaceFile(woff_path, 0, woff_path.stem))


def get_starter_font_source(package, weight=400, style="normal"):
    return FontSource(get_starter_font_path(package, weight, style))
