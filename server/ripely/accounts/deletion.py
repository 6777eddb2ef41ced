from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, delete, select

from ripely.accounts.locks import lock_user
from ripely.accounts.models import User
from ripely.accounts.sessions import revoke_sessions
from ripely.catalog.vocabulary import Language
from ripely.core.storage import FileStorage
from ripely.families import service as families
from ripely.families.models import Family
from ripely.families.shared_data import dissolve_family, list_default_container_ids
from ripely.sync import containers
from ripely.sync.events import announce_state_change
from ripely.sync.models import Container, ContainerMember

# A transferred list needs a name: `uq_containers_default` allows one unnamed list per user.
TRANSFERRED_LIST_NAMES = {
    Language.JA: "共有リスト",
    Language.EN: "Shared list",
    Language.ZH: "共享清单",
    Language.FR: "Liste partagée",
    Language.KO: "공유 목록",
}


def transfer_list_to_first_guest(session: Session, container: Container) -> None:
    guest = session.exec(
        select(User)
        .join(ContainerMember)
        .where(ContainerMember.container_id == container.id, User.id != container.user_id)
        .order_by(col(ContainerMember.joined_at))
    ).first()
    if guest is not None:
        container.name = container.name or TRANSFERRED_LIST_NAMES[guest.language]
        container.user_id = guest.id
        container.invite_code = None


def list_other_member_ids(session: Session, family: Family) -> list[UUID]:
    members = families.list_members(session, family)
    return [member.uid for member in members if member.uid != family.owner_id]


def lock_affected_containers(session: Session, *, user_id: UUID) -> list[Container]:
    """Lock the user's family and every container that their deletion writes to.

    Return the containers of which the user is a member.
    """
    family = families.lock_family_of(session, user_id)
    own_ids = containers.list_container_ids(session, user_id=user_id)
    recipient_container_ids: Sequence[UUID] = []
    if family is not None and family.owner_id == user_id:
        recipient_ids = list_other_member_ids(session, family)
        recipient_container_ids = list_default_container_ids(session, family, recipient_ids)
    # A single call keeps the locks in ID order.
    locked = containers.lock_containers(session, [*own_ids, *recipient_container_ids])
    return [container for container in locked if container.id in own_ids]


def delete_account(session: Session, storage: FileStorage, *, user_id: UUID) -> None:
    """Delete the user's rows and files. What they shared stays with the other people."""
    lock_user(session, user_id)
    # Before any other event: a sync prompted by one could get its 401 ahead of this response.
    revoke_sessions(session, user_id=user_id)
    announce_state_change(session, user_ids=containers.list_peer_ids(session, user_id=user_id))

    for container in lock_affected_containers(session, user_id=user_id):
        if container.user_id == user_id:
            transfer_list_to_first_guest(session, container)
    family = families.lock_family_of(session, user_id)
    if family is not None and family.owner_id == user_id:
        dissolve_family(session, family, recipient_ids=list_other_member_ids(session, family))

    # Every table that holds a user's records cascades from this row.
    session.exec(delete(User).filter_by(id=user_id))
    # Before the commit: if storage is down, the account remains and the user can retry.
    for key in storage.list_user_files(user_id):
        storage.delete_file(key)
