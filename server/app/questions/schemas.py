from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel, StringConstraints

from app.answers.enums import FailureCode, Hazard, Topic
from app.answers.schemas import (
    AnswerResponse,
    CarExtras,
    CookExtras,
    HomeExtras,
    PetsExtras,
    PlantsExtras,
    SellExtras,
)
from app.pagination import Page, PageQuery
from app.questions.models import QuestionStatus
from app.schemas import NO_NUL_PATTERN, ApiModel


class QuestionRequest(ApiModel):
    topic: Topic
    text: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True, min_length=10, max_length=2000, pattern=NO_NUL_PATTERN
        ),
    ]
    photo_id: UUID | None = None
    idempotency_key: str = Field(min_length=1, max_length=128, pattern=NO_NUL_PATTERN)


class QuestionPageQuery(PageQuery):
    topic: Topic | None = None


class QuestionFields(ApiModel):
    id: UUID
    text: str
    photo_id: UUID | None
    cost: int
    status: QuestionStatus
    error_code: FailureCode | None
    hazard: Hazard | None
    created_at: datetime
    answered_at: datetime | None


class CarQuestion(QuestionFields):
    topic: Literal[Topic.CAR]
    answer: AnswerResponse[CarExtras] | None


class HomeQuestion(QuestionFields):
    topic: Literal[Topic.HOME]
    answer: AnswerResponse[HomeExtras] | None


class PlantsQuestion(QuestionFields):
    topic: Literal[Topic.PLANTS]
    answer: AnswerResponse[PlantsExtras] | None


class PetsQuestion(QuestionFields):
    topic: Literal[Topic.PETS]
    answer: AnswerResponse[PetsExtras] | None


class SellQuestion(QuestionFields):
    topic: Literal[Topic.SELL]
    answer: AnswerResponse[SellExtras] | None


class CookQuestion(QuestionFields):
    topic: Literal[Topic.COOK]
    answer: AnswerResponse[CookExtras] | None


TopicQuestion = (
    CarQuestion | HomeQuestion | PlantsQuestion | PetsQuestion | SellQuestion | CookQuestion
)


class QuestionResponse(RootModel[TopicQuestion]):
    root: TopicQuestion = Field(discriminator="topic")


class QuestionPage(Page[QuestionResponse]):
    pass
