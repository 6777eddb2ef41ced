"""The part of the catalog that the app caches."""

from pydantic import Field

from ripely.catalog.vocabulary import Allergen, Category, Location, Unit
from ripely.core.schemas import ResponseModel


class FoodNames(ResponseModel):
    ja: str
    en: str
    zh: str
    fr: str
    ko: str


class FoodAliases(ResponseModel):
    ja: list[str] = Field(default=[])
    en: list[str] = Field(default=[])
    zh: list[str] = Field(default=[])
    fr: list[str] = Field(default=[])
    ko: list[str] = Field(default=[])


class ShelfLifeDays(ResponseModel):
    """Null where the food is not sensibly stored."""

    fridge: int | None = None
    freezer: int | None = None
    pantry: int | None = None
    other: int | None = None


class CatalogFood(ResponseModel):
    id: str
    names: FoodNames
    aliases: FoodAliases
    category: Category
    picture: str
    unit: Unit
    location: Location
    shelf_life_days: ShelfLifeDays
    allergens: list[Allergen]


class Catalog(ResponseModel):
    version: str
    foods: list[CatalogFood]
