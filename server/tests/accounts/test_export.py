from uuid import uuid4

from dev.seed import seed_database
from dev.seed.users import PASSWORD
from ripely.subscriptions.models import Tier
from tests.support import create_headers, log_in


def test_export_holds_the_users_items_and_nobody_elses(client, factory, user):
    factory.create_pantry_item(user, name="Mine")
    factory.create_pantry_item(factory.create_user(), name="Theirs")

    records = client.get("/account/export", headers=user.headers).json()["records"]

    assert [item["name"] for item in records["pantryItems"]] == ["Mine"]


def test_export_holds_no_credentials(client, user):
    client.post("/account/email-verification", headers=user.headers)

    response = client.get("/account/export", headers=user.headers)

    assert "bcrypt" not in response.text
    assert not {"users", "authSessions", "accountCodes"} & set(response.json()["records"])


def test_export_of_a_member_holds_no_record_of_the_owner(client, resources):
    seed_database(resources)
    login = log_in(client, "member@example.com", password=PASSWORD)

    records = client.get("/account/export", headers=create_headers(login)).json()["records"]

    user_ids = {row["userId"] for rows in records.values() for row in rows if "userId" in row}
    assert user_ids == {login.json()["profile"]["uid"]}


def test_export_writes_an_item_as_the_item_routes_do(client, factory, user):
    factory.create_pantry_item(user, name='"卵" \\ 🥚', quantity=0.1)
    page = client.get(f"/pantries/{user.pantry_id}/items", headers=user.headers).json()

    records = client.get("/account/export", headers=user.headers).json()["records"]

    item = page["records"][0]["item"]
    assert records["pantryItems"] == [{**item, "containerId": str(user.pantry_id), "revision": 1}]


def test_export_names_hba1c_as_the_checkup_routes_do(client, factory):
    user = factory.create_user(tier=Tier.PREMIUM)
    checkup = {"date": "2026-01-01", "values": {"hba1c": 6}}
    client.put(f"/checkups/{uuid4()}", json=checkup, headers=user.headers)

    records = client.get("/account/export", headers=user.headers).json()["records"]

    assert records["checkups"][0]["hba1c"] == 6
