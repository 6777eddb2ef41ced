"""Fuzzy matching of product names and free text to catalog foods."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

from ripely.catalog.folding import LEXICON_DIRECTORY, fold_words, read_word_lists
from ripely.catalog.foods import Food, load_foods
from ripely.catalog.terms import CONNECTING_WORDS, TermHit, TermIndex
from ripely.catalog.vocabulary import Category, Language

MAX_TEXT_LENGTH = 200
MIN_SCORE = 0.55
# The score of an exact term that covers none of the name, and what full coverage adds to it.
BASE_SCORE = 0.64
COVERAGE_SCORE = 0.34
FOREIGN_TERM_QUALITY = 0.9

# In "strawberry yogurt" or "yaourt fraise" the product is the more processed of the two foods.
CATEGORY_RANKS = {
    Category.VEGETABLES: 0.0,
    Category.FRUIT: 0.0,
    Category.SPICES: 0.0,
    Category.MEAT: 0.4,
    Category.SEAFOOD: 0.4,
    Category.DAIRY: 0.4,
    Category.CONDIMENTS: 0.4,
    Category.GRAINS: 0.6,
    Category.SNACKS: 0.6,
    Category.DRINKS: 0.6,
    Category.CANNED: 0.7,
    Category.BAKERY: 0.8,
    Category.CHILLED: 0.9,
    Category.FROZEN: 0.9,
}
# A food after one of these words, or before one of these suffixes, is only a flavour.
FLAVOR_PREPOSITIONS = frozenset({"in", "with", "w", "a", "au", "aux", "avec", "gout", "saveur"})
FLAVOR_SUFFIXES = ("味", "风味", "仕立", "入り", "맛", "향", "flavor")

# None marks a descriptor: a word such as "organic" that names no food.
_Hit = TermHit[str | None]


@dataclass(frozen=True)
class FoodMatch:
    """`offsets` and `quality` are those of the TermHit that named the food."""

    food: Food
    score: float
    offsets: frozenset[int]
    quality: float


def match_food(text: str, language: Language) -> FoodMatch | None:
    """Return the food that `text` names, preferring names in `language`.

    The score is 1 only when the whole text is a name or an alias. It falls with the share of the
    text that is left unexplained and with every guess at a shortened or misread word.
    """
    words = fold_words(text[:MAX_TEXT_LENGTH], language)
    length = sum(map(len, words))
    hits = [
        TermHit(hit.term, hit.offsets, quality)
        for hit in build_food_index().find_hits(words)
        if (quality := hit.quality * _rate_language(hit, language, length))
    ]
    candidates = [hit for hit in hits if hit.term.value and not _is_shadowed(hit, hits)]
    if not candidates:
        return None
    best = max(candidates, key=lambda hit: _rank_hit(hit, words, language))
    score = _score_hit(best, hits, words)
    food = load_foods()[str(best.term.value)]
    return FoodMatch(food, score, best.offsets, best.quality) if score >= MIN_SCORE else None


def _rate_language(hit: _Hit, language: Language, text_length: int) -> float:
    """Distrust short terms of another language: French "pain" is not English "pain"."""
    term = hit.term
    if term.value is None:
        return 1
    # Folding drops digits, which leaves too little of an alias such as "7up".
    if term.text.isascii() and len(term.text) < 3:
        return 0
    if term.language is language:
        return 1
    if len(hit.offsets) == text_length and hit.quality == 1:
        return 0.99
    if not term.text.isascii():
        return FOREIGN_TERM_QUALITY if len(term.text) > 1 else 0
    if term.language is Language.EN and language is not Language.FR:
        return 1
    return FOREIGN_TERM_QUALITY if hit.quality == 1 and len(term.text) > 4 else 0


def _is_shadowed(hit: _Hit, hits: list[_Hit]) -> bool:
    """Tell whether a longer term explains the same characters: "peanut butter", not "butter"."""
    return any(
        (hit.offsets < other.offsets and other.quality > hit.quality - 0.15)
        or (hit.offsets == other.offsets and other.quality > hit.quality)
        for other in hits
    )


def _rank_hit(hit: _Hit, words: list[str], language: Language) -> float:
    text = "".join(words)
    start, end = min(hit.offsets), max(hit.offsets) + 1
    # The head noun comes first in French and last in the other languages.
    head_position = 1 - start / len(text) if language is Language.FR else end / len(text)
    is_flavor = text.startswith(FLAVOR_SUFFIXES, end) or any(
        word in FLAVOR_PREPOSITIONS and 0 < sum(map(len, words[:index])) < start
        for index, word in enumerate(words)
    )
    category = load_foods()[str(hit.term.value)].category
    return (
        4 * hit.quality
        + CATEGORY_RANKS[category]
        + (1.0 if language is Language.FR else 0.6) * head_position
        + 0.5 * len(hit.offsets) / len(text)
        + 0.2 * (len(hit.term.words) > 1)
        - is_flavor
    )


def _score_hit(best: _Hit, hits: list[_Hit], words: list[str]) -> float:
    if best.term.text == "".join(words):
        return 1
    explained_offsets = best.offsets.union(
        *(hit.offsets for hit in hits if hit.term.value in (None, best.term.value))
    )
    length = sum(len(word) for word in words if word not in CONNECTING_WORDS)
    return best.quality * (BASE_SCORE + COVERAGE_SCORE * min(1, len(explained_offsets) / length))


@cache
def build_food_index() -> TermIndex[str | None]:
    return TermIndex(_iterate_terms())


def _iterate_terms() -> Iterator[tuple[str, Language, str | None]]:
    """Yield names, then aliases, then products: among equal terms the first one wins."""
    foods = load_foods()
    for food in foods.values():
        for language, name in food.names.items():
            yield re.sub(r"\s*[(（].*", "", name), language, food.id
    for food in foods.values():
        for language, aliases in food.aliases.items():
            yield from ((alias, language, food.id) for alias in aliases)
    descriptors = read_word_lists(LEXICON_DIRECTORY / "descriptors.yaml")
    for language in Language:
        products = read_word_lists(LEXICON_DIRECTORY / f"products_{language}.yaml")
        for food_id in products:
            yield from ((product, language, food_id) for product in products[food_id])
        yield from ((descriptor, language, None) for descriptor in descriptors[language])
