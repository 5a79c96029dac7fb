from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from app.models import TimestampedRow, create_enum_type


class LedgerReason(StrEnum):
    SIGNUP = "signup"
    PRO_GRANT = "pro_grant"
    PRO_EXPIRE = "pro_expire"
    QUESTION = "question"


class LedgerEntry(TimestampedRow, table=True):
    __tablename__ = "ledger_entry"
    __table_args__ = (
        Index("ix_ledger_entry_page", "user_id", "created_at", "id"),
        # Only `question` entries have a question_id, so a question is charged at most once.
        Index(
            "uq_ledger_entry_question",
            "question_id",
            unique=True,
            postgresql_where=text("question_id IS NOT NULL"),
        ),
    )

    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE")
    delta: int
    reason: LedgerReason = Field(sa_type=create_enum_type(LedgerReason))
    question_id: UUID | None = Field(default=None, foreign_key="question.id", ondelete="SET NULL")
