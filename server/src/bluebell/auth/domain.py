import typer
from pydantic import TypeAdapter, ValidationError

from bluebell.auth import service, tasks
from bluebell.auth.identity_tokens import IDENTITY_KEYS
from bluebell.auth.router import router
from bluebell.auth.schemas import EmailAddress
from bluebell.commands import run_with_context
from bluebell.context import Context
from bluebell.domain import Domain


def grant_admin(email: str) -> None:
    """Give the admin role to the account with this address, creating the account if there is none."""
    try:
        address = TypeAdapter(EmailAddress).validate_python(email)
    except ValidationError as error:
        raise typer.BadParameter(f"{email!r} is not an email address") from error

    async def grant_role(context: Context) -> None:
        async with context.begin() as session:
            await service.grant_admin_role(session, address, context.clock.now())

    run_with_context(grant_role)
    typer.echo(f"{address} is an admin")


domain = Domain(
    routers=[router],
    jobs=[tasks.send_code_email, tasks.exchange_apple_code, tasks.delete_expired_credentials],
    resources=[IDENTITY_KEYS],
    commands=[grant_admin],
)
