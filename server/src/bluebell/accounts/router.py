from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse

from bluebell.accounts.export import find_session_owner, stream_export
from bluebell.accounts.schemas import ExportLink
from bluebell.accounts.tasks import purge_account
from bluebell.auth.dependencies import CurrentUser
from bluebell.auth.service import mark_user_deleted
from bluebell.dependencies import ContextDependency, Now, SessionDependency
from bluebell.errors import NotFoundError
from bluebell.jobs import enqueue_after_commit
from bluebell.signing import UrlBuilderDependency, verify_signed_url

EXPORT_URL_LIFETIME_SEC = 5 * 60

router = APIRouter(tags=["accounts"])


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


@router.delete("/me", status_code=204)
async def delete_account(user: CurrentUser, session: SessionDependency, now: Now) -> None:
    """Revoke every session and free the email address at once. A job then purges the rows and media."""
    await mark_user_deleted(session, user.id, now)
    enqueue_after_commit(session, purge_account.bind(user.id))


@router.post("/me/export")
async def create_export_link(user: CurrentUser, urls: UrlBuilderDependency) -> ExportLink:
    """Return a short-lived download URL. It names the session, so signing out revokes it too."""
    return ExportLink(url=urls.build_signed_url(f"/exports/{user.session_id}", EXPORT_URL_LIFETIME_SEC))


@router.get("/exports/{session_id}", dependencies=[Depends(verify_signed_url)], response_class=ZipResponse)
async def download_export(
    session_id: UUID, context: ContextDependency, session: SessionDependency
) -> ZipResponse:
    user_id = await find_session_owner(session, session_id)
    if user_id is None:
        raise NotFoundError("export_not_found", "The session that requested the export has ended")
    return ZipResponse(
        stream_export(context, user_id),
        headers={"Content-Disposition": 'attachment; filename="bluebell.zip"', "Cache-Control": "no-store"},
    )
