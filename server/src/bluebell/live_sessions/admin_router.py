from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Depends

from bluebell.auth.dependencies import get_admin
from bluebell.dependencies import Now, SessionDependency
from bluebell.live_sessions import questions, service
from bluebell.live_sessions.models import Question, QuestionState
from bluebell.live_sessions.schemas import (
    LiveSessionDetails,
    LiveSessionInput,
    LiveSessionPage,
    QuestionPage,
    QuestionReview,
)
from bluebell.pagination import PageRequestDependency

router = APIRouter(prefix="/admin", tags=["liveSessions"], dependencies=[Depends(get_admin)])


@router.get("/live-sessions")
async def list_live_sessions(
    session: SessionDependency,
    page: PageRequestDependency,
    now: Now,
    period: Literal["upcoming", "past"] = "upcoming",
) -> LiveSessionPage:
    return await service.list_sessions(session, page, now, is_past=period == "past")


@router.get("/live-sessions/{session_id}")
async def get_live_session(session_id: UUID, session: SessionDependency, now: Now) -> LiveSessionDetails:
    return await service.get_details(session, session_id, now)


@router.put("/live-sessions/{session_id}", status_code=204)
async def save_live_session(
    session_id: UUID, body: LiveSessionInput, session: SessionDependency, now: Now
) -> None:
    """Schedule a session under the client's id, or edit it."""
    await service.save_session(session, session_id, body, now)


@router.post("/live-sessions/{session_id}/start", status_code=204)
async def start_live_session(session_id: UUID, session: SessionDependency, now: Now) -> None:
    await service.start_session(session, session_id, now)


@router.post("/live-sessions/{session_id}/end", status_code=204)
async def end_live_session(session_id: UUID, session: SessionDependency, now: Now) -> None:
    await service.end_session(session, session_id, now)


@router.post("/live-sessions/{session_id}/cancel", status_code=204)
async def cancel_live_session(session_id: UUID, session: SessionDependency, now: Now) -> None:
    await service.cancel_session(session, session_id, now)


@router.get("/live-sessions/{session_id}/questions")
async def list_session_questions(
    session_id: UUID,
    session: SessionDependency,
    page: PageRequestDependency,
    now: Now,
    state: QuestionState = QuestionState.QUEUED,
) -> QuestionPage:
    """List a session's questions in the order in which they were asked."""
    conditions = (Question.session_id == session_id, Question.state == state)
    return await questions.list_questions(session, page, now, *conditions, descending=False)


@router.put("/questions/{question_id}", status_code=204)
async def review_question(question_id: UUID, body: QuestionReview, session: SessionDependency) -> None:
    await questions.review_question(session, question_id, body)
