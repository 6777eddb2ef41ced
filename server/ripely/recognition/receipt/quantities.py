"""Reads how much was bought: the weights, multi-buys and counts that a line states."""

import math
import re
from dataclasses import dataclass

from ripely.catalog.vocabulary import Unit

MAX_COUNT = 60

NUMBER = r"(?:\d{1,6}(?:[.,]\d{1,3}){0,2}|\.\d{1,3})"
_PRICE = rf"[$£€¥₩]? ?{NUMBER}(?: ?(?:€|eur[o0]?\b|円|원|元))?"
_COUNTER = r"(?:[点個个コヶケ本袋枚件개]|pcs?\b|ea\b)"
# OCR reads the "l" of "lb" as a "1" or an "I".
_WEIGHT_UNIT = r"(?:k[g9]|[l1i]bs?|oz|g|公斤|千克|斤)(?![a-wyz])"
_RATE = re.compile(
    rf"(?:[@x*]|\bat\b)?\s*(?:{_PRICE} ?(?:/|per|le) ?(?:100 ?|500 ?|1 )?{_WEIGHT_UNIT}"
    rf"|1 ?{_WEIGHT_UNIT} ?/ ?{_PRICE}|100 ?g ?(?:当た?り|あたり|당) ?{_PRICE})",
    re.IGNORECASE,
)
_UNIT_PRICE = re.compile(rf"^\W*(?P<price>{_PRICE}) ?/?(?:each|ea)\b", re.IGNORECASE)
_WEIGHT = re.compile(
    rf"(?<![\d.,])(?P<value>\d{{0,2}}[.,]\d{{1,3}}|\d{{1,4}}?)\s*(?P<unit>{_WEIGHT_UNIT})"
    rf"(?:\s*net)?(?P<rate>\s*[@x*]\s*[$£€¥]?\d+[.,]\d\d\b)?",
    re.IGNORECASE,
)
_MULTI_BUY = re.compile(
    rf"(?<![a-z\d.,])(?:[@単单]価? ?)?(?P<first>{_PRICE})\.?\s*(?P<first_counter>{_COUNTER})?\.?\s*"
    rf"(?P<operator>[@x*à]|\bat\b)\s*(?:[@単单][価价]? ?)?(?:(?P<deal>\d)\s*(?:/|for)\s*)?"
    rf"(?P<second>{_PRICE})(?: ?/?(?P<second_counter>{_COUNTER})|(?![\d/%]| ?(?:[kmc]?[gl]|oz)\b))",
    re.IGNORECASE,
)
_DEAL = re.compile(r"(?<![\d.,/])(?P<count>\d) ?(?:/|for) ?(?P<price>[$£€]?\d+\.\d\d)", re.I)
_LABELLED_COUNT = re.compile(
    r"(?:\b(?:qty|quantity|qt[eé])|数量|수량)\W*(\d{1,2})(?![\d.,]|\s*[@x])"
    r"|(?<![\d.,])(\d{1,2}) ?(?:点|qty\b|@(?=\s\s))"
    r"|(?:^|\s\s|(?<=[一-鿿]) )x ?(\d{1,2})(?=\s\s|$)"
    r"|(?:^|\s\s|(?<=\d) )(\d{1,2}) ?[個コ개](?=\s\s|$)",
    re.IGNORECASE,
)
KILOGRAMS_PER_JIN = 0.5


@dataclass(frozen=True)
class Quantity:
    """A weight, or a count of packages when `unit` is None."""

    value: float
    unit: Unit | None = None
    # The line total that the printed unit price implies.
    expected_amount: float | None = None


def parse_number(text: str, has_decimal_prices: bool) -> float:
    """Parse a printed number. OCR confuses "." and ",", so the digit count decides."""
    *groups, last_group = re.split("[.,]", re.sub(r"[^\d.,]", "", text).rstrip(".,"))
    is_thousands = not has_decimal_prices and len(last_group) == 3 and groups != ["0"]
    separator = "." if groups and not is_thousands else ""
    return float("".join(groups) + separator + last_group)


def parse_measure(text: str, unit: Unit) -> float:
    """Parse a weight or a volume: "1,500 g" is 1500 grams, and "1,500 kg" is 1.5 kilograms."""
    return parse_number(text, has_decimal_prices=unit not in (Unit.G, Unit.ML))


def is_same_amount(first: float | None, second: float | None, tolerance: float = 0.009) -> bool:
    if first is None or second is None:
        return False
    return math.isclose(first, second, abs_tol=tolerance)


