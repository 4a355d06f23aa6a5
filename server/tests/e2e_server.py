"""Serves the real API to Playwright, from a temporary database and font directory.

Usage: python -m tests.e2e_server PORT MANIFEST...
"""

import os
import subprocess
import sys
from contextlib import suppress
from tempfile import TemporaryDirectory

from typeloupe.database_admin import create_temporary_database
from typeloupe.settings import DevelopmentSettings


def run_flask(app_module: str, *arguments: str) -> None:
    subprocess.run([sys.executable, "-m", "flask", "--app", app_module, *arguments], check=True)


def serve_manifests(port: str, manifest_paths: list[str]) -> None:
    with (
        create_temporary_database(DevelopmentSettings().database_url) as database_url,
        TemporaryDirectory() as font_directory,
    ):
        os.environ.update(
            TYPELOUPE_ENV="development",
            DATABASE_URL=database_url,
            FONT_DIRECTORY=font_directory,
            CELERY_BROKER_URL="",
        )
        for manifest_path in manifest_paths:
            run_flask("typeloupe.app", "catalog", "import-manifest", manifest_path)
        run_flask("typeloupe.wsgi", "run", "--port", port)


if __name__ == "__main__":
    # Playwright stops the process group with SIGINT.
    with suppress(KeyboardInterrupt):
        serve_manifests(sys.argv[1], sys.argv[2:])
