"""Creates, retries, lists and deletes questions."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.locking import lock_user
from app.accounts.models import User
from app.answers.keyword_check import detect_hazard
from app.clock import get_current_time
from app.context import AppContext
from app.credits.service import release_reservation
from app.errors import ApiError, ErrorCode
from app.pagination import read_page
from app.photos.service import delete_photo, is_photo_unattached
from app.questions.models import Question, QuestionStatus
from app.questions.schemas import QuestionPageQuery, QuestionRequest
from app.questions.settlement import pop_reservation, start_attempt
from app.rate_limits.service import count_hit
from app.subscriptions.service import expire_ended_subscription

TEXT_COST = 1
PHOTO_COST = 1


async def reserve_attempt(
    context: AppContext, db: AsyncSession, user: User, question: Question
) -> None:
    await expire_ended_subscription(db, user)
    timeout = timedelta(seconds=context.settings.model_timeout_seconds)
    start_attempt(user, question, deadline=get_current_time() + timeout)
    db.add(question)
    await count_hit(db, context.rate_limits.model_calls, subject=str(user.id))


async def get_own_question(db: AsyncSession, user_id: UUID, question_id: UUID) -> Question:
    question = await db.get(Question, question_id)
    if question is None or question.user_id != user_id:
        raise ApiError(ErrorCode.NOT_FOUND)
    return question


async def find_repeated_question(
    db: AsyncSession, user_id: UUID, request: QuestionRequest
) -> Question | None:
    """Return the question that an earlier send of `request` created."""
    question: Question | None = await db.scalar(
        select(Question).where(
            Question.user_id == user_id, Question.idempotency_key == request.idempotency_key
        )
    )
    if question is None:
        return None
    stored_body = (question.topic, question.text, question.photo_id)
    if stored_body != (request.topic, request.text, request.photo_id):
        raise ApiError(ErrorCode.IDEMPOTENCY_CONFLICT, question_id=question.id)
    return question


async def create_question(context: AppContext, user_id: UUID, request: QuestionRequest) -> Question:
    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        if repeated_question := await find_repeated_question(db, user_id, request):
            return repeated_question
        if request.photo_id and not await is_photo_unattached(db, user_id, request.photo_id):
            raise ApiError(ErrorCode.PHOTO_NOT_FOUND)

        question = Question(
            user_id=user_id,
            idempotency_key=request.idempotency_key,
            topic=request.topic,
            text=request.text,
            photo_id=request.photo_id,
            cost=TEXT_COST + (PHOTO_COST if request.photo_id else 0),
            hazard=detect_hazard(request.topic, request.text),
        )
        await reserve_attempt(context, db, user, question)
    context.answer_worker.start(question)
    return question


async def retry_question(context: AppContext, user_id: UUID, question_id: UUID) -> Question:
    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        question = await get_own_question(db, user_id, question_id)
        if question.status is not QuestionStatus.FAILED:
            return question
        await reserve_attempt(context, db, user, question)
    context.answer_worker.start(question)
    return question


async def delete_question(context: AppContext, user_id: UUID, question_id: UUID) -> None:
    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        question = await get_own_question(db, user_id, question_id)
        if question.status is QuestionStatus.PENDING:
            release_reservation(db, user, pop_reservation(question))
        await db.delete(question)
        if question.photo_id:
            await db.flush()
            await delete_photo(db, context.photo_storage, question.photo_id)


async def list_questions(
    context: AppContext, user_id: UUID, query: QuestionPageQuery
) -> tuple[list[Question], str | None]:
    statement = select(Question).where(Question.user_id == user_id)
    if query.topic:
        statement = statement.where(Question.topic == query.topic)
    async with context.database.read() as db:
        return await read_page(db, Question, statement, query)
