"""The function words, number words and units of each language, loaded from data/."""

import re
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from pathlib import Path

import yaml
from pydantic import BaseModel, ConfigDict

from ripely.catalog.foods import Food
from ripely.catalog.vocabulary import Language, Unit

DATA_DIRECTORY = Path(__file__).parent / "data"
CURRENCY_SIGNS = "$¢£€¥₩"


class Role(StrEnum):
    """What a token does in a sentence. docs/voice-and-fridge.md has an example of each."""

    FOOD = "food"
    WORD = "word"
    NUMBER = "number"
    BOUND_NUMBER = "bound_number"
    ARTICLE = "article"
    FRACTION = "fraction"
    MULTIPLIER = "multiplier"
    UNIT = "unit"
    OTHER_UNIT = "other_unit"
    PRICE = "price"
    EACH = "each"
    LINK = "link"
    CONJUNCTION = "conjunction"
    SEPARATOR = "separator"
    HESITATION = "hesitation"
    STOP_WORD = "stop_word"
    PURPOSE = "purpose"
    EXCLUDE_NEXT = "exclude_next"
    EXCLUDE_PREVIOUS = "exclude_previous"
    NEGATE_NEXT = "negate_next"
    NEGATE_PREVIOUS = "negate_previous"
    CORRECTION = "correction"
    AMOUNT_CORRECTION = "amount_correction"
    ALTERNATIVE = "alternative"


@dataclass(frozen=True)
class Meaning:
    """One reading of a term. `value` is a number's value or a unit's factor."""

    role: Role
    value: float = 1
    unit: Unit | None = None
    food: Food | None = None


class ScaledUnit(BaseModel):
    terms: list[str]
    unit: Unit
    factor: float


class Lexicon(BaseModel):
    """One data file. A counter is a unit that counts any food without naming a container."""

    model_config = ConfigDict(extra="forbid")

    terms: dict[Role, list[str]]
    numbers: dict[str, float]
    bound_numbers: dict[str, float] = {}
    fractions: dict[str, float]
    multipliers: dict[str, float]
    counters: list[str]
    units: dict[Unit, list[str]]
    scaled_units: list[ScaledUnit]
    stop_pattern: re.Pattern[str] | None = None

    def list_meanings(self) -> list[tuple[str, Meaning]]:
        """Return every term with its meaning. Of two readings of a term, a unit comes first."""
        values_by_role = {
            Role.NUMBER: self.numbers,
            Role.BOUND_NUMBER: self.bound_numbers,
            Role.FRACTION: self.fractions,
            Role.MULTIPLIER: self.multipliers,
        }
        meanings = [(term, Meaning(Role.UNIT)) for term in self.counters]
        for unit, terms in self.units.items():
            meanings += [(term, Meaning(Role.UNIT, unit=unit)) for term in terms]
        for scaled in self.scaled_units:
            meaning = Meaning(Role.UNIT, scaled.factor, scaled.unit)
            meanings += [(term, meaning) for term in scaled.terms]
        for role, values in values_by_role.items():
            meanings += [(term, Meaning(role, value)) for term, value in values.items()]
        for role, terms in self.terms.items():
            meanings += [(term, Meaning(role)) for term in terms]
        return meanings + [(sign, Meaning(Role.OTHER_UNIT)) for sign in CURRENCY_SIGNS]


@cache
def load_lexicon(language: Language) -> Lexicon:
    content = (DATA_DIRECTORY / f"{language}.yaml").read_bytes()
    return Lexicon.model_validate(yaml.load(content, Loader=yaml.CSafeLoader))
