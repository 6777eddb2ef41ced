"""Turns checkup values into nutrients to limit. docs/recipes.md documents the table."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum

from ripely.recipes.nutrition import Nutrition


class LimitedNutrient(StrEnum):
    SALT = "salt"
    CARBS = "carbs"
    FAT = "fat"


@dataclass(frozen=True)
class SteeringRule:
    """A checkup value at or above its entry in `thresholds` activates the rule."""

    nutrient: LimitedNutrient
    thresholds: Mapping[str, float]
    target_grams: float


@dataclass(frozen=True)
class NutrientNote:
    """The grams of a limited nutrient in one serving, against the rule's target."""

    nutrient: LimitedNutrient
    grams: float
    target_grams: float

    @property
    def meets_target(self) -> bool:
        return self.grams <= self.target_grams


# Blood pressure is in mmHg, HbA1c in percent, and the other values in mg/dL.
STEERING_RULES = (
    SteeringRule(LimitedNutrient.SALT, {"systolic": 130, "diastolic": 85}, target_grams=1.5),
    SteeringRule(LimitedNutrient.CARBS, {"fasting_glucose": 100, "hba1c": 5.7}, target_grams=30),
    SteeringRule(LimitedNutrient.FAT, {"ldl": 130, "triglycerides": 150}, target_grams=15),
)


def select_steering_rules(checkup_values: Mapping[str, float | None]) -> list[SteeringRule]:
    return [
        rule
        for rule in STEERING_RULES
        if any((checkup_values.get(name) or 0) >= limit for name, limit in rule.thresholds.items())
    ]


def create_nutrient_notes(
    nutrition: Nutrition, rules: Sequence[SteeringRule]
) -> list[NutrientNote]:
    grams_by_nutrient = {
        LimitedNutrient.SALT: nutrition.salt_g,
        LimitedNutrient.CARBS: nutrition.carbs_g,
        LimitedNutrient.FAT: nutrition.fat_g,
    }
    return [
        NutrientNote(rule.nutrient, grams_by_nutrient[rule.nutrient], rule.target_grams)
        for rule in rules
    ]
