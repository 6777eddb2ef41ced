from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, UploadFile

from ripely.accounts.dependencies import CurrentUser
from ripely.core.dependencies import STORAGE_LIMIT, AppResources, DatabaseSession
from ripely.core.rate_limits import HOUR, RateLimit
from ripely.scans import media, service
from ripely.scans.schemas import ScanJob, ScanJobInput, UploadedMedia

UPLOAD_LIMIT = RateLimit("uploads_per_user", 60, HOUR)
JOB_LIMIT = RateLimit("scan_jobs_per_user", 120, HOUR)

JobId = Annotated[UUID, Path(alias="jobId")]

router = APIRouter(tags=["scans"])


@router.post("/media", status_code=201, dependencies=[STORAGE_LIMIT])
def upload_media(
    file: UploadFile, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> UploadedMedia:
    resources.rate_limiter.enforce(UPLOAD_LIMIT, user.id)
    content = file.file.read()
    file_id = media.store_file(session, resources.storage, user_id=user.id, content=content)
    return UploadedMedia(file_ref=file_id)


@router.post("/scan-jobs", status_code=201)
def create_scan_job(
    job_input: ScanJobInput, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> ScanJob:
    resources.rate_limiter.enforce(JOB_LIMIT, user.id)
    return ScanJob.from_row(service.create_job(session, user=user, job_input=job_input))


@router.get("/scan-jobs")
def list_scan_jobs(user: CurrentUser, session: DatabaseSession) -> list[ScanJob]:
    return [ScanJob.from_row(job) for job in service.list_jobs(session, user_id=user.id)]


@router.get("/scan-jobs/{jobId}")
def get_scan_job(job_id: JobId, user: CurrentUser, session: DatabaseSession) -> ScanJob:
    return ScanJob.from_row(service.get_job(session, user_id=user.id, job_id=job_id))


@router.post("/scan-jobs/{jobId}/retry")
def retry_scan_job(
    job_id: JobId, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> ScanJob:
    resources.rate_limiter.enforce(JOB_LIMIT, user.id)
    return ScanJob.from_row(service.retry_job(session, user_id=user.id, job_id=job_id))


@router.delete("/scan-jobs/{jobId}", status_code=204)
def dismiss_scan_job(job_id: JobId, user: CurrentUser, session: DatabaseSession) -> None:
    service.dismiss_job(session, user_id=user.id, job_id=job_id)
