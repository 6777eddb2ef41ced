import re
from collections import Counter
from pathlib import Path

import pytest

from ripely.catalog.foods import load_foods
from ripely.catalog.units import convert_quantity
from ripely.catalog.vocabulary import Language, Unit
from ripely.recipes.library import DATA_DIRECTORY, MILLILITERS_PER_SPOON, Cuisine, load_library
from ripely.recipes.library_text import PLACEHOLDER_PATTERN, load_terms, render_recipe_text

PICTURE_DIRECTORY = Path(__file__).parents[3] / "assets" / "pictures"
AMOUNT_PATTERN = re.compile(r"\d ?(g|kg|ml|tsp|tbsp|cups?)\b")
# English words for the foods that a step names directly, without a placeholder.
STAPLE_PATTERNS = {
    "salt": re.compile(r"\bsalt\b"),
    "black_pepper": re.compile(r"\bblack pepper\b"),
}

for_each_recipe = pytest.mark.parametrize("recipe", load_library().values(), ids=load_library())


def list_food_ids(recipe):
    return [
        food_id
        for ingredient in recipe.ingredients
        for food_id in (ingredient.food_id, *ingredient.alternatives)
    ]


def list_single_substitutions(recipe):
    listed_food_ids = {ingredient.food_id: ingredient.food_id for ingredient in recipe.ingredients}
    return [
        listed_food_ids | {ingredient.food_id: food_id}
        for ingredient in recipe.ingredients
        for food_id in (ingredient.food_id, *ingredient.alternatives)
    ]


def test_each_cuisine_has_at_least_25_recipes():
    recipe_counts = Counter(recipe.cuisine for recipe in load_library().values())

    assert min(recipe_counts[cuisine] for cuisine in Cuisine) >= 25


def test_recipe_ids_are_unique_across_cuisines():
    assert len(load_library()) == len(list(DATA_DIRECTORY.glob("*/*.yaml")))


def test_every_term_has_every_language():
    terms = load_terms()

    for translations in (terms.garnish_steps, *terms.garnishes.values(), *terms.foods.values()):
        assert set(translations) == set(Language)


@for_each_recipe
def test_recipe_has_a_title_and_steps_in_every_language(recipe):
    assert set(recipe.titles) == set(recipe.steps) == set(Language)


@for_each_recipe
def test_translations_have_the_same_step_count(recipe):
    assert {len(steps) for steps in recipe.steps.values()} in ({3}, {4}, {5})


@for_each_recipe
def test_recipe_picture_exists(recipe):
    assert (PICTURE_DIRECTORY / f"{recipe.picture}.webp").is_file()


@for_each_recipe
def test_ingredients_and_alternatives_are_catalog_foods(recipe):
    assert set(list_food_ids(recipe)) - set(load_foods()) == set()


@for_each_recipe
def test_food_appears_in_only_one_ingredient(recipe):
    food_ids = list_food_ids(recipe)

    assert len(food_ids) == len(set(food_ids))


@for_each_recipe
def test_ingredient_units_convert_to_grams(recipe):
    for ingredient in recipe.ingredients:
        unit = Unit.ML if ingredient.unit in MILLILITERS_PER_SPOON else Unit(ingredient.unit)

        grams = convert_quantity(1, unit, Unit.G, load_foods()[ingredient.food_id])

        assert grams is not None, ingredient.food_id


@for_each_recipe
def test_steps_state_no_ingredient_amounts(recipe):
    assert AMOUNT_PATTERN.search(" ".join(recipe.steps[Language.EN])) is None


@for_each_recipe
def test_steps_use_salt_and_pepper_exactly_when_listed(recipe):
    text = " ".join(recipe.steps[Language.EN])

    named_food_ids = {
        food_id for food_id, pattern in STAPLE_PATTERNS.items() if pattern.search(text)
    }

    assert named_food_ids == set(STAPLE_PATTERNS) & set(list_food_ids(recipe))


@for_each_recipe
def test_steps_have_a_placeholder_for_each_ingredient_whose_term_varies(recipe):
    food_terms = load_terms().foods
    for language, steps in recipe.steps.items():
        expected_food_ids = {
            ingredient.food_id
            for ingredient in recipe.ingredients
            if not ingredient.optional
            for alternative in ingredient.alternatives
            if food_terms[alternative][language] != food_terms[ingredient.food_id][language]
        }

        assert set(PLACEHOLDER_PATTERN.findall(" ".join(steps))) == expected_food_ids


@for_each_recipe
def test_recipe_renders_with_every_alternative_in_every_language(recipe):
    for chosen_food_ids in list_single_substitutions(recipe):
        for language in Language:
            text = render_recipe_text(recipe, language, chosen_food_ids)

            assert "{" not in text.title + "".join(text.steps)
