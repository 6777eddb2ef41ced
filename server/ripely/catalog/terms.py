"""Finds known terms in a product name, also when they are shortened, reordered or misread."""

import math
import re
import unicodedata
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import accumulate, pairwise
from statistics import fmean
from typing import Generic, TypeVar

from rapidfuzz import fuzz, process
from rapidfuzz.distance import OSA, LCSseq

from ripely.catalog.folding import fold_similar_kana, fold_words
from ripely.catalog.vocabulary import Language

Value = TypeVar("Value")

CONNECTING_WORDS = frozenset({"a", "and", "au", "aux", "d", "de", "du", "en", "l", "la", "n", "of"})
MIN_CJK_SIMILARITY = 0.79
MIN_PREFIX_SHARE = 0.65
# Each end of a term that is also the end of a word counts as one more character.
MIN_SIMILAR_KANA_LENGTH = 4
MAX_MISSPELLED_LETTER_COUNT = 2

# The quality of each kind of inexact match. An exact match has a quality of 1.
REORDERED_QUALITY = 0.93
INTERRUPTED_QUALITY = 0.93
SIMILAR_KANA_QUALITY = 0.92
TRUNCATED_QUALITY = 0.86
MISSPELLED_QUALITY = 0.85
CONTRACTED_QUALITY = 0.82
EMBEDDED_QUALITY = 0.8


@dataclass(frozen=True)
class Term(Generic[Value]):
    words: tuple[str, ...]
    language: Language
    value: Value

    @property
    def text(self) -> str:
        return "".join(self.words)


@dataclass(frozen=True)
class TermHit(Generic[Value]):
    """`offsets` are the matched characters of the folded words, joined without spaces."""

    term: Term[Value]
    offsets: frozenset[int]
    quality: float


class TermIndex(Generic[Value]):
    def __init__(
        self, entries: Iterable[tuple[str, Language, Value]], other_words: Iterable[str] = ()
    ) -> None:
        """`other_words` have a meaning of their own, so they never count as misspelled terms."""
        self._other_words = frozenset(other_words)
        self._latin_terms_by_word: dict[str, list[Term[Value]]] = defaultdict(list)
        self._words_by_initial: dict[str, set[str]] = defaultdict(set)
        self._terms_by_key: dict[str, list[Term[Value]]] = defaultdict(list)
        self._terms_by_prefix: dict[str, list[Term[Value]]] = defaultdict(list)
        for text, language, value in entries:
            term = Term(tuple(fold_words(text, language)), language, value)
            key = fold_similar_kana(term.text)
            self._terms_by_key[key].append(term)
            if term.text.isascii():
                for word in term.words:
                    self._latin_terms_by_word[word].append(term)
                    self._words_by_initial[word[0]].add(word)
            else:
                for length in range(max(3, math.ceil(MIN_PREFIX_SHARE * len(key))), len(key)):
                    self._terms_by_prefix[key[:length]].append(term)
        self._max_key_length = max(map(len, self._terms_by_key))
        self._decomposed_keys_by_fragment: dict[str, dict[str, str]] = defaultdict(dict)
        for key in self._terms_by_key:
            decomposed_key = unicodedata.normalize("NFD", key)
            if not key.isascii() and len(decomposed_key) >= 4:
                for fragment in _list_fragments(key):
                    self._decomposed_keys_by_fragment[fragment][key] = decomposed_key

    def list_latin_words(self) -> list[str]:
        return list(self._latin_terms_by_word)

    def find_hits(self, words: list[str]) -> list[TermHit[Value]]:
        """Return every term that occurs in `words`, the output of fold_words."""
        starts = [0, *accumulate(map(len, words))]
        text = "".join(words)
        hits = [*self._find_word_hits(words, starts), *self._find_substring_hits(text, set(starts))]
        if not text.isascii():
            hits += self._find_similar_cjk_hits(text)
        return hits

    def _find_word_hits(self, words: list[str], starts: list[int]) -> Iterator[TermHit[Value]]:
        """Match Latin terms word by word, in any order."""
        readings: dict[str, tuple[float, int]] = {}
        for index, word in enumerate(words):
            for reading, quality in self._guess_words(word).items():
                readings[reading] = max(readings.get(reading, (0, 0)), (quality, index))
        terms = (term for word in readings for term in self._latin_terms_by_word[word])
        for term in dict.fromkeys(terms):
            required_words = [word for word in term.words if word not in CONNECTING_WORDS]
            if not required_words or any(word not in readings for word in required_words):
                continue
            qualities, indexes = zip(*(readings[word] for word in required_words), strict=True)
            is_guess = len(indexes) == 1 and len(words[indexes[0]]) <= 3 and qualities[0] < 1
            if is_guess or len(set(indexes)) < len(indexes):
                continue
            spanned_words = words[min(indexes) : max(indexes) + 1]
            has_gap = sum(word not in CONNECTING_WORDS for word in spanned_words) > len(indexes)
            quality = fmean(qualities) * (INTERRUPTED_QUALITY if has_gap else 1)
            quality *= 1 if list(indexes) == sorted(indexes) else REORDERED_QUALITY
            offsets = frozenset(o for i in indexes for o in range(starts[i], starts[i + 1]))
            yield TermHit(term, offsets, quality)

    def _guess_words(self, printed_word: str) -> dict[str, float]:
        """Return the indexed words that `printed_word` may stand for, with their quality."""
        if printed_word in self._latin_terms_by_word:
            return {printed_word: 1}
        if len(printed_word) < 3 or printed_word in self._other_words:
            return {}
        # Every inexact reading keeps all but a few of the printed letters, in their order.
        candidates = process.extract(
            printed_word,
            self._words_by_initial.get(printed_word[0], ()),
            scorer=LCSseq.similarity,
            score_cutoff=max(3, len(printed_word) - MAX_MISSPELLED_LETTER_COUNT),
            limit=None,
        )
        words = sorted(word for word, _, _ in candidates)
        return {word: quality for word in words if (quality := _compare_words(printed_word, word))}

    def _find_substring_hits(self, text: str, boundaries: set[int]) -> Iterator[TermHit[Value]]:
        """Match whole or truncated CJK terms, and Latin terms that are split or run together."""
        key = fold_similar_kana(text)
        for start in range(len(text)):
            for end in range(start + 1, min(len(text), start + self._max_key_length) + 1):
                for term in self._terms_by_key.get(key[start:end], ()):
                    quality = _rate_position(term.text, start in boundaries, end in boundaries)
                    if term.text != text[start:end]:
                        edge_count = (start in boundaries) + (end in boundaries)
                        is_distinctive = end - start + edge_count >= MIN_SIMILAR_KANA_LENGTH
                        quality *= SIMILAR_KANA_QUALITY if is_distinctive else 0
                    if quality:
                        yield TermHit(term, frozenset(range(start, end)), quality)
                if end in boundaries:
                    for term in self._terms_by_prefix.get(key[start:end], ()):
                        quality = _rate_similarity((end - start) / len(term.text))
                        yield TermHit(term, frozenset(range(start, end)), quality)

    def _find_similar_cjk_hits(self, text: str) -> Iterator[TermHit[Value]]:
        """Match misread CJK terms. Hangul is compared letter by letter."""
        letters = [unicodedata.normalize("NFD", character) for character in fold_similar_kana(text)]
        offsets = [offset for offset, group in enumerate(letters) for _ in group]
        query = "".join(letters)
        decomposed_keys: dict[str, str] = {}
        for fragment in _list_fragments(fold_similar_kana(text)):
            decomposed_keys |= self._decomposed_keys_by_fragment.get(fragment, {})
        for decomposed_key, _, key in process.extract(
            query,
            decomposed_keys,
            scorer=fuzz.partial_ratio,
            score_cutoff=100 * MIN_CJK_SIMILARITY,
            limit=None,
        ):
            alignment = fuzz.partial_ratio_alignment(query, decomposed_key)
            # One wrong letter in two syllables is a different word, unless it is the whole name.
            if alignment is None or decomposed_key in query or len(key) <= 2 < len(text):
                continue
            window = query[alignment.src_start : alignment.src_end]
            similarity = OSA.normalized_similarity(window, decomposed_key)
            if similarity >= MIN_CJK_SIMILARITY:
                # A wrong first or last letter belongs to the neighbouring word.
                start = alignment.src_start + (window[0] != decomposed_key[0])
                end = alignment.src_end - (window[-1] not in decomposed_key)
                matched_offsets = frozenset(offsets[start:end])
                quality = _rate_similarity(similarity)
                yield from (TermHit(t, matched_offsets, quality) for t in self._terms_by_key[key])


