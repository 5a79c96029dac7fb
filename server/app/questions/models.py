from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.answers.enums import FailureCode, Hazard, Topic
from app.clock import get_current_time
from app.models import TimestampedRow, create_enum_type

# Literal SQL: PostgreSQL cannot match a partial index to a prepared statement's parameter.
IS_PENDING = text("status = 'pending'")


class QuestionStatus(StrEnum):
    PENDING = "pending"
    ANSWERED = "answered"
    FAILED = "failed"


class Question(TimestampedRow, table=True):
    __tablename__ = "question"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key", name="uq_question_idempotency_key"),
        Index("ix_question_page", "user_id", "created_at", "id"),
        Index("ix_question_topic_page", "user_id", "topic", "created_at", "id"),
        Index("ix_question_pending", "user_id", postgresql_where=IS_PENDING),
        CheckConstraint(
            "reserved_pro_credits + reserved_free_credits"
            " = CASE WHEN status = 'pending' THEN cost ELSE 0 END",
            name="only_pending_questions_reserve_credits",
        ),
    )

    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE")
    idempotency_key: str
    topic: Topic = Field(sa_type=create_enum_type(Topic))
    text: str
    photo_id: UUID | None = Field(default=None, foreign_key="photo.id", unique=True)
    cost: int
    hazard: Hazard | None = Field(default=None, sa_type=create_enum_type(Hazard))

    status: QuestionStatus = Field(
        default=QuestionStatus.PENDING, sa_type=create_enum_type(QuestionStatus)
    )
    error_code: FailureCode | None = Field(default=None, sa_type=create_enum_type(FailureCode))
    # An AnswerResponse, as JSON.
    answer: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    answered_at: datetime | None = None

    attempt_number: int = 0
    deadline: datetime = Field(default_factory=get_current_time)
    reserved_pro_credits: int = 0
    reserved_free_credits: int = 0
    reserved_pro_grant_id: UUID | None = None
