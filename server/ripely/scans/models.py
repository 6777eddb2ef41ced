from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from ripely.catalog.vocabulary import Language
from ripely.core.clock import get_current_time
from ripely.core.errors import ErrorCode
from ripely.core.storage import build_file_key
from ripely.core.tables import Table, create_enum_type
from ripely.recognition.dispatch import ScanKind
from ripely.recognition.documents import ContentType


class ScanState(StrEnum):
    PROCESSING = auto()
    READY = auto()
    FAILED = auto()


class MediaFile(Table, table=True):
    """An uploaded file. The row outlives the stored object, so no object is orphaned."""

    __tablename__ = "media_files"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    content_type: ContentType = Field(sa_type=create_enum_type(ContentType))
    # Null while a job or a checkup holds the file.
    expires_at: datetime | None = Field(index=True)

    @property
    def key(self) -> str:
        return build_file_key(self.user_id, f"media/{self.id}")


class ScanJobRow(Table, table=True):
    __tablename__ = "scan_jobs"
    __table_args__ = (
        Index(None, "lease_expires_at", postgresql_where=text("state = 'processing'")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    kind: ScanKind = Field(sa_type=create_enum_type(ScanKind))
    language: Language = Field(sa_type=create_enum_type(Language))
    file_id: UUID | None = Field(default=None, foreign_key="media_files.id", unique=True)
    transcript: str | None = None
    state: ScanState = Field(default=ScanState.PROCESSING, sa_type=create_enum_type(ScanState))
    # A CheckupReading for a checkup, and a RecognitionResult for the other kinds.
    result: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)
    error: ErrorCode | None = Field(default=None, sa_type=create_enum_type(ErrorCode))
    is_running: bool = False
    run_count: int = 0
    # A processing job is sent to the workers again when its lease expires, until its deadline.
    lease_expires_at: datetime = Field(default_factory=get_current_time)
    deadline: datetime = Field(default_factory=get_current_time)
    created_at: datetime = Field(default_factory=get_current_time, index=True)
