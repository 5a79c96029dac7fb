import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from tests.support.api_user import get_error
from tests.support.store import create_claims, sign_period

INVALID_RESULTS = {
    "forged": jwt.encode(create_claims(), ec.generate_private_key(ec.SECP256R1()), "ES256"),
    "unsigned": jwt.encode(create_claims(), None, "none"),
    "symmetric algorithm": jwt.encode(create_claims(), "s" * 32, "HS256"),
    "not a JWS": "ñ.ñ.ñ",
    "wrong product": sign_period(productId="other.product"),
    "unknown status": sign_period(status="trial"),
    "reversed period": sign_period(periodEnd=1),
    "milliseconds": sign_period(periodEnd=2 * 10**12),
}


@pytest.mark.parametrize("signed_result", INVALID_RESULTS.values(), ids=INVALID_RESULTS)
async def test_invalid_result_changes_nothing(user, signed_result):
    response = await user.send_verification(signed_result)

    assert get_error(response) == (400, "invalid_signed_result")
    assert await user.get_ledger() == [("signup", 5)]


async def test_verification_is_unavailable_without_a_public_key(create_server):
    user = await create_server(settings={"billing_public_key": None}).create_user()

    assert get_error(await user.send_verification(sign_period())) == (503, "service_unavailable")
