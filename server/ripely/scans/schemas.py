from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from ripely.catalog.vocabulary import Language
from ripely.checkups.schemas import CheckupValues
from ripely.core.errors import ErrorCode
from ripely.core.schemas import RequestModel, ResponseModel, Timestamp
from ripely.recognition.dispatch import ScanKind
from ripely.recognition.drafts import DraftItem
from ripely.scans.models import ScanJobRow, ScanState

MAX_TRANSCRIPT_LENGTH = 2000

Transcript = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TRANSCRIPT_LENGTH)
]


class UploadedMedia(ResponseModel):
    file_ref: UUID


class ScanJobInput(RequestModel):
    """A voice job takes `transcript`, and the others `fileRef`."""

    kind: ScanKind
    file_ref: UUID | None = None
    transcript: Transcript | None = None
    language: Language | None = Field(default=None, description="Defaults to the profile's.")

    @model_validator(mode="after")
    def require_input_of_kind(self) -> Self:
        is_voice = self.kind is ScanKind.VOICE
        if is_voice != (self.transcript is not None) or is_voice == (self.file_ref is not None):
            raise ValueError("kind=voice takes only transcript, and the other kinds only fileRef")
        return self


class CheckupDraft(ResponseModel):
    date: date | None
    values: CheckupValues


class ScanJob(ResponseModel):
    """`checkup` is set on a ready checkup job, and the drafts on a ready job of another kind."""

    id: UUID
    kind: ScanKind
    state: ScanState
    error: ErrorCode | None
    created_at: Timestamp
    draft_items: list[DraftItem] = Field(default_factory=list)
    skipped_lines: list[str] = Field(default_factory=list)
    purchase_date: date | None = None
    checkup: CheckupDraft | None = None

    @classmethod
    def from_row(cls, job: ScanJobRow) -> Self:
        has_checkup = job.kind is ScanKind.CHECKUP and job.state is ScanState.READY
        result = {"checkup": job.result} if has_checkup else job.result
        return cls.model_validate(job.model_dump(exclude={"result"}) | result)
