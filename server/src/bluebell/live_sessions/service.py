from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.database import AnyRow, acquire_lock
from bluebell.errors import ConflictError, NotFoundError, create_field_error
from bluebell.events import publish_after_commit
from bluebell.live_sessions.events import SessionEvent
from bluebell.live_sessions.models import OPEN_STATES, LiveSession, LiveSessionState, Question, QuestionState
from bluebell.live_sessions.schemas import LiveSessionDetails, LiveSessionInput, LiveSessionPage
from bluebell.pagination import PagedQuery, PageRequest

MAX_DURATION = timedelta(hours=3)

_IS_OPEN = LiveSession.state.in_(OPEN_STATES) & (LiveSession.expires_at > bindparam("now"))
_SELECT_WITH_QUESTION_COUNT = select(
    LiveSession,
    select(func.count())
    .where(Question.session_id == LiveSession.id, Question.state != QuestionState.DISMISSED)
    .label("question_count"),
)
_SELECT_NEXT_SESSION = (
    _SELECT_WITH_QUESTION_COUNT.where(_IS_OPEN)
    .order_by(LiveSession.state != LiveSessionState.LIVE, LiveSession.starts_at)
    .limit(1)
)
_START_ORDER = (LiveSession.starts_at, LiveSession.id)
_OPEN_SESSIONS = PagedQuery(_SELECT_WITH_QUESTION_COUNT.where(_IS_OPEN), _START_ORDER)
_PAST_SESSIONS = PagedQuery(_SELECT_WITH_QUESTION_COUNT.where(~_IS_OPEN), _START_ORDER, descending=True)


def _build_details(row: AnyRow, now: datetime) -> LiveSessionDetails:
    live_session: LiveSession = row.LiveSession
    return LiveSessionDetails(
        id=live_session.id,
        topic=live_session.topic,
        starts_at=live_session.starts_at,
        expires_at=live_session.expires_at,
        state=live_session.get_state(now),
        stream_url=live_session.stream_url,
        question_count=row.question_count,
    )


def _create_not_found_error(session_id: UUID) -> NotFoundError:
    return NotFoundError("live_session_not_found", f"Live session {session_id} does not exist")


async def find_next_session(session: AsyncSession, now: datetime) -> LiveSessionDetails | None:
    """Return the live session, or else the earliest scheduled one, as a member sees it."""
    row = (await session.execute(_SELECT_NEXT_SESSION, {"now": now})).first()
    if row is None:
        return None
    details = _build_details(row, now)
    if details.state is not LiveSessionState.LIVE:
        details.stream_url = None
    return details


async def get_details(session: AsyncSession, session_id: UUID, now: datetime) -> LiveSessionDetails:
    row = (await session.execute(_SELECT_WITH_QUESTION_COUNT.where(LiveSession.id == session_id))).first()
    if row is None:
        raise _create_not_found_error(session_id)
    return _build_details(row, now)


async def list_sessions(
    session: AsyncSession, page: PageRequest, now: datetime, *, is_past: bool
) -> LiveSessionPage:
    """Return the open sessions, earliest first, or the past ones, latest first."""
    query = _PAST_SESSIONS if is_past else _OPEN_SESSIONS
    rows, next_cursor = await query.fetch_rows(session, page, now=now)
    return LiveSessionPage(items=[_build_details(row, now) for row in rows], next_cursor=next_cursor)


async def lock_session(
    session: AsyncSession, session_id: UUID, now: datetime, *expected_states: LiveSessionState
) -> LiveSession:
    live_session = await session.get(LiveSession, session_id, with_for_update=True)
    if live_session is None:
        raise _create_not_found_error(session_id)
    state = live_session.get_state(now)
    if state not in expected_states:
        raise ConflictError(
            f"live_session_{state}", f"state must be {' or '.join(expected_states)}, got {state}"
        )
    return live_session


async def save_session(
    session: AsyncSession, session_id: UUID, body: LiveSessionInput, now: datetime
) -> None:
    """Schedule or edit a session. A live one keeps its start, but its link can still be corrected."""
    await acquire_lock(session, "live_sessions")
    if await session.scalar(select(exists().where(LiveSession.id == session_id))):
        live_session = await lock_session(session, session_id, now, *OPEN_STATES)
    else:
        live_session = LiveSession(id=session_id, state=LiveSessionState.SCHEDULED)
        session.add(live_session)

    if live_session.state is LiveSessionState.SCHEDULED and body.starts_at != live_session.starts_at:
        if body.starts_at <= now:
            raise create_field_error("start_in_past", "startsAt", f"must be after {now.isoformat()}")
        live_session.starts_at, live_session.expires_at = body.starts_at, body.starts_at + MAX_DURATION
    live_session.topic, live_session.stream_url = body.topic, str(body.stream_url)
    publish_after_commit(session, SessionEvent(type="session.updated", session_id=session_id))


async def end_expired_sessions(session: AsyncSession, now: datetime) -> None:
    session_ids = await session.scalars(
        update(LiveSession)
        .where(LiveSession.state.in_(OPEN_STATES), LiveSession.expires_at <= now)
        .values(state=LiveSessionState.ENDED)
        .returning(LiveSession.id)
    )
    for session_id in session_ids:
        publish_after_commit(session, SessionEvent(type="session.ended", session_id=session_id))


async def start_session(session: AsyncSession, session_id: UUID, now: datetime) -> None:
    await acquire_lock(session, "live_sessions")
    await end_expired_sessions(session, now)
    live_session = await lock_session(session, session_id, now, *OPEN_STATES)
    if live_session.state is LiveSessionState.LIVE:
        return
    if await session.scalar(select(exists().where(LiveSession.state == LiveSessionState.LIVE))):
        raise ConflictError("another_session_live", "Only one session can be live at a time")
    live_session.state, live_session.expires_at = LiveSessionState.LIVE, now + MAX_DURATION
    publish_after_commit(session, SessionEvent(type="session.live", session_id=session_id))


async def end_session(session: AsyncSession, session_id: UUID, now: datetime) -> None:
    live_session = await lock_session(session, session_id, now, LiveSessionState.LIVE, LiveSessionState.ENDED)
    live_session.state = LiveSessionState.ENDED
    publish_after_commit(session, SessionEvent(type="session.ended", session_id=session_id))


async def cancel_session(session: AsyncSession, session_id: UUID, now: datetime) -> None:
    live_session = await lock_session(
        session, session_id, now, LiveSessionState.SCHEDULED, LiveSessionState.CANCELLED
    )
    live_session.state = LiveSessionState.CANCELLED
    publish_after_commit(session, SessionEvent(type="session.updated", session_id=session_id))
