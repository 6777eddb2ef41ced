"""The SQL of the item routes.

These routes carry most requests, so their statements are built once and return plain rows.
"""

from typing import Any

from sqlalchemy import Select, Table, bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import SQLModel

from ripely.sync.models import Container, ContainerKind, SyncedRow, Tombstone


def get_table(row_class: type[SQLModel]) -> Table:
    return SQLModel.metadata.tables[str(row_class.__tablename__)]


def build_changes_query(table: Table) -> Select[Any]:
    return (
        select(table)
        .where(
            table.c.container_id == bindparam("container_id"),
            table.c.revision > bindparam("since"),
            table.c.revision <= bindparam("until"),
        )
        .order_by(table.c.revision)
        .limit(bindparam("limit"))
    )


CONTAINERS = get_table(Container)
TOMBSTONES = get_table(Tombstone)

SELECT_TOMBSTONE_CHANGES = build_changes_query(TOMBSTONES)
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
