"""Fixed-window rate limits. The counters are rows, so they hold across workers."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_current_time
from app.errors import ApiError, ErrorCode
from app.hashing import hash_text
from app.rate_limits.models import RateCounter


@dataclass(frozen=True)
class RateLimit:
    action: str
    max_count: int
    window: timedelta


@dataclass(frozen=True)
class RateLimits:
    model_calls: RateLimit = RateLimit("model_call", 30, timedelta(minutes=10))
    photo_uploads: RateLimit = RateLimit("photo_upload", 30, timedelta(minutes=10))
    signups: RateLimit = RateLimit("signup", 20, timedelta(hours=1))
    failed_logins: RateLimit = RateLimit("failed_login", 10, timedelta(minutes=15))
    reset_codes: RateLimit = RateLimit("reset_code", 3, timedelta(hours=1))


def create_counter_key(limit: RateLimit, subject: str, address: str) -> dict[str, str]:
    return {
        "subject_hash": hash_text(subject),
        "action": limit.action,
        "address_hash": hash_text(address),
    }


def create_rate_limit_error(expires_at: datetime) -> ApiError:
    seconds = math.ceil((expires_at - get_current_time()).total_seconds())
    return ApiError(ErrorCode.RATE_LIMITED, headers={"Retry-After": str(max(seconds, 1))})


async def count_hit(
    db: AsyncSession, limit: RateLimit, *, subject: str = "", address: str = ""
) -> None:
    """Count one hit for `subject` (a user id or an email) at `address`; raise past the limit.

    The hit is part of the transaction `db`, so a request that rolls back does not count.
    """
    now = get_current_time()
    key = create_counter_key(limit, subject, address)
    is_open = col(RateCounter.expires_at) > now
    statement = (
        insert(RateCounter)
        .values(**key, hit_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=list(key),
            set_={
                "hit_count": case((is_open, col(RateCounter.hit_count) + 1), else_=1),
                "expires_at": case((is_open, RateCounter.expires_at), else_=now + limit.window),
            },
        )
        .returning(col(RateCounter.hit_count), col(RateCounter.expires_at))
    )
    hit_count, expires_at = (await db.exec(statement)).one()
    if hit_count > limit.max_count:
        raise create_rate_limit_error(expires_at)


async def check_limit(db: AsyncSession, limit: RateLimit, *, subject: str, address: str) -> None:
    """Raise if the limit is already reached, without counting a hit."""
    counter = await db.get(RateCounter, create_counter_key(limit, subject, address))
    if counter and counter.hit_count >= limit.max_count and counter.expires_at > get_current_time():
        raise create_rate_limit_error(counter.expires_at)


async def delete_counters(db: AsyncSession, subject: str) -> None:
    await db.exec(delete(RateCounter).where(col(RateCounter.subject_hash) == hash_text(subject)))
