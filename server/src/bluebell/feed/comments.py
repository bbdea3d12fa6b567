from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.models import User
from bluebell.feed.content import insert_content, lock_content
from bluebell.feed.members import AUTHOR, build_member
from bluebell.feed.models import Comment, ContentState, Post
from bluebell.feed.posts import get_post
from bluebell.feed.schemas import CommentInput, PostComment, PostCommentPage
from bluebell.feed.visibility import VIEWER_ID, is_content_visible
from bluebell.pagination import PagedQuery, PageRequest
from bluebell.profiles.service import get_profile
from bluebell.signing import UrlBuilder

_VISIBLE_COMMENTS = PagedQuery(
    select(Comment.id, AUTHOR, Comment.text, Comment.state, Comment.created_at)
    .join_from(Comment, User)
    .where(Comment.post_id == bindparam("post_id"), is_content_visible(Comment, VIEWER_ID)),
    [Comment.sequence_number],
    descending=True,
)


async def list_comments(
    session: AsyncSession, urls: UrlBuilder, viewer_id: UUID, post_id: UUID, page: PageRequest
) -> PostCommentPage:
    await get_post(session, urls, viewer_id, post_id)
    rows, next_cursor = await _VISIBLE_COMMENTS.fetch_rows(
        session, page, viewer_id=viewer_id, post_id=post_id
    )
    items = [
        PostComment(
            id=comment.id,
            author=build_member(comment.author, urls),
            text=comment.text,
            hidden=comment.state is ContentState.HIDDEN,
            created_at=comment.created_at,
        )
        for comment in rows
    ]
    return PostCommentPage(items=items, next_cursor=next_cursor)


async def create_comment(
    session: AsyncSession, user_id: UUID, post_id: UUID, body: CommentInput, now: datetime
) -> None:
    # An account without a profile has no name to show.
    await get_profile(session, user_id)
    await lock_content(session, Post, post_id, is_content_visible(Post, user_id))
    await insert_content(
        session, Comment, id=body.id, post_id=post_id, user_id=user_id, text=body.text, created_at=now
    )
