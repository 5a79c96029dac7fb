from datetime import datetime
from typing import Self
from uuid import UUID

from app.accounts.models import Plan, User
from app.schemas import ApiModel
from app.settings import Settings


class AccountResponse(ApiModel):
    id: UUID
    email: str | None
    created_at: datetime
    plan: Plan
    free_credits: int
    pro_credits: int
    balance: int
    pro_period_end: datetime | None
    pro_allowance: int

    @classmethod
    def from_user(cls, user: User, settings: Settings) -> Self:
        return cls(
            id=user.id,
            email=user.email,
            created_at=user.created_at,
            plan=user.plan,
            free_credits=user.free_credits,
            pro_credits=user.pro_credits,
            balance=user.balance,
            pro_period_end=user.pro_period_end,
            pro_allowance=settings.pro_monthly_allowance,
        )
