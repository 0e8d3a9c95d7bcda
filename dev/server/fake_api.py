"""The real server on an in-memory database, on loopback, for the preview and the app's tests."""

import socket
from pathlib import Path
from tempfile import TemporaryDirectory

import typer
import uvicorn
from sqlalchemy import Engine
from starlette.middleware.cors import CORSMiddleware

from dev.server.demo.seed import seed_demo
from dev.server.faults import FaultMiddleware
from dev.server.mail import create_file_transport
from ochava.app import create_app
from ochava.core.engine import POOL_SIZE, create_database_engine
from ochava.migrations.runner import migrate_database
from ochava.settings import Settings

HOST = "127.0.0.1"


def fill_connection_pool(engine: Engine) -> None:
    """An in-memory database has no WAL, so opening a connection waits for the current writer.

    During a request that wait would block the event loop, which the writer needs to commit.
    """
    connections = [engine.connect() for _ in range(POOL_SIZE)]
    for connection in connections:
        connection.close()


def run_fake_api(port: int = 8001, empty: bool = False) -> None:
    with TemporaryDirectory(prefix="ochava-") as data_directory:
        settings = Settings(
            data_dir=Path(data_directory), bcrypt_rounds=4, hourly_registration_limit=100_000
        )
        engine = create_database_engine("file:/ochava?vfs=memdb")
        migrate_database(engine)
        fill_connection_pool(engine)
        if not empty:
            seed_demo(settings, engine)
        mail_transport = create_file_transport(settings.data_dir / "mail")
        app = CORSMiddleware(
            FaultMiddleware(create_app(settings, engine, mail_transport=mail_transport)),
            allow_origins=["*"],
            allow_methods=["*"],
            allow_headers=["*"],
        )
        listener = socket.create_server((HOST, port))
        print(f"Listening on http://{HOST}:{listener.getsockname()[1]}", flush=True)
        config = uvicorn.Config(app, log_level="warning", timeout_keep_alive=120)
        uvicorn.Server(config).run(sockets=[listener])


if __name__ == "__main__":
    typer.run(run_fake_api)
