"""Turns the lines of a checkup report into this visit's date and values."""

import math
import re
from collections import defaultdict
from collections.abc import Sequence
from datetime import date

from ripely.recognition.checkup.dates import DateOrder, detect_date_order, find_visit_date
from ripely.recognition.checkup.labels import BLOOD_PRESSURE
from ripely.recognition.checkup.lines import Line
from ripely.recognition.checkup.measures import (
    CheckupReading,
    LabUnit,
    Measure,
    convert_to_canonical,
)
from ripely.recognition.checkup.numbers import find_units
from ripely.recognition.checkup.results import Result, find_results

# Two printings of one result differ by no more than the rounding of their units.
MAX_RELATIVE_DIFFERENCE = 0.02
# French doctors write 13/8 for 130/80 mmHg.
MAX_SYSTOLIC_CM_HG = 28

# Of several results for one measure, those with the highest rank count.
Rank = tuple[bool, ...]

_CONCENTRATION_UNITS = {LabUnit.MG_DL, LabUnit.MMOL_L, LabUnit.G_L}
_CJK_WORD = re.compile("[ぁ-鿿가-힣]{2}")
_CHINESE_WORD = re.compile("胆固醇|甘油三|检验|体检")
_FRENCH_WORD = re.compile(r"glycemie|resultat|prelev|arterielle|laboratoire")


def parse_report(lines: Sequence[Line], *, latest_date: date) -> CheckupReading:
    """Read a report. A value that is absent, implausible or contradicted is left out."""
    text = "\n".join(line.text for line in lines)
    report_units = find_units(text) & _CONCENTRATION_UNITS
    if not report_units and _CHINESE_WORD.search(text):
        report_units = {LabUnit.MMOL_L}
    date_order = detect_date_order(text, default=_guess_date_order(text, report_units))

    readings: dict[Measure, list[tuple[Rank, float]]] = defaultdict(list)
    for result in find_results(lines, date_order=date_order):
        if len(result.measures) != len(result.number.values):
            continue
        unit = _infer_unit(result, report_units)
        rank = (result.is_in_table, unit is not LabUnit.MMOL_MOL, result.is_preferred)
        for measure, printed_value in zip(result.measures, result.number.values, strict=True):
            if unit and (value := convert_to_canonical(measure, printed_value, unit)):
                readings[measure].append((rank, value))

    values = {
        measure: value
        for measure, ranked_values in readings.items()
        if (value := _select_agreed_value(ranked_values))
    }
    if values.get(Measure.SYSTOLIC, math.inf) <= values.get(Measure.DIASTOLIC, 0):
        del values[Measure.SYSTOLIC], values[Measure.DIASTOLIC]
    visit_date = find_visit_date(lines, date_order=date_order, latest_date=latest_date)
    return CheckupReading(date=visit_date, values=values)


def _guess_date_order(text: str, report_units: set[LabUnit]) -> DateOrder:
    if _CJK_WORD.search(text):
        return DateOrder.YEAR_FIRST
    # Of the regions that write the year last, only the US puts the month first. It uses mg/dL.
    uses_us_units = LabUnit.MG_DL in report_units or not report_units
    is_us_report = uses_us_units and not _FRENCH_WORD.search(text)
    return DateOrder.MONTH_FIRST if is_us_report else DateOrder.DAY_FIRST


def _infer_unit(result: Result, report_units: set[LabUnit]) -> LabUnit | None:
    """Return the unit beside the number, else its row's, else the only one that fits."""
    number = result.number
    if number.unit:
        return number.unit
    # The rest of a row may belong to another vital sign, as in "BP 126/80, SpO2 98%".
    is_pressure = result.measures[0] in BLOOD_PRESSURE
    row_units = result.row_units - {LabUnit.PERCENT} if is_pressure else result.row_units
    if len(row_units) == 1:
        return next(iter(row_units))
    if is_pressure:
        is_cm_hg = result.measures == BLOOD_PRESSURE and number.values[0] <= MAX_SYSTOLIC_CM_HG
        return LabUnit.CM_HG if is_cm_hg else LabUnit.MM_HG
    if result.measures == (Measure.HBA1C,):
        if number.values[0] < 1:
            return LabUnit.FRACTION
        return LabUnit.PERCENT if number.has_decimals else None
    if not number.has_decimals:
        return LabUnit.MG_DL if LabUnit.MG_DL in report_units or not report_units else None
    return next(iter(report_units)) if len(report_units) == 1 else None


def _select_agreed_value(ranked_values: Sequence[tuple[Rank, float]]) -> float | None:
    best_rank = max(rank for rank, _ in ranked_values)
    first, *others = [value for rank, value in ranked_values if rank == best_rank]
    is_agreed = all(math.isclose(first, other, rel_tol=MAX_RELATIVE_DIFFERENCE) for other in others)
    return first if is_agreed else None
