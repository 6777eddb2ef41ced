from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlmodel import Session

from ripely.catalog.vocabulary import Unit
from ripely.pantries.models import ItemStatus, PantryItemRow
from ripely.sync.containers import get_default_container_id
from ripely.sync.models import ContainerKind
from ripely.sync.statements import ItemType

# The limit includes used and discarded items: 20 a day for more than ten years.
PANTRY_ITEMS = ItemType(ContainerKind.PANTRY, PantryItemRow, max_item_count=100_000)


class ActiveItem(NamedTuple):
    """What cooking needs of an item. It loads faster than a table model."""

    id: UUID
    name: str
    food_id: str | None
    quantity: float
    unit: Unit
    expiry_date: date | None


def get_pantry_id(session: Session, *, user_id: UUID) -> UUID:
    """Return the family's pantry while the user is in one, and otherwise the user's own."""
    return get_default_container_id(session, user_id=user_id, kind=ContainerKind.PANTRY)


def list_active_items(session: Session, *, user_id: UUID) -> list[ActiveItem]:
    columns = [PANTRY_ITEMS.table.c[name] for name in ActiveItem._fields]
    rows = session.connection().execute(
        select(*columns)
        .filter_by(container_id=get_pantry_id(session, user_id=user_id), status=ItemStatus.ACTIVE)
        .order_by(PANTRY_ITEMS.table.c.revision)
    )
    return list(map(ActiveItem._make, rows.all()))
