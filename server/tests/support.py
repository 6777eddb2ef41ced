"""Test doubles and concurrency utilities."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

from dev.stand_ins.smtp import ReceivedMail
from ripely.core.mail import SEND_MAIL_TASK
from ripely.worker import TASKS
from tests.factories import PASSWORD

# Far above any normal run, even on a busy machine: it catches only runaway parsing.
FUZZ_DEADLINE = timedelta(seconds=10)


class RecordingTaskQueue:
    """Keeps tasks as (name, arguments) until a test runs them. Mail is kept, and not sent."""

    def __init__(self):
        self.tasks = []
        self.mails = []

    def enqueue(self, name, *arguments):
        if name == SEND_MAIL_TASK:
            recipient, subject, body = arguments
            self.mails.append(ReceivedMail(to=recipient, subject=subject, body=body))
        else:
            self.tasks.append((name, arguments))

    def run_tasks(self, resources):
        functions = {task.name: task.function for task in TASKS}
        while self.tasks:
            name, arguments = self.tasks.pop(0)
            functions[name](resources, *arguments)


def run_concurrently(functions):
    """Start all `functions` at the same moment and return their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def get_error(response):
    return response.status_code, response.json()["code"]


def sign_up(client, **overrides):
    body = {
        "email": "user@example.com",
        "password": PASSWORD,
        "displayName": "Alex",
        "language": "en",
    }
    return client.post("/auth/signup", json=body | overrides)


def log_in(client, email="user@example.com", *, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def create_headers(auth_response):
    return {"Authorization": f"Bearer {auth_response.json()['token']}"}


def get_sync_state(client, user):
    return client.get("/sync", headers=user.headers).json()


def list_item_names(client, user, collection, container_id):
    page = client.get(f"/{collection}/{container_id}/items", headers=user.headers).json()
    return [record["item"]["name"] for record in page["records"] if record["item"]]
