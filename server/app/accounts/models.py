from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from app.models import TimestampedRow, create_enum_type


class Plan(StrEnum):
    FREE = "free"
    PRO = "pro"


class User(TimestampedRow, table=True):
    __tablename__ = "app_user"
    __table_args__ = (
        CheckConstraint("free_credits >= 0", name="free_credits_not_negative"),
        CheckConstraint("pro_credits >= 0", name="pro_credits_not_negative"),
    )

    email: str | None = None
    free_credits: int = 0
    pro_credits: int = 0
    plan: Plan = Field(default=Plan.FREE, sa_type=create_enum_type(Plan))
    # Identifies the grant that pro_credits come from. Null once that grant has expired.
    pro_grant_id: UUID | None = None
    pro_period_end: datetime | None = None
    deleted: bool = False

    @property
    def balance(self) -> int:
        return self.free_credits + self.pro_credits
