from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import col, select

from ripely.core.clock import get_current_time
from ripely.core.errors import ErrorCode
from ripely.core.resources import Resources, open_transaction
from ripely.core.tasks import TaskDefinition
from ripely.recognition.checkup.measures import CheckupReading
from ripely.recognition.dispatch import recognize_content
from ripely.recognition.drafts import RecognitionResult
from ripely.recognition.errors import UnreadableFileError
from ripely.recognition.model_server import create_model_server
from ripely.scans import lifecycle, media
from ripely.scans.models import MediaFile, ScanJobRow, ScanState
from ripely.scans.service import lock_job

JOB_LIFETIME = timedelta(days=7)
BATCH_SIZE = 1000

logger = structlog.get_logger()


def run_job(resources: Resources, user_id: str, job_id: str) -> None:
    with open_transaction(resources) as session:
        job = lock_job(session, user_id=UUID(user_id), job_id=UUID(job_id))
        if job is None or not lifecycle.begin_run(job):
            return
        file = session.get(MediaFile, job.file_id) if job.file_id else None

    outcome = _recognize_input(resources, job, file)

    with open_transaction(resources) as session:
        job = lock_job(session, user_id=job.user_id, job_id=job.id)
        # Meanwhile the job may have been dismissed, failed by its deadline or run elsewhere.
        if job is None or job.state is not ScanState.PROCESSING:
            return
        if isinstance(outcome, ErrorCode):
            lifecycle.fail_job(job, outcome)
        else:
            lifecycle.complete_job(session, job, outcome)


def _recognize_input(
    resources: Resources, job: ScanJobRow, file: MediaFile | None
) -> RecognitionResult | CheckupReading | ErrorCode:
    settings = resources.settings
    model_server = create_model_server(settings.model_server_url, settings.model_server_model)
    try:
        content = resources.storage.read_file(file.key) if file else (job.transcript or "").encode()
        return recognize_content(job.kind, content, job.language, model_server)
    except UnreadableFileError as error:
        return ErrorCode(error.code)
    except Exception:
        logger.exception("recognition_failed", kind=job.kind, job_id=str(job.id))
        return ErrorCode.RECOGNITION_FAILED


def recover_overdue_jobs(resources: Resources) -> None:
    with open_transaction(resources) as session:
        for job in session.exec(
            select(ScanJobRow)
            .where(ScanJobRow.state == ScanState.PROCESSING)
            .where(ScanJobRow.lease_expires_at <= get_current_time())
            .with_for_update(skip_locked=True)
            .limit(BATCH_SIZE)
        ).all():
            lifecycle.recover_job(session, job)


def delete_old_jobs(resources: Resources) -> None:
    with open_transaction(resources) as session:
        for job in session.exec(
            select(ScanJobRow)
            .where(col(ScanJobRow.created_at) <= get_current_time() - JOB_LIFETIME)
            .with_for_update(skip_locked=True)
            .limit(BATCH_SIZE)
        ).all():
            lifecycle.delete_job(session, job)


TASKS = [
    TaskDefinition(
        lifecycle.RECOGNIZE_FILE_TASK, run_job, timeout_seconds=lifecycle.RUN_TIMEOUT.seconds
    ),
    TaskDefinition(lifecycle.PARSE_TRANSCRIPT_TASK, run_job),
    TaskDefinition("scan_jobs.recover_overdue", recover_overdue_jobs, interval_seconds=15),
    TaskDefinition("scan_jobs.delete_old", delete_old_jobs, interval_seconds=300),
    TaskDefinition(
        media.DELETE_EXPIRED_FILES_TASK, media.delete_expired_files, interval_seconds=300
    ),
]
