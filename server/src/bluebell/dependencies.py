"""Shared FastAPI dependencies. They are async because FastAPI runs sync ones in a thread pool."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from bluebell.context import Context

_AUTOCOMMIT_SCOPE_KEY = "bluebell.is_autocommit"


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    context = await get_context(connection)
    is_autocommit = connection.scope.get(_AUTOCOMMIT_SCOPE_KEY, False)
    async with context.autocommit_session_factory() if is_autocommit else context.begin() as session:
        yield session


async def select_autocommit(connection: HTTPConnection) -> None:
    connection.scope[_AUTOCOMMIT_SCOPE_KEY] = True


async def get_now(connection: HTTPConnection) -> datetime:
    context = await get_context(connection)
    return context.clock.now()


ContextDependency = Annotated[Context, Depends(get_context)]
# The function scope commits before the response is sent, so a failed commit is never a 200.
SessionDependency = Annotated[AsyncSession, Depends(get_session, scope="function")]
Now = Annotated[datetime, Depends(get_now)]
# In a route's `dependencies`, it saves the round trips of BEGIN and COMMIT; reads see the same rows either
# way. The route may execute one writing statement. It must not add ORM objects, lock, enqueue or publish.
AUTOCOMMIT = Depends(select_autocommit)
