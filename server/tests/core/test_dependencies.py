from concurrent.futures import ThreadPoolExecutor, wait
from threading import Event
from uuid import uuid4

import pytest
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from tests.factories import build_list_item
from tests.scans.support import create_jpeg, post_media
from tests.support import get_error, run_concurrently


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"database_pool_size": 2})


def test_more_requests_than_threads_and_connections_all_finish(client, user):
    responses = run_concurrently([lambda: client.get("/sync", headers=user.headers)] * 60)

    assert {response.status_code for response in responses} == {200}


def test_failed_commit_is_not_acknowledged(client, user, monkeypatch):
    def fail_to_commit(session):
        raise OperationalError("COMMIT", None, ConnectionError())

    monkeypatch.setattr(Session, "commit", fail_to_commit)
    path = f"/lists/{user.list_id}/items/{uuid4()}"

    response = client.put(path, json=build_list_item(), headers=user.headers)

    assert get_error(response) == (503, "server_error")


def test_stalled_uploads_leave_a_connection_for_other_requests(
    client, user, resources, monkeypatch
):
    is_storage_released = Event()
    monkeypatch.setattr(resources.storage, "write_file", lambda *_: is_storage_released.wait())

    with ThreadPoolExecutor() as executor:
        uploads = [executor.submit(post_media, client, user, create_jpeg()) for _ in range(3)]
        wait(uploads, timeout=1)
        sync_request = executor.submit(client.get, "/sync", headers=user.headers)
        finished_requests, _ = wait([sync_request], timeout=30)
        is_storage_released.set()

    assert finished_requests == {sync_request}
