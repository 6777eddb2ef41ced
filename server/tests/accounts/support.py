import re

NEW_PASSWORD = "a new password"


def get_last_code(task_queue):
    return re.search(r"^\d{6}$", task_queue.mails[-1].body, re.MULTILINE)[0]


def reset_password(client, email, code, **options):
    body = {"email": email, "code": code, "password": NEW_PASSWORD, **options}
    return client.post("/auth/password-reset/confirm", json=body)
