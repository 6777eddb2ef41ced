"""Production processes on loopback ports, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from pathlib import Path
from typing import Self, TypeVar

from pydantic import SecretStr

from dev.settings import LOOPBACK_ADDRESS
from ripely.core.settings import Settings

Result = TypeVar("Result")

TIMEOUT_SECONDS = 90


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as server:
        return int(server.getsockname()[1])


def wait_until(get_result: Callable[[], Result]) -> Result:
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} stayed falsy for {TIMEOUT_SECONDS} s.")
        time.sleep(0.1)
    return result


def is_listening(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_ADDRESS, port)) == 0


def create_environment(settings: Settings) -> dict[str, str]:
    """Return the environment variables from which a process reads `settings`."""
    environment = dict(os.environ)
    for name, value in settings:
        if isinstance(value, SecretStr):
            value = value.get_secret_value()
        environment[name.upper()] = str(value or "")
    # Without client IDs the production entry point never contacts Apple or Google.
    return environment | {"APPLE_CLIENT_IDS": "", "GOOGLE_CLIENT_IDS": ""}


class Process:
    """A child process that can be killed and started again. Its output goes to `log_path`."""

    def __init__(
        self,
        command: Sequence[str],
        log_path: Path,
        *,
        port: int | None = None,
        environment: Mapping[str, str] | None = None,
        user: str | None = None,
    ) -> None:
        self.command = command
        self.log_path = log_path
        self.port = port
        self.environment = environment
        self.user = user

    def start(self) -> None:
        """Start the process, and wait until it listens on `port` if it has one."""
        with self.log_path.open("a") as log:
            self.child = subprocess.Popen(
                self.command, env=self.environment, user=self.user, stdout=log, stderr=log
            )
        wait_until(
            lambda: not self.port or is_listening(self.port) or self.child.poll() is not None
        )
        if self.child.poll() is not None:
            raise RuntimeError(f"{self.command} exited:\n{self.log_path.read_text()}")

    def kill(self) -> None:
        self.child.kill()
        self.child.wait()

    def stop(self) -> None:
        self.child.terminate()
        self.child.wait(TIMEOUT_SECONDS)

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception: object) -> None:
        self.stop()


def create_cli_process(
    settings: Settings, arguments: Sequence[str], log_path: Path, *, port: int | None = None
) -> Process:
    command = [str(Path(sys.executable).with_name("ripely")), *arguments]
    return Process(command, log_path, port=port, environment=create_environment(settings))


def create_api_process(settings: Settings, log_directory: Path, *, port: int) -> Process:
    log_path = log_directory / f"api-{port}.log"
    return create_cli_process(settings, ["serve", f"--port={port}"], log_path, port=port)


def create_redis_process(log_directory: Path) -> Process:
    port = find_free_port()
    command = ["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(port), "--save", ""]
    return Process(command, log_directory / "redis.log", port=port)
