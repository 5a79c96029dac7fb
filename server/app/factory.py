"""Builds the application from the external services that an entry point passes in."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app import health
from app.accounts.router import router as accounts_router
from app.answers.model import LanguageModel
from app.auth.apple import AppleGateway
from app.auth.mailer import Mailer
from app.auth.router import router as auth_router
from app.context import AppContext
from app.credits.router import router as credits_router
from app.database import Database
from app.errors import ErrorCode, add_error_handlers, describe_errors
from app.jobs import start_jobs
from app.middleware import BodyLimitMiddleware, RequestMiddleware
from app.photos.jpeg import MAX_PHOTO_BYTES
from app.photos.router import router as photos_router
from app.photos.storage import PhotoStorage
from app.questions.router import router as questions_router
from app.questions.worker import AnswerWorker
from app.rate_limits.service import RateLimits
from app.settings import Settings
from app.subscriptions.router import router as subscriptions_router

MAX_JSON_BYTES = 64 * 1024
MULTIPART_OVERHEAD_BYTES = 4 * 1024


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    context.photo_storage.create_directory()
    jobs = start_jobs(context)
    yield
    for job in jobs:
        job.cancel()
    await asyncio.wait(jobs)
    await context.answer_worker.close()
    await context.database.close()


def create_app(
    *,
    settings: Settings,
    database: Database,
    model: LanguageModel,
    rate_limits: RateLimits,
    apple: AppleGateway | None,
    mailer: Mailer | None,
) -> FastAPI:
    app = FastAPI(
        title="Atino",
        version="1.0.0",
        lifespan=run_background_tasks,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses=describe_errors(
            ErrorCode.PAYLOAD_TOO_LARGE,
            ErrorCode.INVALID_REQUEST,
            ErrorCode.INTERNAL_ERROR,
            ErrorCode.SERVICE_UNAVAILABLE,
        ),
        telemetry={"auto_configure": False},
    )
    photo_storage = PhotoStorage(settings.photo_directory)
    app.state.context = AppContext(
        settings=settings,
        database=database,
        photo_storage=photo_storage,
        answer_worker=AnswerWorker(database, model, photo_storage),
        rate_limits=rate_limits,
        apple=apple,
        mailer=mailer,
    )

    add_error_handlers(app)
    app.add_middleware(
        BodyLimitMiddleware,
        default_bytes=MAX_JSON_BYTES,
        bytes_by_path={"/photos": MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES},
    )
    app.add_middleware(RequestMiddleware)

    # Routes match in order, so the polled one comes first.
    app.include_router(questions_router)
    app.include_router(accounts_router)
    app.include_router(auth_router)
    app.include_router(credits_router)
    app.include_router(photos_router)
    app.include_router(subscriptions_router)
    app.include_router(health.router)
    return app
