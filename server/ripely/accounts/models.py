from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from ripely.catalog.vocabulary import Language
from ripely.core.clock import get_current_time
from ripely.core.tables import Table, create_enum_type


class IdentityProvider(StrEnum):
    APPLE = auto()
    GOOGLE = auto()


class CodePurpose(StrEnum):
    VERIFY_EMAIL = auto()
    RESET_PASSWORD = auto()


class User(Table, table=True):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("reminder_days IN (1, 3, 7)", name="reminder_days"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    email_verified: bool = False
    password_hash: str | None = None
    display_name: str
    language: Language = Field(sa_type=create_enum_type(Language))
    reminder_days: int = 3
    notifications_on: bool = True
    created_at: datetime = Field(default_factory=get_current_time)


class AuthSession(Table, table=True):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class Identity(Table, table=True):
    """An Apple or Google account, named by the `sub` claim of its tokens."""

    __tablename__ = "identities"

    provider: IdentityProvider = Field(primary_key=True, sa_type=create_enum_type(IdentityProvider))
    subject: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)


class AccountCode(Table, table=True):
    """The latest single-use code that was mailed to a user for one purpose."""

    __tablename__ = "account_codes"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    purpose: CodePurpose = Field(primary_key=True, sa_type=create_enum_type(CodePurpose))
    code_digest: str
    attempt_count: int = 0
    expires_at: datetime
