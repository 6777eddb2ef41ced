from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

from ripely.accounts.schemas import Profile
from ripely.core.schemas import RequestModel, ResponseModel, Timestamp, TimestampInput
from ripely.subscriptions.schemas import Entitlements
from ripely.sync.models import ContainerKind

MAX_SAFE_JAVASCRIPT_INTEGER = 2**53 - 1

ContainerId = Annotated[UUID, Path(alias="containerId")]
ItemId = Annotated[UUID, Path(alias="itemId")]
Cursor = Annotated[int, Query(ge=0, le=MAX_SAFE_JAVASCRIPT_INTEGER)]
DeletionTime = Annotated[
    TimestampInput | None,
    Query(
        alias="updatedAt",
        description="When the user deleted the item. A read-only family accepts earlier deletes.",
    ),
]


class OwnerType(StrEnum):
    USER = auto()
    FAMILY = auto()


class ItemInput(RequestModel):
    updated_at: TimestampInput


class Member(ResponseModel):
    uid: UUID
    display_name: str


class ContainerSummary(ResponseModel):
    id: UUID
    kind: ContainerKind
    name: str | None
    owner_type: OwnerType
    owner_id: UUID
    revision: int
    read_only_until: Timestamp | None
    members: list[Member]


class SyncState(ResponseModel):
    profile: Profile
    entitlements: Entitlements
    containers: list[ContainerSummary]
    pantry_id: UUID
    default_list_id: UUID
    catalog_version: str
