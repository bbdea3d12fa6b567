import enum
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID

from sqlalchemy import (
    URL,
    DateTime,
    Double,
    Enum,
    ForeignKey,
    MetaData,
    Row,
    Text,
    bindparam,
    func,
    make_url,
    select,
)
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

CONNECT_TIMEOUT_SEC = 5
# The API has more distinct statements than the default of 100.
PREPARED_STATEMENT_CACHE_SIZE = 300

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

# The owner column of a member-owned table. The cascade is what purges a deleted account's rows.
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
# A row whose columns are read by name.
AnyRow = Row[*tuple[Any, ...]]

_ACQUIRE_LOCK = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("name", type_=Text), 0)))


def _list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=NAMING_CONVENTION)
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text(),
        float: Double(),
        datetime: DateTime(timezone=True),
        enum.Enum: Enum(enum.Enum, native_enum=False, length=32, values_callable=_list_enum_values),
    }


def parse_database_url(database_url: str) -> URL:
    """Select the asyncpg driver for a standard `postgresql://` URL."""
    url = make_url(database_url).set(drivername="postgresql+asyncpg")
    # asyncpg's name for libpq's `sslmode` parameter is `ssl`.
    return url.set(query={"ssl" if name == "sslmode" else name: value for name, value in url.query.items()})


def create_engine(database_url: str, **engine_options: Any) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        connect_args={
            "timeout": CONNECT_TIMEOUT_SEC,
            "prepared_statement_cache_size": PREPARED_STATEMENT_CACHE_SIZE,
        },
        # Bound parameters are personal data, and exception messages reach the log.
        hide_parameters=True,
        **engine_options,
    )


async def acquire_lock(session: AsyncSession, name: str) -> None:
    """Block until this transaction holds the advisory lock `name`; commit or rollback releases it."""
    await session.execute(_ACQUIRE_LOCK, {"name": name})
