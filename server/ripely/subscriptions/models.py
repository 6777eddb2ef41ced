from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from ripely.core.tables import Table, create_enum_type


class Tier(StrEnum):
    FREE = auto()
    PREMIUM = auto()
    FAMILY = auto()


class Subscription(Table, table=True):
    """A verified purchase or an operator's grant. Its key ties a purchase to one account."""

    __tablename__ = "subscriptions"
    __table_args__ = (CheckConstraint("tier IN ('premium', 'family')", name="paid_tier"),)

    purchase_id: str = Field(primary_key=True)
    tier: Tier = Field(primary_key=True, sa_type=create_enum_type(Tier))
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class Usage(Table, table=True):
    """Successful AI runs in one calendar month (UTC), named as YYYY-MM."""

    __tablename__ = "usage"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    month: str = Field(primary_key=True)
    ai_scans: int = 0
    ai_recipes: int = 0
