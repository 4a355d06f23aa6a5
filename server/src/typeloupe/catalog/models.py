"""The catalog's tables."""

from enum import StrEnum
from uuid import UUID

import numpy as np
from sqlalchemy import CheckConstraint, Enum, SmallInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from typeloupe.catalog.entries import Origin
from typeloupe.catalog.licenses import License
from typeloupe.database import Base
from typeloupe.recognition.types import FontDescriptor

# Half precision halves the time to load the index, and changes a cosine by less than 0.001.
STORED_EMBEDDING_DTYPE = np.dtype("<f2")


def _create_enum_type(enum_class: type[StrEnum]) -> Enum:
    return Enum(
        enum_class,
        native_enum=False,
        create_constraint=True,
        values_callable=lambda members: [member.value for member in members],
    )


class Font(Base):
    """One style of a family. The license is per style, since foundries give single styles away."""

    __tablename__ = "fonts"
    __table_args__ = (
        CheckConstraint("weight BETWEEN 1 AND 1000", name="weight_range"),
        CheckConstraint("source_url ~* '^https?://'", name="source_url_scheme"),
        # Keeps the 2.5 kB rows whole, so that loading the index needs no TOAST lookup per font.
        {"postgresql_with": {"toast_tuple_target": 8160}},
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    family_name: Mapped[str]
    style_name: Mapped[str]
    weight: Mapped[int] = mapped_column(SmallInteger)
    is_italic: Mapped[bool]
    publisher: Mapped[str]
    license: Mapped[License] = mapped_column(_create_enum_type(License), index=True)
    source_url: Mapped[str]
    origin: Mapped[Origin] = mapped_column(_create_enum_type(Origin))
    precedence: Mapped[int]
    declared_tags: Mapped[list[str]] = mapped_column(ARRAY(Text))

    content_hash: Mapped[str] = mapped_column(index=True)
    axis_values: Mapped[dict[str, float]] = mapped_column(JSONB)

    model_version: Mapped[str] = mapped_column(index=True)
    letterform_tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    embeddings: Mapped[bytes] = mapped_column(deferred=True)
    letterforms: Mapped[bytes] = mapped_column(deferred=True)

    @property
    def style_tags(self) -> list[str]:
        """The declared tags, or without any, those judged from the letterforms."""
        tags = set(self.declared_tags or self.letterform_tags)
        # Google Fonts tags only some of its stencil families.
        if self.origin is Origin.GOOGLE and "stencil" in self.letterform_tags:
            tags.add("stencil")
        return sorted(tags)

    def set_descriptor(self, descriptor: FontDescriptor, model_version: str) -> None:
        self.model_version = model_version
        self.letterform_tags = list(descriptor.style_tags)
        self.embeddings = descriptor.embeddings.astype(STORED_EMBEDDING_DTYPE).tobytes()
        self.letterforms = descriptor.letterforms.tobytes()


class CatalogRevision(Base):
    """A single row whose token changes whenever workers must reload the search index."""

    __tablename__ = "catalog_revision"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    token: Mapped[UUID]
