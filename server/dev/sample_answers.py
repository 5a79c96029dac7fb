"""Selects the development model's reply from the samples in sample_answer_data/."""

import json
import re
import unicodedata
from functools import cache
from pathlib import Path
from typing import Any

from app.answers.enums import Hazard, Topic
from app.answers.keyword_check import detect_hazard
from app.answers.schemas import ClosedModel

DATA_DIRECTORY = Path(__file__).with_name("sample_answer_data")


class Sample(ClosedModel):
    """An answer and the questions that it fits. A keyword matches at the start of a word."""

    hazard: Hazard | None = None
    keywords: tuple[str, ...] = ()
    required_keywords: tuple[str, ...] = ()
    answer: dict[str, Any]


class TopicSamples(ClosedModel):
    general_answer: dict[str, Any]
    general_hazard_answer: dict[str, Any]
    samples: list[Sample]


@cache
def load_topic_samples(topic: Topic) -> TopicSamples:
    return TopicSamples.model_validate_json((DATA_DIRECTORY / f"{topic}.json").read_bytes())


def normalize_text(text: str) -> str:
    """Return the words of text in lower case and without accents, each preceded by a space."""
    unaccented = re.sub(r"[\u0300-\u036f]", "", unicodedata.normalize("NFD", text.lower()))
    return "".join(f" {word}" for word in re.findall(r"\w+", unaccented))


def count_keyword_matches(sample: Sample, normalized_text: str) -> int:
    """Return the number of keywords in normalized_text, or 0 if a required one is missing."""
    if any(normalize_text(keyword) not in normalized_text for keyword in sample.required_keywords):
        return 0
    keywords = sample.keywords + sample.required_keywords
    return sum(normalize_text(keyword) in normalized_text for keyword in keywords)


def select_answer(topic: Topic, text: str, hazard: Hazard | None) -> dict[str, Any]:
    topic_samples = load_topic_samples(topic)
    normalized_text = normalize_text(text)
    candidates = [sample for sample in topic_samples.samples if sample.hazard is hazard]
    best_sample = max(
        candidates, key=lambda sample: count_keyword_matches(sample, normalized_text), default=None
    )
    if hazard:
        return best_sample.answer if best_sample else topic_samples.general_hazard_answer
    if best_sample and count_keyword_matches(best_sample, normalized_text):
        return best_sample.answer
    return topic_samples.general_answer


def select_sample_reply(topic: Topic, text: str) -> str:
    """Return the JSON text of a model reply, {hazard, answer}, that fits the question.

    The keyword check supplies the hazard, so that "no huele a gas" gets no gas answer.
    """
    hazard = detect_hazard(topic, text)
    reply = {"hazard": hazard, "answer": select_answer(topic, text, hazard)}
    return json.dumps(reply, ensure_ascii=False)
