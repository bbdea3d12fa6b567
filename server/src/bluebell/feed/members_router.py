from uuid import UUID

from fastapi import APIRouter

from bluebell.auth.dependencies import CurrentUser, UnsuspendedUser
from bluebell.dependencies import AUTOCOMMIT, SessionDependency
from bluebell.feed import members
from bluebell.feed.schemas import CommunityMemberPage, CommunityProfile
from bluebell.pagination import PageRequestDependency
from bluebell.signing import UrlBuilderDependency

router = APIRouter(tags=["members"])


@router.get("/members/{member_id}", dependencies=[AUTOCOMMIT])
async def get_member_profile(
    member_id: UUID, user: CurrentUser, session: SessionDependency, urls: UrlBuilderDependency
) -> CommunityProfile:
    return await members.get_profile(session, urls, user.id, member_id)


@router.put("/me/follows/{member_id}", status_code=204)
async def follow_member(member_id: UUID, user: UnsuspendedUser, session: SessionDependency) -> None:
    await members.follow_member(session, user.id, member_id)


@router.delete("/me/follows/{member_id}", status_code=204)
async def unfollow_member(member_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await members.unfollow_member(session, user.id, member_id)


@router.get("/me/blocks")
async def list_blocked_members(
    user: CurrentUser, session: SessionDependency, urls: UrlBuilderDependency, page: PageRequestDependency
) -> CommunityMemberPage:
    return await members.list_blocked_members(session, urls, user.id, page)


@router.put("/me/blocks/{member_id}", status_code=204)
async def block_member(member_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    """Hide the two members from each other, and end their follows."""
    await members.block_member(session, user.id, member_id)


@router.delete("/me/blocks/{member_id}", status_code=204)
async def unblock_member(member_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await members.unblock_member(session, user.id, member_id)
