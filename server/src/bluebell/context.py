"""What a process holds for its lifetime: settings, clock, connections and domain resources."""

from collections.abc import AsyncIterator, Callable, Mapping
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

import structlog
from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from bluebell.clock import Clock, SystemClock
from bluebell.cpu import CpuRunner
from bluebell.database import create_engine
from bluebell.errors import UnavailableError
from bluebell.events import EventBus, RedisEventBus, pop_pending_events
from bluebell.jobs import CeleryJobQueue, JobQueue, pop_pending_jobs
from bluebell.settings import Settings

Value = TypeVar("Value")

logger = structlog.get_logger()


@dataclass(frozen=True, eq=False)
class Resource(Generic[Value]):
    """A value that each API process opens at start-up and closes at shutdown."""

    open: Callable[["Context"], AbstractAsyncContextManager[Value]]


# Values that `create_app` uses instead of opening the resources that they are keyed by.
StandIns = Mapping[Resource[Any], Any]


class Context:
    def __init__(
        self, settings: Settings, engine: AsyncEngine, clock: Clock, job_queue: JobQueue, event_bus: EventBus
    ) -> None:
        self.settings = settings
        self.engine = engine
        self.clock = clock
        self.job_queue = job_queue
        self.event_bus = event_bus
        self.session_factory = async_sessionmaker(engine, expire_on_commit=False)
        self.autocommit_session_factory = async_sessionmaker(
            engine.execution_options(isolation_level="AUTOCOMMIT")
        )
        self.cpu = CpuRunner(settings.cpu_concurrency)
        self.resources: dict[Resource[Any], Any] = {}

    def get_resource(self, resource: Resource[Value]) -> Value:
        value: Value = self.resources[resource]
        return value

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Run one transaction, then send the jobs and events that it registered."""
        async with self.session_factory.begin() as session:
            yield session
        try:
            for call in pop_pending_jobs(session):
                await self.job_queue.enqueue(call)
            for message in pop_pending_events(session):
                await self.event_bus.publish(message)
        except UnavailableError as error:
            # The transaction is committed, so the caller must still report success.
            logger.warning("post_commit_dispatch_failed", reason=str(error))

    async def close(self) -> None:
        self.cpu.close()
        await self.event_bus.close()
        await self.engine.dispose()


@asynccontextmanager
async def open_context(
    settings: Settings, clock: Clock | None = None, job_queue: JobQueue | None = None
) -> AsyncIterator[Context]:
    """Open a context for one `asyncio.run`. It has no pool: a connection is bound to its event loop."""
    context = Context(
        settings,
        create_engine(settings.database_url, poolclass=NullPool),
        clock or SystemClock(),
        job_queue or CeleryJobQueue(settings),
        RedisEventBus(settings),
    )
    try:
        yield context
    finally:
        await context.close()
