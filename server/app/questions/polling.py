"""The read that the app repeats every second: session and question in one prebuilt statement."""

from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import and_, bindparam, inspect, make_url, select
from sqlmodel import col

from app.auth.models import UserSession
from app.auth.sessions import IS_VALID_SESSION, bind_session_token
from app.database import Database
from app.errors import ApiError, ErrorCode
from app.questions.models import Question
from app.questions.schemas import CarQuestion, QuestionResponse

RESPONSE_COLUMNS = [inspect(Question).c[name] for name in CarQuestion.model_fields]

POLL_STATEMENT = (
    select(*RESPONSE_COLUMNS)
    .outerjoin_from(
        UserSession,
        Question,
        and_(
            col(Question.user_id) == UserSession.user_id,
            col(Question.id) == bindparam("question_id"),
        ),
    )
    .where(IS_VALID_SESSION)
    .compile(dialect=make_url("postgresql+asyncpg://").get_dialect()())
)
POLL_SQL = str(POLL_STATEMENT)
PARAMETER_NAMES = POLL_STATEMENT.positiontup or []


async def poll_question(database: Database, token_hash: str, question_id: UUID) -> QuestionResponse:
    parameters = {"question_id": question_id, **bind_session_token(token_hash)}
    row = await database.fetch_row(POLL_SQL, [parameters[name] for name in PARAMETER_NAMES])
    if row is None:
        raise ApiError(ErrorCode.INVALID_SESSION)
    if row["id"] is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    row["answer"] = row["answer"] and from_json(row["answer"])
    return QuestionResponse.model_validate(row)
