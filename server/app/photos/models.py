from uuid import UUID

from sqlmodel import Field

from app.models import TimestampedRow


class Photo(TimestampedRow, table=True):
    __tablename__ = "photo"

    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", index=True)
