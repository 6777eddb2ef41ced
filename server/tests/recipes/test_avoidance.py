import pytest

from ripely.catalog.foods import load_foods
from ripely.recipes.avoidance import find_avoided_food_ids
from ripely.recipes.food_relations import ASSUMED_FOOD_IDS, DERIVED_FOOD_IDS, EQUIVALENT_FOOD_IDS


@pytest.mark.parametrize(
    ("avoidance", "food_id"),
    [
        ({"allergens": ["gluten"]}, "soy_sauce"),
        ({"allergens": ["soy"]}, "miso"),
        ({"allergens": ["fish"]}, "dashi"),
        ({"is_vegetarian": True}, "oyster_sauce"),
        ({"is_vegetarian": True}, "chicken_stock"),
        ({"food_ids": ["cilantro"]}, "cilantro"),
        ({"food_ids": ["egg"]}, "mayonnaise"),
        ({"food_ids": ["pork"]}, "bacon"),
        ({"food_ids": ["tomato"]}, "ketchup"),
        ({"food_ids": ["mushroom"]}, "shiitake_mushroom"),
        ({"food_ids": ["turkey"]}, "ground_turkey"),
        ({"food_ids": ["sardine"]}, "canned_sardine"),
        ({"food_ids": ["lentil"]}, "red_lentil"),
        ({"food_ids": ["oat"]}, "oat_milk"),
        ({"food_ids": ["soybean"]}, "tofu"),
        ({"food_ids": ["sesame_seed"]}, "chili_oil"),
        ({"food_ids": ["carrot"]}, "frozen_vegetable"),
        ({"food_ids": ["olive"]}, "olive_oil"),
        ({"food_ids": ["rice"]}, "rice_vinegar"),
        ({"food_ids": ["wine"]}, "wine_vinegar"),
        ({"food_ids": ["chili_pepper"]}, "curry_powder"),
        ({"food_ids": ["garlic"]}, "curry_roux"),
    ],
)
def test_avoidance_covers_varieties_and_compound_foods(avoidance, food_id):
    assert food_id in find_avoided_food_ids(**avoidance)


def test_food_with_a_similar_name_is_not_avoided():
    assert "peanut_butter" not in find_avoided_food_ids(food_ids=["butter"])


def test_nothing_is_avoided_by_default():
    assert find_avoided_food_ids() == frozenset()


def test_relations_name_catalog_foods():
    food_ids = {
        food_id
        for relation in (DERIVED_FOOD_IDS, EQUIVALENT_FOOD_IDS)
        for key, related_ids in relation.items()
        for food_id in (key, *related_ids)
    }

    assert (food_ids | ASSUMED_FOOD_IDS) - load_foods().keys() == set()
