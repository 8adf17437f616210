"""`flask operators`: the only way to create, disable and enable accounts."""

import click
from flask.cli import AppGroup
from sqlalchemy import select

from ngwee.audit import CLI_ACTOR
from ngwee.extensions import db
from ngwee.operators import accounts
from ngwee.operators.models import Operator

commands = AppGroup("operators", help="Manage console accounts.")


@commands.command("create")
@click.argument("email")
def create_operator(email: str) -> None:
    """Create an account. Prompts for its password."""
    password = click.prompt("Password", hide_input=True, confirmation_prompt=True)
    try:
        operator = accounts.create_operator(email, password, CLI_ACTOR)
    except accounts.AccountError as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Created {operator.email}.")


@commands.command("disable")
@click.argument("email")
def disable_operator(email: str) -> None:
    """Disable an account and end its sessions."""
    operator = _get_operator(email)
    accounts.set_enabled(operator, is_enabled=False, actor=CLI_ACTOR)
    click.echo(f"Disabled {operator.email}.")


@commands.command("enable")
@click.argument("email")
def enable_operator(email: str) -> None:
    """Enable a disabled account."""
    operator = _get_operator(email)
    accounts.set_enabled(operator, is_enabled=True, actor=CLI_ACTOR)
    click.echo(f"Enabled {operator.email}.")


@commands.command("list")
def list_operators() -> None:
    """List every account."""
    for operator in db.session.scalars(select(Operator).order_by(Operator.email)):
        click.echo(f"{operator.email}\t{'enabled' if operator.is_enabled else 'disabled'}")


def _get_operator(email: str) -> Operator:
    operator = accounts.find_operator(email)
    if operator is None:
        raise click.ClickException(f"No operator has the address {email}.")
    return operator
