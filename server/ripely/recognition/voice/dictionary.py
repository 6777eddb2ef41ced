"""Lookup of lexicon terms and catalog foods, regardless of spacing, case, kana and plurals."""

import re
from dataclasses import dataclass
from functools import cache

from ripely.catalog.folding import KATAKANA_TO_HIRAGANA
from ripely.catalog.foods import load_foods
from ripely.catalog.vocabulary import Language, Unit
from ripely.recognition.voice.lexicon import Meaning, Role, load_lexicon

# A Latin word, a run of digits, or any other single character except a space or joiner.
ATOM_PATTERN = re.compile(r"[A-Za-zÀ-ÖØ-öø-ſ]+|[0-9]+|[^\s'’・·-]")
INFLECTION_PATTERNS = {
    Language.EN: re.compile(r"(?<=..)(ies|ie|y|es|e|s)$"),
    Language.FR: re.compile(r"(?<=..)[sx]$"),
}


@dataclass(frozen=True)
class Atoms:
    """The smallest parts of tokens, as parallel lists.

    A key ignores case; a stem also ignores plurals and the kana script.
    """

    spans: list[tuple[int, int]]
    keys: list[str]
    stems: list[str]


def split_atoms(text: str, language: Language) -> Atoms:
    matches = list(ATOM_PATTERN.finditer(text))
    keys = [match[0].casefold().replace("œ", "oe") for match in matches]
    if inflection_pattern := INFLECTION_PATTERNS.get(language):
        stems = [inflection_pattern.sub("", key) for key in keys]
    else:
        stems = [key.translate(KATAKANA_TO_HIRAGANA) for key in keys]
    return Atoms([match.span() for match in matches], keys, stems)


class Dictionary:
    def __init__(self, language: Language) -> None:
        self.language = language
        # Latin words stay apart, so that "a head" is not "ahead"; other scripts ignore spacing.
        self.delimiter = " " if language in INFLECTION_PATTERNS else ""
        self.meanings_by_key: dict[str, list[Meaning]] = {}
        self.foods_by_stem: dict[str, Meaning] = {}
        self.stem_prefixes: set[str] = set()

        for term, meaning in load_lexicon(language).list_meanings():
            self.add_term(term, meaning)
        foods = load_foods().values()
        for food in foods:
            self.add_term(food.names[language], Meaning(Role.FOOD, food=food))
        for food in foods:
            for alias in food.aliases.get(language, []):
                if not self.starts_with_container(alias):
                    self.add_term(alias, Meaning(Role.FOOD, food=food))

    def starts_with_container(self, alias: str) -> bool:
        """Return True for an alias such as "botte de radis", which would hide a spoken unit."""
        match [self.meanings_by_key.get(key) for key in split_atoms(alias, self.language).keys]:
            case [[Meaning(unit=Unit()), *_], [Meaning(role=Role.LINK), *_], *_]:
                return True
        return False

    def add_term(self, term: str, meaning: Meaning) -> None:
        atoms = split_atoms(term, self.language)
        key, stem = self.delimiter.join(atoms.keys), self.delimiter.join(atoms.stems)
        self.stem_prefixes.update(
            self.delimiter.join(atoms.stems[:end]) for end in range(1, len(atoms.stems))
        )
        self.meanings_by_key.setdefault(key, []).append(meaning)
        if meaning.role is Role.FOOD:
            self.foods_by_stem.setdefault(stem, meaning)

    def find_terms(self, atoms: Atoms, index: int) -> list[tuple[int, Meaning]]:
        """Return the end index and meaning of each term that starts at atom `index`."""
        terms = []
        key, stem, end_index = atoms.keys[index], atoms.stems[index], index + 1
        while True:
            for meaning in self.meanings_by_key.get(key, ()):
                terms.append((end_index, meaning))
            if stem in self.foods_by_stem:
                terms.append((end_index, self.foods_by_stem[stem]))
            if stem not in self.stem_prefixes or end_index == len(atoms.keys):
                return terms
            key += self.delimiter + atoms.keys[end_index]
            stem += self.delimiter + atoms.stems[end_index]
            end_index += 1


@cache
def load_dictionary(language: Language) -> Dictionary:
    return Dictionary(language)
