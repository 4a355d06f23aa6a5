"""The license classes of fonts, and the matching categories that select them."""

from enum import StrEnum


class License(StrEnum):
    FREE = "free"
    FREEMIUM = "freemium"
    COMMERCIAL = "commercial"
    GOOGLE = "google"


class Category(StrEnum):
    ALL = "all"
    FREEMIUM = "freemium"
    COMMERCIAL = "commercial"
    GOOGLE = "google"


LICENSES_BY_CATEGORY: dict[Category, tuple[License, ...]] = {
    Category.ALL: tuple(License),
    Category.FREEMIUM: (License.FREE, License.FREEMIUM),
    Category.COMMERCIAL: (License.COMMERCIAL,),
    Category.GOOGLE: (License.GOOGLE,),
}
