"""The built-in recipe library: one YAML file per recipe in `data/<cuisine>/`."""

from collections.abc import Mapping
from enum import StrEnum
from functools import cache
from pathlib import Path
from types import MappingProxyType

import yaml
from pydantic import BaseModel, ConfigDict, PositiveFloat, PositiveInt
from pydantic.dataclasses import dataclass

from ripely.catalog.vocabulary import Language

DATA_DIRECTORY = Path(__file__).parent / "data"


class Cuisine(StrEnum):
    JAPANESE = "japanese"
    CHINESE = "chinese"
    KOREAN = "korean"
    FRENCH = "french"
    EVERYDAY = "everyday"


class DishType(StrEnum):
    SOUP = "soup"
    STEW = "stew"
    STIR_FRY = "stir_fry"
    PAN_FRIED = "pan_fried"
    BAKED = "baked"
    STEAMED = "steamed"
    RICE = "rice"
    NOODLES = "noodles"
    EGGS = "eggs"
    SALAD = "salad"
    SANDWICH = "sandwich"
    SWEET = "sweet"


class RecipeUnit(StrEnum):
    GRAM = "g"
    MILLILITER = "ml"
    PIECE = "piece"
    SLICE = "slice"
    TEASPOON = "tsp"
    TABLESPOON = "tbsp"


MILLILITERS_PER_SPOON = {RecipeUnit.TEASPOON: 5, RecipeUnit.TABLESPOON: 15}


# Not a model: it is a cache key, and a dataclass hashes and compares faster.
@dataclass(frozen=True, config=ConfigDict(extra="forbid"))
class LibraryIngredient:
    """An amount of a catalog food.

    Each of `alternatives` replaces `food_id` at equal weight. An `optional` ingredient is a
    garnish, which no stored step names.
    """

    food_id: str
    quantity: PositiveFloat
    unit: RecipeUnit
    optional: bool = False
    alternatives: tuple[str, ...] = ()


class LibraryRecipe(BaseModel):
    """A recipe whose `titles` and `steps` are templates for `library_text.render_recipe_text`."""

    model_config = ConfigDict(frozen=True, extra="forbid")

    id: str
    cuisine: Cuisine
    dish_type: DishType
    picture: str
    minutes: PositiveInt
    servings: PositiveInt
    titles: Mapping[Language, str]
    ingredients: tuple[LibraryIngredient, ...]
    steps: Mapping[Language, tuple[str, ...]]


@cache
def load_library() -> Mapping[str, LibraryRecipe]:
    """Return every recipe by ID. The file stem is the ID and its directory is the cuisine."""
    recipes = [_read_recipe(path) for path in sorted(DATA_DIRECTORY.glob("*/*.yaml"))]
    return MappingProxyType({recipe.id: recipe for recipe in recipes})


def _read_recipe(path: Path) -> LibraryRecipe:
    fields = yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader)
    return LibraryRecipe.model_validate({"id": path.stem, "cuisine": path.parent.name, **fields})
