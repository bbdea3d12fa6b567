from datetime import timedelta
from uuid import uuid4

import pytest

from bluebell.live_sessions.tasks import end_expired_sessions
from tests.feed.helpers import get_error, list_ids, list_items

STREAM_URL = "https://stream.example/live"


async def save_session(admin, session_id, **fields):
    body = {"startsAt": "2027-01-13T19:00:00Z", "streamUrl": STREAM_URL, **fields}
    return await admin.put(f"/admin/live-sessions/{session_id}", json=body)


async def schedule_session(admin, **fields):
    session_id = str(uuid4())
    assert (await save_session(admin, session_id, **fields)).status_code == 204
    return session_id


async def change_state(admin, session_id, action):
    return await admin.post(f"/admin/live-sessions/{session_id}/{action}")


async def get_next_session(member):
    return (await member.get("/live-sessions/next")).json()["session"]


async def ask_question(member, session_id, question_id=None, text="How do I warm up?"):
    body = {"id": question_id or str(uuid4()), "text": text}
    return await member.post(f"/live-sessions/{session_id}/questions", json=body)


@pytest.fixture
async def session_id(admin):
    return await schedule_session(admin)


@pytest.fixture
async def question_id(member, session_id):
    question_id = str(uuid4())
    await ask_question(member, session_id, question_id)
    return question_id


async def test_stream_link_is_returned_only_while_live(admin, member, session_id, event_bus):
    assert (await get_next_session(member))["streamUrl"] is None

    await change_state(admin, session_id, "start")
    assert (await get_next_session(member))["streamUrl"] == STREAM_URL

    await change_state(admin, session_id, "end")
    assert await get_next_session(member) is None
    assert [event["type"] for event in event_bus.events] == [
        "session.updated",
        "session.live",
        "session.ended",
    ]


async def test_next_session_is_the_earliest_that_is_not_cancelled(admin, member, session_id):
    await schedule_session(admin, startsAt="2027-01-20T19:00:00Z")
    cancelled_id = await schedule_session(admin, startsAt="2027-01-12T19:00:00Z")

    await change_state(admin, cancelled_id, "cancel")

    assert (await get_next_session(member))["id"] == session_id
    assert await list_ids(admin, "/admin/live-sessions", period="past") == [cancelled_id]


@pytest.mark.parametrize(
    "fields",
    [
        {"streamUrl": "http://stream.example"},
        {"streamUrl": "javascript:alert(1)"},
        {"startsAt": "2027-01-10T19:00:00Z"},
    ],
)
async def test_insecure_link_or_past_start_is_refused(admin, fields):
    assert (await save_session(admin, uuid4(), **fields)).status_code == 422


async def test_link_of_a_live_session_can_be_corrected(admin, member, session_id):
    await change_state(admin, session_id, "start")

    await save_session(admin, session_id, streamUrl="https://stream.example/other")

    session = await get_next_session(member)
    assert (session["state"], session["streamUrl"]) == ("live", "https://stream.example/other")


async def test_only_one_session_is_live(admin, session_id):
    await change_state(admin, await schedule_session(admin), "start")

    assert get_error(await change_state(admin, session_id, "start")) == (409, "another_session_live")


async def test_session_ends_by_itself_three_hours_after_it_is_started(
    admin, member, session_id, clock, context, event_bus
):
    await change_state(admin, session_id, "start")

    clock.advance(timedelta(hours=3))

    assert await get_next_session(member) is None
    await end_expired_sessions.run(context)
    assert event_bus.events[-1] == {"type": "session.ended", "sessionId": session_id}


async def test_questions_are_accepted_while_live_and_refused_after_the_end(admin, member, session_id):
    await change_state(admin, session_id, "start")
    assert (await ask_question(member, session_id)).status_code == 204

    await change_state(admin, session_id, "end")

    assert get_error(await ask_question(member, session_id)) == (409, "questions_closed")


async def test_retried_question_is_queued_once(member, session_id, question_id):
    assert (await ask_question(member, session_id, question_id)).status_code == 204

    assert (await get_next_session(member))["questionCount"] == 1


async def test_question_has_at_most_300_characters(member, session_id):
    assert (await ask_question(member, session_id, text="💪" * 300)).status_code == 204
    assert (await ask_question(member, session_id, text="💪" * 301)).status_code == 422


async def test_eleventh_question_for_a_session_is_refused(member, session_id):
    for _ in range(10):
        await ask_question(member, session_id)

    assert get_error(await ask_question(member, session_id)) == (429, "question_limit_reached")


async def test_written_answer_reaches_her_and_leaves_the_queue(admin, member, session_id, question_id):
    await admin.put(
        f"/admin/questions/{question_id}", json={"state": "answered", "answer": "March on the spot."}
    )

    [question] = await list_items(member, "/me/questions")
    assert (question["state"], question["answer"]) == ("answered", "March on the spot.")
    assert await list_ids(admin, f"/admin/live-sessions/{session_id}/questions") == []


async def test_only_its_author_reads_or_deletes_a_question(member, other_member, question_id):
    assert await list_ids(other_member, "/me/questions") == []
    assert (await other_member.delete(f"/me/questions/{question_id}")).status_code == 404
    assert (await member.delete(f"/me/questions/{question_id}")).status_code == 204
    assert await list_ids(member, "/me/questions") == []
