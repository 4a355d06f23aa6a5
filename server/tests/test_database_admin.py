from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from typeloupe.app import create_app
from typeloupe.database import Base, db
from typeloupe.uploads.models import Upload


def test_migrations_match_the_models(app_context):
    migration_context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(migration_context, Base.metadata) == []


def test_upgrade_of_a_current_database_keeps_its_rows(app, upload_key, fetch_rows):
    result = app.test_cli_runner().invoke(args=["database", "upgrade", "--create"])

    assert result.exit_code == 0
    assert [upload.key for upload in fetch_rows(Upload)] == [upload_key]


def test_unreachable_database_gives_one_line_that_names_the_setting(settings, tmp_path):
    database_url = f"postgresql://user:secret@/typeloupe?host={tmp_path}"
    app = create_app(settings.model_copy(update={"database_url": database_url}))

    result = app.test_cli_runner().invoke(args=["database", "upgrade", "--create"])

    assert result.exit_code == 1
    [line] = result.output.splitlines()
    assert "DATABASE_URL" in line
    assert "secret" not in line
