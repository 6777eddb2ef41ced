"""Lookup of lexicon terms and catalog foods, regardless of spacing, case, kana and plurals."""

import re
from collections.abc import Iterator, Sequence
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
class Atom:
    """The smallest part of a token. `key` ignores case; `stem` also ignores plurals and kana."""

    start: int
    end: int
    key: str
    stem: str


def split_atoms(text: str, language: Language) -> list[Atom]:
    inflection_pattern = INFLECTION_PATTERNS.get(language)
    atoms = []
    for match in ATOM_PATTERN.finditer(text):
        key = match[0].casefold().replace("œ", "oe")
        stem = key.translate(KATAKANA_TO_HIRAGANA)
        if inflection_pattern:
            stem = inflection_pattern.sub("", stem)
        atoms.append(Atom(match.start(), match.end(), key, stem))
    return atoms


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
        match [self.meanings_by_key.get(atom.key) for atom in split_atoms(alias, self.language)]:
            case [[Meaning(unit=Unit()), *_], [Meaning(role=Role.LINK), *_], *_]:
                return True
        return False

    def add_term(self, term: str, meaning: Meaning) -> None:
        atoms = split_atoms(term, self.language)
        key, stem = self.join_atoms(atoms)
        self.stem_prefixes.update(self.join_atoms(atoms[:end])[1] for end in range(1, len(atoms)))
        self.meanings_by_key.setdefault(key, []).append(meaning)
        if meaning.role is Role.FOOD:
            self.foods_by_stem.setdefault(stem, meaning)

    def find_terms(self, atoms: Sequence[Atom], index: int) -> Iterator[tuple[int, Meaning]]:
        """Yield the end index and meaning of each term that starts at `atoms[index]`."""
        for end_index in range(index + 1, len(atoms) + 1):
            key, stem = self.join_atoms(atoms[index:end_index])
            for meaning in self.meanings_by_key.get(key, []):
                yield end_index, meaning
            if stem in self.foods_by_stem:
                yield end_index, self.foods_by_stem[stem]
            if stem not in self.stem_prefixes:
                return

    def join_atoms(self, atoms: Sequence[Atom]) -> tuple[str, str]:
        return (
            self.delimiter.join(atom.key for atom in atoms),
            self.delimiter.join(atom.stem for atom in atoms),
        )


@cache
def load_dictionary(language: Language) -> Dictionary:
    return Dictionary(language)
