"""Writes the database, its photos and the signing key to one ZIP file."""

import sqlite3
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import ZIP_DEFLATED, ZipFile

from ochava.backups.snapshots import publish_file, write_snapshot
from ochava.core.engine import create_file_engine
from ochava.properties.photo_files import PhotoFiles
from ochava.settings import Settings

# Plain SQL, because the copy may have an older schema than the models.
SELECT_FILE_KEYS = """
    SELECT agency_id, file_key FROM photos
    UNION ALL SELECT id, logo_file_key FROM agencies WHERE logo_file_key IS NOT NULL
"""


class BackupError(Exception):
    """A reason, for the operator, why a backup or a restore did not happen."""


def list_photo_paths(settings: Settings, database_path: Path) -> set[Path]:
    """Return the files that the database names, relative to the data directory."""
    with closing(sqlite3.connect(database_path)) as connection:
        rows = connection.execute(SELECT_FILE_KEYS).fetchall()
    photos = [PhotoFiles(Path(settings.photo_directory.name), *row) for row in rows]
    return {path for photo in photos for path in (photo.full_path, photo.thumbnail_path)}


def add_files(archive: ZipFile, data_directory: Path, paths: set[Path]) -> set[Path]:
    """Add the files that the archive lacks, and return those that do not exist."""
    missing_paths = set()
    for path in sorted(paths.difference(map(Path, archive.namelist()))):
        try:
            archive.writestr(path.as_posix(), (data_directory / path).read_bytes())
        except FileNotFoundError:
            missing_paths.add(path)
    return missing_paths


def add_snapshot_with_photos(
    archive: ZipFile, settings: Settings, snapshot_path: Path
) -> set[Path]:
    """Return the photos that are lost.

    A photo is written before its row commits and deleted after its row is gone. So if a file is
    missing, either a newer snapshot no longer names it, or it was lost before this backup.
    """
    engine = create_file_engine(settings.database_path)
    previously_missing_paths: set[Path] = set()
    while True:
        write_snapshot(engine, snapshot_path)
        paths = list_photo_paths(settings, snapshot_path)
        missing_paths = add_files(archive, settings.data_dir, paths)
        if missing_paths <= previously_missing_paths:
            break
        previously_missing_paths = missing_paths
    engine.dispose()
    archive.write(snapshot_path, settings.database_path.name, ZIP_DEFLATED, compresslevel=1)
    return missing_paths


def write_archive(settings: Settings, path: Path) -> set[Path]:
    """Return the photos that the database names but the data directory has lost."""
    if not settings.database_path.is_file():
        raise BackupError(f"{settings.database_path} does not exist. Set OCHAVA_DATA_DIR.")
    if path.exists():
        raise BackupError(f"{path} already exists.")
    path.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=path.parent, prefix=".backup-") as work_directory:
        partial_path = Path(work_directory, "backup.zip")
        partial_path.touch(mode=0o600)
        with ZipFile(partial_path, "w") as archive:
            snapshot_path = Path(work_directory, "snapshot.sqlite3")
            lost_paths = add_snapshot_with_photos(archive, settings, snapshot_path)
            add_files(archive, settings.data_dir, {Path(settings.signing_key_path.name)})
        publish_file(partial_path, path)
    return lost_paths
