"""The sync rules, on both kinds of container."""

from dataclasses import dataclass, replace
from uuid import uuid4

import pytest

from ripely.accounts import dependencies
from ripely.core.rate_limits import MINUTE, RateLimit
from ripely.sync import items
from ripely.sync.models import Container
from tests.factories import build_list_item, build_pantry_item, create_stamp
from tests.support import get_error, run_concurrently


@dataclass(frozen=True)
class ItemsClient:
    client: object
    headers: dict
    collection: str
    container_id: object
    build_item: object

    @property
    def path(self):
        return f"/{self.collection}/{self.container_id}/items"

    def put_item(self, item_id, **overrides):
        body = self.build_item(**overrides)
        return self.client.put(f"{self.path}/{item_id}", json=body, headers=self.headers)

    def delete_item(self, item_id):
        return self.client.delete(f"{self.path}/{item_id}", headers=self.headers)

    def list_items(self, since=0):
        return self.client.get(self.path, params={"since": since}, headers=self.headers)


@pytest.fixture(params=["pantries", "lists"])
def api(request, client, user):
    if request.param == "pantries":
        return ItemsClient(client, user.headers, "pantries", user.pantry_id, build_pantry_item)
    return ItemsClient(client, user.headers, "lists", user.list_id, build_list_item)


@pytest.fixture
def item_id():
    return str(uuid4())


def test_put_returns_the_stored_record(api, user, item_id):
    item = api.build_item()

    response = api.put_item(item_id, **item)

    expected_item = {**item, "id": item_id, "addedBy": str(user.id)}
    assert response.json() == {"id": item_id, "revision": 1, "item": expected_item}


def test_list_returns_what_put_returned(api, item_id):
    record = api.put_item(item_id, name='"卵" \\ 🥚', quantity=0.1, unit="kg").json()

    assert api.list_items().json() == {"records": [record], "cursor": 1, "hasMore": False}


def test_newer_edit_wins(api, item_id):
    api.put_item(item_id, name="Old", updatedAt=create_stamp(minutes=-1))

    record = api.put_item(item_id, name="New").json()

    assert (record["revision"], record["item"]["name"]) == (2, "New")
    assert api.list_items().json()["records"] == [record]


def test_older_edit_gets_the_stored_record(api, item_id):
    stored = api.put_item(item_id, name="New").json()

    assert api.put_item(item_id, name="Old", updatedAt=create_stamp(minutes=-1)).json() == stored


def test_tie_keeps_the_stored_record(api, item_id):
    stamp = create_stamp()
    stored = api.put_item(item_id, name="First", updatedAt=stamp).json()

    assert api.put_item(item_id, name="Second", updatedAt=stamp).json() == stored


def test_stamp_more_than_a_day_ahead_is_refused(api, item_id):
    response = api.put_item(item_id, updatedAt=create_stamp(hours=25))

    assert get_error(response) == (400, "clock_ahead")
    assert api.list_items().json()["records"] == []


def test_stamp_less_than_a_day_ahead_is_stored_unchanged(api, item_id):
    stamp = create_stamp(hours=23)

    assert api.put_item(item_id, updatedAt=stamp).json()["item"]["updatedAt"] == stamp


def test_delete_wins_over_a_later_edit(api, item_id):
    api.put_item(item_id)
    api.delete_item(item_id)

    record = api.put_item(item_id, updatedAt=create_stamp(hours=1)).json()

    assert record == {"id": item_id, "revision": 2, "item": None}
    assert api.list_items().json()["records"] == [record]


def test_delete_wins_over_a_delayed_first_put(api, item_id):
    api.delete_item(item_id)

    assert api.put_item(item_id).json()["item"] is None


def test_repeated_delete_keeps_its_revision(api, item_id):
    api.put_item(item_id)

    assert api.delete_item(item_id).json() == api.delete_item(item_id).json()


def test_since_returns_only_later_changes(api):
    api.put_item(uuid4())
    cursor = api.list_items().json()["cursor"]
    later_record = api.put_item(uuid4()).json()

    assert api.list_items(since=cursor).json()["records"] == [later_record]


