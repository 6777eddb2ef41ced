"""Conversion of quantities between mass, volume and countable units."""

from ripely.catalog.foods import Food
from ripely.catalog.vocabulary import Unit

GRAMS_PER_MASS_UNIT = {Unit.G: 1.0, Unit.KG: 1000.0, Unit.OZ: 28.349523125, Unit.LB: 453.59237}
MILLILITERS_PER_VOLUME_UNIT = {Unit.ML: 1.0, Unit.L: 1000.0}
MEASURE_UNITS = frozenset({*GRAMS_PER_MASS_UNIT, *MILLILITERS_PER_VOLUME_UNIT})


def convert_quantity(
    quantity: float, from_unit: Unit, to_unit: Unit, food: Food | None
) -> float | None:
    """Return `quantity` in `to_unit`, unrounded, or None if there is no conversion factor.

    Mass converts to mass and volume to volume without `food`. Every other pair of units
    converts through the typical weights of `food`.
    """
    if from_unit == to_unit:
        return quantity
    for factors in (GRAMS_PER_MASS_UNIT, MILLILITERS_PER_VOLUME_UNIT):
        if from_unit in factors and to_unit in factors:
            return quantity * factors[from_unit] / factors[to_unit]
    if food is None:
        return None
    from_unit_grams = _get_grams_per_unit(from_unit, food)
    to_unit_grams = _get_grams_per_unit(to_unit, food)
    if from_unit_grams is None or to_unit_grams is None:
        return None
    return quantity * from_unit_grams / to_unit_grams


def _get_grams_per_unit(unit: Unit, food: Food) -> float | None:
    if unit in GRAMS_PER_MASS_UNIT:
        return GRAMS_PER_MASS_UNIT[unit]
    if unit in MILLILITERS_PER_VOLUME_UNIT:
        return MILLILITERS_PER_VOLUME_UNIT[unit] * food.grams_per_ml
    return food.grams_per_unit.get(unit)
