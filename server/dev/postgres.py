"""A PostgreSQL server that a test may crash."""

import os
import shutil
import signal
import subprocess
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from dev.processes import Process, find_free_port, wait_until
from dev.settings import LOOPBACK_ADDRESS


def find_program(name: str) -> str:
    """Find a server program, which Debian keeps off PATH."""
    directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return str(Path(directory) / name)


class PostgresProcess(Process):
    @property
    def url(self) -> str:
        return f"postgresql://postgres@{LOOPBACK_ADDRESS}:{self.port}/postgres"

    def start(self) -> None:
        super().start()
        command = [find_program("pg_isready"), "--quiet", f"--dbname={self.url}"]
        wait_until(lambda: subprocess.run(command).returncode == 0)

    def kill(self) -> None:
        """Stop without a checkpoint, so that the next start runs crash recovery."""
        self.child.send_signal(signal.SIGQUIT)
        self.child.wait()

    def stop(self) -> None:
        self.kill()


@contextmanager
def run_postgres(log_directory: Path) -> Iterator[PostgresProcess]:
    # PostgreSQL refuses to run as root.
    user = "nobody" if os.geteuid() == 0 else None
    with tempfile.TemporaryDirectory() as directory:
        if user is not None:
            shutil.chown(directory, user)
        options = [
            "--username=postgres",
            "--auth=trust",
            "--encoding=UTF8",
            "--no-locale",
            "--no-sync",
        ]
        subprocess.run(
            [find_program("initdb"), *options, directory],
            user=user,
            capture_output=True,
            check=True,
        )
        port = find_free_port()
        command = [find_program("postgres"), "-D", directory, "-k", directory]
        command += ["-h", LOOPBACK_ADDRESS, "-p", str(port)]
        with PostgresProcess(
            command, log_directory / "postgres.log", port=port, user=user
        ) as process:
            yield process
