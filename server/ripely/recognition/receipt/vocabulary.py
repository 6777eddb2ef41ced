"""Tells product names from a receipt's other wording, and food from other goods."""

from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from pathlib import Path

from ripely.catalog.folding import fold_words, read_word_lists
from ripely.catalog.matching import FoodMatch, build_food_index, match_food
from ripely.catalog.terms import TermHit, TermIndex
from ripely.catalog.vocabulary import Language

DATA_DIRECTORY = Path(__file__).parent / "data"
MIN_FOOD_SCORE = 0.58
CONFIDENT_FOOD_SCORE = 0.66
# What a name needs to count as a food in the header, or among household goods.
CERTAIN_FOOD_SCORE = 0.78
MIN_INEXACT_QUALITY = 0.8
MIN_INEXACT_COVERAGE = 0.5
MIN_NOTE_COVERAGE = 0.3
MIN_HEADING_COVERAGE = 0.75


class Kind(StrEnum):
    """What a line's wording says that it is. Each data file has one word list per kind."""

    TOTAL = "total"
    PAYMENT = "payment"
    DISCOUNT = "discount"
    # Cancels a purchase. A discount of the whole price does not.
    VOID = "void"
    # Shop details, taxes, deposits, loyalty points and everything else that is not a product.
    NOTE = "note"
    NON_FOOD = "non_food"
    # Goods that are not food, unless the name also has a food in it: "bag" or "salad bag".
    AMBIGUOUS_NON_FOOD = "ambiguous_non_food"
    COLUMN_TITLE = "column_title"
    FOOD_DEPARTMENT = "food_department"
    NON_FOOD_DEPARTMENT = "non_food_department"


# Goods come first because their names use the other words, as in "Colgate Total".
PRECEDENCE = (
    Kind.NON_FOOD,
    Kind.TOTAL,
    Kind.VOID,
    Kind.DISCOUNT,
    Kind.PAYMENT,
    Kind.AMBIGUOUS_NON_FOOD,
    Kind.NOTE,
)
HEADING_KINDS = (Kind.COLUMN_TITLE, Kind.FOOD_DEPARTMENT, Kind.NON_FOOD_DEPARTMENT)


@dataclass(frozen=True)
class Meaning:
    """With no `kind`, the name is a food or an unknown product. `heading` applies if unpriced."""

    kind: Kind | None = None
    heading: Kind | None = None
    match: FoodMatch | None = None


def interpret_name(name: str, language: Language) -> Meaning:
    """Look up `name`, a line without its codes and prices, from a receipt in `language`."""
    words = fold_words(name, language)
    length = sum(map(len, words))
    hits = [hit for hit in _build_index(language).find_hits(words) if _is_credible(hit, length)]
    heading = _find_heading(hits, length)
    match = match_food(name, language)
    if match and match.score < MIN_FOOD_SCORE:
        match = None
    labels = [
        hit
        for hit in hits
        if hit.term.value in PRECEDENCE
        and not any(hit.offsets < other.offsets for other in hits if other.quality == 1)
        and (match is None or _outweighs_food(hit, match))
    ]
    if not labels:
        return Meaning(None, heading, match)
    kind = min(
        labels, key=lambda hit: (hit.quality < 1, PRECEDENCE.index(hit.term.value))
    ).term.value
    coverage = len({offset for hit in labels for offset in hit.offsets}) / length
    if kind is Kind.NOTE and coverage < MIN_NOTE_COVERAGE:
        return Meaning(None, heading, match)
    return Meaning(Kind.NON_FOOD if kind is Kind.AMBIGUOUS_NON_FOOD else kind, heading)


def _is_credible(hit: TermHit[Kind], name_length: int) -> bool:
    if hit.quality == 1:
        return True
    if hit.term.value is Kind.AMBIGUOUS_NON_FOOD:
        return False
    is_long_product = hit.term.value is Kind.NON_FOOD and len(hit.offsets) >= 4
    return hit.quality >= MIN_INEXACT_QUALITY and (
        is_long_product or len(hit.offsets) >= MIN_INEXACT_COVERAGE * name_length
    )


def _find_heading(hits: list[TermHit[Kind]], name_length: int) -> Kind | None:
    for kind in HEADING_KINDS:
        offsets = {offset for hit in hits if hit.term.value is kind for offset in hit.offsets}
        share = MIN_INEXACT_COVERAGE if kind is Kind.COLUMN_TITLE else MIN_HEADING_COVERAGE
        if offsets and len(offsets) >= share * name_length:
            return kind
    return None


def _outweighs_food(hit: TermHit[Kind], match: FoodMatch) -> bool:
    if hit.offsets == match.offsets and hit.term.value in (Kind.TOTAL, Kind.PAYMENT):
        return hit.quality >= match.quality
    if hit.offsets <= match.offsets:
        return hit.quality > match.quality
    if hit.offsets > match.offsets:
        return hit.quality > match.quality - 0.1
    if hit.term.value in (Kind.NON_FOOD, Kind.VOID, Kind.DISCOUNT):
        return hit.quality >= match.quality
    return hit.quality == 1 and match.score < CONFIDENT_FOOD_SCORE


@cache
def _build_index(language: Language) -> TermIndex[Kind]:
    """Index the words of `language` and of English, which receipts everywhere mix in."""
    entries = (
        (word, language, Kind(kind))
        for file_language in dict.fromkeys([language, Language.EN])
        for kind, words in read_word_lists(DATA_DIRECTORY / f"{file_language}.yaml").items()
        for word in words
        # Short English words mean other things in French: "cat" is a produce grade.
        if file_language is language or language is not Language.FR or len(word) > 4
    )
    return TermIndex(entries, other_words=build_food_index().list_latin_words())
