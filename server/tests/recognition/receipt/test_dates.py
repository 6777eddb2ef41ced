from datetime import date

import pytest

from ripely.catalog.vocabulary import Language
from ripely.recognition.receipt.dates import find_purchase_date

LATEST_DATE = date(2026, 7, 20)


def find_date(lines, language="en"):
    return find_purchase_date(lines, Language(language), LATEST_DATE)


@pytest.mark.parametrize(
    ("line", "language"),
    [
        ("07/17/26 18:02", "en"),
        ("17/07/2026", "en"),
        ("17/07/2618:02", "en"),
        ("Jul 17, 2026", "en"),
        ("17JUL2026", "en"),
        ("Le 17 juillet 2026 à 18h02", "fr"),
        ("17.07.26", "fr"),
        ("２０２６年 ７月１７日(金)", "ja"),
        ("令和8年7月17日", "ja"),
        ("レジ01722026/7/17(金)", "ja"),
        ("2026-07-1718:02:11", "zh"),
        ("26-07-17 18:02", "ko"),
        ("2026년 07월 17일", "ko"),
    ],
)
def test_reads_each_date_format(line, language):
    assert find_date([line], language) == date(2026, 7, 17)


@pytest.mark.parametrize("line", ["07/06/26", "06/07/26"])
def test_an_ambiguous_english_date_is_the_more_recent_reading(line):
    assert find_date([line]) == date(2026, 7, 6)


def test_a_french_date_puts_the_day_first():
    assert find_date(["07/06/26"], "fr") == date(2026, 6, 7)


def test_prefers_the_date_beside_a_time():
    assert find_date(["Sale began 2026-07-01", "2026-07-17 18:02"]) == date(2026, 7, 17)


def test_ignores_a_deadline_on_the_same_line():
    assert find_date(["07/17/2026 04:39 PM EXPIRES 07/19/26"]) == date(2026, 7, 17)


def test_the_name_of_the_cashier_is_not_a_deadline():
    assert find_date(["Served by Anna 07/17/26 18:02"]) == date(2026, 7, 17)


@pytest.mark.parametrize("line", ["1 MAYO 15 OZ", "2 MARS 10.50", "1 DECAF 12.99"])
def test_a_product_that_starts_like_a_month_is_not_a_date(line):
    assert find_date([line, "07/17/2026"]) == date(2026, 7, 17)


@pytest.mark.parametrize("line", ["2026-12-25", "2026-02-30", "03.25.56.37.37", "Valid 2026-07-01"])
def test_ignores_what_cannot_be_a_purchase_date(line):
    assert find_date([line]) is None
