import click
from flask import Blueprint
from pydantic import TypeAdapter, ValidationError

from featherline.core.database import commit_transaction
from featherline.core.schemas import EmailAddress
from featherline.modules.platform_admins import service

blueprint = Blueprint("platform_admins", __name__, cli_group="admins")
blueprint.cli.help = "Appoint and remove platform admins."


def parse_email(value: str) -> str:
    try:
        return TypeAdapter[str](EmailAddress).validate_python(value)
    except ValidationError:
        raise click.BadParameter(f"{value!r} is not an email address") from None


@blueprint.cli.command("add")
@click.argument("email", type=parse_email)
def add_admin(email: str) -> None:
    """Make EMAIL a platform admin. The address need not have signed in yet."""
    service.add_platform_admin(email)
    commit_transaction()
    click.echo(f"{email} is a platform admin")


@blueprint.cli.command("remove")
@click.argument("email", type=parse_email)
def remove_admin(email: str) -> None:
    """Take the platform admin role from EMAIL. The account stays."""
    if not service.remove_platform_admin(email):
        raise click.ClickException(f"{email} is not a platform admin")
    commit_transaction()
    click.echo(f"{email} is no longer a platform admin")


@blueprint.cli.command("list")
def list_admins() -> None:
    """Print the address of each platform admin."""
    for user in service.list_platform_admins():
        click.echo(user.email)
