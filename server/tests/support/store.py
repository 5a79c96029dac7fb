"""Signed store results."""

import time

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

DAY = 24 * 3600
PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
PUBLIC_KEY = (
    PRIVATE_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo).decode()
)


def create_claims(start_offset=-DAY, **overrides):
    """Describe a 30-day period that starts `start_offset` seconds from now."""
    start = int(time.time()) + start_offset
    return {
        "productId": "atino.pro.monthly",
        "originalTransactionId": "transaction-1",
        "status": "active",
        "periodStart": start,
        "periodEnd": start + 30 * DAY,
        **overrides,
    }


def sign_claims(claims, **overrides):
    return jwt.encode({**claims, **overrides}, PRIVATE_KEY, algorithm="ES256")


def sign_period(start_offset=-DAY, **overrides):
    return sign_claims(create_claims(start_offset, **overrides))
