import asyncio
from contextlib import suppress
from typing import Any

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from bluebell.auth.dependencies import CurrentUser
from bluebell.auth.sessions import authenticate_token
from bluebell.dependencies import ContextDependency
from bluebell.errors import ApiError, UnauthorizedError
from bluebell.realtime.connection import CloseCode, Connection
from bluebell.realtime.hub import HUB
from bluebell.realtime.schemas import SocketEvent

BEARER_SUBPROTOCOL = "bearer"
CLOSE_TIMEOUT_SEC = 5

router = APIRouter(tags=["realtime"])


def _get_token(websocket: WebSocket) -> str:
    """Read the `Authorization` header, or the subprotocols `bearer, <token>`. A query would be logged."""
    subprotocols: list[str] = websocket.scope["subprotocols"]
    if len(subprotocols) == 2 and subprotocols[0] == BEARER_SUBPROTOCOL:
        return subprotocols[1]
    return websocket.headers.get("Authorization", "").removeprefix("Bearer ")


async def _send_messages(websocket: WebSocket, connection: Connection) -> None:
    while True:
        await websocket.send_text(await connection.messages.get())


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def _close_socket(websocket: WebSocket, code: CloseCode) -> None:
    # A slow client may never read the close frame, and any client may have left already.
    with suppress(TimeoutError, WebSocketDisconnect):
        await asyncio.wait_for(websocket.close(code), CLOSE_TIMEOUT_SEC)


async def serve_connection(websocket: WebSocket, connection: Connection) -> None:
    """Send the connection's messages until the client leaves or the hub closes it."""
    sender = asyncio.create_task(_send_messages(websocket, connection))
    receiver = asyncio.create_task(_wait_for_disconnect(websocket))
    endings: list[asyncio.Future[Any]] = [sender, receiver, connection.close_code]
    try:
        await asyncio.wait(endings, return_when=asyncio.FIRST_COMPLETED)
        has_client_left = sender.done() or receiver.done()
    finally:
        sender.cancel()
        receiver.cancel()
        await asyncio.gather(sender, receiver, return_exceptions=True)
    if not has_client_left:
        await _close_socket(websocket, connection.close_code.result())


@router.websocket("/ws")
async def stream_events(websocket: WebSocket, context: ContextDependency) -> None:
    # Accepted before authentication, because a client cannot tell a refused handshake from a network error.
    has_subprotocol = BEARER_SUBPROTOCOL in websocket.scope["subprotocols"]
    await websocket.accept(BEARER_SUBPROTOCOL if has_subprotocol else None)
    try:
        async with context.begin() as session:
            user = await authenticate_token(session, context, _get_token(websocket))
    except UnauthorizedError:
        await _close_socket(websocket, CloseCode.SESSION_INVALID)
        return
    with context.get_resource(HUB).register_connection(user) as connection:
        await serve_connection(websocket, connection)


@router.get("/ws")
async def describe_socket(_user: CurrentUser) -> SocketEvent:
    """Upgrade to a WebSocket with the subprotocols `bearer` and the session token.

    The response schema describes each message. A request that does not upgrade is refused.
    """
    raise ApiError("upgrade_required", "/ws accepts only WebSocket connections")
