import pytest

from dev.processes import create_redis_process
from ripely.core.errors import ApiError
from ripely.core.rate_limits import HOUR, RateLimit
from ripely.core.resources import create_resources

LIMIT = RateLimit("test", 1, HOUR)


def test_processes_share_one_count(resources, settings):
    resources.rate_limiter.enforce(LIMIT, "subject")

    with pytest.raises(ApiError, match="429"):
        create_resources(settings).rate_limiter.enforce(LIMIT, "subject")


def test_limit_holds_while_redis_is_down(settings, tmp_path):
    with create_redis_process(tmp_path) as redis:
        settings.redis_url = f"redis://127.0.0.1:{redis.port}"
    rate_limiter = create_resources(settings).rate_limiter
    rate_limiter.enforce(LIMIT, "subject")

    with pytest.raises(ApiError, match="429"):
        rate_limiter.enforce(LIMIT, "subject")
