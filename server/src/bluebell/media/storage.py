"""Uploaded images on disk, in one directory per member."""

import os
import shutil
from pathlib import Path
from tempfile import NamedTemporaryFile
from uuid import UUID

from bluebell.settings import Settings


def get_user_directory(settings: Settings, user_id: UUID) -> Path:
    # The two-character level keeps a directory's entry count low with many members.
    return settings.media_directory / "images" / user_id.hex[:2] / user_id.hex


def get_image_path(settings: Settings, user_id: UUID, media_id: UUID) -> Path:
    return get_user_directory(settings, user_id) / f"{media_id.hex}.jpg"


def write_file_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with NamedTemporaryFile(dir=path.parent, delete=False) as temporary_file:
        temporary_file.write(content)
        temporary_file.flush()
        os.fsync(temporary_file.fileno())
    Path(temporary_file.name).replace(path)


def delete_user_directory(settings: Settings, user_id: UUID) -> None:
    directory = get_user_directory(settings, user_id)
    if directory.exists():
        shutil.rmtree(directory)
