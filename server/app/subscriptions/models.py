from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.models import create_enum_type


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"
    REVOKED = "revoked"


class Subscription(SQLModel, table=True):
    __tablename__ = "subscription"

    user_id: UUID = Field(primary_key=True, foreign_key="app_user.id", ondelete="CASCADE")
    product_id: str
    original_transaction_id: str = Field(unique=True)
    status: SubscriptionStatus = Field(sa_type=create_enum_type(SubscriptionStatus))
    period_start: datetime
    period_end: datetime


class SubscriptionPeriod(SQLModel, table=True):
    """One paid period. It names no user and outlives the account, so a payment grants once."""

    __tablename__ = "subscription_period"

    transaction_hash: str = Field(primary_key=True)
    period_start: datetime = Field(primary_key=True)
    period_end: datetime
    # The credits that the next account may claim. Null while an account holds the period.
    remaining_credits: int | None
    revoked: bool = False
