"""Shared fixtures. Each test process has one scratch database, built by Alembic and seeded once.

A test runs in a transaction that is rolled back. With `@pytest.mark.real_commits` it commits on
separate connections instead, and every account is deleted afterwards.
"""

from datetime import UTC, datetime
from unittest.mock import patch
from uuid import uuid4

import httpx2
import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import delete

from bluebell.auth.identity_tokens import IDENTITY_KEYS
from bluebell.auth.models import EmailCode, RateLimitHit, User
from bluebell.auth.sessions import create_session
from bluebell.main import create_app
from bluebell.migrations import upgrade_database
from bluebell.registry import JOBS, seed_content
from dev.identity_provider import FakeIdentityProvider
from dev.infrastructure import create_scratch_database
from dev.logins import LoginKind, prepare_account
from dev.settings import create_dev_settings
from tests.fakes import FixedClock, InMemoryEventBus, RecordingJobQueue

START_TIME = datetime(2027, 1, 11, 12, tzinfo=UTC)

hypothesis_settings.register_profile("bluebell", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("bluebell")


class ApiClient(httpx2.AsyncClient):
    def __init__(self, app):
        super().__init__(transport=httpx2.ASGITransport(app), base_url="http://api.test")


class MemberClient(ApiClient):
    """A client that is signed in as `user`."""

    def __init__(self, app, user, token):
        super().__init__(app)
        self.id = user.id
        self.email = user.email
        self.token = token
        self.headers["Authorization"] = f"Bearer {token}"


@pytest.fixture(scope="session")
def database_url():
    with create_scratch_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
async def seeded_app(database_url, tmp_path_factory):
    settings = create_dev_settings(
        database_url, f"bluebell_test_{uuid4().hex}:", tmp_path_factory.mktemp("media"), smtp_port=0
    )
    settings.database_pool_size = 5
    app = create_app(
        settings,
        clock=FixedClock(START_TIME),
        job_queue=RecordingJobQueue(),
        event_bus=InMemoryEventBus(),
        stand_ins={IDENTITY_KEYS: FakeIdentityProvider()},
    )
    await seed_content(app.state.context)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def context(request, seeded_app):
    context = seeded_app.state.context
    context.clock.instant = START_TIME
    context.job_queue = RecordingJobQueue()
    context.event_bus.events.clear()
    context.event_bus.is_available = True

    if request.node.get_closest_marker("real_commits"):
        yield context
        async with context.begin() as session:
            for model in (User, EmailCode, RateLimitHit):
                await session.execute(delete(model))
        return

    async with context.engine.connect() as connection:
        await connection.begin()
        context.session_factory.configure(bind=connection, join_transaction_mode="create_savepoint")
        with patch.object(context, "autocommit_session_factory", context.session_factory.begin):
            yield context
        context.session_factory.configure(bind=context.engine)


@pytest.fixture
def app(seeded_app, context):
    return seeded_app


@pytest.fixture
def clock(context):
    return context.clock


@pytest.fixture
def job_queue(context):
    return context.job_queue


@pytest.fixture
def event_bus(context):
    return context.event_bus


@pytest.fixture
def run_jobs(context):
    """Run the enqueued jobs, and those that they enqueue, as the worker would."""
    jobs_by_name = {job.name: job for job in JOBS}

    async def run_enqueued_jobs():
        while context.job_queue.calls:
            call = context.job_queue.calls.pop(0)
            await jobs_by_name[call.name].run(context, *call.args, **call.kwargs)

    return run_enqueued_jobs


@pytest.fixture
def client(app):
    return ApiClient(app)


@pytest.fixture
def create_member(app, context):
    async def create_signed_in_client(kind="free", *, onboard=True, email=None, display_name=None):
        email = email or f"{uuid4().hex}@example.com"
        async with context.begin() as session:
            user = await prepare_account(
                session, context, LoginKind(kind), email, onboard=onboard, display_name=display_name
            )
            return MemberClient(app, user, create_session(session, context, user.id))

    return create_signed_in_client


@pytest.fixture
async def member(create_member):
    return await create_member()


@pytest.fixture
async def other_member(create_member):
    return await create_member()


@pytest.fixture
async def premium_member(create_member):
    return await create_member("premium")


@pytest.fixture
async def admin(create_member):
    return await create_member("coach")
