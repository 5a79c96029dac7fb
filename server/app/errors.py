"""The error format: every failure is `{code, message}` and never echoes the input."""

from enum import StrEnum
from typing import Any
from uuid import UUID

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from structlog.contextvars import bind_contextvars

from app.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_RESET_CODE = "invalid_reset_code"
    INVALID_SIGNED_RESULT = "invalid_signed_result"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_SESSION = "invalid_session"
    INSUFFICIENT_CREDITS = "insufficient_credits"
    NOT_FOUND = "not_found"
    PHOTO_NOT_FOUND = "photo_not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    EMAIL_TAKEN = "email_taken"
    IDEMPOTENCY_CONFLICT = "idempotency_conflict"
    SUBSCRIPTION_IN_USE = "subscription_in_use"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    INVALID_PHOTO = "invalid_photo"
    INVALID_REQUEST = "invalid_request"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


STATUS_AND_MESSAGE: dict[ErrorCode, tuple[int, str]] = {
    ErrorCode.INVALID_RESET_CODE: (400, "resetCode is wrong, expired or exhausted."),
    ErrorCode.INVALID_SIGNED_RESULT: (400, "signedResult failed verification."),
    ErrorCode.INVALID_CREDENTIALS: (401, "The credentials are invalid."),
    ErrorCode.INVALID_SESSION: (401, "The session token is missing, expired or revoked."),
    ErrorCode.INSUFFICIENT_CREDITS: (402, "The balance is below the question's cost."),
    ErrorCode.NOT_FOUND: (404, "The resource does not exist."),
    ErrorCode.PHOTO_NOT_FOUND: (404, "The photo does not exist or belongs to another question."),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "The route does not accept this method."),
    ErrorCode.EMAIL_TAKEN: (409, "An account with this email exists."),
    ErrorCode.IDEMPOTENCY_CONFLICT: (409, "idempotencyKey was used with a different body."),
    ErrorCode.SUBSCRIPTION_IN_USE: (409, "The subscription belongs to another account."),
    ErrorCode.PAYLOAD_TOO_LARGE: (413, "The request body exceeds the size limit."),
    ErrorCode.INVALID_PHOTO: (422, "file is not a complete JPEG image."),
    ErrorCode.INVALID_REQUEST: (422, "The request is malformed."),
    ErrorCode.RATE_LIMITED: (429, "The rate limit is exceeded; see Retry-After."),
    ErrorCode.INTERNAL_ERROR: (500, "An unexpected error occurred."),
    ErrorCode.SERVICE_UNAVAILABLE: (503, "A required service is unavailable."),
}

FRAMEWORK_ERROR_CODES = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    question_id: UUID | None = None


class ApiError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        message: str | None = None,
        *,
        question_id: UUID | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(code)
        self.code = code
        self.status, default_message = STATUS_AND_MESSAGE[code]
        self.body = ErrorResponse(
            code=code, message=message or default_message, question_id=question_id
        )
        self.headers = headers


def create_error_response(error: ApiError) -> JSONResponse:
    bind_contextvars(error_code=error.code)
    content = error.body.model_dump(mode="json", exclude_none=True)
    return JSONResponse(content, error.status, error.headers)


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses` for `codes`."""
    codes_by_status: dict[int, list[ErrorCode]] = {}
    for code in codes:
        codes_by_status.setdefault(STATUS_AND_MESSAGE[code][0], []).append(code)
    return {
        status: {"model": ErrorResponse, "description": ", ".join(status_codes)}
        for status, status_codes in codes_by_status.items()
    }


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # Pydantic's own messages can quote the input; its error types cannot.
        problems = (f"{'.'.join(map(str, item['loc']))}: {item['type']}" for item in error.errors())
        return create_error_response(ApiError(ErrorCode.INVALID_REQUEST, "; ".join(problems)))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return create_error_response(ApiError(code, headers=dict(error.headers or {})))
