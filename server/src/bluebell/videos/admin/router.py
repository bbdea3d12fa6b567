from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request, status
from pydantic import Field

from bluebell.auth.dependencies import Admin, AdminWithoutTransaction
from bluebell.dependencies import AUTOCOMMIT, ContextDependency, SessionDependency
from bluebell.pagination import PageRequestDependency
from bluebell.schemas import Text
from bluebell.signing import UrlBuilderDependency
from bluebell.videos.admin import service
from bluebell.videos.admin.schemas import AdminVideo, AdminVideoPage, VideoInput, VideoTitle
from bluebell.videos.models import Video, VideoStatus

MAX_UPLOAD_BYTES = 2 * 1024**3
BINARY_BODY = {
    "required": True,
    "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
}

router = APIRouter(prefix="/admin/videos", tags=["videos"])


async def lock_video(video_id: UUID, admin: Admin, session: SessionDependency) -> Video:
    return await service.get_video(session, video_id, lock=True)


LockedVideo = Annotated[Video, Depends(lock_video)]


@router.get("", dependencies=[AUTOCOMMIT])
async def list_admin_videos(
    admin: Admin,
    session: SessionDependency,
    page: PageRequestDependency,
    urls: UrlBuilderDependency,
    statuses: Annotated[list[VideoStatus] | None, Query()] = None,
    query: Annotated[Text, Field(max_length=100)] = "",
) -> AdminVideoPage:
    """List videos in every status, or in `statuses`, newest first."""
    return await service.list_videos(session, query, statuses or [], page, urls)


@router.get("/{video_id}")
async def get_admin_video(
    video_id: UUID, admin: Admin, session: SessionDependency, urls: UrlBuilderDependency
) -> AdminVideo:
    return service.build_admin_video(await service.get_video(session, video_id), urls)


@router.put(
    "/{video_id}/file",
    status_code=status.HTTP_202_ACCEPTED,
    max_body_size=MAX_UPLOAD_BYTES,
    openapi_extra={"requestBody": BINARY_BODY},
)
async def upload_video(
    video_id: UUID,
    title: VideoTitle,
    request: Request,
    admin: AdminWithoutTransaction,
    context: ContextDependency,
    urls: UrlBuilderDependency,
) -> AdminVideo:
    """Create a video from an MP4 or MOV body, under the client's id. A job then transcodes it."""
    video = await service.receive_upload(context, video_id, title, request.stream())
    return service.build_admin_video(video, urls)


@router.put("/{video_id}")
async def update_video(video: LockedVideo, body: VideoInput, urls: UrlBuilderDependency) -> AdminVideo:
    service.update_video(video, body)
    return service.build_admin_video(video, urls)


@router.post("/{video_id}/publish")
async def publish_video(video: LockedVideo, urls: UrlBuilderDependency) -> AdminVideo:
    service.publish_video(video)
    return service.build_admin_video(video, urls)


@router.post("/{video_id}/unpublish")
async def unpublish_video(video: LockedVideo, urls: UrlBuilderDependency) -> AdminVideo:
    """Remove the video from the Library and from new plans. Existing plans and history keep it."""
    service.unpublish_video(video)
    return service.build_admin_video(video, urls)


@router.delete("/{video_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_video(video_id: UUID, admin: AdminWithoutTransaction, context: ContextDependency) -> None:
    """Delete a video that has never been published."""
    await service.delete_video(context, video_id)
