import pytest
from botocore.exceptions import BotoCoreError
from sqlmodel import select

from dev.seed import seed_database
from dev.seed.users import LOGINS, PASSWORD
from ripely.core.storage import build_file_key
from ripely.tables import load_metadata
from tests.support import (
    create_headers,
    get_error,
    get_sync_state,
    list_item_names,
    log_in,
    sign_up,
)

TABLES_WITHOUT_USER_DATA = {"products"}
TABLES = load_metadata().sorted_tables


def is_deleted_with_its_user(table):
    return table.name == "users" or any(
        key.ondelete == "CASCADE" and is_deleted_with_its_user(key.column.table)
        for key in table.foreign_keys
    )


def test_every_table_with_user_data_cascades_from_users():
    names = {table.name for table in TABLES if not is_deleted_with_its_user(table)}

    # Account deletion dissolves the user's family itself.
    assert names == TABLES_WITHOUT_USER_DATA | {"families"}


def test_deleting_every_seeded_account_empties_every_table(client, resources, session):
    seed_database(resources)

    for login in LOGINS:
        headers = create_headers(log_in(client, login.email, password=PASSWORD))
        assert client.delete("/account", headers=headers).status_code == 204

    names = {
        table.name
        for table in TABLES
        if session.connection().scalar(select(table).exists().select())
    }
    assert names <= TABLES_WITHOUT_USER_DATA


def test_deletion_removes_only_the_users_files(client, factory, user, resources):
    other = factory.create_user()
    for owner in (user, other):
        resources.storage.write_file(build_file_key(owner.id, "a"), b"x", "image/jpeg")

    client.delete("/account", headers=user.headers)

    assert resources.storage.list_user_files(user.id) == []
    assert resources.storage.read_file(build_file_key(other.id, "a")) == b"x"


def test_storage_outage_keeps_the_account(client, user, resources, monkeypatch):
    def fail_to_list(user_id):
        raise BotoCoreError

    monkeypatch.setattr(resources.storage, "list_user_files", fail_to_list)

    assert get_error(client.delete("/account", headers=user.headers)) == (503, "server_error")
    assert client.get("/sync", headers=user.headers).status_code == 200


def test_deletion_revokes_the_token(client, user):
    client.delete("/account", headers=user.headers)

    assert client.get("/sync", headers=user.headers).status_code == 401


def test_deletion_frees_the_email(client, user):
    client.delete("/account", headers=user.headers)

    assert sign_up(client, email=user.email).status_code == 201


def test_members_keep_a_copy_when_the_owner_deletes_their_account(client, factory):
    family = factory.create_family(member_count=2)
    factory.create_pantry_item(family.owner, name="Rice")
    factory.create_list_item(family.owner, name="Salt")

    client.delete("/account", headers=family.owner.headers)

    for member in family.members:
        assert get_sync_state(client, member)["pantryId"] == str(member.pantry_id)
        assert list_item_names(client, member, "pantries", member.pantry_id) == ["Rice"]
        assert list_item_names(client, member, "lists", member.list_id) == ["Salt"]


def test_deleted_members_items_stay_without_an_author(client, factory):
    family = factory.create_family()
    factory.create_pantry_item(family.members[0])

    client.delete("/account", headers=family.members[0].headers)

    page = client.get(f"/pantries/{family.pantry_id}/items", headers=family.owner.headers).json()
    assert [record["item"]["addedBy"] for record in page["records"]] == [None]


@pytest.fixture
def shared_list_guest(factory, user):
    factory.create_list_item(user, name="Salt")
    return factory.create_guest(user, user.list_id)


def test_shared_list_passes_to_its_first_guest(client, user, shared_list_guest):
    client.delete("/account", headers=user.headers)

    containers = get_sync_state(client, shared_list_guest)["containers"]
    (summary,) = [container for container in containers if container["id"] == str(user.list_id)]
    assert (summary["name"], summary["ownerId"]) == ("Shared list", str(shared_list_guest.id))
    assert list_item_names(client, shared_list_guest, "lists", user.list_id) == ["Salt"]


def test_list_of_a_family_without_members_passes_to_its_guest(client, factory):
    family = factory.create_family(member_count=0)
    guest = factory.create_guest(family.owner, family.list_id)
    factory.create_list_item(family.owner, name="Salt")

    client.delete("/account", headers=family.owner.headers)

    assert list_item_names(client, guest, "lists", family.list_id) == ["Salt"]


def test_deleted_guest_leaves_the_list_whole(client, user, shared_list_guest):
    client.delete("/account", headers=shared_list_guest.headers)

    assert list_item_names(client, user, "lists", user.list_id) == ["Salt"]


def test_deletion_closes_the_socket_without_prompting_a_sync(user, client):
    with client.websocket_connect("/live", headers=user.headers) as socket:
        client.delete("/account", headers=user.headers)

        assert socket.receive()["type"] == "websocket.close"
