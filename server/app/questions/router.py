from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from app.dependencies import Context, UserId, get_context, get_token_hash, read_bearer
from app.errors import ErrorCode, describe_errors
from app.questions import service
from app.questions.polling import poll_question
from app.questions.schemas import (
    QuestionPage,
    QuestionPageQuery,
    QuestionRequest,
    QuestionResponse,
)

router = APIRouter(tags=["questions"], responses=describe_errors(ErrorCode.INVALID_SESSION))


@router.get(
    "/questions/{question_id}",
    responses=describe_errors(ErrorCode.NOT_FOUND),
    openapi_extra={"security": [{read_bearer.scheme_name: []}]},
)
async def get_question(request: Request, question_id: UUID) -> QuestionResponse:
    # Called directly, because resolving these dependencies takes a sixth of a poll's time.
    context = await get_context(request)
    token_hash = await get_token_hash(await read_bearer(request))
    return await poll_question(context.database, token_hash, question_id)


@router.get("/questions")
async def list_questions(
    context: Context, user_id: UserId, query: Annotated[QuestionPageQuery, Query()]
) -> QuestionPage:
    questions, next_cursor = await service.list_questions(context, user_id, query)
    items = [QuestionResponse.model_validate(question) for question in questions]
    return QuestionPage(items=items, next_cursor=next_cursor)


@router.post(
    "/questions",
    status_code=202,
    responses=describe_errors(
        ErrorCode.INSUFFICIENT_CREDITS,
        ErrorCode.PHOTO_NOT_FOUND,
        ErrorCode.IDEMPOTENCY_CONFLICT,
        ErrorCode.RATE_LIMITED,
    ),
)
async def create_question(
    context: Context, user_id: UserId, body: QuestionRequest
) -> QuestionResponse:
    return QuestionResponse.model_validate(await service.create_question(context, user_id, body))


@router.post(
    "/questions/{question_id}/retry",
    status_code=202,
    responses=describe_errors(
        ErrorCode.INSUFFICIENT_CREDITS, ErrorCode.NOT_FOUND, ErrorCode.RATE_LIMITED
    ),
)
async def retry_question(context: Context, user_id: UserId, question_id: UUID) -> QuestionResponse:
    question = await service.retry_question(context, user_id, question_id)
    return QuestionResponse.model_validate(question)


@router.delete(
    "/questions/{question_id}", status_code=204, responses=describe_errors(ErrorCode.NOT_FOUND)
)
async def delete_question(context: Context, user_id: UserId, question_id: UUID) -> None:
    await service.delete_question(context, user_id, question_id)
