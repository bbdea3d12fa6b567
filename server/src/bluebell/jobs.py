"""Background jobs: async functions that the Celery worker runs with a `Context`."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import TYPE_CHECKING, Any, Concatenate, Generic, ParamSpec, Protocol

import kombu.exceptions
from celery import Celery
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.errors import UnavailableError
from bluebell.events import REDIS_TIMEOUT_SEC
from bluebell.settings import Settings

if TYPE_CHECKING:
    from bluebell.context import Context

Arguments = ParamSpec("Arguments")
_SESSION_INFO_KEY = "pending_jobs"


@dataclass(frozen=True)
class JobCall:
    name: str
    args: tuple[Any, ...]
    kwargs: dict[str, Any]


@dataclass(frozen=True)
class Job(Generic[Arguments]):
    name: str
    run: Callable[Concatenate["Context", Arguments], Awaitable[None]]
    interval: timedelta | None
    retry_on: tuple[type[Exception], ...]

    def bind(self, *args: Arguments.args, **kwargs: Arguments.kwargs) -> JobCall:
        """Pair the job with its arguments: JSON values, UUIDs or datetimes."""
        return JobCall(self.name, args, kwargs)


def define_job(
    *, interval: timedelta | None = None, retry_on: tuple[type[Exception], ...] = ()
) -> Callable[[Callable[Concatenate["Context", Arguments], Awaitable[None]]], Job[Arguments]]:
    """Declare a job. Beat runs it every `interval`; an exception in `retry_on` retries it with backoff."""

    def decorate(run: Callable[Concatenate["Context", Arguments], Awaitable[None]]) -> Job[Arguments]:
        return Job(f"{run.__module__}.{run.__name__}", run, interval, retry_on)

    return decorate


class JobQueue(Protocol):
    async def enqueue(self, call: JobCall) -> None:
        """Raise `UnavailableError` when the broker cannot be reached."""
        ...


def create_celery(settings: Settings) -> Celery:
    celery = Celery("bluebell", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        worker_enable_remote_control=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # With `ack_emulation`, kombu crashes the worker when Redis dies during an acknowledgement. Without
        # it, a killed worker loses the calls that it has prefetched, so it prefetches few.
        broker_transport_options={"global_keyprefix": settings.redis_key_prefix, "ack_emulation": False},
        worker_prefetch_multiplier=1,
    )
    return celery


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)
        # With Celery's default retries, a publish blocks for over a minute while Redis is down.
        self._celery.conf.task_publish_retry = False
        self._celery.conf.broker_transport_options |= {
            "max_retries": 0,
            "socket_timeout": REDIS_TIMEOUT_SEC,
            "socket_connect_timeout": REDIS_TIMEOUT_SEC,
        }

    async def enqueue(self, call: JobCall) -> None:
        try:
            await asyncio.to_thread(self._celery.send_task, call.name, call.args, call.kwargs)
        except kombu.exceptions.OperationalError as error:
            raise UnavailableError("service_unavailable", "The job queue is unavailable") from error


def enqueue_after_commit(session: AsyncSession, call: JobCall) -> None:
    """Enqueue `call` once `session` commits.

    It is dropped if Redis is down. Work that must happen also needs a row that a periodic job polls.
    """
    session.info.setdefault(_SESSION_INFO_KEY, []).append(call)


def pop_pending_jobs(session: AsyncSession) -> list[JobCall]:
    calls: list[JobCall] = session.info.pop(_SESSION_INFO_KEY, [])
    return calls
