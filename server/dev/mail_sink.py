import asyncio
import re
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email.message import Message

from aiosmtpd.handlers import Message as MessageHandler
from aiosmtpd.smtp import SMTP


class MailSink(MessageHandler):
    """A local SMTP server that prints each sign-in code and keeps the latest one per recipient."""

    def __init__(self) -> None:
        super().__init__()
        self.latest_codes: dict[str, str] = {}
        self._socket = socket.create_server(("127.0.0.1", 0))
        self.port: int = self._socket.getsockname()[1]

    def handle_message(self, message: Message) -> None:
        if match := re.search(r"\b[0-9]{6}\b", message["Subject"]):
            recipient = str(message["X-RcptTo"]).lower()
            self.latest_codes[recipient] = match.group()
            print(f"Sign-in code for {recipient}: {match.group()}", flush=True)

    @asynccontextmanager
    async def serve(self) -> AsyncIterator[None]:
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), sock=self._socket
        )
        async with server:
            yield
