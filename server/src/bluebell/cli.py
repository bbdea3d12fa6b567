import json
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from bluebell.commands import run_with_context
from bluebell.main import create_api
from bluebell.registry import DOMAINS, seed_content
from bluebell.settings import DatabaseSettings, Settings
from bluebell.worker import create_worker

# Longer than the 20 s that a photo analysis may take.
GRACEFUL_SHUTDOWN_TIMEOUT_SEC = 25
# Longer than the 60 s for which proxies commonly keep an idle upstream connection.
KEEP_ALIVE_TIMEOUT_SEC = 75
# Sockets only send events, so a client has no reason to send a large frame.
MAX_SOCKET_MESSAGE_BYTES = 4096

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command("migrate")
def migrate_database() -> None:
    """Apply the pending database migrations."""
    # Imported here, so that Alembic takes no memory in the API and the worker.
    from bluebell.migrations import upgrade_database

    upgrade_database(DatabaseSettings().database_url)


@app.command("seed")
def seed_database() -> None:
    """Insert the starter content that is missing."""
    run_with_context(seed_content)


@app.command("serve")
def run_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API. On SIGTERM it finishes the requests in progress, then exits."""
    uvicorn.run(
        "bluebell.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SEC,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_TIMEOUT_SEC,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


@app.command("worker")
def run_worker(concurrency: int = 2) -> None:
    """Run background jobs."""
    create_worker(Settings()).start(["--quiet", "worker", f"--concurrency={concurrency}"])


@app.command("beat")
def run_beat() -> None:
    """Enqueue the periodic jobs. Run one per deployment."""
    create_worker(Settings()).start(["--quiet", "beat"])


@app.command()
def export_openapi(output_path: Annotated[Path, typer.Argument()] = Path("openapi.json")) -> None:
    """Write the OpenAPI document."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n", encoding="utf-8")


for domain in DOMAINS:
    for command in domain.commands:
        app.command()(command)
