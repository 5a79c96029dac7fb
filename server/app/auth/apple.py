"""The client of Apple's Sign in with Apple REST API."""

import asyncio
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Protocol

import httpx2
import jwt
import structlog

from app.clock import get_current_time
from app.errors import ApiError, ErrorCode
from app.hashing import hash_text
from app.settings import AppleSettings

logger = structlog.get_logger()

APPLE_URL = "https://appleid.apple.com"
KEY_CACHE_LIFETIME = timedelta(hours=24)
MIN_KEY_FETCH_INTERVAL = timedelta(minutes=1)
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    email: str | None


class AppleGateway(Protocol):
    async def verify_identity_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        """Raise ApiError if the token is invalid or Apple's keys are unavailable."""

    async def exchange_code(self, authorization_code: str) -> str:
        """Return the refresh token."""

    async def revoke_token(self, refresh_token: str) -> None: ...


class AppleClient:
    def __init__(self, settings: AppleSettings, http_client: httpx2.AsyncClient) -> None:
        self._settings = settings
        self._http_client = http_client
        self._keys: dict[str | None, jwt.PyJWK] = {}
        self._keys_requested_at = datetime.min.replace(tzinfo=UTC)
        self._keys_lock = asyncio.Lock()

    async def verify_identity_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        try:
            key = await self._get_key(jwt.get_unverified_header(identity_token).get("kid"))
            claims = jwt.decode(
                identity_token,
                key,
                algorithms=["RS256"],
                audience=self._settings.client_id,
                issuer=APPLE_URL,
                # `iat` is in the future whenever this machine's clock is behind Apple's.
                options={"require": ["exp", "sub", "nonce"], "verify_iat": False},
            )
        except jwt.InvalidTokenError:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS) from None
        if claims["nonce"] != hash_text(nonce):
            raise ApiError(ErrorCode.INVALID_CREDENTIALS)
        return AppleIdentity(claims["sub"], claims.get("email"))

    async def exchange_code(self, authorization_code: str) -> str:
        response = await self._post(
            "/auth/token", {"grant_type": "authorization_code", "code": authorization_code}
        )
        return str(response.json()["refresh_token"])

    async def revoke_token(self, refresh_token: str) -> None:
        await self._post(
            "/auth/revoke", {"token": refresh_token, "token_type_hint": "refresh_token"}
        )

    async def _get_key(self, key_id: str | None) -> jwt.PyJWK:
        async with self._keys_lock:
            max_age = KEY_CACHE_LIFETIME if key_id in self._keys else MIN_KEY_FETCH_INTERVAL
            if not self._keys or get_current_time() - self._keys_requested_at > max_age:
                await self._fetch_keys()
        if not self._keys:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Apple's public keys are unavailable.")
        if key_id not in self._keys:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS)
        return self._keys[key_id]

    async def _fetch_keys(self) -> None:
        """Replace the cached keys, or keep them if the request fails."""
        self._keys_requested_at = get_current_time()
        try:
            response = await self._http_client.get(f"{APPLE_URL}/auth/keys")
            key_set = jwt.PyJWKSet.from_json(response.raise_for_status().text)
        except (httpx2.HTTPError, jwt.PyJWTError, ValueError):
            logger.exception("apple_keys_failed")
        else:
            self._keys = {key.key_id: key for key in key_set.keys}

    async def _post(self, path: str, form: dict[str, str]) -> httpx2.Response:
        now = get_current_time()
        client_secret = jwt.encode(
            {
                "iss": self._settings.team_id,
                "sub": self._settings.client_id,
                "aud": APPLE_URL,
                "iat": now,
                "exp": now + CLIENT_SECRET_LIFETIME,
            },
            self._settings.private_key.get_secret_value(),
            algorithm="ES256",
            headers={"kid": self._settings.key_id},
        )
        response = await self._http_client.post(
            f"{APPLE_URL}{path}",
            data={"client_id": self._settings.client_id, "client_secret": client_secret, **form},
        )
        return response.raise_for_status()
