"""The live sessions' socket events. The stream link is never in one: the app fetches the session."""

from typing import Literal
from uuid import UUID

from bluebell.schemas import Schema


class SessionEvent(Schema):
    """`session.updated` means that it was scheduled, edited or cancelled."""

    type: Literal["session.live", "session.ended", "session.updated"]
    session_id: UUID


class QuestionEvent(Schema):
    """A question was asked, reviewed or withdrawn. Only its author and the admins receive this."""

    type: Literal["question"] = "question"
    session_id: UUID
    author_id: UUID
