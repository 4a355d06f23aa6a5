"""A private PostgreSQL cluster that tests may stop."""

import os
import shutil
import subprocess
from pathlib import Path

from benchmarks.processes import BackgroundProcess, find_free_port


class PostgresServer(BackgroundProcess):
    def __init__(self, directory):
        # PostgreSQL refuses to run as root.
        user = "postgres" if os.geteuid() == 0 else None
        if user:
            shutil.chown(directory, user)
        binary_directory = Path(
            subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        )
        data_directory = directory / "data"
        subprocess.run(
            [
                binary_directory / "initdb",
                "--no-sync",
                "--no-locale",
                "--auth=trust",
                "--username=typeloupe",
                data_directory,
            ],
            check=True,
            cwd=directory,
            user=user,
        )
        port = find_free_port()
        self.url = f"postgresql://typeloupe@127.0.0.1:{port}/postgres"
        super().__init__(
            [
                binary_directory / "postgres",
                "-D",
                data_directory,
                "-h",
                "127.0.0.1",
                "-p",
                str(port),
                "-k",
                "",
            ],
            directory / "postgres.log",
            "ready to accept connections",
            user=user,
        )
