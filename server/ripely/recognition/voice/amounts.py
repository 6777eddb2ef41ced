"""The grammar of spoken amounts, such as "a kilo and a half" or "two boxes of six"."""

import math
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from ripely.catalog.units import MEASURE_UNITS, convert_quantity
from ripely.catalog.vocabulary import Unit
from ripely.recognition.voice.lexicon import Role
from ripely.recognition.voice.tokenizer import Token

# AMOUNT_PATTERN matches a string with one of these symbols for each token.
SYMBOLS_BY_ROLE = {
    Role.NUMBER: "n",
    Role.BOUND_NUMBER: "n",
    Role.ARTICLE: "a",
    Role.FRACTION: "f",
    Role.MULTIPLIER: "m",
    Role.UNIT: "u",
    Role.OTHER_UNIT: "o",
    Role.PRICE: "p",
    Role.LINK: "l",
    Role.CONJUNCTION: "&",
    Role.EACH: "e",
    Role.PURPOSE: "r",
}
AMOUNT_PATTERN = re.compile(
    r"""
    (?=[ep]?[nafmuo]) (?: e | (?P<price>p) )?
    (?: (?P<mixed>[na]&[an]?f)              # two and a half
      | (?P<product>[na]?f(?:l?a)?|a?n|a)   # three quarters of a; a hundred; a
    )?
    (?P<multiplier>m)?                      # dozen
    (?: l? (?P<unit>[uo])
        (?P<decimals>n(?=[l&]|$))?          # un kilo cinq de
    )?
    (?P<half>(?<=[mu])(?:&a?f|f)(?![aum]))? # a kilo and a half; 一斤半
    (?: (?<=o) au (?!l) )?                  # three dollars a pound
    (?(price) r? )                          # paid three dollars for
    e? (?P<link>l)?
    """,
    re.VERBOSE,
)


@dataclass(frozen=True)
class Amount:
    """`quantity` is None for a unit without a number, and `unit` is None for a plain count."""

    quantity: float | None
    unit: Unit | None

    @property
    def is_measure(self) -> bool:
        return self.unit in MEASURE_UNITS


@dataclass(frozen=True)
class AmountPhrase:
    start: int
    end: int
    amount: Amount
    is_article: bool
    has_link: bool
    applies_to_each: bool


def group_amounts(tokens: Sequence[Token]) -> Iterator[Token | AmountPhrase]:
    """Replace the tokens of each amount by one phrase. Prices, dates and the like are dropped."""
    symbols = "".join(SYMBOLS_BY_ROLE.get(token.role, "-") for token in tokens)
    index = 0
    for match in AMOUNT_PATTERN.finditer(symbols):
        yield from tokens[index : match.start()]
        index = match.end()
        if match["unit"] != "o" and not match["price"]:
            yield AmountPhrase(
                start=tokens[match.start()].start,
                end=tokens[index - 1].end,
                amount=evaluate_amount(match, tokens),
                is_article=match[0] == "a",
                has_link=bool(match["link"]),
                applies_to_each="e" in match[0],
            )
    yield from tokens[index:]


def evaluate_amount(match: re.Match[str], tokens: Sequence[Token]) -> Amount:
    def get_values(group: str) -> list[float]:
        start, end = match.span(group)
        return [token.meaning.value for token in tokens[start:end]]

    unit = tokens[match.start("unit")].meaning.unit if match["unit"] else None
    if not any(match.group("mixed", "product", "multiplier", "half")):
        return Amount(None, unit)

    if match["mixed"]:
        whole, *fraction = get_values("mixed")
        count = whole + math.prod(fraction)
    else:
        count = math.prod(get_values("product"))
    if match["half"]:
        count += math.prod(get_values("half"))
    if match["decimals"] and unit in (Unit.KG, Unit.L):
        count += float(f"0.{get_values('decimals')[0]:.0f}")
    return Amount(count * math.prod(get_values("multiplier") + get_values("unit")), unit)


def combine_amounts(amounts: Sequence[Amount]) -> Amount:
    """Reduce the amounts that were said about one food to one."""
    numbered = [amount for amount in amounts if amount.quantity is not None]
    measures = [amount for amount in numbered if amount.is_measure]
    counts = [amount for amount in numbered if not amount.is_measure]
    container = next(
        (amount.unit for amount in amounts if amount.unit and not amount.is_measure), None
    )
    if not counts:
        return add_measures(measures) if measures else Amount(None, container)

    count = counts[-1]
    if len(counts) > 1 and counts[-2].unit != count.unit:
        # "two boxes of six" is twelve pieces, and "two packs of six bottles" twelve bottles.
        inner_unit = count.unit if counts[-2].unit else None
        return Amount(math.prod(amount.quantity or 1 for amount in counts[-2:]), inner_unit)
    if len(counts) > 1 and count.quantity == 0.5:
        # "un poulet et demi"
        return replace(count, quantity=(counts[-2].quantity or 0) + 0.5)
    if measures and count.quantity == 1:
        return add_measures(measures)
    return replace(count, unit=count.unit or container)


def add_measures(measures: Sequence[Amount]) -> Amount:
    """Add a smaller unit to a larger one, as in "two pounds four ounces"; else take the last."""
    first, last = measures[0], measures[-1]
    if first.unit and last.unit and first.unit != last.unit:
        remainder = convert_quantity(last.quantity or 0, last.unit, first.unit, None)
        if remainder is not None and remainder < 1:
            return Amount((first.quantity or 0) + remainder, first.unit)
    return last
