"""Verifies a backup beside the current data, then puts it in place."""

import shutil
import sqlite3
import zlib
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory, mkdtemp
from zipfile import BadZipFile, ZipFile

from alembic.script import ScriptDirectory

from ochava.backups.archive import BackupError, list_photo_paths
from ochava.migrations.runner import build_alembic_config
from ochava.settings import Settings

SQLITE_SIGNATURE = b"SQLite format 3\0"


def unpack_backup(path: Path, staged: Settings) -> None:
    """Accept an archive of `ochava backup`, or one of the server's own database copies."""
    with path.open("rb") as file:
        is_database = file.read(len(SQLITE_SIGNATURE)) == SQLITE_SIGNATURE
    if is_database:
        shutil.copyfile(path, staged.database_path)
        return
    try:
        with ZipFile(path) as archive:
            # Extraction checks every file's CRC.
            archive.extractall(staged.data_dir)
    except (BadZipFile, EOFError, zlib.error) as error:
        raise BackupError(f"{path} is not an intact backup: {error}") from error


def verify_database(database_path: Path) -> None:
    try:
        with closing(sqlite3.connect(database_path)) as connection:
            (problem,) = connection.execute("PRAGMA integrity_check(1)").fetchone()
            (revision,) = connection.execute("SELECT version_num FROM alembic_version").fetchone()
    except sqlite3.DatabaseError as error:
        raise BackupError(f"The backup has no intact Ochava database: {error}") from error
    if problem != "ok":
        raise BackupError(f"The backup's database is damaged: {problem}")
    scripts = ScriptDirectory.from_config(build_alembic_config(None))
    if revision not in {script.revision for script in scripts.walk_revisions()}:
        raise BackupError(f"The backup has schema revision {revision}. Upgrade Ochava first.")


def is_database_in_use(database_path: Path) -> bool:
    """In WAL mode even an idle connection holds a shared lock, which blocks an exclusive one."""
    try:
        with closing(sqlite3.connect(database_path, timeout=0)) as connection:
            connection.execute("PRAGMA locking_mode = EXCLUSIVE")
            connection.execute("BEGIN EXCLUSIVE")
    except sqlite3.DatabaseError as error:
        return error.sqlite_errorcode == sqlite3.SQLITE_BUSY
    return False


def move_replaced_files(settings: Settings, names: list[str]) -> Path | None:
    """Set aside what the backup replaces; a restore deletes nothing."""
    journal_names = [f"{settings.database_path.name}-{suffix}" for suffix in ("wal", "shm")]
    paths = [settings.data_dir / name for name in (*names, *journal_names)]
    if not any(path.exists() for path in paths):
        return None
    directory = Path(mkdtemp(dir=settings.data_dir, prefix="replaced-"))
    for path in filter(Path.exists, paths):
        path.rename(directory / path.name)
    return directory


def restore_backup(
    settings: Settings, path: Path, *, overwrite: bool
) -> tuple[Path | None, set[Path]]:
    """Return the directory of the replaced files, and the photos that the restored data lacks."""
    has_database = settings.database_path.exists()
    if (has_database or settings.photo_directory.exists()) and not overwrite:
        raise BackupError(f"{settings.data_dir} already has data. Pass --force to replace it.")
    if has_database and is_database_in_use(settings.database_path):
        raise BackupError(f"{settings.database_path} is in use. Stop the server first.")

    settings.data_dir.mkdir(mode=0o700, parents=True, exist_ok=True)
    with TemporaryDirectory(dir=settings.data_dir, prefix=".restore-") as staging_directory:
        staged = settings.model_copy(update={"data_dir": Path(staging_directory)})
        unpack_backup(path, staged)
        verify_database(staged.database_path)
        # The database goes last, so an interrupted restore leaves no database without photos.
        staged_paths = [staged.photo_directory, staged.signing_key_path, staged.database_path]
        staged_paths = list(filter(Path.exists, staged_paths))
        replaced_directory = move_replaced_files(settings, [item.name for item in staged_paths])
        for staged_path in staged_paths:
            staged_path.chmod(0o700 if staged_path.is_dir() else 0o600)
            staged_path.rename(settings.data_dir / staged_path.name)

    photo_paths = list_photo_paths(settings, settings.database_path)
    return replaced_directory, {
        item for item in photo_paths if not (settings.data_dir / item).exists()
    }
