"""The interface to the language model."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from app.answers.enums import FailureCode, Topic


@dataclass(frozen=True)
class ModelRequest:
    question_id: UUID
    topic: Topic
    text: str
    photo: bytes | None


class ModelCallError(Exception):
    """The call gave no complete reply. `cause` is logged, so it must hold no user data."""

    def __init__(self, code: FailureCode, cause: str) -> None:
        super().__init__(cause)
        self.code = code
        self.cause = cause


class LanguageModel(Protocol):
    async def complete(self, request: ModelRequest) -> str:
        """Return the reply's unvalidated text, or raise ModelCallError."""
