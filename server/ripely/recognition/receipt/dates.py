"""Finds the purchase date on a receipt."""

import re
import unicodedata
from collections.abc import Iterator, Sequence
from contextlib import suppress
from datetime import date

from ripely.catalog.vocabulary import Language
from ripely.recognition.month_names import MONTH_NAME_PATTERN, parse_month_name

EARLIEST_YEAR = 2010
REIWA_EPOCH_YEAR = 2018

_MONTH_NAME = rf"(?P<month>{MONTH_NAME_PATTERN})\.?"
# Two digits are not a year when they start a time or a price.
_YEAR = r"(?P<year>20\d\d|\d\d(?![\d:]|[.,]\d))"
_NAMED_DATES = [
    re.compile(rf"(?<![\d:])(?P<day>\d\d?)(?:st|nd|rd|th|er)?[-/ ]?{_MONTH_NAME}[-/ ,]*{_YEAR}"),
    re.compile(rf"\b{_MONTH_NAME} ?(?P<day>\d\d?)(?:st|nd|rd|th)?[ ,']+{_YEAR}"),
]
_YEAR_FIRST_DATE = re.compile(
    r"(?:(?<!\d)|(?=\d{4}/))(20\d\d) ?[-/.] ?(\d\d?) ?[-/.] ?(\d\d?)"
    r"|(令和 ?\d\d?|(?:20)?\d\d) ?[年년] ?(\d\d?) ?[月월] ?(\d\d?)"
)
_NUMERIC_DATE = re.compile(r"(?<![\d./-])(\d\d?)([-/.])(\d\d?)\2(20\d\d|\d\d(?=\d\d:|[^\d./-]|$))")
_TIME = re.compile(r"\d ?[:h時] ?\d\d")
# The part of a line that gives a deadline. Japanese and Korean put "until" after the date.
_DEADLINE = re.compile(
    r"(?:expir|\bexp\b|valid|until|before|(?<!served )\bby\b|jusqu|valable|期限|有效|유효).*"
    r"|.*(?:まで|까지)"
)


def find_purchase_date(lines: Sequence[str], language: Language, latest_date: date) -> date | None:
    """Return the printed date, preferring one beside a time and ignoring any after `latest_date`.

    Receipts are scanned soon after the purchase, so of the readings of a date such as 03/04/26
    the latest one wins.
    """
    texts = [unicodedata.normalize("NFKC", line).casefold() for line in lines]
    for text in sorted(texts, key=lambda text: not _TIME.search(text)):
        dates = []
        for year, month, day in _read_date_fields(_DEADLINE.sub("", text), language):
            with suppress(ValueError):
                dates.append(date(year + 2000 if year < 100 else year, month, day))
        dates = [value for value in dates if value.year >= EARLIEST_YEAR and value <= latest_date]
        if dates:
            return max(dates)
    return None


def _read_date_fields(text: str, language: Language) -> Iterator[tuple[int, int, int]]:
    """Yield each possible (year, month, day) of the first date in `text`."""
    if match := _YEAR_FIRST_DATE.search(text):
        year, month, day = (group for group in match.groups() if group)
        epoch_year = REIWA_EPOCH_YEAR if "令和" in year else 0
        yield epoch_year + int(year.removeprefix("令和")), int(month), int(day)
    elif match := _NAMED_DATES[0].search(text) or _NAMED_DATES[1].search(text):
        yield int(match["year"]), parse_month_name(match["month"]), int(match["day"])
    elif match := _NUMERIC_DATE.search(text):
        first, second, third = int(match[1]), int(match[3]), int(match[4])
        yield third, second, first
        if language is not Language.FR:
            yield third, first, second
        if language not in (Language.EN, Language.FR):
            yield first, second, third
