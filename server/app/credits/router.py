from typing import Annotated

from fastapi import APIRouter, Query

from app.accounts.service import refresh_user
from app.credits.ledger import read_ledger_page
from app.credits.schemas import LedgerPage
from app.dependencies import Context, UserId
from app.errors import ErrorCode, describe_errors
from app.pagination import PageQuery

router = APIRouter(tags=["credits"], responses=describe_errors(ErrorCode.INVALID_SESSION))


@router.get("/credits/ledger")
async def list_ledger_entries(
    context: Context, user_id: UserId, query: Annotated[PageQuery, Query()]
) -> LedgerPage:
    await refresh_user(context.database, user_id)
    async with context.database.read() as db:
        return await read_ledger_page(db, user_id, query)
