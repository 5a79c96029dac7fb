"""Rules that hold for every answer, whatever the model wrote."""

from typing import Any

from app.answers.enums import Hazard, Severity
from app.answers.schemas import AnswerContent, CarExtras, CookExtras, PetsExtras


def select_hazard(*candidates: Hazard | None) -> Hazard | None:
    """Return the candidate with the highest priority."""
    return next((hazard for hazard in Hazard if hazard in candidates), None)


def apply_safety_rules(original: AnswerContent[Any], hazard: Hazard | None) -> AnswerContent[Any]:
    answer = original.model_copy(deep=True)
    extras = answer.extras
    is_urgent = answer.severity is Severity.URGENT

    if hazard or is_urgent:
        answer.safety_flag = True
    if answer.safety_flag and not is_urgent:
        answer.severity = Severity.HIGH
    if isinstance(extras, CarExtras) and answer.safety_flag:
        # Every hazard's banner says to stop, so the verdict must not contradict it.
        if hazard or is_urgent:
            extras.can_drive = "no"
        elif extras.can_drive == "yes":
            extras.can_drive = "caution"
    if isinstance(extras, PetsExtras) and (hazard is Hazard.ANIMAL_EMERGENCY or is_urgent):
        extras.visit = "vetToday"
    if isinstance(extras, CookExtras):
        answer.price_range_eur = None
    return answer
