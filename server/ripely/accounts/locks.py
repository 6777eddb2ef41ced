from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, select

from ripely.accounts.models import User

# FOR NO KEY UPDATE does not block inserts that reference the user.
LOCK_USER = select(User.id).where(User.id == bindparam("user_id")).with_for_update(key_share=True)


def lock_user(session: Session, user_id: UUID) -> None:
    """Serialize changes to one user's account until the transaction ends.

    Locks are taken in this order: user, family, containers.
    """
    session.exec(LOCK_USER, params={"user_id": user_id})
