"""The answer format. These models validate the model's reply and describe the API's response."""

from typing import Annotated, Any, Generic, Literal, Self, TypeVar
from uuid import UUID

from pydantic import ConfigDict, Field, StringConstraints, model_validator

from app.answers.enums import Hazard, Severity, Topic
from app.schemas import NO_NUL_PATTERN, ApiModel

Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=NO_NUL_PATTERN)]
RequiredText = Annotated[Text, StringConstraints(min_length=1)]
Euros = Annotated[float, Field(ge=0, allow_inf_nan=False)]


class ClosedModel(ApiModel):
    model_config = ConfigDict(extra="forbid")


class LikelyCause(ClosedModel):
    title: RequiredText
    explanation: RequiredText


class CallPro(ClosedModel):
    who: Text
    when: Text


class PriceRange(ClosedModel):
    min: Euros
    max: Euros
    note: Text

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.min > self.max:
            raise ValueError("min must not exceed max")
        return self


class Recipe(ClosedModel):
    name: RequiredText
    steps: list[RequiredText] = Field(min_length=1)
    minutes: int = Field(ge=1)


class CarExtras(ClosedModel):
    can_drive: Literal["yes", "caution", "no"]
    ask_garage: list[RequiredText]


class HomeExtras(ClosedModel):
    pass


class PlantsExtras(ClosedModel):
    water_every_days: int = Field(ge=1)


class PetsExtras(ClosedModel):
    visit: Literal["watch", "vetToday"]


class SellExtras(ClosedModel):
    ask_price: Euros
    listing_text: RequiredText


class CookExtras(ClosedModel):
    recipes: list[Recipe] = Field(min_length=1)


ExtrasT = TypeVar("ExtrasT", bound=ClosedModel)


class AnswerContent(ClosedModel, Generic[ExtrasT]):
    likely: LikelyCause
    alternatives: list[RequiredText]
    severity: Severity
    safety_flag: bool
    diy_steps: list[RequiredText]
    call_pro: CallPro
    price_range_eur: PriceRange | None = Field(alias="priceRangeEUR")
    extras: ExtrasT

    @model_validator(mode="after")
    def check_call_pro(self) -> Self:
        is_optional = isinstance(self.extras, SellExtras | CookExtras)
        if not is_optional and not (self.call_pro.who and self.call_pro.when):
            raise ValueError("callPro may be blank only in sell and cook answers")
        return self


class AnswerResponse(AnswerContent[ExtrasT], Generic[ExtrasT]):
    question_id: UUID


class ModelReply(ClosedModel, Generic[ExtrasT]):
    hazard: Hazard | None
    answer: AnswerContent[ExtrasT] | None


REPLY_TYPES: dict[Topic, type[ModelReply[Any]]] = {
    Topic.CAR: ModelReply[CarExtras],
    Topic.HOME: ModelReply[HomeExtras],
    Topic.PLANTS: ModelReply[PlantsExtras],
    Topic.PETS: ModelReply[PetsExtras],
    Topic.SELL: ModelReply[SellExtras],
    Topic.COOK: ModelReply[CookExtras],
}
