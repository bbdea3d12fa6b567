from typing import Annotated

from fastapi import Depends, Request

from bluebell.auth.dependencies import Credentials, require_token
from bluebell.auth.sessions import fetch_session_row
from bluebell.billing.service import SELECT_SESSION_ENTITLEMENT, build_entitlement, resolve_video_access
from bluebell.dependencies import SessionDependency, get_context
from bluebell.signing import get_url_builder
from bluebell.videos.service import Viewer


async def get_viewer(request: Request, credentials: Credentials, session: SessionDependency) -> Viewer:
    """Authenticate the member and read her entitlement in one query."""
    context = await get_context(request)
    user, row = await fetch_session_row(
        session, context, require_token(credentials), SELECT_SESSION_ENTITLEMENT
    )
    access = await resolve_video_access(session, build_entitlement(user, row, context.clock.now()))
    return Viewer(user, access, await get_url_builder(request))


CurrentViewer = Annotated[Viewer, Depends(get_viewer)]
