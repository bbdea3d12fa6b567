from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from bluebell.auth.dependencies import CurrentUser
from bluebell.dependencies import AUTOCOMMIT, SessionDependency
from bluebell.videos import service
from bluebell.videos.dependencies import CurrentViewer
from bluebell.videos.filters import VideoListQuery
from bluebell.videos.schemas import VideoDetail, VideoPage

router = APIRouter(prefix="/videos", tags=["videos"])


@router.get("", dependencies=[AUTOCOMMIT])
async def list_videos(
    viewer: CurrentViewer, session: SessionDependency, filters: Annotated[VideoListQuery, Query()]
) -> VideoPage:
    """List published videos, newest first, or best match first when there is a `query`."""
    return await service.list_videos(session, viewer, filters)


@router.get("/{video_id}", dependencies=[AUTOCOMMIT])
async def get_video(video_id: UUID, viewer: CurrentViewer, session: SessionDependency) -> VideoDetail:
    return await service.get_detail(session, viewer, video_id)


@router.put("/{video_id}/favourite", status_code=status.HTTP_204_NO_CONTENT)
async def add_favourite(video_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await service.add_favourite(session, user.id, video_id)


@router.delete("/{video_id}/favourite", status_code=status.HTTP_204_NO_CONTENT)
async def remove_favourite(video_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await service.remove_favourite(session, user.id, video_id)
