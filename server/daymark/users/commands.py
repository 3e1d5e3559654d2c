"""The `flask users` commands."""

import click
from flask.cli import AppGroup
from marshmallow import ValidationError, fields
from werkzeug.security import generate_password_hash

from daymark.auth.schemas import NewPassword
from daymark.database import db
from daymark.schemas import BaseSchema, EmailAddress, Text
from daymark.transactions import commit_transaction
from daymark.users.models import Role, User
from daymark.users.schemas import MAX_NAME_LENGTH
from daymark.users.service import find_user_by_email, is_organization_address

user_commands = AppGroup("users", help="Manage user accounts.")


class UserOptionsSchema(BaseSchema):
    email = EmailAddress()
    name = Text(1, MAX_NAME_LENGTH)
    role = fields.Enum(Role, by_value=True)
    password = NewPassword()


@user_commands.command("create")
@click.option("--email", prompt=True)
@click.option("--name", prompt=True)
@click.option("--role", type=click.Choice([role.value for role in Role]), default="admin")
@click.password_option()
def create_user(**options: str) -> None:
    """Create an account, by default an admin."""
    try:
        values = UserOptionsSchema().load(options)
    except ValidationError as error:
        name, messages = next(iter(error.messages_dict.items()))
        raise click.BadParameter(messages[0], param_hint=f"--{name}") from None
    email = values["email"]
    if not is_organization_address(email):
        raise click.ClickException(f"The domain of {email} is not in ORGANIZATION_EMAIL_DOMAINS")
    if find_user_by_email(email):
        raise click.ClickException(f"A user with the address {email} already exists")

    password_hash = generate_password_hash(values.pop("password"))
    db.session.add(User(**values, password_hash=password_hash))
    commit_transaction()
    click.echo(f"Created {values['role']} {email}")
