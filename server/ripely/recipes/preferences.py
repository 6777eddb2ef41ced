"""Loads and stores what personalises a user's recipes."""

from collections.abc import Set
from datetime import date
from uuid import UUID

from sqlmodel import Session

from ripely.accounts.locks import lock_user
from ripely.accounts.models import User
from ripely.catalog.foods import load_foods
from ripely.checkups.service import get_latest_values
from ripely.pantries.service import list_active_items
from ripely.recipes.adaptation import CookingContext
from ripely.recipes.avoidance import find_avoided_food_ids
from ripely.recipes.models import FoodsToAvoidRow
from ripely.recipes.schemas import FoodsToAvoid, FoodsToAvoidInput
from ripely.recipes.steering import SteeringRule, select_steering_rules
from ripely.recipes.stock import build_stock
from ripely.subscriptions.entitlements import get_plan


def get_foods_to_avoid(session: Session, *, user_id: UUID) -> FoodsToAvoid:
    row = session.get(FoodsToAvoidRow, user_id) or FoodsToAvoidRow(user_id=user_id)
    return FoodsToAvoid.model_validate(row)


def set_foods_to_avoid(
    session: Session, *, user_id: UUID, foods: FoodsToAvoidInput
) -> FoodsToAvoid:
    lock_user(session, user_id)
    row = FoodsToAvoidRow(
        user_id=user_id,
        allergens=list(dict.fromkeys(foods.allergens)),
        is_vegetarian=foods.is_vegetarian,
        food_ids=list(dict.fromkeys(foods.food_ids)),
    )
    return FoodsToAvoid.model_validate(session.merge(row))


def load_cooking_context(
    session: Session, *, user: User, today: date, food_ids: Set[str] | None = None
) -> CookingContext:
    """With `food_ids`, the stock may omit every other food."""
    other_food_ids = () if food_ids is None else load_foods().keys() - food_ids
    items = list_active_items(session, user_id=user.id, excluded_food_ids=other_food_ids)
    foods = get_foods_to_avoid(session, user_id=user.id)
    return CookingContext(
        stock=build_stock(items, today=today, language=user.language),
        avoided_food_ids=find_avoided_food_ids(
            allergens=foods.allergens, is_vegetarian=foods.is_vegetarian, food_ids=foods.food_ids
        ),
        reminder_days=user.reminder_days,
    )


def load_steering_rules(session: Session, *, user_id: UUID) -> list[SteeringRule]:
    """Return the rules that the latest checkup activates, or none without Premium."""
    if not get_plan(session, user_id=user_id).entitlements.has_premium:
        return []
    values = get_latest_values(session, user_id=user_id)
    return select_steering_rules(values.model_dump(by_alias=False)) if values else []
