"""Argon2id password hashes, computed off the event loop."""

import unicodedata

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from app.threads import run_cpu_bound

# OWASP's parameters: 19 MiB, 2 iterations, 1 lane.
_hasher = PasswordHasher(memory_cost=19 * 1024, time_cost=2, parallelism=1)


def normalize_password(password: str) -> str:
    """Make composed and decomposed accents equal, because keyboards produce both."""
    return unicodedata.normalize("NFC", password)


async def hash_password(password: str) -> str:
    return await run_cpu_bound(lambda: _hasher.hash(normalize_password(password)))


async def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # An unknown email must take as long as a wrong password.
        await hash_password(password)
        return False
    try:
        return await run_cpu_bound(
            lambda: _hasher.verify(password_hash, normalize_password(password))
        )
    except VerifyMismatchError:
        return False
