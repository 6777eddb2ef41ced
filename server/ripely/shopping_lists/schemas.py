from uuid import UUID

from pydantic import Field

from ripely.catalog.vocabulary import Unit
from ripely.core.schemas import (
    MAX_QUANTITY,
    Identifier,
    Name,
    RequestModel,
    ResponseModel,
    Timestamp,
)
from ripely.sync.schemas import ItemInput


class ListItemInput(ItemInput):
    name: Name
    food_id: Identifier | None
    quantity: float | None = Field(gt=0, le=MAX_QUANTITY)
    unit: Unit | None
    checked: bool
    from_recipe_id: Identifier | None
    from_recipe_title: str | None = Field(max_length=200)


class ListItem(ResponseModel):
    id: UUID
    name: str
    food_id: str | None
    quantity: float | None
    unit: Unit | None
    checked: bool
    from_recipe_id: str | None
    from_recipe_title: str | None
    added_by: UUID | None
    updated_at: Timestamp


class ListItemRecord(ResponseModel):
    """A null item is a tombstone."""

    id: UUID
    revision: int
    item: ListItem | None


class ListItemPage(ResponseModel):
    records: list[ListItemRecord]
    cursor: int
    has_more: bool


class ListInput(RequestModel):
    name: Name


class ListMember(ResponseModel):
    uid: UUID
    display_name: str
    is_guest: bool
    joined_at: Timestamp
