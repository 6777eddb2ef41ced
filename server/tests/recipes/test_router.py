from datetime import timedelta
from statistics import mean

import pytest

from ripely.recipes.models import RecipeRow
from tests.recipes.api_client import RecipeClient
from tests.recipes.builders import TODAY
from tests.support import get_error

RECIPE_ID = "tomato_egg_stir_fry"


@pytest.fixture
def client_with_saved_recipe(client, factory, user):
    """A user with an empty pantry and RECIPE_ID saved."""
    factory.save_rows(RecipeRow(user_id=user.id, id=RECIPE_ID))
    recipe_client = RecipeClient(client, factory, user)
    recipe_client.set_saved(RECIPE_ID)
    return recipe_client


def get_ingredient(recipe_client, food_id):
    [recipe] = recipe_client.get_collection()["recipes"]
    return next(entry for entry in recipe["ingredients"] if entry["foodId"] == food_id)


def compute_mean_salt(recipes):
    return mean(recipe["nutrition"]["saltG"] for recipe in recipes)


def test_saved_recipe_outlives_its_run(recipe_client):
    recipe_id = recipe_client.suggest_recipes()[0]["id"]
    recipe_client.set_saved(recipe_id)

    recipe_client.start_run()

    assert recipe_client.get_collection()["savedIds"] == [recipe_id]


def test_unsaved_recipe_leaves_the_collection(client_with_saved_recipe):
    client_with_saved_recipe.set_saved(RECIPE_ID, is_saved=False)

    assert client_with_saved_recipe.get_collection()["recipes"] == []


def test_recipe_removed_from_the_library_is_left_out(client, factory, user):
    factory.save_rows(RecipeRow(user_id=user.id, id="removed", suggestion_index=0))

    assert RecipeClient(client, factory, user).get_collection()["suggestedIds"] == []


def test_family_member_sees_no_recipes_of_the_owner(client, factory):
    family = factory.create_family()
    factory.save_rows(RecipeRow(user_id=family.owner.id, id=RECIPE_ID, suggestion_index=0))
    member = RecipeClient(client, factory, family.members[0])

    assert member.get_collection()["recipes"] == []
    assert get_error(member.set_saved(RECIPE_ID)) == (404, "not_found")


def test_have_and_missing_follow_the_pantry(client_with_saved_recipe):
    assert get_ingredient(client_with_saved_recipe, "egg")["stockedServings"] == 0

    client_with_saved_recipe.stock_pantry(["egg"])

    assert get_ingredient(client_with_saved_recipe, "egg")["stockedServings"] == 12


def test_recipe_follows_the_current_language(client_with_saved_recipe):
    client_with_saved_recipe.send_request("PATCH", "/profile", json={"language": "zh"})

    assert "炒" in client_with_saved_recipe.get_collection()["recipes"][0]["title"]


def test_saved_recipe_marks_an_avoided_food(client_with_saved_recipe):
    client_with_saved_recipe.set_foods_to_avoid(allergens=["egg"])

    assert get_ingredient(client_with_saved_recipe, "egg")["isAvoided"]


def test_earlier_suggestion_with_a_newly_avoided_food_is_hidden(client, factory, user):
    factory.save_rows(RecipeRow(user_id=user.id, id=RECIPE_ID, suggestion_index=0))
    recipe_client = RecipeClient(client, factory, user)

    recipe_client.set_foods_to_avoid(foodIds=["egg"])

    assert recipe_client.get_collection()["recipes"] == []


def test_cook_tonight_picks_the_recipe_for_what_expires(client_with_saved_recipe, factory, user):
    factory.save_rows(RecipeRow(user_id=user.id, id="nikujaga", suggestion_index=0))
    client_with_saved_recipe.stock_pantry()
    client_with_saved_recipe.stock_pantry(
        ["tomato"], expiryDate=(TODAY + timedelta(days=1)).isoformat()
    )

    assert (
        client_with_saved_recipe.get_collection()["tonightId"],
        client_with_saved_recipe.get_runs_left(),
    ) == (RECIPE_ID, 3)


def test_purchases_name_each_missing_food_once(client_with_saved_recipe):
    client_with_saved_recipe.stock_pantry(["sugar", "green_onion", "garlic", "soy_sauce"])

    purchases = client_with_saved_recipe.get_proposal(RECIPE_ID, "purchases", servings=2).json()

    assert sorted(entry["foodId"] for entry in purchases) == ["egg", "tomato"]


def test_deductions_name_pantry_items(client_with_saved_recipe, factory, user):
    item_id = factory.create_pantry_item(user, foodId="egg", quantity=1, unit="piece")

    deductions = client_with_saved_recipe.get_proposal(RECIPE_ID, "deductions", servings=2).json()

    assert deductions == [{"itemId": str(item_id), "quantity": 1, "unit": "piece"}]


@pytest.mark.parametrize("servings", [0, 13, "two"])
def test_invalid_servings_are_refused(client_with_saved_recipe, servings):
    response = client_with_saved_recipe.get_proposal(RECIPE_ID, "deductions", servings=servings)

    assert get_error(response)[1] == "validation_failed"


def test_foods_to_avoid_are_stored_without_duplicates(client_with_saved_recipe):
    client_with_saved_recipe.set_foods_to_avoid(
        allergens=["egg", "egg"], isVegetarian=True, foodIds=["leek", "leek"]
    )

    response = client_with_saved_recipe.send_request("GET", "/foods-to-avoid")

    assert response.json() == {"allergens": ["egg"], "isVegetarian": True, "foodIds": ["leek"]}


def test_unknown_food_to_avoid_is_refused(client_with_saved_recipe):
    assert (
        get_error(client_with_saved_recipe.set_foods_to_avoid(foodIds=["unicorn"]))[1]
        == "validation_failed"
    )


def test_same_pantry_gives_less_salt_after_a_high_blood_pressure_reading(client, factory):
    family = factory.create_family()
    owner, member = (
        RecipeClient(client, factory, user) for user in [family.owner, *family.members]
    )
    owner.stock_pantry()

    member.add_checkup(systolic=152, diastolic=96)

    assert compute_mean_salt(member.suggest_recipes()) < compute_mean_salt(owner.suggest_recipes())


def test_health_note_states_the_salt_of_the_recipe(client_with_saved_recipe, factory, user):
    factory.set_plan(user, "premium")
    client_with_saved_recipe.add_checkup(systolic=152, diastolic=96)

    [recipe] = client_with_saved_recipe.get_collection()["recipes"]

    notes = [(note["nutrient"], note["grams"]) for note in recipe["healthNotes"]]
    assert notes == [("salt", recipe["nutrition"]["saltG"])]


def test_lapsed_plan_gets_no_health_note(client_with_saved_recipe, factory, user):
    factory.set_plan(user, "premium")
    client_with_saved_recipe.add_checkup(systolic=152, diastolic=96)

    factory.set_plan(user, "premium", days_left=-1)

    assert client_with_saved_recipe.get_collection()["recipes"][0]["healthNotes"] == []
