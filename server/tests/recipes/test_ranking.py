from ripely.recipes.adaptation import adapt_recipe
from ripely.recipes.ranking import select_best_recipe, select_suggestions
from ripely.recipes.steering import select_steering_rules
from tests.recipes.builders import build_context, build_ingredient, build_item, build_recipe

VEGETABLE_IDS = ["carrot", "potato", "cabbage", "spinach", "tomato", "eggplant", "zucchini"]


def build_dish(id, *food_ids, **fields):
    return build_recipe(*(build_ingredient(food_id, 200) for food_id in food_ids), id=id, **fields)


def suggest_ids(sources, context, **options):
    recipes = [adapt_recipe(source, context) for source in sources]
    return [recipe.source.id for recipe in select_suggestions(recipes, **options)]


def test_at_most_five_recipes_are_suggested():
    sources = [build_dish(food_id, food_id) for food_id in VEGETABLE_IDS]

    assert len(suggest_ids(sources, build_context(*map(build_item, VEGETABLE_IDS)))) == 5


def test_earliest_expiry_ranks_first():
    sources = [build_dish("carrot", "carrot"), build_dish("spinach", "spinach")]
    context = build_context(build_item("carrot", days_left=9), build_item("spinach", days_left=1))

    assert suggest_ids(sources, context) == ["spinach", "carrot"]


def test_fewest_purchases_rank_first():
    sources = [build_dish("one_missing", "carrot", "potato"), build_dish("complete", "carrot")]

    assert suggest_ids(sources, build_context(build_item("carrot"))) == ["complete", "one_missing"]


def test_missing_side_ingredient_ranks_before_a_missing_key_ingredient():
    sources = [build_dish("key", "salmon", "carrot"), build_dish("side", "carrot", "potato")]

    assert suggest_ids(sources, build_context(build_item("carrot"))) == ["side", "key"]


def test_recipe_that_uses_only_a_seasoning_from_the_pantry_is_not_suggested():
    sources = [build_dish("braised_potato", "potato", "soy_sauce")]

    assert suggest_ids(sources, build_context(build_item("soy_sauce"))) == []


def test_recipe_with_an_avoided_compound_food_is_not_suggested():
    sources = [build_dish("braised_potato", "potato", "soy_sauce"), build_dish("baked", "potato")]
    context = build_context(build_item("potato"), build_item("soy_sauce"), allergens=["gluten"])

    assert suggest_ids(sources, context) == ["baked"]


def test_different_dish_precedes_a_similar_one():
    sources = [
        build_dish("carrot_soup", "carrot", dish_type="soup"),
        build_dish("potato_soup", "potato", dish_type="soup"),
        build_dish("tomato_salad", "tomato", dish_type="salad"),
    ]

    ids = suggest_ids(sources, build_context(*map(build_item, VEGETABLE_IDS)))

    assert ids == ["carrot_soup", "tomato_salad", "potato_soup"]


def test_current_suggestions_only_fill_remaining_slots():
    sources = [build_dish(food_id, food_id) for food_id in VEGETABLE_IDS]
    context = build_context(*map(build_item, VEGETABLE_IDS))

    ids = suggest_ids(sources, context, current_ids=VEGETABLE_IDS[:5])

    assert ids[:2] == VEGETABLE_IDS[5:]


def test_recent_suggestion_ranks_after_an_unseen_one():
    sources = [build_dish("carrot", "carrot"), build_dish("potato", "potato")]
    context = build_context(build_item("carrot"), build_item("potato"))

    assert suggest_ids(sources, context, recent_ids=["carrot"]) == ["potato", "carrot"]


def test_raised_blood_sugar_ranks_fewer_carbohydrates_first():
    sources = [build_dish("rice", "rice"), build_dish("tofu", "tofu")]
    context = build_context(build_item("rice", days_left=1), build_item("tofu"))

    ids = suggest_ids(sources, context, steering_rules=select_steering_rules({"hba1c": 6.2}))

    assert ids == ["tofu", "rice"]


def test_best_recipe_is_a_meal_rather_than_a_sweet_dish():
    sources = [build_dish("sweet", "rice", dish_type="sweet"), build_dish("meal", "rice")]
    context = build_context(build_item("rice"))

    best_recipe = select_best_recipe(adapt_recipe(source, context) for source in sources)

    assert best_recipe.source.id == "meal"


def test_there_is_no_best_recipe_when_all_food_is_expired():
    context = build_context(build_item("carrot", days_left=-1))

    assert select_best_recipe([adapt_recipe(build_dish("carrot", "carrot"), context)]) is None
