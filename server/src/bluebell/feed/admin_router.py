from uuid import UUID

from fastapi import APIRouter, Depends

from bluebell.auth.dependencies import get_admin
from bluebell.auth.models import User
from bluebell.dependencies import AUTOCOMMIT, Now, SessionDependency
from bluebell.feed import moderation
from bluebell.feed.members import list_members
from bluebell.feed.models import Comment, Post
from bluebell.feed.schemas import CommunityMemberPage, ModerationInput, ModerationItemPage, SuspensionInput
from bluebell.pagination import PageRequestDependency
from bluebell.signing import UrlBuilderDependency

router = APIRouter(prefix="/admin", tags=["moderation"], dependencies=[Depends(get_admin)])
# A router's dependencies run before a route's, so `AUTOCOMMIT` must be here to precede `get_admin`.
queue_router = APIRouter(prefix="/admin", tags=["moderation"], dependencies=[AUTOCOMMIT, Depends(get_admin)])


@queue_router.get("/moderation")
async def list_moderation_queue(
    session: SessionDependency, urls: UrlBuilderDependency, page: PageRequestDependency
) -> ModerationItemPage:
    return await moderation.list_queue(session, urls, page)


@router.post("/posts/{post_id}/moderation", status_code=204)
async def moderate_post(post_id: UUID, body: ModerationInput, session: SessionDependency, now: Now) -> None:
    await moderation.moderate_content(session, Post, post_id, body.action, now)


@router.post("/comments/{comment_id}/moderation", status_code=204)
async def moderate_comment(
    comment_id: UUID, body: ModerationInput, session: SessionDependency, now: Now
) -> None:
    await moderation.moderate_content(session, Comment, comment_id, body.action, now)


@router.get("/suspended-members")
async def list_suspended_members(
    session: SessionDependency, urls: UrlBuilderDependency, page: PageRequestDependency
) -> CommunityMemberPage:
    return await list_members(session, urls, page, User.suspended_at.is_not(None))


@router.put("/members/{member_id}/suspension", status_code=204)
async def set_member_suspension(
    member_id: UUID, body: SuspensionInput, session: SessionDependency, now: Now
) -> None:
    """A suspended member can read the community but not write to it, and others do not see her content."""
    await moderation.suspend_member(session, member_id, now if body.is_suspended else None)
