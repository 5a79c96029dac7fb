"""Account deletion: close the account in one transaction, then purge its files and rows."""

from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.locking import lock_user
from app.accounts.models import User
from app.auth.apple_login import revoke_refresh_token
from app.auth.models import AppleCredential, PasswordCredential, PasswordReset, UserSession
from app.context import AppContext
from app.logs import log_and_suppress
from app.photos.models import Photo
from app.questions.settlement import fail_pending_questions
from app.rate_limits.service import delete_counters
from app.subscriptions.service import detach_subscription


async def close_account(db: AsyncSession, user: User) -> None:
    """End every way to sign in, so that the same person can sign up again at once."""
    await fail_pending_questions(db, user)
    await detach_subscription(db, user)
    for table in (UserSession, PasswordReset, PasswordCredential, AppleCredential):
        await db.exec(delete(table).where(col(table.user_id) == user.id))
    await delete_counters(db, str(user.id))
    if user.email:
        await delete_counters(db, user.email)
    user.email = None
    user.deleted = True


async def purge_account(context: AppContext, user_id: UUID) -> None:
    async with context.database.begin() as db:
        photo_ids = await db.exec(select(Photo.id).where(Photo.user_id == user_id))
        await context.photo_storage.delete_files(photo_ids.all())
        # Foreign keys cascade to the questions, photos and ledger entries.
        await db.exec(delete(User).where(col(User.id) == user_id))


async def delete_account(context: AppContext, user_id: UUID) -> None:
    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        apple_credential = await db.get(AppleCredential, user_id)
        refresh_token = apple_credential.refresh_token if apple_credential else None
        await close_account(db, user)
    try:
        await purge_account(context, user_id)
    finally:
        if context.apple and refresh_token:
            await revoke_refresh_token(context.apple, refresh_token)


async def finish_interrupted_deletions(context: AppContext) -> None:
    async with context.database.read() as db:
        user_ids = (await db.exec(select(User.id).where(col(User.deleted)))).all()
    for user_id in user_ids:
        with log_and_suppress("purge_failed"):
            await purge_account(context, user_id)
