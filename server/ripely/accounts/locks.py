from uuid import UUID

from sqlmodel import Session, select

from ripely.accounts.models import User


def lock_user(session: Session, user_id: UUID) -> None:
    """Serialize changes to one user's account until the transaction ends.

    Locks are taken in this order: user, family, containers.
    """
    # FOR NO KEY UPDATE does not block inserts that reference the user.
    session.exec(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
