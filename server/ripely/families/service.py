from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from ripely.accounts.locks import lock_user, lock_user_if_exists
from ripely.accounts.models import User
from ripely.core.clock import get_current_time
from ripely.core.errors import ApiError, ErrorCode
from ripely.families import shared_data
from ripely.families.lapse import FAMILY_PLAN_EXPIRY, GRACE_PERIOD, get_read_only_deadline
from ripely.families.models import Family, FamilyMember
from ripely.families.schemas import FamilyDetails, FamilyMemberDetails
from ripely.invites import service as invites
from ripely.subscriptions.entitlements import get_plan
from ripely.subscriptions.models import Tier
from ripely.sync.models import Container, ContainerKind

# The owner and five others.
MAX_FAMILY_SIZE = 6

SELECT_PLAN_EXPIRY = (
    select(FAMILY_PLAN_EXPIRY).select_from(Family).where(Family.id == bindparam("family_id"))
)
SELECT_MEMBERS = (
    select(User.id, User.display_name, FamilyMember.joined_at)
    .join(FamilyMember)
    .where(FamilyMember.family_id == bindparam("family_id"))
    .order_by(col(FamilyMember.joined_at))
)


def select_family_of(user_id: UUID) -> SelectOfScalar[Family]:
    return select(Family).join(FamilyMember).where(FamilyMember.user_id == user_id)


def require_family(family: Family | None) -> Family:
    if family is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The user is in no family.")
    return family


def lock_family_of(session: Session, user_id: UUID) -> Family | None:
    return session.exec(select_family_of(user_id).with_for_update(of=Family)).first()


def lock_owned_family(session: Session, user_id: UUID) -> Family:
    family = require_family(lock_family_of(session, user_id))
    if family.owner_id != user_id:
        raise ApiError(ErrorCode.FORBIDDEN, f"User {user_id} is not the family's owner.")
    return family


def get_plan_expiry(session: Session, family: Family) -> datetime:
    return session.exec(SELECT_PLAN_EXPIRY, params={"family_id": family.id}).one()


def list_members(session: Session, family: Family) -> list[FamilyMemberDetails]:
    rows = session.exec(SELECT_MEMBERS, params={"family_id": family.id})
    return [
        FamilyMemberDetails(uid=uid, display_name=display_name, joined_at=joined_at)
        for uid, display_name, joined_at in rows
    ]


def describe_family(session: Session, family: Family, *, user_id: UUID) -> FamilyDetails:
    members = list_members(session, family)
    return FamilyDetails(
        id=family.id,
        owner_uid=family.owner_id,
        members=members,
        free_slot_count=MAX_FAMILY_SIZE - len(members),
        invite_code=family.invite_code if family.owner_id == user_id else None,
        read_only_until=get_read_only_deadline(get_plan_expiry(session, family)),
    )


def get_family(session: Session, *, user_id: UUID) -> FamilyDetails:
    family = require_family(session.exec(select_family_of(user_id)).first())
    return describe_family(session, family, user_id=user_id)


def create_family(session: Session, *, user_id: UUID, merge_pantry: bool) -> FamilyDetails:
    lock_user(session, user_id)
    plan = get_plan(session, user_id=user_id)
    if plan.family_id is not None:
        raise ApiError(ErrorCode.ALREADY_IN_FAMILY, "The user is already in a family.")
    if plan.tier is not Tier.FAMILY:
        raise ApiError(ErrorCode.FAMILY_PLAN_REQUIRED, "Creating a family needs a Family plan.")

    family = Family(owner_id=user_id, invite_code=invites.generate_code(session, Family))
    session.add(family)
    session.flush()
    session.add_all(Container(kind=kind, family_id=family.id) for kind in ContainerKind)
    shared_data.add_member(session, family, user_id=user_id, merge_pantry=merge_pantry)
    return describe_family(session, family, user_id=user_id)


def join_family(session: Session, *, user_id: UUID, code: str, merge_pantry: bool) -> FamilyDetails:
    """Add the user. Joining the family that they are in changes nothing."""
    lock_user(session, user_id)
    # The family's row lock lets exactly one of several simultaneous joins take the last slot.
    family = session.exec(
        select(Family).where(Family.invite_code == invites.normalize_code(code)).with_for_update()
    ).first()
    if family is None:
        raise invites.create_code_not_found_error()

    details = describe_family(session, family, user_id=user_id)
    if any(member.uid == user_id for member in details.members):
        return details
    if session.get(FamilyMember, user_id) is not None:
        raise ApiError(ErrorCode.ALREADY_IN_FAMILY, "The user is already in another family.")
    if details.read_only_until is not None:
        raise ApiError(ErrorCode.FAMILY_INACTIVE, "The owner's Family plan has lapsed.")
    if details.free_slot_count == 0:
        raise ApiError(ErrorCode.FAMILY_FULL, f"A family has at most {MAX_FAMILY_SIZE} members.")

    shared_data.add_member(session, family, user_id=user_id, merge_pantry=merge_pantry)
    return describe_family(session, family, user_id=user_id)


def regenerate_code(session: Session, *, user_id: UUID) -> str:
    family = lock_owned_family(session, user_id)
    family.invite_code = invites.generate_code(session, Family)
    return family.invite_code


def remove_member(session: Session, *, user_id: UUID, member_id: UUID) -> None:
    """Let a member leave, or let the owner remove one, which also replaces the codes."""
    is_leaving = member_id == user_id
    if is_leaving:
        family = require_family(lock_family_of(session, user_id))
    else:
        family = lock_owned_family(session, user_id)
    member = session.get(FamilyMember, member_id)
    if member is None or member.family_id != family.id:
        raise ApiError(ErrorCode.NOT_FOUND, f"User {member_id} is not in the family.")
    if member_id == family.owner_id:
        raise ApiError(ErrorCode.FORBIDDEN, "The owner cannot leave; end the family instead.")
    shared_data.remove_member(session, family, member, replace_codes=not is_leaving)


def end_family(session: Session, *, user_id: UUID) -> None:
    family = lock_owned_family(session, user_id)
    shared_data.dissolve_family(session, family, recipient_ids=[user_id])


def list_overdue_owner_ids(session: Session) -> Sequence[UUID]:
    """Return the owners whose families are past the grace period."""
    cutoff_time = get_current_time() - GRACE_PERIOD
    return session.exec(select(Family.owner_id).where(cutoff_time >= FAMILY_PLAN_EXPIRY)).all()


def end_family_if_overdue(session: Session, *, owner_id: UUID) -> None:
    # A renewal takes the owner's lock too, so it either comes first and is seen, or comes after.
    lock_user_if_exists(session, owner_id)
    family = lock_family_of(session, owner_id)
    if family is None or family.owner_id != owner_id:
        return
    if get_plan_expiry(session, family) + GRACE_PERIOD <= get_current_time():
        shared_data.dissolve_family(session, family, recipient_ids=[owner_id])
