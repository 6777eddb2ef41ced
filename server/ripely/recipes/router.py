from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response, status

from ripely.accounts.dependencies import CurrentUser
from ripely.core.dependencies import AppResources, DatabaseSession, commit_and_respond
from ripely.core.rate_limits import HOUR, RateLimit
from ripely.recipes import preferences, runs, service
from ripely.recipes.adaptation import MAX_SERVINGS
from ripely.recipes.schemas import (
    FoodsToAvoid,
    FoodsToAvoidInput,
    ProposedDeduction,
    ProposedPurchase,
    RecipeCollection,
    RecipeRun,
    RecipeRunInput,
    SavedStateInput,
)

RUNS_PER_USER = RateLimit("recipe_runs_per_user", 60, HOUR)

RecipeId = Annotated[str, Path(alias="recipeId", pattern=r"^[a-z0-9_-]{1,80}$")]
Today = Annotated[date, Query(description="The date on the phone, which decides what is expired.")]
Servings = Annotated[int, Query(ge=1, le=MAX_SERVINGS)]

router = APIRouter(tags=["recipes"])


@router.get("/recipes", response_model=RecipeCollection)
def list_recipes(today: Today, user: CurrentUser, session: DatabaseSession) -> Response:
    collection = service.get_collection(session, user=user, today=today)
    return commit_and_respond(session, collection.model_dump_json())


@router.put("/recipes/{recipeId}/saved", status_code=status.HTTP_204_NO_CONTENT)
def set_recipe_saved(
    recipe_id: RecipeId, body: SavedStateInput, user: CurrentUser, session: DatabaseSession
) -> None:
    service.set_saved_state(session, user_id=user.id, recipe_id=recipe_id, is_saved=body.is_saved)


@router.get("/recipes/{recipeId}/deductions")
def list_recipe_deductions(
    recipe_id: RecipeId,
    today: Today,
    servings: Servings,
    user: CurrentUser,
    session: DatabaseSession,
) -> list[ProposedDeduction]:
    return service.list_deductions(
        session, user=user, recipe_id=recipe_id, today=today, servings=servings
    )


@router.get("/recipes/{recipeId}/purchases")
def list_recipe_purchases(
    recipe_id: RecipeId,
    today: Today,
    servings: Servings,
    user: CurrentUser,
    session: DatabaseSession,
) -> list[ProposedPurchase]:
    return service.list_purchases(
        session, user=user, recipe_id=recipe_id, today=today, servings=servings
    )


@router.post("/recipe-runs", response_model=RecipeRun)
def start_recipe_run(
    body: RecipeRunInput, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> Response:
    resources.rate_limiter.enforce(RUNS_PER_USER, user.id)
    has_model_server = bool(resources.settings.model_server_url)
    run = runs.start_run(session, user=user, today=body.today, has_model_server=has_model_server)
    return commit_and_respond(session, RecipeRun.model_validate(run).model_dump_json())


@router.get("/recipe-runs/{runId}")
def get_recipe_run(
    run_id: Annotated[UUID, Path(alias="runId")], user: CurrentUser, session: DatabaseSession
) -> RecipeRun:
    return RecipeRun.model_validate(runs.poll_run(session, user=user, run_id=run_id))


@router.get("/foods-to-avoid")
def get_foods_to_avoid(user: CurrentUser, session: DatabaseSession) -> FoodsToAvoid:
    return preferences.get_foods_to_avoid(session, user_id=user.id)


@router.put("/foods-to-avoid")
def set_foods_to_avoid(
    body: FoodsToAvoidInput, user: CurrentUser, session: DatabaseSession
) -> FoodsToAvoid:
    return preferences.set_foods_to_avoid(session, user_id=user.id, foods=body)
