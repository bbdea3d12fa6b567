from uuid import UUID

from fastapi import APIRouter

from bluebell.auth.dependencies import CurrentUser, UnsuspendedUser
from bluebell.dependencies import AUTOCOMMIT, Now, SessionDependency
from bluebell.live_sessions import questions, service
from bluebell.live_sessions.models import Question
from bluebell.live_sessions.schemas import NextLiveSession, QuestionInput, QuestionPage
from bluebell.pagination import PageRequestDependency

router = APIRouter(tags=["liveSessions"])


@router.get("/live-sessions/next", dependencies=[AUTOCOMMIT])
async def get_next_live_session(_user: CurrentUser, session: SessionDependency, now: Now) -> NextLiveSession:
    """Return the live session, or else the earliest scheduled one."""
    return NextLiveSession(session=await service.find_next_session(session, now))


@router.post("/live-sessions/{session_id}/questions", status_code=204)
async def ask_question(
    session_id: UUID, body: QuestionInput, user: UnsuspendedUser, session: SessionDependency, now: Now
) -> None:
    await questions.ask_question(session, user.id, session_id, body, now)


@router.get("/me/questions", dependencies=[AUTOCOMMIT])
async def list_my_questions(
    user: CurrentUser, session: SessionDependency, page: PageRequestDependency, now: Now
) -> QuestionPage:
    """List the caller's questions, newest first."""
    return await questions.list_questions(session, page, now, Question.user_id == user.id, descending=True)


@router.delete("/me/questions/{question_id}", status_code=204)
async def delete_question(question_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await questions.delete_question(session, user.id, question_id)
