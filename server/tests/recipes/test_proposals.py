import pytest

from ripely.recipes.adaptation import adapt_recipe
from ripely.recipes.proposals import propose_deductions, propose_purchases
from tests.recipes.builders import build_context, build_ingredient, build_item, build_recipe


def list_deductions(ingredient, items, servings=2):
    recipe = adapt_recipe(build_recipe(ingredient), build_context(*items))
    return [(entry.item, entry.quantity) for entry in propose_deductions(recipe, servings)]


def list_purchases(ingredient, items, servings=2):
    recipe = adapt_recipe(build_recipe(ingredient), build_context(*items))
    return [(entry.quantity, entry.unit) for entry in propose_purchases(recipe, servings)]


@pytest.mark.parametrize(
    ("ingredient", "item", "expected_quantity"),
    [
        (build_ingredient("potato", 500), build_item("potato", 2.5, "kg"), 0.5),
        (build_ingredient("milk", 250, "ml"), build_item("milk", 1, "l"), 0.25),
        (build_ingredient("soy_sauce", 2, "tbsp"), build_item("soy_sauce", 500, "ml"), 30),
        (build_ingredient("egg", 3, "piece"), build_item("egg", 10, "piece"), 3),
        (build_ingredient("egg", 3, "piece"), build_item("egg", 2, "piece"), 2),
        (build_ingredient("egg", 3, "piece"), build_item("egg", 1, "loaf"), None),
    ],
)
def test_deduction_is_in_the_unit_of_the_item(ingredient, item, expected_quantity):
    assert list_deductions(ingredient, [item]) == [(item, expected_quantity)]


def test_deductions_take_the_earliest_expiry_first():
    undated = build_item("potato", 500)
    later = build_item("potato", 500, days_left=9)
    sooner = build_item("potato", 200, days_left=1)
    expired = build_item("potato", 500, days_left=-1)

    deductions = list_deductions(build_ingredient("potato", 300), [undated, later, sooner, expired])

    assert deductions == [(sooner, 200), (later, 100)]


def test_deductions_scale_with_servings():
    item = build_item("egg", 10, "piece")

    assert list_deductions(build_ingredient("egg", 2, "piece"), [item], servings=5) == [(item, 5)]


def test_assumed_food_is_not_deducted():
    assert list_deductions(build_ingredient("salt", 1, "tsp"), [build_item("salt")]) == []


@pytest.mark.parametrize(
    ("ingredient", "items", "expected"),
    [
        (build_ingredient("egg", 3, "piece"), [], (3, "piece")),
        (build_ingredient("egg", 3, "piece"), [build_item("egg", 1, "piece")], (2, "piece")),
        (build_ingredient("onion", 0.5, "piece"), [], (1, "piece")),
        (build_ingredient("potato", 500), [build_item("potato", 0.125, "kg")], (380, "g")),
        (build_ingredient("soy_sauce", 2, "tbsp"), [], (None, None)),
    ],
)
def test_purchase_is_the_shortfall_rounded_up(ingredient, items, expected):
    assert list_purchases(ingredient, items) == [expected]


def test_stocked_ingredient_is_not_purchased():
    assert list_purchases(build_ingredient("potato", 500), [build_item("potato", 500)]) == []


def test_more_servings_make_a_stocked_ingredient_a_purchase():
    purchases = list_purchases(build_ingredient("potato", 500), [build_item("potato", 500)], 4)

    assert purchases == [(500, "g")]
