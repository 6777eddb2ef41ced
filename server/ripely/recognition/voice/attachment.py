"""Decides for each amount whether it belongs to the name before it or to the name after it.

"milk two litres eggs six" has no punctuation to tell, so the reading of the whole sentence with
the lowest cost is taken.
"""

from bisect import bisect
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from ripely.catalog.units import MILLILITERS_PER_VOLUME_UNIT
from ripely.catalog.vocabulary import Category, Language, Unit
from ripely.recognition.voice.amounts import AmountPhrase
from ripely.recognition.voice.discourse import VERB_FINAL_LANGUAGES
from ripely.recognition.voice.lexicon import Role
from ripely.recognition.voice.names import Element, NamePhrase
from ripely.recognition.voice.tokenizer import Token

SECOND_AMOUNT_COST = 6.0
# Added when a name has amounts both before and after it.
BOTH_SIDES_COST = 2.0
BOUNDARY_COST = 7.0
MAX_BOUNDARY_COUNT = 2
# Any other token between an amount and a name counts as one boundary.
BOUNDARY_COUNTS_BY_ROLE = {Role.CONJUNCTION: 2, Role.LINK: 0}
LINK_VIOLATION_COST = 8.0
MISSING_LINK_COST = 2.5
IMPLAUSIBLE_UNIT_COST = 3.0
UNUSUAL_UNIT_COST = 0.4
ORDER_CHANGE_COST = 2.0
# Chinese uses both orders freely.
CHINESE_ORDER_CHANGE_COST = 0.3

LIQUID_UNITS = {*MILLILITERS_PER_VOLUME_UNIT, Unit.BOTTLE}
SOLID_CATEGORIES = {
    *(Category.VEGETABLES, Category.FRUIT, Category.MEAT, Category.SEAFOOD),
    *(Category.BAKERY, Category.GRAINS, Category.SNACKS),
}


@dataclass(slots=True)
class Split:
    """One division of a gap: its first `index` amounts go to the previous name."""

    index: int
    cost: float
    backward_count: int
    forward_count: int


@dataclass(slots=True)
class Reading:
    """`split_indexes[i]` divides the amounts before name i between names i - 1 and i."""

    cost: float
    split_indexes: tuple[int, ...]
    is_amount_first: bool
    last_name_has_amount: bool


def attach_amounts(
    elements: Sequence[Element], language: Language
) -> dict[int, list[AmountPhrase]]:
    """Return the amounts of each name, by the name's index in `elements`."""
    name_indexes = [i for i, element in enumerate(elements) if isinstance(element, NamePhrase)]
    if not name_indexes:
        return {}
    bounds = [-1, *name_indexes, len(elements)]
    gaps = [Gap(elements, start, end, language) for start, end in pairwise(bounds)]

    change_cost = CHINESE_ORDER_CHANGE_COST if language is Language.ZH else ORDER_CHANGE_COST
    readings = [Reading(0, (), language not in VERB_FINAL_LANGUAGES, False)]
    for gap in gaps:
        best_readings: dict[tuple[bool, bool], Reading] = {}
        splits = gap.list_splits()
        candidates = [
            extend_reading(reading, split, change_cost) for reading in readings for split in splits
        ]
        for reading in sorted(candidates, key=lambda reading: reading.cost):
            best_readings.setdefault(
                (reading.is_amount_first, reading.last_name_has_amount), reading
            )
        readings = list(best_readings.values())

    indexes = readings[0].split_indexes
    return {
        name_index: gaps[i].amounts[indexes[i] :] + gaps[i + 1].amounts[: indexes[i + 1]]
        for i, name_index in enumerate(name_indexes)
    }


class Gap:
    """The elements between two names, or between a name and an end of the sentence."""

    def __init__(
        self, elements: Sequence[Element], start: int, end: int, language: Language
    ) -> None:
        self.previous_name = get_name(elements, start)
        self.next_name = get_name(elements, end)
        self.amounts: list[AmountPhrase] = []
        self.backward_costs: list[float] = []
        self.forward_costs: list[float] = []

        between = elements[start + 1 : end]
        token_indexes = [
            index
            for index, element in enumerate(between)
            if isinstance(element, Token)
            for _ in range(BOUNDARY_COUNTS_BY_ROLE.get(element.role, 1))
        ]
        for index, phrase in enumerate(between):
            if not isinstance(phrase, AmountPhrase):
                continue
            token_count_before = bisect(token_indexes, index)
            token_count_after = len(token_indexes) - token_count_before
            lacks_link = language in (Language.EN, Language.FR) and not phrase.has_link
            self.amounts.append(phrase)
            self.backward_costs.append(
                get_unit_cost(phrase, self.previous_name)
                + BOUNDARY_COST * min(token_count_before, MAX_BOUNDARY_COUNT)
                + LINK_VIOLATION_COST * (phrase.has_link or phrase.is_article)
            )
            self.forward_costs.append(
                get_unit_cost(phrase, self.next_name)
                + BOUNDARY_COST * min(token_count_after, MAX_BOUNDARY_COUNT)
                + MISSING_LINK_COST * (lacks_link and phrase.amount.unit is not None)
            )

    def list_splits(self) -> list[Split]:
        amount_count = len(self.amounts)
        minimum = 0 if self.next_name else amount_count
        maximum = amount_count if self.previous_name else 0
        return [
            Split(
                index,
                cost=sum(self.backward_costs[:index] + self.forward_costs[index:]),
                backward_count=count_numbered(self.amounts[:index]),
                forward_count=count_numbered(self.amounts[index:]),
            )
            for index in range(minimum, maximum + 1)
        ]


def extend_reading(reading: Reading, split: Split, order_change_cost: float) -> Reading:
    cost, is_amount_first = reading.cost + split.cost, reading.is_amount_first
    if split.backward_count:
        cost += SECOND_AMOUNT_COST * (split.backward_count + reading.last_name_has_amount - 1)
        cost += BOTH_SIDES_COST * reading.last_name_has_amount
        cost += order_change_cost * is_amount_first
        is_amount_first = False
    if split.forward_count:
        cost += SECOND_AMOUNT_COST * (split.forward_count - 1)
        cost += order_change_cost * (not is_amount_first)
        is_amount_first = True
    split_indexes = (*reading.split_indexes, split.index)
    return Reading(cost, split_indexes, is_amount_first, split.forward_count > 0)


def get_name(elements: Sequence[Element], index: int) -> NamePhrase | None:
    element = elements[index] if 0 <= index < len(elements) else None
    return element if isinstance(element, NamePhrase) else None


def count_numbered(phrases: Sequence[AmountPhrase]) -> int:
    return sum(phrase.amount.quantity is not None for phrase in phrases)


def get_unit_cost(phrase: AmountPhrase, name: NamePhrase | None) -> float:
    if name is None or name.food is None:
        return UNUSUAL_UNIT_COST
    unit = phrase.amount.unit or Unit.PIECE
    if unit in LIQUID_UNITS:
        return IMPLAUSIBLE_UNIT_COST if name.food.category in SOLID_CATEGORIES else 0
    is_usual = phrase.amount.is_measure or unit in name.food.grams_per_unit
    return 0 if is_usual else UNUSUAL_UNIT_COST
