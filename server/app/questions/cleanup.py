import asyncio
from datetime import timedelta

from sqlmodel import select

from app.answers.enums import FailureCode
from app.answers.validation import Outcome
from app.clock import get_current_time
from app.context import AppContext
from app.logs import log_and_suppress
from app.questions.models import IS_PENDING, Question
from app.questions.worker import settle_attempt

# Lets a worker store a reply that arrived just before the deadline.
GRACE_PERIOD = timedelta(seconds=3)
# A user whose row stays locked must not delay the others. The next run tries again.
SETTLEMENT_TIMEOUT_SECONDS = 2


async def fail_overdue_questions(context: AppContext) -> None:
    """Fail the questions whose worker stopped or could not store the outcome."""
    cutoff = get_current_time() - GRACE_PERIOD
    async with context.database.read() as db:
        questions = (
            await db.exec(select(Question).where(IS_PENDING, Question.deadline < cutoff))
        ).all()
    for question in questions:
        with log_and_suppress("settlement_failed", question_id=question.id):
            async with asyncio.timeout(SETTLEMENT_TIMEOUT_SECONDS):
                await settle_attempt(context.database, question, Outcome(FailureCode.TIMEOUT))
