import asyncio

from alembic import context
from sqlalchemy import Connection, NullPool

import bluebell.registry  # noqa: F401 (registers every model)
from bluebell.database import Base, create_engine
from bluebell.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    async with create_engine(database_url, poolclass=NullPool).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_migrate())
