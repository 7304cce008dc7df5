"""The `flask operator` commands."""

import click
from flask.cli import AppGroup

from studshelf_server.operators import accounts

operator_cli = AppGroup("operator", help="Manage who can log in to the admin pages.")


@operator_cli.command("create")
@click.argument("email")
@click.password_option()
def create_operator(email: str, password: str) -> None:
    """Create an operator."""
    accounts.create_operator(email, password)
    click.echo(f"Created the operator {email}.")


@operator_cli.command("set-password")
@click.argument("email")
@click.password_option()
def set_password(email: str, password: str) -> None:
    """Change an operator's password and end their sessions."""
    accounts.set_password(accounts.get_operator(email), password)
    click.echo(f"Changed the password of {email}.")


@operator_cli.command("delete")
@click.argument("email")
def delete_operator(email: str) -> None:
    """Delete an operator."""
    accounts.delete_operator(email)
    click.echo(f"Deleted the operator {email}.")
