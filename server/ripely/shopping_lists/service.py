"""Named lists and their guests. A family's list is owned by each member of the family."""

from uuid import UUID

from sqlmodel import Session, col, func, select

from ripely.accounts.locks import lock_user
from ripely.accounts.models import User
from ripely.core.errors import ApiError, ErrorCode
from ripely.families.models import FamilyMember
from ripely.invites import service as invites
from ripely.shopping_lists.models import ListItemRow
from ripely.shopping_lists.schemas import ListMember
from ripely.sync import containers
from ripely.sync.containers import ContainerAccess
from ripely.sync.events import announce_state_change
from ripely.sync.models import Container, ContainerKind, ContainerMember
from ripely.sync.schemas import ContainerSummary
from ripely.sync.state import list_container_summaries
from ripely.sync.statements import ItemType

LIST_ITEMS = ItemType(ContainerKind.LIST, ListItemRow, max_item_count=10_000)
MAX_LISTS_PER_USER = 50
MAX_MEMBERS_PER_LIST = 50


def is_owner(session: Session, container: Container, user_id: UUID) -> bool:
    if container.family_id is None:
        return container.user_id == user_id
    membership = session.get(FamilyMember, user_id)
    return membership is not None and membership.family_id == container.family_id


def lock_list(session: Session, *, list_id: UUID, user_id: UUID) -> ContainerAccess:
    return containers.lock_and_get_access(
        session, kind=ContainerKind.LIST, container_id=list_id, user_id=user_id
    )


def lock_owned_list(session: Session, *, list_id: UUID, user_id: UUID) -> ContainerAccess:
    access = lock_list(session, list_id=list_id, user_id=user_id)
    if not is_owner(session, access.container, user_id):
        raise ApiError(ErrorCode.FORBIDDEN, f"User {user_id} is not an owner of list {list_id}.")
    return access


def lock_named_list(session: Session, *, list_id: UUID, user_id: UUID) -> ContainerAccess:
    access = lock_owned_list(session, list_id=list_id, user_id=user_id)
    if access.container.name is None:
        raise ApiError(ErrorCode.FORBIDDEN, "A default list cannot be renamed or deleted.")
    return access


def get_list_summary(session: Session, *, list_id: UUID, user_id: UUID) -> ContainerSummary:
    summaries = list_container_summaries(session, user_id=user_id)
    return next(summary for summary in summaries if summary.id == list_id)


def check_list_count(session: Session, *, user_id: UUID) -> None:
    list_count = session.exec(
        select(func.count())
        .select_from(ContainerMember)
        .join(Container)
        .where(ContainerMember.user_id == user_id, Container.kind == ContainerKind.LIST)
    ).one()
    if list_count >= MAX_LISTS_PER_USER:
        raise ApiError(ErrorCode.TOO_MANY_LISTS, f"A user has at most {MAX_LISTS_PER_USER} lists.")


def create_list(session: Session, *, user_id: UUID, name: str) -> ContainerSummary:
    lock_user(session, user_id)
    check_list_count(session, user_id=user_id)
    container = Container(kind=ContainerKind.LIST, name=name, user_id=user_id)
    containers.create_container(session, container, member_id=user_id)
    announce_state_change(session, user_ids=[user_id])
    return get_list_summary(session, list_id=container.id, user_id=user_id)


def rename_list(session: Session, *, list_id: UUID, user_id: UUID, name: str) -> ContainerSummary:
    access = lock_named_list(session, list_id=list_id, user_id=user_id)
    access.container.name = name
    announce_state_change(session, user_ids=access.member_ids)
    return get_list_summary(session, list_id=list_id, user_id=user_id)


def delete_list(session: Session, *, list_id: UUID, user_id: UUID) -> None:
    access = lock_named_list(session, list_id=list_id, user_id=user_id)
    session.delete(access.container)
    announce_state_change(session, user_ids=access.member_ids)


def get_or_create_code(session: Session, *, list_id: UUID, user_id: UUID) -> str:
    container = lock_owned_list(session, list_id=list_id, user_id=user_id).container
    if container.invite_code is None:
        container.invite_code = invites.generate_code(session, Container)
    return container.invite_code


def regenerate_code(session: Session, *, list_id: UUID, user_id: UUID) -> str:
    container = lock_owned_list(session, list_id=list_id, user_id=user_id).container
    container.invite_code = invites.generate_code(session, Container)
    return container.invite_code


def join_list(session: Session, *, user_id: UUID, code: str) -> ContainerSummary:
    """Add the user as a guest. Joining a list that they are on changes nothing."""
    lock_user(session, user_id)
    list_id = session.exec(
        select(Container.id)
        .where(Container.invite_code == invites.normalize_code(code))
        .with_for_update()
    ).first()
    if list_id is None:
        raise invites.create_code_not_found_error()

    member_ids = containers.list_member_ids(session, [list_id])
    if user_id not in member_ids:
        check_list_count(session, user_id=user_id)
        if len(member_ids) >= MAX_MEMBERS_PER_LIST:
            raise ApiError(
                ErrorCode.TOO_MANY_GUESTS, f"A list has at most {MAX_MEMBERS_PER_LIST} members."
            )
        containers.add_member(session, container_id=list_id, user_id=user_id)
        announce_state_change(session, user_ids=[*member_ids, user_id])
    return get_list_summary(session, list_id=list_id, user_id=user_id)


def get_members(session: Session, *, list_id: UUID, user_id: UUID) -> list[ListMember]:
    container = containers.get_access(
        session, kind=ContainerKind.LIST, container_id=list_id, user_id=user_id
    ).container
    rows = session.exec(
        select(ContainerMember, User.display_name, FamilyMember.family_id)
        .join(User, col(User.id) == ContainerMember.user_id)
        .outerjoin(FamilyMember, col(FamilyMember.user_id) == User.id)
        .where(ContainerMember.container_id == list_id)
        .order_by(col(ContainerMember.joined_at))
    )
    return [
        ListMember(
            uid=member.user_id,
            display_name=display_name,
            is_guest=container.owner_id not in (member.user_id, family_id),
            joined_at=member.joined_at,
        )
        for member, display_name, family_id in rows
    ]


def remove_guest(session: Session, *, list_id: UUID, user_id: UUID, guest_id: UUID) -> None:
    """Let a guest leave, or let an owner remove one, which also replaces the code."""
    is_leaving = guest_id == user_id
    lock = lock_list if is_leaving else lock_owned_list
    access = lock(session, list_id=list_id, user_id=user_id)
    if guest_id not in access.member_ids:
        raise ApiError(ErrorCode.NOT_FOUND, f"User {guest_id} is not on the list.")
    if is_owner(session, access.container, guest_id):
        raise ApiError(ErrorCode.FORBIDDEN, "An owner cannot be removed from the list.")

    containers.remove_member(session, container_id=list_id, user_id=guest_id)
    if not is_leaving:
        access.container.invite_code = invites.generate_code(session, Container)
    announce_state_change(session, user_ids=access.member_ids)
