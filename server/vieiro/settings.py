"""Typed configuration, read from the environment and from a .env file."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent
MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 8
PLACEHOLDER_MARKERS = ("changeme", "changethis", "replace", "placeholder", "example", "yoursecret")


class StorageSettings(BaseSettings):
    """The settings that the operator CLI and the migrations need."""

    model_config = SettingsConfigDict(
        env_file=REPOSITORY_DIRECTORY / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: str = "postgresql:///vieiro"
    redis_url: str | None = None
    media_directory: Path = REPOSITORY_DIRECTORY / ".data" / "media"


class Settings(StorageSettings):
    """The settings of the API and the worker."""

    secret_key: SecretStr
    cors_origins: Annotated[list[str], NoDecode] = []
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str | None = None
    meteogalicia_url: str = "https://servizos.meteogalicia.gal"
    meteosix_api_key: SecretStr | None = None

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        letters = "".join(filter(str.isalpha, value.lower()))
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
            or any(marker in letters for marker in PLACEHOLDER_MARKERS)
        ):
            raise ValueError(
                f"SECRET_KEY must be a random value of at least {MIN_SECRET_KEY_LENGTH} "
                "characters, not a placeholder; generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_cors_origins(cls, value: str | list[str]) -> list[str]:
        origins = value.split(",") if isinstance(value, str) else value
        return [origin.strip().rstrip("/") for origin in origins if origin.strip()]

    def require_redis_url(self) -> str:
        if self.redis_url is None:
            raise ValueError("REDIS_URL is required to run the API or the worker")
        return self.redis_url
