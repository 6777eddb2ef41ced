"""Delivers the events from Redis to the sockets of this process."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import structlog
from fastapi import WebSocket, status
from redis import RedisError
from redis.asyncio import Redis

from ripely.accounts.sessions import TokenClaims
from ripely.core.settings import Settings
from ripely.sync.events import LiveEvent, get_channel_name

SESSION_REVOKED_CLOSE_CODE = 4401
MAX_SOCKETS_PER_USER = 20
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 15

logger = structlog.get_logger()


class Subscriber:
    """The undelivered events of one socket. Repeats merge, so a slow client uses no more memory."""

    def __init__(self, session_id: UUID) -> None:
        self.session_id = session_id
        self._container_ids: list[UUID | None] = []
        self._close_code: int | None = None
        self._has_work = asyncio.Event()

    def notify(self, container_id: UUID | None) -> None:
        if container_id not in self._container_ids:
            self._container_ids.append(container_id)
        self._has_work.set()

    def close(self, code: int) -> None:
        self._close_code = code
        self._has_work.set()

    async def forward_events(self, socket: WebSocket) -> None:
        while self._close_code is None:
            if self._container_ids:
                container_id = self._container_ids.pop(0)
                await socket.send_json({"containerId": container_id and str(container_id)})
            else:
                self._has_work.clear()
                await self._has_work.wait()
        await socket.close(self._close_code)


class LiveHub:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._subscribers: defaultdict[UUID, list[Subscriber]] = defaultdict(list)
        self.has_attempted_connection = asyncio.Event()

    @contextmanager
    def subscribe(self, claims: TokenClaims) -> Iterator[Subscriber]:
        subscriber = Subscriber(claims.session_id)
        subscribers = self._subscribers[claims.user_id]
        subscribers.append(subscriber)
        try:
            yield subscriber
        finally:
            subscribers.remove(subscriber)
            if not subscribers:
                del self._subscribers[claims.user_id]

    def close_surplus_sockets(self, user_id: UUID) -> None:
        for subscriber in self._subscribers[user_id][:-MAX_SOCKETS_PER_USER]:
            subscriber.close(status.WS_1008_POLICY_VIOLATION)

    async def listen(self) -> None:
        """Deliver events until cancelled, reconnecting to Redis whenever it fails."""
        while True:
            try:
                await self._receive_events()
            except (RedisError, OSError):
                logger.warning("live_subscription_lost")
                self.has_attempted_connection.set()
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_events(self) -> None:
        redis = Redis.from_url(
            self._settings.redis_url,
            socket_connect_timeout=RECONNECT_DELAY_SECONDS,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
        )
        async with redis, redis.pubsub() as subscription:
            await subscription.subscribe(get_channel_name(self._settings))
            while True:
                message = await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                if message and message["type"] == "subscribe":
                    self._restart_sockets()
                    self.has_attempted_connection.set()
                elif message and message["type"] == "message":
                    self._dispatch_event(LiveEvent.model_validate_json(message["data"]))

    def _restart_sockets(self) -> None:
        """Make clients authenticate and sync again, as they may have missed events."""
        for subscribers in self._subscribers.values():
            for subscriber in subscribers:
                subscriber.close(status.WS_1012_SERVICE_RESTART)

    def _dispatch_event(self, event: LiveEvent) -> None:
        for user_id in event.user_ids:
            for subscriber in self._subscribers.get(user_id, []):
                if event.revoked_session_ids is None:
                    subscriber.notify(event.container_id)
                elif subscriber.session_id in event.revoked_session_ids:
                    subscriber.close(SESSION_REVOKED_CLOSE_CODE)
