import json

from websockets import Subprotocol
from websockets.asyncio.client import ClientConnection, connect

from tools.harness.client import LOOPBACK_HOST, Member


async def open_socket(port: int, member: Member) -> ClientConnection:
    """Connect to `/ws` and read its first message, after which it delivers every event."""
    subprotocols = [Subprotocol("bearer"), Subprotocol(member.token)]
    socket = await connect(f"ws://{LOOPBACK_HOST}:{port}/ws", subprotocols=subprotocols, proxy=None)
    await wait_for_event(socket, "ready")
    return socket


async def wait_for_event(socket: ClientConnection, event_type: str) -> None:
    while json.loads(await socket.recv())["type"] != event_type:
        pass
