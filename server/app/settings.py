"""Settings, read from the environment or server/.env."""

from pathlib import Path
from typing import Annotated, TypeVar

from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key, load_pem_public_key
from pydantic import AfterValidator, Field, HttpUrl, SecretStr, StringConstraints, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


def check_public_key(pem: str) -> str:
    if not isinstance(load_pem_public_key(pem.encode()), EllipticCurvePublicKey):
        raise ValueError("expected an elliptic curve public key")
    return pem


def check_private_key(pem: SecretStr) -> SecretStr:
    load_pem_private_key(pem.get_secret_value().encode(), password=None)
    return pem


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env", env_ignore_empty=True, extra="ignore"
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[
        str, StringConstraints(strip_whitespace=True, pattern=r"^postgres(ql)?://")
    ] = Field(repr=False)


class Settings(DatabaseSettings):
    photo_directory: Path
    model_timeout_seconds: float = Field(default=45, gt=0)
    pro_monthly_allowance: int = Field(default=100, gt=0)
    pro_product_id: str = "atino.pro.monthly"
    billing_public_key: Annotated[str, AfterValidator(check_public_key)] | None = None


class ModelSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="model_")

    base_url: HttpUrl
    name: str
    api_key: SecretStr | None = None


class AppleSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="apple_")

    client_id: str
    team_id: str
    key_id: str
    private_key: Annotated[SecretStr, AfterValidator(check_private_key)]


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="smtp_")

    host: str
    port: int = 587
    username: str
    password: SecretStr
    sender: str


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the settings, or exit with one line that names each missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        prefix = settings_type.model_config.get("env_prefix", "")
        problems = (
            f"{prefix}{item['loc'][0]}".upper() + f": {item['msg']}" for item in error.errors()
        )
        raise SystemExit(f"Fix the environment or server/.env. {'; '.join(problems)}") from None


def load_optional_settings(settings_type: type[SettingsT]) -> SettingsT | None:
    """Like `load_settings`, but return None when the group's first variable is unset."""
    first_field = next(iter(settings_type.model_fields))
    try:
        return settings_type()
    except ValidationError as error:
        if any(
            item["loc"] == (first_field,) and item["type"] == "missing" for item in error.errors()
        ):
            return None
    return load_settings(settings_type)