def extract_quantity(text: str, has_decimal_prices: bool) -> tuple[Quantity | None, str]:
    """Return the quantity that `text` states in words or symbols, and the text without it."""
    return (
        _extract_weight(text, has_decimal_prices)
        or _extract_multi_buy(text, has_decimal_prices)
        or _extract_count(text)
        or (None, _UNIT_PRICE.sub("  ", _RATE.sub("  ", text)))
    )


def read_unit_price(text: str, has_decimal_prices: bool) -> float | None:
    """Return the price of a line such as "0.47 each"."""
    match = _UNIT_PRICE.match(text)
    return parse_number(match["price"], has_decimal_prices) if match else None


def correct_count(quantity: Quantity, amount: float | None) -> Quantity:
    """Drop a count's last digit if `amount` shows it to be a misread counter: 2コ read as 23."""
    count = quantity.value // 10
    if quantity.unit or not count or quantity.expected_amount is None:
        return quantity
    unit_price = quantity.expected_amount / quantity.value
    return Quantity(count) if is_same_amount(count * unit_price, amount) else quantity


def is_scale_weight(cell: str) -> bool:
    return bool(re.fullmatch(r"\d{1,2}[.,]\d{3}", cell))


def _extract_weight(text: str, has_decimal_prices: bool) -> tuple[Quantity, str] | None:
    rate = _RATE.search(text)
    remainder = _RATE.sub("  ", text)
    weights = list(_WEIGHT.finditer(remainder))
    if not weights or re.search(r"^\W*tare|\btare\W*$", text, re.IGNORECASE):
        return None
    weight = next((weight for weight in weights if weight["rate"]), weights[-1])
    unit_text = weight["unit"].lower()
    unit = {"g": Unit.G, "oz": Unit.OZ}.get(unit_text, Unit.LB if "b" in unit_text else Unit.KG)
    value = parse_measure(weight["value"], unit)
    is_scale_reading = unit is not Unit.G and is_scale_weight(weight["value"])
    is_alone = not remainder[: weight.start()].strip() and unit in (Unit.KG, Unit.LB)
    # Anything else is a package size in a product's name.
    if not value or not (rate or weight["rate"] or is_alone or is_scale_reading):
        return None
    prices = re.findall(r"\d*[.,]\d\d", rate[0] if rate else weight["rate"] or "")
    expected_amount = value * parse_number(prices[0], has_decimal_prices) if prices else None
    value *= KILOGRAMS_PER_JIN if unit_text == "斤" else 1
    return Quantity(value, unit, expected_amount), _remove_match(weight)


def _extract_multi_buy(text: str, has_decimal_prices: bool) -> tuple[Quantity, str] | None:
    for match in _MULTI_BUY.finditer(text):
        first, second = (parse_number(match[n], has_decimal_prices) for n in ("first", "second"))
        is_weighed = has_decimal_prices and is_scale_weight(match["first"].strip())
        is_first_count = match["first"].strip().isdigit() and (
            not match["second"].strip().isdigit() or first <= second
        )
        is_count_first = is_weighed or match["first_counter"] or is_first_count
        has_second_counter = match["second_counter"] and match["second"].strip().isdigit()
        count = first if is_count_first and not has_second_counter else second
        expected_amount = first * second / max(int(match["deal"] or 1), 1)
        remainder = _remove_match(match)
        # Inside a name, "2x50" describes the package unless the line total agrees with it.
        is_confirmed = (
            match["operator"] == "@"
            or not re.search(r"[^\W\d]{2}", re.sub("(?i)qty|qt[eé]", "", text[: match.start()]))
            or any(
                is_same_amount(parse_number(number, has_decimal_prices), expected_amount)
                for number in re.findall(NUMBER, text[match.end() :])
            )
        )
        is_price = not has_decimal_prices or re.search("[.,$£€¥]", match[0])
        if is_confirmed and is_price and 0 < count <= MAX_COUNT:
            unit = (Unit.LB if "lb" in text.lower() else Unit.KG) if count % 1 else None
            return Quantity(count, unit, expected_amount), remainder
    return None


def _extract_count(text: str) -> tuple[Quantity, str] | None:
    if match := _LABELLED_COUNT.search(text):
        count = int(next(group for group in match.groups() if group))
        return (Quantity(count), _remove_match(match)) if count else None
    # "2/$5.00" is only an offer, unless the line charges that whole price.
    match = _DEAL.search(text)
    if match and int(match["count"]) and match["price"].lstrip("$£€") in text[match.end() :]:
        return Quantity(int(match["count"])), _remove_match(match)
    return None


def _remove_match(match: re.Match[str]) -> str:
    return f"{match.string[: match.start()]}  {match.string[match.end() :]}"
