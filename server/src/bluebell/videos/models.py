from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from bluebell.database import Base, UserId
from bluebell.profiles.models import Level


class Category(StrEnum):
    WALL_PILATES = "wall_pilates"
    HIIT = "hiit"
    TONING = "toning"
    CORE = "core"
    MOBILITY = "mobility"
    FULL_BODY = "full_body"


class Focus(StrEnum):
    FULL_BODY = "full_body"
    CARDIO = "cardio"
    ABS = "abs"
    LEGS = "legs"
    GLUTES = "glutes"
    HIPS = "hips"
    BACK = "back"
    UPPER_BODY = "upper_body"


class VideoStatus(StrEnum):
    PROCESSING = "processing"
    FAILED = "failed"
    DRAFT = "draft"
    PUBLISHED = "published"
    # Out of the Library and of new plans, but still playable from existing plans and history.
    UNPUBLISHED = "unpublished"


# Members may have these videos in a plan or in their history, so they are never deleted.
RELEASED_STATUSES = (VideoStatus.PUBLISHED, VideoStatus.UNPUBLISHED)


class TranscodeFailure(StrEnum):
    UNREADABLE = "unreadable"
    INCOMPLETE = "incomplete"
    TOO_LONG = "too_long"
    INTERRUPTED = "interrupted"


class StoredCue(TypedDict):
    at_sec: int
    name: str
    tip: str


class Video(Base):
    __tablename__ = "videos"
    __table_args__ = (
        CheckConstraint("duration_sec > 0 OR status IN ('processing', 'failed')", name="playable_duration"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Lists show the highest number first.
    sequence_number: Mapped[int] = mapped_column(Identity(), unique=True)
    status: Mapped[VideoStatus]
    title: Mapped[str]
    description: Mapped[str]
    category: Mapped[Category]
    level: Mapped[Level]
    focus: Mapped[Focus]
    premium: Mapped[bool]
    low_impact: Mapped[bool]
    duration_sec: Mapped[int]
    # The average metabolic equivalent, rests included.
    met: Mapped[float]
    # Space-separated, for search.
    exercise_names: Mapped[str]
    is_filmed: Mapped[bool] = mapped_column(default=False)

    # The remaining columns apply to filmed videos only.
    has_own_audio: Mapped[bool] = mapped_column(default=False)
    cues: Mapped[list[StoredCue]] = mapped_column(JSONB, default=list)
    failure: Mapped[TranscodeFailure | None]
    transcode_attempt_count: Mapped[int] = mapped_column(default=0)

    @property
    def is_playable(self) -> bool:
        return self.status not in (VideoStatus.PROCESSING, VideoStatus.FAILED)


class Favourite(Base):
    __tablename__ = "favourite_videos"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    video_id: Mapped[UUID] = mapped_column(
        ForeignKey(Video.id, ondelete="CASCADE"), primary_key=True, index=True
    )
