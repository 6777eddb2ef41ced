from functools import partial
from uuid import uuid4

import pytest

from tests.factories import build_pantry_item
from tests.support import get_error, get_sync_state, list_item_names, run_concurrently


@pytest.fixture
def family(factory):
    return factory.create_family()


def create_family(client, user, *, merge_pantry=False):
    return client.post("/family", json={"mergePantry": merge_pantry}, headers=user.headers)


def join_family(client, user, code, *, merge_pantry=False):
    body = {"code": code, "mergePantry": merge_pantry}
    return client.post("/family/join", json=body, headers=user.headers)


def remove_member(client, user, member):
    return client.delete(f"/family/members/{member.id}", headers=user.headers)


@pytest.mark.parametrize("tier", ["free", "premium"])
def test_creation_needs_the_family_plan(client, factory, tier):
    response = create_family(client, factory.create_user(tier=tier))

    assert get_error(response) == (403, "family_plan_required")


def test_member_cannot_create_a_second_family(client, family):
    assert get_error(create_family(client, family.members[0])) == (409, "already_in_family")


def test_creation_can_merge_the_owners_pantry(client, factory):
    owner = factory.create_user(tier="family")
    factory.create_pantry_item(owner, name="Rice")

    create_family(client, owner, merge_pantry=True)

    pantry_id = get_sync_state(client, owner)["pantryId"]
    assert pantry_id != str(owner.pantry_id)
    assert list_item_names(client, owner, "pantries", pantry_id) == ["Rice"]


def test_joining_switches_to_the_familys_containers_and_tier(client, user, family):
    join_family(client, user, family.invite_code.lower())

    state = get_sync_state(client, user)
    assert (state["pantryId"], state["defaultListId"]) == (
        str(family.pantry_id),
        str(family.list_id),
    )
    assert (state["profile"]["familyId"], state["profile"]["tier"]) == (str(family.id), "family")


def test_only_the_owner_sees_the_code(client, family):
    codes = [
        client.get("/family", headers=user.headers).json()["inviteCode"]
        for user in (family.owner, family.members[0])
    ]

    assert codes == [family.invite_code, None]


def test_merge_copies_items_under_new_ids_and_tombstones_the_originals(
    client, factory, user, family
):
    factory.create_pantry_item(family.owner, name="Rice")
    item_ids = [str(factory.create_pantry_item(user, name=name)) for name in ("Tofu", "Miso")]

    join_family(client, user, family.invite_code, merge_pantry=True)

    own, shared = (
        client.get(f"/pantries/{pantry_id}/items", headers=user.headers).json()["records"]
        for pantry_id in (user.pantry_id, family.pantry_id)
    )
    assert own == [
        {"id": item_ids[0], "revision": 3, "item": None},
        {"id": item_ids[1], "revision": 4, "item": None},
    ]
    assert [(r["revision"], r["item"]["name"]) for r in shared] == [
        (1, "Rice"),
        (2, "Tofu"),
        (3, "Miso"),
    ]
    assert not {record["id"] for record in shared} & set(item_ids)


def test_joining_without_a_merge_keeps_the_pantry_private(client, factory, user, family):
    factory.create_pantry_item(user, name="Tofu")

    join_family(client, user, family.invite_code)

    assert list_item_names(client, user, "pantries", user.pantry_id) == ["Tofu"]
    assert list_item_names(client, user, "pantries", family.pantry_id) == []


def test_writes_during_a_merge_are_not_lost(client, user, family):
    def put_item():
        path = f"/pantries/{user.pantry_id}/items/{uuid4()}"
        return client.put(path, json=build_pantry_item(), headers=user.headers)

    merge = partial(join_family, client, user, family.invite_code, merge_pantry=True)
    run_concurrently([*[put_item] * 4, merge, *[put_item] * 4])

    own_names = list_item_names(client, user, "pantries", user.pantry_id)
    assert len(own_names + list_item_names(client, user, "pantries", family.pantry_id)) == 8


def test_sixth_member_is_refused(client, factory, user):
    family = factory.create_family(member_count=5)

    assert get_error(join_family(client, user, family.invite_code)) == (409, "family_full")


def test_simultaneous_joins_for_the_last_slot_admit_exactly_one(client, factory):
    family = factory.create_family(member_count=4)
    candidates = [factory.create_user() for _ in range(6)]

    responses = run_concurrently(
        [partial(join_family, client, candidate, family.invite_code) for candidate in candidates]
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5
    assert len(client.get("/family", headers=family.owner.headers).json()["members"]) == 6


def test_simultaneous_joins_of_two_families_admit_to_one(client, factory, user):
    codes = [factory.create_family().invite_code for _ in range(2)]

    responses = run_concurrently([partial(join_family, client, user, code) for code in codes])

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_joining_again_changes_nothing(client, family):
    response = join_family(client, family.members[0], family.invite_code)

    assert len(response.json()["members"]) == 2


def test_guest_of_the_familys_list_can_become_a_member(client, factory, family):
    guest = factory.create_guest(family.owner, family.list_id)

    assert join_family(client, guest, family.invite_code).status_code == 200


def test_regeneration_invalidates_the_old_code(client, user, family):
    client.post("/family/invite/regenerate", headers=family.owner.headers)

    assert get_error(join_family(client, user, family.invite_code)) == (404, "code_not_found")


def test_invite_mail_holds_the_code(client, family, task_queue):
    body = {"email": "friend@example.com"}

    client.post("/family/invite/email", json=body, headers=family.owner.headers)

    assert family.invite_code in task_queue.mails[0].body.splitlines()


def test_member_who_leaves_returns_to_their_own_containers_and_tier(client, family):
    member = family.members[0]

    remove_member(client, member, member)

    state = get_sync_state(client, member)
    assert {c["id"] for c in state["containers"]} == {str(member.pantry_id), str(member.list_id)}
    assert (state["profile"]["familyId"], state["profile"]["tier"]) == (None, "free")


def test_removed_member_cannot_return_with_the_codes_that_they_knew(client, family):
    member = family.members[0]
    list_invite = client.post(f"/lists/{family.list_id}/invite", headers=member.headers).json()

    remove_member(client, family.owner, member)

    assert join_family(client, member, family.invite_code).status_code == 404
    assert client.post("/lists/join", json=list_invite, headers=member.headers).status_code == 404


def test_owner_cannot_remove_a_member_of_another_family(client, factory, family):
    outsider = factory.create_family().members[0]

    assert get_error(remove_member(client, family.owner, outsider)) == (404, "not_found")


def test_owner_cannot_leave(client, family):
    assert get_error(remove_member(client, family.owner, family.owner)) == (403, "forbidden")


def test_ending_the_family_leaves_the_owner_a_copy(client, factory, family):
    factory.create_pantry_item(family.members[0], name="Rice")

    client.delete("/family", headers=family.owner.headers)

    assert list_item_names(client, family.owner, "pantries", family.owner.pantry_id) == ["Rice"]
    assert get_sync_state(client, family.members[0])["profile"]["familyId"] is None
