from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from ripely.pantries.models import ItemStatus, PantryItemRow
from ripely.sync.containers import get_default_container_id
from ripely.sync.models import ContainerKind
from ripely.sync.statements import ItemType

# The limit includes used and discarded items: 20 a day for more than ten years.
PANTRY_ITEMS = ItemType(ContainerKind.PANTRY, PantryItemRow, max_item_count=100_000)


def get_pantry_id(session: Session, *, user_id: UUID) -> UUID:
    """Return the family's pantry while the user is in one, and otherwise the user's own."""
    return get_default_container_id(session, user_id=user_id, kind=ContainerKind.PANTRY)


def list_active_items(session: Session, *, user_id: UUID) -> Sequence[PantryItemRow]:
    return session.exec(
        select(PantryItemRow)
        .where(
            PantryItemRow.container_id == get_pantry_id(session, user_id=user_id),
            PantryItemRow.status == ItemStatus.ACTIVE,
        )
        .order_by(col(PantryItemRow.revision))
    ).all()
