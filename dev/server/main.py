"""The development server: the real server on dev/data, with the demo agency on first start."""

import shutil
from pathlib import Path

import typer

from dev.server.demo.seed import seed_demo
from dev.server.mail import create_file_transport
from ochava.core.engine import create_file_engine
from ochava.migrations.runner import migrate_database
from ochava.serving import serve_app
from ochava.settings import Settings

DATA_DIRECTORY = Path(__file__).parents[1] / "data"


def create_demo_data() -> None:
    """Seed beside DATA_DIRECTORY, so that an interrupted first start leaves no partial demo."""
    settings = Settings(data_dir=DATA_DIRECTORY.with_name("data.partial"))
    shutil.rmtree(settings.data_dir, ignore_errors=True)
    engine = create_file_engine(settings.database_path)
    migrate_database(engine)
    seed_demo(settings, engine)
    engine.dispose()
    settings.data_dir.rename(DATA_DIRECTORY)


def run_dev_server(host: str = "127.0.0.1", port: int = 8000) -> None:
    if not DATA_DIRECTORY.exists():
        typer.echo("Creating the demo agency; its logins are in dev/logins.json.")
        create_demo_data()
    serve_app(
        Settings(data_dir=DATA_DIRECTORY),
        host=host,
        port=port,
        mail_transport=create_file_transport(DATA_DIRECTORY / "mail"),
    )


if __name__ == "__main__":
    typer.run(run_dev_server)
