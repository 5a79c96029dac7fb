from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class UserSession(SQLModel, table=True):
    __tablename__ = "user_session"

    token_hash: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class PasswordCredential(SQLModel, table=True):
    __tablename__ = "password_credential"

    user_id: UUID = Field(primary_key=True, foreign_key="app_user.id", ondelete="CASCADE")
    email: str = Field(unique=True)
    password_hash: str


class AppleCredential(SQLModel, table=True):
    __tablename__ = "apple_credential"

    user_id: UUID = Field(primary_key=True, foreign_key="app_user.id", ondelete="CASCADE")
    subject: str = Field(unique=True)
    refresh_token: str | None = None


class PasswordReset(SQLModel, table=True):
    __tablename__ = "password_reset"

    user_id: UUID = Field(primary_key=True, foreign_key="app_user.id", ondelete="CASCADE")
    code_hash: str
    expires_at: datetime
    attempt_count: int
