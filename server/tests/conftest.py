"""Fixtures for tests that need the Flask app or PostgreSQL."""

import pytest

from typeloupe.app import create_app
from typeloupe.database import Base, db
from typeloupe.database_admin import create_temporary_database
from typeloupe.settings import DevelopmentSettings


@pytest.fixture(scope="session")
def database_url():
    """A migrated database for this run, on the server named by DATABASE_URL."""
    with create_temporary_database(DevelopmentSettings().database_url) as url:
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    return DevelopmentSettings(
        _env_file=None,
        database_url=database_url,
        font_directory=tmp_path / "font-directory",
        celery_broker_url="",
    )


@pytest.fixture
def app(settings):
    """An app on empty tables."""
    app = create_app(settings)
    yield app
    with app.app_context():
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        db.engine.dispose()


@pytest.fixture
def app_context(app):
    """For tests that use `db.session` directly."""
    with app.app_context():
        yield


@pytest.fixture
def client(app):
    return app.test_client()
