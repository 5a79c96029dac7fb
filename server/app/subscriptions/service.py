"""Applies store results to an account. Every function takes a locked user."""

from datetime import timedelta

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.models import User
from app.clock import get_current_time
from app.credits.service import expire_pro_credits, grant_pro_credits, has_pro_period_ended
from app.database import lock_key
from app.errors import ApiError, ErrorCode
from app.hashing import hash_text
from app.subscriptions.models import Subscription, SubscriptionPeriod, SubscriptionStatus
from app.subscriptions.signed_result import StoreResult

MAX_CLOCK_SKEW = timedelta(minutes=5)


async def expire_ended_subscription(db: AsyncSession, user: User) -> None:
    if has_pro_period_ended(user):
        expire_pro_credits(db, user)
        if subscription := await db.get(Subscription, user.id):
            subscription.status = SubscriptionStatus.EXPIRED


async def apply_store_result(
    db: AsyncSession, user: User, result: StoreResult, allowance: int
) -> None:
    await lock_key(db, f"subscription:{result.original_transaction_id}")
    owner_id = await db.scalar(
        select(Subscription.user_id).where(
            Subscription.original_transaction_id == result.original_transaction_id
        )
    )
    if owner_id not in (None, user.id):
        raise ApiError(ErrorCode.SUBSCRIPTION_IN_USE)

    await expire_ended_subscription(db, user)
    if result.status == "revoked":
        await revoke_period(db, user, result)
    elif is_current(result) and not await is_superseded(db, user, result):
        await claim_period(db, user, result, allowance)


def is_current(result: StoreResult) -> bool:
    return result.starts_at - MAX_CLOCK_SKEW <= get_current_time() < result.ends_at


async def is_superseded(db: AsyncSession, user: User, result: StoreResult) -> bool:
    """Tell whether the user, or any account with this transaction, has had a later period."""
    subscription = await db.get(Subscription, user.id)
    if (
        subscription
        and subscription.status is SubscriptionStatus.ACTIVE
        and subscription.period_start > result.starts_at
    ):
        return True
    later_periods = select(SubscriptionPeriod).where(
        SubscriptionPeriod.transaction_hash == hash_text(result.original_transaction_id),
        SubscriptionPeriod.period_start > result.starts_at,
    )
    return await db.scalar(later_periods) is not None


async def get_or_create_period(
    db: AsyncSession, result: StoreResult, credit_count: int
) -> SubscriptionPeriod:
    transaction_hash = hash_text(result.original_transaction_id)
    period = await db.get(SubscriptionPeriod, (transaction_hash, result.starts_at))
    if period is None:
        period = SubscriptionPeriod(
            transaction_hash=transaction_hash,
            period_start=result.starts_at,
            period_end=result.ends_at,
            remaining_credits=credit_count,
        )
        db.add(period)
    return period


async def claim_period(db: AsyncSession, user: User, result: StoreResult, allowance: int) -> None:
    period = await get_or_create_period(db, result, allowance)
    if period.revoked or period.remaining_credits is None:
        return
    grant_pro_credits(db, user, period.remaining_credits, result.ends_at)
    period.remaining_credits = None
    await db.merge(
        Subscription(
            user_id=user.id,
            product_id=result.product_id,
            original_transaction_id=result.original_transaction_id,
            status=SubscriptionStatus.ACTIVE,
            period_start=result.starts_at,
            period_end=result.ends_at,
        )
    )


async def revoke_period(db: AsyncSession, user: User, result: StoreResult) -> None:
    period = await get_or_create_period(db, result, credit_count=0)
    period.revoked = True
    subscription = await db.get(Subscription, user.id)
    if (
        subscription
        and subscription.original_transaction_id == result.original_transaction_id
        and subscription.period_start == result.starts_at
    ):
        subscription.status = SubscriptionStatus.REVOKED
        expire_pro_credits(db, user)


async def detach_subscription(db: AsyncSession, user: User) -> None:
    """Free the subscription for another account, which may claim only the unused credits."""
    subscription = await db.get(Subscription, user.id)
    if subscription is None:
        return
    period_key = (hash_text(subscription.original_transaction_id), subscription.period_start)
    if period := await db.get(SubscriptionPeriod, period_key, with_for_update=True):
        period.remaining_credits = user.pro_credits
    expire_pro_credits(db, user)
    await db.delete(subscription)
