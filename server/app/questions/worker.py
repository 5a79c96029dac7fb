"""Calls the model in the background, then commits or releases the reservation."""

import asyncio
import time
from contextlib import suppress

import structlog
from structlog.contextvars import bind_contextvars

from app.accounts.locking import try_lock_user
from app.answers.enums import FailureCode
from app.answers.model import LanguageModel, ModelCallError, ModelRequest
from app.answers.safety import apply_safety_rules, select_hazard
from app.answers.validation import Outcome, parse_reply
from app.clock import get_current_time
from app.database import Database
from app.logs import get_elapsed_ms, log_and_suppress
from app.photos.storage import PhotoStorage
from app.questions.models import Question, QuestionStatus
from app.questions.settlement import answer_question, fail_question

logger = structlog.get_logger()

SHUTDOWN_TIMEOUT_SECONDS = 5


async def settle_attempt(database: Database, attempt: Question, outcome: Outcome) -> None:
    """Store `outcome`, unless the question was settled, retried or deleted since `attempt`."""
    async with database.begin() as db:
        user = await try_lock_user(db, attempt.user_id)
        question = await db.get(Question, attempt.id)
        if (
            user is None
            or question is None
            or question.status is not QuestionStatus.PENDING
            or question.attempt_number != attempt.attempt_number
        ):
            logger.info("outcome_discarded", question_id=attempt.id)
            return

        question.hazard = select_hazard(question.hazard, outcome.hazard)
        if isinstance(outcome.result, FailureCode):
            fail_question(db, user, question, outcome.result)
        else:
            answer_question(db, user, question, apply_safety_rules(outcome.result, question.hazard))
    logger.info(
        f"question_{question.status}", question_id=question.id, error_code=question.error_code
    )


class AnswerWorker:
    def __init__(self, database: Database, model: LanguageModel, photos: PhotoStorage) -> None:
        self._database = database
        self._model = model
        self._photos = photos
        self._tasks: set[asyncio.Task[None]] = set()

    def start(self, question: Question) -> None:
        """Answer a question whose reservation is committed."""
        task = asyncio.create_task(self._run_attempt(question))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def wait_until_idle(self) -> None:
        await asyncio.gather(*self._tasks)

    async def close(self) -> None:
        """Cancel the calls that do not end soon. The cleanup job releases their credits."""
        with suppress(TimeoutError):
            await asyncio.wait_for(self.wait_until_idle(), SHUTDOWN_TIMEOUT_SECONDS)

    async def _run_attempt(self, question: Question) -> None:
        bind_contextvars(question_id=question.id)
        start = time.perf_counter()
        outcome = await self._call_model(question)
        bind_contextvars(duration_ms=get_elapsed_ms(start))
        # After a failure, the question stays pending until the cleanup job fails it.
        with log_and_suppress("settlement_failed"):
            await settle_attempt(self._database, question, outcome)

    async def _call_model(self, question: Question) -> Outcome:
        try:
            async with asyncio.timeout((question.deadline - get_current_time()).total_seconds()):
                photo = (
                    await self._photos.read_file(question.photo_id) if question.photo_id else None
                )
                request = ModelRequest(question.id, question.topic, question.text, photo)
                return parse_reply(question.topic, await self._model.complete(request))
        except TimeoutError:
            return Outcome(FailureCode.TIMEOUT)
        except ModelCallError as error:
            logger.warning("model_call_failed", cause=error.cause)
            return Outcome(error.code)
        except Exception:
            logger.exception("model_call_failed")
            return Outcome(FailureCode.MODEL_ERROR)
