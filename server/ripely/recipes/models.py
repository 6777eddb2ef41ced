from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from ripely.core.clock import get_current_time
from ripely.core.tables import Table, create_enum_type


class RecipeRunState(StrEnum):
    """Only READY changes the suggestions and counts against the allowance."""

    PROCESSING = auto()
    READY = auto()
    EMPTY_PANTRY = auto()
    NO_MATCH = auto()
    NO_NEW_MATCH = auto()


class RecipeRow(Table, table=True):
    """A recipe that was suggested to one user.

    `id` is a library ID unless `generated_content` holds a recipe of the model server.
    `suggestion_index` is set while the recipe is one of the current suggestions.
    """

    __tablename__ = "recipes"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    id: str = Field(primary_key=True)
    generated_content: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    chosen_food_ids: list[str] = Field(default_factory=list, sa_type=JSONB)
    suggestion_index: int | None = None
    suggested_at: datetime = Field(default_factory=get_current_time)
    saved_at: datetime | None = None


class RecipeRunRow(Table, table=True):
    """A user's latest "Suggest" request. `today` is the date on their phone."""

    __tablename__ = "recipe_runs"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(default_factory=uuid4)
    state: RecipeRunState = Field(sa_type=create_enum_type(RecipeRunState))
    today: date
    created_at: datetime = Field(default_factory=get_current_time)


class FoodsToAvoidRow(Table, table=True):
    __tablename__ = "foods_to_avoid"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    allergens: list[str] = Field(default_factory=list, sa_type=JSONB)
    is_vegetarian: bool = False
    food_ids: list[str] = Field(default_factory=list, sa_type=JSONB)
