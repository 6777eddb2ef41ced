"""What a user can do with their scan jobs."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlmodel import Session, col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from ripely.accounts.locks import lock_user, lock_user_if_exists
from ripely.accounts.models import User
from ripely.core.errors import ApiError, ErrorCode
from ripely.recognition.dispatch import ScanKind
from ripely.scans import lifecycle
from ripely.scans.media import claim_file
from ripely.scans.models import ScanJobRow, ScanState
from ripely.scans.schemas import ScanJobInput
from ripely.subscriptions.entitlements import Allowance, admit_job, require_premium

MAX_LISTED_JOB_COUNT = 50


def create_job(session: Session, *, user: User, job_input: ScanJobInput) -> ScanJobRow:
    """Start a job. A file's job takes the file's ID, by which a repeated request finds it."""
    lock_user(session, user.id)
    if job_input.file_ref is not None:
        repeated_job = session.exec(
            _select_jobs(user.id).where(
                ScanJobRow.id == job_input.file_ref, ScanJobRow.kind == job_input.kind
            )
        ).first()
        if repeated_job is not None:
            return repeated_job
        claim_file(session, user_id=user.id, file_id=job_input.file_ref)
    _check_entitlement(session, user_id=user.id, kind=job_input.kind)
    job = ScanJobRow(
        id=job_input.file_ref or uuid4(),
        user_id=user.id,
        kind=job_input.kind,
        language=job_input.language or user.language,
        file_id=job_input.file_ref,
        transcript=job_input.transcript,
    )
    lifecycle.start_job(session, job)
    session.add(job)
    return job


def get_job(session: Session, *, user_id: UUID, job_id: UUID) -> ScanJobRow:
    job = session.exec(_select_jobs(user_id).where(ScanJobRow.id == job_id)).first()
    if job is None:
        raise _create_not_found_error(job_id)
    _recover_overdue_jobs(session, [job])
    return job


def list_jobs(session: Session, *, user_id: UUID) -> Sequence[ScanJobRow]:
    """Return the jobs that the user has not dismissed, newest first."""
    jobs = session.exec(
        _select_jobs(user_id)
        .order_by(col(ScanJobRow.created_at).desc())
        .limit(MAX_LISTED_JOB_COUNT)
    ).all()
    _recover_overdue_jobs(session, jobs)
    return jobs


def retry_job(session: Session, *, user_id: UUID, job_id: UUID) -> ScanJobRow:
    """Start a failed job again. A job in another state is returned unchanged."""
    job = lock_job(session, user_id=user_id, job_id=job_id)
    if job is None:
        raise _create_not_found_error(job_id)
    if job.state is ScanState.FAILED:
        _check_entitlement(session, user_id=user_id, kind=job.kind)
        lifecycle.start_job(session, job)
    return job


def dismiss_job(session: Session, *, user_id: UUID, job_id: UUID) -> None:
    job = lock_job(session, user_id=user_id, job_id=job_id)
    if job is None:
        raise _create_not_found_error(job_id)
    lifecycle.delete_job(session, job)


def take_checkup_file(session: Session, *, user_id: UUID, job_id: UUID) -> UUID | None:
    """Delete a checkup job and return its file, which the caller must release in the end."""
    job = lock_job(session, user_id=user_id, job_id=job_id)
    if job is None or job.kind is not ScanKind.CHECKUP:
        return None
    session.delete(job)
    return job.file_id


def lock_job(session: Session, *, user_id: UUID, job_id: UUID) -> ScanJobRow | None:
    """Lock the user, whose allowance the job may change, and then the job."""
    lock_user_if_exists(session, user_id)
    return session.exec(
        _select_jobs(user_id)
        .where(ScanJobRow.id == job_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    ).first()


def _select_jobs(user_id: UUID) -> SelectOfScalar[ScanJobRow]:
    return select(ScanJobRow).where(ScanJobRow.user_id == user_id)


def _recover_overdue_jobs(session: Session, jobs: Sequence[ScanJobRow]) -> None:
    """Polling recovers a job too, so that it ends even when no worker or scheduler runs."""
    for job in filter(lifecycle.is_overdue, jobs):
        if lock_job(session, user_id=job.user_id, job_id=job.id) and lifecycle.is_overdue(job):
            lifecycle.recover_job(session, job)


def _check_entitlement(session: Session, *, user_id: UUID, kind: ScanKind) -> None:
    if kind not in lifecycle.METERED_KINDS:
        require_premium(session, user_id=user_id)
        return
    pending_count = select(func.count()).where(
        ScanJobRow.user_id == user_id,
        ScanJobRow.state == ScanState.PROCESSING,
        col(ScanJobRow.kind).in_(lifecycle.METERED_KINDS),
    )
    admit_job(
        session,
        user_id=user_id,
        allowance=Allowance.SCANS,
        count_pending_jobs=lambda: session.exec(pending_count).one(),
    )


def _create_not_found_error(job_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"No scan job has the ID {job_id}.")
