from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from bluebell.database import Base, UserId


class MediaPurpose(StrEnum):
    MEAL = "meal"
    POST = "post"
    SHARE = "share"
    AVATAR = "avatar"
    # Only an admin can upload a recipe image.
    RECIPE = "recipe"


class Media(Base):
    __tablename__ = "media"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    purpose: Mapped[MediaPurpose]
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime]
