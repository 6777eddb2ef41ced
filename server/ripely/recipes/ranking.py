"""Filters, scores and selects recipes. One point of score equals one main food to buy."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass

from ripely.recipes.adaptation import AdaptedIngredient, AdaptedRecipe
from ripely.recipes.library import DishType
from ripely.recipes.steering import NutrientNote, SteeringRule, create_nutrient_notes

MAX_SUGGESTION_COUNT = 5
PREFERRED_MAX_MISSING_COUNT = 2
MAX_MISSING_COUNT = 4
MIN_STOCKED_WEIGHT_FRACTION = 0.3

EXPIRY_BONUS = 1.6
EXPIRY_HALF_LIFE_DAYS = 3
# A smaller portion earns a proportional part of EXPIRY_BONUS.
FULL_BONUS_GRAMS_PER_SERVING = 40
STOCKED_WEIGHT_BONUS = 1.5
MISSING_FOOD_PENALTY = 1.0
MISSING_SEASONING_PENALTY = 0.7
MISSING_KEY_FOOD_PENALTY = 1.0
SWEET_DISH_PENALTY = 1.5
SIDE_DISH_PENALTY = 0.7
MIN_MEAL_KCAL = 150
# Per multiple of a limited nutrient's target, and again per multiple beyond the target.
NUTRIENT_PENALTY = 0.7
EXCESS_NUTRIENT_PENALTY = 3.0
MISSED_TARGET_PENALTY = 0.7
RECENT_SUGGESTION_PENALTY = 3.0
SAME_DISH_TYPE_PENALTY = 1.0
SAME_MAIN_FOOD_PENALTY = 1.0
SAME_CUISINE_PENALTY = 0.1


@dataclass(eq=False)
class ScoredRecipe:
    """`similarity` is the sum of its penalties against the recipes selected so far."""

    recipe: AdaptedRecipe
    score: float
    similarity: float = 0


def select_suggestions(
    recipes: Iterable[AdaptedRecipe],
    *,
    steering_rules: Sequence[SteeringRule] = (),
    current_ids: Collection[str] = (),
    recent_ids: Collection[str] = (),
    max_count: int = MAX_SUGGESTION_COUNT,
) -> list[AdaptedRecipe]:
    """Return up to `max_count` varied recipes, best first.

    `current_ids`, the suggestions on display, only fill the slots that no other recipe can.
    `recent_ids` lose RECENT_SUGGESTION_PENALTY.
    """
    candidates = [
        ScoredRecipe(
            recipe,
            score_recipe(recipe, steering_rules)
            - (RECENT_SUGGESTION_PENALTY if recipe.source.id in recent_ids else 0),
        )
        for recipe in recipes
        if is_suggestible(recipe)
    ]
    selection: list[AdaptedRecipe] = []

    def rank_candidate(candidate: ScoredRecipe) -> tuple[bool, bool, float]:
        recipe = candidate.recipe
        return (
            recipe.source.id not in current_ids,
            len(recipe.missing_ingredients) <= PREFERRED_MAX_MISSING_COUNT,
            candidate.score - candidate.similarity,
        )

    while candidates and len(selection) < max_count:
        best = max(candidates, key=rank_candidate)
        selection.append(best.recipe)
        candidates.remove(best)
        for candidate in candidates:
            candidate.similarity += _score_similarity(candidate.recipe, best.recipe)
    return selection


def select_best_recipe(
    recipes: Iterable[AdaptedRecipe], steering_rules: Sequence[SteeringRule] = ()
) -> AdaptedRecipe | None:
    """Return the recipe for "Cook tonight", or None if the pantry suits none of `recipes`."""
    return next(iter(select_suggestions(recipes, steering_rules=steering_rules, max_count=1)), None)


def is_suggestible(recipe: AdaptedRecipe) -> bool:
    return (
        not recipe.has_avoided_food
        and len(recipe.missing_ingredients) <= MAX_MISSING_COUNT
        and recipe.stocked_weight_fraction >= MIN_STOCKED_WEIGHT_FRACTION
    )


def score_recipe(recipe: AdaptedRecipe, steering_rules: Sequence[SteeringRule]) -> float:
    nutrition = recipe.nutrition
    expiry_bonus = sum(
        _score_expiry(ingredient, recipe.source.servings) for ingredient in recipe.ingredients
    )
    return (
        expiry_bonus
        + STOCKED_WEIGHT_BONUS * recipe.stocked_weight_fraction
        - _score_purchases(recipe)
        - sum(map(_score_nutrient, create_nutrient_notes(nutrition, steering_rules)))
        - (SWEET_DISH_PENALTY if recipe.source.dish_type == DishType.SWEET else 0)
        - (SIDE_DISH_PENALTY if nutrition.kcal < MIN_MEAL_KCAL else 0)
    )


def _score_expiry(ingredient: AdaptedIngredient, servings: int) -> float:
    if ingredient.portion.is_assumed:
        return 0
    urgency: float = 0.5 ** (ingredient.stock.days_left / EXPIRY_HALF_LIFE_DAYS)
    portion_weight = min(1, ingredient.portion.grams / servings / FULL_BONUS_GRAMS_PER_SERVING)
    return EXPIRY_BONUS * urgency * portion_weight


def _score_nutrient(note: NutrientNote) -> float:
    target_multiple = note.grams / note.target_grams
    excess_penalty = MISSED_TARGET_PENALTY + EXCESS_NUTRIENT_PENALTY * (target_multiple - 1)
    return NUTRIENT_PENALTY * target_multiple + (0 if note.meets_target else excess_penalty)


def _score_purchases(recipe: AdaptedRecipe) -> float:
    """The first and the heaviest ingredient define the dish, so lacking them costs extra."""
    key_ingredients = [recipe.ingredients[0], *recipe.main_ingredients[:1]]
    key_portions = [ingredient.portion for ingredient in key_ingredients]
    return sum(
        (MISSING_SEASONING_PENALTY if ingredient.portion.is_seasoning else MISSING_FOOD_PENALTY)
        + (MISSING_KEY_FOOD_PENALTY if ingredient.portion in key_portions else 0)
        for ingredient in recipe.missing_ingredients
    )


def _score_similarity(recipe: AdaptedRecipe, other: AdaptedRecipe) -> float:
    main_food = recipe.main_ingredients[0].portion.food
    other_main_food = other.main_ingredients[0].portion.food
    return (
        SAME_DISH_TYPE_PENALTY * (recipe.source.dish_type == other.source.dish_type)
        + SAME_MAIN_FOOD_PENALTY * (main_food.id == other_main_food.id)
        + SAME_CUISINE_PENALTY * (recipe.source.cuisine == other.source.cuisine)
    )
