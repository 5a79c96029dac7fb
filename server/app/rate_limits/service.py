"""Fixed-window rate limits. The counters are rows, so they hold across workers."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import text
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_current_time
from app.errors import ApiError, ErrorCode
from app.hashing import hash_text
from app.rate_limits.models import RateCounter

# As text, because SQLAlchemy compiles its ON CONFLICT construct again for every execution.
COUNT_HIT = text("""
    INSERT INTO rate_counter AS c (subject_hash, action, address_hash, hit_count, expires_at)
    VALUES (:subject_hash, :action, :address_hash, 1, :window_end)
    ON CONFLICT (subject_hash, action, address_hash) DO UPDATE SET
        hit_count = CASE WHEN c.expires_at > :now THEN c.hit_count + 1 ELSE 1 END,
        expires_at = CASE WHEN c.expires_at > :now THEN c.expires_at ELSE :window_end END
    RETURNING hit_count, expires_at
""")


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
    parameters = {**key, "now": now, "window_end": now + limit.window}
    connection = await db.connection()
    hit_count, expires_at = (await connection.execute(COUNT_HIT, parameters)).one()
    if hit_count > limit.max_count:
        raise create_rate_limit_error(expires_at)


async def check_limit(db: AsyncSession, limit: RateLimit, *, subject: str, address: str) -> None:
    """Raise if the limit is already reached, without counting a hit."""
    counter = await db.get(RateCounter, create_counter_key(limit, subject, address))
    if counter and counter.hit_count >= limit.max_count and counter.expires_at > get_current_time():
        raise create_rate_limit_error(counter.expires_at)


async def delete_counters(db: AsyncSession, subject: str) -> None:
    await db.exec(delete(RateCounter).where(col(RateCounter.subject_hash) == hash_text(subject)))
