from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

from celery import Celery
from celery.beat import Service
from celery.worker import state

STOP_TIMEOUT_SEC = 5


@contextmanager
def run_worker_threads(celery: Celery) -> Iterator[None]:
    """Run the worker and beat in this process, where they share the API's adjustable clock."""
    # The thread pool acknowledges lazily, so a prefetch limit would delay a burst of sign-in emails.
    celery.conf.update(worker_prefetch_multiplier=0, beat_scheduler="celery.beat:Scheduler")
    # Pool threads look their tasks up in the default application.
    celery.set_default()
    worker = celery.WorkController(
        pool_cls="threads", concurrency=2, without_heartbeat=True, without_mingle=True, without_gossip=True
    )
    worker_thread = Thread(target=worker.start, name="worker", daemon=True)
    worker_thread.start()
    Thread(target=Service(celery).start, name="beat", daemon=True).start()
    try:
        yield
    finally:
        # The worker's loop polls this exit code; celery-types declares it as always None.
        state.should_terminate = 0  # type: ignore[assignment]
        worker_thread.join(STOP_TIMEOUT_SEC)
