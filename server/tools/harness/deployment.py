"""The release entry points, run as child processes on loopback against a disposable database."""

import asyncio
import secrets
import sys
from collections.abc import Awaitable, Callable, Iterator, Sequence
from contextlib import ExitStack, closing, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any, TypeVar
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.sessions import create_session
from bluebell.context import Context, open_context
from bluebell.migrations import upgrade_database
from bluebell.registry import seed_content
from bluebell.settings import Settings
from dev import infrastructure
from dev.logins import LoginKind, prepare_account
from dev.store import PUBLIC_KEY_PEM
from tools.harness.client import LOOPBACK_HOST, Client, Member, Request
from tools.harness.processes import ManagedProcess, find_free_port, wait_until

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]

Result = TypeVar("Result")


def build_script_command(name: str) -> list[str | Path]:
    """Name the interpreter, because `poetry -C server install` gives scripts a relative shebang."""
    return [sys.executable, Path(sys.executable).with_name(name)]


class HttpServer(ManagedProcess):
    """A process that takes `--port` and serves `/health`."""

    def __init__(self, command: Sequence[str | Path], log_path: Path, environment: dict[str, str]) -> None:
        self.port = find_free_port()
        super().__init__([*command, f"--port={self.port}"], log_path, environment)

    def wait_until_serving(self) -> None:
        with closing(Client(self.port)) as client:
            wait_until(lambda: client.send_request(Request("GET", "/health")), f"port {self.port} serves")


class Deployment:
    """Starts processes with one set of settings. They are killed when `stack` closes."""

    def __init__(self, stack: ExitStack, **settings: str) -> None:
        self._stack = stack
        self.directory = Path(stack.enter_context(TemporaryDirectory(prefix="bluebell_")))
        values: dict[str, Any] = {
            "media_directory": str(self.directory / "media"),
            "session_secret": secrets.token_hex(32),
            "log_level": "info",
            "smtp_host": LOOPBACK_HOST,
            "smtp_port": str(find_free_port()),
            "smtp_security": "none",
            "smtp_sender": "hello@bluebell.example",
            "codes_per_client_per_hour": "1000000",
            "purchase_public_key": PUBLIC_KEY_PEM,
            **settings,
        }
        self.settings = Settings(**values)
        self._environment = {name.upper(): value for name, value in values.items()}
        # An installed package has cached bytecode. Compiling at each start would add seconds and memory.
        self._environment["PYTHONDONTWRITEBYTECODE"] = ""

    def start_server(self, *command: str | Path) -> HttpServer:
        server = HttpServer(command, self.directory / f"server_{uuid4().hex}.log", self._environment)
        self._stack.callback(server.kill)
        return server

    def start_api(self) -> HttpServer:
        return self.start_server(*build_script_command("bluebell"), "serve")

    def start_worker(self) -> ManagedProcess:
        command: list[str | Path] = [*build_script_command("bluebell"), "worker", "--concurrency=1"]
        worker = ManagedProcess(command, self.directory / "worker.log", self._environment)
        self._stack.callback(worker.kill)
        return worker

    def run_with_context(self, function: Callable[[Context], Awaitable[Result]]) -> Result:
        async def run_function() -> Result:
            async with open_context(self.settings) as context:
                return await function(context)

        return asyncio.run(run_function())

    def run_transaction(self, function: Callable[[AsyncSession, Context], Awaitable[Result]]) -> Result:
        async def run_function(context: Context) -> Result:
            async with context.begin() as session:
                return await function(session, context)

        return self.run_with_context(run_function)

    def prepare_database(self) -> None:
        upgrade_database(self.settings.database_url)
        self.run_with_context(seed_content)

    def sign_in(self, user_ids: Sequence[UUID]) -> list[Member]:
        async def create_sessions(session: AsyncSession, context: Context) -> list[Member]:
            return [Member(user_id, create_session(session, context, user_id)) for user_id in user_ids]

        return self.run_transaction(create_sessions)

    def create_member(self, kind: LoginKind = LoginKind.FREE, *, onboard: bool = True) -> Member:
        async def create_account(session: AsyncSession, context: Context) -> Member:
            email = f"{uuid4().hex}@example.com"
            user = await prepare_account(session, context, kind, email, onboard=onboard)
            return Member(user.id, create_session(session, context, user.id))

        return self.run_transaction(create_account)


@contextmanager
def open_scratch_deployment() -> Iterator[Deployment]:
    """Yield a deployment with the starter content, on the servers of `DATABASE_URL` and `REDIS_URL`."""
    redis_url = infrastructure.get_redis_url()
    infrastructure.check_redis(redis_url)
    with ExitStack() as stack:
        deployment = Deployment(
            stack,
            database_url=stack.enter_context(infrastructure.create_scratch_database()),
            redis_url=redis_url,
            redis_key_prefix=stack.enter_context(infrastructure.create_scratch_key_prefix(redis_url)),
        )
        deployment.prepare_database()
        yield deployment
