"""Nutrition per serving, computed from the catalog."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache

from ripely.recipes.portions import Portion

# Inclusive bounds per serving, from a light side dish to a large main course.
PLAUSIBLE_RANGES = {
    "kcal": (25, 1200),
    "protein_g": (0.5, 90),
    "fat_g": (0, 85),
    "carbs_g": (0, 160),
    "salt_g": (0, 7),
}


@dataclass(frozen=True)
class Nutrition:
    kcal: float
    protein_g: float
    fat_g: float
    carbs_g: float
    salt_g: float


def compute_nutrition(portions: Iterable[Portion], servings: int) -> Nutrition:
    """Return the nutrients in one serving, rounded as the app displays them."""
    return _compute_cached_nutrition(tuple(portions), servings)


@lru_cache(maxsize=4096)
def _compute_cached_nutrition(portions: tuple[Portion, ...], servings: int) -> Nutrition:
    def sum_nutrient(name: str) -> float:
        total: float = sum(
            getattr(portion.food.nutrients, name) * portion.grams / 100 for portion in portions
        )
        return total / servings

    return Nutrition(
        kcal=round(sum_nutrient("kcal")),
        protein_g=round(sum_nutrient("protein_g")),
        fat_g=round(sum_nutrient("fat_g")),
        carbs_g=round(sum_nutrient("carbs_g")),
        salt_g=round(sum_nutrient("salt_g"), 1),
    )


def find_implausible_nutrients(nutrition: Nutrition) -> list[str]:
    """Return the names of the fields of `nutrition` that are outside PLAUSIBLE_RANGES."""
    return [
        name
        for name, (minimum, maximum) in PLAUSIBLE_RANGES.items()
        if not minimum <= getattr(nutrition, name) <= maximum
    ]
