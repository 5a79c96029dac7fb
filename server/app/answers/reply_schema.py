"""Derives each topic's strict JSON schema from the models that validate the reply."""

from functools import cache
from typing import Any

from app.answers.enums import Topic
from app.answers.schemas import REPLY_TYPES

JsonSchema = dict[str, Any]


def simplify_schema(schema: JsonSchema, definitions: dict[str, JsonSchema]) -> JsonSchema:
    """Inline references and keep only the keywords that every Chat Completions server accepts."""
    if "$ref" in schema:
        return simplify_schema(definitions[schema["$ref"].rpartition("/")[2]], definitions)
    if "anyOf" in schema:
        return {"anyOf": [simplify_schema(option, definitions) for option in schema["anyOf"]]}
    if schema["type"] == "array":
        return {"type": "array", "items": simplify_schema(schema["items"], definitions)}
    if schema["type"] == "object":
        properties = schema["properties"]
        return {
            "type": "object",
            "properties": {
                name: simplify_schema(properties[name], definitions) for name in properties
            },
            "required": list(properties),
            "additionalProperties": False,
        }
    return {keyword: schema[keyword] for keyword in ("type", "enum") if keyword in schema}


@cache
def get_reply_schema(topic: Topic) -> JsonSchema:
    schema = REPLY_TYPES[topic].model_json_schema()
    return simplify_schema(schema, schema["$defs"])
