"""The `flask catalog` commands."""

import logging
import os
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import Any

import click
from flask.cli import AppGroup

from typeloupe.catalog import maintenance, services
from typeloupe.catalog.entries import FontListing, Origin, SkippedFont
from typeloupe.catalog.errors import InvalidSourceError, StaleIndexError
from typeloupe.catalog.importer import import_fonts
from typeloupe.catalog.licenses import License
from typeloupe.catalog.sources.addresses import is_web_address
from typeloupe.catalog.sources.directory import FallbackMetadata, list_directory_fonts
from typeloupe.catalog.sources.git import open_checkout
from typeloupe.catalog.sources.google import GOOGLE_FONTS_URL, list_google_fonts
from typeloupe.catalog.sources.manifest import DEFAULT_ENCODING, list_manifest_fonts
from typeloupe.database_admin import report_database_errors
from typeloupe.recognition.indexer import get_model_version

catalog_cli = AppGroup("catalog", help="Manage the font catalog.")

process_count_option = click.option(
    "--processes",
    "process_count",
    type=click.IntRange(min=1),
    default=os.cpu_count() or 1,
    show_default="one per core",
    help="Number of processes that index fonts.",
)


@contextmanager
def _report_errors() -> Iterator[None]:
    """End the command with one line, not a traceback, for a bad source, disk or database."""
    # fontTools warns of harmless oddities in many real fonts, without naming the file.
    logging.getLogger("fontTools").setLevel(logging.CRITICAL)
    with report_database_errors():
        # An unusable database must not surface only after a long clone.
        services.count_families()
        try:
            yield
        except (InvalidSourceError, OSError) as error:
            raise click.ClickException(str(error)) from error


def _print_skipped_fonts(skipped_fonts: Sequence[SkippedFont]) -> None:
    for skipped_font in skipped_fonts:
        click.echo(f"Skipped {skipped_font.label}: {skipped_font.reason}", err=True)


def _print_catalog_size() -> None:
    font_count = sum(services.count_fonts_by_license().values())
    click.echo(f"The catalog holds {font_count:,} fonts in {services.count_families():,} families.")


def _import_listing(listing: FontListing, process_count: int) -> None:
    report = import_fonts(listing.entries, process_count)
    skipped_fonts = listing.skipped_fonts + report.skipped_fonts
    _print_skipped_fonts(skipped_fonts)
    counts = [f"{count:,} {outcome}" for outcome, count in report.font_counts.most_common()]
    click.echo(f"Fonts: {', '.join([*counts, f'{len(skipped_fonts):,} skipped'])}.")
    _print_catalog_size()
    if listing.errors:
        raise click.ClickException("\n".join(["These rows were not imported:", *listing.errors]))


@catalog_cli.command("import-manifest")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--encoding", default=DEFAULT_ENCODING, show_default="UTF-8", help="Such as cp1252.")
@click.option(
    "--keep-illegible",
    "has_verified_letters",
    is_flag=True,
    help="Import decorative fonts that would be skipped as symbol fonts.",
)
@process_count_option
@_report_errors()
def import_manifest(
    file: Path, encoding: str, has_verified_letters: bool, process_count: int
) -> None:
    """Import the fonts that a CSV file lists.

    The columns of FILE are file (relative to FILE), name, publisher, license (free, freemium,
    commercial or google) and source_url, and optionally style_tags and style_name.
    """
    listing = list_manifest_fonts(file, encoding, has_verified_letters=has_verified_letters)
    _import_listing(listing, process_count)


@catalog_cli.command("import-google")
@click.argument("path_or_git_url", default=GOOGLE_FONTS_URL)
@process_count_option
@_report_errors()
def import_google(path_or_git_url: str, process_count: int) -> None:
    """Import Google Fonts.

    PATH_OR_GIT_URL is a checkout or a repository in the layout of google/fonts. The default is a
    temporary shallow clone of that repository from GitHub.
    """
    with open_checkout(path_or_git_url) as checkout_directory:
        _import_listing(list_google_fonts(checkout_directory), process_count)


@catalog_cli.command("import-directory")
@click.argument("path", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.option("--publisher", help="For fonts that name no manufacturer or designer.")
@click.option(
    "--license",
    type=click.Choice([License.FREE, License.FREEMIUM, License.COMMERCIAL], case_sensitive=False),
    help="For fonts that state no recognizable license.",
)
@click.option("--source-url", help="For fonts that state no vendor or designer address.")
@process_count_option
@_report_errors()
def import_directory(path: Path, process_count: int, **options: Any) -> None:
    """Import the font files under a directory.

    Each font's name table gives its publisher, license and address. A font that lacks one of them
    is skipped unless the matching option supplies it.
    """
    fallback = FallbackMetadata(**options)
    if fallback.source_url is not None and not is_web_address(fallback.source_url):
        message = f"{fallback.source_url!r} is not an http:// or https:// address."
        raise click.BadParameter(message, param_hint="--source-url")
    _import_listing(list_directory_fonts(path, fallback), process_count)


@catalog_cli.command("remove-fonts")
@click.option("--font-id", "font_ids", multiple=True)
@click.option("--family", "family_names", multiple=True)
@click.option("--publisher", "publishers", multiple=True)
@click.option(
    "--license", "licenses", multiple=True, type=click.Choice(License, case_sensitive=False)
)
@click.option("--origin", "origins", multiple=True, type=click.Choice(Origin, case_sensitive=False))
@click.option("--yes", "is_confirmed", is_flag=True, help="Do not ask for confirmation.")
@_report_errors()
def remove_fonts(is_confirmed: bool, **options: Any) -> None:
    """Remove fonts and their stored files.

    A font must match every option that is given. Repeat an option to match any of its values.
    """
    if not any(options.values()):
        raise click.UsageError("Give --font-id, --family, --publisher, --license or --origin.")
    font_filter = maintenance.FontFilter(**options)
    font_count = maintenance.count_matching_fonts(font_filter)
    if font_count == 0:
        raise click.ClickException("No font matches these options.")
    if not is_confirmed:
        click.confirm(f"Remove {font_count:,} fonts?", abort=True)
    click.echo(f"Removed {maintenance.remove_matching_fonts(font_filter):,} fonts.")
    _print_catalog_size()


@catalog_cli.command("rebuild-index")
@process_count_option
@_report_errors()
def rebuild_index(process_count: int) -> None:
    """Recompute the embeddings after a change of the recognition model."""
    report = maintenance.reindex_stale_fonts(process_count)
    _print_skipped_fonts(report.failed_fonts)
    if report.failed_fonts:
        raise click.ClickException(
            f"{len(report.failed_fonts):,} fonts remain stale. Restore their files in "
            "FONT_DIRECTORY, import them again, or remove them with remove-fonts."
        )
    click.echo(f"The index is current ({report.indexed_font_count:,} fonts indexed again).")


@catalog_cli.command("show-stats")
@_report_errors()
def show_stats() -> None:
    """Print the font counts and the state of the index."""
    _print_catalog_size()
    for license, font_count in services.count_fonts_by_license().items():
        click.echo(f"  {license:<12}{font_count:>9,}")
    model_version = get_model_version()
    if stale_font_count := services.count_stale_fonts(model_version):
        click.echo(StaleIndexError(stale_font_count, model_version))
    else:
        click.echo(f"All fonts are indexed with model version {model_version}.")
