"""A user's checkups. Every query is scoped to one user, also in a family."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, func, select

from ripely.accounts.locks import lock_user
from ripely.checkups.models import CheckupRow, CheckupSource
from ripely.checkups.schemas import CheckupInput, CheckupValues
from ripely.core.errors import ApiError, ErrorCode
from ripely.recognition.documents import ContentType
from ripely.scans.media import release_file
from ripely.scans.models import MediaFile
from ripely.scans.service import take_checkup_file
from ripely.subscriptions.entitlements import require_premium

MAX_CHECKUP_COUNT = 2000

IS_OWN = col(CheckupRow.user_id) == bindparam("user_id")
SELECT_CHECKUPS = (
    select(CheckupRow)
    .where(IS_OWN)
    .order_by(col(CheckupRow.date).desc(), col(CheckupRow.created_at).desc())
)
SELECT_LATEST_CHECKUPS = SELECT_CHECKUPS.where(
    CheckupRow.date == select(func.max(CheckupRow.date)).where(IS_OWN).scalar_subquery()
)


def list_checkups(session: Session, *, user_id: UUID) -> Sequence[CheckupRow]:
    """Return the user's checkups, latest visit first."""
    return session.exec(SELECT_CHECKUPS, params={"user_id": user_id}).all()


def get_latest_values(session: Session, *, user_id: UUID) -> CheckupValues | None:
    """Return the values of the latest visit, whose reports may be several records of one date."""
    rows = session.exec(SELECT_LATEST_CHECKUPS, params={"user_id": user_id}).all()
    values = {}
    for row in reversed(rows):
        values.update(row.model_dump(include=set(CheckupValues.model_fields), exclude_none=True))
    return CheckupValues.model_validate(values) if rows else None


def put_checkup(
    session: Session, *, user_id: UUID, checkup_id: UUID, checkup: CheckupInput
) -> CheckupRow:
    """Create the checkup, or replace its date and values."""
    lock_user(session, user_id)
    require_premium(session, user_id=user_id)
    row = session.get(CheckupRow, (user_id, checkup_id))
    if row is None:
        _check_capacity(session, user_id)
        row = CheckupRow(user_id=user_id, id=checkup_id, date=checkup.date)
        if checkup.scan_job_id is not None:
            _attach_file(session, row, checkup.scan_job_id)
    row.sqlmodel_update({"date": checkup.date, **checkup.values.model_dump()})
    session.add(row)
    return row


def delete_checkup(session: Session, *, user_id: UUID, checkup_id: UUID) -> None:
    lock_user(session, user_id)
    row = session.get(CheckupRow, (user_id, checkup_id))
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No checkup has the ID {checkup_id}.")
    release_file(session, row.file_id)
    session.delete(row)


def _check_capacity(session: Session, user_id: UUID) -> None:
    checkup_count = session.exec(select(func.count()).where(CheckupRow.user_id == user_id)).one()
    if checkup_count >= MAX_CHECKUP_COUNT:
        raise ApiError(ErrorCode.CONTAINER_FULL, f"The limit is {MAX_CHECKUP_COUNT} checkups.")


def _attach_file(session: Session, row: CheckupRow, job_id: UUID) -> None:
    """Move the job's file to `row`. If the job is gone, the reviewed values are saved anyway."""
    row.file_id = take_checkup_file(session, user_id=row.user_id, job_id=job_id)
    if row.file_id is not None:
        is_pdf = session.get_one(MediaFile, row.file_id).content_type is ContentType.PDF
        row.source = CheckupSource.PDF if is_pdf else CheckupSource.PHOTO
