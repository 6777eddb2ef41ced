"""The unit of a draft whose source gives none."""

from ripely.catalog.foods import Food
from ripely.catalog.units import GRAMS_PER_MASS_UNIT, MILLILITERS_PER_VOLUME_UNIT
from ripely.catalog.vocabulary import Unit


def get_purchase_unit(food: Food | None) -> Unit:
    """Return the countable unit that `food` is sold in: "strawberries" are a pack."""
    if food is None:
        return Unit.PIECE
    if food.unit in GRAMS_PER_MASS_UNIT:
        return Unit.PACK
    return Unit.BOTTLE if food.unit in MILLILITERS_PER_VOLUME_UNIT else food.unit


def get_count_unit(food: Food | None) -> Unit:
    """Return the unit of a plain count: "six strawberries" are pieces, "two milks" bottles."""
    if food and Unit.PIECE in food.grams_per_unit:
        return Unit.PIECE
    return get_purchase_unit(food)
