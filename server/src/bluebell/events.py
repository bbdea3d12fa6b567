"""Socket events, carried between processes by Redis pub/sub."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from typing import Protocol

from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import RedisError
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.errors import UnavailableError
from bluebell.schemas import Schema
from bluebell.settings import Settings

REDIS_TIMEOUT_SEC = 0.5
SUBSCRIPTION_PING_INTERVAL_SEC = 15
_SESSION_INFO_KEY = "pending_events"


class EventBus(Protocol):
    """Every method raises `UnavailableError` when the bus cannot be reached."""

    async def publish(self, message: str) -> None: ...

    def subscribe(self) -> AbstractAsyncContextManager[AsyncIterator[str]]:
        """Yield the messages that any process publishes from now on."""
        ...

    async def ping(self) -> None: ...

    async def close(self) -> None: ...


@asynccontextmanager
async def _translate_redis_errors() -> AsyncIterator[None]:
    try:
        yield
    except RedisError as error:
        raise UnavailableError("service_unavailable", "Redis is unavailable") from error


class RedisEventBus:
    def __init__(self, settings: Settings) -> None:
        self._channel = f"{settings.redis_key_prefix}events"
        self._redis = Redis.from_url(
            settings.redis_url,
            decode_responses=True,
            socket_timeout=REDIS_TIMEOUT_SEC,
            socket_connect_timeout=REDIS_TIMEOUT_SEC,
            health_check_interval=SUBSCRIPTION_PING_INTERVAL_SEC,
            # One immediate retry replaces a pooled connection that a Redis restart has closed.
            retry=Retry(NoBackoff(), retries=1),
        )

    async def publish(self, message: str) -> None:
        async with _translate_redis_errors():
            await self._redis.publish(self._channel, message)

    @asynccontextmanager
    async def subscribe(self) -> AsyncIterator[AsyncIterator[str]]:
        async with _translate_redis_errors(), self._redis.pubsub() as subscription:

            async def read_messages() -> AsyncIterator[str]:
                while True:
                    message = await subscription.get_message(
                        ignore_subscribe_messages=True, timeout=SUBSCRIPTION_PING_INTERVAL_SEC
                    )
                    if message is not None:
                        yield message["data"]

            await subscription.subscribe(self._channel)
            yield read_messages()

    async def ping(self) -> None:
        async with _translate_redis_errors():
            await self._redis.ping()

    async def close(self) -> None:
        await self._redis.aclose()


def publish_after_commit(session: AsyncSession, event: Schema) -> None:
    """Publish `event` as camelCase JSON once `session` commits. It is dropped if Redis is down."""
    session.info.setdefault(_SESSION_INFO_KEY, []).append(event.model_dump_json(by_alias=True))


def pop_pending_events(session: AsyncSession) -> list[str]:
    messages: list[str] = session.info.pop(_SESSION_INFO_KEY, [])
    return messages
