"""The store's signed statement about one subscription period."""

from datetime import UTC, datetime
from typing import Annotated, Literal, Self

import jwt
from pydantic import Field, ValidationError, model_validator

from app.errors import ApiError, ErrorCode
from app.schemas import NO_NUL_PATTERN, ApiModel
from app.settings import Settings

# The upper bound rejects a timestamp in milliseconds.
EpochSeconds = Annotated[int, Field(ge=0, lt=10**11, strict=True)]


class StoreResult(ApiModel):
    product_id: str
    original_transaction_id: str = Field(min_length=1, max_length=256, pattern=NO_NUL_PATTERN)
    status: Literal["active", "revoked"]
    period_start: EpochSeconds
    period_end: EpochSeconds

    @model_validator(mode="after")
    def check_period(self) -> Self:
        if self.period_start >= self.period_end:
            raise ValueError("periodStart must precede periodEnd")
        return self

    @property
    def starts_at(self) -> datetime:
        return datetime.fromtimestamp(self.period_start, UTC)

    @property
    def ends_at(self) -> datetime:
        return datetime.fromtimestamp(self.period_end, UTC)


def verify_signed_result(signed_result: str, settings: Settings) -> StoreResult:
    if settings.billing_public_key is None:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "BILLING_PUBLIC_KEY is not set.")
    try:
        claims = jwt.decode(signed_result, settings.billing_public_key, algorithms=["ES256"])
        result = StoreResult.model_validate(claims)
    except (jwt.InvalidTokenError, ValidationError):
        raise ApiError(ErrorCode.INVALID_SIGNED_RESULT) from None
    if result.product_id != settings.pro_product_id:
        raise ApiError(ErrorCode.INVALID_SIGNED_RESULT, "productId is not the Pro product.")
    return result
