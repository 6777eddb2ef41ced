"""Ends all of a user's sharing at once. What they shared stays with the other people."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from ripely.accounts.models import User
from ripely.catalog.vocabulary import Language
from ripely.families import service as families
from ripely.families import shared_data
from ripely.families.models import Family, FamilyMember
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


def end_sharing(session: Session, *, user_id: UUID) -> bool:
    """Leave the user only unshared containers, without codes. Return whether any was shared.

    The caller holds the user's row lock.
    """
    family = families.lock_family_of(session, user_id)
    member_ids = [member.uid for member in families.list_members(session, family)] if family else []
    other_member_ids = [member_id for member_id in member_ids if member_id != user_id]
    own_containers = _lock_affected_containers(session, user_id, family, other_member_ids)
    peer_ids = containers.list_peer_ids(session, user_id=user_id)
    announce_state_change(session, user_ids=peer_ids)

    for container in own_containers:
        is_family_container = family is not None and container.family_id == family.id
        if container.user_id == user_id or (is_family_container and not other_member_ids):
            container.invite_code = None
            _transfer_list_to_first_guest(session, container, user_id=user_id)
        elif not is_family_container:
            containers.remove_member(session, container_id=container.id, user_id=user_id)

    if family is not None and family.owner_id == user_id:
        shared_data.dissolve_family(session, family, recipient_ids=other_member_ids or [user_id])
    elif family is not None:
        member = session.get_one(FamilyMember, user_id)
        shared_data.remove_member(session, family, member, replace_codes=False)
    return len(peer_ids) > 1


def _lock_affected_containers(
    session: Session, user_id: UUID, family: Family | None, other_member_ids: Sequence[UUID]
) -> list[Container]:
    """Return the user's containers. Also lock those that receive an owned family's items."""
    own_ids = containers.list_container_ids(session, user_id=user_id)
    target_ids: Sequence[UUID] = []
    if family is not None and family.owner_id == user_id:
        target_ids = shared_data.list_default_container_ids(session, family, other_member_ids)
    # A single call keeps the locks in ID order.
    locked = containers.lock_containers(session, [*own_ids, *target_ids])
    return [container for container in locked if container.id in own_ids]


def _transfer_list_to_first_guest(session: Session, container: Container, *, user_id: UUID) -> None:
    """Do nothing if `container` has no guest. An empty list replaces a transferred default list."""
    guest = session.exec(
        select(User)
        .join(ContainerMember)
        .where(ContainerMember.container_id == container.id, User.id != user_id)
        .order_by(col(ContainerMember.joined_at))
    ).first()
    if guest is None:
        return
    replacement = Container(
        kind=container.kind, user_id=container.user_id, family_id=container.family_id
    )
    is_default = container.name is None
    container.name = container.name or TRANSFERRED_LIST_NAMES[guest.language]
    container.user_id, container.family_id = guest.id, None
    containers.remove_member(session, container_id=container.id, user_id=user_id)
    if is_default:
        containers.create_container(session, replacement, member_id=user_id)
