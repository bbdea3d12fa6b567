from uuid import UUID

from fastapi import UploadFile

from bluebell.media.models import MediaPurpose
from bluebell.schemas import Schema


class MediaUpload(Schema):
    id: UUID
    purpose: MediaPurpose
    file: UploadFile


class MediaLink(Schema):
    id: UUID
    url: str
