"""The production entry point: `uvicorn app.main:app`."""

import gc

import httpx2

from app.answers.chat_completions import ChatCompletionsModel
from app.auth.apple import AppleClient
from app.auth.mailer import SmtpMailer
from app.database import Database
from app.factory import create_app
from app.logs import configure_logging
from app.rate_limits.service import RateLimits
from app.settings import (
    AppleSettings,
    ModelSettings,
    Settings,
    SmtpSettings,
    load_optional_settings,
    load_settings,
)

settings = load_settings(Settings)
model_settings = load_settings(ModelSettings)
apple_settings = load_optional_settings(AppleSettings)
smtp_settings = load_optional_settings(SmtpSettings)

configure_logging()
app = create_app(
    settings=settings,
    database=Database(settings.database_url),
    model=ChatCompletionsModel(model_settings),
    rate_limits=RateLimits(),
    apple=AppleClient(apple_settings, httpx2.AsyncClient()) if apple_settings else None,
    mailer=SmtpMailer(smtp_settings) if smtp_settings else None,
)

# Spares the long-lived start-up objects from every full collection, which would stall polls.
gc.freeze()
