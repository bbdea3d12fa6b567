from typing import Any
from uuid import UUID

import typer

from bluebell.commands import run_with_context
from bluebell.context import Context
from bluebell.domain import Domain
from bluebell.records import RecordType
from bluebell.sync import service
from bluebell.sync.router import create_router


def rotate_sync_epoch() -> None:
    """Make every phone resend and pull all of its records. Run it after restoring a backup."""

    async def rotate_epoch(context: Context) -> UUID:
        async with context.begin() as session:
            return await service.rotate_epoch(session)

    typer.echo(f"The sync epoch is now {run_with_context(rotate_epoch)}")


def create_domain(record_types: tuple[RecordType[Any], ...]) -> Domain:
    return Domain(routers=[create_router(record_types)], commands=[rotate_sync_epoch])
