"""The pantry and list changes that a recipe proposes. The app applies them as ordinary edits."""

import math
from dataclasses import dataclass

from ripely.catalog.foods import Food
from ripely.catalog.vocabulary import Unit
from ripely.pantries.service import ActiveItem
from ripely.recipes.adaptation import AdaptedIngredient, AdaptedRecipe
from ripely.recipes.portions import COUNT_UNITS
from ripely.recipes.stock import Lot

DEDUCTION_STEPS = {
    Unit.PIECE: 0.25,
    Unit.SLICE: 0.5,
    Unit.G: 1,
    Unit.ML: 1,
    Unit.KG: 0.001,
    Unit.L: 0.001,
}
DEFAULT_DEDUCTION_STEP = 0.01
PURCHASE_STEP = 10
# Removes binary floating-point error before a quantity is compared or rounded up.
QUANTITY_DIGITS = 6


@dataclass(frozen=True)
class Deduction:
    """`quantity` is in the item's unit, or None when that unit has no known weight."""

    item: ActiveItem
    quantity: float | None


@dataclass(frozen=True)
class Purchase:
    """A seasoning has no `quantity` or `unit`, because it is not sold by the spoon."""

    food: Food
    quantity: float | None
    unit: Unit | None


def propose_deductions(recipe: AdaptedRecipe, servings: int) -> list[Deduction]:
    """Return what cooking `servings` takes from each pantry item, earliest expiry first."""
    deductions = []
    for ingredient in recipe.ingredients:
        if ingredient.portion.is_assumed:
            continue
        remaining_grams = ingredient.portion.grams * servings / recipe.source.servings
        for lot in ingredient.stock.lots:
            if round(remaining_grams, QUANTITY_DIGITS) <= 0:
                break
            deductions.append(Deduction(lot.item, _convert_to_lot_quantity(remaining_grams, lot)))
            remaining_grams -= lot.grams
    return deductions


def propose_purchases(recipe: AdaptedRecipe, servings: int) -> list[Purchase]:
    """Return the shortfall of each ingredient that is missing for `servings`."""
    return [
        _create_purchase(ingredient, servings / recipe.source.servings)
        for ingredient in recipe.ingredients
        if ingredient.is_missing(servings)
    ]


def _convert_to_lot_quantity(grams: float, lot: Lot) -> float | None:
    if math.isinf(lot.grams):
        return None
    if grams >= lot.grams:
        return lot.item.quantity
    step = DEDUCTION_STEPS.get(lot.item.unit, DEFAULT_DEDUCTION_STEP)
    step_count = max(1, round(lot.item.quantity * grams / lot.grams / step))
    return min(lot.item.quantity, round(step_count * step, QUANTITY_DIGITS))


def _create_purchase(ingredient: AdaptedIngredient, scale: float) -> Purchase:
    portion = ingredient.portion
    if portion.is_seasoning:
        return Purchase(portion.food, None, None)
    shortfall = portion.quantity * (scale - ingredient.stock.grams / portion.grams)
    step = 1 if portion.unit in COUNT_UNITS else PURCHASE_STEP
    step_count = math.ceil(round(shortfall / step, QUANTITY_DIGITS))
    return Purchase(portion.food, step_count * step, Unit(portion.unit))
