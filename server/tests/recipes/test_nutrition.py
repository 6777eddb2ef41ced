import pytest

from ripely.catalog.foods import load_foods
from ripely.recipes.adaptation import adapt_recipe
from ripely.recipes.library import load_library
from ripely.recipes.nutrition import compute_nutrition, find_implausible_nutrients
from ripely.recipes.portions import list_portions
from tests.recipes.builders import build_context, build_ingredient, build_item, build_recipe


def test_nutrition_is_per_serving():
    source = build_recipe(build_ingredient("rice", 400), servings=4)

    nutrition = adapt_recipe(source, build_context()).nutrition

    assert nutrition.kcal == round(load_foods()["rice"].nutrients.kcal)


def test_spoon_is_weighed_with_the_density_of_its_food():
    source = build_recipe(build_ingredient("salt", 1, "tsp"), servings=1)

    nutrition = adapt_recipe(source, build_context()).nutrition

    assert nutrition.salt_g == pytest.approx(6, abs=0.3)


def test_nutrition_follows_the_chosen_alternative():
    source = build_recipe(build_ingredient("pork_belly", 200, alternatives=("tofu",)))

    nutrition = adapt_recipe(source, build_context(build_item("tofu"))).nutrition

    assert nutrition.kcal == round(load_foods()["tofu"].nutrients.kcal)


@pytest.mark.parametrize("recipe", load_library().values(), ids=load_library().keys())
def test_library_recipe_has_plausible_nutrition_with_every_alternative(recipe):
    options = [list_portions(ingredient) for ingredient in recipe.ingredients]
    listed = [portions[0] for portions in options]

    implausible_nutrients = {
        (portion.food.id, name)
        for index, portions in enumerate(options)
        for portion in portions
        for name in find_implausible_nutrients(
            compute_nutrition([*listed[:index], portion, *listed[index + 1 :]], recipe.servings)
        )
    }

    assert implausible_nutrients == set()
