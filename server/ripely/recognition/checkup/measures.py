"""The values that a checkup holds, their canonical units and their plausible ranges."""

import datetime as dt
from enum import StrEnum

from pydantic import BaseModel


class Measure(StrEnum):
    SYSTOLIC = "systolic"
    DIASTOLIC = "diastolic"
    FASTING_GLUCOSE = "fastingGlucose"
    HBA1C = "hba1c"
    LDL = "ldl"
    HDL = "hdl"
    TRIGLYCERIDES = "triglycerides"


class LabUnit(StrEnum):
    MM_HG = "mmHg"
    CM_HG = "cmHg"
    KPA = "kPa"
    MG_DL = "mg/dL"
    MMOL_L = "mmol/L"
    G_L = "g/L"
    PERCENT = "%"
    MMOL_MOL = "mmol/mol"
    # Canadian laboratories print an HbA1c of 6.1% as 0.061.
    FRACTION = "fraction"


class CheckupReading(BaseModel):
    """What was read from a report. `values` are in mmHg, mg/dL and percent."""

    date: dt.date | None
    values: dict[Measure, float]


# Inclusive bounds in canonical units. A value outside them is a misreading or a wrong unit.
PLAUSIBLE_RANGES: dict[Measure, tuple[float, float]] = {
    Measure.SYSTOLIC: (60, 280),
    Measure.DIASTOLIC: (30, 180),
    Measure.FASTING_GLUCOSE: (30, 700),
    Measure.HBA1C: (3, 20),
    Measure.LDL: (10, 600),
    Measure.HDL: (5, 200),
    Measure.TRIGLYCERIDES: (10, 5000),
}

_PRESSURE_FACTORS = {LabUnit.MM_HG: 1, LabUnit.CM_HG: 10, LabUnit.KPA: 7.5006}
_MASS_FACTORS = {LabUnit.MG_DL: 1, LabUnit.G_L: 100}
_FACTORS: dict[Measure, dict[LabUnit, float]] = {
    Measure.SYSTOLIC: _PRESSURE_FACTORS,
    Measure.DIASTOLIC: _PRESSURE_FACTORS,
    Measure.FASTING_GLUCOSE: {**_MASS_FACTORS, LabUnit.MMOL_L: 18.016},
    Measure.HBA1C: {LabUnit.PERCENT: 1, LabUnit.FRACTION: 100, LabUnit.MMOL_MOL: 0.09148},
    Measure.LDL: {**_MASS_FACTORS, LabUnit.MMOL_L: 38.67},
    Measure.HDL: {**_MASS_FACTORS, LabUnit.MMOL_L: 38.67},
    Measure.TRIGLYCERIDES: {**_MASS_FACTORS, LabUnit.MMOL_L: 88.57},
}
# The intercept of the NGSP master equation, which converts IFCC mmol/mol to percent.
_HBA1C_INTERCEPT = 2.152


def convert_to_canonical(measure: Measure, value: float, unit: LabUnit) -> float | None:
    """Return `value` in the measure's canonical unit, or None if the result is implausible."""
    factor = _FACTORS[measure].get(unit)
    if factor is None:
        return None
    converted = value * factor + (_HBA1C_INTERCEPT if unit is LabUnit.MMOL_MOL else 0)
    minimum, maximum = PLAUSIBLE_RANGES[measure]
    return round(converted, 1) if minimum <= converted <= maximum else None
