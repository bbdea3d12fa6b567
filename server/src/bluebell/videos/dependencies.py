from typing import Annotated

from fastapi import Depends, Request

from bluebell.auth.dependencies import CurrentUser
from bluebell.dependencies import SessionDependency, get_now
from bluebell.signing import get_url_builder
from bluebell.videos.service import Viewer, load_viewer


async def get_viewer(request: Request, user: CurrentUser, session: SessionDependency) -> Viewer:
    return await load_viewer(session, user, await get_now(request), await get_url_builder(request))


CurrentViewer = Annotated[Viewer, Depends(get_viewer)]
