import json
from uuid import uuid4

import pytest

from tests.factories import build_pantry_item


@pytest.fixture
def put_item(client, user):
    def send_item(**overrides):
        # json.dumps can write NaN and lone surrogates, which the HTTP client refuses.
        return client.put(
            f"/pantries/{user.pantry_id}/items/{uuid4()}",
            content=json.dumps(build_pantry_item(**overrides)),
            headers={**user.headers, "Content-Type": "application/json"},
        )

    return send_item


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("quantity", 0),
        ("quantity", -1),
        ("quantity", "abc"),
        ("quantity", None),
        ("quantity", 1_000_001),
        ("quantity", float("nan")),
        ("name", ""),
        ("name", " \u3000"),
        ("name", "あ" * 81),
        ("name", "a\x00b"),
        ("name", "a\ud83d"),
        ("barcode", "\x00"),
        ("unit", "\ud83d"),
        ("location", "garage"),
        ("expiryDate", "2027-02-30"),
        ("updatedAt", "2027-01-10T12:00:00"),
        ("updatedAt", "0001-01-01T00:00:00+14:00"),
    ],
)
def test_invalid_field_is_named_and_nothing_is_stored(client, user, put_item, field, value):
    response = put_item(**{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [field])
    page = client.get(f"/pantries/{user.pantry_id}/items", headers=user.headers).json()
    assert page["records"] == []


@pytest.mark.parametrize(
    "values",
    [
        {"name": "🥛" * 80},
        {"name": "'); DROP TABLE users; --"},
        {"quantity": 0.1},
        {"quantity": 0, "status": "used"},
        {"expiryDate": "2019-07-19"},
    ],
)
def test_valid_values_are_stored_unchanged(client, user, put_item, values):
    put_item(**values)

    page = client.get(f"/pantries/{user.pantry_id}/items", headers=user.headers).json()
    assert values.items() <= page["records"][0]["item"].items()


def test_author_cannot_be_set_by_the_client(user, put_item):
    assert put_item(addedBy=str(uuid4())).json()["item"]["addedBy"] == str(user.id)
