from datetime import date
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from ripely.catalog.vocabulary import Location, Unit
from ripely.core.tables import create_enum_type
from ripely.sync.models import SyncedRow


class ItemSource(StrEnum):
    MANUAL = auto()
    RECEIPT = auto()
    FRIDGE = auto()
    BARCODE = auto()
    VOICE = auto()


class ItemStatus(StrEnum):
    ACTIVE = auto()
    USED = auto()
    DISCARDED = auto()


class PantryItemRow(SyncedRow, table=True):
    __tablename__ = "pantry_items"
    __table_args__ = (
        Index(None, "container_id", "revision"),
        Index(None, "container_id", "barcode", postgresql_where=text("barcode IS NOT NULL")),
        CheckConstraint("char_length(name) BETWEEN 1 AND 80", name="name_length"),
        CheckConstraint("quantity > 0 OR (quantity = 0 AND status <> 'active')", name="quantity"),
    )

    name: str
    food_id: str | None
    quantity: float
    unit: Unit = Field(sa_type=create_enum_type(Unit))
    location: Location = Field(sa_type=create_enum_type(Location))
    expiry_date: date | None
    is_expiry_estimated: bool
    purchase_date: date
    archive_date: date | None
    barcode: str | None
    source: ItemSource = Field(sa_type=create_enum_type(ItemSource))
    status: ItemStatus = Field(sa_type=create_enum_type(ItemStatus))
