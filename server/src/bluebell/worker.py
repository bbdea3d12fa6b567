"""The Celery application. Run it with `bluebell worker` and one `bluebell beat`."""

import asyncio
from typing import Any

import structlog
from celery import Celery

from bluebell.clock import Clock
from bluebell.context import open_context
from bluebell.jobs import CeleryJobQueue, Job, create_celery
from bluebell.log_setup import configure_logging
from bluebell.registry import JOBS
from bluebell.settings import Settings

MAX_RETRY_COUNT = 6

logger = structlog.get_logger()


def create_worker(settings: Settings, *, clock: Clock | None = None) -> Celery:
    configure_logging(settings.log_level)
    celery = create_celery(settings)
    celery.conf.update(worker_hijack_root_logger=False, worker_redirect_stdouts=False)
    job_queue = CeleryJobQueue(settings)

    def register_job(job: Job[...]) -> None:
        async def run_job(*args: Any, **kwargs: Any) -> None:
            structlog.contextvars.bind_contextvars(job=job.name)
            try:
                async with open_context(settings, clock, job_queue) as context:
                    await job.run(context, *args, **kwargs)
            except Exception as error:
                logger.error("job_failed", exc_info=error)
                raise
            logger.info("job_finished")

        @celery.task(
            name=job.name,
            shared=False,
            autoretry_for=job.retry_on,
            retry_backoff=True,
            max_retries=MAX_RETRY_COUNT,
        )
        def run_task(*args: Any, **kwargs: Any) -> None:
            asyncio.run(run_job(*args, **kwargs))

    for job in JOBS:
        register_job(job)
    # A periodic call expires when the next one is due, so a stopped worker returns to no backlog.
    celery.conf.beat_schedule = {
        job.name: {
            "task": job.name,
            "schedule": job.interval,
            "options": {"expires": job.interval.total_seconds()},
        }
        for job in JOBS
        if job.interval is not None
    }
    return celery