def _list_fragments(text: str) -> list[str]:
    """Return the Hangul syllables and character pairs of `text`. A misread term keeps one."""
    syllables = re.findall("[가-힣]", text)
    return syllables + [first + second for first, second in pairwise(text)]


def _compare_words(printed_word: str, word: str) -> float:
    if word.startswith(printed_word):
        return TRUNCATED_QUALITY + 0.1 * (len(printed_word) / len(word) - 0.7)
    max_distance = MAX_MISSPELLED_LETTER_COUNT if len(word) >= 10 else 1
    if min(len(printed_word), len(word)) >= 5 and OSA.distance(printed_word, word) <= max_distance:
        return MISSPELLED_QUALITY
    consonants, printed_consonants = _strip_vowels(word), _strip_vowels(printed_word)
    is_contraction = len(printed_consonants) >= max(
        3, len(printed_word) - 1, len(consonants) - (printed_word == printed_consonants)
    ) and OSA.distance(printed_word, word) == len(word) - len(printed_word)
    return CONTRACTED_QUALITY if is_contraction else 0


def _rate_similarity(similarity: float) -> float:
    return MISSPELLED_QUALITY + (similarity - MIN_CJK_SIMILARITY) / 2


def _strip_vowels(word: str) -> str:
    return word[0] + re.sub("[aeiou]", "", word[1:])


def _rate_position(text: str, is_word_start: bool, is_word_end: bool) -> float:
    """Rate a substring. The shorter it is, the likelier it lies inside a word by chance."""
    if is_word_start and is_word_end:
        return 1
    if text.isascii():
        return EMBEDDED_QUALITY if len(text) >= 5 and (is_word_start or is_word_end) else 0
    is_kana = "ぁ" <= text[0] <= "ゖ" and text[-1] <= "ー"
    if len(text) > (2 if is_kana else 1):
        return 1
    if is_word_end:
        return 0 if is_kana and len(text) == 1 else TRUNCATED_QUALITY
    return EMBEDDED_QUALITY if is_word_start and "一" <= text <= "鿿" else 0
