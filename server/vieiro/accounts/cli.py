from typing import Annotated

import typer
from pydantic import ValidationError

from vieiro.accounts.passwords import hash_password
from vieiro.accounts.schemas import NewCredentials
from vieiro.accounts.sessions import end_user_sessions
from vieiro.accounts.users import create_user, find_user_by_email
from vieiro.clock import SystemClock
from vieiro.console import begin_command_transaction, exit_with_error

app = typer.Typer()


@app.command("create-editor")
def create_editor(
    email: str,
    password: Annotated[str, typer.Option(prompt=True, confirmation_prompt=True, hide_input=True)],
) -> None:
    """Create an editor. An existing account with EMAIL gets the role and the password."""
    try:
        credentials = NewCredentials(email=email, password=password)
    except ValidationError as error:
        exit_with_error("; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    with begin_command_transaction() as session:
        user = find_user_by_email(session, credentials.email)
        if user is None:
            create_user(session, credentials, SystemClock().now(), role="editor")
        else:
            user.role = "editor"
            user.password_hash = hash_password(credentials.password)
            end_user_sessions(session, user.id)
    typer.echo(f"{credentials.email} is an editor.")
