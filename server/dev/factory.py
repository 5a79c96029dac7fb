"""Builds the application with fakes for every external service."""

from dataclasses import replace
from pathlib import Path

from fastapi import FastAPI

from app.answers.model import LanguageModel
from app.database import Database
from app.factory import create_app
from app.rate_limits.service import RateLimits
from app.settings import SERVER_DIRECTORY, Settings
from dev.console_mailer import ConsoleMailer
from dev.fake_apple import FakeApple
from dev.fake_model import FakeModel
from dev.fake_store import FakeStore
from dev.router import create_dev_router

RAISED_RATE_LIMITS = RateLimits(
    **{name: replace(limit, max_count=100_000) for name, limit in vars(RateLimits()).items()}
)


class DevSettings(Settings):
    photo_directory: Path = SERVER_DIRECTORY / ".data" / "photos"
    fake_model_latency_seconds: float = 2


def create_dev_app(settings: DevSettings, real_model: LanguageModel | None = None) -> FastAPI:
    database = Database(settings.database_url)
    fake_model = FakeModel(database, settings.fake_model_latency_seconds)
    store = FakeStore(settings.pro_product_id)
    mailer = ConsoleMailer()
    app = create_app(
        settings=settings.model_copy(update={"billing_public_key": store.public_key}),
        database=database,
        model=real_model or fake_model,
        rate_limits=RAISED_RATE_LIMITS,
        apple=FakeApple(),
        mailer=mailer,
    )
    app.include_router(create_dev_router(fake_model, store, mailer))
    return app
