"""The password reset of an unverified account, whose email address may be someone else's."""

from datetime import date, timedelta
from uuid import UUID, uuid4

import pytest

from ripely.accounts.models import Identity
from ripely.checkups.models import CheckupRow
from ripely.core.resources import open_transaction
from ripely.core.storage import build_file_key
from ripely.subscriptions.models import Tier
from ripely.subscriptions.service import grant_plan
from tests.accounts.support import reset_password
from tests.factories import SignedInUser
from tests.recipes.api_client import RecipeClient
from tests.support import create_headers, get_error, get_sync_state, list_item_names, log_in


@pytest.fixture
def reset_account(client, request_code):
    """Return a function that completes a reset, and returns the user who is then signed in."""

    def complete_reset(user, **options):
        response = reset_password(client, user.email, request_code(user), **options)
        assert response.status_code == 200
        headers = create_headers(response)
        state = client.get("/sync", headers=headers).json()
        return SignedInUser(
            id=UUID(state["profile"]["uid"]),
            email=user.email,
            headers=headers,
            pantry_id=state["pantryId"],
            list_id=state["defaultListId"],
        )

    return complete_reset


def add_checkup(factory, user):
    factory.save_rows(CheckupRow(user_id=user.id, id=uuid4(), date=date(2026, 11, 2), ldl=150))


def add_guest(factory, user):
    factory.create_guest(user, user.list_id)


def list_all_item_names(client, user):
    collections = {"pantry": "pantries", "list": "lists"}
    return [
        name
        for container in get_sync_state(client, user)["containers"]
        for name in list_item_names(client, user, collections[container["kind"]], container["id"])
    ]


def test_verified_account_stays_whole(factory, reset_account):
    user = factory.create_user(email_verified=True)
    add_checkup(factory, user)
    add_guest(factory, user)

    assert reset_account(user).id == user.id


def test_device_token_keeps_the_account_whole(client, factory, user, reset_account):
    add_checkup(factory, user)
    add_guest(factory, user)
    device_token = log_in(client, user.email).json()["deviceToken"]

    assert reset_account(user, deviceToken=device_token).id == user.id


def test_device_token_does_not_replace_the_code(client, user, request_code):
    request_code(user)
    device_token = log_in(client, user.email).json()["deviceToken"]

    response = reset_password(client, user.email, "wrong", deviceToken=device_token)

    assert get_error(response) == (400, "invalid_code")


def test_verified_account_gets_no_device_token(client, factory):
    user = factory.create_user(email_verified=True)

    assert log_in(client, user.email).json()["deviceToken"] is None


@pytest.mark.parametrize("add_data", [add_checkup, add_guest])
def test_reset_that_would_lose_data_is_refused(client, factory, user, request_code, add_data):
    add_data(factory, user)

    response = reset_password(client, user.email, request_code(user))

    assert get_error(response) == (409, "ownership_unproven")
    assert log_in(client, user.email).status_code == 200


def test_device_token_of_another_account_proves_nothing(client, factory, user, request_code):
    add_checkup(factory, user)
    device_token = log_in(client, factory.create_user().email).json()["deviceToken"]

    response = reset_password(client, user.email, request_code(user), deviceToken=device_token)

    assert get_error(response) == (409, "ownership_unproven")


def test_refusal_leaves_the_code_valid(client, factory, user, request_code):
    add_checkup(factory, user)
    code = request_code(user)
    reset_password(client, user.email, code)

    assert reset_password(client, user.email, code, acceptDataLoss=True).status_code == 200


def test_wrong_code_reveals_nothing_of_the_account(client, factory, user, request_code):
    add_checkup(factory, user)
    request_code(user)

    assert get_error(reset_password(client, user.email, "wrong")) == (400, "invalid_code")


def test_checkups_are_deleted(client, factory, user, reset_account):
    add_checkup(factory, user)

    new_user = reset_account(user, acceptDataLoss=True)

    assert client.get("/checkups", headers=new_user.headers).json() == []


def test_files_are_deleted(user, resources, reset_account):
    resources.storage.write_file(build_file_key(user.id, "a"), b"x", "image/jpeg")

    reset_account(user)

    assert resources.storage.list_user_files(user.id) == []


def test_identities_are_unlinked(factory, user, session, reset_account):
    factory.save_rows(Identity(provider="google", subject="42", user_id=user.id))

    reset_account(user)

    assert session.get(Identity, ("google", "42")) is None


