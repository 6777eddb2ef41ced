"""Fuzzy matching of product names and free text to catalog foods."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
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
BRAND_QUALITY = 0.9
BRAND_LANGUAGES = (Language.EN, Language.FR)

# In "strawberry yogurt" or "yaourt fraise" the product is the more processed of the two foods.
CATEGORY_RANKS = {
    Category.VEGETABLES: 0.0,
    Category.FRUIT: -0.3,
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
# These ranks replace the category's, for foods that are often a flavour or come in many.
FOOD_RANKS = {
    **dict.fromkeys(
        (
            *("almond", "hazelnut", "peanut", "walnut", "pecan", "pistachio", "mixed_nut"),
            *("raisin", "honey", "vanilla_extract", "cinnamon", "mint", "salt", "sugar"),
        ),
        -0.3,
    ),
    **dict.fromkeys(
        (
            *("potato_chip", "tortilla_chip", "corn_snack", "cracker", "rice_cracker", "cookie"),
            *("candy", "gummy_candy", "chewing_gum", "cereal_bar", "breakfast_cereal", "granola"),
            *("yogurt", "greek_yogurt", "yogurt_drink", "pudding", "ice_cream", "ice_pop"),
            *("instant_noodle", "rice_ball", "baby_food", "salad_dressing", "coffee_creamer"),
            *("sports_drink", "energy_drink", "canned_cocktail"),
        ),
        1.3,
    ),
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
    food_hits = build_food_index().find_hits(words)
    return _select_match(food_hits, words, language) or _match_brand(words, language)


def _match_brand(words: list[str], language: Language) -> FoodMatch | None:
    """Guess the best-known food of a brand: "Tillamook medium" is cheddar."""
    hits = [
        hit
        for hit in _build_brand_index().find_hits(words)
        if hit.quality == 1 and hit.term.language is language
    ]
    match = _select_match(hits, words, language)
    return replace(match, score=BRAND_QUALITY * match.score) if match else None


def _select_match(term_hits: list[_Hit], words: list[str], language: Language) -> FoodMatch | None:
    length = sum(map(len, words))
    hits = [
        TermHit(hit.term, hit.offsets, quality)
        for hit in term_hits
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
    food = load_foods()[str(hit.term.value)]
    return (
        7 * hit.quality
        + FOOD_RANKS.get(food.id, CATEGORY_RANKS[food.category])
        + (1.0 if language is Language.FR else 0.6) * head_position
        + 0.5 * len(hit.offsets) / len(text)
        + 0.2 * (len(hit.term.words) > 1)
        - 1.5 * is_flavor
    )


def _score_hit(best: _Hit, hits: list[_Hit], words: list[str]) -> float:
    if best.term.text == "".join(words):
        return 1
    explained_offsets = best.offsets.union(
        *(hit.offsets for hit in hits if hit.term.value in (None, best.term.value))
    )
    length = sum(len(word) for word in words if word not in CONNECTING_WORDS)
    coverage = min(1, len(explained_offsets) / length) if length else 0
    return best.quality * (BASE_SCORE + COVERAGE_SCORE * coverage)


@cache
def build_food_index() -> TermIndex[str | None]:
    return TermIndex(_iterate_terms(), other_words=_build_brand_index().list_latin_words())


@cache
def _build_brand_index() -> TermIndex[str | None]:
    return TermIndex(
        term for language in BRAND_LANGUAGES for term in _read_terms("brands", language)
    )


def _read_terms(file_prefix: str, language: Language) -> Iterator[tuple[str, Language, str]]:
    word_lists = read_word_lists(LEXICON_DIRECTORY / f"{file_prefix}_{language}.yaml")
    for food_id, terms in word_lists.items():
        yield from ((term, language, food_id) for term in terms)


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
        yield from _read_terms("products", language)
        yield from ((descriptor, language, None) for descriptor in descriptors[language])
