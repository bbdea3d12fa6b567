import asyncio
import json
import os
import socket
import subprocess
import sys
from contextlib import asynccontextmanager, suppress

import pytest
import uvicorn
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from bluebell.clock import SystemClock
from bluebell.events import RedisEventBus
from bluebell.realtime.hub import HUB
from tests.feed.helpers import accept_guidelines, create_post

pytestmark = pytest.mark.real_commits

TIMEOUT_SEC = 60


@pytest.fixture
def listener():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener


@pytest.fixture
async def server(app, listener):
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    task = asyncio.create_task(server.serve([listener]))
    yield
    server.should_exit = True
    await task


@pytest.fixture
def other_process(context, listener):
    """The release entry in its own process, on the same PostgreSQL database and Redis channel."""
    settings = context.settings
    names = ["database_url", "redis_url", "redis_key_prefix", "media_directory", "smtp_host", "smtp_sender"]
    environment = {name.upper(): str(getattr(settings, name)) for name in names}
    environment["SESSION_SECRET"] = settings.session_secret.get_secret_value()
    command = [sys.executable, "-m", "uvicorn", "--factory", "bluebell.main:create_app"]
    with subprocess.Popen(
        [*command, "--fd", str(listener.fileno())], env=os.environ | environment, pass_fds=[listener.fileno()]
    ) as process:
        yield
        process.terminate()


@asynccontextmanager
async def open_socket(listener, **options):
    url = f"ws://127.0.0.1:{listener.getsockname()[1]}/ws"
    async with (
        asyncio.timeout(TIMEOUT_SEC),
        connect(url, proxy=None, open_timeout=None, **options) as websocket,
    ):
        yield websocket


async def receive_event(websocket):
    return json.loads(await websocket.recv())


async def wait_until_subscribed(listener, member):
    """A process closes its sockets until it has subscribed to Redis."""
    async with asyncio.timeout(TIMEOUT_SEC):
        while True:
            async with open_socket(listener, subprotocols=["bearer", member.token]) as websocket:
                with suppress(ConnectionClosed):
                    return await receive_event(websocket)


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed):
        await websocket.recv()
    return websocket.close_code


@pytest.mark.parametrize("subprotocols", [None, ["bearer", "not-a-token"]])
async def test_missing_or_invalid_token_is_closed_with_4401(server, listener, subprotocols):
    async with open_socket(listener, subprotocols=subprotocols) as websocket:
        assert await receive_close_code(websocket) == 4401


async def test_bearer_header_is_accepted(server, listener, member):
    async with open_socket(
        listener, additional_headers={"Authorization": f"Bearer {member.token}"}
    ) as websocket:
        assert await receive_event(websocket) == {"type": "ready"}


async def test_revoked_session_is_disconnected(server, listener, member, context):
    async with open_socket(listener, subprotocols=["bearer", member.token]) as websocket:
        await receive_event(websocket)

        await member.post("/auth/sign-out")
        await context.get_resource(HUB).close_revoked_connections()

        assert await receive_close_code(websocket) == 4401


async def test_event_published_through_one_process_reaches_a_client_on_another(
    other_process, listener, context, clock, create_member, monkeypatch
):
    # The other process checks the token's expiry against the system clock.
    clock.instant = SystemClock().now()
    author, reader = await accept_guidelines(context, await create_member()), await create_member()
    monkeypatch.setattr(context, "event_bus", RedisEventBus(context.settings))
    await wait_until_subscribed(listener, reader)

    async with open_socket(listener, subprotocols=["bearer", reader.token]) as websocket:
        await receive_event(websocket)
        post_id = await create_post(author)
        event = await receive_event(websocket)

    await context.event_bus.close()
    assert (event["type"], event["postId"]) == ("post.new", post_id)
