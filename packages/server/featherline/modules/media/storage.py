"""The files of an upload in `MEDIA_DIRECTORY`."""

import os
from pathlib import Path
from uuid import UUID

from featherline.core.resources import get_settings


def get_image_path(upload_id: UUID) -> Path:
    return get_settings().media_directory.absolute() / f"{upload_id}.jpg"


def get_thumbnail_path(upload_id: UUID) -> Path:
    return get_image_path(upload_id).with_suffix(".thumb.jpg")


def write_file(path: Path, content: bytes) -> None:
    """Write atomically and flush to disk, so that neither a client nor a power failure sees part of a file."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    with temporary_path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    temporary_path.replace(path)


def delete_files(upload_id: UUID) -> None:
    for path in (get_image_path(upload_id), get_thumbnail_path(upload_id)):
        path.unlink(missing_ok=True)
