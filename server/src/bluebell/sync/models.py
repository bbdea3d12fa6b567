from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from bluebell.database import Base, UserId


class SyncCounter(Base):
    """The last version allocated for one member's record type. Its row lock orders her pushes."""

    __tablename__ = "sync_counters"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    record_type: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)


class SyncEpoch(Base):
    """Holds one row once the epoch has been rotated, and none before."""

    __tablename__ = "sync_epochs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
