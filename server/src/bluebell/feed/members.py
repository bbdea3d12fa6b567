"""Member profiles, follows and blocks."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, bindparam, delete, exists, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from bluebell.auth.models import Role, User
from bluebell.auth.service import build_avatar_url
from bluebell.database import AnyRow, acquire_lock
from bluebell.errors import InvalidInputError, NotFoundError
from bluebell.feed.models import Block, ContentState, Follow, Post
from bluebell.feed.schemas import CommunityMember, CommunityMemberPage, CommunityProfile
from bluebell.feed.visibility import VIEWER_ID, is_user_visible, select_blocked_ids
from bluebell.pagination import PageRequest, fetch_page
from bluebell.signing import UrlBuilder

# Selects what `build_member` reads as one value, without loading ORM objects.
AUTHOR: Bundle[AnyRow] = Bundle("author", User.id, User.display_name, User.avatar_media_id, User.role)
_MEMBER_ID = bindparam("member_id", type_=Uuid())
_SELECT_COUNTS = select(
    select(func.count())
    .where(Post.user_id == _MEMBER_ID, Post.state == ContentState.VISIBLE)
    .label("post_count"),
    select(func.count()).where(Follow.followed_id == _MEMBER_ID).label("follower_count"),
    select(func.count()).where(Follow.user_id == _MEMBER_ID).label("following_count"),
    exists().where(Follow.user_id == VIEWER_ID, Follow.followed_id == _MEMBER_ID).label("is_followed"),
)


def build_member(user: User | AnyRow, urls: UrlBuilder) -> CommunityMember:
    return CommunityMember(
        id=user.id,
        display_name=user.display_name,
        avatar_url=build_avatar_url(urls, user.avatar_media_id),
        is_coach=user.role is Role.ADMIN,
    )


async def get_member(session: AsyncSession, member_id: UUID, *conditions: ColumnElement[bool]) -> User:
    user = await session.scalar(
        select(User).where(User.id == member_id, User.deleted_at.is_(None), *conditions)
    )
    if user is None:
        raise NotFoundError("member_not_found", f"Member {member_id} does not exist")
    return user


async def list_members(
    session: AsyncSession, urls: UrlBuilder, page: PageRequest, condition: ColumnElement[bool]
) -> CommunityMemberPage:
    statement = select(User).where(User.deleted_at.is_(None), condition)
    users, next_cursor = await fetch_page(session, statement, page, [User.id])
    return CommunityMemberPage(items=[build_member(user, urls) for user in users], next_cursor=next_cursor)


async def list_blocked_members(
    session: AsyncSession, urls: UrlBuilder, user_id: UUID, page: PageRequest
) -> CommunityMemberPage:
    is_blocked = User.id.in_(select(Block.blocked_id).where(Block.user_id == user_id))
    return await list_members(session, urls, page, is_blocked)


async def get_profile(
    session: AsyncSession, urls: UrlBuilder, viewer_id: UUID, member_id: UUID
) -> CommunityProfile:
    user = await get_member(session, member_id, is_user_visible(viewer_id))

    counts = (
        (await session.execute(_SELECT_COUNTS, {"viewer_id": viewer_id, "member_id": member_id}))
        .mappings()
        .one()
    )
    return CommunityProfile.model_validate(
        {**dict(build_member(user, urls)), **counts, "joined_at": user.created_at}
    )


async def _lock_pair(session: AsyncSession, user_id: UUID, member_id: UUID) -> None:
    """Order a follow and a block between the same two members, so that no follow survives a block."""
    if user_id == member_id:
        raise InvalidInputError("member_is_self", "memberId must not be the caller's id")
    await acquire_lock(session, f"members:{min(user_id, member_id)}:{max(user_id, member_id)}")


async def follow_member(session: AsyncSession, user_id: UUID, member_id: UUID) -> None:
    await _lock_pair(session, user_id, member_id)
    await get_member(session, member_id, is_user_visible(user_id))
    await session.execute(
        insert(Follow).values(user_id=user_id, followed_id=member_id).on_conflict_do_nothing()
    )


async def unfollow_member(session: AsyncSession, user_id: UUID, member_id: UUID) -> None:
    await session.execute(delete(Follow).where(Follow.user_id == user_id, Follow.followed_id == member_id))


async def block_member(session: AsyncSession, user_id: UUID, member_id: UUID) -> None:
    await _lock_pair(session, user_id, member_id)
    await get_member(session, member_id)
    await session.execute(
        insert(Block).values(user_id=user_id, blocked_id=member_id).on_conflict_do_nothing()
    )
    pairs = [(user_id, member_id), (member_id, user_id)]
    await session.execute(delete(Follow).where(tuple_(Follow.user_id, Follow.followed_id).in_(pairs)))


async def unblock_member(session: AsyncSession, user_id: UUID, member_id: UUID) -> None:
    await session.execute(delete(Block).where(Block.user_id == user_id, Block.blocked_id == member_id))


async def list_blocked_ids(session: AsyncSession, user_ids: Collection[UUID]) -> set[UUID]:
    return set(await session.scalars(select_blocked_ids(*user_ids)))


async def list_follower_ids(session: AsyncSession, user_id: UUID) -> set[UUID]:
    return set(await session.scalars(select(Follow.user_id).where(Follow.followed_id == user_id)))
