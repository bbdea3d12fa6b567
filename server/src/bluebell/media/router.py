from uuid import UUID

from fastapi import APIRouter, Depends, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import FileResponse
from pydantic import ValidationError
from starlette.datastructures import FormData

from bluebell.auth.dependencies import CurrentUser, UserWithoutTransaction, require_admin
from bluebell.body_limit import MEGABYTE
from bluebell.dependencies import ContextDependency, SessionDependency
from bluebell.errors import TooLargeError
from bluebell.media import service
from bluebell.media.models import MediaPurpose
from bluebell.media.schemas import MediaLink, MediaUpload
from bluebell.media.storage import get_image_path
from bluebell.signing import DEFAULT_URL_LIFETIME_SEC, UrlBuilderDependency, verify_signed_url

MAX_IMAGE_BYTES = 20 * MEGABYTE
MULTIPART_OVERHEAD_BYTES = 16 * 1024

# The handler parses the form itself, because FastAPI would spool a declared file before authentication.
UPLOAD_BODY_SCHEMA = {
    "type": "object",
    "required": ["id", "purpose", "file"],
    "properties": {
        "id": {"type": "string", "format": "uuid"},
        "purpose": {"type": "string", "enum": [purpose.value for purpose in MediaPurpose]},
        "file": {"type": "string", "format": "binary"},
    },
}

router = APIRouter(prefix="/media", tags=["media"])


def _parse_upload(form: FormData) -> MediaUpload:
    try:
        upload = MediaUpload.model_validate(dict(form))
    except ValidationError as error:
        failures = [{**failure, "loc": ("body", *failure["loc"])} for failure in error.errors()]
        raise RequestValidationError(failures) from error
    if (upload.file.size or 0) > MAX_IMAGE_BYTES:
        raise TooLargeError("body_too_large", f"An image has at most {MAX_IMAGE_BYTES // MEGABYTE} MB")
    return upload


@router.post(
    "",
    max_body_size=MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES,
    openapi_extra={
        "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_BODY_SCHEMA}}}
    },
)
async def upload_media(
    request: Request, user: UserWithoutTransaction, context: ContextDependency, urls: UrlBuilderDependency
) -> MediaLink:
    """Store an image under the client's `id`, so that a retry is idempotent."""
    async with request.form(max_files=1, max_fields=8) as form:
        upload = _parse_upload(form)
        if upload.purpose is MediaPurpose.RECIPE:
            require_admin(user)
        await service.store_image(context, user.id, upload.id, upload.purpose, upload.file.file)
    return MediaLink(id=upload.id, url=urls.build_media_url(upload.id))


@router.get("/{media_id}")
async def get_media(
    media_id: UUID,
    user: CurrentUser,
    session: SessionDependency,
    urls: UrlBuilderDependency,
) -> MediaLink:
    """Return a fresh signed URL to the owner."""
    media = await service.get_owned_media(session, user.id, media_id)
    return MediaLink(id=media.id, url=urls.build_media_url(media.id))


@router.get("/{media_id}/file", dependencies=[Depends(verify_signed_url)], response_class=FileResponse)
async def get_media_file(
    media_id: UUID, context: ContextDependency, session: SessionDependency
) -> FileResponse:
    media = await service.get_served_media(session, media_id)
    return FileResponse(
        get_image_path(context.settings, media.user_id, media.id),
        media_type="image/jpeg",
        headers={"Cache-Control": f"private, max-age={DEFAULT_URL_LIFETIME_SEC}, immutable"},
    )
