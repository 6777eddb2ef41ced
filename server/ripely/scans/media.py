"""Stores uploads, and deletes them once no job or checkup holds them."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, col, select, update

from ripely.core.clock import get_current_time
from ripely.core.errors import ApiError, ErrorCode
from ripely.core.resources import Resources, open_transaction
from ripely.core.storage import FileStorage
from ripely.core.tasks import enqueue_task
from ripely.recognition.documents import validate_document
from ripely.recognition.errors import UnreadableFileError
from ripely.scans.models import MediaFile

DELETE_EXPIRED_FILES_TASK = "media.delete_expired_files"
UNCLAIMED_FILE_LIFETIME = timedelta(hours=1)


def store_file(session: Session, storage: FileStorage, *, user_id: UUID, content: bytes) -> UUID:
    try:
        content_type = validate_document(content)
    except UnreadableFileError as error:
        raise ApiError(ErrorCode(error.code), error.message, fields=["file"]) from error
    file = MediaFile(
        user_id=user_id,
        content_type=content_type,
        expires_at=get_current_time() + UNCLAIMED_FILE_LIFETIME,
    )
    session.add(file)
    # With the row committed first, a crash cannot leave an object that nothing deletes.
    session.commit()
    # Account deletion waits for this lock, and then finds the object.
    if session.get(MediaFile, file.id, with_for_update=True) is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"User {user_id} was deleted during the upload.")
    storage.write_file(file.key, content, content_type)
    return file.id


def claim_file(session: Session, *, user_id: UUID, file_id: UUID) -> None:
    """Keep an unclaimed upload of the user until `release_file`."""
    file = session.exec(
        select(MediaFile)
        .where(MediaFile.id == file_id, MediaFile.user_id == user_id)
        .where(col(MediaFile.expires_at) > get_current_time())
        .with_for_update()
    ).first()
    if file is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No unused upload has the fileRef {file_id}.")
    file.expires_at = None


def release_file(session: Session, file_id: UUID | None) -> None:
    if file_id is not None:
        session.get_one(MediaFile, file_id).expires_at = get_current_time()
        enqueue_task(session, DELETE_EXPIRED_FILES_TASK)


def release_all_files(session: Session, *, user_id: UUID) -> None:
    """The caller has deleted the user's jobs and checkups."""
    session.exec(update(MediaFile).filter_by(user_id=user_id).values(expires_at=get_current_time()))
    enqueue_task(session, DELETE_EXPIRED_FILES_TASK)


def delete_expired_files(resources: Resources) -> None:
    while True:
        with open_transaction(resources) as session:
            file = session.exec(
                select(MediaFile)
                .where(col(MediaFile.expires_at) <= get_current_time())
                .with_for_update(skip_locked=True)
                .limit(1)
            ).first()
            if file is None:
                return
            resources.storage.delete_file(file.key)
            session.delete(file)
