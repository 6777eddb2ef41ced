"""Expands a user's "Foods to avoid" into the catalog foods that it excludes."""

from collections.abc import Collection

from ripely.catalog.foods import load_foods
from ripely.catalog.vocabulary import Allergen
from ripely.recipes.food_relations import ALLERGENS_BY_FOOD_ID, DERIVED_FOOD_IDS


def find_avoided_food_ids(
    *,
    allergens: Collection[Allergen] = (),
    is_vegetarian: bool = False,
    food_ids: Collection[str] = (),
) -> frozenset[str]:
    """Return the ID of every food that a suggestion must not contain."""
    all_allergens = {
        *allergens,
        *(allergen for food_id, allergen in ALLERGENS_BY_FOOD_ID.items() if food_id in food_ids),
    }
    derived_food_ids = {
        derived_id for food_id in food_ids for derived_id in DERIVED_FOOD_IDS.get(food_id, ())
    }
    tagged_food_ids = {
        food.id
        for food in load_foods().values()
        if all_allergens.intersection(food.allergens) or (is_vegetarian and not food.is_vegetarian)
    }
    return frozenset({*food_ids, *derived_food_ids, *tagged_food_ids})
