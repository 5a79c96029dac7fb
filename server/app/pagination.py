"""Keyset pagination, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import UTC, datetime
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field, TypeAdapter
from sqlalchemy import tuple_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.errors import ApiError, ErrorCode
from app.models import TimestampedRow
from app.schemas import ApiModel

RowT = TypeVar("RowT", bound=TimestampedRow)
ItemT = TypeVar("ItemT")

_cursor_adapter = TypeAdapter(tuple[AwareDatetime, UUID])


class PageQuery(BaseModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=20, ge=1, le=100)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(row: TimestampedRow) -> str:
    return urlsafe_b64encode(_cursor_adapter.dump_json((row.created_at, row.id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        created_at, row_id = _cursor_adapter.validate_json(urlsafe_b64decode(cursor))
        return created_at.astimezone(UTC), row_id
    except (ValueError, OverflowError):
        raise ApiError(ErrorCode.INVALID_REQUEST, "query.cursor: invalid_cursor") from None


async def read_page(
    db: AsyncSession, table: type[RowT], statement: SelectOfScalar[RowT], query: PageQuery
) -> tuple[list[RowT], str | None]:
    """Return one page of the rows that `statement` selects, and the next page's cursor."""
    created_at, row_id = col(table.created_at), col(table.id)
    if query.cursor:
        statement = statement.where(tuple_(created_at, row_id) < decode_cursor(query.cursor))
    statement = statement.order_by(created_at.desc(), row_id.desc()).limit(query.limit + 1)
    rows = list(await db.exec(statement))
    page = rows[: query.limit]
    return page, encode_cursor(page[-1]) if len(rows) > query.limit else None
