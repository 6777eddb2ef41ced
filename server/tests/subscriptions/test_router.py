import json
from functools import partial

from ripely.subscriptions.purchases import UnavailablePurchaseVerifier
from tests.factories import create_stamp
from tests.support import get_error, run_concurrently


def submit_purchase(client, user, tier="premium", *, purchase_id="p1", days_left=30):
    receipt = {"purchaseId": purchase_id, "tier": tier, "expiresAt": create_stamp(days=days_left)}
    body = {"receipt": json.dumps(receipt)}
    return client.post("/subscription/purchases", json=body, headers=user.headers)


def test_verified_purchase_grants_its_tier(client, user):
    submit_purchase(client, user)

    assert client.get("/subscription", headers=user.headers).json()["ownTier"] == "premium"


def test_restore_on_the_same_account_succeeds(client, user):
    submit_purchase(client, user)

    assert submit_purchase(client, user).json()["tier"] == "premium"


def test_purchase_cannot_serve_a_second_account(client, factory, user):
    submit_purchase(client, user)

    response = submit_purchase(client, factory.create_user(), "family")

    assert get_error(response) == (409, "purchase_already_used")


def test_simultaneous_submissions_serve_one_account(client, factory):
    submissions = [
        partial(submit_purchase, client, factory.create_user(), tier)
        for tier in ("premium", "family", "premium", "family")
    ]

    responses = run_concurrently(submissions)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_expired_receipt_ends_the_plan(client, user):
    submit_purchase(client, user)

    status = submit_purchase(client, user, days_left=-1).json()

    assert status == {"tier": "free", "ownTier": "free", "expiresAt": None}


def test_family_plan_outranks_a_longer_premium_plan(client, user):
    submit_purchase(client, user, "family")

    assert (
        submit_purchase(client, user, purchase_id="p2", days_left=99).json()["ownTier"] == "family"
    )


def test_downgrade_makes_the_family_read_only(client, user):
    submit_purchase(client, user, "family")
    client.post("/family", json={"mergePantry": False}, headers=user.headers)

    submit_purchase(client, user, "premium")

    assert client.get("/family", headers=user.headers).json()["readOnlyUntil"] is not None


def test_member_has_the_family_tier_without_a_plan_of_their_own(client, factory):
    member = factory.create_family().members[0]

    status = client.get("/subscription", headers=member.headers).json()

    assert status == {"tier": "family", "ownTier": "free", "expiresAt": None}


def test_invalid_receipt_is_refused(client, user):
    response = client.post("/subscription/purchases", json={"receipt": "x"}, headers=user.headers)

    assert get_error(response) == (400, "invalid_purchase")


def test_server_without_a_store_grants_nothing(client, app, user):
    app.state.purchase_verifier = UnavailablePurchaseVerifier()

    assert get_error(submit_purchase(client, user)) == (400, "purchases_unavailable")
