import time

import jwt
import pytest

from dev.stand_ins.identity import FakeIdentityProvider
from tests.support import get_error, run_concurrently

EMAIL = "social@example.com"
NONCE = "raw nonce"


@pytest.fixture(params=["apple", "google"])
def provider(request):
    return request.param


@pytest.fixture
def post_token(client, provider):
    def send_token(token, **overrides):
        body = {"identityToken": token, "nonce": NONCE, "language": "fr"}
        return client.post(f"/auth/{provider}", json=body | overrides)

    return send_token


@pytest.fixture
def sign_token(identity_provider, provider):
    return lambda **claims: identity_provider.sign_token(
        provider, **{"email": EMAIL, "nonce": NONCE} | claims
    )


def test_first_sign_in_creates_a_verified_profile(post_token, sign_token):
    profile = post_token(sign_token(), displayName="Zoé").json()["profile"]

    assert [profile[key] for key in ("email", "emailVerified", "displayName", "language")] == [
        EMAIL,
        True,
        "Zoé",
        "fr",
    ]


@pytest.mark.parametrize(("name", "expected"), [(None, "social"), ("N" * 99, "N" * 80)])
def test_missing_display_name_comes_from_the_token(post_token, sign_token, name, expected):
    assert post_token(sign_token(name=name)).json()["profile"]["displayName"] == expected


def test_subject_identifies_the_account_after_an_email_change(post_token, sign_token):
    first = post_token(sign_token(sub="42")).json()
    second = post_token(sign_token(sub="42", email="changed@example.com")).json()

    assert second["profile"] == first["profile"]


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "another-app"},
        {"iss": "https://example.com"},
        {"nonce": "another nonce"},
        {"nonce": None},
        {"exp": int(time.time()) - 3600},
        {"sub": ""},
        {"email": "not an address"},
    ],
    ids=["audience", "issuer", "nonce", "no_nonce", "expired", "subject", "email"],
)
def test_wrong_claim_is_refused(post_token, sign_token, claims):
    assert get_error(post_token(sign_token(**claims))) == (400, "invalid_identity_token")


def test_token_signed_with_another_key_is_refused(post_token, provider):
    token = FakeIdentityProvider().sign_token(provider, email=EMAIL, nonce=NONCE)

    assert get_error(post_token(token)) == (400, "invalid_identity_token")


def test_unsigned_token_is_refused(post_token, sign_token):
    claims = jwt.decode(sign_token(), options={"verify_signature": False})
    token = jwt.encode(
        claims, None, "none", headers=jwt.get_unverified_header(sign_token()) | {"alg": "none"}
    )

    assert get_error(post_token(token)) == (400, "invalid_identity_token")


def test_malformed_token_is_refused(post_token):
    assert get_error(post_token("not.a.token")) == (400, "invalid_identity_token")


def test_provider_without_a_client_id_refuses_every_token(post_token, sign_token, settings):
    settings.apple_client_ids = settings.google_client_ids = []

    assert get_error(post_token(sign_token())) == (400, "invalid_identity_token")


def test_unreachable_keys_are_a_retryable_error(
    post_token, sign_token, identity_provider, monkeypatch
):
    def fail_to_connect(token):
        raise jwt.PyJWKClientConnectionError("timeout")

    monkeypatch.setattr(identity_provider, "get_signing_key_from_jwt", fail_to_connect)

    assert get_error(post_token(sign_token())) == (503, "server_error")


def test_verified_email_links_to_a_verified_account(post_token, sign_token, factory):
    user = factory.create_user(email=EMAIL, email_verified=True)

    assert post_token(sign_token()).json()["profile"]["uid"] == str(user.id)


@pytest.mark.parametrize(
    ("is_account_verified", "token_claim"), [(False, True), (True, False), (True, "false")]
)
def test_unverified_side_prevents_linking(
    post_token, sign_token, factory, is_account_verified, token_claim
):
    factory.create_user(email=EMAIL, email_verified=is_account_verified)

    response = post_token(sign_token(email_verified=token_claim))

    assert get_error(response) == (409, "password_sign_in_required")


@pytest.mark.parametrize("has_account", [False, True])
def test_concurrent_first_sign_ins_all_succeed(post_token, sign_token, factory, has_account):
    if has_account:
        factory.create_user(email=EMAIL, email_verified=True)
    token = sign_token()

    responses = run_concurrently([lambda: post_token(token)] * 4)

    assert [response.status_code for response in responses] == [200] * 4
