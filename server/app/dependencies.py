"""FastAPI dependencies."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.sessions import find_session_user_id
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.hashing import hash_text

read_bearer = HTTPBearer(auto_error=False)


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


async def get_token_hash(
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(read_bearer)],
) -> str:
    if bearer is None:
        raise ApiError(ErrorCode.INVALID_SESSION)
    return hash_text(bearer.credentials)


Context = Annotated[AppContext, Depends(get_context)]
ClientAddress = Annotated[str, Depends(get_client_address)]
TokenHash = Annotated[str, Depends(get_token_hash)]


async def get_user_id(context: Context, token_hash: TokenHash) -> UUID:
    async with context.database.read() as db:
        user_id = await find_session_user_id(db, token_hash)
    if user_id is None:
        raise ApiError(ErrorCode.INVALID_SESSION)
    return user_id


UserId = Annotated[UUID, Depends(get_user_id)]
