"""Korean text recognition with Tesseract, because the bundled recogniser has no Hangul."""

import csv
import os
import re
import shlex
import subprocess
import unicodedata
from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

import cv2
from cv2.typing import MatLike

from ripely.catalog.vocabulary import Language

TESSERACT_COMMAND = shlex.split(
    "tesseract stdin stdout -l kor --psm 13 -c tessedit_do_invert=0 tsv"
)
TESSERACT_TIMEOUT_SECONDS = 60
# A fully read line has at least this many half-width characters per unit of aspect ratio.
MIN_CHARACTER_DENSITY = 1.3
MAX_UNREAD_SCORE = 0.6
MIN_UNREAD_RATIO = 0.5
MIN_HANGUL_CONFIDENCE = 0.6
MIN_LATIN_CONFIDENCE = 0.6
HIGH_CONFIDENCE = 0.85

_SYLLABLE = re.compile("[가-힣]")
_LATIN_WORD = re.compile("[A-Za-z]{2}")
_SPACE_BETWEEN_SYLLABLES = re.compile("(?<=[가-힣]) (?=[가-힣])")


class Word(NamedTuple):
    """`left` and `right` are pixel columns of the line's crop."""

    text: str
    confidence: float
    left: float
    right: float

    @property
    def center(self) -> float:
        return (self.left + self.right) / 2


class Reading(NamedTuple):
    text: str
    confidence: float
    words: list[Word]


def add_hangul_readings(
    crops: Sequence[MatLike], readings: list[Reading], language: Language
) -> list[Reading]:
    """Replace the `readings` of Korean lines. A page with many unread lines may be Korean too."""
    scores = [_score_reading(crop, reading) for crop, reading in zip(crops, readings, strict=True)]
    unread_count = sum(score < MAX_UNREAD_SCORE for score in scores)
    read_count = sum(
        score >= MAX_UNREAD_SCORE and any(map(str.isalpha, reading.text))
        for reading, score in zip(readings, scores, strict=True)
    )
    if language is not Language.KO and unread_count <= MIN_UNREAD_RATIO * read_count:
        return readings
    min_confidence = 0 if language is Language.KO else MIN_HANGUL_CONFIDENCE
    return [
        _merge_readings(reading, score, korean) if korean.confidence > min_confidence else reading
        for reading, score, korean in zip(readings, scores, _run_tesseract(crops), strict=True)
    ]


def _score_reading(crop: MatLike, reading: Reading) -> float:
    """Discount the confidence of a short reading: the recogniser silently skips Hangul."""
    text_width = sum(
        2 if unicodedata.east_asian_width(character) in "WF" else 1
        for character in reading.text.replace(" ", "")
    )
    density = float(text_width * crop.shape[0] / crop.shape[1])
    return reading.confidence * min(1, density / MIN_CHARACTER_DENSITY)


def _merge_readings(reading: Reading, score: float, korean: Reading) -> Reading:
    syllable_count = len(_SYLLABLE.findall(korean.text))
    is_well_read = score > 0.9 and sum(map(str.isalpha, reading.text)) > syllable_count
    if syllable_count < 2:
        min_confidence = score if syllable_count else 1
    elif is_well_read:
        min_confidence = HIGH_CONFIDENCE
    else:
        min_confidence = min(score - 0.2, MIN_HANGUL_CONFIDENCE)
    is_korean = korean.confidence > min_confidence
    return _restore_ascii_words(korean, reading) if is_korean else reading


def _restore_ascii_words(korean: Reading, reading: Reading) -> Reading:
    """Take Latin words and numbers from `reading`, because the Korean model garbles them."""
    words = korean.words
    for word in reading.words:
        covered_words = [other for other in words if word.left <= other.center <= word.right]
        garbled_words = [other for other in covered_words if not _is_hangul(other)]
        # The recogniser is less sure of Latin letters beside Hangul, but also invents some for it.
        is_latin = (
            _LATIN_WORD.search(word.text) and garbled_words and garbled_words == covered_words
        )
        min_confidence = MIN_LATIN_CONFIDENCE if is_latin else HIGH_CONFIDENCE
        if word.text.isascii() and len(word.text) > 1 and word.confidence > min_confidence:
            words = [other for other in words if other not in garbled_words]
            words.insert(sum(other.center < word.center for other in words), word)
    return _join_words(words)


def _is_hangul(word: Word) -> bool:
    return bool(_SYLLABLE.search(word.text)) and word.confidence > MIN_HANGUL_CONFIDENCE


def _run_tesseract(crops: Sequence[MatLike]) -> list[Reading]:
    """Read every crop as one line, in a single process."""
    _, tiff = cv2.imencodemulti(".tiff", [cv2.cvtColor(crop, cv2.COLOR_BGR2GRAY) for crop in crops])
    # Pipes, unlike temporary files, leave no checkup on the disk if the worker is killed.
    process = subprocess.run(
        TESSERACT_COMMAND,
        input=tiff.tobytes(),
        capture_output=True,
        check=True,
        timeout=TESSERACT_TIMEOUT_SECONDS,
        # Tesseract's OpenMP threads slow it down on images this small.
        env=os.environ | {"OMP_THREAD_LIMIT": "1"},
    )
    lines: list[list[Word]] = [[] for _ in crops]
    table = process.stdout.decode().splitlines()
    for row in csv.DictReader(table, delimiter="\t", quoting=csv.QUOTE_NONE):
        if row["text"].strip():
            left, width = int(row["left"]), int(row["width"])
            word = Word(row["text"], int(float(row["conf"])) / 100, left, left + width)
            lines[int(row["page_num"]) - 1].append(word)
    return [_join_words(_trim_word_boxes(words)) for words in lines]


def _trim_word_boxes(words: list[Word]) -> list[Word]:
    """End each word where the next starts: Tesseract may stretch a box over the whole line."""
    trimmed_words = [
        word._replace(right=min(word.right, following.left)) for word, following in pairwise(words)
    ]
    return trimmed_words + words[-1:]


def _join_words(words: list[Word]) -> Reading:
    # Tesseract reports most syllables as separate words, so its spaces carry no information.
    text = _SPACE_BETWEEN_SYLLABLES.sub("", " ".join(word.text for word in words))
    scores = [word.confidence for word in words if _SYLLABLE.search(word.text)]
    return Reading(text, sum(scores) / max(len(scores), 1), words)
