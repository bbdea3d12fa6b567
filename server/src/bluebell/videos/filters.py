from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field
from sqlalchemy import ColumnElement, bindparam, exists

from bluebell.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from bluebell.profiles.models import Level
from bluebell.schemas import Count, RequestSchema, Text
from bluebell.videos.models import RELEASED_STATUSES, Category, Favourite, Video, VideoStatus

_videos, _favourites = Video.__table__.c, Favourite.__table__.c
IS_FAVOURITE = exists().where(_favourites.user_id == bindparam("user_id"), _favourites.video_id == _videos.id)


class VideoListQuery(RequestSchema):
    # Hashable, so that it can key a cache of statements.
    model_config = ConfigDict(frozen=True)

    query: Annotated[Text, Field(max_length=100)] = ""
    category: Category | None = None
    level: Level | None = None
    min_duration_sec: Count | None = None
    max_duration_sec: Count | None = None
    premium: bool | None = None
    low_impact: Annotated[bool, Field(description="Only low-impact videos.")] = False
    favourites: Annotated[bool, Field(description="Only the member's favourites.")] = False
    ids: tuple[UUID, ...] = Field(
        default=(), max_length=MAX_PAGE_SIZE, description="Only these, even unpublished."
    )
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE
    cursor: Annotated[str | None, Field(max_length=2000)] = None

    def build_conditions(self) -> list[ColumnElement[bool]]:
        if self.ids:
            conditions: list[ColumnElement[bool]] = [
                _videos.id.in_(self.ids),
                _videos.status.in_(RELEASED_STATUSES),
            ]
        else:
            conditions = [_videos.status == VideoStatus.PUBLISHED]
        if self.category:
            conditions.append(_videos.category == self.category)
        if self.level:
            conditions.append(_videos.level == self.level)
        if self.min_duration_sec is not None:
            conditions.append(_videos.duration_sec >= self.min_duration_sec)
        if self.max_duration_sec is not None:
            conditions.append(_videos.duration_sec <= self.max_duration_sec)
        if self.premium is not None:
            conditions.append(_videos.premium == self.premium)
        if self.low_impact:
            conditions.append(_videos.low_impact.is_(True))
        if self.favourites:
            conditions.append(IS_FAVOURITE)
        return conditions
