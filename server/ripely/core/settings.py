"""Configuration from environment variables. `.env.example` describes each one."""

import sys
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import (
    BeforeValidator,
    EmailStr,
    Field,
    FilePath,
    SecretStr,
    StringConstraints,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_on_commas(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_on_commas)]
HttpUrlText = Annotated[str, StringConstraints(pattern=r"^https?://")]


class DatabaseSettings(BaseSettings):
    """The subset that migrations and imports need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=16, ge=1)


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "ripely"
    secret_key: SecretStr = Field(min_length=32)
    rate_limit_multiplier: int = Field(default=1, ge=1)

    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr
    s3_endpoint_url: HttpUrlText | None = None
    s3_region: str = "us-east-1"

    mail_from: EmailStr
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")

    apple_client_ids: CommaSeparatedList = []
    google_client_ids: CommaSeparatedList = []
    apple_api_url: HttpUrlText = "https://appleid.apple.com"
    apple_team_id: str = ""
    apple_key_id: str = ""
    apple_private_key_file: FilePath | None = None

    model_server_url: HttpUrlText | None = None
    model_server_model: str = ""

    @field_validator("apple_private_key_file")
    @classmethod
    def require_apple_identifiers(cls, path: Path | None, info: ValidationInfo) -> Path | None:
        names = ("apple_client_ids", "apple_team_id", "apple_key_id")
        if path is not None and not all(info.data.get(name) for name in names):
            raise ValueError("it needs APPLE_CLIENT_IDS, APPLE_TEAM_ID and APPLE_KEY_ID")
        return path


SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with one line per invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        sys.exit("\n".join(f"{str(e['loc'][0]).upper()}: {e['msg']}" for e in error.errors()))
