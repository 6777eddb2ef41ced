"""Real server processes on loopback ports."""

import json
import os
import socket
import subprocess
import sys
import time
from pathlib import Path

import httpx
from pydantic import SecretStr

STARTUP_TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(get_result, timeout_seconds=STARTUP_TIMEOUT_SECONDS):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} stayed falsy for {timeout_seconds} s.")
        time.sleep(0.1)
    return result


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def create_environment(settings):
    """Return the environment variables from which a process reads `settings`."""
    environment = dict(os.environ)
    for name, value in settings:
        if isinstance(value, SecretStr):
            value = value.get_secret_value()
        environment[name.upper()] = (
            json.dumps(value) if isinstance(value, list) else str(value or "")
        )
    # Without client IDs the production entry point never contacts Apple or Google.
    return environment | {"APPLE_CLIENT_IDS": "[]", "GOOGLE_CLIENT_IDS": "[]"}


class Process:
    """A child process that can be killed and started again. Its output goes to `log_path`."""

    def __init__(self, command, log_path, *, port=None, environment=None):
        self.command = command
        self.log_path = log_path
        self.port = port
        self.environment = environment

    def start(self):
        with self.log_path.open("a") as log:
            self.child = subprocess.Popen(
                self.command, env=self.environment, stdout=log, stderr=log
            )
        if self.port is not None:
            wait_until(lambda: is_listening(self.port) or self.child.poll() is not None)
            assert self.child.poll() is None, self.log_path.read_text()

    def kill(self):
        self.child.kill()
        self.child.wait()

    def stop(self):
        self.child.terminate()
        return self.child.wait(STARTUP_TIMEOUT_SECONDS)

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception):
        self.stop()


def create_cli_process(settings, arguments, log_path, *, port=None):
    command = [Path(sys.executable).with_name("ripely"), *arguments]
    return Process(command, log_path, port=port, environment=create_environment(settings))


def create_api_process(settings, log_directory):
    port = find_free_port()
    log_path = log_directory / f"api-{port}.log"
    return create_cli_process(settings, ["serve", f"--port={port}"], log_path, port=port)


def create_redis_process(log_directory):
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return Process(command, log_directory / "redis.log", port=port)


def connect_to_api(api, user):
    return httpx.Client(
        base_url=f"http://127.0.0.1:{api.port}", headers=user.headers, timeout=30, trust_env=False
    )
