from typing import Annotated, Literal

from pydantic import Field, RootModel

from bluebell.feed.events import CommentEvent, LikeEvent, PostHiddenEvent, PostNewEvent
from bluebell.live_sessions.events import QuestionEvent, SessionEvent
from bluebell.schemas import Schema


class ReadyEvent(Schema):
    """The first message of a connection. Every later event is delivered, or the connection closes."""

    type: Literal["ready"] = "ready"


AnyEvent = (
    ReadyEvent | PostNewEvent | PostHiddenEvent | LikeEvent | CommentEvent | SessionEvent | QuestionEvent
)


class SocketEvent(RootModel[Annotated[AnyEvent, Field(discriminator="type")]]):
    """One JSON message of `/ws`."""
