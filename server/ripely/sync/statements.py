"""The SQL of the item routes.

These routes carry most requests, so their statements are built once and bypass the ORM, and
PostgreSQL writes the JSON of a page.
"""

from collections.abc import Mapping
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    Table,
    Text,
    bindparam,
    cast,
    delete,
    func,
    literal_column,
    null,
    select,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import SQLModel

from ripely.sync.models import Container, ContainerKind, SyncedRow, Tombstone


def get_table(row_class: type[SQLModel]) -> Table:
    return SQLModel.metadata.tables[str(row_class.__tablename__)]


# The format of `core.schemas.format_timestamp`.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'

CONTAINERS = get_table(Container)
TOMBSTONES = get_table(Tombstone)

INSERT_TOMBSTONE = insert(TOMBSTONES)
ADVANCE_CONTAINER = (
    update(CONTAINERS)
    .where(CONTAINERS.c.id == bindparam("container_id"))
    .values(
        revision=CONTAINERS.c.revision + 1,
        item_count=CONTAINERS.c.item_count + bindparam("item_count_change"),
    )
    .returning(CONTAINERS.c.revision)
)


def build_json_object(values: Mapping[str, ColumnElement[Any]]) -> ColumnElement[Any]:
    arguments: list[ColumnElement[Any]] = []
    for name, value in values.items():
        arguments += [literal_column(f"'{to_camel(name)}'"), value]
    return func.json_build_object(*arguments)


def select_changed_records(table: Table, item: ColumnElement[Any]) -> Select[Any, Any]:
    record = build_json_object({"id": table.c.id, "revision": table.c.revision, "item": item})
    return (
        select(table.c.revision, cast(record, Text))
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
    fields: dict[str, ColumnElement[Any]] = dict(table.c)
    del fields["container_id"], fields["revision"]
    fields["updated_at"] = func.to_char(func.timezone("UTC", table.c.updated_at), TIMESTAMP_FORMAT)
    return (
        union_all(
            select_changed_records(table, build_json_object(fields)),
            select_changed_records(TOMBSTONES, null()),
        )
        .order_by("revision")
        .limit(bindparam("limit"))
    )


def build_record_query(table: Table) -> Select[Any]:
    """Select one row that holds an item's columns, its tombstone's revision, or only nulls."""
    source = CONTAINERS.outerjoin(
        table, (table.c.container_id == CONTAINERS.c.id) & (table.c.id == bindparam("item_id"))
    ).outerjoin(
        TOMBSTONES,
        (TOMBSTONES.c.container_id == CONTAINERS.c.id) & (TOMBSTONES.c.id == bindparam("item_id")),
    )
    return (
        select(table, TOMBSTONES.c.revision.label("tombstone_revision"))
        .select_from(source)
        .where(CONTAINERS.c.id == bindparam("container_id"))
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
        self.select_record = build_record_query(table)
        self.delete_item = delete(table).where(
            table.c.container_id == bindparam("container_id"), table.c.id == bindparam("id")
        )
        insert_item = insert(table)
        self.upsert_item = insert_item.on_conflict_do_update(
            constraint=table.primary_key,
            set_={
                column: insert_item.excluded[column.name]
                for column in table.c
                if not column.primary_key
            },
        )
