"""Start-up checks. Each returns one line per problem."""

import socket
from collections.abc import Iterable

from redis import RedisError
from sqlalchemy.exc import OperationalError

from dev.databases import connect_to_server
from dev.settings import LOOPBACK_ADDRESS
from ripely.core.resources import Resources


def check_postgresql(resources: Resources) -> list[str]:
    try:
        with connect_to_server(resources.settings.database_url):
            return []
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        return [f"PostgreSQL is not available. Start it, or set DATABASE_URL. ({reason})"]


def check_redis(resources: Resources) -> list[str]:
    try:
        resources.redis.ping()
    except RedisError as error:
        return [f"Redis is not available. Start it, or set REDIS_URL. ({error})"]
    return []


def check_ports(ports: Iterable[int]) -> list[str]:
    problems = []
    for port in ports:
        try:
            socket.create_server((LOOPBACK_ADDRESS, port)).close()
        except OSError:
            problems.append(f"Port {port} is in use. Free it, or set API_PORT to another range.")
    return problems
