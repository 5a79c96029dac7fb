"""Sign-up and login with an email and a password."""

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.locking import try_lock_user
from app.accounts.service import create_user
from app.auth.models import PasswordCredential
from app.auth.passwords import hash_password, verify_password
from app.auth.sessions import Login, start_session
from app.context import AppContext
from app.database import lock_key
from app.errors import ApiError, ErrorCode
from app.rate_limits.service import check_limit, count_hit


async def find_credential(db: AsyncSession, email: str) -> PasswordCredential | None:
    statement = select(PasswordCredential).where(PasswordCredential.email == email)
    return (await db.exec(statement)).first()


async def sign_up(context: AppContext, email: str, password: str, address: str) -> Login:
    async with context.database.begin() as db:
        await count_hit(db, context.rate_limits.signups, address=address)
    password_hash = await hash_password(password)

    async with context.database.begin() as db:
        await lock_key(db, f"email:{email}")
        if await find_credential(db, email):
            raise ApiError(ErrorCode.EMAIL_TAKEN)
        user = await create_user(db, email)
        db.add(PasswordCredential(user_id=user.id, email=email, password_hash=password_hash))
        return await start_session(db, user)


async def log_in(context: AppContext, email: str, password: str, address: str) -> Login:
    limit = context.rate_limits.failed_logins
    async with context.database.read() as db:
        await check_limit(db, limit, subject=email, address=address)
        credential = await find_credential(db, email)
    is_correct = await verify_password(password, credential.password_hash if credential else None)

    async with context.database.begin() as db:
        if credential and is_correct:
            # Hashing takes time, in which other guesses, a reset or a deletion may have committed.
            await check_limit(db, limit, subject=email, address=address)
            user = await try_lock_user(db, credential.user_id)
            current = await find_credential(db, email)
            if user and current and current.password_hash == credential.password_hash:
                return await start_session(db, user)
        await count_hit(db, limit, subject=email, address=address)
    raise ApiError(ErrorCode.INVALID_CREDENTIALS)
