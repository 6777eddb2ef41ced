"""Converts a count of packages to the unit in which the pantry keeps a food."""

import re

from ripely.catalog.foods import Food
from ripely.catalog.units import MEASURE_UNITS
from ripely.catalog.vocabulary import Unit
from ripely.recognition.receipt.quantities import parse_measure

# A receipt line of a food lighter than this is a package of them, not a single piece.
MIN_GRAMS_SOLD_SINGLY = 60
MAX_PIECES_PER_PACKAGE = 60

# Each printed unit as a catalog unit and a factor.
_SIZE_UNITS = {
    "kg": (Unit.KG, 1.0), "千克": (Unit.KG, 1.0), "g": (Unit.G, 1.0), "克": (Unit.G, 1.0),
    "lb": (Unit.LB, 1.0), "oz": (Unit.OZ, 1.0),
    "ml": (Unit.ML, 1.0), "毫升": (Unit.ML, 1.0), "cl": (Unit.ML, 10.0),
    "l": (Unit.L, 1.0), "升": (Unit.L, 1.0),
}  # fmt: skip
_SIZE = re.compile(
    r"(?:(?P<before>\d{1,2}) ?[x*] ?)?(?<![\d/])"
    r"(?P<size>\d{1,4}(?:[.,]\d{1,3})?|(?<= )\.\d{1,3}) ?"
    rf"(?P<unit>{'|'.join(_SIZE_UNITS)})(?:s\b)?(?: ?[x*] ?(?P<after>\d{{1,2}})|(?![a-z]))"
)
_PIECE_COUNT = re.compile(
    r"(?<![\d.,])(\d{1,2}) ?(?:ct|pk|pack|count|pcs?|s\b|[個个コ枚本玉只入구개입알])|x ?(\d{1,2})\b"
)
_DOZEN = re.compile(r"\b(?:(?P<half>half|1/2)[ -]?|(?P<count>[1-5](?:\.5)?) ?)?(?:dozen|doz|dz)\b")


def measure_packages(count: float, name: str, food: Food | None) -> tuple[float, Unit]:
    """Return the contents of `count` packages if `name` states them, and else the count."""
    if food is None:
        return count, Unit.PIECE
    name = name.casefold()
    if food.unit in MEASURE_UNITS:
        size, unit = _read_size(name) or (1, Unit.PACK)
        return count * size, unit
    if food.unit is not Unit.PIECE:
        return count, Unit.PACK if food.unit is Unit.SLICE else food.unit
    if piece_count := _read_piece_count(name):
        return count * piece_count, Unit.PIECE
    is_single = food.grams_per_unit[Unit.PIECE] >= MIN_GRAMS_SOLD_SINGLY and not _read_size(name)
    return count, Unit.PIECE if is_single else Unit.PACK


def _read_size(name: str) -> tuple[float, Unit] | None:
    match = _SIZE.search(name)
    if match is None:
        return None
    unit, factor = _SIZE_UNITS[match["unit"]]
    multiplier = int(match["before"] or match["after"] or 1)
    size = parse_measure(match["size"], unit) * factor * multiplier
    return (size, unit) if size else None


def _read_piece_count(name: str) -> int | None:
    if match := _PIECE_COUNT.search(name):
        piece_count = int(match[1] or match[2])
        return piece_count if piece_count <= MAX_PIECES_PER_PACKAGE else None
    if match := _DOZEN.search(name):
        return 6 if match["half"] else round(12 * float(match["count"] or 1))
    return None
