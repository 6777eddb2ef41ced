"""Pantries with their history, lists, and the family with its guest."""

from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from itertools import cycle
from pathlib import Path
from random import Random
from uuid import uuid4

import yaml
from pydantic import BaseModel
from sqlmodel import Session

from dev.seed.users import SeedUsers
from ripely.accounts.models import User
from ripely.catalog.foods import load_foods
from ripely.catalog.vocabulary import Language, Location, Unit
from ripely.core.clock import get_current_time
from ripely.families import service as families
from ripely.pantries.models import ItemSource, ItemStatus
from ripely.pantries.schemas import PantryItemInput
from ripely.pantries.service import PANTRY_ITEMS
from ripely.shopping_lists import service as lists
from ripely.shopping_lists.schemas import ListItemInput
from ripely.sync.containers import get_default_container_id
from ripely.sync.items import put_item
from ripely.sync.models import ContainerKind
from ripely.sync.schemas import ItemInput
from ripely.sync.statements import ItemType

HISTORY_DAYS = 182
MAX_DAYS_SINCE_PURCHASE = 30

PantryRow = tuple[str, float, Unit, Location, int | None]
ListRow = tuple[str, float, Unit, bool]


class HouseholdData(BaseModel):
    family_pantry: list[PantryRow]
    premium_pantry: list[PantryRow]
    free_pantry: list[PantryRow]
    family_list: list[ListRow]
    premium_list: list[ListRow]
    free_list: list[ListRow]
    discard_rates: dict[str, float]


def get_local_date(day_offset: int) -> date:
    return get_current_time().astimezone().date() + timedelta(days=day_offset)


def build_pantry_item(row: PantryRow, language: Language) -> PantryItemInput:
    food_id, quantity, unit, location, days_left = row
    food = load_foods()[food_id]
    days_since_purchase = food.shelf_life_days.get(location, 0) - (days_left or 0)
    return PantryItemInput(
        name=food.names[language],
        food_id=food_id,
        status=ItemStatus.ACTIVE,
        quantity=quantity,
        unit=unit,
        location=location,
        expiry_date=None if days_left is None else get_local_date(days_left),
        is_expiry_estimated=days_left is not None and food.category in ("vegetables", "fruit"),
        purchase_date=get_local_date(-min(max(days_since_purchase, 2), MAX_DAYS_SINCE_PURCHASE)),
        archive_date=None,
        barcode=None,
        source=ItemSource.MANUAL,
        updated_at=get_current_time(),
    )


def build_history(
    discard_rates: dict[str, float], language: Language, *, item_count: int
) -> Iterator[PantryItemInput]:
    """Yield archived items, oldest first. Less is thrown away as the months pass."""
    random = Random(item_count)
    for index in range(item_count):
        progress = index / item_count
        archive_offset = -int(HISTORY_DAYS * (1 - progress))
        food = load_foods()[random.choice(list(discard_rates))]
        is_discarded = random.random() < discard_rates[food.id] * (1.8 - 1.3 * progress)
        expiry_offset = archive_offset + (-2 if is_discarded else 2)
        item = build_pantry_item((food.id, 1, food.unit, food.location, expiry_offset), language)
        yield item.model_copy(
            update={
                "status": ItemStatus.DISCARDED if is_discarded else ItemStatus.USED,
                "quantity": 0,
                "purchase_date": get_local_date(archive_offset - 6),
                "archive_date": get_local_date(archive_offset),
                "updated_at": item.updated_at + timedelta(days=archive_offset),
            }
        )


def build_list_item(row: ListRow, language: Language) -> ListItemInput:
    food_id, quantity, unit, checked = row
    return ListItemInput(
        name=load_foods()[food_id].names[language],
        food_id=food_id,
        quantity=quantity,
        unit=unit,
        checked=checked,
        from_recipe_id=None,
        from_recipe_title=None,
        updated_at=get_current_time(),
    )


def add_items(
    session: Session, item_type: ItemType, items: Sequence[ItemInput], authors: Sequence[User]
) -> None:
    """Add `items` to the first author's container, with the authors taking turns."""
    container_id = get_default_container_id(
        session, user_id=authors[0].id, kind=item_type.container_kind
    )
    for item, author in zip(items, cycle(authors)):
        put_item(
            session,
            item_type,
            container_id=container_id,
            item_id=uuid4(),
            user_id=author.id,
            item=item,
        )


def seed_family(session: Session, users: SeedUsers) -> None:
    owner_id = users.owner.id
    families.create_family(session, user_id=owner_id, merge_pantry=False)
    family_code = families.lock_owned_family(session, owner_id).invite_code
    families.join_family(session, user_id=users.member.id, code=family_code, merge_pantry=False)
    list_id = get_default_container_id(session, user_id=owner_id, kind=ContainerKind.LIST)
    list_code = lists.get_or_create_code(session, list_id=list_id, user_id=owner_id)
    lists.join_list(session, user_id=users.guest.id, code=list_code)


def seed_households(session: Session, users: SeedUsers) -> None:
    data = HouseholdData(**yaml.safe_load(Path(__file__).with_suffix(".yaml").read_bytes()))
    seed_family(session, users)
    households = [
        ([users.owner, users.member], [users.guest], data.family_pantry, data.family_list, 210),
        ([users.premium], [], data.premium_pantry, data.premium_list, 80),
        ([users.free], [], data.free_pantry, data.free_list, 40),
    ]
    for members, guests, pantry_rows, list_rows, history_count in households:
        language = members[0].language
        pantry_items = [
            *build_history(data.discard_rates, language, item_count=history_count),
            *(build_pantry_item(row, language) for row in pantry_rows),
        ]
        add_items(session, PANTRY_ITEMS, pantry_items, members)
        list_items = [build_list_item(row, language) for row in list_rows]
        add_items(session, lists.LIST_ITEMS, list_items, [*members, *guests])
