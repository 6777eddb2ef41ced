from uuid import UUID

from fastapi import APIRouter

from ripely.accounts.dependencies import SESSION_RECHECK, CurrentUser
from ripely.core.dependencies import AppResources, ClientAddress, DatabaseSession
from ripely.families import service
from ripely.families.schemas import CreateFamilyRequest, FamilyDetails, JoinFamilyRequest
from ripely.invites import service as invites
from ripely.invites.schemas import Invite, InviteMailRequest

router = APIRouter(prefix="/family", tags=["family"], dependencies=[SESSION_RECHECK])


@router.get("")
def get_family(user: CurrentUser, session: DatabaseSession) -> FamilyDetails:
    return service.get_family(session, user_id=user.id)


@router.post("", status_code=201)
def create_family(
    body: CreateFamilyRequest, user: CurrentUser, session: DatabaseSession
) -> FamilyDetails:
    return service.create_family(session, user_id=user.id, merge_pantry=body.merge_pantry)


@router.delete("", status_code=204)
def end_family(user: CurrentUser, session: DatabaseSession) -> None:
    """End the family. Its owner keeps a copy of the shared items."""
    service.end_family(session, user_id=user.id)


@router.post("/join")
def join_family(
    body: JoinFamilyRequest,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
    address: ClientAddress,
) -> FamilyDetails:
    invites.limit_join_attempts(resources.rate_limiter, user_id=user.id, address=address)
    return service.join_family(
        session, user_id=user.id, code=body.code, merge_pantry=body.merge_pantry
    )


@router.post("/invite/regenerate")
def regenerate_family_code(user: CurrentUser, session: DatabaseSession) -> Invite:
    return Invite(code=service.regenerate_code(session, user_id=user.id))


@router.post("/invite/email", status_code=204)
def send_family_invite(
    body: InviteMailRequest, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> None:
    invites.send_invite_mail(
        session,
        resources.rate_limiter,
        sender=user,
        recipient=body.email,
        template_name="family_invite",
        code=service.lock_owned_family(session, user.id).invite_code,
    )


@router.delete("/members/{uid}", status_code=204)
def remove_family_member(uid: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """Remove a member. A member leaves by passing their own `uid`."""
    service.remove_member(session, user_id=user.id, member_id=uid)
