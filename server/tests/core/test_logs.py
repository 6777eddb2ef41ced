import json
import subprocess
import sys

# Logging is configured once per process, so the task runs in its own.
FAILING_TASK = """
import sys
from celery import Celery
from ripely.core.logs import configure_logging

configure_logging()

@Celery(broker="memory://").task(name="mail.send")
def send_mail(recipient):
    raise ValueError(recipient)

send_mail.apply([sys.argv[1]])
"""


def test_failed_task_is_logged_with_its_stack_and_without_its_data():
    command = [sys.executable, "-c", FAILING_TASK, "mika@example.com"]

    log = subprocess.run(command, capture_output=True, text=True, check=True).stderr

    entry = json.loads(log)
    assert (entry["event"], entry["task"]) == ("task_failed", "mail.send")
    assert entry["exception"].endswith("ValueError")
    assert "mika" not in log
