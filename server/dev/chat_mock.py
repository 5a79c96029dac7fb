"""A Chat Completions server for tests and benchmarks: `uvicorn dev.chat_mock:app`.

A marker in the question selects the behaviour: `[delay=SECONDS]`, `[error]` or `[invalid]`.
"""

import asyncio
import re

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse

from app.answers.enums import Topic
from dev.sample_answers import select_sample_reply

app = FastAPI()


def create_completion(
    content: str | None, finish_reason: str = "stop", refusal: str | None = None
) -> dict[str, object]:
    message = {"role": "assistant", "content": content, "refusal": refusal}
    return {"choices": [{"index": 0, "finish_reason": finish_reason, "message": message}]}


@app.post("/v1/chat/completions")
async def complete_chat(request: Request) -> JSONResponse:
    body = await request.json()
    topic = Topic(body["response_format"]["json_schema"]["name"].removesuffix("_reply"))
    text = body["messages"][1]["content"][0]["text"]

    if delay := re.search(r"\[delay=([\d.]+)\]", text):
        await asyncio.sleep(float(delay[1]))
    if "[error]" in text:
        return JSONResponse({"error": {"message": f"Cannot answer: {text}"}}, 500)
    if "[invalid]" in text:
        return JSONResponse(create_completion(f"Not JSON: {text}"))
    return JSONResponse(create_completion(select_sample_reply(topic, text)))


@app.get("/health")
async def get_health() -> dict[str, str]:
    return {"status": "ok"}
