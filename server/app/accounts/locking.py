"""The user row lock, which every transaction takes before it writes any of that user's rows."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.models import User
from app.errors import ApiError, ErrorCode


async def try_lock_user(db: AsyncSession, user_id: UUID) -> User | None:
    """Lock and return the user, or return None if the account is deleted."""
    user = await db.get(User, user_id, with_for_update=True, populate_existing=True)
    return None if user is None or user.deleted else user


async def lock_user(db: AsyncSession, user_id: UUID) -> User:
    """Lock and return the user of a request, whose session ends if the account is deleted."""
    user = await try_lock_user(db, user_id)
    if user is None:
        raise ApiError(ErrorCode.INVALID_SESSION)
    return user
