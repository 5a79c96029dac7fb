from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from app.dependencies import Context
from app.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(context: Context) -> HealthResponse:
    async with context.database.read() as db:
        await db.exec(select(1))
    return HealthResponse(status="ok")
