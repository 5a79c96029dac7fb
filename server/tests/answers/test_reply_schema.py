import json

import pytest

from app.answers.enums import Topic
from app.answers.prompts import get_system_prompt
from app.answers.reply_schema import get_reply_schema

PORTABLE_KEYWORDS = {
    "type",
    "properties",
    "required",
    "additionalProperties",
    "items",
    "enum",
    "anyOf",
}


def list_subschemas(schema):
    children = [*schema.get("properties", {}).values(), *schema.get("anyOf", [])]
    children += [schema["items"]] if "items" in schema else []
    return [schema, *(descendant for child in children for descendant in list_subschemas(child))]


@pytest.mark.parametrize("topic", Topic)
def test_schema_uses_only_portable_keywords(topic):
    assert set().union(*list_subschemas(get_reply_schema(topic))) <= PORTABLE_KEYWORDS


@pytest.mark.parametrize("topic", Topic)
def test_every_object_is_closed_and_fully_required(topic):
    objects = [item for item in list_subschemas(get_reply_schema(topic)) if "properties" in item]

    assert all(item["additionalProperties"] is False for item in objects)
    assert all(item["required"] == list(item["properties"]) for item in objects)


@pytest.mark.parametrize("topic", Topic)
def test_prompt_ends_with_the_schema(topic):
    assert json.loads(get_system_prompt(topic).splitlines()[-1]) == get_reply_schema(topic)
