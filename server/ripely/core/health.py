"""Probes for a load balancer or an orchestrator. They are not part of the app's API."""

from fastapi import APIRouter
from redis import RedisError
from sqlmodel import select

from ripely.core.dependencies import AppResources, DatabaseSession

router = APIRouter(include_in_schema=False)


@router.get("/health")
async def check_liveness() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/ready")
def check_readiness(session: DatabaseSession, resources: AppResources) -> dict[str, str]:
    """Answer 503 without PostgreSQL. Without Redis edits still save, so the process stays ready."""
    session.exec(select(1))
    try:
        resources.redis.ping()
    except RedisError:
        return {"status": "degraded"}
    return {"status": "ok"}
