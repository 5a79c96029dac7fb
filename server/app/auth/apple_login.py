"""Apple accounts, keyed by the token's `sub` and never linked by email."""

import asyncio

from sqlmodel import select

from app.accounts.locking import try_lock_user
from app.accounts.service import create_user
from app.auth.apple import AppleGateway
from app.auth.models import AppleCredential
from app.auth.schemas import AppleLoginRequest
from app.auth.sessions import Login, start_session
from app.context import AppContext
from app.database import lock_key
from app.errors import ApiError, ErrorCode
from app.logs import log_and_suppress
from app.rate_limits.service import count_hit

APPLE_TIMEOUT_SECONDS = 5


async def fetch_refresh_token(apple: AppleGateway, authorization_code: str) -> str | None:
    """Return None on failure: the token is needed only to revoke it at account deletion."""
    with log_and_suppress("apple_exchange_failed"):
        async with asyncio.timeout(APPLE_TIMEOUT_SECONDS):
            return await apple.exchange_code(authorization_code)
    return None


async def revoke_refresh_token(apple: AppleGateway, refresh_token: str) -> None:
    with log_and_suppress("apple_revocation_failed"):
        async with asyncio.timeout(APPLE_TIMEOUT_SECONDS):
            await apple.revoke_token(refresh_token)


async def log_in_with_apple(context: AppContext, request: AppleLoginRequest, address: str) -> Login:
    if context.apple is None:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The APPLE_* settings are not set.")
    identity = await context.apple.verify_identity_token(request.identity_token, request.nonce)
    refresh_token = await fetch_refresh_token(context.apple, request.authorization_code)

    async with context.database.begin() as db:
        await lock_key(db, f"apple:{identity.subject}")
        statement = select(AppleCredential).where(AppleCredential.subject == identity.subject)
        credential = (await db.exec(statement)).first()
        user = await try_lock_user(db, credential.user_id) if credential else None
        if credential is None or user is None:
            await count_hit(db, context.rate_limits.signups, address=address)
            user = await create_user(db, identity.email)
            credential = AppleCredential(user_id=user.id, subject=identity.subject)
            db.add(credential)
        credential.refresh_token = refresh_token or credential.refresh_token
        return await start_session(db, user)
