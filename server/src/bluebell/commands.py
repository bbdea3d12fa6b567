import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from bluebell.context import Context, open_context
from bluebell.settings import Settings

Result = TypeVar("Result")


def run_with_context(function: Callable[[Context], Awaitable[Result]]) -> Result:
    """Run the body of a command-line command with the settings from the environment."""

    async def run_function() -> Result:
        async with open_context(Settings()) as context:
            return await function(context)

    return asyncio.run(run_function())
