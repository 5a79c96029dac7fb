from datetime import datetime
from uuid import UUID

from app.credits.models import LedgerReason
from app.pagination import Page
from app.schemas import ApiModel


class LedgerEntryResponse(ApiModel):
    id: UUID
    delta: int
    reason: LedgerReason
    question_id: UUID | None
    created_at: datetime


class LedgerPage(Page[LedgerEntryResponse]):
    reserved_credits: int
