"""Stores which recipes are, and recently were, suggested to a user."""

from collections.abc import Sequence
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, delete, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from ripely.core.clock import get_current_time
from ripely.recipes.adaptation import AdaptedRecipe
from ripely.recipes.library import load_library
from ripely.recipes.models import RecipeRow

RECENT_SUGGESTION_PERIOD = timedelta(days=7)

IS_OWN = col(RecipeRow.user_id) == bindparam("owner_id")
IS_CURRENT = col(RecipeRow.suggestion_index).is_not(None)
IS_RECENT = col(RecipeRow.suggested_at) > bindparam("cutoff_time")
IS_SAVED = col(RecipeRow.saved_at).is_not(None)

SELECT_HISTORY = select(col(RecipeRow.id), IS_CURRENT, IS_RECENT).where(IS_OWN)
SELECT_DISPLAYED_ROWS = (
    select(RecipeRow)
    .where(IS_OWN, or_(IS_CURRENT, IS_SAVED))
    .order_by(col(RecipeRow.suggestion_index), col(RecipeRow.id))
)
CLEAR_SUGGESTIONS = update(RecipeRow).where(IS_OWN, IS_CURRENT).values(suggestion_index=None)
DELETE_UNUSED_ROWS = delete(RecipeRow).where(IS_OWN, ~IS_RECENT, ~IS_SAVED)
INSERT_ROW = insert(RecipeRow)
UPSERT_SUGGESTION = INSERT_ROW.on_conflict_do_update(
    index_elements=["user_id", "id"],
    set_={
        name: INSERT_ROW.excluded[name]
        for name in ("chosen_food_ids", "suggestion_index", "suggested_at")
    },
)


class SuggestionHistory(NamedTuple):
    current_ids: set[str]
    recent_ids: set[str]


def load_history(session: Session, *, user_id: UUID) -> SuggestionHistory:
    rows = session.connection().execute(SELECT_HISTORY, _build_parameters(user_id)).all()
    return SuggestionHistory(
        current_ids={recipe_id for recipe_id, is_current, _ in rows if is_current},
        recent_ids={recipe_id for recipe_id, _, is_recent in rows if is_recent},
    )


def list_displayed_rows(session: Session, *, user_id: UUID) -> Sequence[RecipeRow]:
    """Return the current suggestions in order, then the other saved recipes."""
    return session.scalars(SELECT_DISPLAYED_ROWS, {"owner_id": user_id}).all()


def replace_suggestions(
    session: Session, *, user_id: UUID, recipes: Sequence[AdaptedRecipe]
) -> None:
    """Also delete the rows that are neither saved nor recent. The caller locks the user."""
    rows = [
        {
            "user_id": user_id,
            "id": recipe.source.id,
            "generated_content": (
                None
                if recipe.source.id in load_library()
                else recipe.source.model_dump(mode="json")
            ),
            "chosen_food_ids": [ingredient.portion.food.id for ingredient in recipe.ingredients],
            "suggestion_index": index,
            "suggested_at": get_current_time(),
        }
        for index, recipe in enumerate(recipes)
    ]
    connection = session.connection()
    connection.execute(CLEAR_SUGGESTIONS, {"owner_id": user_id})
    connection.execute(UPSERT_SUGGESTION, rows)
    connection.execute(DELETE_UNUSED_ROWS, _build_parameters(user_id))


def _build_parameters(user_id: UUID) -> dict[str, object]:
    return {"owner_id": user_id, "cutoff_time": get_current_time() - RECENT_SUGGESTION_PERIOD}
