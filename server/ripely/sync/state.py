"""The summary with which every sync starts."""

from uuid import UUID

from sqlmodel import Session, col, select

from ripely.accounts.models import User
from ripely.accounts.service import build_profile
from ripely.catalog.service import load_catalog
from ripely.families.lapse import FAMILY_PLAN_EXPIRY, get_read_only_deadline
from ripely.families.models import Family
from ripely.subscriptions.entitlements import get_plan
from ripely.sync.containers import SELECT_USER_CONTAINER_IDS
from ripely.sync.models import Container, ContainerKind, ContainerMember
from ripely.sync.schemas import ContainerSummary, Member, OwnerType, SyncState

SELECT_CONTAINER_MEMBERS = (
    select(Container, FAMILY_PLAN_EXPIRY, col(User.id), col(User.display_name))
    .select_from(Container)
    .join(ContainerMember, col(ContainerMember.container_id) == Container.id)
    .join(User, col(User.id) == ContainerMember.user_id)
    .outerjoin(Family, col(Family.id) == Container.family_id)
    .where(col(Container.id).in_(SELECT_USER_CONTAINER_IDS))
    .order_by(col(Container.created_at), col(ContainerMember.joined_at))
)


def list_container_summaries(session: Session, *, user_id: UUID) -> list[ContainerSummary]:
    rows = session.exec(SELECT_CONTAINER_MEMBERS, params={"user_id": user_id})
    summaries: dict[UUID, ContainerSummary] = {}
    for container, plan_expires_at, member_id, display_name in rows:
        if container.id not in summaries:
            summaries[container.id] = ContainerSummary(
                id=container.id,
                kind=container.kind,
                name=container.name,
                owner_type=OwnerType.FAMILY if container.family_id else OwnerType.USER,
                owner_id=container.owner_id,
                revision=container.revision,
                read_only_until=get_read_only_deadline(plan_expires_at),
                members=[],
            )
        summaries[container.id].members.append(Member(uid=member_id, display_name=display_name))
    return list(summaries.values())


def get_sync_state(session: Session, user: User) -> SyncState:
    plan = get_plan(session, user_id=user.id)
    containers = list_container_summaries(session, user_id=user.id)
    # A family's containers replace the user's own as defaults. The own ones are the fallback
    # if the user left the family between the two statements.
    default_ids = {
        container.kind: container.id
        for owner_id in (user.id, plan.family_id)
        for container in containers
        if container.owner_id == owner_id and container.name is None
    }
    return SyncState(
        profile=build_profile(user, plan),
        entitlements=plan.entitlements,
        containers=containers,
        pantry_id=default_ids[ContainerKind.PANTRY],
        default_list_id=default_ids[ContainerKind.LIST],
        catalog_version=load_catalog().version,
    )
