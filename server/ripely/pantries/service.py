from collections.abc import Iterable
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlmodel import Session, col

from ripely.catalog.vocabulary import Unit
from ripely.pantries.models import ItemStatus, PantryItemRow
from ripely.sync.containers import SELECT_DEFAULT_CONTAINER_ID, get_default_container_id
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


# One string is quicker to send than an array, and PostgreSQL hashes the subquery's rows.
EXCLUDED_FOOD_IDS = select(func.unnest(func.string_to_array(bindparam("excluded_food_ids"), " ")))
SELECT_ACTIVE_ITEMS = (
    select(*(PANTRY_ITEMS.table.c[name] for name in ActiveItem._fields))
    .where(
        col(PantryItemRow.container_id) == SELECT_DEFAULT_CONTAINER_ID.scalar_subquery(),
        col(PantryItemRow.status) == ItemStatus.ACTIVE,
        func.coalesce(PantryItemRow.food_id, "").not_in(EXCLUDED_FOOD_IDS),
    )
    .order_by(col(PantryItemRow.revision))
)


def get_pantry_id(session: Session, *, user_id: UUID) -> UUID:
    """Return the family's pantry while the user is in one, and otherwise the user's own."""
    return get_default_container_id(session, user_id=user_id, kind=ContainerKind.PANTRY)


def list_active_items(
    session: Session, *, user_id: UUID, excluded_food_ids: Iterable[str] = ()
) -> list[ActiveItem]:
    parameters = {
        "user_id": user_id,
        "kind": ContainerKind.PANTRY,
        "excluded_food_ids": " ".join(excluded_food_ids),
    }
    rows = session.connection().execute(SELECT_ACTIVE_ITEMS, parameters)
    return list(map(ActiveItem._make, rows.all()))
