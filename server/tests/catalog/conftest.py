import pytest
from sqlalchemy import select

from typeloupe.catalog.models import Font
from typeloupe.database import db


@pytest.fixture
def source_directory(tmp_path):
    """An empty directory for the files to import."""
    directory = tmp_path / "source"
    directory.mkdir()
    return directory


@pytest.fixture
def run_command(app, app_context):
    return lambda *arguments: app.test_cli_runner().invoke(
        args=["catalog", *map(str, arguments)], catch_exceptions=False
    )


@pytest.fixture
def list_fonts(app_context):
    query = select(Font).order_by(Font.family_name, Font.weight, Font.publisher)
    return lambda: db.session.scalars(query).all()


@pytest.fixture
def list_stored_files(settings):
    return lambda: [path for path in settings.font_directory.rglob("*") if path.is_file()]
