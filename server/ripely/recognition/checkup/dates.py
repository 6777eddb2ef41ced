"""Reads the dates of a report and picks the one of this visit."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from enum import Enum, auto

from ripely.recognition.checkup.lines import CELL_SEPARATOR, Line
from ripely.recognition.month_names import MONTH_NAME_PATTERN, parse_month_name

MIN_YEAR = 1990

# The Gregorian year before each Japanese era's first year.
_ERA_OFFSETS = {"令和": 2018, "r": 2018, "平成": 1988, "h": 1988, "昭和": 1925, "s": 1925}
# The lookaheads keep two things out of the day: an hour whose space OCR dropped, and the start of
# the next year in a row such as "2025年3月 2026年3月".
_MONTH_AND_DAY = (
    r"(?:\s*[年년]\s*|[-/.] ?)(\d\d?)(?:\s*[月월]\s*|[-/.] ?)(?!20\d\d ?[年년/.-])(\d\d?)"
    r"(?!\d?:\d)(?: ?[日일])?"
)

_YEAR_FIRST = re.compile(rf"(?<!\d)((?:19|20)\d\d){_MONTH_AND_DAY}")
_ERA = re.compile(rf"(令和|平成|昭和|(?<![a-z])[rhs](?=\d))\s*(\d\d?|元){_MONTH_AND_DAY}")
_YEAR_LAST = re.compile(r"(?<![\d.,/])(\d\d?)([-/.])(\d\d?)\2((?:19|20)\d\d|\d\d(?![\d.,/]))")
_DAY_FIRST_NAMED = re.compile(
    rf"(?<!\d)(\d\d?)(?:st|nd|rd|th|er)?[-/ ]?({MONTH_NAME_PATTERN})\.?[-/, ]*(\d{{4}}|(?<=-)\d\d)"
)
_MONTH_FIRST_NAMED = re.compile(
    rf"(?<![a-z])({MONTH_NAME_PATTERN})\.? ?(\d\d?)(?:st|nd|rd|th)?[, ]+(\d{{4}})"
)
DATE_PATTERN = re.compile(
    "|".join(
        [
            _YEAR_FIRST.pattern,
            _ERA.pattern,
            r"(?<![\d.,/])\d\d?(?:/\d\d?/|-\d\d?-|\.\d\d?\.)(?:(?:19|20)\d\d|\d\d(?![\d.,/]))",
            _DAY_FIRST_NAMED.pattern,
            _MONTH_FIRST_NAMED.pattern,
        ]
    )
)

_OTHER_DATE_CAPTION = re.compile(
    r"birth|\bd\.?o\.?b|\bborn|naissance|\bne ?\(?e?\)? le|生年月日|出生|생년월일"
    r"|previous|prior(?!it)|last(?! ?name)|next|anterior|anterieur|preced"
    r"|前回|前々回|次回|上次|下次|이전|다음"
)
# Captions from the most to the least likely to name the day of the examination.
_VISIT_CAPTIONS = [
    re.compile(
        r"collect|drawn|sampl|taken|exam|visit|service|checkup|test date|date of test|prelev"
        r"|consultation|受診|健診|検診|検[査查]|採[血取]|実施|体检|检查|采[样集血]|검진|검사|채[혈취]|수검"
    ),
    re.compile(r"receiv|regist|order|enregistr|dossier|受付|送检|接收|检验|접수"),
    re.compile(r"date|日|일"),
]


class DateOrder(Enum):
    """How to read a date of three short numbers, such as 03/04/26."""

    DAY_FIRST = auto()
    MONTH_FIRST = auto()
    YEAR_FIRST = auto()


@dataclass(frozen=True)
class PrintedDate:
    value: date
    start: int
    end: int


def detect_date_order(text: str, *, default: DateOrder) -> DateOrder:
    """Tell 03/04/2026's order from a date in `text` that has only one valid reading."""
    for match in _YEAR_LAST.finditer(text):
        first, second = int(match.group(1)), int(match.group(3))
        may_start_with_year = default is DateOrder.YEAR_FIRST and len(match.group(4)) == 2
        if (first > 12) != (second > 12) and not may_start_with_year:
            return DateOrder.DAY_FIRST if first > 12 else DateOrder.MONTH_FIRST
    return default


def find_dates(text: str, *, date_order: DateOrder) -> list[PrintedDate]:
    dates = []
    for match in DATE_PATTERN.finditer(text):
        try:
            dates.append(PrintedDate(_parse_date(match.group(), date_order), *match.span()))
        except ValueError:
            continue
    return dates


def find_visit_date(
    lines: Sequence[Line], *, date_order: DateOrder, latest_date: date
) -> date | None:
    """Return the date with the best caption, and the latest of several with equal captions."""
    ranked_dates = []
    heading_line = Line("", [])
    for line in lines:
        caption_start, row_caption = 0, ""
        for printed in find_dates(line.text, date_order=date_order):
            cells = line.text[caption_start : printed.start].strip(" :\t").split(CELL_SEPARATOR)
            caption_start = printed.end
            # In a row of visits, every date shares the caption of the first.
            caption = row_caption = cells[-1] or row_caption
            if _rank_caption(caption) == len(_VISIT_CAPTIONS):
                center = line.get_center(printed.start, printed.end)
                caption += heading_line.find_nearest_cell(center)
            is_plausible = printed.value.year >= MIN_YEAR and printed.value <= latest_date
            if is_plausible and not _OTHER_DATE_CAPTION.search(caption):
                ranked_dates.append((-_rank_caption(caption), printed.value))
        if caption_start == 0:
            heading_line = line
    return max(ranked_dates)[1] if ranked_dates else None


def _rank_caption(caption: str) -> int:
    ranks = (rank for rank, pattern in enumerate(_VISIT_CAPTIONS) if pattern.search(caption))
    return next(ranks, len(_VISIT_CAPTIONS))


def _parse_date(text: str, date_order: DateOrder) -> date:
    if match := _YEAR_FIRST.fullmatch(text):
        return date(*map(int, match.groups()))
    if match := _ERA.fullmatch(text):
        era, year, month, day = match.groups()
        return date(_ERA_OFFSETS[era] + int(year.replace("元", "1")), int(month), int(day))
    if match := _YEAR_LAST.fullmatch(text):
        first, _, second, year = match.groups()
        if date_order is DateOrder.YEAR_FIRST and len(year) == 2:
            return date(_expand_year(first), int(second), int(year))
        day, month = (first, second) if date_order is DateOrder.DAY_FIRST else (second, first)
        return date(_expand_year(year), int(month), int(day))
    if match := _DAY_FIRST_NAMED.fullmatch(text):
        day, month, year = match.groups()
        return date(_expand_year(year), parse_month_name(month), int(day))
    if match := _MONTH_FIRST_NAMED.fullmatch(text):
        month, day, year = match.groups()
        return date(int(year), parse_month_name(month), int(day))
    raise ValueError("text matches no date format")


def _expand_year(year: str) -> int:
    return int(year) + (2000 if len(year) == 2 else 0)
