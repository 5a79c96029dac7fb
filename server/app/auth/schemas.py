from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from app.accounts.schemas import AccountResponse
from app.schemas import ApiModel

Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[str, Field(min_length=8, max_length=128)]


class SignupRequest(ApiModel):
    email: Email
    password: NewPassword


class LoginRequest(ApiModel):
    email: Email
    password: str = Field(max_length=1024)


class AppleLoginRequest(ApiModel):
    identity_token: str = Field(max_length=16_384)
    nonce: str = Field(min_length=1, max_length=256)
    authorization_code: str = Field(max_length=1024)


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(ApiModel):
    email: Email
    reset_code: str = Field(max_length=64)
    password: NewPassword


class SessionResponse(ApiModel):
    session_token: str
    account: AccountResponse
