"""The application factory."""

from flask import Flask

from typeloupe.database import init_database
from typeloupe.database_admin import database_cli
from typeloupe.settings import INSTANCE_DIRECTORY, Settings, load_settings


def create_app(settings: Settings | None = None) -> Flask:
    settings = settings or load_settings()
    app = Flask("typeloupe", instance_path=str(INSTANCE_DIRECTORY), static_folder=None)
    app.config["SETTINGS"] = settings
    init_database(app, settings.database_url)
    app.cli.add_command(database_cli)
    return app
