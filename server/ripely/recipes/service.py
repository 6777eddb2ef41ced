"""A user's suggested and saved recipes, adapted to their pantry on every read."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlmodel import Session

from ripely.accounts.locks import lock_user
from ripely.accounts.models import User
from ripely.catalog.vocabulary import Language
from ripely.core.clock import get_current_time
from ripely.core.errors import ApiError, ErrorCode
from ripely.recipes.adaptation import MAX_SERVINGS, AdaptedIngredient, AdaptedRecipe, adapt_recipe
from ripely.recipes.library import LibraryRecipe, load_library
from ripely.recipes.models import RecipeRow
from ripely.recipes.portions import find_usable_food_ids
from ripely.recipes.preferences import load_cooking_context, load_steering_rules
from ripely.recipes.proposals import propose_deductions, propose_purchases
from ripely.recipes.ranking import select_best_recipe
from ripely.recipes.schemas import (
    HealthNote,
    ProposedDeduction,
    ProposedPurchase,
    Recipe,
    RecipeCollection,
    RecipeIngredient,
    RecipeNutrition,
)
from ripely.recipes.steering import SteeringRule, create_nutrient_notes
from ripely.recipes.suggestions import list_displayed_rows


def get_collection(session: Session, *, user: User, today: date) -> RecipeCollection:
    """A suggestion with an avoided food is left out. A saved one stays, and is marked."""
    rows = list_displayed_rows(session, user_id=user.id)
    sources = {row.id: source for row in rows if (source := _find_source(row))}
    food_ids = find_usable_food_ids(sources.values())
    context = load_cooking_context(session, user=user, today=today, food_ids=food_ids)
    steering_rules = load_steering_rules(session, user_id=user.id)
    recipes = []
    suggested_ids = []
    saved_times = {}
    for row in rows:
        if row.id not in sources:
            continue
        recipe = adapt_recipe(sources[row.id], context, row.chosen_food_ids)
        if recipe.has_avoided_food and row.saved_at is None:
            continue
        recipes.append(recipe)
        if row.suggestion_index is not None and not recipe.has_avoided_food:
            suggested_ids.append(row.id)
        if row.saved_at is not None:
            saved_times[row.id] = row.saved_at

    best_recipe = select_best_recipe(recipes, steering_rules)
    return RecipeCollection(
        recipes=[_build_recipe(recipe, user.language, steering_rules) for recipe in recipes],
        suggested_ids=suggested_ids,
        saved_ids=sorted(saved_times, key=lambda recipe_id: saved_times[recipe_id], reverse=True),
        tonight_id=best_recipe.source.id if best_recipe else None,
    )


def set_saved_state(session: Session, *, user_id: UUID, recipe_id: str, is_saved: bool) -> None:
    # A concurrent run deletes old rows that are not saved.
    lock_user(session, user_id)
    row, _ = _get_recipe(session, user_id=user_id, recipe_id=recipe_id)
    row.saved_at = (row.saved_at or get_current_time()) if is_saved else None


def list_deductions(
    session: Session, *, user: User, recipe_id: str, today: date, servings: int
) -> list[ProposedDeduction]:
    recipe = _load_adapted_recipe(session, user=user, recipe_id=recipe_id, today=today)
    return [
        ProposedDeduction(item_id=entry.item.id, quantity=entry.quantity, unit=entry.item.unit)
        for entry in propose_deductions(recipe, servings)
    ]


def list_purchases(
    session: Session, *, user: User, recipe_id: str, today: date, servings: int
) -> list[ProposedPurchase]:
    recipe = _load_adapted_recipe(session, user=user, recipe_id=recipe_id, today=today)
    return [
        ProposedPurchase(
            food_id=entry.food.id,
            name=entry.food.names[user.language],
            quantity=entry.quantity,
            unit=entry.unit,
        )
        for entry in propose_purchases(recipe, servings)
    ]


def _load_adapted_recipe(
    session: Session, *, user: User, recipe_id: str, today: date
) -> AdaptedRecipe:
    row, source = _get_recipe(session, user_id=user.id, recipe_id=recipe_id)
    food_ids = find_usable_food_ids([source])
    context = load_cooking_context(session, user=user, today=today, food_ids=food_ids)
    return adapt_recipe(source, context, row.chosen_food_ids)


def _get_recipe(
    session: Session, *, user_id: UUID, recipe_id: str
) -> tuple[RecipeRow, LibraryRecipe]:
    row = session.get(RecipeRow, {"user_id": user_id, "id": recipe_id})
    source = _find_source(row) if row else None
    if row is None or source is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Recipe {recipe_id} does not exist.")
    return row, source


def _find_source(row: RecipeRow) -> LibraryRecipe | None:
    """Return None if the recipe has been removed from the library."""
    if row.generated_content is not None:
        return LibraryRecipe.model_validate(row.generated_content)
    return load_library().get(row.id)


def _build_recipe(
    recipe: AdaptedRecipe, language: Language, steering_rules: Sequence[SteeringRule]
) -> Recipe:
    source = recipe.source
    text = recipe.render_text(language)
    notes = create_nutrient_notes(recipe.nutrition, steering_rules)
    pictures = dict.fromkeys(entry.portion.food.picture for entry in recipe.main_ingredients)
    return Recipe(
        id=source.id,
        title=text.title,
        picture=source.picture,
        dish_type=source.dish_type,
        minutes=source.minutes,
        servings=source.servings,
        max_servings=MAX_SERVINGS,
        ingredients=[_build_ingredient(entry, language) for entry in recipe.ingredients],
        main_food_pictures=[picture for picture in pictures if picture != source.picture],
        steps=text.steps,
        nutrition=RecipeNutrition.model_validate(recipe.nutrition),
        health_notes=[HealthNote.model_validate(note) for note in notes],
        is_generated=source.id not in load_library(),
    )


def _build_ingredient(ingredient: AdaptedIngredient, language: Language) -> RecipeIngredient:
    portion = ingredient.portion
    return RecipeIngredient(
        food_id=portion.food.id,
        name=portion.food.names[language],
        picture=portion.food.picture,
        quantity=portion.quantity,
        unit=portion.unit,
        stocked_servings=ingredient.stocked_servings,
        is_in_pantry=ingredient.stock.grams > 0,
        is_assumed=portion.is_assumed,
        is_optional=ingredient.source.optional,
        is_expiring=ingredient.is_expiring,
        is_avoided=ingredient.is_avoided,
    )
