"""Password reset with a mailed code."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete

from app.accounts.locking import try_lock_user
from app.auth.mailer import Mail, Mailer
from app.auth.models import PasswordReset, UserSession
from app.auth.password_login import find_credential
from app.auth.passwords import hash_password
from app.auth.sessions import Login, start_session
from app.clock import get_current_time
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.hashing import hash_text
from app.logs import log_and_suppress
from app.rate_limits.service import count_hit

CODE_DIGITS = 8
CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPTS = 5

MAIL_SUBJECT = "Tu código para cambiar la contraseña de Atino"
MAIL_BODY = """\
Hola:

Escribe este código en la app para elegir una contraseña nueva:

{code}

Caduca en {minutes} minutos. Si no lo has pedido tú, ignora este correo:
tu contraseña sigue siendo la misma.

El equipo de Atino
"""


def hash_code(user_id: UUID, code: str) -> str:
    return hash_text(f"{user_id}:{''.join(code.split())}")


async def create_reset_mail(context: AppContext, email: str) -> Mail | None:
    """Replace the account's reset code. Return None if no password account has `email`."""
    async with context.database.begin() as db:
        await count_hit(db, context.rate_limits.reset_codes, subject=email)

    async with context.database.begin() as db:
        credential = await find_credential(db, email)
        user = await try_lock_user(db, credential.user_id) if credential else None
        if user is None:
            return None
        code = str(secrets.randbelow(10**CODE_DIGITS)).zfill(CODE_DIGITS)
        await db.merge(
            PasswordReset(
                user_id=user.id,
                code_hash=hash_code(user.id, code),
                expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
                attempt_count=0,
            )
        )
    return Mail(email, MAIL_SUBJECT, MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES))


async def send_reset_mail(mailer: Mailer, mail: Mail) -> None:
    with log_and_suppress("mail_failed"):
        await mailer.send(mail)


async def reset_password(context: AppContext, email: str, code: str, password: str) -> Login:
    async with context.database.begin() as db:
        credential = await find_credential(db, email)
        user = await try_lock_user(db, credential.user_id) if credential else None
        reset = await db.get(PasswordReset, user.id) if user else None
        if credential and user and reset and is_usable(reset):
            if secrets.compare_digest(reset.code_hash, hash_code(user.id, code)):
                credential.password_hash = await hash_password(password)
                await db.delete(reset)
                await db.exec(delete(UserSession).where(col(UserSession.user_id) == user.id))
                return await start_session(db, user)
            reset.attempt_count += 1
    # Raised outside the transaction, so that the failed attempt is committed.
    raise ApiError(ErrorCode.INVALID_RESET_CODE)


def is_usable(reset: PasswordReset) -> bool:
    return reset.attempt_count < MAX_ATTEMPTS and reset.expires_at > get_current_time()
