import pytest

from tests.accounts.support import get_last_code


@pytest.fixture
def request_code(client, task_queue, run_tasks):
    def request_reset(user):
        client.post("/auth/password-reset", json={"email": user.email})
        run_tasks()
        return get_last_code(task_queue)

    return request_reset
