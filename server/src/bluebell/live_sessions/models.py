from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from bluebell.database import Base, UserId


class LiveSessionState(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    ENDED = "ended"
    CANCELLED = "cancelled"


OPEN_STATES = (LiveSessionState.SCHEDULED, LiveSessionState.LIVE)


class QuestionState(StrEnum):
    QUEUED = "queued"
    ANSWERED = "answered"
    DISMISSED = "dismissed"


class LiveSession(Base):
    __tablename__ = "live_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    topic: Mapped[str]
    starts_at: Mapped[datetime] = mapped_column(index=True)
    # When it ends by itself, whether or not it was started.
    expires_at: Mapped[datetime]
    stream_url: Mapped[str]
    state: Mapped[LiveSessionState]

    def get_state(self, now: datetime) -> LiveSessionState:
        """Return the state at `now`, which does not wait for the job that stores an expiry."""
        return LiveSessionState.ENDED if self.state in OPEN_STATES and self.expires_at <= now else self.state


Index(
    "ix_live_sessions_one_live",
    LiveSession.state,
    unique=True,
    postgresql_where=LiveSession.state == LiveSessionState.LIVE,
)


class Question(Base):
    __tablename__ = "questions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    session_id: Mapped[UUID] = mapped_column(ForeignKey("live_sessions.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    text: Mapped[str]
    state: Mapped[QuestionState] = mapped_column(default=QuestionState.QUEUED)
    answer: Mapped[str | None]
    created_at: Mapped[datetime]
