from fastapi import APIRouter
from pydantic import Field

from app.accounts.locking import lock_user
from app.accounts.schemas import AccountResponse
from app.dependencies import Context, UserId
from app.errors import ErrorCode, describe_errors
from app.schemas import ApiModel
from app.subscriptions.service import apply_store_result
from app.subscriptions.signed_result import verify_signed_result

router = APIRouter(tags=["subscription"], responses=describe_errors(ErrorCode.INVALID_SESSION))


class VerificationRequest(ApiModel):
    signed_result: str = Field(max_length=16_384)


@router.post(
    "/subscription/verify",
    responses=describe_errors(ErrorCode.INVALID_SIGNED_RESULT, ErrorCode.SUBSCRIPTION_IN_USE),
)
async def verify_subscription(
    context: Context, user_id: UserId, body: VerificationRequest
) -> AccountResponse:
    result = verify_signed_result(body.signed_result, context.settings)
    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        await apply_store_result(db, user, result, context.settings.pro_monthly_allowance)
    return AccountResponse.from_user(user, context.settings)
