from tests.support import get_sync_state


def test_new_user_has_one_pantry_and_one_default_list(client, user):
    state = get_sync_state(client, user)

    shared_fields = {
        "name": None,
        "ownerType": "user",
        "ownerId": str(user.id),
        "revision": 0,
        "readOnlyUntil": None,
        "members": [{"uid": str(user.id), "displayName": "Alex"}],
    }
    assert state["containers"] == [
        {"id": state["pantryId"], "kind": "pantry", **shared_fields},
        {"id": state["defaultListId"], "kind": "list", **shared_fields},
    ]


def test_revision_follows_the_writes(client, factory, user):
    factory.create_list_item(user)

    assert [c["revision"] for c in get_sync_state(client, user)["containers"]] == [0, 1]


def test_guest_of_a_family_sees_its_list_but_keeps_their_own_defaults(client, factory):
    family = factory.create_family()
    guest = factory.create_guest(family.owner, family.list_id)

    state = get_sync_state(client, guest)

    own_ids = [str(guest.pantry_id), str(guest.list_id)]
    assert {c["id"] for c in state["containers"]} == {*own_ids, str(family.list_id)}
    assert [state["pantryId"], state["defaultListId"]] == own_ids


def test_catalog_version_matches_the_catalog(client, user):
    catalog = client.get("/catalog", headers=user.headers).json()

    assert get_sync_state(client, user)["catalogVersion"] == catalog["version"]


def test_statement_count_does_not_grow_with_containers_or_members(
    client, factory, user, statements
):
    def count_statements(user):
        statements.clear()
        get_sync_state(client, user)
        return len(statements)

    owner = factory.create_family(member_count=5).owner

    assert count_statements(owner) == count_statements(user)
