from datetime import date
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from ripely.catalog.vocabulary import Location, Unit
from ripely.core.schemas import MAX_QUANTITY, Identifier, Name, ResponseModel, Timestamp
from ripely.pantries.models import ItemSource, ItemStatus
from ripely.sync.schemas import ItemInput


class PantryItemInput(ItemInput):
    name: Name
    food_id: Identifier | None
    status: ItemStatus
    quantity: float = Field(ge=0, le=MAX_QUANTITY)
    unit: Unit
    location: Location
    expiry_date: date | None
    is_expiry_estimated: bool
    purchase_date: date
    archive_date: date | None
    barcode: Identifier | None
    source: ItemSource

    @field_validator("quantity")
    @classmethod
    def require_quantity_while_active(cls, quantity: float, info: ValidationInfo) -> float:
        if quantity == 0 and info.data.get("status") is ItemStatus.ACTIVE:
            raise ValueError("quantity must be greater than 0 while status is active")
        return quantity


class PantryItem(ResponseModel):
    id: UUID
    name: str
    food_id: str | None
    status: ItemStatus
    quantity: float
    unit: Unit
    location: Location
    expiry_date: date | None
    is_expiry_estimated: bool
    purchase_date: date
    archive_date: date | None
    barcode: str | None
    source: ItemSource
    added_by: UUID | None
    updated_at: Timestamp


class PantryItemRecord(ResponseModel):
    """A null item is a tombstone."""

    id: UUID
    revision: int
    item: PantryItem | None


class PantryItemPage(ResponseModel):
    records: list[PantryItemRecord]
    cursor: int
    has_more: bool
