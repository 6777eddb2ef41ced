from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from ripely.core.clock import get_current_time
from ripely.core.tables import Table


class Family(Table, table=True):
    __tablename__ = "families"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # No cascade: a family must be ended first, which gives its members their copies.
    owner_id: UUID = Field(foreign_key="users.id", unique=True)
    invite_code: str = Field(unique=True)


class FamilyMember(Table, table=True):
    """A user's one family. The owner is a member too."""

    __tablename__ = "family_members"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    family_id: UUID = Field(foreign_key="families.id", ondelete="CASCADE", index=True)
    joined_at: datetime = Field(default_factory=get_current_time)
