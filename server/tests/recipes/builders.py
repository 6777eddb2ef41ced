"""Builders of recipes and pantries for the tests of the pure recipe logic."""

from datetime import date, timedelta
from uuid import uuid4

from ripely.catalog.vocabulary import Language, Unit
from ripely.pantries.service import ActiveItem
from ripely.recipes.adaptation import CookingContext
from ripely.recipes.avoidance import find_avoided_food_ids
from ripely.recipes.library import LibraryIngredient, LibraryRecipe
from ripely.recipes.stock import build_stock

TODAY = date(2027, 1, 10)


def build_ingredient(food_id, quantity=100, unit="g", **fields):
    return LibraryIngredient(food_id=food_id, quantity=quantity, unit=unit, **fields)


def build_recipe(*ingredients, id="test_recipe", dish_type="stir_fry", servings=2):
    return LibraryRecipe(
        id=id,
        cuisine="everyday",
        dish_type=dish_type,
        picture="cooking",
        minutes=20,
        servings=servings,
        titles={Language.EN: "Test recipe"},
        ingredients=ingredients,
        steps={Language.EN: ("Cook.", "Serve.")},
    )


def build_item(food_id, quantity=1000, unit="g", *, days_left=None, name="Item"):
    expiry_date = None if days_left is None else TODAY + timedelta(days=days_left)
    return ActiveItem(uuid4(), name, food_id, quantity, Unit(unit), expiry_date)


def build_context(*items, **avoidance):
    stock = build_stock(items, today=TODAY, language=Language.EN)
    return CookingContext(stock, find_avoided_food_ids(**avoidance))


def build_generated_recipe(**fields):
    """Return one valid recipe of a model server's reply."""
    return {
        "title": "Eggs with rhubarb",
        "cuisine": "everyday",
        "dish_type": "eggs",
        "minutes": 10,
        "servings": 2,
        "ingredients": [
            {"food_id": "egg", "quantity": 4, "unit": "piece"},
            {"food_id": "rhubarb", "quantity": 200, "unit": "g"},
        ],
        "steps": ["Soften the rhubarb.", "Scramble in the eggs."],
    } | fields
