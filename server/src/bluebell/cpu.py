import asyncio
import os
import sys
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from typing import ParamSpec, TypeVar

from bluebell.errors import UnavailableError

MAX_PENDING_CALL_COUNT = 64
NICE_INCREMENT = 10

Arguments = ParamSpec("Arguments")
Result = TypeVar("Result")


def _lower_thread_priority() -> None:
    """Let the event loop run first when every core is busy. Only Linux applies `nice` to one thread."""
    if sys.platform == "linux":
        os.nice(NICE_INCREMENT)


class CpuRunner:
    """Runs CPU-bound functions off the event loop, at most `concurrency` at a time."""

    def __init__(self, concurrency: int) -> None:
        self._executor = ThreadPoolExecutor(
            concurrency, thread_name_prefix="cpu", initializer=_lower_thread_priority
        )
        self._pending_call_count = 0

    async def run(
        self, function: Callable[Arguments, Result], *args: Arguments.args, **kwargs: Arguments.kwargs
    ) -> Result:
        """Raise `UnavailableError` when the backlog is full. Do not hold a transaction while waiting."""
        if self._pending_call_count >= MAX_PENDING_CALL_COUNT:
            raise UnavailableError("server_busy", f"{MAX_PENDING_CALL_COUNT} CPU-bound calls are pending")
        self._pending_call_count += 1
        try:
            call = partial(function, *args, **kwargs)
            return await asyncio.get_running_loop().run_in_executor(self._executor, call)
        finally:
            self._pending_call_count -= 1

    def close(self) -> None:
        self._executor.shutdown(wait=False, cancel_futures=True)
