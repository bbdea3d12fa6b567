from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from typing import Any

from fastapi import APIRouter

from bluebell.context import Context, Resource
from bluebell.jobs import Job
from bluebell.records import RecordType


@dataclass(frozen=True)
class Domain:
    """What one domain package contributes to the API, the worker and the command line."""

    routers: Sequence[APIRouter] = ()
    record_types: Sequence[RecordType[Any]] = ()
    jobs: Sequence[Job[...]] = ()
    resources: Sequence[Resource[Any]] = ()
    # Typer commands: `download_backbone` becomes `bluebell download-backbone`.
    commands: Sequence[Callable[..., None]] = ()
    # Inserts the starter content that is missing. It must never overwrite an admin's edit.
    seed_content: Callable[[Context], Awaitable[None]] | None = None
