"""Splits a transcript into tokens by the lowest-cost path through all of their readings.

A known term costs the same at any length, so 三文鱼 is one food and not the numeral 三.
"""

import re
from dataclasses import dataclass, field, replace

from ripely.catalog.vocabulary import Language
from ripely.recognition.voice.dictionary import load_dictionary, split_atoms
from ripely.recognition.voice.lexicon import Meaning, Role, load_lexicon
from ripely.recognition.voice.numerals import find_numeral_offsets, find_numerals

TERM_COST = 1.0
UNKNOWN_ATOM_COST = 1.1
# Breaks ties in favour of "2 l" over "2" and a unit without a number, and of 两斤 over 两 + 斤.
UNIT_AFTER_NUMBER_BONUS = 0.5
BARE_UNIT_PENALTY = 0.05
MIN_UNKNOWN_STEM_LENGTH = 2

# Scripts whose runs are words. An unknown word starts only where such a run starts.
WORD_RUN_PATTERN = re.compile(r"[ァ-ヶ][ァ-ヶー]*|[가-힣]+")
UNIT_ROLES = frozenset({Role.UNIT, Role.MULTIPLIER, Role.OTHER_UNIT})
NUMBER_ROLES = frozenset({Role.NUMBER, Role.BOUND_NUMBER, Role.ARTICLE, Role.FRACTION})
UNKNOWN_WORD = Meaning(Role.WORD)
PUNCTUATION = Meaning(Role.SEPARATOR)

# The end index, meaning and cost of a token.
Reading = tuple[int, Meaning, float]


@dataclass(slots=True)
class Token:
    start: int
    end: int
    meaning: Meaning
    role: Role = field(init=False)

    def __post_init__(self) -> None:
        self.role = self.meaning.role


@dataclass(slots=True)
class Path:
    """A reading of the text from one atom to the end. Its first token ends at `end_index`."""

    cost: float
    end_index: int
    meaning: Meaning
    rest: "Path | None"
    # Also true for a unit after a size adjective, such as the 大 of 一大袋.
    starts_with_unit: bool


def tokenize_text(text: str, language: Language) -> list[Token]:
    lattice = Lattice(text, language)
    spans = lattice.atoms.spans
    tokens = []
    index, path = 0, lattice.find_cheapest_path()
    while path.rest:
        tokens.append(Token(spans[index][0], spans[path.end_index - 1][1], path.meaning))
        index, path = path.end_index, path.rest
    return mark_stop_words(text, merge_unknown_characters(text, tokens), language)


class Lattice:
    """The readings that start at each atom of a text."""

    def __init__(self, text: str, language: Language) -> None:
        self.language = language
        self.dictionary = load_dictionary(language)
        self.atoms = split_atoms(text, language)
        self.lowercase_text = re.sub("[A-Z]", lambda match: match[0].lower(), text)
        self.end_indexes = {end: index + 1 for index, (_, end) in enumerate(self.atoms.spans)}
        self.elision_indexes = {
            self.end_indexes.get(match.start()) for match in re.finditer("['’]", text)
        }
        self.numeral_offsets = find_numeral_offsets(self.lowercase_text, language)
        self.run_lengths = {run.start(): len(run[0]) for run in WORD_RUN_PATTERN.finditer(text)}
        self.offsets_inside_runs = {
            offset
            for start, length in self.run_lengths.items()
            for offset in range(start + 1, start + length)
        }

    def find_cheapest_path(self) -> Path:
        atom_count = len(self.atoms.spans)
        readings: dict[int, list[Reading]] = {}
        reachable_indexes = {0}
        for index in range(atom_count):
            if index in reachable_indexes:
                readings[index] = self.find_readings(index)
                reachable_indexes.update([end_index for end_index, _, _ in readings[index]])

        # For each atom index, the cheapest path for each role that its first token can have.
        paths = {atom_count: {Role.SEPARATOR: Path(0, atom_count, PUNCTUATION, None, False)}}
        for index in reversed(readings):
            best_paths = paths.setdefault(index, {})
            for end_index, meaning, token_cost in readings[index]:
                role = meaning.role
                for rest in paths[end_index].values():
                    cost = token_cost + rest.cost
                    starts_with_unit = role in UNIT_ROLES
                    if rest.starts_with_unit:
                        is_counted = (
                            role in NUMBER_ROLES and rest.end_index not in self.elision_indexes
                        )
                        cost += -UNIT_AFTER_NUMBER_BONUS if is_counted else BARE_UNIT_PENALTY
                        if role is Role.HESITATION:
                            starts_with_unit = rest.meaning.role in UNIT_ROLES
                    elif role is Role.BOUND_NUMBER:
                        continue
                    if role not in best_paths or cost < best_paths[role].cost:
                        best_paths[role] = Path(cost, end_index, meaning, rest, starts_with_unit)
        return min(paths[0].values(), key=lambda path: path.cost)

    def find_readings(self, index: int) -> list[Reading]:
        """Return each token that can start at atom `index`."""
        start = self.atoms.spans[index][0]
        terms = self.dictionary.find_terms(self.atoms, index)
        readings = [(end_index, meaning, TERM_COST) for end_index, meaning in terms]
        if start in self.numeral_offsets:
            for end, meaning in find_numerals(self.lowercase_text, start, self.language):
                if end in self.end_indexes:
                    readings.append((self.end_indexes[end], meaning, TERM_COST))

        if not self.atoms.keys[index][0].isalnum():
            readings.append((index + 1, PUNCTUATION, UNKNOWN_ATOM_COST))
        elif run_length := self.run_lengths.get(start):
            # Part of a run may be unknown when known terms, such as a particle, complete it.
            for length in range(min(MIN_UNKNOWN_STEM_LENGTH, run_length), run_length + 1):
                readings.append((index + length, UNKNOWN_WORD, UNKNOWN_ATOM_COST * length))
        elif start not in self.offsets_inside_runs:
            readings.append((index + 1, UNKNOWN_WORD, UNKNOWN_ATOM_COST))
        return readings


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
            merged[-1] = Token(merged[-1].start, token.end, merged[-1].meaning)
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
