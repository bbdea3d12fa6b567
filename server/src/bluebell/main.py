"""The API. Run it with `bluebell serve`."""

import gc
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from importlib.metadata import version

import structlog
from fastapi import FastAPI

from bluebell import health
from bluebell.body_limit import BodyLimitMiddleware
from bluebell.clock import Clock, SystemClock
from bluebell.context import Context, StandIns
from bluebell.database import create_engine
from bluebell.error_handlers import add_error_handlers
from bluebell.errors import ErrorResponse
from bluebell.events import EventBus, RedisEventBus
from bluebell.jobs import CeleryJobQueue, JobQueue
from bluebell.log_setup import configure_logging
from bluebell.registry import DOMAINS
from bluebell.request_logging import RequestLoggingMiddleware
from bluebell.settings import Settings

POOL_TIMEOUT_SEC = 10

logger = structlog.get_logger()


@asynccontextmanager
async def _open_resources(app: FastAPI) -> AsyncIterator[None]:
    context: Context = app.state.context
    async with AsyncExitStack() as stack:
        stack.push_async_callback(context.close)
        for domain in reversed(DOMAINS):
            for resource in domain.resources:
                if resource not in context.resources:
                    context.resources[resource] = await stack.enter_async_context(resource.open(context))
        # Otherwise each full collection pauses every request while it scans the imported libraries.
        gc.freeze()
        logger.info("api_started", version=app.version)
        yield
    logger.info("api_stopped")


def create_api() -> FastAPI:
    """Return the routes without a `Context`, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Bluebell",
        version=version("bluebell"),
        lifespan=_open_resources,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        docs=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    add_error_handlers(app)
    for domain in DOMAINS:
        for router in domain.routers:
            app.include_router(router)
    app.include_router(health.router)
    return app


def create_app(
    settings: Settings | None = None,
    *,
    clock: Clock | None = None,
    job_queue: JobQueue | None = None,
    event_bus: EventBus | None = None,
    stand_ins: StandIns | None = None,
) -> FastAPI:
    """Create the API. Each argument defaults to the real implementation, `settings` to the environment."""
    settings = settings or Settings()
    configure_logging(settings.log_level)
    engine = create_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SEC,
        # The most recently used connection has the most statements prepared and planned.
        pool_use_lifo=True,
    )
    context = Context(
        settings,
        engine,
        clock or SystemClock(),
        job_queue or CeleryJobQueue(settings),
        event_bus or RedisEventBus(settings),
    )
    context.resources.update(stand_ins or {})
    app = create_api()
    app.state.context = context
    return app
