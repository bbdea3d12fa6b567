import asyncio
import signal
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from types import FrameType

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from bluebell.auth.identity_tokens import IDENTITY_KEYS
from bluebell.context import Context
from bluebell.main import create_app
from bluebell.migrations import upgrade_database
from bluebell.registry import seed_content
from bluebell.settings import Settings
from bluebell.worker import create_worker
from dev import infrastructure, meal_analyser
from dev.clock import OffsetClock
from dev.identity_provider import FakeIdentityProvider
from dev.mail_sink import MailSink
from dev.routes import create_dev_router
from dev.sample_community import seed_sample_community
from dev.settings import DATA_DIRECTORY, create_dev_settings
from dev.worker import run_worker_threads

GRACEFUL_SHUTDOWN_TIMEOUT_SEC = 2


class _GracefulServer(uvicorn.Server):
    """Treats repeated signals as one: on Ctrl-C, both the terminal and `npm run dev` send SIGINT."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        self.should_exit = True


def _prepare_settings(stack: ExitStack, smtp_port: int, *, is_scratch: bool) -> Settings:
    redis_url = infrastructure.get_redis_url()
    infrastructure.check_redis(redis_url)
    if is_scratch:
        return create_dev_settings(
            stack.enter_context(infrastructure.create_scratch_database()),
            stack.enter_context(infrastructure.create_scratch_key_prefix(redis_url)),
            Path(stack.enter_context(TemporaryDirectory(prefix="bluebell_media_"))),
            smtp_port,
        )
    database_url = infrastructure.get_database_url()
    infrastructure.create_database_if_missing(database_url)
    return create_dev_settings(database_url, "bluebell_dev:", DATA_DIRECTORY / "media", smtp_port)


def _create_dev_app(settings: Settings, clock: OffsetClock, mail_sink: MailSink) -> FastAPI:
    identity_provider = FakeIdentityProvider()
    app = create_app(
        settings,
        clock=clock,
        stand_ins={IDENTITY_KEYS: identity_provider, **meal_analyser.prepare_meal_analyser(settings)},
    )
    app.include_router(create_dev_router(clock, mail_sink, identity_provider))
    app.include_router(meal_analyser.router)
    return app


async def _seed_and_serve(app: FastAPI, mail_sink: MailSink, host: str, port: int) -> None:
    context: Context = app.state.context
    await seed_content(context)
    await seed_sample_community(context)
    # Wrapped outside the app, so that the browser preview can also read 413 and 500 responses.
    cors_app = CORSMiddleware(
        app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"], max_age=7200
    )
    config = uvicorn.Config(
        cors_app,
        host=host,
        port=port,
        access_log=False,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_TIMEOUT_SEC,
    )
    async with mail_sink.serve():
        await _GracefulServer(config).serve()


def _ignore_stop_signals() -> None:
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        signal.signal(stop_signal, signal.SIG_IGN)


def run_dev_server(host: str, port: int, *, is_scratch: bool) -> None:
    """Run the API, the worker, beat and the SMTP sink until SIGINT or SIGTERM."""
    # Like SIGINT, SIGTERM must raise KeyboardInterrupt, so that the scratch resources are removed.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    clock, mail_sink = OffsetClock(), MailSink()
    with ExitStack() as stack:
        settings = _prepare_settings(stack, mail_sink.port, is_scratch=is_scratch)
        upgrade_database(settings.database_url)
        if not is_scratch:
            meal_analyser.ensure_backbone(settings)
        app = _create_dev_app(settings, clock, mail_sink)
        stack.enter_context(run_worker_threads(create_worker(settings, clock=clock)))
        # A second signal must not interrupt the clean-up.
        stack.callback(_ignore_stop_signals)
        asyncio.run(_seed_and_serve(app, mail_sink, host, port))
