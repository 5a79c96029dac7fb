import pytest

from app.answers.enums import Hazard, Topic
from app.answers.safety import apply_safety_rules, select_hazard
from app.answers.validation import parse_reply
from tests.support.replies import create_answer, create_reply


def apply_rules(topic="car", hazard=None, **fields):
    answer = parse_reply(Topic(topic), create_reply(topic, **fields)).result
    return apply_safety_rules(answer, hazard).model_dump(mode="json")


@pytest.mark.parametrize(
    ("keyword_hazard", "model_hazard", "expected"),
    [
        (None, None, None),
        (None, Hazard.BURNING, Hazard.BURNING),
        (Hazard.BRAKES, None, Hazard.BRAKES),
        (Hazard.BRAKES, Hazard.BURNING, Hazard.BRAKES),
        (Hazard.WATER_LEAK, Hazard.ELECTRICAL, Hazard.ELECTRICAL),
    ],
)
def test_higher_priority_hazard_is_selected(keyword_hazard, model_hazard, expected):
    assert select_hazard(keyword_hazard, model_hazard) is expected


def test_harmless_answer_is_unchanged():
    assert apply_rules() == create_answer()


@pytest.mark.parametrize("cause", [{"hazard": Hazard.GAS}, {"severity": "urgent"}])
def test_hazard_or_urgency_forces_the_safety_flag(cause):
    assert apply_rules(**cause)["safetyFlag"] is True


@pytest.mark.parametrize(
    ("severity", "expected"), [("low", "high"), ("medium", "high"), ("urgent", "urgent")]
)
def test_safety_flag_raises_severity_to_at_least_high(severity, expected):
    assert apply_rules(safetyFlag=True, severity=severity)["severity"] == expected


@pytest.mark.parametrize(
    ("cause", "expected"),
    [
        ({"safetyFlag": True}, "caution"),
        ({"hazard": Hazard.BRAKES}, "no"),
        ({"severity": "urgent"}, "no"),
    ],
)
def test_unsafe_car_is_not_drivable_as_usual(cause, expected):
    assert apply_rules(**cause)["extras"]["canDrive"] == expected


@pytest.mark.parametrize("cause", [{"hazard": Hazard.ANIMAL_EMERGENCY}, {"severity": "urgent"}])
def test_animal_emergency_requires_the_vet_today(cause):
    assert apply_rules("pets", **cause)["extras"]["visit"] == "vetToday"


def test_cook_answer_has_no_price_range():
    assert apply_rules("cook")["priceRangeEUR"] is None
