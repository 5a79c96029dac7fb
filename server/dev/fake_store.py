"""The store behind the app's fake Billing. Its purchases and signing key live in memory."""

import time

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from app.subscriptions.signed_result import StoreResult

PERIOD_SECONDS = 30 * 24 * 3600


class FakeStore:
    def __init__(self, product_id: str) -> None:
        self._product_id = product_id
        self._private_key = ec.generate_private_key(ec.SECP256R1())
        self._purchases: dict[str, StoreResult] = {}
        self._latest_starts: dict[str, int] = {}

    @property
    def public_key(self) -> str:
        key = self._private_key.public_key()
        return key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo).decode()

    def sign_result(self, result: StoreResult) -> str:
        return jwt.encode(result.model_dump(), self._private_key, algorithm="ES256")

    def get_purchase(self, store_account_id: str) -> StoreResult | None:
        return self._purchases.get(store_account_id)

    def subscribe(self, store_account_id: str) -> StoreResult:
        """Start a period, unless the store account has an active one."""
        purchase = self.get_purchase(store_account_id)
        if purchase and purchase.status == "active" and purchase.period_end > time.time():
            return purchase
        return self.start_period(store_account_id)

    def start_period(self, store_account_id: str) -> StoreResult:
        # Each period must start after the last one, even within the same second.
        start = max(int(time.time()), self._latest_starts.get(store_account_id, 0) + 1)
        self._latest_starts[store_account_id] = start
        self._purchases[store_account_id] = StoreResult(
            product_id=self._product_id,
            original_transaction_id=f"fake-{store_account_id}",
            status="active",
            period_start=start,
            period_end=start + PERIOD_SECONDS,
        )
        return self._purchases[store_account_id]

    def end_period(self, store_account_id: str) -> None:
        if purchase := self.get_purchase(store_account_id):
            purchase.period_end = int(time.time()) - 1
            purchase.period_start = purchase.period_end - PERIOD_SECONDS

    def revoke_period(self, store_account_id: str) -> None:
        if purchase := self.get_purchase(store_account_id):
            purchase.status = "revoked"
