"""Configuration from environment variables. `.env.example` describes each one."""

from typing import Annotated, Literal

from pydantic import EmailStr, Field, SecretStr, StringConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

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

    apple_client_ids: list[str] = []
    google_client_ids: list[str] = []

    model_server_url: HttpUrlText | None = None
    model_server_model: str = ""
