from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status
from pydantic import Field
from sqlalchemy import ColumnElement

from bluebell.auth.dependencies import CurrentUser
from bluebell.dependencies import SessionDependency
from bluebell.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageRequest
from bluebell.profiles.models import Level
from bluebell.schemas import Count, RequestSchema, Text
from bluebell.videos import service
from bluebell.videos.dependencies import CurrentViewer
from bluebell.videos.models import RELEASED_STATUSES, Category, Video, VideoStatus
from bluebell.videos.schemas import VideoDetail, VideoPage

router = APIRouter(prefix="/videos", tags=["videos"])


class VideoListQuery(RequestSchema):
    query: Annotated[Text, Field(max_length=100)] = ""
    category: Category | None = None
    level: Level | None = None
    min_duration_sec: Count | None = None
    max_duration_sec: Count | None = None
    premium: bool | None = None
    low_impact: Annotated[bool, Field(description="Only low-impact videos.")] = False
    favourites: Annotated[bool, Field(description="Only the member's favourites.")] = False
    ids: list[UUID] = Field(default=[], max_length=MAX_PAGE_SIZE, description="Only these, even unpublished.")
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE
    cursor: Annotated[str | None, Field(max_length=2000)] = None

    def build_conditions(self) -> list[ColumnElement[bool]]:
        if self.ids:
            conditions: list[ColumnElement[bool]] = [
                Video.id.in_(self.ids),
                Video.status.in_(RELEASED_STATUSES),
            ]
        else:
            conditions = [Video.status == VideoStatus.PUBLISHED]
        if self.category:
            conditions.append(Video.category == self.category)
        if self.level:
            conditions.append(Video.level == self.level)
        if self.min_duration_sec is not None:
            conditions.append(Video.duration_sec >= self.min_duration_sec)
        if self.max_duration_sec is not None:
            conditions.append(Video.duration_sec <= self.max_duration_sec)
        if self.premium is not None:
            conditions.append(Video.premium == self.premium)
        if self.low_impact:
            conditions.append(Video.low_impact.is_(True))
        if self.favourites:
            conditions.append(service.IS_FAVOURITE)
        return conditions


@router.get("")
async def list_videos(
    viewer: CurrentViewer, session: SessionDependency, filters: Annotated[VideoListQuery, Query()]
) -> VideoPage:
    """List published videos, newest first, or best match first when there is a `query`."""
    conditions = filters.build_conditions()
    page = PageRequest(filters.limit, filters.cursor)
    return await service.list_videos(session, viewer, filters.query, conditions, page)


@router.get("/{video_id}")
async def get_video(video_id: UUID, viewer: CurrentViewer, session: SessionDependency) -> VideoDetail:
    return await service.get_detail(session, viewer, video_id)


@router.put("/{video_id}/favourite", status_code=status.HTTP_204_NO_CONTENT)
async def add_favourite(video_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await service.add_favourite(session, user.id, video_id)


@router.delete("/{video_id}/favourite", status_code=status.HTTP_204_NO_CONTENT)
async def remove_favourite(video_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await service.remove_favourite(session, user.id, video_id)
