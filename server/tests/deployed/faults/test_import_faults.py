import os
import signal
import subprocess
import sys

from benchmarks.processes import wait_until
from tests.deployed.faults.expectations import assert_recovery
from tests.deployed.service import fetch_column
from tests.font_factory import list_starter_fonts
from typeloupe.settings import REPOSITORY_DIRECTORY

IMPORT_COMMAND = (
    *(sys.executable, "-m", "flask", "--app", "typeloupe.app"),
    *("catalog", "import-manifest", REPOSITORY_DIRECTORY / "dev/starter-catalog.csv"),
)


def test_killed_import_resumes_while_matches_go_on(deployment, database_url, client, upload_key):
    def fetch_font_ids():
        return set(fetch_column(database_url, "SELECT id FROM fonts"))

    initial_font_ids = fetch_font_ids()
    with subprocess.Popen(
        IMPORT_COMMAND, env=deployment.environment, start_new_session=True
    ) as process:
        wait_until(lambda: fetch_font_ids() > initial_font_ids, timeout_seconds=300)
        os.killpg(process.pid, signal.SIGKILL)
    committed_font_ids = fetch_font_ids()
    assert_recovery(client, upload_key)

    subprocess.run(IMPORT_COMMAND, env=deployment.environment, check=True)

    assert fetch_font_ids() > committed_font_ids
    assert len(fetch_font_ids()) == len(list_starter_fonts().entries)
    assert len(client.match_fonts(upload_key).json()["results"]) > len(initial_font_ids)
