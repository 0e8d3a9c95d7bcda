"""The `ochava` command."""

import json

import typer

from ochava.administration.commands import print_reset_code
from ochava.app import create_api
from ochava.backups.commands import commands as backup_commands
from ochava.geocoding.command import run_address_load
from ochava.mail.smtp import create_smtp_transport
from ochava.serving import serve_app
from ochava.settings import Settings

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(backup_commands)
cli.command("reset-password")(print_reset_code)
cli.command("load-addresses")(run_address_load)


@cli.command("serve")
def run_server(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Migrate the database, then serve the API."""
    settings = Settings()
    serve_app(settings, host=host, port=port, mail_transport=create_smtp_transport(settings))


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI file."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))
