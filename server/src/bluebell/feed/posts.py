from datetime import datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.models import User
from bluebell.database import acquire_lock
from bluebell.errors import ForbiddenError, RateLimitError
from bluebell.events import publish_after_commit
from bluebell.feed.achievements import build_achievement, create_snapshot
from bluebell.feed.content import create_not_found_error, insert_content, lock_content
from bluebell.feed.events import LikeEvent
from bluebell.feed.members import build_member
from bluebell.feed.models import Comment, ContentState, Follow, Like, Post
from bluebell.feed.schemas import FeedPost, FeedPostPage, FeedScope, LikeState, PostInput
from bluebell.feed.visibility import is_content_visible
from bluebell.media.models import Media, MediaPurpose
from bluebell.media.service import get_owned_media
from bluebell.pagination import PageRequest, fetch_row_page
from bluebell.profiles.models import Profile
from bluebell.profiles.service import get_local_date, get_profile
from bluebell.signing import UrlBuilder

MAX_POSTS_PER_DAY = 10


async def list_posts(
    session: AsyncSession,
    urls: UrlBuilder,
    viewer_id: UUID,
    page: PageRequest,
    *conditions: ColumnElement[bool],
) -> FeedPostPage:
    """Return the posts that `viewer_id` may see, newest first, in one query."""
    like_count = select(func.count()).where(Like.post_id == Post.id)
    comment_count = (
        select(func.count())
        .join_from(Comment, User)
        .where(Comment.post_id == Post.id, is_content_visible(Comment, viewer_id))
        .correlate(Post)
    )
    statement = (
        select(
            Post,
            User,
            Media,
            like_count.scalar_subquery(),
            comment_count.scalar_subquery(),
            exists().where(Like.post_id == Post.id, Like.user_id == viewer_id),
        )
        .join_from(Post, User)
        .outerjoin(Media, Media.id == Post.photo_media_id)
        .where(is_content_visible(Post, viewer_id), *conditions)
    )
    rows, next_cursor = await fetch_row_page(
        session, statement, page, [Post.sequence_number], descending=True
    )
    items = [
        FeedPost(
            id=post.id,
            author=build_member(author, urls),
            text=post.text,
            photo_url=urls.build_media_url(photo.id) if photo else None,
            photo_aspect_ratio=photo.width / photo.height if photo else None,
            attachment=build_achievement(post.attachment, urls) if post.attachment else None,
            like_count=likes,
            comment_count=comments,
            is_liked=is_liked,
            hidden=post.state is ContentState.HIDDEN,
            created_at=post.created_at,
        )
        for post, author, photo, likes, comments, is_liked in rows
    ]
    return FeedPostPage(items=items, next_cursor=next_cursor)


def get_feed_conditions(
    viewer_id: UUID, scope: FeedScope, author_id: UUID | None
) -> list[ColumnElement[bool]]:
    """A hidden post is left out of every feed, and stays in its author's view of her own profile."""
    conditions = [Post.user_id == author_id if author_id else Post.state == ContentState.VISIBLE]
    if scope is FeedScope.FOLLOWING:
        followed_ids = select(Follow.followed_id).where(Follow.user_id == viewer_id)
        conditions.append(Post.user_id.in_(followed_ids))
    return conditions


async def get_post(session: AsyncSession, urls: UrlBuilder, viewer_id: UUID, post_id: UUID) -> FeedPost:
    page = await list_posts(session, urls, viewer_id, PageRequest(limit=1, cursor=None), Post.id == post_id)
    if not page.items:
        raise create_not_found_error(Post, post_id)
    return page.items[0]


async def _check_daily_limit(session: AsyncSession, profile: Profile, now: datetime) -> None:
    day_start = datetime.combine(get_local_date(profile, now), time.min, ZoneInfo(profile.time_zone))
    statement = select(func.count()).where(Post.user_id == profile.user_id, Post.created_at >= day_start)
    if (await session.execute(statement)).scalar_one() >= MAX_POSTS_PER_DAY:
        raise RateLimitError("post_limit_reached", f"A member can create {MAX_POSTS_PER_DAY} posts per day")


async def create_post(session: AsyncSession, user_id: UUID, body: PostInput, now: datetime) -> None:
    # Her concurrent requests count and insert in sequence.
    await acquire_lock(session, f"posts:{user_id}")
    if await session.scalar(select(exists().where(Post.id == body.id, Post.user_id == user_id))):
        return

    profile = await get_profile(session, user_id)
    if not profile.accepted_guidelines:
        raise ForbiddenError("guidelines_not_accepted", "acceptedGuidelines must be true in the profile")
    await _check_daily_limit(session, profile, now)
    if body.photo_media_id:
        await get_owned_media(session, user_id, body.photo_media_id, MediaPurpose.POST, MediaPurpose.SHARE)
    await insert_content(
        session,
        Post,
        id=body.id,
        user_id=user_id,
        text=body.text,
        photo_media_id=body.photo_media_id,
        attachment=await create_snapshot(session, user_id, body.attachment) if body.attachment else None,
        created_at=now,
    )


async def set_like(session: AsyncSession, user_id: UUID, post_id: UUID, *, is_liked: bool) -> LikeState:
    # The row lock makes each concurrent like count the previous ones.
    post = await lock_content(session, Post, post_id, is_content_visible(Post, user_id))
    if is_liked:
        await session.execute(insert(Like).values(post_id=post_id, user_id=user_id).on_conflict_do_nothing())
    else:
        await session.execute(delete(Like).where(Like.post_id == post_id, Like.user_id == user_id))
    like_count = (await session.execute(select(func.count()).where(Like.post_id == post_id))).scalar_one()
    publish_after_commit(session, LikeEvent(post_id=post_id, author_id=post.user_id, like_count=like_count))
    return LikeState(is_liked=is_liked, like_count=like_count)
