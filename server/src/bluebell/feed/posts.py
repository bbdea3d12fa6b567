from datetime import datetime, time
from functools import cache
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Double, bindparam, cast, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.models import User
from bluebell.database import AnyRow, acquire_lock
from bluebell.errors import ForbiddenError, RateLimitError
from bluebell.events import publish_after_commit
from bluebell.feed.achievements import build_achievement, create_snapshot
from bluebell.feed.content import create_not_found_error, insert_content, lock_content
from bluebell.feed.events import LikeEvent
from bluebell.feed.following import FollowingQuery
from bluebell.feed.members import AUTHOR, build_member
from bluebell.feed.models import Comment, ContentState, Follow, Like, Post
from bluebell.feed.schemas import FeedPost, FeedPostPage, FeedScope, LikeState, PostInput
from bluebell.feed.visibility import VIEWER_ID, is_content_visible
from bluebell.media.models import Media, MediaPurpose
from bluebell.media.service import get_owned_media
from bluebell.pagination import PagedQuery, PageRequest
from bluebell.profiles.models import Profile
from bluebell.profiles.service import get_local_date, get_profile
from bluebell.signing import UrlBuilder

MAX_POSTS_PER_DAY = 10

PHOTO_ASPECT_RATIO = (Media.width / cast(Media.height, Double)).label("photo_aspect_ratio")
_SELECT_VISIBLE_POSTS = (
    select(
        *(Post.id, AUTHOR, Post.text, Post.attachment, Post.state, Post.created_at, Post.photo_media_id),
        PHOTO_ASPECT_RATIO,
        select(func.count()).where(Like.post_id == Post.id).label("like_count"),
        select(func.count())
        .join_from(Comment, User)
        .where(Comment.post_id == Post.id, is_content_visible(Comment, VIEWER_ID))
        .correlate(Post)
        .label("comment_count"),
        exists().where(Like.post_id == Post.id, Like.user_id == VIEWER_ID).label("is_liked"),
    )
    .join_from(Post, User)
    .outerjoin(Media, Media.id == Post.photo_media_id)
    .where(is_content_visible(Post, VIEWER_ID))
)
_SELECT_IS_OWN_POST = select(
    exists().where(Post.id == bindparam("post_id"), Post.user_id == bindparam("user_id"))
)
_COUNT_POSTS_SINCE = select(func.count()).where(
    Post.user_id == bindparam("user_id"), Post.created_at >= bindparam("since")
)
_SELECT_VISIBLE_POST = _SELECT_VISIBLE_POSTS.where(Post.id == bindparam("post_id"))


@cache
def _get_feed_query(scope: FeedScope, *, has_author: bool) -> PagedQuery:
    """A hidden post is left out of every feed, and stays in its author's view of her own profile."""
    if scope is FeedScope.FOLLOWING and not has_author:
        return FollowingQuery(_SELECT_VISIBLE_POSTS)
    statement = _SELECT_VISIBLE_POSTS.where(
        Post.user_id == bindparam("author_id") if has_author else Post.state == ContentState.VISIBLE
    )
    if scope is FeedScope.FOLLOWING:
        statement = statement.where(
            exists().where(Follow.user_id == VIEWER_ID, Follow.followed_id == Post.user_id)
        )
    return PagedQuery(statement, [Post.sequence_number], descending=True)


def _build_post(row: AnyRow, urls: UrlBuilder) -> FeedPost:
    return FeedPost(
        id=row.id,
        author=build_member(row.author, urls),
        text=row.text,
        photo_url=urls.build_media_url(row.photo_media_id) if row.photo_media_id else None,
        photo_aspect_ratio=row.photo_aspect_ratio,
        attachment=build_achievement(row.attachment, urls) if row.attachment else None,
        like_count=row.like_count,
        comment_count=row.comment_count,
        is_liked=row.is_liked,
        hidden=row.state is ContentState.HIDDEN,
        created_at=row.created_at,
    )


async def list_posts(
    session: AsyncSession,
    urls: UrlBuilder,
    viewer_id: UUID,
    page: PageRequest,
    scope: FeedScope,
    author_id: UUID | None,
) -> FeedPostPage:
    """Return the posts that `viewer_id` may see, newest first, in one query."""
    query = _get_feed_query(scope, has_author=author_id is not None)
    rows, next_cursor = await query.fetch_rows(session, page, viewer_id=viewer_id, author_id=author_id)
    return FeedPostPage(items=[_build_post(row, urls) for row in rows], next_cursor=next_cursor)


async def get_post(session: AsyncSession, urls: UrlBuilder, viewer_id: UUID, post_id: UUID) -> FeedPost:
    row = (await session.execute(_SELECT_VISIBLE_POST, {"viewer_id": viewer_id, "post_id": post_id})).first()
    if row is None:
        raise create_not_found_error(Post, post_id)
    return _build_post(row, urls)


async def _check_daily_limit(session: AsyncSession, profile: Profile, now: datetime) -> None:
    day_start = datetime.combine(get_local_date(profile, now), time.min, ZoneInfo(profile.time_zone))
    post_count = await session.execute(_COUNT_POSTS_SINCE, {"user_id": profile.user_id, "since": day_start})
    if post_count.scalar_one() >= MAX_POSTS_PER_DAY:
        raise RateLimitError("post_limit_reached", f"A member can create {MAX_POSTS_PER_DAY} posts per day")


async def create_post(session: AsyncSession, user_id: UUID, body: PostInput, now: datetime) -> None:
    # Her concurrent requests count and insert in sequence.
    await acquire_lock(session, f"posts:{user_id}")
    if await session.scalar(_SELECT_IS_OWN_POST, {"post_id": body.id, "user_id": user_id}):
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
