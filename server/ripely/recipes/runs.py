"""A run is one "Suggest" request. It needs the worker only when a model server is configured."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlmodel import Session, select

from ripely.accounts.locks import lock_user_if_exists
from ripely.accounts.models import User
from ripely.core.clock import get_current_time
from ripely.core.errors import ApiError, ErrorCode
from ripely.core.tasks import enqueue_task
from ripely.recipes.adaptation import adapt_recipe
from ripely.recipes.library import LibraryRecipe, load_library
from ripely.recipes.models import RecipeRunRow, RecipeRunState
from ripely.recipes.portions import find_library_food_ids, find_usable_food_ids
from ripely.recipes.preferences import load_cooking_context, load_steering_rules
from ripely.recipes.ranking import select_suggestions
from ripely.recipes.suggestions import load_history, replace_suggestions
from ripely.subscriptions.entitlements import Allowance, admit_job, record_usage

GENERATE_TASK = "recipes.generate_candidates"
# After this, a run completes from the library alone, whatever happened to its task.
RUN_TIMEOUT = timedelta(seconds=75)


def start_run(session: Session, *, user: User, today: date, has_model_server: bool) -> RecipeRunRow:
    """Start a run. A user has one at a time, so a repeated request returns the pending one."""
    admit_job(session, user_id=user.id, allowance=Allowance.RECIPES)
    latest_run = session.get(RecipeRunRow, user.id)
    if latest_run and latest_run.state is RecipeRunState.PROCESSING and not _is_overdue(latest_run):
        return latest_run

    run = RecipeRunRow(user_id=user.id, state=RecipeRunState.PROCESSING, today=today)
    if has_model_server and _has_stock(session, user=user, today=today):
        enqueue_task(session, GENERATE_TASK, str(user.id), str(run.id))
    else:
        complete_run(session, user=user, run=run)
    return session.merge(run)


def poll_run(session: Session, *, user: User, run_id: UUID) -> RecipeRunRow:
    """Return the run, after completing it from the library if it is overdue."""
    run = lock_run(session, user_id=user.id, run_id=run_id)
    if run is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Recipe run {run_id} does not exist.")
    if run.state is RecipeRunState.PROCESSING and _is_overdue(run):
        complete_run(session, user=user, run=run)
    return run


def lock_run(session: Session, *, user_id: UUID, run_id: UUID) -> RecipeRunRow | None:
    """Read the run under its user's row lock, which guards every change to it."""
    lock_user_if_exists(session, user_id)
    query = select(RecipeRunRow).where(RecipeRunRow.user_id == user_id, RecipeRunRow.id == run_id)
    return session.exec(query).first()


def complete_run(
    session: Session,
    *,
    user: User,
    run: RecipeRunRow,
    generated_recipes: Sequence[LibraryRecipe] = (),
) -> None:
    """Rank the library with `generated_recipes`. The caller holds the user's row lock."""
    food_ids = find_library_food_ids() | find_usable_food_ids(generated_recipes)
    context = load_cooking_context(session, user=user, today=run.today, food_ids=food_ids)
    history = load_history(session, user_id=user.id)
    sources = [*load_library().values(), *generated_recipes]
    suggestions = select_suggestions(
        (adapt_recipe(source, context) for source in sources),
        steering_rules=load_steering_rules(session, user_id=user.id),
        current_ids=history.current_ids,
        recent_ids=history.recent_ids,
    )

    if not suggestions:
        has_stock = _has_stock(session, user=user, today=run.today)
        run.state = RecipeRunState.NO_MATCH if has_stock else RecipeRunState.EMPTY_PANTRY
    elif all(recipe.source.id in history.current_ids for recipe in suggestions):
        run.state = RecipeRunState.NO_NEW_MATCH
    else:
        run.state = RecipeRunState.READY
        replace_suggestions(session, user_id=user.id, recipes=suggestions)
        record_usage(session, user_id=user.id, allowance=Allowance.RECIPES)


def _has_stock(session: Session, *, user: User, today: date) -> bool:
    return bool(load_cooking_context(session, user=user, today=today).stock)


def _is_overdue(run: RecipeRunRow) -> bool:
    return get_current_time() - run.created_at > RUN_TIMEOUT
