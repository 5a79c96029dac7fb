"""The development entry point: `uvicorn dev.main:app`."""

from app.answers.chat_completions import ChatCompletionsModel
from app.logs import configure_logging
from app.settings import ModelSettings, load_optional_settings, load_settings
from dev.factory import DevSettings, create_dev_app

settings = load_settings(DevSettings)
model_settings = load_optional_settings(ModelSettings)

configure_logging()
app = create_dev_app(settings, ChatCompletionsModel(model_settings) if model_settings else None)
