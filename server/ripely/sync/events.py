"""Messages to the users' open sockets. They go through Redis after the commit."""

from collections.abc import Iterable
from uuid import UUID

from pydantic import BaseModel
from sqlmodel import Session

from ripely.core.resources import run_after_commit
from ripely.core.settings import Settings


class LiveEvent(BaseModel):
    user_ids: set[UUID]
    container_id: UUID | None = None
    revoked_session_ids: set[UUID] | None = None


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:live"


def publish_event(session: Session, event: LiveEvent) -> None:
    run_after_commit(
        session,
        lambda resources: resources.redis.publish(
            get_channel_name(resources.settings), event.model_dump_json()
        ),
    )


def announce_item_change(session: Session, *, user_ids: Iterable[UUID], container_id: UUID) -> None:
    publish_event(session, LiveEvent(user_ids=set(user_ids), container_id=container_id))


def announce_state_change(session: Session, *, user_ids: Iterable[UUID]) -> None:
    """Tell the users' apps that their `SyncState` changed."""
    publish_event(session, LiveEvent(user_ids=set(user_ids)))


def announce_revocation(session: Session, *, user_id: UUID, session_ids: Iterable[UUID]) -> None:
    publish_event(session, LiveEvent(user_ids={user_id}, revoked_session_ids=set(session_ids)))
