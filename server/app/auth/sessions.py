"""Session tokens: random, and stored only as hashes."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.models import User
from app.auth.models import UserSession
from app.clock import get_current_time
from app.hashing import hash_text
from app.subscriptions.service import expire_ended_subscription

SESSION_LIFETIME = timedelta(days=90)

IS_VALID_SESSION = and_(
    col(UserSession.token_hash) == bindparam("token_hash"),
    col(UserSession.expires_at) > bindparam("now"),
)


@dataclass(frozen=True)
class Login:
    user: User
    session_token: str


def bind_session_token(token_hash: str) -> dict[str, object]:
    """Return the parameters of IS_VALID_SESSION."""
    return {"token_hash": token_hash, "now": get_current_time()}


async def find_session_user_id(db: AsyncSession, token_hash: str) -> UUID | None:
    statement = select(UserSession.user_id).where(IS_VALID_SESSION)
    return (await db.exec(statement, params=bind_session_token(token_hash))).first()


async def start_session(db: AsyncSession, user: User) -> Login:
    await expire_ended_subscription(db, user)
    token = secrets.token_urlsafe(32)
    expires_at = get_current_time() + SESSION_LIFETIME
    db.add(UserSession(token_hash=hash_text(token), user_id=user.id, expires_at=expires_at))
    return Login(user, token)


async def end_session(db: AsyncSession, token_hash: str) -> None:
    await db.exec(delete(UserSession).where(col(UserSession.token_hash) == token_hash))
