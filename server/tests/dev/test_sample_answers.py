"""The development model's sample replies."""

import json
from typing import Any

import pytest

from app.answers.enums import Hazard, Severity, Topic
from app.answers.schemas import REPLY_TYPES, AnswerContent, ModelReply
from dev.sample_answers import load_topic_samples, select_sample_reply

BRAKES_QUESTION = "Huele a quemado al frenar y el coche se va un poco hacia la derecha"
APPETITE_QUESTION = "Mi gata lleva dos días sin comer"
SOFA_QUESTION = "Sofá gris de tres plazas, cuatro años, sin manchas y con fundas lavables"


def list_answers(topic: Topic) -> list[dict[str, Any]]:
    topic_samples = load_topic_samples(topic)
    return [
        topic_samples.general_answer,
        topic_samples.general_hazard_answer,
        *(sample.answer for sample in topic_samples.samples),
    ]


ALL_ANSWERS = [
    pytest.param(topic, answer, id=f"{topic}-{index}")
    for topic in Topic
    for index, answer in enumerate(list_answers(topic))
]


def get_reply(topic: Topic, text: str) -> ModelReply[Any]:
    return REPLY_TYPES[topic].model_validate_json(select_sample_reply(topic, text), strict=True)


def get_answer(topic: Topic, text: str) -> AnswerContent[Any]:
    answer = get_reply(topic, text).answer
    assert answer is not None
    return answer


@pytest.mark.parametrize(("topic", "answer"), ALL_ANSWERS)
def test_sample_matches_the_reply_schema(topic: Topic, answer: dict[str, Any]) -> None:
    reply_json = json.dumps({"hazard": None, "answer": answer})

    assert REPLY_TYPES[topic].model_validate_json(reply_json, strict=True).answer is not None


@pytest.mark.parametrize(("topic", "answer"), ALL_ANSWERS)
def test_explanation_has_at_most_one_bold_phrase(topic: Topic, answer: dict[str, Any]) -> None:
    assert answer["likely"]["explanation"].count("**") in {0, 2}


@pytest.mark.parametrize("answer", list_answers(Topic.COOK))
def test_cook_answer_has_no_price_range(answer: dict[str, Any]) -> None:
    assert answer["priceRangeEUR"] is None


@pytest.mark.parametrize(
    ("topic", "text", "expected_title"),
    [
        (
            Topic.CAR,
            "Al arrancar en frío suena un chirrido agudo que se quita a los pocos minutos.",
            "La correa de accesorios patina",
        ),
        (Topic.CAR, BRAKES_QUESTION, "Una pinza de freno se ha quedado agarrotada"),
        (
            Topic.HOME,
            "El grifo de la cocina gotea aunque lo cierre bien.",
            "El cartucho del grifo está gastado",
        ),
        (
            Topic.HOME,
            "El radiador del dormitorio solo calienta por la parte de abajo",
            "El radiador tiene aire dentro",
        ),
        (
            Topic.PLANTS,
            "A mi monstera se le están poniendo amarillas las hojas de abajo. "
            "Está en el salón y la riego cada tres días.",
            "Le sobra agua",
        ),
        (
            Topic.PETS,
            "Mi perro, de 4 años, se rasca mucho las orejas y sacude la cabeza.",
            "Puede ser una otitis",
        ),
        (Topic.PETS, APPETITE_QUESTION, "Algo le duele o le da náuseas"),
        (Topic.SELL, SOFA_QUESTION, "Se venderá rápido si ajustas el precio"),
        (
            Topic.COOK,
            "Tengo huevos, calabacín y queso. Somos dos y tengo 20 minutos.",
            "Tortilla de calabacín y queso",
        ),
    ],
)
def test_example_question_gets_its_answer(topic: Topic, text: str, expected_title: str) -> None:
    assert get_answer(topic, text).likely.title == expected_title


@pytest.mark.parametrize(
    ("topic", "text", "expected_hazard", "expected_title_word"),
    [
        (Topic.HOME, "Huele a gas en la cocina", Hazard.GAS, "gas"),
        (Topic.HOME, "El enchufe echa chispas", Hazard.ELECTRICAL, "contacto"),
        (Topic.HOME, "La secadora huele a quemado", Hazard.BURNING, "recalentando"),
        (Topic.HOME, "Se me inunda el baño", Hazard.WATER_LEAK, "tubería"),
        (Topic.CAR, "El pedal del freno se hunde", Hazard.BRAKES, "presión"),
        (Topic.CAR, "Sale humo del capó", Hazard.BURNING, "caliente"),
        (Topic.CAR, "Huele mucho a gasolina", Hazard.GAS, "combustible"),
        (Topic.PETS, "Mi perro no reacciona", Hazard.ANIMAL_EMERGENCY, "urgencia"),
        (Topic.PETS, "Se ha comido un raticida", Hazard.ANIMAL_EMERGENCY, "intoxicado"),
        (Topic.COOK, "Tengo huevos pero huele a gas", Hazard.GAS, "seguridad"),
    ],
)
def test_hazardous_question_gets_the_answer_for_its_hazard(
    topic: Topic, text: str, expected_hazard: Hazard, expected_title_word: str
) -> None:
    assert get_reply(topic, text).hazard is expected_hazard
    assert expected_title_word in get_answer(topic, text).likely.title


def test_negated_hazard_gets_no_hazard_answer() -> None:
    assert not get_answer(Topic.HOME, "El calentador no enciende, no huele a gas").safety_flag


def test_brakes_answer_forbids_driving() -> None:
    answer = get_answer(Topic.CAR, BRAKES_QUESTION)

    assert (answer.severity, answer.extras.can_drive) == (Severity.URGENT, "no")


def test_appetite_loss_answer_requires_a_vet_today() -> None:
    answer = get_answer(Topic.PETS, APPETITE_QUESTION)

    assert (answer.severity, answer.extras.visit) == (Severity.HIGH, "vetToday")


@pytest.mark.parametrize(
    ("text", "expected_price"),
    [(SOFA_QUESTION, 210), ("Vendo mi coche, un Golf de 2019 con 90.000 km", 12500)],
)
def test_sell_answer_has_the_asking_price_of_the_item(text: str, expected_price: int) -> None:
    assert get_answer(Topic.SELL, text).extras.ask_price == expected_price


@pytest.mark.parametrize(
    ("text", "expected_heading"),
    [
        (SOFA_QUESTION, "Sofá gris de 3 plazas"),
        ("Sofá rojo de dos plazas", "Sofá [color] de [número] plazas"),
    ],
)
def test_listing_states_only_facts_from_the_question(text: str, expected_heading: str) -> None:
    assert get_answer(Topic.SELL, text).extras.listing_text.startswith(expected_heading)


def test_selection_ignores_case_and_accents() -> None:
    assert get_answer(Topic.PLANTS, "MI ORQUIDEA").likely.title == "La orquídea está en reposo"


@pytest.mark.parametrize("topic", Topic)
def test_question_without_keywords_gets_the_general_answer(topic: Topic) -> None:
    reply = json.loads(select_sample_reply(topic, "Tengo una duda"))

    assert reply == {"hazard": None, "answer": load_topic_samples(topic).general_answer}
