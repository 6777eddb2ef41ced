"""Tells this visit's results from the goals, definitions and earlier results that a text quotes."""

import re

from ripely.recognition.checkup.labels import BLOOD_PRESSURE, Label
from ripely.recognition.checkup.lines import CELL_SEPARATOR
from ripely.recognition.checkup.measures import Measure
from ripely.recognition.checkup.numbers import Number, mask_annotations

# A clause with this many letters besides its label is prose.
MIN_PROSE_LETTER_COUNT = 6

# The limits that guidelines quote, in each of their units.
_THRESHOLDS: dict[tuple[Measure, ...], set[tuple[float, ...]]] = {
    BLOOD_PRESSURE: {(120, 80), (130, 80), (130, 85), (135, 85), (140, 90), (160, 100), (180, 120)},
    (Measure.SYSTOLIC,): {(120,), (130,), (140,), (160,), (180,)},
    (Measure.DIASTOLIC,): {(80,), (85,), (90,), (100,)},
    (Measure.FASTING_GLUCOSE,): {(100,), (110,), (126,), (200,), (6.1,), (7,), (11.1,), (1.26,)},
    (Measure.HBA1C,): {(5.7,), (6.5,), (7,), (42,), (48,), (53,)},
    (Measure.LDL,): {(70,), (100,), (130,), (140,), (160,), (180,), (190,), (1.8,), (2.6,), (3.4,)},
    (Measure.HDL,): {(40,), (50,), (60,), (1,), (0.4,)},
    (Measure.TRIGLYCERIDES,): {(150,), (200,), (400,), (500,), (1.7,), (2.3,), (4.5,), (1.5,)},
}
# Before a number, these words make it a goal or an earlier result.
_GOAL = re.compile(
    r"target|goal|\baim|should|recommend|previous|prior|last (?:year|visit|time)|objectif|cible"
    r"|anterior|preced|目[標标]|前回|昨年|上次|去年|建议|목표|이전|지난|작년"
)
# Anywhere in a sentence, these words make it a general statement.
_DEFINITION = re.compile(
    r"\b(?:if|means|indicates?|considered|defined|defini|ideal)\b"
    r"|理想|可作为|切点|場合|이면|경우"
)
_SENTENCE_END = re.compile(r"[\t;。]|(?<=[a-z%]{2})\. ")
_CLAUSE_END = re.compile(r"[\t;。、:]|,(?!\d)|\. ")


def mentions_goal(text: str) -> bool:
    return bool(_GOAL.search(text))


def is_quoted(text: str, label: Label, number: Number | None) -> bool:
    """Tell whether `label` is not about this visit. `number` is None if it is on another line."""
    start, end = _find_bounds(_SENTENCE_END, text, label.start, label.end)
    if mentions_goal(text[start : number.start if number else label.start]):
        return True
    if number is None or CELL_SEPARATOR in text[label.end : number.start]:
        return False
    if _DEFINITION.search(text, start, end):
        return True
    start, end = _find_bounds(_CLAUSE_END, text, label.start, number.end)
    context = mask_annotations(text[start : label.start] + text[number.end : end])
    is_prose = sum(map(str.isalpha, context)) >= MIN_PROSE_LETTER_COUNT
    return is_prose and number.values in _THRESHOLDS[label.measures]


def _find_bounds(delimiter: re.Pattern[str], text: str, start: int, end: int) -> tuple[int, int]:
    """Extend `text[start:end]` to the nearest `delimiter` on each side."""
    previous_ends = [match.end() for match in delimiter.finditer(text, 0, start)]
    following = delimiter.search(text, end)
    return max(previous_ends, default=0), following.start() if following else len(text)
