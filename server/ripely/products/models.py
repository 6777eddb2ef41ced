from sqlalchemy import CheckConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from ripely.catalog.vocabulary import Unit
from ripely.core.tables import Table, create_enum_type


class ProductRow(Table, table=True):
    __tablename__ = "products"
    __table_args__ = (CheckConstraint("quantity > 0", name="quantity"),)

    # The GTIN, as `normalize_gtin` writes it.
    barcode: str = Field(primary_key=True)
    name: str
    names_by_language: dict[str, str] = Field(default_factory=dict, sa_type=JSONB)
    brand: str | None = None
    # English category names, most specific first.
    categories: list[str] = Field(default_factory=list, sa_type=JSONB)
    quantity: float = 1
    unit: Unit = Field(default=Unit.PACK, sa_type=create_enum_type(Unit))
