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


def test_run_suggests_five_recipes(cook):
    assert len(cook.suggest_recipes()) == 5


def test_run_uses_one_of_the_allowance(cook):
    cook.start_run()

    assert cook.get_runs_left() == 2


def test_each_run_suggests_different_recipes(cook):
    ids = [recipe["id"] for _ in range(3) for recipe in cook.suggest_recipes()]

    assert len(set(ids)) == 15


def test_fourth_free_run_is_refused(cook):
    for _ in range(3):
        cook.start_run()

    assert get_error(cook.start_run())[1] == "allowance_exhausted"


def test_concurrent_runs_do_not_exceed_the_allowance(cook, factory, user):
    factory.set_usage(user, ai_recipes=2)

    responses = run_concurrently([cook.start_run] * 4)

    assert sum(response.status_code == 200 for response in responses) == 1


def test_empty_pantry_uses_no_allowance(client, factory, user):
    cook = RecipeClient(client, factory, user)

    assert (cook.start_run().json()["state"], cook.get_runs_left()) == ("empty_pantry", 3)


def test_pantry_that_fits_no_recipe_uses_no_allowance(client, factory, user):
    cook = RecipeClient(client, factory, user)
    cook.stock_pantry(["cola"])

    assert (cook.start_run().json()["state"], cook.get_runs_left()) == ("no_match", 3)


def test_run_that_finds_nothing_new_uses_no_allowance(client, factory, user):
    cook = RecipeClient(client, factory, user)
    cook.stock_pantry(["burdock_root"])
    cook.start_run()

    assert (cook.start_run().json()["state"], cook.get_runs_left()) == ("no_new_match", 2)


def test_expiry_is_judged_by_the_date_on_the_phone(client, factory, user):
    cook = RecipeClient(client, factory, user)
    cook.stock_pantry(["egg"], expiryDate=TODAY.isoformat())

    assert cook.start_run(TODAY + timedelta(days=1)).json()["state"] == "empty_pantry"


def test_family_member_gets_suggestions_from_the_shared_pantry(client, factory):
    family = factory.create_family()
    RecipeClient(client, factory, family.owner).stock_pantry()

    assert len(RecipeClient(client, factory, family.members[0]).suggest_recipes()) == 5


def test_suggestions_contain_no_avoided_allergen(cook):
    cook.set_foods_to_avoid(allergens=["soy"])

    recipes = cook.suggest_recipes()

    foods = [load_foods()[entry["foodId"]] for recipe in recipes for entry in recipe["ingredients"]]
    assert foods
    assert [food.id for food in foods if "soy" in food.allergens] == []


def test_run_of_another_user_is_not_found(cook, client, factory):
    run_id = cook.start_run().json()["id"]
    other_cook = RecipeClient(client, factory, factory.create_user())

    assert get_error(other_cook.send_request("GET", f"/recipe-runs/{run_id}")) == (404, "not_found")


@pytest.mark.parametrize("food_id", [None, "removed_from_the_catalog"])
def test_item_without_a_catalog_food_is_matched_by_name(client, factory, user, food_id):
    cook = RecipeClient(client, factory, user)
    cook.stock_pantry(["egg"], foodId=food_id)

    assert cook.start_run().json()["state"] == "ready"


def test_run_deletes_old_suggestions_unless_they_are_saved(cook, session):
    saved_id = cook.suggest_recipes()[0]["id"]
    cook.set_saved(saved_id)

    with time_machine.travel(get_current_time() + RECENT_SUGGESTION_PERIOD):
        suggested_ids = {recipe["id"] for recipe in cook.suggest_recipes()}

    assert set(session.exec(select(RecipeRow.id))) == {saved_id, *suggested_ids}
