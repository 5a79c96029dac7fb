"""Apple's REST API as a mock transport, with locally generated keys."""

import time
from urllib.parse import parse_qsl

import httpx2
import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from app.auth.apple import AppleClient
from app.hashing import hash_text
from app.settings import AppleSettings

NONCE = "raw-nonce"
SIGNING_KEY = rsa.generate_private_key(65537, 2048)
CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())


def create_identity_token(key=SIGNING_KEY, key_id="key-1", algorithm="RS256", **overrides):
    claims = {
        "iss": "https://appleid.apple.com",
        "aud": "es.atino.app",
        "exp": int(time.time()) + 600,
        "sub": "001234.subject",
        "nonce": hash_text(NONCE),
        "email": "relay@privaterelay.appleid.com",
        **overrides,
    }
    present_claims = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(present_claims, key, algorithm=algorithm, headers={"kid": key_id})


class MockApple:
    def __init__(self):
        self.key_id = "key-1"
        self.failing_paths = set()
        self._requests = []

    def create_client(self):
        pem = CLIENT_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
        settings = AppleSettings(
            client_id="es.atino.app", team_id="TEAM", key_id="CLIENT", private_key=pem
        )
        return AppleClient(
            settings, httpx2.AsyncClient(transport=httpx2.MockTransport(self._respond))
        )

    def get_forms(self, path):
        """Return the form of each request to `path`."""
        return [
            dict(parse_qsl(item.content.decode()))
            for item in self._requests
            if item.url.path == path
        ]

    def _respond(self, request):
        self._requests.append(request)
        if request.url.path in self.failing_paths:
            return httpx2.Response(500)
        jwk = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        bodies = {
            "/auth/keys": {"keys": [{**jwk, "kid": self.key_id, "alg": "RS256"}]},
            "/auth/token": {"refresh_token": "apple-refresh-token"},
            "/auth/revoke": None,
        }
        return httpx2.Response(200, json=bodies[request.url.path])
