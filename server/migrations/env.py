"""Alembic's entry point. The URL comes from the caller's configuration or from the settings."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import typeloupe.app  # noqa: F401 (imports every model)
from typeloupe.database import Base, parse_database_url
from typeloupe.settings import load_settings

database_url = context.config.attributes.get("database_url") or load_settings().database_url
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
