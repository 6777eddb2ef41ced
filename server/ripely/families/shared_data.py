"""What happens to pantries and lists when a family gains a member, loses one or ends.

The caller holds the family's row lock.
"""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import and_
from sqlmodel import Session, col, or_, select

from ripely.families.models import Family, FamilyMember
from ripely.invites.service import generate_code
from ripely.pantries.service import PANTRY_ITEMS
from ripely.shopping_lists.service import LIST_ITEMS
from ripely.sync import containers
from ripely.sync.events import announce_state_change
from ripely.sync.models import Container, ContainerKind
from ripely.sync.transfers import copy_items, move_items

ContainersByOwner = dict[tuple[UUID, ContainerKind], Container]


def list_default_container_ids(
    session: Session, family: Family, user_ids: Collection[UUID]
) -> Sequence[UUID]:
    """Return the pantry and default list of the family and of each user."""
    return session.exec(
        select(Container.id).where(
            or_(
                Container.family_id == family.id,
                and_(col(Container.user_id).in_(user_ids), col(Container.name).is_(None)),
            )
        )
    ).all()


def lock_default_containers(
    session: Session, family: Family, user_ids: Collection[UUID] = ()
) -> ContainersByOwner:
    container_ids = list_default_container_ids(session, family, user_ids)
    locked = containers.lock_containers(session, container_ids)
    return {(container.owner_id, container.kind): container for container in locked}


def announce_to_members_and_guests(
    session: Session, family: Family, locked: ContainersByOwner
) -> None:
    shared_ids = [locked[family.id, kind].id for kind in ContainerKind]
    announce_state_change(session, user_ids=containers.list_member_ids(session, shared_ids))


def add_member(session: Session, family: Family, *, user_id: UUID, merge_pantry: bool) -> None:
    locked = lock_default_containers(session, family, [user_id])
    session.add(FamilyMember(user_id=user_id, family_id=family.id))
    for kind in ContainerKind:
        containers.add_member(session, container_id=locked[family.id, kind].id, user_id=user_id)
    if merge_pantry:
        move_items(
            session,
            PANTRY_ITEMS,
            source=locked[user_id, ContainerKind.PANTRY],
            target=locked[family.id, ContainerKind.PANTRY],
        )
    announce_to_members_and_guests(session, family, locked)


def remove_member(
    session: Session, family: Family, member: FamilyMember, *, replace_codes: bool
) -> None:
    locked = lock_default_containers(session, family)
    announce_to_members_and_guests(session, family, locked)
    session.delete(member)
    for container in locked.values():
        containers.remove_member(session, container_id=container.id, user_id=member.user_id)
    if replace_codes:
        family.invite_code = generate_code(session, Family)
        # The list gets a new code when it is next shared.
        locked[family.id, ContainerKind.LIST].invite_code = None


def dissolve_family(session: Session, family: Family, *, recipient_ids: Collection[UUID]) -> None:
    """Delete the family after copying its items to each recipient's own pantry and list."""
    locked = lock_default_containers(session, family, recipient_ids)
    for user_id in recipient_ids:
        for item_type in (PANTRY_ITEMS, LIST_ITEMS):
            kind = item_type.container_kind
            copy_items(
                session, item_type, source=locked[family.id, kind], target=locked[user_id, kind]
            )
    announce_to_members_and_guests(session, family, locked)
    session.delete(family)
    session.flush()
