"""Reports, automatic hiding and the admin's review."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, literal, null, select, union_all, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.models import Role, User
from bluebell.auth.service import get_user, set_suspension
from bluebell.errors import InvalidInputError
from bluebell.feed.content import erase_content, get_report_column, lock_content, publish_change
from bluebell.feed.members import AUTHOR, build_member, get_member
from bluebell.feed.models import Comment, Content, ContentState, Post, Report
from bluebell.feed.posts import PHOTO_ASPECT_RATIO
from bluebell.feed.schemas import ModerationAction, ModerationItem, ModerationItemPage, ReasonCount
from bluebell.feed.visibility import is_user_visible
from bluebell.media.models import Media
from bluebell.pagination import PagedQuery, PageRequest
from bluebell.signing import UrlBuilder

AUTO_HIDE_REPORT_COUNT = 3

_REPORTED_ID = func.coalesce(Report.post_id, Report.comment_id, type_=Uuid)
_ANY_ID = any_(bindparam("ids", type_=ARRAY(Uuid)))
_COUNT_OPEN_REASONS = (
    select(_REPORTED_ID, Report.reason, func.count())
    .where((Report.post_id == _ANY_ID) | (Report.comment_id == _ANY_ID), ~Report.is_reviewed)
    .group_by(_REPORTED_ID, Report.reason)
    .order_by(func.count().desc(), Report.reason)
)


async def _hide_content(session: AsyncSession, content: Content, now: datetime) -> None:
    content.state, content.flagged_at = ContentState.HIDDEN, content.flagged_at or now
    await publish_change(session, content)


async def report_content(
    session: AsyncSession, model: type[Content], content_id: UUID, user_id: UUID, reason: str, now: datetime
) -> None:
    """Record one report per member. The row lock makes concurrent reports count each other."""
    content = await lock_content(
        session, model, content_id, model.state != ContentState.DELETED, is_user_visible(user_id)
    )
    if content.user_id == user_id:
        raise InvalidInputError("own_content", f"A member cannot report her own {model.__name__}")

    column = get_report_column(content)
    values = {column.key: content_id, "user_id": user_id, "reason": reason, "created_at": now}
    if (
        await session.scalar(insert(Report).values(values).on_conflict_do_nothing().returning(Report.id))
        is None
    ):
        return
    content.flagged_at = content.flagged_at or now
    open_count = await session.execute(select(func.count()).where(column == content_id, ~Report.is_reviewed))
    author = await get_user(session, content.user_id)
    if open_count.scalar_one() >= AUTO_HIDE_REPORT_COUNT and author.role is not Role.ADMIN:
        await _hide_content(session, content, now)


async def moderate_content(
    session: AsyncSession, model: type[Content], content_id: UUID, action: ModerationAction, now: datetime
) -> None:
    content = await lock_content(session, model, content_id, model.state != ContentState.DELETED)
    match action:
        case ModerationAction.HIDE:
            await _hide_content(session, content, now)
        case ModerationAction.REMOVE:
            await erase_content(session, content)
        case ModerationAction.RESTORE:
            content.state, content.flagged_at = ContentState.VISIBLE, None
            column = get_report_column(content)
            await session.execute(update(Report).where(column == content_id).values(is_reviewed=True))


async def _count_open_reasons(session: AsyncSession, ids: Sequence[UUID]) -> dict[UUID, list[ReasonCount]]:
    rows = await session.execute(_COUNT_OPEN_REASONS, {"ids": ids})
    reasons = defaultdict(list)
    for reported_id, reason, count in rows:
        reasons[reported_id].append(ReasonCount(reason=reason, count=count))
    return reasons


@cache
def _get_queue_query() -> PagedQuery:
    queue = union_all(
        *(
            select(
                literal(type_name).label("type"),
                photo_media_id.label("photo_media_id"),
                *(model.id, model.user_id, model.text, model.state, model.created_at, model.flagged_at),
            ).where(model.flagged_at.is_not(None))
            for type_name, model, photo_media_id in (
                ("post", Post, Post.photo_media_id),
                ("comment", Comment, null()),
            )
        )
    ).subquery()
    columns = queue.c
    statement = (
        select(
            *columns["id", "type", "text", "state", "created_at", "photo_media_id"],
            *(AUTHOR, User.suspended_at, PHOTO_ASPECT_RATIO),
        )
        .join_from(queue, User, User.id == columns.user_id)
        .outerjoin(Media, Media.id == columns.photo_media_id)
        .where(User.deleted_at.is_(None))
    )
    return PagedQuery(statement, [columns.flagged_at, columns.id])


async def list_queue(session: AsyncSession, urls: UrlBuilder, page: PageRequest) -> ModerationItemPage:
    """Return the reported and the hidden posts and comments, the longest waiting first."""
    rows, next_cursor = await _get_queue_query().fetch_rows(session, page)
    reasons = await _count_open_reasons(session, [row.id for row in rows])
    items = [
        ModerationItem(
            type=row.type,
            id=row.id,
            author=build_member(row.author, urls),
            is_author_suspended=row.suspended_at is not None,
            text=row.text,
            photo_url=urls.build_media_url(row.photo_media_id) if row.photo_media_id else None,
            photo_aspect_ratio=row.photo_aspect_ratio,
            hidden=row.state is ContentState.HIDDEN,
            reasons=reasons[row.id],
            created_at=row.created_at,
        )
        for row in rows
    ]
    return ModerationItemPage(items=items, next_cursor=next_cursor)


async def suspend_member(session: AsyncSession, member_id: UUID, suspended_at: datetime | None) -> None:
    member = await get_member(session, member_id)
    if suspended_at and member.role is Role.ADMIN:
        raise InvalidInputError("member_is_admin", "An admin cannot be suspended")
    await set_suspension(session, member_id, suspended_at)
