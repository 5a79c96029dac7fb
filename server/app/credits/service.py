"""The only module that changes a balance or writes the ledger.

Every function takes a user whose row the transaction `db` has locked. At each commit:

    sum(ledger.delta) = free_credits + pro_credits + credits reserved by pending questions
"""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.models import Plan, User
from app.clock import get_current_time
from app.credits.models import LedgerEntry, LedgerReason
from app.errors import ApiError, ErrorCode

SIGNUP_CREDITS = 5


@dataclass(frozen=True)
class Reservation:
    pro_credits: int
    free_credits: int
    pro_grant_id: UUID | None


def add_ledger_entry(
    db: AsyncSession, user: User, reason: LedgerReason, delta: int, question_id: UUID | None = None
) -> None:
    if delta != 0:
        db.add(LedgerEntry(user_id=user.id, delta=delta, reason=reason, question_id=question_id))


def has_pro_period_ended(user: User) -> bool:
    """Tell whether the user still holds the Pro grant of a period that is over."""
    return (
        user.plan is Plan.PRO
        and user.pro_period_end is not None
        and user.pro_period_end <= get_current_time()
    )


def grant_signup_credits(db: AsyncSession, user: User) -> None:
    user.free_credits += SIGNUP_CREDITS
    add_ledger_entry(db, user, LedgerReason.SIGNUP, SIGNUP_CREDITS)


def grant_pro_credits(
    db: AsyncSession, user: User, credit_count: int, period_end: datetime
) -> None:
    """Start a Pro period. What is left of the previous one expires."""
    expire_pro_credits(db, user)
    user.plan = Plan.PRO
    user.pro_credits = credit_count
    user.pro_grant_id = uuid4()
    user.pro_period_end = period_end
    add_ledger_entry(db, user, LedgerReason.PRO_GRANT, credit_count)


def expire_pro_credits(db: AsyncSession, user: User) -> None:
    """End the Pro period. `pro_period_end` stays, so that the app can look for a renewal."""
    add_ledger_entry(db, user, LedgerReason.PRO_EXPIRE, -user.pro_credits)
    user.plan = Plan.FREE
    user.pro_credits = 0
    user.pro_grant_id = None


def reserve_credits(user: User, cost: int) -> Reservation:
    """Subtract `cost` from the balances, Pro credits first."""
    if user.balance < cost:
        raise ApiError(ErrorCode.INSUFFICIENT_CREDITS)
    pro_credits = min(user.pro_credits, cost)
    reservation = Reservation(pro_credits, cost - pro_credits, user.pro_grant_id)
    user.pro_credits -= reservation.pro_credits
    user.free_credits -= reservation.free_credits
    return reservation


def commit_reservation(
    db: AsyncSession, user: User, reservation: Reservation, question_id: UUID
) -> None:
    cost = reservation.pro_credits + reservation.free_credits
    add_ledger_entry(db, user, LedgerReason.QUESTION, -cost, question_id)


def release_reservation(db: AsyncSession, user: User, reservation: Reservation) -> None:
    """Return the reserved credits. Pro credits whose period is over expire instead."""
    user.free_credits += reservation.free_credits
    if reservation.pro_grant_id == user.pro_grant_id and not has_pro_period_ended(user):
        user.pro_credits += reservation.pro_credits
    else:
        add_ledger_entry(db, user, LedgerReason.PRO_EXPIRE, -reservation.pro_credits)
