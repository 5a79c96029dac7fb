"""Base types of request and response bodies."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL in text or JSONB.
NO_NUL_PATTERN = r"^[^\x00]*$"


class ApiModel(BaseModel):
    """A body whose JSON field names are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )
