"""The language model behind a Chat Completions endpoint."""

from base64 import b64encode

import httpx2
from openai import APIStatusError, AsyncOpenAI, DefaultAioHttpClient
from openai.types.chat import ChatCompletion, ChatCompletionContentPartParam
from openai.types.chat.completion_create_params import CompletionCreateParamsNonStreaming

from app.answers.enums import FailureCode
from app.answers.model import ModelCallError, ModelRequest
from app.answers.prompts import get_system_prompt
from app.answers.reply_schema import get_reply_schema
from app.settings import ModelSettings

MAX_COMPLETION_TOKENS = 4096


def create_user_content(request: ModelRequest) -> list[ChatCompletionContentPartParam]:
    content: list[ChatCompletionContentPartParam] = [{"type": "text", "text": request.text}]
    if request.photo is not None:
        url = f"data:image/jpeg;base64,{b64encode(request.photo).decode()}"
        content.append({"type": "image_url", "image_url": {"url": url}})
    return content


def create_body(model_name: str, request: ModelRequest) -> CompletionCreateParamsNonStreaming:
    return {
        "model": model_name,
        "messages": [
            {"role": "system", "content": get_system_prompt(request.topic)},
            {"role": "user", "content": create_user_content(request)},
        ],
        "response_format": {
            "type": "json_schema",
            "json_schema": {
                "name": f"{request.topic}_reply",
                "strict": True,
                "schema": get_reply_schema(request.topic),
            },
        },
        "max_completion_tokens": MAX_COMPLETION_TOKENS,
        "store": False,
    }


class ChatCompletionsModel:
    def __init__(
        self, settings: ModelSettings, http_client: httpx2.AsyncClient | None = None
    ) -> None:
        self._model_name = settings.name
        self._client = AsyncOpenAI(
            base_url=str(settings.base_url),
            # The client requires a key, and would otherwise read OPENAI_API_KEY.
            api_key=settings.api_key.get_secret_value() if settings.api_key else "none",
            max_retries=0,
            # The caller's deadline covers the whole call.
            timeout=None,
            # The default transport's cost per call grows with the number of calls in progress.
            http_client=http_client or DefaultAioHttpClient(),
        )

    async def complete(self, request: ModelRequest) -> str:
        body = create_body(self._model_name, request)
        try:
            # `chat.completions.create` would spend milliseconds converting this JSON-ready body.
            completion = await self._client.post(
                "/chat/completions", body=body, cast_to=ChatCompletion
            )
        except APIStatusError as error:
            raise ModelCallError(FailureCode.MODEL_ERROR, f"HTTP {error.status_code}") from None

        choice = completion.choices[0]
        if choice.message.refusal:
            raise ModelCallError(FailureCode.MODEL_ERROR, "refusal")
        if choice.finish_reason != "stop":
            is_truncated = choice.finish_reason == "length"
            code = FailureCode.BAD_OUTPUT if is_truncated else FailureCode.MODEL_ERROR
            raise ModelCallError(code, f"finish_reason {choice.finish_reason}")
        return choice.message.content or ""
