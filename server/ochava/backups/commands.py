"""`ochava backup` and `ochava restore`."""

import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer

from ochava.backups.archive import BackupError, write_archive
from ochava.backups.restoration import restore_backup
from ochava.core.clock import get_current_time
from ochava.settings import Settings

commands = typer.Typer()


@contextmanager
def exit_on_error() -> Iterator[None]:
    try:
        yield
    except (BackupError, OSError, sqlite3.Error) as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from error


def print_missing_photos(paths: set[Path]) -> None:
    for path in sorted(paths):
        typer.echo(f"Warning: the database names {path}, which is missing.", err=True)


@commands.command("backup")
def run_backup(
    destination: Annotated[
        Path, typer.Argument(help="A new file, or an existing directory to put one in.")
    ] = Path(),
) -> None:
    """Write the database, photos and signing key to a ZIP file. The server may be running."""
    if destination.is_dir():
        destination /= f"ochava-{get_current_time():%Y%m%dT%H%M%SZ}.zip"
    with exit_on_error():
        print_missing_photos(write_archive(Settings(), destination))
    typer.echo(destination)


@commands.command("restore")
def run_restore(
    source: Annotated[
        Path,
        typer.Argument(
            exists=True, dir_okay=False, help="A ZIP file of `backup`, or a daily database copy."
        ),
    ],
    force: Annotated[bool, typer.Option("--force", help="Replace existing data.")] = False,
) -> None:
    """Verify a backup and restore it into OCHAVA_DATA_DIR. The server must be stopped."""
    settings = Settings()
    with exit_on_error():
        replaced_directory, missing_paths = restore_backup(settings, source, overwrite=force)
    print_missing_photos(missing_paths)
    typer.echo(f"Restored into {settings.data_dir}.")
    if replaced_directory:
        typer.echo(f"The replaced files are in {replaced_directory}.")
