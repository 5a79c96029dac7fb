from fastapi import APIRouter

from app.accounts import deletion
from app.accounts.schemas import AccountResponse
from app.accounts.service import refresh_user
from app.dependencies import Context, UserId
from app.errors import ErrorCode, describe_errors

router = APIRouter(tags=["account"], responses=describe_errors(ErrorCode.INVALID_SESSION))


@router.get("/account")
async def get_account(context: Context, user_id: UserId) -> AccountResponse:
    user = await refresh_user(context.database, user_id)
    return AccountResponse.from_user(user, context.settings)


@router.delete("/account", status_code=204)
async def delete_account(context: Context, user_id: UserId) -> None:
    await deletion.delete_account(context, user_id)
