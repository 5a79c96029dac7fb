from dataclasses import dataclass
from typing import Any

from pydantic import ValidationError

from app.answers.enums import FailureCode, Hazard, Topic
from app.answers.model import ModelCallError
from app.answers.schemas import REPLY_TYPES, AnswerContent


@dataclass(frozen=True)
class Outcome:
    result: AnswerContent[Any] | FailureCode
    hazard: Hazard | None = None


def parse_reply(topic: Topic, reply_text: str) -> Outcome:
    try:
        reply = REPLY_TYPES[topic].model_validate_json(reply_text, strict=True)
    except ValidationError as error:
        error_types = sorted({item["type"] for item in error.errors()})
        raise ModelCallError(FailureCode.BAD_OUTPUT, ", ".join(error_types)) from None
    return Outcome(reply.answer or FailureCode.UNANSWERABLE, reply.hazard)
