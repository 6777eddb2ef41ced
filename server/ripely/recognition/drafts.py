"""The result of recognition: proposed items that the user reviews before anything is saved."""

from datetime import date

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from ripely.catalog.vocabulary import Unit

MAX_NAME_LENGTH = 80

_MODEL_CONFIG = ConfigDict(
    alias_generator=to_camel,
    validate_by_name=True,
    serialize_by_alias=True,
    json_schema_serialization_defaults_required=True,
)


class DraftItem(BaseModel):
    model_config = _MODEL_CONFIG

    name: str = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    food_id: str | None
    source_text: str
    quantity: float = Field(gt=0)
    unit: Unit
    confidence: float = Field(ge=0, le=1)


class RecognitionResult(BaseModel):
    model_config = _MODEL_CONFIG

    draft_items: list[DraftItem]
    skipped_lines: list[str] = Field(
        default_factory=list, description="Lines that were left out and that the user may add back."
    )
    purchase_date: date | None = None
