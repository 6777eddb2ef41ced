from datetime import timedelta

import time_machine

from ripely.accounts.auth_router import RESET_EMAIL_LIMIT
from ripely.accounts.codes import CODE_LIFETIME_MINUTES, MAX_ATTEMPT_COUNT
from ripely.core.clock import get_current_time
from tests.accounts.support import NEW_PASSWORD, get_last_code, reset_password
from tests.support import create_headers, get_error, log_in, run_concurrently, sign_up


def verify_email(client, headers, code):
    return client.post("/account/email-verification/confirm", json={"code": code}, headers=headers)


def test_code_from_sign_up_verifies_the_email(client, task_queue):
    headers = create_headers(sign_up(client))

    assert verify_email(client, headers, get_last_code(task_queue)).json()["emailVerified"]


def test_wrong_verification_code_is_refused(client):
    headers = create_headers(sign_up(client))

    assert get_error(verify_email(client, headers, "wrong")) == (400, "invalid_code")


def test_verified_user_gets_no_verification_mail(client, factory, task_queue):
    user = factory.create_user(email_verified=True)

    client.post("/account/email-verification", headers=user.headers)

    assert task_queue.mails == []


def test_verification_code_cannot_reset_the_password(client, user, task_queue):
    client.post("/account/email-verification", headers=user.headers)

    assert reset_password(client, user.email, get_last_code(task_queue)).status_code == 400


def test_reset_replaces_the_password(client, user, request_code):
    reset_password(client, user.email, request_code(user))

    assert log_in(client, user.email, password=NEW_PASSWORD).status_code == 200
    assert log_in(client, user.email).status_code == 400


def test_reset_signs_in_this_device_and_signs_out_the_others(client, user, request_code):
    headers = create_headers(reset_password(client, user.email, request_code(user)))

    assert client.get("/sync", headers=headers).status_code == 200
    assert client.get("/sync", headers=user.headers).status_code == 401


def test_reset_mail_is_in_the_users_language(factory, request_code, task_queue):
    request_code(factory.create_user(language="ja"))

    assert task_queue.mails[-1].subject == "【Ripely】パスワードの再設定"


def test_code_is_accepted_in_full_width_digits_with_spaces(client, user, request_code):
    code = request_code(user).translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    assert reset_password(client, user.email, f" {code[:3]} {code[3:]}").status_code == 200


def test_code_works_once_under_concurrent_use(client, user, request_code):
    code = request_code(user)

    responses = run_concurrently([lambda: reset_password(client, user.email, code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


def test_code_expires(client, user, request_code):
    code = request_code(user)

    with time_machine.travel(get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)):
        assert get_error(reset_password(client, user.email, code)) == (400, "invalid_code")


def test_code_stops_working_after_too_many_attempts(client, user, request_code):
    code = request_code(user)

    run_concurrently([lambda: reset_password(client, user.email, "wrong")] * MAX_ATTEMPT_COUNT)

    assert get_error(reset_password(client, user.email, code)) == (400, "invalid_code")


def test_new_code_has_new_attempts(client, user, request_code):
    request_code(user)
    for _ in range(MAX_ATTEMPT_COUNT):
        reset_password(client, user.email, "wrong")

    assert reset_password(client, user.email, request_code(user)).status_code == 200


def test_reset_request_for_an_unknown_email_succeeds_without_mail(client, run_tasks, task_queue):
    response = client.post("/auth/password-reset", json={"email": "nobody@example.com"})
    run_tasks()

    assert (response.status_code, task_queue.mails) == (204, [])


def test_reset_confirmation_does_not_reveal_an_account(client, user, request_code):
    request_code(user)

    known = reset_password(client, user.email, "wrong")
    unknown = reset_password(client, "nobody@example.com", "wrong")

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


def test_reset_requests_are_rate_limited(client, user, request_code):
    for _ in range(RESET_EMAIL_LIMIT.request_count):
        request_code(user)

    response = client.post("/auth/password-reset", json={"email": user.email})

    assert get_error(response) == (429, "rate_limited")
