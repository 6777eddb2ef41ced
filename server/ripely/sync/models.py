from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Index, text
from sqlmodel import Field

from ripely.core.clock import get_current_time
from ripely.core.tables import Table, create_enum_type


class ContainerKind(StrEnum):
    PANTRY = auto()
    LIST = auto()


class Container(Table, table=True):
    """A pantry or a shopping list, owned by either a user or a family."""

    __tablename__ = "containers"
    __table_args__ = (
        CheckConstraint("(user_id IS NULL) <> (family_id IS NULL)", name="one_owner"),
        Index(
            "uq_containers_default",
            "user_id",
            "kind",
            unique=True,
            postgresql_where=text("name IS NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: ContainerKind = Field(sa_type=create_enum_type(ContainerKind))
    # A pantry and an owner's default list have no name.
    name: str | None = None
    user_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="CASCADE", index=True
    )
    family_id: UUID | None = Field(
        default=None, foreign_key="families.id", ondelete="CASCADE", index=True
    )
    # A list has no code until it is first shared, so a private list cannot be guessed.
    invite_code: str | None = Field(default=None, unique=True)
    revision: int = Field(default=0, sa_type=BigInteger)
    item_count: int = 0
    created_at: datetime = Field(default_factory=get_current_time)

    @property
    def owner_id(self) -> UUID:
        owner_id = self.user_id or self.family_id
        assert owner_id is not None, "ck_containers_one_owner guarantees an owner"
        return owner_id


class ContainerMember(Table, table=True):
    """The only source of access to a container: owners, family members and guests have a row."""

    __tablename__ = "container_members"

    container_id: UUID = Field(foreign_key="containers.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)
    joined_at: datetime = Field(default_factory=get_current_time)


class SyncedRow(Table):
    """The columns that every kind of item has."""

    container_id: UUID = Field(foreign_key="containers.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    revision: int = Field(sa_type=BigInteger)
    added_by: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    updated_at: datetime


class Tombstone(Table, table=True):
    """All that remains of a deleted item. It wins over any edit."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "container_id", "revision"),)

    container_id: UUID = Field(foreign_key="containers.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    revision: int = Field(sa_type=BigInteger)
