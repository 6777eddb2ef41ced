"""A request that sends mail fails, and changes nothing, while Redis is down."""

import pytest
from structlog.testing import capture_logs

from dev.processes import create_redis_process
from ripely.core.task_queue import CeleryTaskQueue
from tests.support import get_error, log_in, sign_up

UNAVAILABLE = (503, "server_error")
INVITE = {"email": "friend@example.com"}


@pytest.fixture
def stop_broker(settings, task_queue, tmp_path, monkeypatch):
    with create_redis_process(tmp_path) as redis:
        redis_url = f"redis://127.0.0.1:{redis.port}"
    unreachable_queue = CeleryTaskQueue(settings.model_copy(update={"redis_url": redis_url}))
    # The default log renderer takes seconds to format each outage's traceback.
    with capture_logs():
        yield lambda: monkeypatch.setattr(task_queue, "enqueue", unreachable_queue.enqueue)


def test_sign_up_fails_and_creates_no_account(client, stop_broker):
    stop_broker()

    assert get_error(sign_up(client)) == UNAVAILABLE
    assert get_error(log_in(client)) == (400, "invalid_credentials")


def test_verification_mail_fails_and_keeps_the_earlier_code(client, user, task_queue, stop_broker):
    path = "/account/email-verification"
    client.post(path, headers=user.headers)
    (code,) = filter(str.isdigit, task_queue.mails[0].body.splitlines())
    stop_broker()

    assert get_error(client.post(path, headers=user.headers)) == UNAVAILABLE
    assert client.post(f"{path}/confirm", json={"code": code}, headers=user.headers).is_success


def test_list_invite_fails(client, user, stop_broker):
    stop_broker()

    response = client.post(f"/lists/{user.list_id}/invite/email", json=INVITE, headers=user.headers)

    assert get_error(response) == UNAVAILABLE


def test_family_invite_fails(client, factory, stop_broker):
    owner = factory.create_family().owner
    stop_broker()

    response = client.post("/family/invite/email", json=INVITE, headers=owner.headers)

    assert get_error(response) == UNAVAILABLE


def test_password_reset_fails_alike_with_and_without_an_account(client, user, stop_broker):
    stop_broker()

    known, unknown = (
        client.post("/auth/password-reset", json={"email": email})
        for email in (user.email, "nobody@example.com")
    )

    assert get_error(known) == UNAVAILABLE
    assert (unknown.status_code, unknown.content) == (known.status_code, known.content)
