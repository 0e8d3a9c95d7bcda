"""The `ochava` command."""

import json

import typer
import uvicorn

from ochava.app import create_api, create_app
from ochava.core.engine import create_file_engine
from ochava.migrations.runner import migrate_database
from ochava.settings import Settings

MAX_WEBSOCKET_MESSAGE_BYTES = 4_096

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("serve")
def run_server(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Migrate the database, then serve the API."""
    settings = Settings()
    engine = create_file_engine(settings.database_path)
    migrate_database(engine)
    uvicorn.run(
        create_app(settings, engine),
        host=host,
        port=port,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # URLs hold search texts and private links.
        access_log=False,
    )


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI file."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))
