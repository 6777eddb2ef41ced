"""Asks the optional model server for candidate recipes, and validates its untrusted reply."""

import hashlib
import math
import re
from typing import Annotated

import structlog
from pydantic import BaseModel, Field, StringConstraints

from ripely.catalog.foods import load_foods
from ripely.catalog.vocabulary import Language
from ripely.recipes.adaptation import CookingContext
from ripely.recipes.food_relations import ASSUMED_FOOD_IDS
from ripely.recipes.library import Cuisine, DishType, LibraryIngredient, LibraryRecipe, RecipeUnit
from ripely.recipes.nutrition import compute_nutrition, find_implausible_nutrients
from ripely.recipes.portions import InvalidIngredientError, list_portions
from ripely.recipes.stock import FoodStock
from ripely.recognition.model_server import ModelServer, ModelServerError

logger = structlog.get_logger()

GENERATED_RECIPE_COUNT = 3
MAX_PROMPT_FOOD_COUNT = 60

DISH_PICTURES = {
    DishType.SOUP: "bowl_with_spoon",
    DishType.STEW: "pot_of_food",
    DishType.RICE: "cooked_rice",
    DishType.NOODLES: "steaming_bowl",
    DishType.EGGS: "cooking",
    DishType.SALAD: "green_salad",
    DishType.SANDWICH: "sandwich",
    DishType.SWEET: "pancakes",
}
DEFAULT_DISH_PICTURE = "shallow_pan_of_food"

LANGUAGE_NAMES = {
    Language.JA: "Japanese",
    Language.EN: "English",
    Language.ZH: "Simplified Chinese",
    Language.FR: "French",
    Language.KO: "Korean",
}

PROMPT_TEMPLATE = """\
Write {recipe_count} different home recipes, with titles and steps in {language_name}.
Use only the foods below, by their food_id, and prefer those that expire soonest.
List every food that a step uses as an ingredient. Give heat and times in the steps, but no
amounts. Make no health claims.

{food_lines}"""

# Braces are placeholders in recipe text, and PostgreSQL cannot store NUL.
PlainText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^{}\x00]+$")]


class GeneratedIngredient(BaseModel):
    food_id: str
    quantity: float = Field(ge=0.1, le=3000)
    unit: RecipeUnit


class GeneratedRecipe(BaseModel):
    title: PlainText = Field(max_length=80)
    cuisine: Cuisine
    dish_type: DishType
    minutes: int = Field(ge=1, le=240)
    servings: int = Field(ge=1, le=8)
    ingredients: list[GeneratedIngredient] = Field(min_length=2, max_length=20)
    steps: list[Annotated[PlainText, Field(max_length=400)]] = Field(min_length=2, max_length=12)


class GeneratedRecipes(BaseModel):
    recipes: list[GeneratedRecipe] = Field(max_length=10)


def generate_recipes(
    model_server: ModelServer, context: CookingContext, language: Language
) -> list[LibraryRecipe]:
    """Return the valid recipes of the model server's reply, or none if the request fails."""
    try:
        reply = model_server.request_reply(_build_prompt(context, language), GeneratedRecipes)
    except ModelServerError as error:
        logger.warning("recipe_generation_failed", reason=str(error))
        return []
    recipes = [_convert_recipe(generated, language) for generated in reply.recipes]
    valid_recipes = {
        recipe.id: recipe
        for recipe in recipes
        if _has_valid_ingredients(recipe) and not _mentions_avoided_food(recipe, context, language)
    }
    return list(valid_recipes.values())


def _build_prompt(context: CookingContext, language: Language) -> str:
    """Describe the pantry by catalog IDs only, so that no text typed by a user is sent."""
    stocked_ids = sorted(
        context.stock.keys() - context.avoided_food_ids - ASSUMED_FOOD_IDS,
        key=lambda food_id: (context.stock[food_id].days_left, food_id),
    )
    food_lines = [
        _describe_stock(food_id, context.stock[food_id])
        for food_id in stocked_ids[:MAX_PROMPT_FOOD_COUNT]
    ]
    return PROMPT_TEMPLATE.format(
        recipe_count=GENERATED_RECIPE_COUNT,
        language_name=LANGUAGE_NAMES[language],
        food_lines="\n".join([*food_lines, *sorted(ASSUMED_FOOD_IDS - context.avoided_food_ids)]),
    )


def _describe_stock(food_id: str, stock: FoodStock) -> str:
    amount = f", {stock.grams:.0f} g" if math.isfinite(stock.grams) else ""
    expiry = f", expires in {stock.days_left} days" if math.isfinite(stock.days_left) else ""
    return f"{food_id}{amount}{expiry}"


def _convert_recipe(generated: GeneratedRecipe, language: Language) -> LibraryRecipe:
    digest = hashlib.sha256(generated.model_dump_json().encode()).hexdigest()
    return LibraryRecipe(
        id=f"generated_{digest[:24]}",
        cuisine=generated.cuisine,
        dish_type=generated.dish_type,
        picture=DISH_PICTURES.get(generated.dish_type, DEFAULT_DISH_PICTURE),
        minutes=generated.minutes,
        servings=generated.servings,
        titles={language: generated.title},
        ingredients=tuple(
            LibraryIngredient(**ingredient.model_dump()) for ingredient in generated.ingredients
        ),
        steps={language: tuple(generated.steps)},
    )


def _has_valid_ingredients(recipe: LibraryRecipe) -> bool:
    try:
        portions = [list_portions(ingredient)[0] for ingredient in recipe.ingredients]
    except InvalidIngredientError:
        return False
    has_duplicates = len({portion.food.id for portion in portions}) < len(portions)
    nutrition = compute_nutrition(portions, recipe.servings)
    return not has_duplicates and not find_implausible_nutrients(nutrition)


def _mentions_avoided_food(
    recipe: LibraryRecipe, context: CookingContext, language: Language
) -> bool:
    """Detect an avoided food that the text uses although the ingredients omit it."""
    text = " ".join([recipe.titles[language], *recipe.steps[language]]).casefold()
    avoided_foods = [food for food in load_foods().values() if food.id in context.avoided_food_ids]
    names = {
        name.casefold().removesuffix("s")
        for food in avoided_foods
        for name in [food.names[language], *food.aliases.get(language, [])]
    }
    # Japanese, Chinese and Korean do not delimit a noun with spaces.
    template = r"\b{}(?:e?s)?\b" if language in {Language.EN, Language.FR} else "{}"
    return any(name in text and re.search(template.format(re.escape(name)), text) for name in names)
