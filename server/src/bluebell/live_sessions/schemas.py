from typing import Annotated
from uuid import UUID

from pydantic import AnyUrl, Field, UrlConstraints

from bluebell.live_sessions.models import LiveSessionState, QuestionState
from bluebell.pagination import Page
from bluebell.schemas import Instant, RequestSchema, Schema, Text

MAX_QUESTION_LENGTH = 300
MAX_ANSWER_LENGTH = 1000
MAX_TOPIC_LENGTH = 80

HttpsUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"], host_required=True, max_length=2000)]


class LiveSessionInput(RequestSchema):
    topic: Annotated[Text, Field(max_length=MAX_TOPIC_LENGTH)] = ""
    starts_at: Instant
    stream_url: HttpsUrl


class LiveSessionDetails(Schema):
    """For a member, `streamUrl` is null unless the session is live."""

    id: UUID
    topic: str
    starts_at: Instant
    expires_at: Instant
    state: LiveSessionState
    stream_url: str | None
    question_count: int


class LiveSessionPage(Page[LiveSessionDetails]):
    pass


class NextLiveSession(Schema):
    session: LiveSessionDetails | None


class QuestionInput(RequestSchema):
    id: UUID
    text: Annotated[Text, Field(min_length=1, max_length=MAX_QUESTION_LENGTH)]


class QuestionReview(RequestSchema):
    state: QuestionState
    answer: Annotated[Text, Field(max_length=MAX_ANSWER_LENGTH)] = ""


class QuestionDetails(Schema):
    id: UUID
    author_name: str
    text: str
    state: QuestionState
    answer: str | None
    session_starts_at: Instant
    session_state: LiveSessionState
    created_at: Instant


class QuestionPage(Page[QuestionDetails]):
    pass
