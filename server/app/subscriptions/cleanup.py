from sqlmodel import col, delete

from app.clock import get_current_time
from app.context import AppContext
from app.subscriptions.models import SubscriptionPeriod
from app.subscriptions.service import MAX_CLOCK_SKEW


async def delete_ended_periods(context: AppContext) -> None:
    # The margin keeps a row for as long as any machine may consider its period current.
    cutoff = get_current_time() - MAX_CLOCK_SKEW
    async with context.database.begin() as db:
        await db.exec(delete(SubscriptionPeriod).where(col(SubscriptionPeriod.period_end) < cutoff))
