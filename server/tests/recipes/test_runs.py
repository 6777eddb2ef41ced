from datetime import timedelta

import pytest
import time_machine
from sqlmodel import select

from ripely.catalog.foods import load_foods
from ripely.core.clock import get_current_time
from ripely.recipes.models import RecipeRow
from ripely.recipes.suggestions import RECENT_SUGGESTION_PERIOD
from tests.recipes.api_client import RecipeClient
from tests.recipes.builders import TODAY
from tests.support import get_error, run_concurrently


def test_run_suggests_five_recipes(recipe_client):
    assert len(recipe_client.suggest_recipes()) == 5


def test_run_uses_one_of_the_allowance(recipe_client):
    recipe_client.start_run()

    assert recipe_client.get_runs_left() == 2


def test_each_run_suggests_different_recipes(recipe_client):
    ids = [recipe["id"] for _ in range(3) for recipe in recipe_client.suggest_recipes()]

    assert len(set(ids)) == 15


def test_fourth_free_run_is_refused(recipe_client):
    for _ in range(3):
        recipe_client.start_run()

    assert get_error(recipe_client.start_run())[1] == "allowance_exhausted"


def test_concurrent_runs_do_not_exceed_the_allowance(recipe_client, factory, user):
    factory.set_usage(user, ai_recipes=2)

    responses = run_concurrently([recipe_client.start_run] * 4)

    assert sum(response.status_code == 200 for response in responses) == 1


def test_empty_pantry_uses_no_allowance(client, factory, user):
    recipe_client = RecipeClient(client, factory, user)

    assert (recipe_client.start_run().json()["state"], recipe_client.get_runs_left()) == (
        "empty_pantry",
        3,
    )


def test_pantry_that_fits_no_recipe_uses_no_allowance(client, factory, user):
    recipe_client = RecipeClient(client, factory, user)
    recipe_client.stock_pantry(["cola"])

    assert (recipe_client.start_run().json()["state"], recipe_client.get_runs_left()) == (
        "no_match",
        3,
    )


def test_run_that_finds_nothing_new_uses_no_allowance(client, factory, user):
    recipe_client = RecipeClient(client, factory, user)
    recipe_client.stock_pantry(["burdock_root"])
    recipe_client.start_run()

    assert (recipe_client.start_run().json()["state"], recipe_client.get_runs_left()) == (
        "no_new_match",
        2,
    )


def test_expiry_is_judged_by_the_date_on_the_phone(client, factory, user):
    recipe_client = RecipeClient(client, factory, user)
    recipe_client.stock_pantry(["egg"], expiryDate=TODAY.isoformat())

    assert recipe_client.start_run(TODAY + timedelta(days=1)).json()["state"] == "empty_pantry"


def test_family_member_gets_suggestions_from_the_shared_pantry(client, factory):
    family = factory.create_family()
    RecipeClient(client, factory, family.owner).stock_pantry()

    assert len(RecipeClient(client, factory, family.members[0]).suggest_recipes()) == 5


def test_suggestions_contain_no_avoided_allergen(recipe_client):
    recipe_client.set_foods_to_avoid(allergens=["soy"])

    recipes = recipe_client.suggest_recipes()

    foods = [load_foods()[entry["foodId"]] for recipe in recipes for entry in recipe["ingredients"]]
    assert foods
    assert [food.id for food in foods if "soy" in food.allergens] == []


def test_run_of_another_user_is_not_found(recipe_client, client, factory):
    run_id = recipe_client.start_run().json()["id"]
    other_cook = RecipeClient(client, factory, factory.create_user())

    assert get_error(other_cook.send_request("GET", f"/recipe-runs/{run_id}")) == (404, "not_found")


@pytest.mark.parametrize("food_id", [None, "removed_from_the_catalog"])
def test_item_without_a_catalog_food_is_matched_by_name(client, factory, user, food_id):
    recipe_client = RecipeClient(client, factory, user)
    recipe_client.stock_pantry(["egg"], foodId=food_id)

    assert recipe_client.start_run().json()["state"] == "ready"


def test_run_deletes_old_suggestions_unless_they_are_saved(recipe_client, session):
    saved_id = recipe_client.suggest_recipes()[0]["id"]
    recipe_client.set_saved(saved_id)

    with time_machine.travel(get_current_time() + RECENT_SUGGESTION_PERIOD):
        suggested_ids = {recipe["id"] for recipe in recipe_client.suggest_recipes()}

    assert set(session.exec(select(RecipeRow.id))) == {saved_id, *suggested_ids}
