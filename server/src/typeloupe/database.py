"""The SQLAlchemy extension and the base class of all models."""

from contextlib import suppress
from datetime import datetime

from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, DateTime, MetaData, Text, exc, make_url
from sqlalchemy.orm import DeclarativeBase, registry

CONNECTION_TIMEOUT_SECONDS = 3
CONNECTIONS_PER_PROCESS = 10
DATABASE_OUTAGE_ERRORS = (exc.InterfaceError, exc.OperationalError, exc.TimeoutError)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s_%(referred_table_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    registry = registry(
        metadata=metadata, type_annotation_map={str: Text, datetime: DateTime(timezone=True)}
    )


# Without expiry, reading an attribute after a commit does not check a connection out again.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def parse_database_url(database_url: str) -> URL:
    """Parse `database_url` and select psycopg2, which is not SQLAlchemy's default driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")


def init_database(app: Flask, database_url: str) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "connect_args": {"connect_timeout": CONNECTION_TIMEOUT_SECONDS},
        "hide_parameters": True,
        "max_overflow": 0,
        "pool_pre_ping": True,
        "pool_size": CONNECTIONS_PER_PROCESS,
        "pool_timeout": CONNECTION_TIMEOUT_SECONDS,
    }
    db.init_app(app)
    app.teardown_appcontext(_end_transaction)


def _end_transaction(_error: BaseException | None) -> None:
    # Runs before Flask-SQLAlchemy's teardown, where a lost connection would turn a finished
    # response into a 500.
    with suppress(*DATABASE_OUTAGE_ERRORS):
        db.session.close()
