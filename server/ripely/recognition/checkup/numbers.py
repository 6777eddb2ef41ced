"""Finds measured numbers in a line, leaving out reference ranges, dates and ordinals."""

import re
from dataclasses import dataclass

from ripely.recognition.checkup.dates import DATE_PATTERN
from ripely.recognition.checkup.lines import Line, mask_matches
from ripely.recognition.checkup.measures import LabUnit

# OCR confuses l, 1 and i, and o and 0, in units. The Korean model reads mg/dL as 078/01.
_UNIT_PATTERNS = {
    LabUnit.MMOL_MOL: r"mm[o0][l1i] ?/ ?m[o0][l1i]",
    LabUnit.MMOL_L: r"m?m[o0][l1i]? ?/ ?[l1i]|mm[o0][l1i]{1,3}",
    LabUnit.MG_DL: r"m[gq9] ?/? ?d[l1iℓ]|mg ?%|mg/100 ?ml|[01]78/0[!l1]",
    LabUnit.G_L: r"g ?/ ?[l1i]",
    LabUnit.MM_HG: r"mm ?(?:de )?h[gq9]",
    LabUnit.CM_HG: r"cm ?(?:de )?hg",
    LabUnit.KPA: r"kpa",
    LabUnit.PERCENT: r"%",
}
_UNIT = re.compile(
    "(?<![a-zμ])(?:" + "|".join(f"({pattern})" for pattern in _UNIT_PATTERNS.values()) + ")"
)
_UNITS = list(_UNIT_PATTERNS)

_DECIMAL = r"(?:\d+(?:[.,]\d+)?|(?<!\S)\.\d+)"
_VALUE = rf"{_DECIMAL}(?: ?/ ?{_DECIMAL})?"
_BOUND_PREFIX = (
    r"[<>≤≥≦≧⩽⩾](?: ?or)? ?=?|(?<![a-z])(?:below|under|above|over|less than|greater than|up ?to"
    r"|(?:inf|sup)(?:erieure?|\.)? a)|小于|大于|低于|高于"
)
_BOUND_SUFFIX = (
    r"以下|以上|未[満满]|이하|이상|미만|초과"
    r"|(?:or|and) (?:less|more|higher|lower|greater|above|below)"
)
_REFERENCE = re.compile(
    rf"(?<![\d.,])(?:{_VALUE} *(?:[-~ー一]+|to|a|et|至) *{_VALUE}|{_VALUE} *(?:{_BOUND_SUFFIX})"
    rf"|{_VALUE} ?[-~](?!\S))|(?:{_BOUND_PREFIX})\s*{_VALUE}|(?<![^\s(])[-~] ?{_VALUE}"
)
# Ordinals, times of day, footnote marks and dot leaders.
_MARKER = re.compile(
    r"第?\d ?(?:回目?|次|차|회|st|nd|rd|ere|eme)(?![a-z])|\d\d?[:h]\d\d"
    r"|(?:(?<!\S)0|[*※#])\d(?![\d.,])|\.{2,}"
)
_NUMBER = re.compile(
    rf"(?<![\d.,a-gi-km-z])({_DECIMAL})(?:\s*/\s*({_DECIMAL}))?(?![\d/]|[.,]\d|[a-gi-km-z])"
)
# A Chinese finding quotes its value in parentheses, as in 血糖偏高(6.4mmol/L).
_PARENTHESES = re.compile(r"(?:(?<![偏增升][高低])|(?!\(\d))\([^()\t]*\)")
_NUMBER_PAIR = re.compile(r"(?<![\d.,/-])(\d{2,3})( *[-~] *| over )(\d{2,3})(?![\d/-]|[.,]\d)")
_THOUSANDS = re.compile(r"[1-9],\d{3}")
_FLAGS = re.compile(r"[\s*↑↓▲▼+!)]*(?:(?:h|l|high|low)\s+)?")


@dataclass(frozen=True)
class Number:
    """One number, or the two of a pair such as 128/82, with the unit printed right after it."""

    values: tuple[float, ...]
    has_decimals: bool
    unit: LabUnit | None
    start: int
    end: int
    center: float


def find_units(text: str) -> set[LabUnit]:
    return {_UNITS[match.lastindex - 1] for match in _UNIT.finditer(text) if match.lastindex}


def mask_annotations(text: str) -> str:
    """Blank out the parentheses, dates, units, markers and reference ranges of `text`."""
    text = _NUMBER_PAIR.sub(_restore_pressure_slash, text)
    for pattern in (_PARENTHESES, DATE_PATTERN, _UNIT, _MARKER, _REFERENCE):
        text = mask_matches(pattern, text)
    return text


def find_numbers(line: Line, start: int, end: int) -> list[Number]:
    """Return the measured numbers between the indexes `start` and `end` of `line`."""
    masked_text = " " * start + mask_annotations(line.text[start:end])
    return [_create_number(line, match) for match in _NUMBER.finditer(masked_text)]


def _create_number(line: Line, match: re.Match[str]) -> Number:
    unit = _read_unit_after(line.text, match.end())
    return Number(
        values=tuple(_parse_decimal(group, unit) for group in match.groups() if group),
        has_decimals=bool(re.search("[.,]", match.group())),
        unit=unit,
        start=match.start(),
        end=match.end(),
        center=line.get_center(*match.span()),
    )


def _restore_pressure_slash(match: re.Match[str]) -> str:
    """A range ascends, so "118~72" is a blood pressure. The text keeps its length."""
    first, separator, second = match.groups()
    return first + "/".center(len(separator)) + second if int(first) > int(second) else match[0]


def _parse_decimal(text: str, unit: LabUnit | None) -> float:
    """No result reaches 1,000 g/L, so the comma of 1,250 g/L is a decimal separator."""
    groups_thousands = unit is not LabUnit.G_L and _THOUSANDS.fullmatch(text)
    return float(text.replace(",", "" if groups_thousands else "."))


def _read_unit_after(text: str, index: int) -> LabUnit | None:
    flags = _FLAGS.match(text, index)
    match = _UNIT.match(text, flags.end() if flags else index)
    return _UNITS[match.lastindex - 1] if match and match.lastindex else None
