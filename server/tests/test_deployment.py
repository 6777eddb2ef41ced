"""The production entry points, as separate processes."""

import json
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import httpx
import pytest
from redis import Redis
from sqlalchemy import text
from websockets import ConnectionClosed
from websockets.sync.client import connect

from dev.processes import (
    create_api_process,
    create_cli_process,
    create_redis_process,
    find_free_port,
    is_listening,
    wait_until,
)
from dev.stand_ins.smtp import list_mail, run_smtp_server
from ripely.accounts.auth_router import RESET_ADDRESS_LIMIT
from ripely.sync.containers import lock_containers
from ripely.worker import TASKS
from tests.factories import build_list_item
from tests.support import get_error, sign_up

RECEIVE_TIMEOUT_SECONDS = 30


@pytest.fixture
def redis_server(tmp_path):
    with create_redis_process(tmp_path) as process:
        yield process


@pytest.fixture
def process_settings(settings, redis_server):
    redis_url = f"redis://127.0.0.1:{redis_server.port}"
    return settings.model_copy(update={"redis_url": redis_url, "smtp_port": find_free_port()})


@pytest.fixture
def api(resources, process_settings, tmp_path):
    with create_api_process(process_settings, tmp_path, port=find_free_port()) as process:
        yield process


@pytest.fixture
def http(api, user):
    base_url = f"http://127.0.0.1:{api.port}"
    with httpx.Client(
        base_url=base_url, headers=user.headers, timeout=30, trust_env=False
    ) as client:
        yield client


def open_socket(api, user):
    return connect(f"ws://127.0.0.1:{api.port}/live", additional_headers=user.headers, proxy=None)


def put_item(http, list_id, **overrides):
    return http.put(f"/lists/{list_id}/items/{uuid4()}", json=build_list_item(**overrides))


def list_item_ids(http, list_id):
    return {record["id"] for record in http.get(f"/lists/{list_id}/items").json()["records"]}


def test_change_crosses_between_two_api_processes(http, factory, user, process_settings, tmp_path):
    guest = factory.create_guest(user, user.list_id)

    with (
        create_api_process(process_settings, tmp_path, port=find_free_port()) as other,
        open_socket(other, guest) as socket,
    ):
        put_item(http, user.list_id)

        assert json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS)) == {
            "containerId": str(user.list_id)
        }


def test_edits_save_while_redis_is_down(http, user, redis_server):
    redis_server.kill()

    item_id = put_item(http, user.list_id).json()["id"]

    assert list_item_ids(http, user.list_id) == {item_id}
    assert http.get("/ready").json() == {"status": "degraded"}


def test_sockets_reconnect_and_deliver_after_a_redis_restart(api, http, user, redis_server):
    with open_socket(api, user) as socket:
        redis_server.kill()
        redis_server.start()
        with pytest.raises(ConnectionClosed, match="1012"):
            socket.recv(RECEIVE_TIMEOUT_SECONDS)

    with open_socket(api, user) as socket:
        put_item(http, user.list_id)

        assert str(user.list_id) in socket.recv(RECEIVE_TIMEOUT_SECONDS)


def test_shutdown_finishes_a_request_in_progress(api, http, user, session):
    def is_request_blocked():
        return session.scalar(
            text(
                "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
            )
        )

    lock_containers(session, [user.list_id])
    with ThreadPoolExecutor(1) as executor:
        response = executor.submit(put_item, http, user.list_id)
        wait_until(is_request_blocked)
        api.child.terminate()
        wait_until(lambda: not is_listening(api.port))
        session.rollback()

    assert response.result().status_code == 200


def test_rate_limits_count_the_address_that_the_proxy_reports(http):
    # The client may have sent the first address. The trusted proxy appended the last one.
    for index in range(RESET_ADDRESS_LIMIT.request_count + 1):
        http.headers["X-Forwarded-For"] = f"198.51.100.{index}, 203.0.113.1"
        response = http.post("/auth/password-reset", json={"email": f"u{index}@example.com"})
    http.headers["X-Forwarded-For"] = "203.0.113.2"
    other_response = http.post("/auth/password-reset", json={"email": "other@example.com"})

    assert (response.status_code, other_response.status_code) == (429, 204)


def test_log_is_json_with_request_ids_and_no_personal_data(api, http, user):
    request_id = put_item(http, user.list_id, name="Secret").headers["X-Request-ID"]
    sign_up(http, email=user.email)
    api.stop()

    log = api.log_path.read_text()
    routes = {entry["request_id"]: entry["route"] for entry in map(json.loads, log.splitlines())}
    assert routes[request_id] == "/lists/{containerId}/items/{itemId}"
    assert not any(value in log for value in ("Secret", user.email, str(user.list_id), "127.0.0.1"))


def test_production_has_no_development_routes_and_no_store(http):
    purchase = http.post("/subscription/purchases", json={"receipt": "{}"})

    assert get_error(purchase) == (400, "purchases_unavailable")
    assert get_error(http.get("/dev/mail")) == (404, "not_found")


def test_worker_sends_mail_through_smtp(http, process_settings, tmp_path):
    arguments = ["worker", "--processes=1", "--queues=default"]
    with (
        run_smtp_server(process_settings.smtp_port, tmp_path / "mail"),
        create_cli_process(process_settings, arguments, tmp_path / "worker.log"),
    ):
        sign_up(http, language="ko")

        (mail,) = wait_until(lambda: list_mail(tmp_path / "mail"))

    assert (mail.to, mail.subject) == ("user@example.com", "[Ripely] 이메일 주소 확인")


def test_scheduler_enqueues_periodic_tasks(process_settings, tmp_path):
    redis = Redis.from_url(process_settings.redis_url)

    with create_cli_process(process_settings, ["scheduler"], tmp_path / "scheduler.log"):
        message = wait_until(
            lambda: redis.lindex(f"{process_settings.redis_key_prefix}:default", 0)
        )

    assert json.loads(message)["headers"]["task"] in {t.name for t in TASKS if t.interval_seconds}
