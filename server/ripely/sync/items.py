"""Reading and writing the items of a container. docs/sync.md states the rules."""

import json
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Insert
from sqlmodel import Session

from ripely.core.clock import get_current_time
from ripely.core.errors import ApiError, ErrorCode
from ripely.sync import statements
from ripely.sync.containers import lock_container, require_membership
from ripely.sync.events import announce_item_change
from ripely.sync.schemas import ItemInput
from ripely.sync.statements import ItemType

PAGE_SIZE = 1000
MAX_CLOCK_LEAD = timedelta(days=1)
# Items and tombstones together: 100 new items a day for 27 years.
MAX_RECORD_COUNT = 1_000_000


class WriteState(NamedTuple):
    """A locked container, and what it stores under one item ID."""

    container_id: UUID
    revision: int
    member_ids: list[UUID]
    item_count: int
    family_plan_expires_at: datetime | None
    record_revision: int | None
    item_updated_at: datetime | None

    @property
    def has_record(self) -> bool:
        return self.record_revision is not None

    @property
    def has_tombstone(self) -> bool:
        return self.has_record and self.item_updated_at is None


def read_page_json(
    session: Session, item_type: ItemType, *, container_id: UUID, user_id: UUID, since: int
) -> str:
    """Return the JSON of one page of the records whose revision is above `since`."""
    connection = session.connection()
    key = {"container_id": container_id, "kind": item_type.container_kind}
    row = connection.execute(statements.SELECT_REVISION, key).first()
    revision = require_membership(row, container_id=container_id, user_id=user_id).revision
    # The cursor is this revision, so later writes belong to the next page.
    parameters = {**key, "since": since, "until": revision, "limit": PAGE_SIZE + 1}
    rows = connection.execute(item_type.select_changes, parameters).all()
    has_more = len(rows) > PAGE_SIZE
    cursor = rows[PAGE_SIZE - 1].revision if has_more else revision
    records = ",".join(record for _, record in rows[:PAGE_SIZE])
    return f'{{"records":[{records}],"cursor":{cursor},"hasMore":{json.dumps(has_more)}}}'


def put_item(
    session: Session,
    item_type: ItemType,
    *,
    container_id: UUID,
    item_id: UUID,
    user_id: UUID,
    item: ItemInput,
) -> str:
    """Store `item` unless a tombstone or a version at least as new exists.

    Return the JSON of the stored record.
    """
    if item.updated_at > get_current_time() + MAX_CLOCK_LEAD:
        raise ApiError(
            ErrorCode.CLOCK_AHEAD, "updatedAt is more than a day ahead.", fields=["updatedAt"]
        )
    state = _lock_and_read_state(
        session, item_type, container_id=container_id, item_id=item_id, user_id=user_id
    )
    if state.has_tombstone or (state.item_updated_at and state.item_updated_at >= item.updated_at):
        return _read_record_json(session, item_type, state)

    _require_writable(state, item.updated_at)
    if not state.has_record:
        _require_item_capacity(item_type, state)
        _require_record_capacity(session, state)
    values = {**item.model_dump(), "id": item_id, "added_by": user_id}
    item_count_change = 0 if state.has_record else 1
    return _write_record(session, item_type.upsert_item, state, values, item_count_change)


def delete_item(
    session: Session,
    item_type: ItemType,
    *,
    container_id: UUID,
    item_id: UUID,
    user_id: UUID,
    deleted_at: datetime | None,
) -> str:
    """Leave a tombstone, also for an unknown `item_id`, whose PUT may still be in transit.

    Return the JSON of the stored record.
    """
    state = _lock_and_read_state(
        session, item_type, container_id=container_id, item_id=item_id, user_id=user_id
    )
    if state.has_tombstone:
        return _read_record_json(session, item_type, state)

    _require_writable(state, deleted_at or get_current_time())
    if not state.has_record:
        _require_record_capacity(session, state)
    values = {"id": item_id}
    item_count_change = -1 if state.has_record else 0
    return _write_record(session, item_type.insert_tombstone, state, values, item_count_change)


def _lock_and_read_state(
    session: Session, item_type: ItemType, *, container_id: UUID, item_id: UUID, user_id: UUID
) -> WriteState:
    lock_container(session, container_id)
    parameters = {"container_id": container_id, "kind": item_type.container_kind, "id": item_id}
    row = session.connection().execute(item_type.select_write_state, parameters).first()
    return WriteState(
        container_id, *require_membership(row, container_id=container_id, user_id=user_id)
    )


def _read_record_json(session: Session, item_type: ItemType, state: WriteState) -> str:
    assert state.record_revision is not None, "the caller checks has_record"
    parameters = {
        "container_id": state.container_id,
        "since": state.record_revision - 1,
        "until": state.record_revision,
        "limit": 1,
    }
    _, record_json = session.connection().execute(item_type.select_changes, parameters).one()
    return str(record_json)


def _write_record(
    session: Session,
    statement: Insert,
    state: WriteState,
    values: dict[str, Any],
    item_count_change: int,
) -> str:
    """Store `values` under the container's next revision, and return the record's JSON."""
    new_values = {
        **values,
        "container_id": state.container_id,
        "revision": state.revision + 1,
        "item_count": state.item_count + item_count_change,
    }
    parameters = {f"new_{name}": value for name, value in new_values.items()}
    record_json: str = session.connection().execute(statement, parameters).scalar_one()
    announce_item_change(session, user_ids=state.member_ids, container_id=state.container_id)
    return record_json


def _require_writable(state: WriteState, edited_at: datetime) -> None:
    """Refuse an edit that was made after the family's plan lapsed."""
    expires_at = state.family_plan_expires_at
    if expires_at is not None and expires_at <= min(edited_at, get_current_time()):
        raise ApiError(ErrorCode.READ_ONLY, "The family's plan has lapsed.")


def _require_item_capacity(item_type: ItemType, state: WriteState) -> None:
    if state.item_count >= item_type.max_item_count:
        raise ApiError(
            ErrorCode.CONTAINER_FULL,
            f"A {item_type.container_kind} holds at most {item_type.max_item_count} items.",
        )


def _require_record_capacity(session: Session, state: WriteState) -> None:
    """Refuse a new item ID at MAX_RECORD_COUNT.

    The count never falls, so the PUT that follows a refused DELETE is refused too.
    """
    # Every record has taken a revision, so a lower revision needs no count.
    if state.revision < MAX_RECORD_COUNT:
        return
    parameters = {"container_id": state.container_id}
    tombstone_count = (
        session.connection().execute(statements.COUNT_TOMBSTONES, parameters).scalar_one()
    )
    if state.item_count + tombstone_count >= MAX_RECORD_COUNT:
        raise ApiError(
            ErrorCode.CONTAINER_FULL,
            f"A container holds at most {MAX_RECORD_COUNT} items and tombstones.",
        )
