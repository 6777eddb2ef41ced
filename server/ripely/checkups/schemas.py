import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator
from pydantic.fields import FieldInfo

from ripely.checkups.models import CheckupRow, CheckupSource
from ripely.core.schemas import RequestModel, ResponseModel, Timestamp
from ripely.recognition.checkup.dates import MIN_YEAR
from ripely.recognition.checkup.measures import PLAUSIBLE_RANGES, Measure
from ripely.recognition.local_date import get_latest_local_date


def _limit_to_range(measure: Measure) -> FieldInfo:
    minimum, maximum = PLAUSIBLE_RANGES[measure]
    field: FieldInfo = Field(ge=minimum, le=maximum, alias=measure.value)
    return field


class CheckupValuesInput(RequestModel):
    """Pressures are in mmHg, HbA1c in percent, and the others in mg/dL."""

    systolic: Annotated[float | None, _limit_to_range(Measure.SYSTOLIC)] = None
    diastolic: Annotated[float | None, _limit_to_range(Measure.DIASTOLIC)] = None
    fasting_glucose: Annotated[float | None, _limit_to_range(Measure.FASTING_GLUCOSE)] = None
    hba1c: Annotated[float | None, _limit_to_range(Measure.HBA1C)] = None
    ldl: Annotated[float | None, _limit_to_range(Measure.LDL)] = None
    hdl: Annotated[float | None, _limit_to_range(Measure.HDL)] = None
    triglycerides: Annotated[float | None, _limit_to_range(Measure.TRIGLYCERIDES)] = None

    @model_validator(mode="after")
    def check_values(self) -> Self:
        if not self.model_dump(exclude_none=True):
            raise ValueError("values must hold at least one number")
        if self.systolic and self.diastolic and self.systolic <= self.diastolic:
            raise ValueError("systolic must be greater than diastolic")
        return self


class CheckupInput(RequestModel):
    """`scanJobId` names the job that read the values. Its file moves to a new checkup."""

    date: dt.date = Field(ge=dt.date(MIN_YEAR, 1, 1))
    values: CheckupValuesInput
    scan_job_id: UUID | None = None

    @field_validator("date")
    @classmethod
    def refuse_future_date(cls, value: dt.date) -> dt.date:
        if value > get_latest_local_date():
            raise ValueError("date must not be in the future")
        return value


class CheckupValues(ResponseModel):
    """Pressures are in mmHg, HbA1c in percent, and the others in mg/dL."""

    systolic: float | None = None
    diastolic: float | None = None
    fasting_glucose: float | None = None
    hba1c: float | None = None
    ldl: float | None = None
    hdl: float | None = None
    triglycerides: float | None = None


class Checkup(ResponseModel):
    id: UUID
    date: dt.date
    values: CheckupValues
    source: CheckupSource
    source_file_ref: UUID | None
    created_at: Timestamp

    @classmethod
    def from_row(cls, row: CheckupRow) -> Self:
        return cls(
            id=row.id,
            date=row.date,
            values=CheckupValues.model_validate(row),
            source=row.source,
            source_file_ref=row.file_id,
            created_at=row.created_at,
        )
