from uuid import UUID

from fastapi import APIRouter

from ripely.accounts.dependencies import SESSION_RECHECK, CurrentUser
from ripely.core.dependencies import AppResources, ClientAddress, DatabaseSession
from ripely.invites import service as invites
from ripely.invites.schemas import Invite, InviteMailRequest, JoinRequest
from ripely.shopping_lists import service
from ripely.shopping_lists.schemas import ListInput, ListMember
from ripely.sync.schemas import ContainerId, ContainerSummary

router = APIRouter(prefix="/lists", tags=["lists"], dependencies=[SESSION_RECHECK])


@router.post("", status_code=201)
def create_list(body: ListInput, user: CurrentUser, session: DatabaseSession) -> ContainerSummary:
    return service.create_list(session, user_id=user.id, name=body.name)


@router.post("/join")
def join_list(
    body: JoinRequest,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
    address: ClientAddress,
) -> ContainerSummary:
    invites.limit_join_attempts(resources.rate_limiter, user_id=user.id, address=address)
    return service.join_list(session, user_id=user.id, code=body.code)


@router.patch("/{containerId}")
def rename_list(
    list_id: ContainerId, body: ListInput, user: CurrentUser, session: DatabaseSession
) -> ContainerSummary:
    return service.rename_list(session, list_id=list_id, user_id=user.id, name=body.name)


@router.delete("/{containerId}", status_code=204)
def delete_list(list_id: ContainerId, user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_list(session, list_id=list_id, user_id=user.id)


@router.post("/{containerId}/invite")
def share_list(list_id: ContainerId, user: CurrentUser, session: DatabaseSession) -> Invite:
    """Return the list's code, creating it on the first call."""
    return Invite(code=service.get_or_create_code(session, list_id=list_id, user_id=user.id))


@router.post("/{containerId}/invite/regenerate")
def regenerate_list_code(
    list_id: ContainerId, user: CurrentUser, session: DatabaseSession
) -> Invite:
    return Invite(code=service.regenerate_code(session, list_id=list_id, user_id=user.id))


@router.post("/{containerId}/invite/email", status_code=204)
def send_list_invite(
    list_id: ContainerId,
    body: InviteMailRequest,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
) -> None:
    invites.send_invite_mail(
        session,
        resources.rate_limiter,
        sender=user,
        recipient=body.email,
        template_name="list_invite",
        code=service.get_or_create_code(session, list_id=list_id, user_id=user.id),
    )


@router.get("/{containerId}/members")
def get_list_members(
    list_id: ContainerId, user: CurrentUser, session: DatabaseSession
) -> list[ListMember]:
    return service.get_members(session, list_id=list_id, user_id=user.id)


@router.delete("/{containerId}/members/{uid}", status_code=204)
def remove_list_member(
    list_id: ContainerId, uid: UUID, user: CurrentUser, session: DatabaseSession
) -> None:
    """Remove a guest. A guest leaves by passing their own `uid`."""
    service.remove_guest(session, list_id=list_id, user_id=user.id, guest_id=uid)
