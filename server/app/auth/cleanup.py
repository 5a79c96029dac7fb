from sqlmodel import col, delete

from app.auth.models import PasswordReset, UserSession
from app.clock import get_current_time
from app.context import AppContext


async def delete_expired_secrets(context: AppContext) -> None:
    for table in (UserSession, PasswordReset):
        async with context.database.begin() as db:
            await db.exec(delete(table).where(col(table.expires_at) <= get_current_time()))
