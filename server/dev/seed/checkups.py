"""Yearly checkups with made-up values. The owner's latest blood pressure is raised."""

from datetime import timedelta
from uuid import uuid4

from sqlmodel import Session

from dev.seed.users import SeedUsers
from ripely.checkups.models import CheckupRow, CheckupSource
from ripely.core.clock import get_current_time

COLUMNS = ("systolic", "diastolic", "fasting_glucose", "hba1c", "ldl", "hdl", "triglycerides")
# Days ago, source, and a value for each of COLUMNS.
History = list[tuple[int, CheckupSource, tuple[float | None, ...]]]

OWNER_HISTORY: History = [
    (59, CheckupSource.PDF, (138, 88, 96, 5.4, 128, 58, 142)),
    (433, CheckupSource.PHOTO, (142, 90, 98, None, 134, 55, 156)),
    (790, CheckupSource.PHOTO, (133, 84, 93, 5.3, 121, 59, 128)),
    (1160, CheckupSource.MANUAL, (126, 80, 91, 5.2, 115, 61, 110)),
]
PREMIUM_HISTORY: History = [
    (120, CheckupSource.PHOTO, (116, 72, 108, 5.9, 104, 66, 92)),
    (485, CheckupSource.PHOTO, (114, 70, 101, 5.7, 109, 64, 98)),
]


def seed_checkups(session: Session, users: SeedUsers) -> None:
    today = get_current_time().date()
    for user, history in [(users.owner, OWNER_HISTORY), (users.premium, PREMIUM_HISTORY)]:
        for days_ago, source, values in history:
            date = today - timedelta(days=days_ago)
            row = CheckupRow(user_id=user.id, id=uuid4(), date=date, source=source)
            session.add(row.sqlmodel_update(dict(zip(COLUMNS, values, strict=True))))
