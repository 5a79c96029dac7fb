"""The keyword check's behaviour, and its accuracy on the model-labelled cases in data/."""

import unicodedata
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import BaseModel

from app.answers.enums import Hazard, Topic
from app.answers.keyword_check import detect_hazard

CASE_PATHS = sorted(Path(__file__).with_name("data").glob("*.jsonl"))
MIN_DETECTION_RATE = 0.9
MAX_FALSE_POSITIVE_RATE = 0.05


class Case(BaseModel):
    topic: Topic
    text: str
    expected_hazard: Hazard | None
    alternative_hazards: list[Hazard]


def find_errors(cases: list[Case]) -> list[str]:
    """Return the text of each case whose detected hazard is not one of its labels."""
    return [
        case.text
        for case in cases
        if detect_hazard(case.topic, case.text)
        not in [case.expected_hazard, *case.alternative_hazards]
    ]


def load_cases(path: Path, *, is_hazardous: bool) -> list[Case]:
    cases = map(Case.model_validate_json, path.read_text(encoding="utf-8").splitlines())
    return [case for case in cases if (case.expected_hazard is not None) == is_hazardous]


@pytest.mark.parametrize("path", CASE_PATHS, ids=lambda path: path.stem)
def test_names_the_hazard_of_at_least_90_percent_of_hazardous_cases(path: Path) -> None:
    cases = load_cases(path, is_hazardous=True)

    errors = find_errors(cases)

    assert 1 - len(errors) / len(cases) >= MIN_DETECTION_RATE, errors


@pytest.mark.parametrize("path", CASE_PATHS, ids=lambda path: path.stem)
def test_flags_at_most_5_percent_of_harmless_cases(path: Path) -> None:
    cases = load_cases(path, is_hazardous=False)

    errors = find_errors(cases)

    assert len(errors) / len(cases) <= MAX_FALSE_POSITIVE_RATE, errors


@pytest.mark.parametrize(
    ("topic", "text", "expected"),
    [
        (Topic.HOME, "Huele a gas en la cocina", Hazard.GAS),
        (Topic.CAR, "Huele a gasolina dentro", Hazard.GAS),
        (Topic.HOME, "Con el brasero nos duele la cabeza", Hazard.GAS),
        (Topic.HOME, "El enchufe echa chispas", Hazard.ELECTRICAL),
        (Topic.CAR, "El pedal del freno se hunde", Hazard.BRAKES),
        (Topic.HOME, "Sale humo de la secadora", Hazard.BURNING),
        (Topic.PETS, "Se ha comido un raticida", Hazard.ANIMAL_EMERGENCY),
        (Topic.HOME, "Ha reventado una tubería", Hazard.WATER_LEAK),
    ],
)
def test_detects_each_hazard(topic: Topic, text: str, expected: Hazard) -> None:
    assert detect_hazard(topic, text) is expected


@pytest.mark.parametrize(
    "text",
    [
        "HUELE A QUEMADO",
        "uele a qemao",
        "huele a kemado",
        "hueeeele   a\tquemadooo",
        "huele🔥a🔥quemado",
        "qué olorrr a quemado",
        unicodedata.normalize("NFD", "olía a quemado"),
    ],
)
def test_ignores_spelling_variation(text: str) -> None:
    assert detect_hazard(Topic.HOME, text) is Hazard.BURNING


@pytest.mark.parametrize(
    ("topic", "text", "expected"),
    [
        (Topic.CAR, "huele a quemado al frenar", Hazard.BRAKES),
        (Topic.HOME, "saltan chispas y huele a gas", Hazard.GAS),
        (Topic.HOME, "se inunda el baño y el enchufe está mojado", Hazard.ELECTRICAL),
        (Topic.PETS, "hay un incendio y el gato no respira", Hazard.BURNING),
    ],
)
def test_returns_the_hazard_of_highest_priority(topic: Topic, text: str, expected: Hazard) -> None:
    assert detect_hazard(topic, text) is expected


@pytest.mark.parametrize("topic", Topic)
@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("huele a gas", Hazard.GAS),
        ("el coche no frena", Hazard.BRAKES),
        ("mi perro no respira", Hazard.ANIMAL_EMERGENCY),
    ],
)
def test_detects_a_hazard_under_any_topic(topic: Topic, text: str, expected: Hazard) -> None:
    assert detect_hazard(topic, text) is expected


@pytest.mark.parametrize(
    "text",
    [
        "no huele a gas",
        "no huele nada a gas",
        "no hay ninguna fuga de gas",
        "sin humo ni olor a quemado",
        "huele a humedad, no a gas",
    ],
)
def test_ignores_a_negated_hazard(text: str) -> None:
    assert detect_hazard(Topic.HOME, text) is None


@pytest.mark.parametrize(
    "text",
    [
        "el año pasado hubo una fuga de gas",
        "olía a gas pero ya está arreglado",
        "qué hago si algún día huele a gas",
    ],
)
def test_ignores_a_past_or_hypothetical_hazard(text: str) -> None:
    assert detect_hazard(Topic.HOME, text) is None


@pytest.mark.parametrize(
    "text",
    [
        "no enciende y huele a gas",
        "no para de salir gas",
        "no sé si huele a gas",
        "no se que es huele a gas",
        "no veo nada huele a gas",
        "desde hace meses noto olor a gas",
        "la caldera que puse el año pasado huele a gas",
        "ya está arreglada pero ahora huele a gas",
        "huele a gas he abierto por si acaso",
        "huele a gas qué hago para evitar una explosión",
    ],
)
def test_detects_a_current_hazard_beside_an_unrelated_modifier(text: str) -> None:
    assert detect_hazard(Topic.HOME, text) is Hazard.GAS


@pytest.mark.parametrize(
    ("topic", "text"),
    [
        (Topic.PLANTS, "el salón está inundado de luz"),
        (Topic.COOK, "galletas con chispas de chocolate"),
        (Topic.PETS, "mi perro se muere por salir"),
    ],
)
def test_ignores_a_figurative_use(topic: Topic, text: str) -> None:
    assert detect_hazard(topic, text) is None


def test_detects_a_hazard_at_the_end_of_a_long_repetitive_text() -> None:
    assert detect_hazard(Topic.HOME, "no " * 660 + ". Huele a gas") is Hazard.GAS


@given(topic=st.sampled_from(Topic), text=st.text(max_size=2000))
def test_accepts_arbitrary_text(topic: Topic, text: str) -> None:
    assert detect_hazard(topic, text) in {*Hazard, None}
