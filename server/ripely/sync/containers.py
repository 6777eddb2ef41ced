"""Creating, locking and finding containers, and deciding who may use them."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import and_, bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, func, or_, select

from ripely.core.clock import get_current_time
from ripely.core.errors import ApiError, ErrorCode
from ripely.families.models import FamilyMember
from ripely.sync.models import Container, ContainerKind, ContainerMember

MEMBER_IDS = (
    select(func.array_agg(ContainerMember.user_id))
    .where(ContainerMember.container_id == Container.id)
    .scalar_subquery()
    .label("member_ids")
)
IS_REQUESTED_CONTAINER = and_(
    col(Container.id) == bindparam("container_id"), col(Container.kind) == bindparam("kind")
)
SELECT_ACCESS = (
    select(Container, MEMBER_IDS)
    .where(IS_REQUESTED_CONTAINER)
    .execution_options(populate_existing=True)
)
LOCK_CONTAINER = (
    select(Container.id).where(Container.id == bindparam("container_id")).with_for_update()
)
FAMILY_ID = select(FamilyMember.family_id).where(FamilyMember.user_id == bindparam("user_id"))
SELECT_DEFAULT_CONTAINER_ID = (
    select(Container.id)
    .where(
        or_(
            Container.user_id == bindparam("user_id"),
            Container.family_id == FAMILY_ID.scalar_subquery(),
        ),
        Container.kind == bindparam("kind"),
        col(Container.name).is_(None),
    )
    .order_by(col(Container.family_id).nulls_last())
    .limit(1)
)
SELECT_USER_CONTAINER_IDS = (
    select(ContainerMember.container_id)
    .where(ContainerMember.user_id == bindparam("user_id"))
    .correlate(None)
)
INSERT_MEMBER = insert(ContainerMember).on_conflict_do_nothing()


@dataclass(frozen=True)
class ContainerAccess:
    container: Container
    member_ids: Sequence[UUID]


def require_membership(row: Any, *, container_id: UUID, user_id: UUID) -> Any:
    """Return the result `row` if its MEMBER_IDS hold the user, and otherwise raise not_found."""
    if row is None or user_id not in row.member_ids:
        raise ApiError(ErrorCode.NOT_FOUND, f"No container has the ID {container_id}.")
    return row


def lock_container(session: Session, container_id: UUID) -> None:
    """Check access afterwards: only a later statement sees a removal that the lock waited for."""
    session.connection().execute(LOCK_CONTAINER, {"container_id": container_id})


def get_access(
    session: Session, *, kind: ContainerKind, container_id: UUID, user_id: UUID
) -> ContainerAccess:
    row = session.exec(SELECT_ACCESS, params={"container_id": container_id, "kind": kind}).first()
    return ContainerAccess(*require_membership(row, container_id=container_id, user_id=user_id))


def lock_and_get_access(
    session: Session, *, kind: ContainerKind, container_id: UUID, user_id: UUID
) -> ContainerAccess:
    lock_container(session, container_id)
    return get_access(session, kind=kind, container_id=container_id, user_id=user_id)


def lock_containers(session: Session, container_ids: Collection[UUID]) -> Sequence[Container]:
    """Lock containers in ID order, which prevents deadlocks, and refresh their rows."""
    return session.exec(
        select(Container)
        .where(col(Container.id).in_(container_ids))
        .order_by(col(Container.id))
        .with_for_update()
        .execution_options(populate_existing=True)
    ).all()


def create_container(session: Session, container: Container, *, member_id: UUID) -> Container:
    session.add(container)
    session.flush()
    session.add(ContainerMember(container_id=container.id, user_id=member_id))
    return container


def create_default_containers(session: Session, *, user_id: UUID) -> None:
    for kind in ContainerKind:
        create_container(session, Container(kind=kind, user_id=user_id), member_id=user_id)


def get_default_container_id(session: Session, *, user_id: UUID, kind: ContainerKind) -> UUID:
    """Return the family's container while the user is in one, and otherwise the user's own."""
    parameters = {"user_id": user_id, "kind": kind}
    return session.exec(SELECT_DEFAULT_CONTAINER_ID, params=parameters).one()


def list_container_ids(session: Session, *, user_id: UUID) -> Sequence[UUID]:
    return session.exec(SELECT_USER_CONTAINER_IDS, params={"user_id": user_id}).all()


def list_peer_ids(session: Session, *, user_id: UUID) -> Sequence[UUID]:
    """Return everyone who shares a container with the user, the user included."""
    return list_member_ids(session, list_container_ids(session, user_id=user_id))


def list_member_ids(session: Session, container_ids: Collection[UUID]) -> Sequence[UUID]:
    return session.exec(
        select(ContainerMember.user_id)
        .where(col(ContainerMember.container_id).in_(container_ids))
        .distinct()
    ).all()


def add_member(session: Session, *, container_id: UUID, user_id: UUID) -> None:
    """Give the user access, unless they have it. The caller holds the container's row lock."""
    member = {"container_id": container_id, "user_id": user_id, "joined_at": get_current_time()}
    session.flush()
    session.connection().execute(INSERT_MEMBER, member)


def remove_member(session: Session, *, container_id: UUID, user_id: UUID) -> None:
    """End the user's access. The caller holds the container's row lock."""
    session.exec(delete(ContainerMember).filter_by(container_id=container_id, user_id=user_id))
