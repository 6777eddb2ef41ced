"""Copies items between containers. An item never changes container: its copy has a new ID.

The caller holds the row locks of both containers. Transfers ignore `max_item_count`, so that
they never drop an item.
"""

from sqlalchemy import delete, func, insert, literal, select
from sqlmodel import Session

from ripely.sync.models import Container
from ripely.sync.statements import TOMBSTONES, ItemType


def copy_items(
    session: Session, item_type: ItemType, *, source: Container, target: Container
) -> None:
    table = item_type.table
    columns = {
        **table.c,
        "container_id": literal(target.id),
        "id": func.gen_random_uuid(),
        "revision": target.revision + func.row_number().over(order_by=table.c.revision),
    }
    copies = select(*columns.values()).where(table.c.container_id == source.id)
    session.exec(insert(table).from_select(list(columns), copies))
    target.revision += source.item_count
    target.item_count += source.item_count


def move_items(
    session: Session, item_type: ItemType, *, source: Container, target: Container
) -> None:
    """Copy every item, and replace the originals with tombstones."""
    copy_items(session, item_type, source=source, target=target)

    table = item_type.table
    is_in_source = table.c.container_id == source.id
    revision = source.revision + func.row_number().over(order_by=table.c.revision)
    tombstones = select(table.c.container_id, table.c.id, revision).where(is_in_source)
    session.exec(insert(TOMBSTONES).from_select(["container_id", "id", "revision"], tombstones))
    session.exec(delete(table).where(is_in_source))
    source.revision += source.item_count
    source.item_count = 0
