"""Routes that control the fakes and show what the server stored."""

from typing import Literal
from uuid import UUID

from fastapi import APIRouter

from app.accounts.locking import lock_user
from app.auth.mailer import Mail
from app.clock import get_current_time
from app.database import Database
from app.dependencies import Context, UserId
from app.errors import ApiError, ErrorCode
from app.schemas import ApiModel
from dev.console_mailer import ConsoleMailer
from dev.fake_model import FakeModel, ModelOutcome
from dev.fake_store import FakeStore


class ModelOutcomeRequest(ApiModel):
    outcome: ModelOutcome


class StoreRequest(ApiModel):
    # The phone's store account, which outlives an Atino account. Defaults to the user id.
    store_account_id: str | None = None


class StoreResponse(ApiModel):
    signed_result: str | None


async def end_pro_period(database: Database, user_id: UUID) -> None:
    """Move the end of the user's period to now, as if the month had passed."""
    async with database.begin() as db:
        user = await lock_user(db, user_id)
        if user.pro_period_end:
            user.pro_period_end = get_current_time()


def create_dev_router(model: FakeModel, store: FakeStore, mailer: ConsoleMailer) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.put("/model-outcome", status_code=204)
    async def set_model_outcome(user_id: UserId, body: ModelOutcomeRequest) -> None:
        model.outcomes[user_id] = body.outcome

    @router.post("/store/{action}")
    async def run_store_action(
        context: Context,
        user_id: UserId,
        action: Literal["purchase", "restore", "renew", "expire", "revoke"],
        body: StoreRequest | None = None,
    ) -> StoreResponse:
        store_account_id = (body and body.store_account_id) or str(user_id)
        match action:
            case "purchase":
                store.subscribe(store_account_id)
            case "renew":
                await end_pro_period(context.database, user_id)
                store.start_period(store_account_id)
            case "expire":
                await end_pro_period(context.database, user_id)
                store.end_period(store_account_id)
            case "revoke":
                store.revoke_period(store_account_id)
        purchase = store.get_purchase(store_account_id)
        return StoreResponse(signed_result=store.sign_result(purchase) if purchase else None)

    @router.get("/mail")
    async def get_latest_mail(recipient: str) -> Mail:
        if recipient not in mailer.latest_mail:
            raise ApiError(ErrorCode.NOT_FOUND)
        return mailer.latest_mail[recipient]

    @router.get("/photo-files")
    async def list_photo_files(context: Context) -> list[UUID]:
        return await context.photo_storage.list_files(modified_before=get_current_time())

    return router
