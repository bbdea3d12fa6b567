"""Shared FastAPI dependencies. They are async because FastAPI runs sync ones in a thread pool."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from bluebell.context import Context

_READ_ONLY_SCOPE_KEY = "bluebell.is_read_only"


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    context = await get_context(connection)
    is_read_only = connection.scope.get(_READ_ONLY_SCOPE_KEY, False)
    async with context.autocommit_session_factory() if is_read_only else context.begin() as session:
        yield session


async def mark_read_only(connection: HTTPConnection) -> None:
    connection.scope[_READ_ONLY_SCOPE_KEY] = True


async def get_now(connection: HTTPConnection) -> datetime:
    context = await get_context(connection)
    return context.clock.now()


ContextDependency = Annotated[Context, Depends(get_context)]
# The function scope commits before the response is sent, so a failed commit is never a 200.
SessionDependency = Annotated[AsyncSession, Depends(get_session, scope="function")]
Now = Annotated[datetime, Depends(get_now)]
# In a route's `dependencies`, it saves the round trips of BEGIN and COMMIT. Reads see the same rows as in
# a READ COMMITTED transaction. The route must not write or lock.
READ_ONLY = Depends(mark_read_only)
