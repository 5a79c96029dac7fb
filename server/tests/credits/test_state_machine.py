"""Runs random operation sequences through the API and compares the credits with a simple model."""

import asyncio
from dataclasses import dataclass

import pytest
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from app.answers.enums import FailureCode, Topic
from app.answers.validation import Outcome, parse_reply
from app.database import Database
from app.questions.models import Question
from app.questions.worker import settle_attempt
from dev.factory import RAISED_RATE_LIMITS
from dev.router import end_pro_period
from tests.support.queries import assert_ledger_invariant
from tests.support.replies import create_reply
from tests.support.server import InProcessServer
from tests.support.store import DAY, create_claims, sign_claims

ALLOWANCE = 3


@dataclass
class ExpectedQuestion:
    id: str
    cost: int
    status: str = "pending"
    returnable_pro: int = 0
    returnable_free: int = 0


class ChargingMachine(RuleBasedStateMachine):
    def __init__(self, server, run):
        super().__init__()
        self.server = server
        self.run = run
        self.user = run(server.create_user())
        self.claims = create_claims(-DAY, originalTransactionId=str(self.user.id))
        self.pro = 0
        self.free = 5
        self.questions = []

    def teardown(self):
        self.run(self.server.complete_calls())

    def reserve(self, question):
        question.status = "pending"
        question.returnable_pro = min(self.pro, question.cost)
        question.returnable_free = question.cost - question.returnable_pro
        self.pro -= question.returnable_pro
        self.free -= question.returnable_free

    def release(self, question):
        self.pro += question.returnable_pro
        self.free += question.returnable_free

    def expire_pro_credits(self):
        self.pro = 0
        for question in self.questions:
            question.returnable_pro = 0

    def settle(self, question, outcome):
        async def settle_current_attempt():
            async with self.server.database.read() as db:
                attempt = await db.get(Question, question.id)
            await settle_attempt(self.server.database, attempt, outcome)

        self.run(settle_current_attempt())

    @rule(has_photo=st.booleans())
    def ask(self, has_photo):
        photo_id = self.run(self.user.upload_photo()) if has_photo else None
        response = self.run(self.user.send_question(photoId=photo_id))
        cost = 1 + has_photo
        assert response.status_code == (202 if self.pro + self.free >= cost else 402)
        if response.is_success:
            self.questions.append(ExpectedQuestion(response.json()["id"], cost))
            self.reserve(self.questions[-1])

    @precondition(lambda self: self.questions)
    @rule(data=st.data())
    def succeed(self, data):
        question = data.draw(st.sampled_from(self.questions))
        self.settle(question, parse_reply(Topic.CAR, create_reply()))
        if question.status == "pending":
            question.status = "answered"

    @precondition(lambda self: self.questions)
    @rule(data=st.data())
    def fail(self, data):
        question = data.draw(st.sampled_from(self.questions))
        self.settle(question, Outcome(FailureCode.MODEL_ERROR))
        if question.status == "pending":
            question.status = "failed"
            self.release(question)

    @precondition(lambda self: self.questions)
    @rule(data=st.data())
    def retry(self, data):
        question = data.draw(st.sampled_from(self.questions))
        self.run(self.user.send_retry(question.id))
        if question.status == "failed" and self.pro + self.free >= question.cost:
            self.reserve(question)

    @precondition(lambda self: self.questions)
    @rule(data=st.data())
    def delete(self, data):
        question = data.draw(st.sampled_from(self.questions))
        self.run(self.user.delete_question(question.id))
        self.questions.remove(question)
        if question.status == "pending":
            self.release(question)

    @rule()
    def grant(self):
        self.claims["periodStart"] += 1
        self.run(self.user.verify(sign_claims(self.claims)))
        self.expire_pro_credits()
        self.pro = ALLOWANCE

    @rule()
    def expire(self):
        self.run(end_pro_period(self.server.database, self.user.id))
        self.expire_pro_credits()

    @rule()
    def revoke(self):
        self.run(self.user.verify(sign_claims(self.claims, status="revoked")))
        self.expire_pro_credits()

    @invariant()
    def check_credits(self):
        self.run(assert_ledger_invariant(self.server.database))
        assert self.run(self.user.get_credits()) == {"pro": self.pro, "free": self.free}


@pytest.fixture
def create_machine(database_url, tmp_path):
    with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
        server = InProcessServer(
            Database(database_url),
            tmp_path,
            settings={"pro_monthly_allowance": ALLOWANCE},
            rate_limits=RAISED_RATE_LIMITS,
        )
        yield lambda: ChargingMachine(server, runner.run)
        runner.run(server.database.close())


def test_any_operation_sequence_keeps_the_expected_credits(create_machine):
    run_state_machine_as_test(
        create_machine, settings=settings(max_examples=25, stateful_step_count=30)
    )
