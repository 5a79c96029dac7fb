from datetime import datetime

from sqlmodel import Field, SQLModel


class RateCounter(SQLModel, table=True):
    __tablename__ = "rate_counter"

    subject_hash: str = Field(primary_key=True)
    action: str = Field(primary_key=True)
    address_hash: str = Field(primary_key=True)
    hit_count: int
    expires_at: datetime
