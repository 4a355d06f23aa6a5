"""Provides a checkout for a local directory or a git URL."""

import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from typeloupe.catalog.errors import InvalidSourceError


@contextmanager
def open_checkout(path_or_url: str) -> Iterator[Path]:
    """Yield a directory as it is, or else a shallow clone that is deleted afterwards."""
    is_bare_repository = Path(path_or_url, "HEAD").is_file()
    if Path(path_or_url).is_dir() and not is_bare_repository:
        yield Path(path_or_url)
        return
    with TemporaryDirectory(prefix="typeloupe-checkout-") as clone_directory:
        try:
            subprocess.run(
                ["git", "clone", "--depth=1", "--", path_or_url, clone_directory], check=True
            )
        except (FileNotFoundError, subprocess.CalledProcessError) as error:
            raise InvalidSourceError(
                f"{path_or_url} is not a directory, and `git clone` of it failed."
            ) from error
        yield Path(clone_directory)
