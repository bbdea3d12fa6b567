import asyncio
import json
from uuid import uuid4

import pytest

from bluebell.auth.sessions import AuthenticatedUser
from bluebell.feed.events import CommentEvent, PostNewEvent
from bluebell.live_sessions.events import QuestionEvent, SessionEvent
from bluebell.realtime.connection import MAX_QUEUED_MESSAGE_COUNT, CloseCode, Connection
from bluebell.realtime.delivery import deliver_event
from bluebell.realtime.hub import Hub


def create_user(user_id=None, *, is_admin=False):
    return AuthenticatedUser(user_id or uuid4(), uuid4(), is_admin=is_admin, is_suspended=False)


async def deliver_to_users(context, event, *users):
    """Return the message that each user receives, or None."""
    connections = [Connection(user) for user in users]
    await deliver_event(context, event, connections)
    return [None if each.messages.empty() else json.loads(each.messages.get_nowait()) for each in connections]


async def test_new_post_is_marked_for_followers_and_withheld_from_blocked_members(
    context, member, other_member, admin
):
    await other_member.put(f"/me/follows/{member.id}")
    await member.put(f"/me/blocks/{admin.id}")
    event = PostNewEvent(post_id=uuid4(), author_id=member.id)

    messages = await deliver_to_users(
        context, event, create_user(other_member.id), create_user(), create_user(admin.id)
    )

    assert [message and message["isAuthorFollowed"] for message in messages] == [True, False, None]


async def test_comment_is_withheld_from_a_member_who_blocked_the_commenter(context, member, other_member):
    await member.put(f"/me/blocks/{other_member.id}")
    event = CommentEvent(post_id=uuid4(), author_id=uuid4(), commenter_id=other_member.id)

    assert await deliver_to_users(context, event, create_user(member.id)) == [None]


async def test_question_reaches_only_its_author_and_admins(context):
    author = create_user()
    event = QuestionEvent(session_id=uuid4(), author_id=author.id)

    messages = await deliver_to_users(context, event, author, create_user(is_admin=True), create_user())

    assert [bool(message) for message in messages] == [True, True, False]


async def test_slow_client_is_dropped_while_another_receives_every_event(context):
    slow, fast = Connection(create_user()), Connection(create_user())

    for _ in range(MAX_QUEUED_MESSAGE_COUNT + 1):
        await deliver_event(context, SessionEvent(type="session.live", session_id=uuid4()), [slow, fast])
        fast.messages.get_nowait()

    assert slow.close_code.result() is CloseCode.TRY_AGAIN_LATER
    assert not fast.close_code.done()


async def test_clients_are_closed_when_the_subscription_ends_and_refused_until_it_is_back(context):
    hub = Hub(context)
    relay = asyncio.create_task(hub.relay_events())
    await asyncio.sleep(0)

    with hub.register_connection(create_user()) as connection:
        assert not connection.close_code.done()
        relay.cancel()
        with pytest.raises(asyncio.CancelledError):
            await relay
        assert connection.close_code.result() is CloseCode.TRY_AGAIN_LATER
    with hub.register_connection(create_user()) as connection:
        assert connection.close_code.result() is CloseCode.TRY_AGAIN_LATER
