"""Replaces an unverified account with a new one for the owner of its email address.

Someone else may have signed up with that address. The new account therefore receives only what
this module transfers, and the old one is deleted with its sharing, checkups and files.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, select, update

from ripely.accounts import deletion, service
from ripely.accounts.models import User
from ripely.checkups.service import list_checkups
from ripely.core.storage import FileStorage
from ripely.families.models import FamilyMember
from ripely.pantries.service import PANTRY_ITEMS
from ripely.recipes.models import FoodsToAvoidRow, RecipeRow
from ripely.shopping_lists.service import LIST_ITEMS
from ripely.subscriptions.models import Usage
from ripely.subscriptions.service import transfer_subscriptions
from ripely.sync import containers
from ripely.sync.models import Container, ContainerKind
from ripely.sync.transfers import copy_items

TRANSFERRED_SETTINGS = {"email", "display_name", "language", "reminder_days", "notifications_on"}
TRANSFERRED_TABLES = (FoodsToAvoidRow, RecipeRow, Usage)
ITEM_TYPES = {ContainerKind.PANTRY: PANTRY_ITEMS, ContainerKind.LIST: LIST_ITEMS}


def has_untransferable_data(session: Session, *, user_id: UUID) -> bool:
    """Return whether the user shares anything or has a checkup."""
    has_peers = len(containers.list_peer_ids(session, user_id=user_id)) > 1
    return has_peers or bool(list_checkups(session, user_id=user_id))


def replace_account(session: Session, storage: FileStorage, old_user: User) -> User:
    """Return the new user. The caller holds the row lock of `old_user`."""
    new_user = User(**old_user.model_dump(include=TRANSFERRED_SETTINGS))
    # `users.email` is unique, and both rows exist during the transfer.
    old_user.email = str(old_user.id)
    session.flush()
    service.register_user(session, new_user)

    for container in deletion.lock_affected_containers(session, user_id=old_user.id):
        if _list_inheritor_ids(session, container) == [old_user.id]:
            _copy_container(session, container, user_id=new_user.id)
    for table in TRANSFERRED_TABLES:
        session.exec(update(table).filter_by(user_id=old_user.id).values(user_id=new_user.id))
    transfer_subscriptions(session, source_user_id=old_user.id, target_user_id=new_user.id)

    deletion.delete_account(session, storage, user_id=old_user.id)
    return new_user


def _list_inheritor_ids(session: Session, container: Container) -> Sequence[UUID]:
    """Return the users who can keep the container's items. A family list's guests cannot."""
    if container.family_id is None:
        return containers.list_member_ids(session, [container.id])
    return session.exec(select(FamilyMember.user_id).filter_by(family_id=container.family_id)).all()


def _copy_container(session: Session, source: Container, *, user_id: UUID) -> None:
    if source.name is None:
        target_id = containers.get_default_container_id(session, user_id=user_id, kind=source.kind)
        target = session.get_one(Container, target_id)
    else:
        target = Container(kind=source.kind, name=source.name, user_id=user_id)
        containers.create_container(session, target, member_id=user_id)
    copy_items(session, ITEM_TYPES[source.kind], source=source, target=target)
