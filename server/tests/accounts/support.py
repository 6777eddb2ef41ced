import re

from sqlalchemy import text

from dev.processes import wait_until

NEW_PASSWORD = "a new password"
COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def get_last_code(task_queue):
    return re.search(r"^\d{6}$", task_queue.mails[-1].body, re.MULTILINE)[0]


def reset_password(client, email, code, **options):
    body = {"email": email, "code": code, "password": NEW_PASSWORD, **options}
    return client.post("/auth/password-reset/confirm", json=body)


def wait_for_blocked_statement(resources):
    with resources.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        wait_until(lambda: connection.scalar(COUNT_LOCK_WAITS))
