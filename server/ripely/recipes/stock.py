"""Indexes the usable items of a pantry by catalog food."""

import math
from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from functools import lru_cache
from operator import attrgetter
from typing import NamedTuple

from ripely.catalog.foods import Food, load_foods
from ripely.catalog.matching import match_food
from ripely.catalog.units import convert_quantity
from ripely.catalog.vocabulary import Language, Unit
from ripely.pantries.service import ActiveItem

# Lower scores include names that only contain a food, such as "garlic bread".
MIN_NAME_MATCH_SCORE = 0.85


class Lot(NamedTuple):
    """An unexpired item.

    `grams` is infinite when the catalog has no weight for the item's unit, and `days_left` is
    infinite when the item has no expiry date.
    """

    item: ActiveItem
    grams: float
    days_left: float


class FoodStock(NamedTuple):
    """The lots of one food, earliest expiry first. `days_left` is that of the first lot."""

    lots: Sequence[Lot]
    grams: float
    days_left: float


Stock = Mapping[str, FoodStock]

EMPTY_FOOD_STOCK = FoodStock(lots=(), grams=0, days_left=math.inf)


def build_stock(items: Iterable[ActiveItem], *, today: date, language: Language) -> Stock:
    """Group `items` by food ID, without those that are expired or name no catalog food."""
    foods = load_foods()
    lots_by_food_id: defaultdict[str, list[Lot]] = defaultdict(list)
    for item in items:
        days_left = (item.expiry_date - today).days if item.expiry_date else math.inf
        if days_left < 0:
            continue
        food = foods.get(item.food_id or "") or _find_named_food(item.name, language)
        if food is None:
            continue
        grams = convert_quantity(item.quantity, item.unit, Unit.G, food)
        lots_by_food_id[food.id].append(Lot(item, math.inf if grams is None else grams, days_left))
    return {food_id: _combine_lots(lots) for food_id, lots in lots_by_food_id.items()}


@lru_cache(maxsize=20_000)
def _find_named_food(name: str, language: Language) -> Food | None:
    match = match_food(name, language)
    return match.food if match and match.score >= MIN_NAME_MATCH_SCORE else None


def _combine_lots(lots: list[Lot]) -> FoodStock:
    sorted_lots = sorted(lots, key=attrgetter("days_left", "grams"))
    return FoodStock(sorted_lots, sum(lot.grams for lot in lots), sorted_lots[0].days_left)