def test_pages_return_every_change_once_in_order(api, monkeypatch):
    monkeypatch.setattr(items, "PAGE_SIZE", 2)
    expected = [
        (api.put_item(uuid4()) if is_put else api.delete_item(uuid4())).json()
        for is_put in (True, False, True, True, False)
    ]

    pages = [api.list_items().json()]
    while pages[-1]["hasMore"]:
        pages.append(api.list_items(since=pages[-1]["cursor"]).json())

    assert [page["records"] for page in pages] == [expected[:2], expected[2:4], expected[4:]]


def test_concurrent_writes_get_consecutive_revisions(api):
    responses = run_concurrently([lambda: api.put_item(uuid4())] * 12)

    assert sorted(response.json()["revision"] for response in responses) == list(range(1, 13))


def test_concurrent_retries_store_one_revision(api, item_id):
    stamp = create_stamp()

    responses = run_concurrently([lambda: api.put_item(item_id, updatedAt=stamp)] * 6)

    assert {response.json()["revision"] for response in responses} == {1}


def test_stranger_gets_not_found(api, factory, item_id):
    api.put_item(item_id)
    stranger = replace(api, headers=factory.create_user().headers)

    responses = [stranger.list_items(), stranger.put_item(item_id), stranger.delete_item(item_id)]

    assert {get_error(response) for response in responses} == {(404, "not_found")}


def test_container_of_the_other_kind_is_not_found(api, user, item_id):
    other_id = user.list_id if api.collection == "pantries" else user.pantry_id

    assert get_error(replace(api, container_id=other_id).put_item(item_id)) == (404, "not_found")


def test_item_id_is_scoped_to_its_container(api, factory, item_id):
    other = factory.create_user()
    other_id = other.pantry_id if api.collection == "pantries" else other.list_id
    stored = api.put_item(item_id).json()

    replace(api, headers=other.headers, container_id=other_id).delete_item(item_id)

    assert api.list_items().json()["records"] == [stored]


def fill_container(session, api):
    container = session.get(Container, api.container_id)
    container.item_count = 100_000 if api.collection == "pantries" else 10_000
    session.commit()


def test_full_container_refuses_a_new_item(api, session, item_id):
    fill_container(session, api)

    assert get_error(api.put_item(item_id)) == (409, "container_full")


def test_full_container_accepts_an_edit(api, session, item_id):
    api.put_item(item_id, updatedAt=create_stamp(minutes=-1))
    fill_container(session, api)

    assert api.put_item(item_id).json()["revision"] == 2


def test_delete_frees_a_slot_of_a_full_container(api, session, item_id):
    api.put_item(item_id)
    fill_container(session, api)

    api.delete_item(item_id)

    assert api.put_item(uuid4()).status_code == 200


@pytest.fixture
def api_at_record_limit(api, item_id, monkeypatch):
    """Its container holds one tombstone and the item `item_id`."""
    monkeypatch.setattr(items, "MAX_RECORD_COUNT", 2)
    api.delete_item(uuid4())
    api.put_item(item_id, updatedAt=create_stamp(minutes=-1))
    return api


def test_record_limit_refuses_a_new_tombstone(api_at_record_limit):
    assert get_error(api_at_record_limit.delete_item(uuid4())) == (409, "container_full")


def test_record_limit_refuses_a_new_item_even_after_a_delete(api_at_record_limit, item_id):
    api_at_record_limit.delete_item(item_id)

    assert get_error(api_at_record_limit.put_item(uuid4())) == (409, "container_full")


def test_record_limit_accepts_changes_to_a_stored_item(api_at_record_limit, item_id):
    responses = [api_at_record_limit.put_item(item_id), api_at_record_limit.delete_item(item_id)]

    assert [response.json()["revision"] for response in responses] == [3, 4]


def test_edits_do_not_count_towards_the_record_limit(api, item_id, monkeypatch):
    monkeypatch.setattr(items, "MAX_RECORD_COUNT", 2)
    for minutes in range(3):
        api.put_item(item_id, updatedAt=create_stamp(minutes=minutes))

    assert api.put_item(uuid4()).status_code == 200


def test_item_routes_count_against_the_request_limit(api, monkeypatch):
    monkeypatch.setattr(dependencies, "REQUEST_LIMIT", RateLimit("test", 1, MINUTE))
    api.list_items()

    assert get_error(api.put_item(uuid4())) == (429, "rate_limited")


def test_revoked_session_cannot_write(api, client):
    client.post("/auth/logout", headers=api.headers)

    assert get_error(api.put_item(uuid4())) == (401, "unauthorized")
