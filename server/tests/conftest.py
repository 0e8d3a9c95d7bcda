import pytest
from hypothesis import settings

from ochava.core.engine import create_file_engine
from ochava.migrations.runner import migrate_database
from tests.support.server import start_server

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_database_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("template") / "ochava.sqlite3"
    engine = create_file_engine(path)
    migrate_database(engine)
    engine.dispose()
    return path


@pytest.fixture(scope="session")
def shared_server(tmp_path_factory, migrated_database_path):
    with start_server(tmp_path_factory.mktemp("shared"), migrated_database_path) as server:
        yield server


@pytest.fixture
def server(shared_server):
    """One server for most tests, because building the app is slow; each has its own agency."""
    shared_server.clock.reset()
    return shared_server


@pytest.fixture
def isolated_server(tmp_path, migrated_database_path):
    """For tests of what agencies share: rate limits, jobs, the database file."""
    with start_server(tmp_path, migrated_database_path) as server:
        yield server


@pytest.fixture
def clock(server):
    return server.clock


@pytest.fixture
def api(server):
    """The admin of a new Argentine agency."""
    return server.create_agency()
