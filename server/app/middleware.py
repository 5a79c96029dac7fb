"""ASGI middleware for what every request shares."""

import secrets
import time

import structlog
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars, clear_contextvars

from app.database import is_outage
from app.errors import ApiError, ErrorCode, create_error_response
from app.logs import get_elapsed_ms

logger = structlog.get_logger()


class RequestMiddleware:
    """Adds the request id and `no-store`, types unhandled errors, and logs the request."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        start = time.perf_counter()
        request_id = secrets.token_hex(8)
        status: int | None = None
        clear_contextvars()
        bind_contextvars(request_id=request_id)

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [
                    *message["headers"],
                    (b"cache-control", b"no-store"),
                    (b"x-request-id", request_id.encode()),
                ]
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            logger.exception("request_failed")
            if status is None:
                code = (
                    ErrorCode.SERVICE_UNAVAILABLE if is_outage(error) else ErrorCode.INTERNAL_ERROR
                )
                await create_error_response(ApiError(code))(scope, receive, send_with_headers)

        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status,
            duration_ms=get_elapsed_ms(start),
        )


class BodyLimitMiddleware:
    """Answers 413 as soon as a body's declared or received size exceeds its path's limit."""

    def __init__(self, app: ASGIApp, default_bytes: int, bytes_by_path: dict[str, int]) -> None:
        self.app = app
        self.default_bytes = default_bytes
        self.bytes_by_path = bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = self.bytes_by_path.get(path, self.default_bytes)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
                raise HTTPException(413)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise HTTPException(413)
            return message

        await self.app(scope, receive_within_limit, send)
