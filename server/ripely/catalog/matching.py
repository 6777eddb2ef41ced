"""Fuzzy matching of free text to catalog foods."""

import re
import unicodedata
from dataclasses import dataclass
from functools import cache

from rapidfuzz import fuzz, process

from ripely.catalog.foods import Food, load_foods
from ripely.catalog.vocabulary import Language


@dataclass(frozen=True)
class FoodMatch:
    food: Food
    score: float


def match_food(text: str, language: Language) -> FoodMatch | None:
    """Return the food that `text` names. Only an exact name or alias has a score of 1."""
    foods_by_term = _index_terms(language)
    query = _normalize_text(text)
    if query in foods_by_term:
        return FoodMatch(foods_by_term[query], 1)
    padding = " " if query.isascii() else ""
    terms = [term for term in foods_by_term if padding + term + padding in f" {query} "]
    if terms:
        term = max(terms, key=len)
        return FoodMatch(foods_by_term[term], 0.6 + 0.35 * len(term) / len(query))
    best = process.extractOne(query, list(foods_by_term), scorer=fuzz.ratio, score_cutoff=82)
    return FoodMatch(foods_by_term[best[0]], 0.9 * best[1] / 100) if best else None


def _normalize_text(text: str) -> str:
    return " ".join(re.findall(r"[^\W\d_]+", unicodedata.normalize("NFKC", text).casefold()))


@cache
def _index_terms(language: Language) -> dict[str, Food]:
    return {
        _normalize_text(term): food
        for food in load_foods().values()
        for term in [food.names[language], *food.aliases.get(language, [])]
    }
