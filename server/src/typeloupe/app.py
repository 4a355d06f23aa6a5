"""The application factory."""

from importlib.metadata import version

from flask_openapi import Info, OpenAPI

from typeloupe.api import health
from typeloupe.api.access_log import init_access_log
from typeloupe.api.body_limits import init_body_limits
from typeloupe.api.error_handlers import handle_validation_error, register_error_handlers
from typeloupe.api.rate_limits import init_rate_limits
from typeloupe.api.schemas import ErrorResponse
from typeloupe.api.security import init_security
from typeloupe.catalog import views as catalog_views
from typeloupe.catalog.cli import catalog_cli
from typeloupe.database import init_database
from typeloupe.database_admin import database_cli
from typeloupe.logs import configure_logging
from typeloupe.matches import views as match_views
from typeloupe.retention import schedule_cleanup
from typeloupe.settings import INSTANCE_DIRECTORY, Settings, load_settings
from typeloupe.task_queue import init_celery
from typeloupe.uploads import views as upload_views


def create_app(settings: Settings | None = None) -> OpenAPI:
    """Build the Flask app and its Celery app, which is `app.extensions["celery"]`."""
    settings = settings or load_settings()
    configure_logging()
    app = OpenAPI(
        "typeloupe",
        info=Info(title="Typeloupe", version=version("typeloupe")),
        doc_ui=False,
        instance_path=str(INSTANCE_DIRECTORY),
        static_folder=None,
        validation_error_callback=handle_validation_error,
        validation_error_model=ErrorResponse,
    )
    # openapi-typescript does not read the default version, 3.2.
    app.openapi_version = "3.1.0"
    app.config["SETTINGS"] = settings

    init_database(app, settings.database_url)
    schedule_cleanup(init_celery(app, settings))

    # Each request passes these in this order.
    init_access_log(app)
    init_security(app, settings)
    init_rate_limits(app, settings)
    init_body_limits(app)
    register_error_handlers(app)

    for views in (upload_views, match_views, catalog_views, health):
        app.register_api(views.blueprint)
    app.cli.add_command(catalog_cli)
    app.cli.add_command(database_cli)
    return app
