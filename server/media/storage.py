"""Access to Django's file storage. A storage failure becomes a 503, which the phone retries."""

import logging
import os
import uuid
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from rest_framework import status

from common.error_codes import ErrorCode
from common.errors import ApiError
from media.selectors import create_not_found_error
from outbox.services import enqueue_job

logger = logging.getLogger(__name__)


def create_file_name(clinic_id: UUID, file_extension: str) -> str:
    """Return an unused name, so that no upload overwrites or deletes the file of another."""
    return f"{clinic_id}/{uuid.uuid4()}.{file_extension}"


def list_file_names(clinic_id: UUID) -> list[str]:
    directory = str(clinic_id)
    if not default_storage.exists(directory):
        return []
    return [f"{directory}/{name}" for name in default_storage.listdir(directory)[1]]


def write_file(name: str, content: bytes) -> None:
    """Return when the content is on disk, because a phone never repeats an acknowledged upload."""
    try:
        default_storage.save(name, ContentFile(content))
        with default_storage.open(name) as file:
            os.fsync(file.fileno())
    except OSError as error:
        raise _create_storage_error(error) from error


def read_file(name: str) -> bytes:
    try:
        with default_storage.open(name) as file:
            content: bytes = file.read()
    except FileNotFoundError as error:
        # A restored database can name a file that was deleted after the backup.
        raise create_not_found_error() from error
    except OSError as error:
        raise _create_storage_error(error) from error
    return content


def delete_files_later(names: list[str]) -> None:
    """Delete the files through the outbox, after the current transaction commits."""
    if names:
        enqueue_job(delete_files, names)


def delete_files(names: list[str]) -> None:
    for name in names:
        default_storage.delete(name)


def _create_storage_error(error: OSError) -> ApiError:
    logger.error("The media storage failed: %s", error)
    return ApiError(
        ErrorCode.STORAGE_UNAVAILABLE,
        "The media storage is unavailable.",
        status_code=status.HTTP_503_SERVICE_UNAVAILABLE,
    )
