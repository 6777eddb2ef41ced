import logging
from collections.abc import Iterator
from contextlib import contextmanager

from moto.server import ThreadedMotoServer

from dev.settings import LOOPBACK_ADDRESS


@contextmanager
def run_s3_server(port: int) -> Iterator[int]:
    """Serve S3 from memory and yield its port. Port 0 picks a free one."""
    logging.getLogger("werkzeug").setLevel(logging.ERROR)
    server = ThreadedMotoServer(LOOPBACK_ADDRESS, port, verbose=False)
    server.start()
    try:
        yield server.get_host_and_port()[1]
    finally:
        server.stop()
