from uuid import UUID

from ripely.core.schemas import RequestModel, ResponseModel, Timestamp
from ripely.invites.schemas import JoinRequest


class CreateFamilyRequest(RequestModel):
    merge_pantry: bool


class JoinFamilyRequest(JoinRequest):
    merge_pantry: bool


class FamilyMemberDetails(ResponseModel):
    uid: UUID
    display_name: str
    joined_at: Timestamp


class FamilyDetails(ResponseModel):
    """`members` starts with the owner. Only the owner receives `inviteCode`."""

    id: UUID
    owner_uid: UUID
    members: list[FamilyMemberDetails]
    free_slot_count: int
    invite_code: str | None
    read_only_until: Timestamp | None
