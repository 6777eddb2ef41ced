from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field

from ripely.catalog.vocabulary import Unit
from ripely.core.tables import create_enum_type
from ripely.sync.models import SyncedRow


class ListItemRow(SyncedRow, table=True):
    __tablename__ = "list_items"
    __table_args__ = (
        Index(None, "container_id", "revision"),
        CheckConstraint("char_length(name) BETWEEN 1 AND 80", name="name_length"),
        CheckConstraint("quantity > 0", name="quantity"),
    )

    name: str
    food_id: str | None
    quantity: float | None
    unit: Unit | None = Field(sa_type=create_enum_type(Unit))
    checked: bool
    from_recipe_id: str | None
    from_recipe_title: str | None
