"""The amounts of the foods that can serve as a recipe ingredient."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache, cached_property, lru_cache

from ripely.catalog.foods import Food, load_foods
from ripely.catalog.units import convert_quantity
from ripely.catalog.vocabulary import Category, Unit
from ripely.recipes.food_relations import ASSUMED_FOOD_IDS, EQUIVALENT_FOOD_IDS
from ripely.recipes.library import (
    MILLILITERS_PER_SPOON,
    LibraryIngredient,
    LibraryRecipe,
    RecipeUnit,
    load_library,
)

COUNT_UNITS = frozenset({RecipeUnit.PIECE, RecipeUnit.SLICE})
SEASONING_CATEGORIES = frozenset({Category.CONDIMENTS, Category.SPICES})


class InvalidIngredientError(ValueError):
    """An ingredient names no catalog food, or has a unit for which the food has no weight."""


# Comparing by identity makes portions cheap cache keys: `list_portions` creates each one once.
@dataclass(frozen=True, eq=False)
class Portion:
    """An amount of `food`. `text_food_id` is the food that the recipe's text names for it."""

    food: Food
    quantity: float
    unit: RecipeUnit
    grams: float
    text_food_id: str

    @cached_property
    def is_assumed(self) -> bool:
        return self.food.id in ASSUMED_FOOD_IDS

    @cached_property
    def is_seasoning(self) -> bool:
        return self.food.category in SEASONING_CATEGORIES or self.unit in MILLILITERS_PER_SPOON


@lru_cache(maxsize=4096)
def list_portions(ingredient: LibraryIngredient) -> tuple[Portion, ...]:
    """Return the listed food, its alternatives, then the equivalents of those.

    A garnish has no equivalents: it is served for its own taste.
    """
    listed_ids = (ingredient.food_id, *ingredient.alternatives)
    text_food_ids = {food_id: food_id for food_id in listed_ids}
    for food_id in () if ingredient.optional else listed_ids:
        for equivalent_id in EQUIVALENT_FOOD_IDS.get(food_id, ()):
            text_food_ids.setdefault(equivalent_id, food_id)
    return tuple(
        _create_portion(ingredient, _get_food(food_id), text_food_id)
        for food_id, text_food_id in text_food_ids.items()
    )


def find_usable_food_ids(recipes: Iterable[LibraryRecipe]) -> set[str]:
    """Return every food that can serve as an ingredient of `recipes`."""
    return {
        portion.food.id
        for recipe in recipes
        for ingredient in recipe.ingredients
        for portion in list_portions(ingredient)
    }


@cache
def find_library_food_ids() -> frozenset[str]:
    return frozenset(find_usable_food_ids(load_library().values()))


def _create_portion(ingredient: LibraryIngredient, food: Food, text_food_id: str) -> Portion:
    quantity, unit = ingredient.quantity, ingredient.unit
    if food.id != ingredient.food_id and unit in COUNT_UNITS:
        listed_grams = _convert_to_grams(quantity, unit, _get_food(ingredient.food_id))
        count = convert_quantity(listed_grams, Unit.G, Unit(unit), food)
        if count is not None and count >= 0.75:
            quantity = round(count)
        else:
            quantity, unit = listed_grams, RecipeUnit.GRAM
    return Portion(food, quantity, unit, _convert_to_grams(quantity, unit, food), text_food_id)


def _get_food(food_id: str) -> Food:
    food = load_foods().get(food_id)
    if food is None:
        raise InvalidIngredientError(f"food_id={food_id!r} is not in the catalog")
    return food


def _convert_to_grams(quantity: float, unit: RecipeUnit, food: Food) -> float:
    if unit in MILLILITERS_PER_SPOON:
        quantity, unit = quantity * MILLILITERS_PER_SPOON[unit], RecipeUnit.MILLILITER
    grams = convert_quantity(quantity, Unit(unit), Unit.G, food)
    if grams is None:
        raise InvalidIngredientError(f"food_id={food.id!r} has no weight for unit={unit}")
    return grams
