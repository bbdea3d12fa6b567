"""How a domain declares a type of member-owned record. `bluebell.sync` gives each type its routes."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, Literal, TypeVar
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Index, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from bluebell.database import Base, UserId
from bluebell.schemas import Instant, Schema

MAX_RECORDS_PER_REQUEST = 500
# The discriminator tags of the `<Type>Record | Tombstone` union; pydantic puts them in error locations.
LIVE_TAG = "<live>"
TOMBSTONE_TAG = "<tombstone>"
RECORD_UNION_TAGS = (LIVE_TAG, TOMBSTONE_TAG)


class RecordModel(Base):
    """The base of a synced table. Content columns must be nullable, because a tombstone has no content."""

    __abstract__ = True

    user_id: Mapped[UserId] = mapped_column(primary_key=True, sort_order=-1)
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    updated_at: Mapped[datetime] = mapped_column(sort_order=-1)
    is_deleted: Mapped[bool] = mapped_column(sort_order=-1)
    # The row's position in the owner's change sequence for this record type.
    version: Mapped[int] = mapped_column(BigInteger, sort_order=-1)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index, ...]:
        return (Index(None, "user_id", "version"),)


class Record(Schema):
    """The base of a live record's schema. Each added field is stored in the column of the same name."""

    id: UUID
    updated_at: Instant
    is_deleted: Literal[False] = False


class Tombstone(Schema):
    id: UUID
    updated_at: Instant
    is_deleted: Literal[True]


LiveRecord = TypeVar("LiveRecord", bound=Record)


@dataclass(frozen=True)
class RecordChanges(Generic[LiveRecord]):
    """The part of one push that won and was stored."""

    user_id: UUID
    now: datetime
    records: list[LiveRecord]
    deleted_ids: list[UUID]


@dataclass(frozen=True, eq=False)
class RecordType(Generic[LiveRecord]):
    name: str
    model: type[RecordModel]
    schema: type[LiveRecord]
    # Runs in the push's transaction, unless the push changed nothing.
    after_upsert: Callable[[AsyncSession, RecordChanges[LiveRecord]], Awaitable[None]] | None = None
    # Lower it for large records, to bound the size of a pull response.
    max_page_size: int = MAX_RECORDS_PER_REQUEST

    def __post_init__(self) -> None:
        columns = self.model.__table__.columns
        for name in self.content_field_names:
            if name not in columns or not columns[name].nullable:
                raise ValueError(f"{self.model.__name__} needs a nullable column {name!r}")

    @property
    def content_field_names(self) -> list[str]:
        return [name for name in self.schema.model_fields if name not in Record.model_fields]

    async def list_records(
        self, session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
    ) -> list[LiveRecord]:
        """Return the live records of `user_id` that meet `conditions`, least recently changed first."""
        columns = self.model.__table__.columns
        rows = await session.execute(
            select(*(columns[name] for name in self.schema.model_fields))
            .where(self.model.user_id == user_id, ~self.model.is_deleted, *conditions)
            .order_by(self.model.version)
        )
        return [self.schema.model_validate(dict(row)) for row in rows.mappings()]
