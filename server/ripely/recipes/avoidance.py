"""Expands a user's "Foods to avoid" into the catalog foods that it excludes."""

from collections.abc import Collection
from functools import lru_cache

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
    tagged_food_ids = _find_tagged_food_ids(frozenset(all_allergens), is_vegetarian)
    return tagged_food_ids.union(food_ids, derived_food_ids)


@lru_cache(maxsize=256)
def _find_tagged_food_ids(allergens: frozenset[Allergen], is_vegetarian: bool) -> frozenset[str]:
    return frozenset(
        food.id
        for food in load_foods().values()
        if allergens.intersection(food.allergens) or (is_vegetarian and not food.is_vegetarian)
    )
