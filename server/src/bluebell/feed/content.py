"""Operations that are the same for posts and comments."""

from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from bluebell.auth.models import User
from bluebell.errors import ConflictError, NotFoundError
from bluebell.events import publish_after_commit
from bluebell.feed.events import CommentEvent, PostHiddenEvent, PostNewEvent
from bluebell.feed.models import Comment, Content, ContentState, Like, Post, Report
from bluebell.media.service import delete_media

ContentType = TypeVar("ContentType", bound=Content)


def create_not_found_error(model: type[Content], content_id: UUID) -> NotFoundError:
    return NotFoundError(
        f"{model.__name__.lower()}_not_found", f"{model.__name__} {content_id} does not exist"
    )


def get_report_column(content: Content) -> QueryableAttribute[UUID | None]:
    return Report.post_id if isinstance(content, Post) else Report.comment_id


async def lock_content(
    session: AsyncSession, model: type[ContentType], content_id: UUID, *conditions: ColumnElement[bool]
) -> ContentType:
    """Return the row, locked until the commit. `conditions` may refer to its author's `User` row."""
    content = await session.scalar(
        select(model)
        .join(User)
        .where(model.id == content_id, *conditions)
        .with_for_update(of=model, key_share=True)
    )
    if content is None:
        raise create_not_found_error(model, content_id)
    return content


async def insert_content(session: AsyncSession, model: type[Content], **values: Any) -> None:
    """Insert and announce a row. A repeat by its author does nothing."""
    content = await session.scalar(insert(model).values(values).on_conflict_do_nothing().returning(model))
    if content is not None:
        await publish_change(session, content)
    elif (await session.get_one(model, values["id"])).user_id != values["user_id"]:
        raise ConflictError("id_in_use", f"id {values['id']} belongs to another member's {model.__name__}")


async def publish_change(session: AsyncSession, content: Content) -> None:
    if isinstance(content, Comment):
        post = await session.get_one(Post, content.post_id)
        event = CommentEvent(post_id=post.id, author_id=post.user_id, commenter_id=content.user_id)
        publish_after_commit(session, event)
    else:
        event_class = PostNewEvent if content.state is ContentState.VISIBLE else PostHiddenEvent
        publish_after_commit(session, event_class(post_id=content.id, author_id=content.user_id))


async def erase_content(session: AsyncSession, content: Content) -> None:
    """Erase the text, the photo and everything that other members added."""
    await session.execute(delete(Report).where(get_report_column(content) == content.id))
    if isinstance(content, Post):
        await session.execute(delete(Comment).where(Comment.post_id == content.id))
        await session.execute(delete(Like).where(Like.post_id == content.id))
        if content.photo_media_id is not None:
            await delete_media(session, content.user_id, content.photo_media_id)
        content.attachment = None
    content.text, content.state, content.flagged_at = "", ContentState.DELETED, None
    await publish_change(session, content)


async def delete_own_content(
    session: AsyncSession, model: type[Content], content_id: UUID, user_id: UUID
) -> None:
    await erase_content(session, await lock_content(session, model, content_id, model.user_id == user_id))
