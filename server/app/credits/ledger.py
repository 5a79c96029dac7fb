"""Reads the ledger."""

from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.credits.models import LedgerEntry
from app.credits.schemas import LedgerEntryResponse, LedgerPage
from app.pagination import PageQuery, read_page
from app.questions.models import IS_PENDING, Question


async def read_ledger_page(db: AsyncSession, user_id: UUID, query: PageQuery) -> LedgerPage:
    entries, next_cursor = await read_page(
        db, LedgerEntry, select(LedgerEntry).where(LedgerEntry.user_id == user_id), query
    )
    reserved_credits = await db.scalar(
        select(func.sum(Question.cost)).where(Question.user_id == user_id, IS_PENDING)
    )
    return LedgerPage(
        items=[LedgerEntryResponse.model_validate(entry) for entry in entries],
        next_cursor=next_cursor,
        reserved_credits=reserved_credits or 0,
    )
