"""Renders a library recipe's title and steps for the foods that the cook will use."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache

import yaml
from pydantic import BaseModel

from ripely.catalog.vocabulary import Language
from ripely.recipes.library import DATA_DIRECTORY, LibraryRecipe

PLACEHOLDER_PATTERN = re.compile(r"\{(?P<food_id>\w+)\}")

_FRENCH_PLACEHOLDER_PATTERN = re.compile(
    rf"(?P<preposition>\b(?:à|de) )?{PLACEHOLDER_PATTERN.pattern}"
)
_FRENCH_ARTICLE_PATTERN = re.compile(r"^(?:les |le |la |l’)")
_FRENCH_ELISION_PATTERN = re.compile(r"^de (?=[aeéiouœ])")
_FRENCH_CONTRACTIONS = {"à le ": "au ", "à les ": "aux ", "de le ": "du ", "de les ": "des "}

# Each pair is (after a final consonant, after a vowel).
_KOREAN_PARTICLE_PAIRS = (("을", "를"), ("은", "는"), ("이", "가"), ("과", "와"))
_KOREAN_PARTICLES = {particle: pair for pair in _KOREAN_PARTICLE_PAIRS for particle in pair}
_KOREAN_PLACEHOLDER_PATTERN = re.compile(
    rf"{PLACEHOLDER_PATTERN.pattern}(?P<particle>[{''.join(_KOREAN_PARTICLES)}]\b)?"
)
# Unicode orders Hangul syllables in blocks of 28; the first of a block has no final consonant.
_HANGUL_BLOCK_SIZE = 28


class GarnishStep(BaseModel):
    template: str
    separator: str
    last_separator: str


class Terms(BaseModel):
    """The contents of `data/terms.yaml`: foods as they are written inside a sentence."""

    garnish_steps: Mapping[Language, GarnishStep]
    garnishes: Mapping[str, Mapping[Language, str]]
    foods: Mapping[str, Mapping[Language, str]]


@dataclass(frozen=True)
class RecipeText:
    title: str
    steps: list[str]


@cache
def load_terms() -> Terms:
    content = (DATA_DIRECTORY / "terms.yaml").read_bytes()
    return Terms.model_validate(yaml.load(content, Loader=yaml.CSafeLoader))


def render_recipe_text(
    recipe: LibraryRecipe, language: Language, chosen_food_ids: Mapping[str, str]
) -> RecipeText:
    """Return the title and steps of `recipe` in `language`.

    `chosen_food_ids` maps each ingredient's `food_id` to itself or to one of its alternatives.
    An optional ingredient that is absent from it is dropped.
    """
    terms = load_terms()
    food_terms = {
        ingredient.food_id: terms.foods[chosen_food_ids[ingredient.food_id]][language]
        for ingredient in recipe.ingredients
        if ingredient.alternatives and not ingredient.optional
    }
    garnish_terms = [
        terms.garnishes[chosen_food_ids[ingredient.food_id]][language]
        for ingredient in recipe.ingredients
        if ingredient.optional and ingredient.food_id in chosen_food_ids
    ]

    title = _fill_template(recipe.titles[language], food_terms, language, is_title=True)
    steps = [_fill_template(step, food_terms, language) for step in recipe.steps[language]]
    if garnish_terms:
        steps.append(_render_garnish_step(garnish_terms, language))
    return RecipeText(title=title[0].upper() + title[1:], steps=steps)


def _render_garnish_step(garnish_terms: list[str], language: Language) -> str:
    step = load_terms().garnish_steps[language]
    *leading_terms, enumeration = garnish_terms
    if leading_terms:
        enumeration = step.separator.join(leading_terms) + step.last_separator + enumeration
    return _fill_template(step.template, {"garnishes": enumeration}, language)


def _fill_template(
    template: str, food_terms: Mapping[str, str], language: Language, *, is_title: bool = False
) -> str:
    if language == Language.FR:
        return _FRENCH_PLACEHOLDER_PATTERN.sub(
            lambda match: _inflect_french(
                food_terms[match["food_id"]], match["preposition"] or "", is_title=is_title
            ),
            template,
        )
    if language == Language.KO:
        return _KOREAN_PLACEHOLDER_PATTERN.sub(
            lambda match: _attach_korean_particle(food_terms[match["food_id"]], match["particle"]),
            template,
        )
    return template.format_map(food_terms)


def _inflect_french(term: str, preposition: str, *, is_title: bool) -> str:
    """Join `preposition` and `term`. A title keeps the article of `term` only after "à"."""
    if is_title and preposition != "à ":
        noun = _FRENCH_ARTICLE_PATTERN.sub("", term)
        return _FRENCH_ELISION_PATTERN.sub("d’", preposition + noun)
    phrase = preposition + term
    for prefix, contraction in _FRENCH_CONTRACTIONS.items():
        if phrase.startswith(prefix):
            return contraction + phrase.removeprefix(prefix)
    return phrase


def _attach_korean_particle(term: str, particle: str | None) -> str:
    """Append the form of `particle` that agrees with the last syllable of `term`."""
    if particle is None:
        return term
    after_consonant, after_vowel = _KOREAN_PARTICLES[particle]
    has_final_consonant = (ord(term[-1]) - ord("가")) % _HANGUL_BLOCK_SIZE != 0
    return term + (after_consonant if has_final_consonant else after_vowel)
