"""Creation and migration of databases, and the `flask database` commands."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import click
from alembic import command
from alembic.config import Config
from flask.cli import AppGroup
from sqlalchemy import Connection, NullPool, create_engine, text
from sqlalchemy.exc import OperationalError, ProgrammingError

from typeloupe.database import CONNECTION_TIMEOUT_SECONDS, parse_database_url
from typeloupe.settings import SERVER_DIRECTORY, get_settings

TERMINATE_OWN_SESSIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
    "WHERE datname = :name AND usename = current_user"
)

database_cli = AppGroup("database", help="Manage the database named by DATABASE_URL.")


@contextmanager
def _connect_to_maintenance_database(database_url: str) -> Iterator[Connection]:
    engine = create_engine(
        parse_database_url(database_url).set(database="postgres"),
        connect_args={"connect_timeout": CONNECTION_TIMEOUT_SECONDS},
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    with engine.connect() as connection:
        yield connection


def create_database_if_absent(database_url: str) -> None:
    name = str(parse_database_url(database_url).database)
    with _connect_to_maintenance_database(database_url) as connection:
        if name not in connection.scalars(text("SELECT datname FROM pg_database")):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )


def migrate_database(database_url: str) -> None:
    config = Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )
    command.upgrade(config, "head")


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `database_url`, then drop it."""
    name = f"typeloupe_temporary_{secrets.token_hex(6)}"
    url = parse_database_url(database_url).set(database=name).render_as_string(hide_password=False)
    create_database_if_absent(url)
    try:
        migrate_database(url)
        yield url
    finally:
        with _connect_to_maintenance_database(url) as connection:
            # WITH (FORCE) would fail for an ordinary role whenever autovacuum is connected.
            connection.execute(TERMINATE_OWN_SESSIONS, {"name": name})
            connection.exec_driver_sql(f"DROP DATABASE {name}")


@contextmanager
def report_database_errors() -> Iterator[None]:
    """End a CLI command with one line when the database is unreachable, forbidden or unmigrated."""
    try:
        yield
    except (OperationalError, ProgrammingError) as error:
        reason = str(error.orig).splitlines()[0]
        message = f"Cannot use the PostgreSQL database named by DATABASE_URL: {reason}"
        raise click.ClickException(message) from error


@database_cli.command("upgrade")
@click.option("--create", "should_create", is_flag=True, help="Create the database if absent.")
@report_database_errors()
def upgrade_database(should_create: bool) -> None:
    """Apply all pending migrations."""
    database_url = get_settings().database_url
    if should_create:
        create_database_if_absent(database_url)
    migrate_database(database_url)
