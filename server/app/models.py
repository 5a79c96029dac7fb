"""Base types of tables."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Enum
from sqlmodel import Field, SQLModel

from app.clock import get_current_time


class TimestampedRow(SQLModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    created_at: datetime = Field(default_factory=get_current_time)


def create_enum_type(enum_type: type[StrEnum]) -> Enum:
    """Store the enum's values as text, so that a new member needs no migration."""
    return Enum(
        enum_type,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
