"""The food catalog, loaded from one YAML file per category."""

from collections.abc import Mapping
from functools import cache
from pathlib import Path
from types import MappingProxyType

import yaml
from pydantic import BaseModel, ConfigDict, NonNegativeFloat, PositiveFloat, PositiveInt

from ripely.catalog.vocabulary import Allergen, Category, Language, Location, Unit

DATA_DIRECTORY = Path(__file__).parent / "data"


class Nutrients(BaseModel):
    """Nutrients per 100 g. `source` names the row of the composition table."""

    model_config = ConfigDict(frozen=True, extra="forbid")

    kcal: NonNegativeFloat
    protein_g: NonNegativeFloat
    fat_g: NonNegativeFloat
    carbs_g: NonNegativeFloat
    salt_g: NonNegativeFloat
    source: str


class Food(BaseModel):
    """One catalog entry. docs/catalog.md describes each field."""

    model_config = ConfigDict(frozen=True, extra="forbid")

    id: str
    names: dict[Language, str]
    aliases: dict[Language, list[str]]
    category: Category
    picture: str
    unit: Unit
    location: Location
    shelf_life_days: dict[Location, PositiveInt]
    shelf_life_source: str
    grams_per_unit: dict[Unit, PositiveFloat]
    grams_per_ml: PositiveFloat
    allergens: list[Allergen]
    is_vegetarian: bool
    nutrients: Nutrients


@cache
def load_foods() -> Mapping[str, Food]:
    """Return every food by identifier, in category order and then file order."""
    foods = {food.id: food for category in Category for food in read_category_foods(category)}
    return MappingProxyType(foods)


def read_category_foods(category: Category) -> list[Food]:
    """Parse and validate the data file of `category`."""
    content = (DATA_DIRECTORY / f"{category}.yaml").read_bytes()
    entries = yaml.load(content, Loader=yaml.CSafeLoader)
    return [Food(category=category, **entry) for entry in entries]
