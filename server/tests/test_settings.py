import pytest

from app.database import remove_unsupported_options
from app.settings import (
    AppleSettings,
    ModelSettings,
    Settings,
    SmtpSettings,
    load_optional_settings,
    load_settings,
)


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    environment = {"DATABASE_URL": "postgres://localhost/atino", "PHOTO_DIRECTORY": "photos"}
    monkeypatch.setattr("os.environ", environment)
    for settings_type in (Settings, AppleSettings, ModelSettings, SmtpSettings):
        monkeypatch.setitem(settings_type.model_config, "env_file", None)
    return environment


def test_model_timeout_defaults_to_45_seconds():
    assert load_settings(Settings).model_timeout_seconds == 45


def test_allowance_defaults_to_100():
    assert load_settings(Settings).pro_monthly_allowance == 100


@pytest.mark.parametrize(
    ("settings_type", "variable", "value"),
    [
        (Settings, "DATABASE_URL", ""),
        (Settings, "DATABASE_URL", "mysql://localhost/atino"),
        (Settings, "PHOTO_DIRECTORY", ""),
        (Settings, "BILLING_PUBLIC_KEY", "not a key"),
        (AppleSettings, "APPLE_PRIVATE_KEY", "not a key"),
        (ModelSettings, "MODEL_BASE_URL", ""),
    ],
)
def test_invalid_setting_exits_with_one_line_that_names_it(
    environment, settings_type, variable, value
):
    environment[variable] = value

    with pytest.raises(SystemExit, match=rf"\A.*{variable}.*\Z"):
        load_settings(settings_type)


def test_unset_optional_group_is_none():
    assert load_optional_settings(SmtpSettings) is None


def test_other_variables_in_the_env_file_do_not_enable_a_group(tmp_path, monkeypatch):
    env_file = tmp_path / ".env"
    env_file.write_text("DATABASE_URL=postgresql:///atino\nMODEL_TIMEOUT_SECONDS=5\nMODEL_NAME=\n")
    monkeypatch.setitem(ModelSettings.model_config, "env_file", env_file)

    assert load_optional_settings(ModelSettings) is None


def test_incomplete_optional_group_exits(environment):
    environment["SMTP_HOST"] = "localhost"

    with pytest.raises(SystemExit, match="SMTP_PASSWORD"):
        load_optional_settings(SmtpSettings)


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("postgres://a:p%40ss@localhost/db", "postgres://a:p%40ss@localhost/db"),
        ("postgresql:///db?host=/run/postgresql", "postgresql:///db?host=%2Frun%2Fpostgresql"),
        ("postgres:///db?sslmode=require&connect_timeout=9", "postgres:///db?sslmode=require"),
    ],
)
def test_database_url_loses_only_unsupported_options(url, expected):
    assert remove_unsupported_options(url) == expected
