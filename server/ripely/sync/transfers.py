"""Copies items between containers. An item never changes container: its copy has a new ID.

The caller holds the row locks of both containers. Transfers ignore `max_item_count`, so that
they never drop an item.
"""

from sqlalchemy import delete, func, insert, inspect, literal, select
from sqlmodel import Session, col

from ripely.sync.items import ItemType
from ripely.sync.models import Container, Tombstone


def copy_items(
    session: Session, item_type: ItemType, *, source: Container, target: Container
) -> None:
    table = inspect(item_type.row_class, raiseerr=True).local_table
    position = func.row_number().over(order_by=table.c.revision)
    columns = {
        **table.c,
        "container_id": literal(target.id),
        "id": func.gen_random_uuid(),
        "revision": target.revision + position,
    }
    copies = select(*columns.values()).where(table.c.container_id == source.id)
    session.exec(insert(item_type.row_class).from_select(list(columns), copies))
    target.revision += source.item_count
    target.item_count += source.item_count


def move_items(
    session: Session, item_type: ItemType, *, source: Container, target: Container
) -> None:
    """Copy every item, and replace the originals with tombstones."""
    copy_items(session, item_type, source=source, target=target)

    row_class = item_type.row_class
    is_in_source = col(row_class.container_id) == source.id
    position = func.row_number().over(order_by=col(row_class.revision))
    tombstones = select(
        col(row_class.container_id), col(row_class.id), source.revision + position
    ).where(is_in_source)
    session.exec(insert(Tombstone).from_select(["container_id", "id", "revision"], tombstones))
    session.exec(delete(row_class).where(is_in_source))
    source.revision += source.item_count
    source.item_count = 0
