import asyncio

import typer
from sqlalchemy.orm import Session

from ochava.accounts.registration import find_member_by_email
from ochava.administration.password_resets import issue_reset_code
from ochava.core.clock import get_current_time
from ochava.core.database import Database
from ochava.core.engine import create_file_engine
from ochava.settings import Settings


def print_reset_code(email: str) -> None:
    """Print a code, valid for one hour, with which the member sets a new password in the app."""
    database_path = Settings().database_path
    if not database_path.exists():
        raise typer.BadParameter(f"{database_path} does not exist; set OCHAVA_DATA_DIR.")

    def issue_code(session: Session) -> str:
        member = find_member_by_email(session, email.strip().lower())
        if member is None or not member.active:
            raise typer.BadParameter(f"No active member has the e-mail address {email}.")
        return issue_reset_code(session, member, get_current_time()).code

    typer.echo(asyncio.run(Database(create_file_engine(database_path)).run_write(issue_code)))
