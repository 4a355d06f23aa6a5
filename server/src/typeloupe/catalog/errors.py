"""Exceptions of the catalog."""

from collections.abc import Iterator
from contextlib import contextmanager


class UnusableFontError(Exception):
    """One font cannot be imported. The message is the reason for skipping it."""


class InvalidSourceError(Exception):
    """A manifest, checkout or repository cannot be read, so nothing is imported."""


class StaleIndexError(Exception):
    """Some embeddings were computed by another model than the installed one."""

    def __init__(self, stale_font_count: int, model_version: str) -> None:
        # Passing the arguments on keeps the exception picklable.
        super().__init__(stale_font_count, model_version)

    def __str__(self) -> str:
        stale_font_count, model_version = self.args
        return (
            f"{stale_font_count} fonts are not indexed with model version {model_version}. "
            "Run `flask catalog rebuild-index`."
        )


@contextmanager
def convert_font_errors() -> Iterator[None]:
    """Raise `UnusableFontError` for any failure: fontTools raises many types for a corrupt file."""
    try:
        yield
    except Exception as error:
        detail = str(error) or type(error).__name__
        raise UnusableFontError(f"not a readable font file ({detail})") from error
