import hashlib
import math
import time
from dataclasses import dataclass

from limits import RateLimitItemPerSecond
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis, RedisError

from ripely.core.errors import ApiError, ErrorCode
from ripely.core.settings import Settings

MINUTE = 60
HOUR = 60 * MINUTE
DAY = 24 * HOUR


@dataclass(frozen=True)
class RateLimit:
    name: str
    request_count: int
    window_seconds: int


class RateLimiter:
    """Counts requests in Redis, or in this process while Redis is unreachable."""

    def __init__(self, settings: Settings, redis: Redis) -> None:
        self._multiplier = settings.rate_limit_multiplier
        self._shared_limiter = FixedWindowRateLimiter(
            RedisStorage(
                settings.redis_url,
                connection_pool=redis.connection_pool,
                key_prefix=settings.redis_key_prefix,
            )
        )
        self._local_limiter = FixedWindowRateLimiter(MemoryStorage())

    def enforce(self, limit: RateLimit, subject: object) -> None:
        """Count one request by `subject` (a user ID, an address) and refuse it over `limit`."""
        # The digest keeps email and IP addresses out of Redis.
        key = hashlib.sha256(str(subject).encode()).hexdigest()
        try:
            self._count_request(self._shared_limiter, limit, key)
        except RedisError:
            self._count_request(self._local_limiter, limit, key)

    def _count_request(self, limiter: FixedWindowRateLimiter, limit: RateLimit, key: str) -> None:
        item = RateLimitItemPerSecond(limit.request_count * self._multiplier, limit.window_seconds)
        if limiter.hit(item, limit.name, key):
            return
        reset_time = limiter.get_window_stats(item, limit.name, key).reset_time
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"{limit.name} allows {item.amount} requests in {limit.window_seconds} s.",
            headers={"Retry-After": str(max(1, math.ceil(reset_time - time.time())))},
        )
