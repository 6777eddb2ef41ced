"""The SQL of the item routes.

These routes carry most requests, so their statements are built once and bypass the ORM, and
PostgreSQL writes the JSON of their records.
"""

from typing import Any

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    CompoundSelect,
    Insert,
    Select,
    Table,
    Text,
    bindparam,
    cast,
    delete,
    func,
    null,
    select,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import SQLModel

from ripely.core.sql_json import build_json_object
from ripely.families.lapse import FAMILY_PLAN_EXPIRY
from ripely.families.models import Family
from ripely.sync.containers import IS_REQUESTED_CONTAINER, MEMBER_IDS
from ripely.sync.models import Container, ContainerKind, SyncedRow, Tombstone


def get_table(row_class: type[SQLModel]) -> Table:
    return SQLModel.metadata.tables[str(row_class.__tablename__)]


CONTAINERS = get_table(Container)
TOMBSTONES = get_table(Tombstone)

SELECT_REVISION = select(CONTAINERS.c.revision, MEMBER_IDS).where(IS_REQUESTED_CONTAINER)
COUNT_TOMBSTONES = select(func.count()).where(
    TOMBSTONES.c.container_id == bindparam("container_id")
)
ADVANCE_CONTAINER = (
    update(CONTAINERS)
    .where(CONTAINERS.c.id == bindparam("new_container_id"))
    .values(revision=bindparam("new_revision"), item_count=bindparam("new_item_count"))
    .cte()
)


def build_item_json(table: Table) -> ColumnElement[Any]:
    fields: dict[str, ColumnElement[Any]] = dict(table.c)
    del fields["container_id"], fields["revision"]
    return build_json_object(fields)


def build_record_json(table: Table) -> ColumnElement[str]:
    item = null() if table is TOMBSTONES else build_item_json(table)
    record = build_json_object({"id": table.c.id, "revision": table.c.revision, "item": item})
    return cast(record, Text).label("record_json")


def select_changed_records(table: Table) -> Select[Any, Any]:
    return (
        select(table.c.revision, build_record_json(table))
        .where(
            table.c.container_id == bindparam("container_id"),
            table.c.revision > bindparam("since"),
            table.c.revision <= bindparam("until"),
        )
        .order_by(table.c.revision)
        .limit(bindparam("limit"))
    )


def build_changes_query(table: Table) -> CompoundSelect[Any, Any]:
    """Select the revision and the JSON of each changed item and tombstone, oldest first."""
    return (
        union_all(select_changed_records(table), select_changed_records(TOMBSTONES))
        .order_by("revision")
        .limit(bindparam("limit"))
    )


def is_requested_record(table: Table) -> ColumnElement[bool]:
    return (table.c.container_id == bindparam("container_id")) & (table.c.id == bindparam("id"))


def build_write_state_query(table: Table) -> Select[Any]:
    """Select the fields of `items.WriteState`."""
    source = (
        CONTAINERS.outerjoin(get_table(Family))
        .outerjoin(table, is_requested_record(table))
        .outerjoin(TOMBSTONES, is_requested_record(TOMBSTONES))
    )
    return (
        SELECT_REVISION.add_columns(
            CONTAINERS.c.item_count,
            FAMILY_PLAN_EXPIRY,
            func.coalesce(TOMBSTONES.c.revision, table.c.revision),
            table.c.updated_at,
        )
    ).select_from(source)


def bind_new_values(table: Table) -> dict[str, BindParameter[Any]]:
    # SQLAlchemy would add a parameter with a column's own name to ADVANCE_CONTAINER's SET clause.
    return {column.name: bindparam(f"new_{column.name}") for column in table.c}


def build_item_upsert(table: Table) -> Insert:
    """Store an item, which keeps its first author, and advance its container."""
    statement = insert(table).values(bind_new_values(table))
    edited_values = {
        column: statement.excluded[column.name]
        for column in table.c
        if not column.primary_key and column is not table.c.added_by
    }
    return (
        statement.on_conflict_do_update(constraint=table.primary_key, set_=edited_values)
        .add_cte(ADVANCE_CONTAINER)
        .returning(build_record_json(table))
    )


def build_tombstone_insert(table: Table) -> Insert:
    """Replace an item with a tombstone, and advance its container."""
    values = bind_new_values(TOMBSTONES)
    delete_item = delete(table).filter_by(container_id=values["container_id"], id=values["id"])
    return (
        insert(TOMBSTONES)
        .values(values)
        .add_cte(ADVANCE_CONTAINER, delete_item.cte())
        .returning(build_record_json(TOMBSTONES))
    )


class ItemType:
    """What distinguishes pantry items from list items."""

    def __init__(
        self, container_kind: ContainerKind, row_class: type[SyncedRow], *, max_item_count: int
    ) -> None:
        self.container_kind = container_kind
        self.max_item_count = max_item_count
        self.table = table = get_table(row_class)

        self.select_changes = build_changes_query(table)
        self.select_write_state = build_write_state_query(table)
        self.upsert_item = build_item_upsert(table)
        self.insert_tombstone = build_tombstone_insert(table)
