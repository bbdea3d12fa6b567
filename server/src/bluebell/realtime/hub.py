"""One process's socket clients, fed by one subscription to the event bus."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager

import structlog
from sqlalchemy import ARRAY, Uuid, any_, literal, select

from bluebell.auth.models import UserSession
from bluebell.auth.sessions import AuthenticatedUser
from bluebell.context import Context, Resource
from bluebell.realtime.connection import CloseCode, Connection
from bluebell.realtime.delivery import deliver_event
from bluebell.realtime.schemas import ReadyEvent, SocketEvent

RESUBSCRIBE_DELAY_SEC = 2
SESSION_CHECK_INTERVAL_SEC = 5

logger = structlog.get_logger()


class Hub:
    def __init__(self, context: Context) -> None:
        self._context = context
        self._connections: set[Connection] = set()
        self._is_subscribed = False

    @contextmanager
    def register_connection(self, user: AuthenticatedUser) -> Iterator[Connection]:
        connection = Connection(user)
        if self._is_subscribed:
            connection.enqueue(ReadyEvent().model_dump_json())
        else:
            connection.close(CloseCode.TRY_AGAIN_LATER)
        self._connections.add(connection)
        try:
            yield connection
        finally:
            self._connections.remove(connection)

    async def relay_events(self) -> None:
        """Run until the bus or the database fails. Clients are then closed, so that they refetch."""
        try:
            async with self._context.event_bus.subscribe() as messages:
                self._is_subscribed = True
                async for message in messages:
                    if self._connections:
                        event = SocketEvent.model_validate_json(message).root
                        await deliver_event(self._context, event, self._connections)
        finally:
            self._is_subscribed = False
            for connection in self._connections:
                connection.close(CloseCode.TRY_AGAIN_LATER)

    async def close_revoked_connections(self) -> None:
        connections = list(self._connections)
        if not connections:
            return
        session_ids = literal([connection.user.session_id for connection in connections], ARRAY(Uuid))
        statement = select(UserSession.id).where(
            UserSession.id == any_(session_ids), UserSession.expires_at > self._context.clock.now()
        )
        async with self._context.begin() as session:
            valid_ids = set(await session.scalars(statement))
        for connection in connections:
            if connection.user.session_id not in valid_ids:
                connection.close(CloseCode.SESSION_INVALID)


async def _repeat_forever(function: Callable[[], Awaitable[None]], delay_sec: float) -> None:
    while True:
        try:
            await function()
        except Exception as error:
            logger.warning("realtime_task_failed", task=function.__name__, exc_info=error)
        await asyncio.sleep(delay_sec)


@asynccontextmanager
async def open_hub(context: Context) -> AsyncIterator[Hub]:
    hub = Hub(context)
    tasks = [
        asyncio.create_task(_repeat_forever(hub.relay_events, RESUBSCRIBE_DELAY_SEC)),
        asyncio.create_task(_repeat_forever(hub.close_revoked_connections, SESSION_CHECK_INTERVAL_SEC)),
    ]
    try:
        yield hub
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)


HUB = Resource(open_hub)
