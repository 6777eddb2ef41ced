"""Reading and writing the items of a container. docs/sync.md states the rules."""

import json
from datetime import datetime, timedelta
from typing import Any, TypedDict
from uuid import UUID

from sqlmodel import Session

from ripely.core.clock import get_current_time
from ripely.core.errors import ApiError, ErrorCode
from ripely.sync import statements
from ripely.sync.containers import ContainerAccess, get_access, lock_and_get_access
from ripely.sync.events import announce_item_change
from ripely.sync.models import Container
from ripely.sync.schemas import ItemInput
from ripely.sync.statements import ItemType

PAGE_SIZE = 1000
MAX_CLOCK_LEAD = timedelta(days=1)


class Record(TypedDict):
    id: UUID
    revision: int
    item: dict[str, Any] | None


def create_item_record(item: dict[str, Any]) -> Record:
    return {"id": item["id"], "revision": item["revision"], "item": item}


def create_tombstone_record(item_id: UUID, revision: int) -> Record:
    return {"id": item_id, "revision": revision, "item": None}


def read_page_json(
    session: Session, item_type: ItemType, *, container_id: UUID, user_id: UUID, since: int
) -> str:
    """Return the JSON of one page of the records whose revision is above `since`."""
    container = get_access(
        session, kind=item_type.container_kind, container_id=container_id, user_id=user_id
    ).container
    parameters = {
        "container_id": container_id,
        "since": since,
        # The cursor is this revision, so later writes belong to the next page.
        "until": container.revision,
        "limit": PAGE_SIZE + 1,
    }
    rows = session.connection().execute(item_type.select_changes, parameters).all()
    has_more = len(rows) > PAGE_SIZE
    cursor = rows[PAGE_SIZE - 1].revision if has_more else container.revision
    records = ",".join(record for _, record in rows[:PAGE_SIZE])
    return f'{{"records":[{records}],"cursor":{cursor},"hasMore":{json.dumps(has_more)}}}'


def find_record(
    session: Session, item_type: ItemType, *, container_id: UUID, item_id: UUID
) -> Record | None:
    parameters = {"container_id": container_id, "item_id": item_id}
    row = session.connection().execute(item_type.select_record, parameters).one()
    if row.tombstone_revision is not None:
        return create_tombstone_record(item_id, row.tombstone_revision)
    return None if row.id is None else create_item_record(row._asdict())


def allocate_revision(session: Session, container: Container, *, item_count_change: int) -> int:
    """Return the next revision of a container whose row lock the caller holds."""
    parameters = {"container_id": container.id, "item_count_change": item_count_change}
    revision: int = session.connection().scalar(statements.ADVANCE_CONTAINER, parameters)
    return revision


def require_writable(access: ContainerAccess, edited_at: datetime) -> None:
    """Refuse an edit that was made after the family's plan lapsed."""
    expires_at = access.family_plan_expires_at
    if expires_at is not None and expires_at <= min(edited_at, get_current_time()):
        raise ApiError(ErrorCode.READ_ONLY, "The family's plan has lapsed.")


def put_item(
    session: Session,
    item_type: ItemType,
    *,
    container_id: UUID,
    item_id: UUID,
    user_id: UUID,
    item: ItemInput,
) -> Record:
    """Store `item` unless a tombstone or a version at least as new exists. Return the winner."""
    if item.updated_at > get_current_time() + MAX_CLOCK_LEAD:
        raise ApiError(
            ErrorCode.CLOCK_AHEAD, "updatedAt is more than a day ahead.", fields=["updatedAt"]
        )
    access = lock_and_get_access(
        session, kind=item_type.container_kind, container_id=container_id, user_id=user_id
    )
    stored = find_record(session, item_type, container_id=container_id, item_id=item_id)
    stored_item = stored["item"] if stored else None
    if stored and (stored_item is None or stored_item["updated_at"] >= item.updated_at):
        return stored

    require_writable(access, item.updated_at)
    if stored is None and access.container.item_count >= item_type.max_item_count:
        raise ApiError(
            ErrorCode.CONTAINER_FULL,
            f"A {item_type.container_kind} holds at most {item_type.max_item_count} items.",
        )
    revision = allocate_revision(session, access.container, item_count_change=0 if stored else 1)
    values = {
        **item.model_dump(),
        "container_id": container_id,
        "id": item_id,
        "revision": revision,
        "added_by": stored_item["added_by"] if stored_item else user_id,
    }
    session.connection().execute(item_type.upsert_item, values)
    announce_item_change(session, user_ids=access.member_ids, container_id=container_id)
    return create_item_record(values)


def delete_item(
    session: Session,
    item_type: ItemType,
    *,
    container_id: UUID,
    item_id: UUID,
    user_id: UUID,
    deleted_at: datetime | None,
) -> Record:
    """Leave a tombstone, also for an unknown `item_id`, whose PUT may still be in transit."""
    access = lock_and_get_access(
        session, kind=item_type.container_kind, container_id=container_id, user_id=user_id
    )
    stored = find_record(session, item_type, container_id=container_id, item_id=item_id)
    if stored and stored["item"] is None:
        return stored

    require_writable(access, deleted_at or get_current_time())
    revision = allocate_revision(session, access.container, item_count_change=-1 if stored else 0)
    key = {"container_id": container_id, "id": item_id}
    session.connection().execute(item_type.delete_item, key)
    session.connection().execute(statements.INSERT_TOMBSTONE, {**key, "revision": revision})
    announce_item_change(session, user_ids=access.member_ids, container_id=container_id)
    return create_tombstone_record(item_id, revision)
