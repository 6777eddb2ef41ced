from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from ripely.core.clock import get_current_time
from ripely.families.service import end_family_if_overdue
from ripely.families.tasks import end_overdue_families
from tests.factories import build_pantry_item, create_stamp
from tests.support import get_error, get_sync_state, list_item_names


@pytest.fixture
def family(factory):
    family = factory.create_family()
    factory.create_pantry_item(family.members[0], name="Rice")
    factory.create_list_item(family.members[0], name="Salt")
    factory.set_plan(family.owner, "family", days_left=-2)
    return family


@pytest.fixture
def member(family):
    return family.members[0]


@pytest.fixture
def item_path(family):
    return f"/pantries/{family.pantry_id}/items/{uuid4()}"


def test_state_says_until_when_the_family_is_read_only(client, family, member):
    containers = get_sync_state(client, member)["containers"]

    deadlines = {(c["ownerType"], c["readOnlyUntil"]) for c in containers}
    deadlines.remove(("user", None))
    ((_, deadline),) = deadlines
    expected_deadline = get_current_time() + timedelta(days=5)
    assert abs(datetime.fromisoformat(deadline) - expected_deadline) < timedelta(minutes=5)


def test_items_stay_readable(client, family, member):
    assert list_item_names(client, member, "pantries", family.pantry_id) == ["Rice"]


def test_new_edit_is_refused(client, member, item_path):
    response = client.put(item_path, json=build_pantry_item(), headers=member.headers)

    assert get_error(response) == (403, "read_only")


def test_new_delete_is_refused(client, member, item_path):
    assert get_error(client.delete(item_path, headers=member.headers)) == (403, "read_only")


def test_offline_edit_from_before_the_lapse_is_accepted(client, member, item_path):
    item = build_pantry_item(updatedAt=create_stamp(days=-3))

    assert client.put(item_path, json=item, headers=member.headers).status_code == 200


def test_offline_delete_from_before_the_lapse_is_accepted(client, member, item_path):
    parameters = {"updatedAt": create_stamp(days=-3)}

    assert client.delete(item_path, params=parameters, headers=member.headers).status_code == 200


def test_stamp_beyond_the_expiry_is_accepted_while_the_plan_runs(
    client, factory, family, member, item_path
):
    factory.set_plan(family.owner, "family", days_left=0.1)
    item = build_pantry_item(updatedAt=create_stamp(hours=12))

    assert client.put(item_path, json=item, headers=member.headers).status_code == 200


def test_member_loses_premium(client, member):
    assert not get_sync_state(client, member)["entitlements"]["hasPremium"]


def test_member_keeps_a_plan_of_their_own(client, factory, member):
    factory.set_plan(member, "premium")

    assert get_sync_state(client, member)["profile"]["tier"] == "premium"


def test_nobody_can_join(client, user, family):
    body = {"code": family.invite_code, "mergePantry": False}

    response = client.post("/family/join", json=body, headers=user.headers)

    assert get_error(response) == (409, "family_inactive")


def test_renewal_restores_writing(client, factory, family, member, item_path):
    factory.set_plan(family.owner, "family")

    assert (
        client.put(item_path, json=build_pantry_item(), headers=member.headers).status_code == 200
    )


def test_family_survives_the_grace_period(client, resources, family, member):
    end_overdue_families(resources)

    assert get_sync_state(client, member)["profile"]["familyId"] == str(family.id)


def test_overdue_family_ends_with_one_copy_for_the_owner(
    client, factory, resources, family, member
):
    owner = family.owner
    factory.set_plan(owner, "family", days_left=-7)

    end_overdue_families(resources)
    end_overdue_families(resources)

    assert list_item_names(client, owner, "pantries", owner.pantry_id) == ["Rice"]
    assert list_item_names(client, owner, "lists", owner.list_id) == ["Salt"]
    assert get_sync_state(client, member)["pantryId"] == str(member.pantry_id)


def test_renewal_after_the_task_listed_the_family_saves_it(
    client, factory, session, family, member
):
    factory.set_plan(family.owner, "family")

    end_family_if_overdue(session, owner_id=family.owner.id)
    session.commit()

    assert get_sync_state(client, member)["profile"]["familyId"] == str(family.id)
