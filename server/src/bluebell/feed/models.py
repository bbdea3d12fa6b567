from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from bluebell.database import Base, UserId

PostId = Annotated[UUID, mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))]


class ContentState(StrEnum):
    VISIBLE = "visible"
    # Visible only to its author and in the moderation queue.
    HIDDEN = "hidden"
    # Erased. The row stays, so that it counts toward the daily limit and a late retry cannot recreate it.
    DELETED = "deleted"


class Content(Base):
    """What posts and comments share. `id` is chosen by the client, which makes a retry idempotent."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    user_id: Mapped[UserId]
    text: Mapped[str]
    state: Mapped[ContentState] = mapped_column(default=ContentState.VISIBLE)
    # When it entered the moderation queue. None while it needs no review.
    flagged_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class Post(Content):
    __tablename__ = "posts"

    photo_media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    # A snapshot in the shape of `schemas.Achievement`.
    attachment: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))


class Comment(Content):
    __tablename__ = "comments"

    post_id: Mapped[PostId]


Index("ix_posts_user_id_sequence_number", Post.user_id, Post.sequence_number)
Index("ix_posts_user_id_state_sequence_number", Post.user_id, Post.state, Post.sequence_number)
Index("ix_posts_flagged_at", Post.flagged_at, postgresql_where=Post.flagged_at.is_not(None))
Index("ix_comments_user_id", Comment.user_id)
Index("ix_comments_post_id_sequence_number", Comment.post_id, Comment.sequence_number)
Index("ix_comments_flagged_at", Comment.flagged_at, postgresql_where=Comment.flagged_at.is_not(None))


class Like(Base):
    """A post's like count is the count of these rows, so no counter can drift."""

    __tablename__ = "likes"

    post_id: Mapped[PostId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("num_nonnulls(post_id, comment_id) = 1", name="one_target"),
        UniqueConstraint("post_id", "user_id"),
        UniqueConstraint("comment_id", "user_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    post_id: Mapped[PostId | None]
    comment_id: Mapped[UUID | None] = mapped_column(ForeignKey("comments.id", ondelete="CASCADE"))
    reason: Mapped[str]
    is_reviewed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (CheckConstraint("user_id <> followed_id", name="not_self"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    followed_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("user_id <> blocked_id", name="not_self"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
