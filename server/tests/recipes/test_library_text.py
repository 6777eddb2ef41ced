import pytest

from ripely.catalog.vocabulary import Language
from ripely.recipes.library import LibraryRecipe
from ripely.recipes.library_text import render_recipe_text


def build_recipe(language, *, title="Title", step="Step"):
    return LibraryRecipe(
        id="example",
        cuisine="everyday",
        dish_type="salad",
        picture="green_salad",
        minutes=10,
        servings=2,
        titles={language: title},
        steps={language: [step]},
        ingredients=[
            {
                "food_id": "spinach",
                "quantity": 200,
                "unit": "g",
                "alternatives": ["broccoli", "onion", "lettuce", "green_bean"],
            },
            {"food_id": "sesame_seed", "quantity": 1, "unit": "tsp", "optional": True},
            {"food_id": "parsley", "quantity": 5, "unit": "g", "optional": True},
        ],
    )


def test_step_names_the_chosen_alternative():
    recipe = build_recipe(Language.EN, step="Boil the {spinach}.")

    text = render_recipe_text(recipe, Language.EN, {"spinach": "broccoli"})

    assert text.steps == ["Boil the broccoli."]


def test_title_that_starts_with_a_placeholder_is_capitalized():
    recipe = build_recipe(Language.EN, title="{spinach} salad")

    text = render_recipe_text(recipe, Language.EN, {"spinach": "broccoli"})

    assert text.title == "Broccoli salad"


@pytest.mark.parametrize(
    ("template", "food_id", "expected"),
    [
        ("Lavez {spinach}.", "spinach", "Lavez les épinards."),
        ("La moitié de {spinach}.", "spinach", "La moitié des épinards."),
        ("La moitié de {spinach}.", "broccoli", "La moitié du brocoli."),
        ("La moitié de {spinach}.", "onion", "La moitié de l’oignon."),
        ("Mélangez à {spinach}.", "lettuce", "Mélangez à la laitue."),
    ],
)
def test_french_step_contracts_the_article(template, food_id, expected):
    recipe = build_recipe(Language.FR, step=template)

    text = render_recipe_text(recipe, Language.FR, {"spinach": food_id})

    assert text.steps == [expected]


@pytest.mark.parametrize(
    ("template", "food_id", "expected"),
    [
        ("{spinach} au sésame", "spinach", "Épinards au sésame"),
        ("Velouté de {spinach}", "spinach", "Velouté d’épinards"),
        ("Velouté de {spinach}", "green_bean", "Velouté de haricots verts"),
        ("Quiche à {spinach}", "spinach", "Quiche aux épinards"),
        ("Quiche à {spinach}", "broccoli", "Quiche au brocoli"),
    ],
)
def test_french_title_agrees_with_its_preposition(template, food_id, expected):
    recipe = build_recipe(Language.FR, title=template)

    text = render_recipe_text(recipe, Language.FR, {"spinach": food_id})

    assert text.title == expected


@pytest.mark.parametrize(
    ("template", "food_id", "expected"),
    [
        ("{spinach}을 데쳐요.", "spinach", "시금치를 데쳐요."),
        ("{spinach}를 데쳐요.", "green_bean", "그린빈을 데쳐요."),
        ("{spinach}과 섞어요.", "onion", "양파와 섞어요."),
        ("{spinach}에 뿌려요.", "onion", "양파에 뿌려요."),
    ],
)
def test_korean_particle_agrees_with_the_last_syllable(template, food_id, expected):
    recipe = build_recipe(Language.KO, step=template)

    text = render_recipe_text(recipe, Language.KO, {"spinach": food_id})

    assert text.steps == [expected]


@pytest.mark.parametrize(
    ("garnish_ids", "expected"),
    [
        ([], []),
        (["parsley"], ["Finish with chopped parsley."]),
        (["sesame_seed", "parsley"], ["Finish with sesame seeds and chopped parsley."]),
    ],
)
def test_last_step_names_only_the_kept_garnishes(garnish_ids, expected):
    chosen_food_ids = {food_id: food_id for food_id in ["spinach", *garnish_ids]}

    text = render_recipe_text(build_recipe(Language.EN), Language.EN, chosen_food_ids)

    assert text.steps[1:] == expected
