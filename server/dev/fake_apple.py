from app.auth.apple import AppleIdentity
from app.errors import ApiError, ErrorCode

TOKEN_PREFIX = "fake-apple:"


class FakeApple:
    """Accepts `fake-apple:<subject>` as an identity token. The identity has no email."""

    async def verify_identity_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        if not identity_token.startswith(TOKEN_PREFIX) or not identity_token.isprintable():
            raise ApiError(ErrorCode.INVALID_CREDENTIALS)
        return AppleIdentity(subject=identity_token.removeprefix(TOKEN_PREFIX), email=None)

    async def exchange_code(self, authorization_code: str) -> str:
        return "fake-refresh-token"

    async def revoke_token(self, refresh_token: str) -> None:
        print("Revoked the fake Apple token.", flush=True)
