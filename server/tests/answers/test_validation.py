import pytest

from app.answers.enums import FailureCode, Topic
from app.answers.model import ModelCallError
from app.answers.validation import parse_reply
from tests.support.replies import EXTRAS, create_reply

BLANK_CALL_PRO = {"who": "", "when": ""}

INVALID_FIELDS = {
    "blank title": ("car", {"likely": {"title": " \n", "explanation": "Patina."}}),
    "blank step": ("car", {"diySteps": [""]}),
    "blank professional": ("home", {"callPro": BLANK_CALL_PRO}),
    "NUL": ("car", {"diySteps": ["a\x00b"]}),
    "lone surrogate": ("car", {"diySteps": ["a\ud83cb"]}),
    "min above max": ("car", {"priceRangeEUR": {"min": 9, "max": 8, "note": ""}}),
    "negative price": ("car", {"priceRangeEUR": {"min": -1, "max": 8, "note": ""}}),
    "infinite price": ("car", {"priceRangeEUR": {"min": 1, "max": float("inf"), "note": ""}}),
    "text for a boolean": ("car", {"safetyFlag": "no"}),
    "unknown field": ("car", {"confidence": 1}),
    "extras of another topic": ("car", {"extras": EXTRAS["pets"]}),
    "zero watering interval": ("plants", {"extras": {"waterEveryDays": 0}}),
    "negative asking price": ("sell", {"extras": {"askPrice": -1, "listingText": "Sofá"}}),
    "blank listing": ("sell", {"extras": {"askPrice": 1, "listingText": " "}}),
    "no recipe": ("cook", {"extras": {"recipes": []}}),
}


@pytest.mark.parametrize(("topic", "fields"), INVALID_FIELDS.values(), ids=INVALID_FIELDS)
def test_invalid_answer_is_bad_output(topic, fields):
    with pytest.raises(ModelCallError) as raised:
        parse_reply(Topic(topic), create_reply(topic, **fields))

    assert raised.value.code is FailureCode.BAD_OUTPUT


@pytest.mark.parametrize("topic", [Topic.SELL, Topic.COOK])
def test_professional_may_be_blank_where_none_is_needed(topic):
    outcome = parse_reply(topic, create_reply(topic, callPro=BLANK_CALL_PRO))

    assert outcome.result.call_pro.who == ""
