from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.locking import lock_user
from app.accounts.models import User
from app.credits.service import grant_signup_credits, has_pro_period_ended
from app.database import Database
from app.errors import ApiError, ErrorCode
from app.subscriptions.service import expire_ended_subscription


async def create_user(db: AsyncSession, email: str | None) -> User:
    user = User(email=email)
    db.add(user)
    await db.flush()
    grant_signup_credits(db, user)
    return user


async def refresh_user(database: Database, user_id: UUID) -> User:
    """Read the user, after expiring the Pro period if it has ended."""
    async with database.read() as db:
        user = await db.get(User, user_id)
    if user is None or user.deleted:
        raise ApiError(ErrorCode.INVALID_SESSION)
    if has_pro_period_ended(user):
        async with database.begin() as db:
            user = await lock_user(db, user_id)
            await expire_ended_subscription(db, user)
    return user
