"""The password reset of an unverified account, whose email address may be someone else's."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import date
from uuid import uuid4

import pytest

from ripely.accounts import recovery
from ripely.accounts.models import Identity
from ripely.accounts.schemas import PasswordResetConfirmation
from ripely.checkups.models import CheckupRow
from ripely.core.resources import open_transaction
from ripely.subscriptions.models import Tier
from tests.accounts.support import NEW_PASSWORD, reset_password, wait_for_blocked_statement
from tests.factories import build_pantry_item
from tests.scans.support import SAMPLE_DIRECTORY, start_job
from tests.support import create_headers, get_error, get_sync_state, list_item_names, log_in


@pytest.fixture
def reset_account(client, request_code):
    """Return a function that completes a reset, and returns the user with the new session."""

    def complete_reset(user, **options):
        response = reset_password(client, user.email, request_code(user), **options)
        assert response.status_code == 200
        return replace(user, headers=create_headers(response))

    return complete_reset


def add_checkup(factory, user):
    factory.save_rows(CheckupRow(user_id=user.id, id=uuid4(), date=date(2026, 11, 2), ldl=150))


def add_guest(factory, user):
    factory.create_guest(user, user.list_id)


def get_device_token(client, user):
    return log_in(client, user.email).json()["deviceToken"]


def count_checkups(client, user):
    return len(client.get("/checkups", headers=user.headers).json())


def list_all_item_names(client, user):
    collections = {"pantry": "pantries", "list": "lists"}
    return sorted(
        name
        for container in get_sync_state(client, user)["containers"]
        for name in list_item_names(client, user, collections[container["kind"]], container["id"])
    )


def test_verified_account_keeps_its_checkups(client, factory, reset_account):
    user = factory.create_user(email_verified=True)
    add_checkup(factory, user)

    assert count_checkups(client, reset_account(user)) == 1


def test_device_token_keeps_the_checkups(client, factory, user, reset_account):
    add_checkup(factory, user)
    tokens = [get_device_token(client, factory.create_user()), get_device_token(client, user)]

    assert count_checkups(client, reset_account(user, deviceTokens=tokens)) == 1


def test_device_token_keeps_the_family(client, factory, reset_account):
    family = factory.create_family()

    owner = reset_account(family.owner, deviceTokens=[get_device_token(client, family.owner)])

    assert len(client.get("/family", headers=owner.headers).json()["members"]) == 2


def test_device_token_does_not_replace_the_code(client, user, request_code):
    request_code(user)
    tokens = [get_device_token(client, user)]

    response = reset_password(client, user.email, "wrong", deviceTokens=tokens)

    assert get_error(response) == (400, "invalid_code")


def test_device_token_of_another_account_proves_nothing(client, factory, user, request_code):
    add_checkup(factory, user)
    tokens = [get_device_token(client, factory.create_user())]

    response = reset_password(client, user.email, request_code(user), deviceTokens=tokens)

    assert get_error(response) == (409, "ownership_unproven")


def test_verified_account_gets_no_device_token(client, factory):
    assert get_device_token(client, factory.create_user(email_verified=True)) is None


@pytest.mark.parametrize("add_data", [add_checkup, add_guest])
def test_reset_that_would_lose_data_is_refused(client, factory, user, request_code, add_data):
    add_data(factory, user)

    response = reset_password(client, user.email, request_code(user))

    assert get_error(response) == (409, "ownership_unproven")


def test_refusal_changes_nothing(client, factory, user, request_code):
    add_checkup(factory, user)
    add_guest(factory, user)
    state = get_sync_state(client, user)

    reset_password(client, user.email, request_code(user))

    assert (get_sync_state(client, user), count_checkups(client, user)) == (state, 1)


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

    assert count_checkups(client, reset_account(user, acceptDataLoss=True)) == 0


def test_scans_are_deleted_with_their_files(client, factory, resources, run_tasks, reset_account):
    user = factory.create_user(tier=Tier.PREMIUM)
    start_job(client, user, "checkup", (SAMPLE_DIRECTORY / "checkup.pdf").read_bytes())

    user = reset_account(user)
    run_tasks()

    assert client.get("/scan-jobs", headers=user.headers).json() == []
    assert resources.storage.list_user_files(user.id) == []


def test_identities_are_unlinked(factory, user, session, reset_account):
    factory.save_rows(Identity(provider="google", subject="42", user_id=user.id))

    reset_account(user)

    assert session.get(Identity, ("google", "42")) is None


@pytest.mark.parametrize("is_owner", [True, False])
def test_family_shares_no_item_afterwards(client, factory, reset_account, is_owner):
    family = factory.create_family()
    member = family.members[0]
    user, other = (family.owner, member) if is_owner else (member, family.owner)
    factory.create_pantry_item(other, name="Rice")

    user = reset_account(user, acceptDataLoss=True)
    factory.create_pantry_item(user, name="Milk")

    assert list_all_item_names(client, other) == ["Rice"]
    assert list_all_item_names(client, user) == ["Milk"]


@pytest.mark.parametrize("is_owner", [True, False])
def test_list_shares_no_item_afterwards(client, factory, reset_account, is_owner):
    owner = factory.create_user()
    guest = factory.create_guest(owner, owner.list_id)
    user, other = (owner, guest) if is_owner else (guest, owner)
    factory.create_list_item(owner, name="Salt")

    user = reset_account(user, acceptDataLoss=True)
    factory.create_list_item(user, name="Onion")

    assert list_all_item_names(client, other) == ["Salt"]
    assert list_all_item_names(client, user) == ["Onion"]


def test_family_without_members_leaves_its_pantry_to_the_owner_and_its_list_to_the_guest(
    client, factory, reset_account
):
    family = factory.create_family(member_count=0)
    guest = factory.create_guest(family.owner, family.list_id)
    factory.create_pantry_item(family.owner, name="Rice")
    factory.create_list_item(family.owner, name="Salt")

    owner = reset_account(family.owner, acceptDataLoss=True)

    assert list_all_item_names(client, owner) == ["Rice"]
    assert list_all_item_names(client, guest) == ["Salt"]


def test_unused_invite_code_stops_working(client, factory, user, reset_account):
    invite = client.post(f"/lists/{user.list_id}/invite", headers=user.headers).json()

    reset_account(user)

    response = client.post("/lists/join", json=invite, headers=factory.create_user().headers)
    assert get_error(response) == (404, "code_not_found")


def test_private_items_are_kept(client, factory, user, reset_account):
    factory.create_pantry_item(user, name="Rice")
    factory.create_list_item(user, name="Salt")

    assert list_all_item_names(client, reset_account(user)) == ["Rice", "Salt"]


def test_edit_that_another_phone_queued_can_still_be_sent(client, user, reset_account):
    path = f"/pantries/{user.pantry_id}/items/{uuid4()}"

    response = client.put(path, json=build_pantry_item(), headers=reset_account(user).headers)

    assert response.status_code == 200


@pytest.mark.parametrize("action", ["invite to a list", "join a family"])
def test_sharing_that_waited_for_the_reset_is_refused(
    client, factory, user, resources, request_code, action
):
    family_join = {"code": factory.create_family().invite_code, "mergePantry": False}
    path, body = {
        "invite to a list": (f"/lists/{user.list_id}/invite", None),
        "join a family": ("/family/join", family_join),
    }[action]
    confirmation = PasswordResetConfirmation(
        email=user.email, code=request_code(user), password=NEW_PASSWORD
    )

    with ThreadPoolExecutor() as executor, open_transaction(resources) as session:
        recovery.reset_password(session, resources.settings, confirmation)
        request = executor.submit(client.post, path, json=body, headers=user.headers)
        wait_for_blocked_statement(resources)

    assert get_error(request.result()) == (401, "unauthorized")
