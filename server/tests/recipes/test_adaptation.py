import pytest

from ripely.catalog.vocabulary import Language
from ripely.recipes.adaptation import adapt_recipe
from tests.recipes.builders import build_context, build_ingredient, build_item, build_recipe

GREENS = build_recipe(build_ingredient("spinach", 200, alternatives=("komatsuna", "bok_choy")))
OMELETTE = build_recipe(build_ingredient("egg", 4, "piece"))


def get_food_ids(ingredients):
    return [ingredient.portion.food.id for ingredient in ingredients]


@pytest.mark.parametrize(
    ("items", "is_missing"),
    [
        pytest.param([build_item("egg", 4, "piece")], False, id="exact amount"),
        pytest.param([build_item("egg", 3, "piece")], True, id="too few"),
        pytest.param([build_item("egg", 2, "piece")] * 2, False, id="two items add up"),
        pytest.param([build_item("egg", 0.5, "kg")], False, id="other unit"),
        pytest.param([build_item("egg", 1, "loaf")], False, id="unit without a weight"),
        pytest.param([build_item("egg", 6, "piece", days_left=0)], False, id="expires today"),
        pytest.param([build_item("egg", 6, "piece", days_left=-1)], True, id="expired"),
        pytest.param([build_item(None, 6, "piece", name="EGGS")], False, id="typed name"),
        pytest.param([build_item(None, 6, "piece", name="Egg cups")], True, id="similar name"),
    ],
)
def test_have_and_missing_count_usable_amounts(items, is_missing):
    recipe = adapt_recipe(OMELETTE, build_context(*items))

    assert bool(recipe.missing_ingredients) == is_missing


def test_slightly_short_weight_is_sufficient():
    recipe = adapt_recipe(GREENS, build_context(build_item("spinach", 185)))

    assert recipe.missing_ingredients == []


def test_stocked_servings_follow_the_amount_held():
    recipe = adapt_recipe(OMELETTE, build_context(build_item("egg", 10, "piece")))

    assert recipe.ingredients[0].stocked_servings == 5


def test_only_water_salt_pepper_and_oil_are_assumed():
    food_ids = ["water", "salt", "black_pepper", "vegetable_oil", "sugar", "soy_sauce"]
    source = build_recipe(*(build_ingredient(food_id, 1, "tsp") for food_id in food_ids))

    recipe = adapt_recipe(source, build_context())

    assert get_food_ids(recipe.missing_ingredients) == ["sugar", "soy_sauce"]


@pytest.mark.parametrize(
    ("items", "expected_food_id"),
    [
        pytest.param([], "spinach", id="listed food by default"),
        pytest.param([build_item("bok_choy")], "bok_choy", id="stocked alternative"),
        pytest.param([build_item("komatsuna"), build_item("spinach")], "spinach", id="tie"),
        pytest.param(
            [build_item("spinach", days_left=3), build_item("komatsuna", days_left=1)],
            "komatsuna",
            id="earliest expiry",
        ),
        pytest.param(
            [build_item("spinach", 20, days_left=0), build_item("komatsuna")],
            "komatsuna",
            id="sufficient amount",
        ),
    ],
)
def test_alternative_is_chosen_from_the_pantry(items, expected_food_id):
    recipe = adapt_recipe(GREENS, build_context(*items))

    assert get_food_ids(recipe.ingredients) == [expected_food_id]


def test_earlier_choice_is_kept_after_the_pantry_runs_out():
    recipe = adapt_recipe(GREENS, build_context(), preferred_food_ids=["bok_choy"])

    assert get_food_ids(recipe.ingredients) == ["bok_choy"]


def test_avoided_alternative_is_not_chosen_although_stocked():
    context = build_context(build_item("spinach"), food_ids=["spinach"])

    recipe = adapt_recipe(GREENS, context)

    assert get_food_ids(recipe.ingredients) == ["komatsuna"]


def test_equivalent_food_satisfies_an_ingredient():
    source = build_recipe(build_ingredient("milk", 200, "ml"))

    recipe = adapt_recipe(source, build_context(build_item("low_fat_milk", 1, "l")))

    assert recipe.missing_ingredients == []


def test_equivalent_does_not_replace_an_avoided_food_that_the_steps_name():
    source = build_recipe(build_ingredient("butter", 20))

    recipe = adapt_recipe(source, build_context(build_item("margarine"), food_ids=["butter"]))

    assert recipe.has_avoided_food


def test_one_item_does_not_satisfy_two_ingredients():
    source = build_recipe(build_ingredient("ground_beef"), build_ingredient("ground_pork"))

    recipe = adapt_recipe(source, build_context(build_item("ground_meat", 100)))

    assert get_food_ids(recipe.missing_ingredients) == ["ground_pork"]


@pytest.mark.parametrize(
    ("context", "expected_food_ids"),
    [
        pytest.param(build_context(build_item("peanut")), ["rice", "peanut"], id="stocked"),
        pytest.param(build_context(), ["rice"], id="missing"),
        pytest.param(
            build_context(build_item("peanut"), allergens=["peanut"]), ["rice"], id="avoided"
        ),
    ],
)
def test_garnish_is_kept_only_when_usable(context, expected_food_ids):
    source = build_recipe(build_ingredient("rice"), build_ingredient("peanut", 10, optional=True))

    assert get_food_ids(adapt_recipe(source, context).ingredients) == expected_food_ids


def test_text_falls_back_to_the_only_language_of_a_recipe():
    text = adapt_recipe(OMELETTE, build_context()).render_text(Language.JA)

    assert text.title == "Test recipe"
