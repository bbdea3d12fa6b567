from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.models import User
from bluebell.errors import ConflictError, NotFoundError, RateLimitError
from bluebell.events import publish_after_commit
from bluebell.live_sessions.events import QuestionEvent
from bluebell.live_sessions.models import OPEN_STATES, LiveSession, LiveSessionState, Question, QuestionState
from bluebell.live_sessions.schemas import QuestionDetails, QuestionInput, QuestionPage, QuestionReview
from bluebell.live_sessions.service import lock_session
from bluebell.pagination import PageRequest, fetch_row_page

MAX_QUESTIONS_PER_SESSION = 10


def _publish_change(session: AsyncSession, question: Question) -> None:
    publish_after_commit(session, QuestionEvent(session_id=question.session_id, author_id=question.user_id))


async def _get_question(
    session: AsyncSession, question_id: UUID, *conditions: ColumnElement[bool]
) -> Question:
    question = await session.scalar(
        select(Question).where(Question.id == question_id, *conditions).with_for_update()
    )
    if question is None:
        raise NotFoundError("question_not_found", f"Question {question_id} does not exist")
    return question


async def list_questions(
    session: AsyncSession,
    page: PageRequest,
    now: datetime,
    *conditions: ColumnElement[bool],
    descending: bool,
) -> QuestionPage:
    statement = (
        select(Question, LiveSession, User.display_name)
        .join_from(Question, LiveSession)
        .join_from(Question, User)
        .where(User.deleted_at.is_(None), *conditions)
    )
    rows, next_cursor = await fetch_row_page(
        session, statement, page, [Question.sequence_number], descending=descending
    )
    items = [
        QuestionDetails(
            id=question.id,
            author_name=author_name,
            text=question.text,
            state=question.state,
            answer=question.answer,
            session_starts_at=live_session.starts_at,
            session_state=live_session.get_state(now),
            created_at=question.created_at,
        )
        for question, live_session, author_name in rows
    ]
    return QuestionPage(items=items, next_cursor=next_cursor)


async def ask_question(
    session: AsyncSession, user_id: UUID, session_id: UUID, body: QuestionInput, now: datetime
) -> None:
    # The row lock orders concurrent questions, so a retry sees the first request and the count is exact.
    live_session = await lock_session(session, session_id, now, *LiveSessionState)
    if existing_question := await session.get(Question, body.id):
        if existing_question.user_id != user_id:
            raise ConflictError("id_in_use", f"id {body.id} belongs to another member's question")
        return
    if live_session.get_state(now) not in OPEN_STATES:
        raise ConflictError("questions_closed", "Questions are accepted while a session is scheduled or live")

    statement = select(func.count()).where(Question.session_id == session_id, Question.user_id == user_id)
    if (await session.execute(statement)).scalar_one() >= MAX_QUESTIONS_PER_SESSION:
        raise RateLimitError(
            "question_limit_reached", f"A member can ask {MAX_QUESTIONS_PER_SESSION} questions per session"
        )
    question = Question(id=body.id, session_id=session_id, user_id=user_id, text=body.text, created_at=now)
    session.add(question)
    _publish_change(session, question)


async def delete_question(session: AsyncSession, user_id: UUID, question_id: UUID) -> None:
    question = await _get_question(session, question_id, Question.user_id == user_id)
    await session.delete(question)
    _publish_change(session, question)


async def review_question(session: AsyncSession, question_id: UUID, body: QuestionReview) -> None:
    question = await _get_question(session, question_id)
    question.state = body.state
    question.answer = body.answer if body.answer and body.state is QuestionState.ANSWERED else None
    _publish_change(session, question)
