from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, select

from ripely.accounts.models import User
from ripely.accounts.sessions import create_unauthorized_error

# FOR NO KEY UPDATE does not block inserts that reference the user.
LOCK_USER = select(User.id).where(User.id == bindparam("user_id")).with_for_update(key_share=True)


def lock_user_if_exists(session: Session, user_id: UUID) -> bool:
    """Serialize changes to one user's account until the transaction ends.

    Locks are taken in this order: user, family, containers.
    """
    return session.exec(LOCK_USER, params={"user_id": user_id}).first() is not None


def lock_user(session: Session, user_id: UUID) -> None:
    """Lock a request's user, whose deletion may have committed since the authentication."""
    if not lock_user_if_exists(session, user_id):
        raise create_unauthorized_error(f"User {user_id} was deleted.")


def lock_user_by_email(session: Session, email: str) -> User | None:
    """Return the row as it is after any change that the lock waited for."""
    return session.exec(select(User).filter_by(email=email).with_for_update(key_share=True)).first()
