import json
from pathlib import Path
from typing import Annotated

import typer

from bluebell.commands import run_with_context
from bluebell.main import create_api
from bluebell.migrations import upgrade_database
from bluebell.registry import DOMAINS, seed_content
from bluebell.settings import DatabaseSettings, Settings
from bluebell.worker import create_worker

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command("migrate")
def migrate_database() -> None:
    """Apply the pending database migrations."""
    upgrade_database(DatabaseSettings().database_url)


@app.command("seed")
def seed_database() -> None:
    """Insert the starter content that is missing."""
    run_with_context(seed_content)


@app.command("worker")
def run_worker(concurrency: int = 2) -> None:
    """Run background jobs."""
    settings = Settings()
    create_worker(settings).start(
        ["worker", f"--concurrency={concurrency}", f"--loglevel={settings.log_level}"]
    )


@app.command("beat")
def run_beat() -> None:
    """Enqueue the periodic jobs. Run one per deployment."""
    settings = Settings()
    create_worker(settings).start(["beat", f"--loglevel={settings.log_level}"])


@app.command()
def export_openapi(output_path: Annotated[Path, typer.Argument()] = Path("openapi.json")) -> None:
    """Write the OpenAPI document."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n", encoding="utf-8")


for domain in DOMAINS:
    for command in domain.commands:
        app.command()(command)
