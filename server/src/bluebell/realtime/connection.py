import asyncio
from enum import IntEnum

from bluebell.auth.sessions import AuthenticatedUser

MAX_QUEUED_MESSAGE_COUNT = 256


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    SESSION_INVALID = 4401


class Connection:
    """The messages that wait for one client. Enqueueing never blocks, so no client delays another."""

    def __init__(self, user: AuthenticatedUser) -> None:
        self.user = user
        self.messages: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGE_COUNT)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def enqueue(self, message: str) -> None:
        """Queue `message`, or drop the client if it has fallen MAX_QUEUED_MESSAGE_COUNT behind."""
        try:
            self.messages.put_nowait(message)
        except asyncio.QueueFull:
            self.close(CloseCode.TRY_AGAIN_LATER)

    def close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)
