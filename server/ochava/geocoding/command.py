"""The `ochava load-addresses` command."""

import gzip
import zlib
from collections.abc import Iterator
from pathlib import Path
from typing import Annotated

import typer

from ochava.core.countries import Country
from ochava.geocoding.address_tables import open_address_database
from ochava.geocoding.loader import load_addresses
from ochava.settings import Settings

CHUNK_BYTES = 2**20


def read_lines_with_progress(path: Path) -> Iterator[bytes]:
    with (
        path.open("rb") as compressed_file,
        gzip.open(compressed_file) as file,
        typer.progressbar(length=path.stat().st_size, label=path.name) as progress,
    ):
        # The limit bounds memory on a file that has no line breaks.
        while line := file.readline(CHUNK_BYTES):
            yield line
            if read_bytes := compressed_file.tell() - progress.pos:
                progress.update(read_bytes)


def run_address_load(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    country: Annotated[Country, typer.Option(case_sensitive=False)],
) -> None:
    """Load an OpenAddresses download (.geojson.gz) into the geocoder, even while serving."""
    engine = open_address_database(Settings().address_database_path)
    try:
        summary = load_addresses(engine, country, read_lines_with_progress(file))
    except (gzip.BadGzipFile, EOFError, zlib.error) as error:
        raise typer.BadParameter(f"{file} is not a complete gzip file: {error}") from error
    finally:
        engine.dispose()
    typer.echo(
        f"Added {summary.added_count} addresses; {summary.duplicate_count} were already loaded; "
        f"skipped {summary.invalid_count} lines without a street, a number or a point in {country}."
    )
    if not summary.added_count + summary.duplicate_count:
        raise typer.Exit(code=1)
