"""A language model that picks a sample answer, or fails in the way that each user selects."""

import asyncio
import json
from enum import StrEnum
from uuid import UUID

from sqlmodel import select

from app.answers.enums import FailureCode
from app.answers.model import ModelCallError, ModelRequest
from app.database import Database
from app.questions.models import Question
from dev.sample_answers import select_sample_reply

DELAY_SECONDS = 60


class ModelOutcome(StrEnum):
    ANSWER = "answer"
    ERROR = "error"
    INVALID_OUTPUT = "invalid_output"
    NO_ANSWER = "no_answer"
    DELAY = "delay"


class FakeModel:
    def __init__(self, database: Database, latency_seconds: float) -> None:
        self.outcomes: dict[UUID | None, ModelOutcome] = {}
        self._database = database
        self._latency_seconds = latency_seconds

    async def complete(self, request: ModelRequest) -> str:
        async with self._database.read() as db:
            user_id = await db.scalar(
                select(Question.user_id).where(Question.id == request.question_id)
            )
        outcome = self.outcomes.get(user_id, ModelOutcome.ANSWER)
        is_delayed = outcome is ModelOutcome.DELAY
        await asyncio.sleep(DELAY_SECONDS if is_delayed else self._latency_seconds)

        match outcome:
            case ModelOutcome.ERROR:
                raise ModelCallError(FailureCode.MODEL_ERROR, "selected outcome")
            case ModelOutcome.INVALID_OUTPUT:
                return "This is not JSON."
            case ModelOutcome.NO_ANSWER:
                return json.dumps({"hazard": None, "answer": None})
            case ModelOutcome.ANSWER | ModelOutcome.DELAY:
                return select_sample_reply(request.topic, request.text)
