from sqlmodel import col, delete

from app.clock import get_current_time
from app.context import AppContext
from app.rate_limits.models import RateCounter


async def delete_expired_counters(context: AppContext) -> None:
    async with context.database.begin() as db:
        await db.exec(delete(RateCounter).where(col(RateCounter.expires_at) <= get_current_time()))
