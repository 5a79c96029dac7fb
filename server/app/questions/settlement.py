"""A question's state changes, each with its effect on the credits. The user must be locked."""

from datetime import datetime
from typing import Any

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.models import User
from app.answers.enums import FailureCode
from app.answers.schemas import AnswerContent
from app.clock import get_current_time
from app.credits.service import (
    Reservation,
    commit_reservation,
    release_reservation,
    reserve_credits,
)
from app.questions.models import IS_PENDING, Question, QuestionStatus


def start_attempt(user: User, question: Question, deadline: datetime) -> None:
    reservation = reserve_credits(user, question.cost)
    question.status = QuestionStatus.PENDING
    question.error_code = None
    question.attempt_number += 1
    question.deadline = deadline
    question.reserved_pro_credits = reservation.pro_credits
    question.reserved_free_credits = reservation.free_credits
    question.reserved_pro_grant_id = reservation.pro_grant_id


def pop_reservation(question: Question) -> Reservation:
    reservation = Reservation(
        question.reserved_pro_credits,
        question.reserved_free_credits,
        question.reserved_pro_grant_id,
    )
    question.reserved_pro_credits = 0
    question.reserved_free_credits = 0
    question.reserved_pro_grant_id = None
    return reservation


def answer_question(
    db: AsyncSession, user: User, question: Question, answer: AnswerContent[Any]
) -> None:
    commit_reservation(db, user, pop_reservation(question), question.id)
    question.status = QuestionStatus.ANSWERED
    question.answer = {"questionId": str(question.id), **answer.model_dump(mode="json")}
    question.answered_at = get_current_time()


def fail_question(db: AsyncSession, user: User, question: Question, code: FailureCode) -> None:
    release_reservation(db, user, pop_reservation(question))
    question.status = QuestionStatus.FAILED
    question.error_code = code


async def fail_pending_questions(db: AsyncSession, user: User) -> None:
    for question in await db.exec(select(Question).where(Question.user_id == user.id, IS_PENDING)):
        fail_question(db, user, question, FailureCode.TIMEOUT)
