"""Reading and writing the items of a container. docs/sync.md states the rules."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from operator import itemgetter
from typing import Any, TypedDict
from uuid import UUID

from sqlalchemy import Select, bindparam, inspect, select
from sqlmodel import Session

from ripely.core.clock import get_current_time
from ripely.core.errors import ApiError, ErrorCode
from ripely.sync.containers import ContainerAccess, get_access, lock_and_get_access
from ripely.sync.events import announce_item_change
from ripely.sync.models import Container, ContainerKind, SyncedRow, Tombstone
from ripely.sync.schemas import ItemInput

PAGE_SIZE = 1000
MAX_CLOCK_LEAD = timedelta(days=1)


@dataclass(frozen=True)
class ItemType:
    """What distinguishes pantry items from list items."""

    container_kind: ContainerKind
    row_class: type[SyncedRow]
    max_item_count: int


class Record(TypedDict):
    id: UUID
    revision: int
    item: dict[str, Any] | None


class Page(TypedDict):
    records: list[Record]
    cursor: int
    has_more: bool


def create_item_record(item: dict[str, Any]) -> Record:
    return {"id": item["id"], "revision": item["revision"], "item": item}


def create_tombstone_record(item_id: UUID, revision: int) -> Record:
    return {"id": item_id, "revision": revision, "item": None}


@cache
def select_changed_rows(row_class: type[SyncedRow | Tombstone]) -> Select[Any]:
    table = inspect(row_class, raiseerr=True).local_table
    return (
        select(table)
        .where(
            table.c.container_id == bindparam("container_id"),
            table.c.revision > bindparam("since"),
            table.c.revision <= bindparam("until"),
        )
        .order_by(table.c.revision)
        .limit(PAGE_SIZE + 1)
    )


def list_changes(
    session: Session, item_type: ItemType, *, container_id: UUID, user_id: UUID, since: int
) -> Page:
    """Return one page of the records whose revision is above `since`, oldest first."""
    container = get_access(
        session, kind=item_type.container_kind, container_id=container_id, user_id=user_id
    ).container
    # The upper bound hides writes that commit between the two statements.
    parameters = {"container_id": container_id, "since": since, "until": container.revision}
    connection = session.connection()
    items = connection.execute(select_changed_rows(item_type.row_class), parameters)
    column_names = list(items.keys())
    records = [create_item_record(dict(zip(column_names, row, strict=True))) for row in items.all()]
    tombstones = connection.execute(select_changed_rows(Tombstone), parameters)
    records += [create_tombstone_record(row.id, row.revision) for row in tombstones]
    records.sort(key=itemgetter("revision"))

    has_more = len(records) > PAGE_SIZE
    del records[PAGE_SIZE:]
    cursor = records[-1]["revision"] if has_more else container.revision
    return {"records": records, "cursor": cursor, "has_more": has_more}


def allocate_revision(container: Container) -> int:
    """Return the next revision of a container whose row lock the caller holds."""
    container.revision += 1
    return container.revision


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
    container = access.container
    row = session.get(item_type.row_class, (container_id, item_id))
    if row is None and (tombstone := session.get(Tombstone, (container_id, item_id))):
        return create_tombstone_record(item_id, tombstone.revision)
    if row is not None and row.updated_at >= item.updated_at:
        return create_item_record(row.model_dump())

    require_writable(access, item.updated_at)
    if row is None and container.item_count >= item_type.max_item_count:
        raise ApiError(
            ErrorCode.CONTAINER_FULL,
            f"A {container.kind} holds at most {item_type.max_item_count} items.",
        )
    values = {**item.model_dump(), "revision": allocate_revision(container)}
    if row is None:
        container.item_count += 1
        row = item_type.row_class(container_id=container_id, id=item_id, added_by=user_id, **values)
        session.add(row)
    else:
        row.sqlmodel_update(values)
    announce_item_change(session, user_ids=access.member_ids, container_id=container_id)
    return create_item_record(row.model_dump())


def replace_with_tombstone(session: Session, container: Container, row: SyncedRow) -> Tombstone:
    session.delete(row)
    container.item_count -= 1
    return add_tombstone(session, container, row.id)


def add_tombstone(session: Session, container: Container, item_id: UUID) -> Tombstone:
    tombstone = Tombstone(
        container_id=container.id, id=item_id, revision=allocate_revision(container)
    )
    session.add(tombstone)
    return tombstone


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
    tombstone = session.get(Tombstone, (container_id, item_id))
    if tombstone is None:
        require_writable(access, deleted_at or get_current_time())
        row = session.get(item_type.row_class, (container_id, item_id))
        if row is None:
            tombstone = add_tombstone(session, access.container, item_id)
        else:
            tombstone = replace_with_tombstone(session, access.container, row)
        announce_item_change(session, user_ids=access.member_ids, container_id=container_id)
    return create_tombstone_record(item_id, tombstone.revision)
