from typing import Annotated

from fastapi import Depends

from bluebell.auth.dependencies import CurrentUser
from bluebell.dependencies import Now, SessionDependency
from bluebell.signing import UrlBuilderDependency
from bluebell.videos.service import Viewer, load_viewer


async def get_viewer(
    user: CurrentUser, session: SessionDependency, now: Now, urls: UrlBuilderDependency
) -> Viewer:
    return await load_viewer(session, user, now, urls)


CurrentViewer = Annotated[Viewer, Depends(get_viewer)]
