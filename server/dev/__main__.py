"""Runs the whole server for development: `python -m dev`."""

import shutil
import signal
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager, suppress
from pathlib import Path
from typing import Annotated

import typer

from dev import checks
from dev.databases import create_database, drop_database
from dev.seed import seed_database
from dev.seed.users import LOGINS, PASSWORD
from dev.settings import (
    API_HOST,
    API_PORT,
    MAIL_DIRECTORY,
    RUNTIME_DIRECTORY,
    S3_PORT,
    SMTP_PORT,
    create_dev_settings,
)
from dev.stand_ins.s3 import run_s3_server
from dev.stand_ins.smtp import run_smtp_server
from ripely.core.resources import Resources, create_resources
from ripely.migrations import migrate_database
from ripely.recognition.prerequisites import find_missing_prerequisites

SERVER_DIRECTORY = Path(__file__).parent.parent
POLL_INTERVAL_SECONDS = 0.5
SHUTDOWN_TIMEOUT_SECONDS = 10

CELERY_COMMAND = ["celery", "--quiet", "--app=dev.worker"]
COMMANDS = {
    "API": [
        "uvicorn",
        "dev.api:create_dev_app",
        "--factory",
        f"--host={API_HOST}",
        f"--port={API_PORT}",
        "--log-level=warning",
        "--timeout-graceful-shutdown=3",
    ],
    "worker": [
        *CELERY_COMMAND,
        "worker",
        "--concurrency=2",
        "--without-mingle",
        "--without-gossip",
    ],
    "scheduler": [*CELERY_COMMAND, "beat", f"--schedule={RUNTIME_DIRECTORY / 'schedule'}"],
}


@contextmanager
def run_processes() -> Iterator[dict[str, subprocess.Popen[bytes]]]:
    processes = {
        name: subprocess.Popen([sys.executable, "-m", *command], cwd=SERVER_DIRECTORY)
        for name, command in COMMANDS.items()
    }
    try:
        yield processes
    finally:
        # A second signal, such as one sent to the whole process group, must not stop the cleanup.
        signal.signal(signal.SIGINT, signal.SIG_IGN)
        signal.signal(signal.SIGTERM, signal.SIG_IGN)
        for process in processes.values():
            process.terminate()
        for process in processes.values():
            try:
                process.wait(SHUTDOWN_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                process.kill()


def wait_for_first_exit(processes: dict[str, subprocess.Popen[bytes]]) -> str:
    while True:
        for name, process in processes.items():
            if process.poll() is not None:
                return name
        time.sleep(POLL_INTERVAL_SECONDS)


def prepare_data(resources: Resources, *, reset: bool) -> None:
    if reset:
        drop_database(resources.settings.database_url)
    create_database(resources.settings.database_url)
    migrate_database(resources.engine)
    resources.storage.client.create_bucket(Bucket=resources.storage.bucket)
    seed_database(resources)
    resources.engine.dispose()


def print_summary() -> None:
    print(f"API   http://localhost:{API_PORT}")
    print(f"Mail  http://localhost:{API_PORT}/dev/mail")
    print(f"Test logins, all with the password {PASSWORD}:")
    for login in LOGINS:
        print(f"  {login.email:<22}{login.description}", flush=True)


def run_server(
    reset: Annotated[bool, typer.Option("--reset", help="Recreate the database first.")] = False,
) -> None:
    """Start the API, the worker, the scheduler and the stand-ins."""
    resources = create_resources(create_dev_settings())
    problems = [
        *checks.check_postgresql(resources),
        *checks.check_redis(resources),
        *checks.check_ports([API_PORT, S3_PORT, SMTP_PORT]),
    ]
    if problems:
        sys.exit("\n".join(problems))
    for problem in find_missing_prerequisites():
        print(f"Warning: {problem}", file=sys.stderr)

    signal.signal(signal.SIGINT, signal.default_int_handler)
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), ExitStack() as stack:
        shutil.rmtree(RUNTIME_DIRECTORY, ignore_errors=True)
        RUNTIME_DIRECTORY.mkdir(mode=0o700)
        stack.callback(shutil.rmtree, RUNTIME_DIRECTORY)
        stack.enter_context(run_s3_server(S3_PORT))
        stack.enter_context(run_smtp_server(SMTP_PORT, MAIL_DIRECTORY))
        prepare_data(resources, reset=reset)
        processes = stack.enter_context(run_processes())
        print_summary()
        sys.exit(f"The {wait_for_first_exit(processes)} process stopped unexpectedly.")


if __name__ == "__main__":
    typer.run(run_server)
