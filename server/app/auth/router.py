from fastapi import APIRouter, BackgroundTasks, Depends, Response

from app.accounts.schemas import AccountResponse
from app.auth import apple_login, password_login, password_reset
from app.auth.schemas import (
    AppleLoginRequest,
    LoginRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    SessionResponse,
    SignupRequest,
)
from app.auth.sessions import Login, end_session
from app.context import AppContext
from app.dependencies import ClientAddress, Context, TokenHash, get_user_id
from app.errors import ApiError, ErrorCode, describe_errors

router = APIRouter(tags=["auth"])

LOGIN_ERRORS = describe_errors(ErrorCode.INVALID_CREDENTIALS, ErrorCode.RATE_LIMITED)


def create_session_response(context: AppContext, login: Login) -> SessionResponse:
    account = AccountResponse.from_user(login.user, context.settings)
    return SessionResponse(session_token=login.session_token, account=account)


@router.post(
    "/auth/signup",
    status_code=201,
    responses=describe_errors(ErrorCode.EMAIL_TAKEN, ErrorCode.RATE_LIMITED),
)
async def sign_up(context: Context, address: ClientAddress, body: SignupRequest) -> SessionResponse:
    login = await password_login.sign_up(context, body.email, body.password, address)
    return create_session_response(context, login)


@router.post("/auth/login", responses=LOGIN_ERRORS)
async def log_in(context: Context, address: ClientAddress, body: LoginRequest) -> SessionResponse:
    login = await password_login.log_in(context, body.email, body.password, address)
    return create_session_response(context, login)


@router.post("/auth/apple", responses=LOGIN_ERRORS)
async def log_in_with_apple(
    context: Context, address: ClientAddress, body: AppleLoginRequest
) -> SessionResponse:
    login = await apple_login.log_in_with_apple(context, body, address)
    return create_session_response(context, login)


@router.post(
    "/auth/logout",
    status_code=204,
    dependencies=[Depends(get_user_id)],
    responses=describe_errors(ErrorCode.INVALID_SESSION),
)
async def log_out(context: Context, token_hash: TokenHash) -> None:
    async with context.database.begin() as db:
        await end_session(db, token_hash)


@router.post(
    "/auth/password-reset",
    status_code=202,
    response_class=Response,
    responses=describe_errors(ErrorCode.RATE_LIMITED),
)
async def request_password_reset(
    context: Context, background_tasks: BackgroundTasks, body: PasswordResetRequest
) -> None:
    if context.mailer is None:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The SMTP_* settings are not set.")
    if mail := await password_reset.create_reset_mail(context, body.email):
        # Sent after the response, so that SMTP's delay or failure does not reveal the account.
        background_tasks.add_task(password_reset.send_reset_mail, context.mailer, mail)


@router.post(
    "/auth/password-reset/confirm", responses=describe_errors(ErrorCode.INVALID_RESET_CODE)
)
async def confirm_password_reset(
    context: Context, body: PasswordResetConfirmation
) -> SessionResponse:
    login = await password_reset.reset_password(context, body.email, body.reset_code, body.password)
    return create_session_response(context, login)
