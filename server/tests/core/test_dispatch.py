import asyncio
from contextlib import suppress

from bluebell.auth.tasks import delete_expired_credentials
from bluebell.events import RedisEventBus, publish_after_commit
from bluebell.jobs import enqueue_after_commit
from bluebell.schemas import Schema


class SampleEvent(Schema):
    like_count: int


def register_job_and_event(session):
    enqueue_after_commit(session, delete_expired_credentials.bind())
    publish_after_commit(session, SampleEvent(like_count=1))


async def test_jobs_and_events_are_sent_only_after_commit(context, job_queue, event_bus):
    async with context.begin() as session:
        register_job_and_event(session)
        assert (job_queue.calls, event_bus.events) == ([], [])

    assert (len(job_queue.calls), event_bus.events) == (1, [{"likeCount": 1}])


async def test_rollback_discards_jobs_and_events(context, job_queue, event_bus):
    with suppress(ZeroDivisionError):
        async with context.begin() as session:
            register_job_and_event(session)
            raise ZeroDivisionError

    assert (job_queue.calls, event_bus.events) == ([], [])


async def test_redis_carries_event_between_connections(context):
    subscriber, publisher = RedisEventBus(context.settings), RedisEventBus(context.settings)

    async with asyncio.timeout(10), subscriber.subscribe() as messages:
        await publisher.publish("hello")
        assert await anext(messages) == "hello"

    await subscriber.close()
    await publisher.close()
