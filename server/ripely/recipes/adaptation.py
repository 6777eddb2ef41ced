"""Adapts a recipe to a pantry: chooses among alternatives and works out have and missing."""

import math
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from functools import partial
from operator import attrgetter

from ripely.catalog.vocabulary import Language
from ripely.recipes.library import LibraryIngredient, LibraryRecipe
from ripely.recipes.library_text import RecipeText, render_recipe_text
from ripely.recipes.nutrition import Nutrition, compute_nutrition
from ripely.recipes.portions import Portion, list_portions
from ripely.recipes.stock import EMPTY_FOOD_STOCK, FoodStock, Stock

MAX_SERVINGS = 12
# Stock of at least this fraction of a recipe's amount counts as sufficient.
SUFFICIENT_FRACTION = 0.9


@dataclass(frozen=True)
class CookingContext:
    """What one user has and avoids. Food is expiring when it has `reminder_days` or fewer left."""

    stock: Stock
    avoided_food_ids: frozenset[str] = frozenset()
    reminder_days: int = 3


@dataclass(slots=True)
class AdaptedIngredient:
    """`stocked_servings` is how many servings the pantry covers, at most MAX_SERVINGS."""

    source: LibraryIngredient
    portion: Portion
    stock: FoodStock
    stocked_servings: int
    is_avoided: bool
    is_expiring: bool

    def is_missing(self, servings: int) -> bool:
        return not self.source.optional and self.stocked_servings < servings


class AdaptedRecipe:
    """A recipe with one food chosen for each ingredient.

    `main_ingredients` are those other than seasonings, garnishes and assumed foods, heaviest
    first. `stocked_weight_fraction` is the share of their weight that the pantry holds.
    """

    def __init__(self, source: LibraryRecipe, ingredients: Sequence[AdaptedIngredient]) -> None:
        self.source = source
        self.ingredients = ingredients
        self.has_avoided_food = any(ingredient.is_avoided for ingredient in ingredients)
        self.missing_ingredients = [
            ingredient for ingredient in ingredients if ingredient.is_missing(source.servings)
        ]
        self.main_ingredients = _list_main_ingredients(ingredients)
        self.stocked_weight_fraction = _compute_stocked_fraction(self.main_ingredients)

    @property
    def nutrition(self) -> Nutrition:
        portions = [ingredient.portion for ingredient in self.ingredients]
        return compute_nutrition(portions, self.source.servings)

    def render_text(self, language: Language) -> RecipeText:
        """Render in `language`, or in the only language that a generated recipe has."""
        titles = self.source.titles
        chosen_food_ids = {
            ingredient.source.food_id: ingredient.portion.text_food_id
            for ingredient in self.ingredients
        }
        text_language = language if language in titles else next(iter(titles))
        return render_recipe_text(self.source, text_language, chosen_food_ids)


def adapt_recipe(
    recipe: LibraryRecipe, context: CookingContext, preferred_food_ids: Collection[str] = ()
) -> AdaptedRecipe:
    """Choose one food for each ingredient, and drop the garnishes that are missing or avoided.

    `preferred_food_ids` holds the earlier choices, which keeps a stored recipe stable.
    """
    # An equivalent that the recipe also lists elsewhere would count the same stock twice.
    reserved_food_ids = {ingredient.food_id for ingredient in recipe.ingredients}
    rank_option = partial(_rank_option, recipe.servings, preferred_food_ids)
    ingredients = []
    for source in recipe.ingredients:
        options = [
            _adapt_ingredient(source, portion, recipe.servings, context)
            for portion in list_portions(source)
            if portion.food.id == source.food_id
            or portion.is_assumed
            or portion.food.id not in reserved_food_ids
        ]
        choice = options[0] if len(options) == 1 else max(options, key=rank_option)
        is_usable = not choice.is_avoided and choice.stocked_servings >= recipe.servings
        if is_usable or not source.optional:
            ingredients.append(choice)
            reserved_food_ids.add(choice.portion.food.id)
    return AdaptedRecipe(recipe, ingredients)


def _adapt_ingredient(
    source: LibraryIngredient, portion: Portion, servings: int, context: CookingContext
) -> AdaptedIngredient:
    food_id, avoided_food_ids = portion.food.id, context.avoided_food_ids
    stock = context.stock.get(food_id, EMPTY_FOOD_STOCK)
    grams = math.inf if portion.is_assumed else stock.grams
    exact_servings = grams * servings / (portion.grams * SUFFICIENT_FRACTION)
    stocked_servings = MAX_SERVINGS if exact_servings > MAX_SERVINGS else int(exact_servings)
    # The steps must not name an avoided food either, even if an equivalent replaces it.
    is_avoided = food_id in avoided_food_ids or portion.text_food_id in avoided_food_ids
    is_expiring = not portion.is_assumed and stock.days_left <= context.reminder_days
    return AdaptedIngredient(source, portion, stock, stocked_servings, is_avoided, is_expiring)


def _rank_option(
    servings: int, preferred_food_ids: Collection[str], option: AdaptedIngredient
) -> tuple[float, ...]:
    """Return a sort key in which higher is better. A tie keeps the recipe's own order."""
    return (
        not option.is_avoided,
        option.stocked_servings >= servings,
        option.portion.food.id in preferred_food_ids,
        -option.stock.days_left if option.is_expiring else -math.inf,
        option.stock.grams > 0,
    )


def _list_main_ingredients(ingredients: Sequence[AdaptedIngredient]) -> list[AdaptedIngredient]:
    main_ingredients = [
        ingredient
        for ingredient in ingredients
        if not ingredient.source.optional
        and not ingredient.portion.is_seasoning
        and not ingredient.portion.is_assumed
    ]
    return sorted(main_ingredients, key=attrgetter("portion.grams"), reverse=True)


def _compute_stocked_fraction(ingredients: Sequence[AdaptedIngredient]) -> float:
    total_grams = stocked_grams = 0.0
    for ingredient in ingredients:
        total_grams += ingredient.portion.grams
        stocked_grams += min(ingredient.portion.grams, ingredient.stock.grams)
    return stocked_grams / total_grams if total_grams else 0
