"""Queries on the catalog."""

from collections.abc import Collection

from sqlalchemy import func, select

from typeloupe.catalog.licenses import LICENSES_BY_CATEGORY, Category, License
from typeloupe.catalog.models import Font
from typeloupe.catalog.storage import get_stored_source
from typeloupe.database import db
from typeloupe.rendering.fonts import FontSource
from typeloupe.settings import get_settings


def find_font(font_id: str) -> Font | None:
    return db.session.get(Font, font_id)


def find_fonts(font_ids: Collection[str]) -> dict[str, Font]:
    """Return the fonts by id. Ids that are not in the catalog are left out."""
    return {font.id: font for font in db.session.scalars(select(Font).where(Font.id.in_(font_ids)))}


def get_font_source(font: Font) -> FontSource:
    return get_stored_source(get_settings().font_directory, font.content_hash, font.axis_values)


def count_fonts_by_license() -> dict[License, int]:
    rows = db.session.execute(select(Font.license, func.count()).group_by(Font.license))
    return dict.fromkeys(License, 0) | dict(rows.all())


def count_fonts_by_category() -> dict[Category, int]:
    font_counts = count_fonts_by_license()
    return {
        category: sum(font_counts[license] for license in licenses)
        for category, licenses in LICENSES_BY_CATEGORY.items()
    }


def count_families() -> int:
    return db.session.scalars(select(func.count(Font.family_name.distinct()))).one()


def count_stale_fonts(model_version: str) -> int:
    query = select(func.count()).where(Font.model_version != model_version)
    return db.session.scalars(query).one()
