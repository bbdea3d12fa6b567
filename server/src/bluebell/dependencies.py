"""Shared FastAPI dependencies. They are async because FastAPI runs sync ones in a thread pool."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from bluebell.context import Context

_AUTOCOMMIT_SCOPE_KEY = "bluebell.autocommit_session"


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    if autocommit_session := connection.scope.get(_AUTOCOMMIT_SCOPE_KEY):
        yield autocommit_session
        return
    context = await get_context(connection)
    async with context.begin() as session:
        yield session


async def open_autocommit_session(connection: HTTPConnection) -> AsyncIterator[None]:
    """It has nothing to commit, so it is closed after the response is sent."""
    context = await get_context(connection)
    async with context.autocommit_session_factory() as session:
        connection.scope[_AUTOCOMMIT_SCOPE_KEY] = session
        yield


async def get_now(connection: HTTPConnection) -> datetime:
    context = await get_context(connection)
    return context.clock.now()


ContextDependency = Annotated[Context, Depends(get_context)]
# The function scope commits before the response is sent, so a failed commit is never a 200.
SessionDependency = Annotated[AsyncSession, Depends(get_session, scope="function")]
Now = Annotated[datetime, Depends(get_now)]
# In a route's `dependencies`, it saves the round trips of BEGIN and COMMIT; reads see the same rows either
# way. The route may execute one writing statement. It must not add ORM objects, lock, enqueue or publish.
AUTOCOMMIT = Depends(open_autocommit_session)
