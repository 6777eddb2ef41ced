import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import ValidationError
from redis import RedisError

from dev.settings import IDENTITY_CLIENT_ID
from ripely.accounts.apple_revocation import EXCHANGE_CODE_TASK, REVOKE_TOKEN_TASK
from ripely.core.settings import Settings
from ripely.worker import TASKS
from tests.accounts.apple_stand_in import REFRESH_TOKEN, serve_apple_api
from tests.support import create_headers

PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
CODE = "authorization-code"


@pytest.fixture
def apple():
    with serve_apple_api() as server:
        yield server


@pytest.fixture
def settings(settings, apple, tmp_path):
    key_file = tmp_path / "key.p8"
    key_file.write_bytes(
        PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    return settings.model_copy(
        update={
            "apple_api_url": apple.url,
            "apple_team_id": "TEAM123456",
            "apple_key_id": "KEY1234567",
            "apple_private_key_file": key_file,
        }
    )


@pytest.fixture
def headers(client, apple, identity_provider):
    """The session of an account that was created with Apple, which has issued `CODE` for it."""
    token = identity_provider.sign_token("apple", email="sam@example.com", nonce="nonce")
    apple.id_tokens_by_code[CODE] = token
    body = {"identityToken": token, "nonce": "nonce", "language": "en"}
    return create_headers(client.post("/auth/apple", json=body))


def delete_account(client, headers, code=CODE):
    body = {"appleAuthorizationCode": code}
    return client.request("DELETE", "/account", headers=headers, json=body)


def test_providers_name_the_linked_identity(client, headers):
    assert client.get("/account/identity-providers", headers=headers).json() == ["apple"]


def test_providers_omit_other_users_identities(client, headers, user):
    assert client.get("/account/identity-providers", headers=user.headers).json() == []


@pytest.mark.parametrize(
    ("path", "expected_fields"),
    [
        ("/auth/token", {"grant_type": "authorization_code", "code": CODE}),
        ("/auth/revoke", {"token": REFRESH_TOKEN, "token_type_hint": "refresh_token"}),
    ],
)
def test_deletion_posts_the_documented_form(
    client, headers, apple, run_tasks, path, expected_fields
):
    delete_account(client, headers)

    run_tasks()

    form = apple.forms_by_path[path]
    assert form.keys() == {"client_id", "client_secret", *expected_fields}
    assert form.items() >= (expected_fields | {"client_id": IDENTITY_CLIENT_ID}).items()


def test_client_secret_is_signed_with_the_configured_key(client, headers, apple, run_tasks):
    delete_account(client, headers)

    run_tasks()

    secret = jwt.decode_complete(
        apple.forms_by_path["/auth/revoke"]["client_secret"],
        jwt.Key.load(PRIVATE_KEY.public_key(), "ES256"),
        algorithms=["ES256"],
        audience="https://appleid.apple.com",
        options={"require": ["iat", "exp"]},
    )
    assert (secret["header"]["kid"], secret["payload"]["iss"], secret["payload"]["sub"]) == (
        "KEY1234567",
        "TEAM123456",
        IDENTITY_CLIENT_ID,
    )


def test_code_of_another_apple_account_revokes_nothing(
    client, headers, apple, identity_provider, run_tasks
):
    apple.id_tokens_by_code[CODE] = identity_provider.sign_token(
        "apple", email="other@example.com", nonce=None
    )
    delete_account(client, headers)

    run_tasks()

    assert list(apple.forms_by_path) == ["/auth/token"]


def test_refused_code_revokes_nothing(client, headers, apple, run_tasks):
    delete_account(client, headers, code="expired")

    run_tasks()

    assert list(apple.forms_by_path) == ["/auth/token"]


def test_account_without_an_apple_identity_calls_nothing(client, user, apple, run_tasks):
    delete_account(client, user.headers)

    run_tasks()

    assert apple.forms_by_path == {}


def test_server_without_a_key_calls_nothing(client, headers, apple, settings, run_tasks):
    settings.apple_private_key_file = None
    delete_account(client, headers)

    run_tasks()

    assert apple.forms_by_path == {}


def test_deletion_does_not_wait_for_apple(client, headers, apple):
    response = delete_account(client, headers)

    assert (response.status_code, apple.forms_by_path) == (204, {})


def test_deletion_succeeds_while_the_broker_is_down(client, headers, task_queue, monkeypatch):
    def fail_to_enqueue(*arguments):
        raise RedisError

    monkeypatch.setattr(task_queue, "enqueue", fail_to_enqueue)

    assert delete_account(client, headers).status_code == 204
    assert client.get("/sync", headers=headers).status_code == 401


@pytest.mark.parametrize(
    ("path", "task_name"),
    [("/auth/token", EXCHANGE_CODE_TASK), ("/auth/revoke", REVOKE_TOKEN_TASK)],
)
def test_outage_at_apple_raises_in_a_retried_task(
    client, headers, apple, run_tasks, path, task_name
):
    apple.failing_path = path
    delete_account(client, headers)

    with pytest.raises(httpx.HTTPStatusError):
        run_tasks()

    assert task_name in {task.name for task in TASKS if task.retry_count > 0}


@pytest.mark.parametrize("name", ["apple_client_ids", "apple_team_id", "apple_key_id"])
def test_key_without_an_identifier_is_refused(settings, name):
    with pytest.raises(ValidationError, match=name.upper()):
        Settings(**settings.model_dump() | {name: ""})
