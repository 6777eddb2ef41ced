"""The state changes of a job. Callers hold the job's row lock.

Celery may lose a task or deliver it twice, so the database alone decides what runs and what counts.
"""

from datetime import timedelta

from sqlmodel import Session

from ripely.core.clock import get_current_time
from ripely.core.errors import ErrorCode
from ripely.core.tasks import enqueue_task
from ripely.recognition.checkup.measures import CheckupReading
from ripely.recognition.dispatch import ScanKind
from ripely.recognition.drafts import RecognitionResult
from ripely.scans.media import release_file
from ripely.scans.models import ScanJobRow, ScanState
from ripely.subscriptions.entitlements import Allowance, record_usage

RECOGNIZE_FILE_TASK = "scans.recognize_file"
# This name routes to the default queue, so a transcript never waits behind photos.
PARSE_TRANSCRIPT_TASK = "voice.parse_transcript"

METERED_KINDS = (ScanKind.RECEIPT, ScanKind.FRIDGE)
MAX_RUN_COUNT = 2
RUN_TIMEOUT = timedelta(seconds=120)
QUEUE_LEASE = timedelta(seconds=15)
RUN_LEASE = RUN_TIMEOUT + timedelta(seconds=15)
FILE_JOB_TIMEOUT = timedelta(minutes=5)
VOICE_JOB_TIMEOUT = timedelta(seconds=40)


def start_job(session: Session, job: ScanJobRow) -> None:
    timeout = VOICE_JOB_TIMEOUT if job.kind is ScanKind.VOICE else FILE_JOB_TIMEOUT
    job.state = ScanState.PROCESSING
    job.error = None
    job.run_count = 0
    job.deadline = get_current_time() + timeout
    _enqueue_job(session, job)


def begin_run(job: ScanJobRow) -> bool:
    """Take the job for this worker. Return False if it has ended or another worker has it."""
    if job.state is not ScanState.PROCESSING or job.is_running:
        return False
    job.is_running = True
    job.run_count += 1
    _extend_lease(job, RUN_LEASE)
    return True


def complete_job(
    session: Session, job: ScanJobRow, result: RecognitionResult | CheckupReading
) -> None:
    job.state = ScanState.READY
    job.result = result.model_dump(mode="json")
    job.transcript = None
    if isinstance(result, RecognitionResult):
        release_file(session, job.file_id)
        job.file_id = None
        if job.kind in METERED_KINDS and result.draft_items:
            record_usage(session, user_id=job.user_id, allowance=Allowance.SCANS)


def fail_job(job: ScanJobRow, error: ErrorCode) -> None:
    job.state = ScanState.FAILED
    job.error = error


def is_overdue(job: ScanJobRow) -> bool:
    return job.state is ScanState.PROCESSING and job.lease_expires_at <= get_current_time()


def recover_job(session: Session, job: ScanJobRow) -> None:
    """Send an overdue job to the workers again, or fail it if it has no time or run left."""
    if job.deadline <= get_current_time() or job.run_count >= MAX_RUN_COUNT:
        fail_job(job, ErrorCode.RECOGNITION_FAILED)
    else:
        _enqueue_job(session, job)


def delete_job(session: Session, job: ScanJobRow) -> None:
    release_file(session, job.file_id)
    session.delete(job)


def _enqueue_job(session: Session, job: ScanJobRow) -> None:
    job.is_running = False
    _extend_lease(job, QUEUE_LEASE)
    task = PARSE_TRANSCRIPT_TASK if job.kind is ScanKind.VOICE else RECOGNIZE_FILE_TASK
    enqueue_task(session, task, str(job.user_id), str(job.id))


def _extend_lease(job: ScanJobRow, duration: timedelta) -> None:
    job.lease_expires_at = min(get_current_time() + duration, job.deadline)
