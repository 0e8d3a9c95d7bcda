import sqlite3
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import pytest
from alembic import command
from typer.testing import CliRunner

from ochava.backups import archive
from ochava.backups.snapshots import write_pre_migration_backup
from ochava.cli import cli
from ochava.core.engine import create_file_engine
from ochava.migrations.runner import build_alembic_config, migrate_database
from ochava.settings import Settings
from tests.support.api import Api
from tests.support.records import create_photo, create_property
from tests.support.server import start_server


def run_command(data_directory, *arguments):
    return CliRunner().invoke(
        cli, map(str, arguments), env={"OCHAVA_DATA_DIR": str(data_directory)}
    )


def count_properties(data_directory):
    with closing(sqlite3.connect(data_directory / "ochava.sqlite3")) as connection:
        return connection.execute("SELECT count(*) FROM properties").fetchone()[0]


@pytest.fixture
def api(isolated_server):
    return isolated_server.create_agency()


@pytest.fixture
def target(tmp_path_factory):
    return tmp_path_factory.mktemp("restored")


@pytest.fixture
def backup_path(api, tmp_path):
    create_photo(api, create_property(api))
    run_command(tmp_path, "backup", tmp_path / "backup.zip")
    return tmp_path / "backup.zip"


def test_backup_taken_during_writes_serves_the_same_records_and_photos(api, tmp_path, target):
    record = create_property(api)
    photo = create_photo(api, record)
    with ThreadPoolExecutor() as executor:
        backup = executor.submit(
            archive.write_archive, api.server.runtime.settings, target / "a.zip"
        )
        while not backup.done():
            create_photo(api, create_property(api))

    result = run_command(target, "restore", target / "a.zip")

    assert (backup.result(), result.exit_code, result.stderr) == (set(), 0, "")
    database_path = (target / "ochava.sqlite3").rename(target / "source.sqlite3")
    with start_server(target, database_path) as server:
        restored_api = Api(server, server.login(api.member["email"]).json())
        path = f"/properties/{record['id']}"
        assert restored_api.fetch(path) == api.fetch(path)
        assert restored_api.get(photo["url"]).content == api.get(photo["url"]).content


def test_backup_takes_a_new_snapshot_when_a_photo_is_deleted_meanwhile(
    api, tmp_path, target, monkeypatch
):
    record = create_property(api)
    create_photo(api, record)
    write_snapshot = archive.write_snapshot

    def write_snapshot_then_delete(*arguments):
        write_snapshot(*arguments)
        api.delete(f"/properties/{record['id']}")

    monkeypatch.setattr(archive, "write_snapshot", write_snapshot_then_delete)
    run_command(tmp_path, "backup", tmp_path / "backup.zip")

    result = run_command(target, "restore", tmp_path / "backup.zip")

    assert (result.stderr, count_properties(target)) == ("", 0)


def test_backup_refuses_a_directory_without_a_database(target):
    result = run_command(target, "backup", target)

    assert (result.exit_code, list(target.iterdir())) == (1, [])


def test_restore_refuses_existing_data(backup_path, target):
    run_command(target, "restore", backup_path)

    result = run_command(target, "restore", backup_path)

    assert (result.exit_code, "--force" in result.stderr) == (1, True)


def test_forced_restore_sets_the_replaced_data_aside(backup_path, target):
    (target / "ochava.sqlite3").write_text("damaged")

    run_command(target, "restore", backup_path, "--force")

    assert count_properties(target) == 1
    assert [path.read_text() for path in target.glob("replaced-*/*")] == ["damaged"]


def test_forced_restore_refuses_a_running_server(backup_path, tmp_path):
    result = run_command(tmp_path, "restore", backup_path, "--force")

    assert (result.exit_code, "Stop the server" in result.stderr) == (1, True)


def test_restore_refuses_a_damaged_backup(backup_path, target):
    content = bytearray(backup_path.read_bytes())
    content[300] ^= 0xFF
    backup_path.write_bytes(content)

    result = run_command(target, "restore", backup_path)

    assert (result.exit_code, list(target.iterdir())) == (1, [])


def test_daily_backups_are_limited_to_the_retention_count(isolated_server, tmp_path):
    for _ in range(15):
        isolated_server.clock.advance(days=1)
        isolated_server.run_jobs()

    paths = sorted((tmp_path / "backups").iterdir())
    assert (len(paths), paths[-1].name) == (14, f"daily-{isolated_server.clock().date()}.sqlite3")


def test_daily_backup_can_be_restored(api, tmp_path, target):
    create_property(api)
    api.server.clock.advance(days=1)
    api.server.run_jobs()

    run_command(target, "restore", max((tmp_path / "backups").iterdir()))

    assert count_properties(target) == 1


def test_database_is_copied_only_when_a_migration_is_pending(tmp_path):
    settings = Settings(data_dir=tmp_path)
    engine = create_file_engine(settings.database_path)
    write_pre_migration_backup(settings, engine)
    command.upgrade(build_alembic_config(engine), "0001")
    write_pre_migration_backup(settings, engine)
    migrate_database(engine)
    write_pre_migration_backup(settings, engine)

    assert [path.name[:14] for path in settings.backup_directory.iterdir()] == ["migration-0001"]
