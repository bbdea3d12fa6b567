"""Which connections receive an event."""

from collections.abc import Collection

from bluebell.context import Context
from bluebell.feed.events import CommentEvent, PostEvent, PostNewEvent
from bluebell.feed.members import list_blocked_ids, list_follower_ids
from bluebell.live_sessions.events import QuestionEvent
from bluebell.realtime.connection import Connection
from bluebell.realtime.schemas import AnyEvent


def _enqueue_event(event: AnyEvent, connections: Collection[Connection]) -> None:
    message = event.model_dump_json(by_alias=True)
    for connection in connections:
        connection.enqueue(message)


async def deliver_event(context: Context, event: AnyEvent, connections: Collection[Connection]) -> None:
    """Queue `event` for its audience, with at most two queries however many `connections` there are."""
    recipients = set(connections)
    if isinstance(event, QuestionEvent):
        recipients = {each for each in recipients if each.user.is_admin or each.user.id == event.author_id}

    if isinstance(event, PostEvent):
        member_ids = (
            [event.author_id, event.commenter_id] if isinstance(event, CommentEvent) else [event.author_id]
        )
        async with context.begin() as session:
            blocked_ids = await list_blocked_ids(session, member_ids)
            recipients = {each for each in recipients if each.user.id not in blocked_ids}
            if isinstance(event, PostNewEvent):
                follower_ids = await list_follower_ids(session, event.author_id)
                followers = {each for each in recipients if each.user.id in follower_ids}
                _enqueue_event(event.model_copy(update={"is_author_followed": True}), followers)
                recipients -= followers

    _enqueue_event(event, recipients)
