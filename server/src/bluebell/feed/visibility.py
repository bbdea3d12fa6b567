"""Who may see whom. Every read of members, posts and comments applies these conditions."""

from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    CompoundSelect,
    Uuid,
    and_,
    bindparam,
    or_,
    select,
    union_all,
)

from bluebell.auth.models import User
from bluebell.feed.models import Block, Content, ContentState

# Stands for the viewer in a statement that is built once.
VIEWER_ID = bindparam("viewer_id", type_=Uuid())
ViewerId = UUID | BindParameter[UUID]


def select_blocked_ids(*user_ids: ViewerId) -> CompoundSelect[UUID]:
    """Select the members who block, or are blocked by, any of `user_ids`."""
    return union_all(
        select(Block.blocked_id).where(Block.user_id.in_(user_ids)),
        select(Block.user_id).where(Block.blocked_id.in_(user_ids)),
    )


def is_user_visible(viewer_id: ViewerId) -> ColumnElement[bool]:
    return and_(
        User.has_profile,
        User.deleted_at.is_(None),
        or_(User.suspended_at.is_(None), User.id == viewer_id),
        User.id.not_in(select_blocked_ids(viewer_id)),
    )


def is_content_visible(model: type[Content], viewer_id: ViewerId) -> ColumnElement[bool]:
    """The statement must join the author's `User` row. An author also sees her own hidden content."""
    is_own_hidden = and_(model.state == ContentState.HIDDEN, model.user_id == viewer_id)
    return and_(or_(model.state == ContentState.VISIBLE, is_own_hidden), is_user_visible(viewer_id))
