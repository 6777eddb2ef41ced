from datetime import date
from enum import StrEnum, auto

from ripely.catalog.vocabulary import Location, Unit
from ripely.core.schemas import ResponseModel


class BarcodeContents(ResponseModel):
    """What a code says by itself. Only GS1 codes carry a weight or a date."""

    barcode: str
    quantity: float | None = None
    unit: Unit | None = None
    expiry_date: date | None = None


class ProductSource(StrEnum):
    PANTRY = auto()
    OPEN_FOOD_FACTS = auto()


class Product(ResponseModel):
    """`expiryDate` is the one in the code. Without it, the app estimates one from `foodId`."""

    barcode: str
    name: str
    brand: str | None
    food_id: str | None
    quantity: float
    unit: Unit
    location: Location | None
    expiry_date: date | None
    source: ProductSource
