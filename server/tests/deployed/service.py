"""A small real catalog, and control over a match in progress, for tests on real processes."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from PIL import Image, ImageOps
from sqlalchemy import NullPool, create_engine, text

from benchmarks.deployment import Deployment
from benchmarks.processes import wait_until
from tests.font_factory import import_starter_fonts
from tests.png_factory import encode_image
from tests.starter_fonts import get_starter_font_source
from typeloupe.app import create_app
from typeloupe.database import db, parse_database_url
from typeloupe.rendering.preview import render_preview
from typeloupe.settings import DevelopmentSettings

CROP_FAMILY = "Lobster"
CROP_TEXT = "Secret Garden"


@contextmanager
def deploy_small_catalog(directory, database_url, broker_url):
    font_directory = directory / "fonts"
    settings = DevelopmentSettings(
        database_url=database_url, font_directory=font_directory, celery_broker_url=""
    )
    with create_app(settings).app_context():
        import_starter_fonts(CROP_FAMILY, "Anton")
        db.engine.dispose()
    deployment = Deployment(directory, database_url, font_directory, broker_url)
    with deployment.worker, deployment.web:
        yield deployment


def render_crop_png():
    coverage = render_preview(get_starter_font_source("lobster"), CROP_TEXT, height_px=80)
    return encode_image(ImageOps.expand(Image.fromarray(255 - coverage), border=8, fill=255))


def connect_to_database(database_url):
    return create_engine(parse_database_url(database_url), poolclass=NullPool).connect()


def fetch_column(database_url, query):
    with connect_to_database(database_url) as connection:
        return connection.scalars(text(query)).all()


@contextmanager
def suspend_match(database_url, client, upload_key):
    """Yield the future response of a match whose worker has read the crop and is now blocked."""
    with ThreadPoolExecutor() as executor, connect_to_database(database_url) as connection:
        # Between reading the crop and recognizing it, the worker checks this table.
        connection.execute(text("LOCK TABLE catalog_revision"))
        future_response = executor.submit(client.match_fonts, upload_key, typed_text=CROP_TEXT)
        waiter_query = text(
            "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        wait_until(lambda: connection.scalar(waiter_query))
        yield future_response
        # Unlike a rollback, this also works after the database has restarted.
        connection.invalidate()
