"""The vocabulary of questions and answers."""

from enum import StrEnum


class Topic(StrEnum):
    CAR = "car"
    HOME = "home"
    PLANTS = "plants"
    PETS = "pets"
    SELL = "sell"
    COOK = "cook"


class Hazard(StrEnum):
    """Declared in descending priority."""

    GAS = "gas"
    ELECTRICAL = "electrical"
    BRAKES = "brakes"
    BURNING = "burning"
    ANIMAL_EMERGENCY = "animal_emergency"
    WATER_LEAK = "water_leak"


class Severity(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"
    URGENT = "urgent"


class FailureCode(StrEnum):
    TIMEOUT = "timeout"
    BAD_OUTPUT = "bad_output"
    MODEL_ERROR = "model_error"
    UNANSWERABLE = "unanswerable"
