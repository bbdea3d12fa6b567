from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.models import User
from bluebell.feed.content import insert_content, lock_content
from bluebell.feed.members import build_member
from bluebell.feed.models import Comment, ContentState, Post
from bluebell.feed.posts import get_post
from bluebell.feed.schemas import CommentInput, PostComment, PostCommentPage
from bluebell.feed.visibility import is_content_visible
from bluebell.pagination import PageRequest, fetch_row_page
from bluebell.profiles.service import get_profile
from bluebell.signing import UrlBuilder


async def list_comments(
    session: AsyncSession, urls: UrlBuilder, viewer_id: UUID, post_id: UUID, page: PageRequest
) -> PostCommentPage:
    await get_post(session, urls, viewer_id, post_id)
    statement = (
        select(Comment, User)
        .join_from(Comment, User)
        .where(Comment.post_id == post_id, is_content_visible(Comment, viewer_id))
    )
    rows, next_cursor = await fetch_row_page(
        session, statement, page, [Comment.sequence_number], descending=True
    )
    items = [
        PostComment(
            id=comment.id,
            author=build_member(author, urls),
            text=comment.text,
            hidden=comment.state is ContentState.HIDDEN,
            created_at=comment.created_at,
        )
        for comment, author in rows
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
