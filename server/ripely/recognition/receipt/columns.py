"""Finds a line's quantity among unlabelled numbers, by the arithmetic of its amount."""

import re
from collections.abc import Iterable
from itertools import combinations

from ripely.catalog.vocabulary import Language, Unit
from ripely.recognition.receipt.conventions import Conventions
from ripely.recognition.receipt.quantities import (
    KILOGRAMS_PER_JIN,
    MAX_COUNT,
    Quantity,
    is_same_amount,
    is_scale_weight,
    parse_number,
)

MAX_INFERRED_COUNT = 12
MAX_KILOGRAMS = 30
MAX_MERGED_LENGTH = 14
# Some tills round the amount of a weighed line to one decimal.
ROUNDING_TOLERANCE = 0.051

_MERGED_NUMBERS = re.compile(r"[\d.,]{5,}$")
_FORMATTED_NUMBER = r"(?:0|[1-9]\d{0,2})[.,]\d{2,3}"
_MERGED_PAIR = re.compile(rf"{_FORMATTED_NUMBER} (?:{_FORMATTED_NUMBER}|[1-9])")


def infer_quantity(cells: list[str], amount: float, conventions: Conventions) -> Quantity | None:
    """Find the quantity among the numeric `cells` that precede a line's `amount`."""
    if quantity := find_factor(combinations(cells, 2), amount, conventions):
        return quantity
    has_decimal_prices = conventions.has_decimal_prices
    values = {cell: parse_number(cell, has_decimal_prices) for cell in cells}
    for cell, value in values.items():
        if has_decimal_prices and is_scale_weight(cell) and value < MAX_KILOGRAMS and value % 1:
            return _read_weight(cell, conventions)
    # OCR often misses a lone digit, but the unit price still divides the amount.
    for cell in reversed(cells):
        is_whole_price = not has_decimal_prices and cell == cells[-1] and values[cell] > MAX_COUNT
        is_price = is_whole_price or not cell.isdigit()
        if is_price and (quantity := divide_amount(amount, values[cell])):
            return quantity
    return None


def list_merged_cells(text: str) -> list[tuple[str, str]]:
    """Return the pairs of cells that OCR may have read as the last number of `text`: "3,4902"."""
    match = _MERGED_NUMBERS.search(text.rstrip()[-MAX_MERGED_LENGTH:])
    digits = match[0] if match else ""
    pairs = [
        (digits[start:end], digits[end:]) for start, end in combinations(range(len(digits)), 2)
    ]
    return [pair for pair in pairs if _MERGED_PAIR.fullmatch(" ".join(pair))]


def find_factor(
    cell_pairs: Iterable[tuple[str, str]], amount: float, conventions: Conventions
) -> Quantity | None:
    """Return the quantity in a pair of cells whose product is `amount`."""
    factors = []
    for pair in cell_pairs:
        values = [parse_number(cell, conventions.has_decimal_prices) for cell in pair]
        if is_same_amount(values[0] * values[1], amount, ROUNDING_TOLERANCE):
            factors += [
                (not cell.isdigit(), not is_scale_weight(cell), value % 1 > 0, value, cell)
                for cell, value in zip(pair, values, strict=True)
                if 0 < value <= MAX_COUNT
            ]
    if not factors:
        return None
    # Of two factors, the quantity is the whole one, or the one with three decimals, or the smaller.
    *_, value, cell = min(factors)
    return _read_weight(cell, conventions) if value % 1 else Quantity(value)


def divide_amount(amount: float, unit_price: float) -> Quantity | None:
    """Return the count at which `unit_price` makes `amount`, if there is a plausible one."""
    count = round(amount / unit_price) if unit_price else 0
    is_exact = is_same_amount(count * unit_price, amount)
    return Quantity(count) if is_exact and 1 <= count <= MAX_INFERRED_COUNT else None


def _read_weight(cell: str, conventions: Conventions) -> Quantity:
    """Scales print kilograms with three decimals and pounds with two."""
    value = parse_number(cell, conventions.has_decimal_prices)
    if conventions.language is Language.EN and not is_scale_weight(cell):
        return Quantity(value, Unit.LB)
    return Quantity(value * KILOGRAMS_PER_JIN if conventions.weighs_in_jin else value, Unit.KG)
