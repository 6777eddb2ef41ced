"""The result of recognition: proposed items that the user reviews before anything is saved."""

from datetime import date

from pydantic import Field

from ripely.catalog.vocabulary import Unit
from ripely.core.schemas import MAX_NAME_LENGTH, ResponseModel


class DraftItem(ResponseModel):
    name: str = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    food_id: str | None
    source_text: str
    quantity: float = Field(gt=0)
    unit: Unit
    confidence: float = Field(ge=0, le=1)


class RecognitionResult(ResponseModel):
    draft_items: list[DraftItem]
    skipped_lines: list[str] = Field(
        default_factory=list, description="Lines that were left out and that the user may add back."
    )
    purchase_date: date | None = None
