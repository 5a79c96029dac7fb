"""Creates users directly in the database, without a password hash or a rate limit."""

from datetime import timedelta

from app.accounts.service import create_user
from app.auth.sessions import Login, start_session
from app.clock import get_current_time
from app.credits.service import grant_pro_credits
from app.database import Database


async def seed_user(database: Database, pro_credits: int = 0) -> Login:
    async with database.begin() as db:
        user = await create_user(db, email=None)
        if pro_credits:
            grant_pro_credits(db, user, pro_credits, get_current_time() + timedelta(days=30))
        return await start_session(db, user)
