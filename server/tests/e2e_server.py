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

FLASK_COMMAND = [sys.executable, "-m", "flask"]
IMPORT_COMMAND = [*FLASK_COMMAND, "--app=typeloupe.app", "catalog", "import-manifest"]
SERVE_COMMAND = [*FLASK_COMMAND, "--app=typeloupe.wsgi", "run"]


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
            subprocess.run([*IMPORT_COMMAND, manifest_path], check=True)
        # Keeps the access log out of the report; Playwright shows stdout with DEBUG=pw:webserver.
        subprocess.run([*SERVE_COMMAND, f"--port={port}"], stderr=subprocess.STDOUT, check=True)


if __name__ == "__main__":
    # Playwright stops the process group with SIGINT.
    with suppress(KeyboardInterrupt):
        serve_manifests(sys.argv[1], sys.argv[2:])
