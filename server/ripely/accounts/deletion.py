from uuid import UUID

from sqlmodel import Session, delete

from ripely.accounts.locks import lock_user
from ripely.accounts.models import User
from ripely.accounts.sessions import revoke_sessions
from ripely.accounts.sharing import end_sharing
from ripely.core.storage import FileStorage


def delete_account(session: Session, storage: FileStorage, *, user_id: UUID) -> None:
    """Delete the user's rows and files. What they shared stays with the other people."""
    lock_user(session, user_id)
    # Before any other event: a sync prompted by one could get its 401 ahead of this response.
    revoke_sessions(session, user_id=user_id)
    end_sharing(session, user_id=user_id)

    # Every table that holds a user's records cascades from this row.
    session.exec(delete(User).filter_by(id=user_id))
    # Before the commit: if storage is down, the account remains and the user can retry.
    for key in storage.list_user_files(user_id):
        storage.delete_file(key)
