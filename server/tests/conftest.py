"""Fixtures for tests that need the Flask app or PostgreSQL."""

import httpx
import pytest
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from benchmarks.search_client import SearchClient
from tests.fake_recognizer import FakeRecognizer
from tests.font_factory import add_font
from tests.png_factory import create_blank_png
from typeloupe.app import create_app
from typeloupe.catalog.search_index import get_search_index
from typeloupe.database import Base, db
from typeloupe.database_admin import create_temporary_database
from typeloupe.matches import tasks
from typeloupe.settings import DevelopmentSettings

hypothesis_settings.register_profile(
    "seeded",
    database=None,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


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
    """For tests that use `db.session` directly and send no request."""
    with app.app_context():
        yield


@pytest.fixture
def fetch_rows(app):
    """A function that returns all committed rows of a model."""

    def fetch_rows(model):
        with app.app_context():
            return db.session.scalars(db.select(model)).all()

    return fetch_rows


@pytest.fixture
def client(app):
    return SearchClient(transport=httpx.WSGITransport(app), base_url="http://localhost")


@pytest.fixture
def other_client(app):
    """The client of a second device."""
    return SearchClient(transport=httpx.WSGITransport(app), base_url="http://localhost")


@pytest.fixture
def upload_key(client):
    return client.create_upload(create_blank_png())


@pytest.fixture
def font(app):
    with app.app_context():
        return add_font()


@pytest.fixture
def fake_recognizer(monkeypatch):
    recognizer = FakeRecognizer()
    monkeypatch.setattr(tasks, "get_recognizer", lambda: recognizer)
    monkeypatch.setattr(tasks, "get_current_index", lambda: get_search_index("test"))
    return recognizer
