from datetime import timedelta

import jwt
import pytest
import time_machine

from ripely.accounts.auth_router import LOGIN_EMAIL_LIMIT, SIGN_UP_LIMIT
from ripely.accounts.sessions import SESSION_LIFETIME
from ripely.core.clock import get_current_time
from tests.factories import PASSWORD
from tests.support import create_headers, get_error, log_in, run_concurrently, sign_up


def test_sign_up_creates_the_default_profile(client):
    profile = sign_up(client, displayName=" 美香 ", language="ja").json()["profile"]

    expected = {
        "email": "user@example.com",
        "emailVerified": False,
        "displayName": "美香",
        "language": "ja",
        "reminderDays": 3,
        "notificationsOn": True,
        "tier": "free",
        "familyId": None,
    }
    assert {key: profile[key] for key in expected} == expected


@pytest.mark.parametrize("typed_email", [" User@Example.com ", "ｕｓｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ"])
def test_email_variants_name_the_same_account(client, typed_email):
    uid = sign_up(client).json()["profile"]["uid"]

    assert log_in(client, typed_email).json()["profile"]["uid"] == uid


def test_taken_email_is_refused(client):
    sign_up(client)

    assert get_error(sign_up(client, email="USER@example.com")) == (409, "email_taken")


def test_concurrent_sign_ups_create_one_account(client):
    responses = run_concurrently([lambda: sign_up(client)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "no-at-sign"),
        ("email", "a@example.com\r\nBcc: b@example.com"),
        ("password", "1234567"),
        ("password", "x" * 257),
        ("password", "abcdefgh\x00"),
        ("displayName", "\u3000 "),
        ("language", "de"),
    ],
)
def test_invalid_sign_up_names_the_field(client, field, value):
    response = sign_up(client, **{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [field])


def test_passwords_that_differ_after_72_bytes_are_different(client):
    sign_up(client, password="x" * 72 + "a")

    assert log_in(client, password="x" * 72 + "a").status_code == 200
    assert log_in(client, password="x" * 72 + "b").status_code == 400


def test_composed_and_decomposed_passwords_are_equal(client):
    sign_up(client, password="cr\u00e8me br\u00fbl\u00e9e")

    assert log_in(client, password="cre\u0300me bru\u0302le\u0301e").status_code == 200


def test_wrong_password_and_unknown_email_get_the_same_reply(client, user):
    wrong_password = log_in(client, user.email, password="wrong password")
    unknown_email = log_in(client, "nobody@example.com")

    assert get_error(wrong_password) == (400, "invalid_credentials")
    assert wrong_password.json() == unknown_email.json()


def test_account_without_a_password_refuses_any(client, factory):
    user = factory.create_user(password_hash=None)

    assert get_error(log_in(client, user.email)) == (400, "invalid_credentials")


def test_password_guessing_is_rate_limited(client, user):
    for _ in range(LOGIN_EMAIL_LIMIT.request_count):
        log_in(client, user.email, password="wrong password")

    response = log_in(client, user.email, password=PASSWORD)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= LOGIN_EMAIL_LIMIT.window_seconds


def test_sign_ups_are_rate_limited(client):
    for index in range(SIGN_UP_LIMIT.request_count):
        sign_up(client, email=f"user{index}@example.com")

    assert get_error(sign_up(client)) == (429, "rate_limited")


def test_log_out_revokes_only_its_own_token(client, user):
    other_headers = create_headers(log_in(client, user.email))

    client.post("/auth/logout", headers=user.headers)

    assert get_error(client.get("/sync", headers=user.headers)) == (401, "unauthorized")
    assert client.get("/sync", headers=other_headers).status_code == 200


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer abc", "Basic YTpi"])
def test_malformed_credentials_are_unauthorized(client, header):
    response = client.get("/sync", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


def test_token_signed_with_another_key_is_unauthorized(client, user):
    token = user.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    forged_token = jwt.encode(claims, jwt.Key.from_secret("k" * 32, "HS256"), "HS256")

    response = client.get("/sync", headers={"Authorization": f"Bearer {forged_token}"})

    assert get_error(response) == (401, "unauthorized")


def test_unused_session_expires(client, user):
    with time_machine.travel(get_current_time() + SESSION_LIFETIME + timedelta(minutes=1)):
        assert client.get("/sync", headers=user.headers).status_code == 401


def test_use_extends_the_session(client, user):
    start_time = get_current_time()
    with time_machine.travel(start_time + SESSION_LIFETIME * 0.9):
        client.get("/sync", headers=user.headers)

    with time_machine.travel(start_time + SESSION_LIFETIME * 1.5):
        assert client.get("/sync", headers=user.headers).status_code == 200


def test_profile_update_changes_only_the_given_fields(client, user):
    before = client.get("/sync", headers=user.headers).json()["profile"]
    changes = {"reminderDays": 7, "notificationsOn": False}

    client.patch("/profile", json=changes, headers=user.headers)

    assert client.get("/sync", headers=user.headers).json()["profile"] == before | changes


def test_profile_update_cannot_set_the_tier(client, user):
    response = client.patch("/profile", json={"tier": "family"}, headers=user.headers)

    assert response.json()["tier"] == "free"


def test_profile_update_refuses_another_reminder_lead(client, user):
    response = client.patch("/profile", json={"reminderDays": 2}, headers=user.headers)

    assert response.json()["fields"] == ["reminderDays"]


@pytest.mark.parametrize("send_password", [sign_up, log_in])
def test_password_that_is_too_long_once_normalized_is_refused(client, send_password):
    # NFKC expands this ligature to 18 characters.
    response = send_password(client, password="\ufdfa" * 256)

    assert get_error(response) == (422, "validation_failed")