@pytest.mark.parametrize("is_owner", [True, False])
def test_family_and_new_user_share_no_item(client, factory, reset_account, is_owner):
    family = factory.create_family()
    member = family.members[0]
    user, other = (family.owner, member) if is_owner else (member, family.owner)
    factory.create_pantry_item(other, name="Rice")

    new_user = reset_account(user, acceptDataLoss=True)
    factory.create_pantry_item(new_user, name="Milk")

    assert list_all_item_names(client, other) == ["Rice"]
    assert list_all_item_names(client, new_user) == ["Milk"]


def test_guest_and_new_user_share_no_item(client, factory, user, reset_account):
    guest = factory.create_guest(user, user.list_id)
    factory.create_list_item(user, name="Salt")

    new_user = reset_account(user, acceptDataLoss=True)
    factory.create_list_item(new_user, name="Onion")

    assert list_all_item_names(client, guest) == ["Salt"]
    assert list_all_item_names(client, new_user) == ["Onion"]


def test_unused_invite_code_stops_working(client, factory, user, reset_account):
    invite = client.post(f"/lists/{user.list_id}/invite", headers=user.headers).json()

    reset_account(user)

    response = client.post("/lists/join", json=invite, headers=factory.create_user().headers)
    assert get_error(response) == (404, "code_not_found")


def test_settings_are_kept(client, factory, reset_account):
    user = factory.create_user(display_name="Mika", language="ja", reminder_days=7)
    profile = get_sync_state(client, user)["profile"]

    new_profile = get_sync_state(client, reset_account(user))["profile"]

    changed_names = {name for name in profile if profile[name] != new_profile[name]}
    assert changed_names == {"uid", "createdAt", "emailVerified"}


def test_pantry_and_default_list_are_kept(client, factory, user, reset_account):
    factory.create_pantry_item(user, name="Rice")
    factory.create_list_item(user, name="Salt")

    new_user = reset_account(user)

    assert list_item_names(client, new_user, "pantries", new_user.pantry_id) == ["Rice"]
    assert list_item_names(client, new_user, "lists", new_user.list_id) == ["Salt"]


def test_named_list_is_kept(client, user, reset_account):
    client.post("/lists", json={"name": "Party"}, headers=user.headers)

    containers = get_sync_state(client, reset_account(user))["containers"]

    assert [container["name"] for container in containers if container["name"]] == ["Party"]


def test_items_of_a_family_without_members_are_kept(client, factory, reset_account):
    family = factory.create_family(member_count=0)
    factory.create_guest(family.owner, family.list_id)
    factory.create_pantry_item(family.owner, name="Rice")
    factory.create_list_item(family.owner, name="Salt")

    new_user = reset_account(family.owner, acceptDataLoss=True)

    assert sorted(list_all_item_names(client, new_user)) == ["Rice", "Salt"]


def test_recipes_are_kept(client, factory, user, reset_account):
    recipes = RecipeClient(client, factory, user)
    recipes.stock_pantry()
    suggested_ids = [recipe["id"] for recipe in recipes.suggest_recipes()]

    collection = RecipeClient(client, factory, reset_account(user)).get_collection()

    assert collection["suggestedIds"] == suggested_ids != []


def test_foods_to_avoid_are_kept(client, user, reset_account):
    foods = {"allergens": ["egg"], "isVegetarian": True, "foodIds": ["carrot"]}
    client.put("/foods-to-avoid", json=foods, headers=user.headers)

    assert client.get("/foods-to-avoid", headers=reset_account(user).headers).json() == foods


def test_usage_is_kept(client, factory, user, reset_account):
    factory.set_usage(user, ai_scans=4)

    assert get_sync_state(client, reset_account(user))["entitlements"]["scansLeft"] == 1


def test_plan_is_kept(client, factory, reset_account):
    user = factory.create_user(tier=Tier.PREMIUM)

    assert get_sync_state(client, reset_account(user))["profile"]["tier"] == "premium"


def test_operator_can_still_end_a_grant(client, factory, resources, reset_account):
    new_user = reset_account(factory.create_user(tier=Tier.PREMIUM))

    with open_transaction(resources) as session:
        grant_plan(session, user_id=new_user.id, tier=Tier.FREE, duration=timedelta())

    assert get_sync_state(client, new_user)["profile"]["tier"] == "free"
