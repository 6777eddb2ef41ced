"""Turns the lines of a checkup report into this visit's date and values."""

import math
import re
from collections import defaultdict
from collections.abc import Sequence
from datetime import date

from ripely.recognition.checkup.dates import find_visit_date, is_day_first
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
_FRENCH_WORD = re.compile(r"glycemie|resultat|prelev|arterielle|laboratoire")


def parse_report(lines: Sequence[Line], *, today: date) -> CheckupReading:
    """Read a report. A value that is absent, implausible or contradicted is left out."""
    text = "\n".join(line.text for line in lines)
    report_units = find_units(text) & _CONCENTRATION_UNITS
    # Of the regions that write the year last, only the US puts the month first. It uses mg/dL.
    uses_us_units = LabUnit.MG_DL in report_units or not report_units
    day_first = is_day_first(text, default=bool(_FRENCH_WORD.search(text)) or not uses_us_units)

    readings: dict[Measure, list[tuple[Rank, float]]] = defaultdict(list)
    for result in find_results(lines, day_first=day_first):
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
    visit_date = find_visit_date(lines, day_first=day_first, today=today)
    return CheckupReading(date=visit_date, values=values)


def _infer_unit(result: Result, report_units: set[LabUnit]) -> LabUnit | None:
    """Return the unit beside the number, else its row's, else the only one that fits."""
    number = result.number
    if number.unit:
        return number.unit
    if len(result.row_units) == 1:
        return next(iter(result.row_units))
    if result.measures[0] in BLOOD_PRESSURE:
        is_cm_hg = result.measures == BLOOD_PRESSURE and number.values[0] <= MAX_SYSTOLIC_CM_HG
        return LabUnit.CM_HG if is_cm_hg else LabUnit.MM_HG
    if result.measures == (Measure.HBA1C,):
        return LabUnit.PERCENT if number.has_decimals else None
    if not number.has_decimals:
        return LabUnit.MG_DL if LabUnit.MG_DL in report_units or not report_units else None
    return next(iter(report_units)) if len(report_units) == 1 else None


def _select_agreed_value(ranked_values: Sequence[tuple[Rank, float]]) -> float | None:
    best_rank = max(rank for rank, _ in ranked_values)
    first, *others = [value for rank, value in ranked_values if rank == best_rank]
    is_agreed = all(math.isclose(first, other, rel_tol=MAX_RELATIVE_DIFFERENCE) for other in others)
    return first if is_agreed else None
