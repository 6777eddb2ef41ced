"""Splits a transcript into tokens by the lowest-cost path through all of their readings.

A known term costs the same at any length, so 三文鱼 is one food and not the numeral 三.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from ripely.catalog.vocabulary import Language
from ripely.recognition.voice.dictionary import load_dictionary, split_atoms
from ripely.recognition.voice.lexicon import Meaning, Role, load_lexicon
from ripely.recognition.voice.numerals import find_numerals

TERM_COST = 1.0
UNKNOWN_ATOM_COST = 1.1
# Breaks ties in favour of "2 l" over "2" and a unit without a number, and of 两斤 over 两 + 斤.
UNIT_AFTER_NUMBER_BONUS = 0.5
BARE_UNIT_PENALTY = 0.05
MIN_UNKNOWN_STEM_LENGTH = 2

# Scripts whose runs are words. An unknown word starts only where such a run starts.
WORD_RUN_PATTERN = re.compile(r"[ァ-ヶ][ァ-ヶー]*|[가-힣]+")
UNIT_ROLES = (Role.UNIT, Role.MULTIPLIER, Role.OTHER_UNIT)
NUMBER_ROLES = (Role.NUMBER, Role.BOUND_NUMBER, Role.ARTICLE, Role.FRACTION)


@dataclass(frozen=True)
class Token:
    start: int
    end: int
    meaning: Meaning

    @property
    def role(self) -> Role:
        return self.meaning.role


@dataclass(frozen=True)
class Path:
    """The cheapest reading of the text from one token to the end."""

    cost: float
    token: Token | None = None
    rest: "Path | None" = None

    def starts_with_unit(self) -> bool:
        """Return True for a unit, also after a size adjective such as the 大 of 一大袋."""
        if self.token and self.rest and self.token.role is Role.HESITATION:
            return self.rest.token is not None and self.rest.token.role in UNIT_ROLES
        return self.token is not None and self.token.role in UNIT_ROLES


def tokenize_text(text: str, language: Language) -> list[Token]:
    lattice = Lattice(text, language)
    # For each atom index, the cheapest path for each role that its first token can have.
    paths: list[dict[Role | None, Path]] = [{} for _ in lattice.atoms] + [{None: Path(0)}]
    for index in reversed(range(len(lattice.atoms))):
        for end_index, meaning, cost in lattice.find_readings(index):
            token = Token(lattice.atoms[index].start, lattice.atoms[end_index - 1].end, meaning)
            for rest in paths[end_index].values():
                if meaning.role is Role.BOUND_NUMBER and not rest.starts_with_unit():
                    continue
                total_cost = cost + rest.cost + get_transition_cost(text, token, rest)
                best_path = paths[index].get(meaning.role)
                if best_path is None or total_cost < best_path.cost:
                    paths[index][meaning.role] = Path(total_cost, token, rest)

    tokens = []
    path: Path | None = min(paths[0].values(), key=lambda path: path.cost)
    while path and path.token:
        tokens.append(path.token)
        path = path.rest
    return mark_stop_words(text, merge_unknown_characters(text, tokens), language)


def get_transition_cost(text: str, token: Token, rest: Path) -> float:
    if not rest.starts_with_unit():
        return 0
    is_elision = rest.token is not None and text[rest.token.end : rest.token.end + 1] in ("'", "’")
    if token.role in NUMBER_ROLES and not is_elision:
        return -UNIT_AFTER_NUMBER_BONUS
    return BARE_UNIT_PENALTY


class Lattice:
    """The readings that start at each atom of a text."""

    def __init__(self, text: str, language: Language) -> None:
        self.language = language
        self.dictionary = load_dictionary(language)
        self.atoms = split_atoms(text, language)
        self.lowercase_text = re.sub("[A-Z]", lambda match: match[0].lower(), text)
        self.end_indexes = {atom.end: index + 1 for index, atom in enumerate(self.atoms)}
        self.run_lengths = {run.start(): len(run[0]) for run in WORD_RUN_PATTERN.finditer(text)}
        self.offsets_inside_runs = {
            offset
            for start, length in self.run_lengths.items()
            for offset in range(start + 1, start + length)
        }

    def find_readings(self, index: int) -> Iterator[tuple[int, Meaning, float]]:
        """Yield the end index, meaning and cost of each token that can start at atom `index`."""
        atom = self.atoms[index]
        for end_index, meaning in self.dictionary.find_terms(self.atoms, index):
            yield end_index, meaning, TERM_COST
        for end, meaning in find_numerals(self.lowercase_text, atom.start, self.language):
            if end in self.end_indexes:
                yield self.end_indexes[end], meaning, TERM_COST

        if not atom.key[0].isalnum():
            yield index + 1, Meaning(Role.SEPARATOR), UNKNOWN_ATOM_COST
        elif atom.start not in self.offsets_inside_runs:
            # Part of a run may be unknown when known terms, such as a particle, complete it.
            run_length = self.run_lengths.get(atom.start, 1)
            for length in range(min(MIN_UNKNOWN_STEM_LENGTH, run_length), run_length + 1):
                yield index + length, Meaning(Role.WORD), UNKNOWN_ATOM_COST * length


def merge_unknown_characters(text: str, tokens: list[Token]) -> list[Token]:
    """Join adjacent unknown tokens, keeping hiragana apart from other scripts."""
    merged: list[Token] = []
    for token in tokens:
        if (
            merged
            and merged[-1].role is token.role is Role.WORD
            and merged[-1].end == token.start
            and is_hiragana(text[token.start - 1]) == is_hiragana(text[token.start])
        ):
            merged[-1] = replace(merged[-1], end=token.end)
        else:
            merged.append(token)
    return merged


def is_hiragana(character: str) -> bool:
    return "ぁ" <= character <= "ん"


def mark_stop_words(text: str, tokens: list[Token], language: Language) -> list[Token]:
    stop_pattern = load_lexicon(language).stop_pattern
    if stop_pattern is None:
        return tokens
    return [
        replace(token, meaning=Meaning(Role.STOP_WORD))
        if token.role is Role.WORD and stop_pattern.fullmatch(text[token.start : token.end])
        else token
        for token in tokens
    ]
