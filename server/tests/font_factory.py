"""Adds fonts to the test database."""

from functools import cache

import numpy as np

from tests.starter_fonts import get_woff_path
from typeloupe.catalog.changes import publish_changes
from typeloupe.catalog.entries import FaceFile, Origin
from typeloupe.catalog.importer import import_fonts
from typeloupe.catalog.licenses import License
from typeloupe.catalog.models import STORED_EMBEDDING_DTYPE, Font
from typeloupe.catalog.sources.manifest import list_manifest_fonts
from typeloupe.catalog.storage import store_face
from typeloupe.database import db
from typeloupe.recognition.types import EMBEDDING_SHAPE, LETTERFORM_SHAPE
from typeloupe.settings import REPOSITORY_DIRECTORY, get_settings


def add_font(package="lobster", **columns):
    """Commit an invented family with the outlines of `package` and all-zero embeddings."""
    family_name = columns.pop("family_name", "Example Script")
    store_face(get_settings().font_directory, FaceFile(get_woff_path(package), 0, package))
    default_columns = {
        "id": f"f_{family_name.lower().replace(' ', '_')}",
        "family_name": family_name,
        "style_name": "Regular",
        "weight": 400,
        "is_italic": False,
        "publisher": "Example Foundry",
        "license": License.FREE,
        "source_url": "https://foundry.example/fonts",
        "origin": Origin.MANIFEST,
        "precedence": 0,
        "declared_tags": [],
        "content_hash": package,
        "axis_values": {},
        "model_version": "test",
        "letterform_tags": [],
        "embeddings": np.zeros(EMBEDDING_SHAPE, STORED_EMBEDDING_DTYPE).tobytes(),
        "letterforms": np.zeros(LETTERFORM_SHAPE, np.uint8).tobytes(),
    }
    font = Font(**default_columns | columns)
    db.session.add(font)
    publish_changes()
    return font


@cache
def list_starter_fonts():
    return list_manifest_fonts(REPOSITORY_DIRECTORY / "dev/starter-catalog.csv")


def import_starter_fonts(*family_names):
    """Import all styles of these starter families through the real indexer."""
    entries = list_starter_fonts().entries
    return import_fonts([entry for entry in entries if entry.family.name in family_names])
