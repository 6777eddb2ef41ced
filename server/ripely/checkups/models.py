import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from ripely.core.clock import get_current_time
from ripely.core.tables import Table, create_enum_type


class CheckupSource(StrEnum):
    PHOTO = auto()
    PDF = auto()
    MANUAL = auto()


class CheckupRow(Table, table=True):
    """One visit's values, in mmHg, mg/dL and percent."""

    __tablename__ = "checkups"
    __table_args__ = (
        CheckConstraint(
            "num_nonnulls(systolic, diastolic, fasting_glucose, hba1c, ldl, hdl, triglycerides)"
            " > 0",
            name="has_value",
        ),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    date: dt.date
    systolic: float | None = None
    diastolic: float | None = None
    fasting_glucose: float | None = None
    hba1c: float | None = None
    ldl: float | None = None
    hdl: float | None = None
    triglycerides: float | None = None
    source: CheckupSource = Field(
        default=CheckupSource.MANUAL, sa_type=create_enum_type(CheckupSource)
    )
    file_id: UUID | None = Field(default=None, foreign_key="media_files.id", unique=True)
    created_at: dt.datetime = Field(default_factory=get_current_time)
