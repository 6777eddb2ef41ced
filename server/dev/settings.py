"""Development settings. The stand-ins listen on the ports after API_PORT."""

import os
import tempfile
from pathlib import Path

from pydantic import SecretStr

from ripely.core.database import parse_database_url
from ripely.core.settings import Settings

LOOPBACK_ADDRESS = "127.0.0.1"
API_HOST = os.environ.get("API_HOST", LOOPBACK_ADDRESS)
API_PORT = int(os.environ.get("API_PORT", "8000"))
S3_PORT = API_PORT + 1
SMTP_PORT = API_PORT + 2
RUNTIME_DIRECTORY = Path(tempfile.gettempdir()) / f"ripely-dev-{API_PORT}"
MAIL_DIRECTORY = RUNTIME_DIRECTORY / "mail"
IDENTITY_CLIENT_ID = "ripely-dev"


def create_dev_settings(
    *, database_url: str | None = None, s3_port: int = S3_PORT, smtp_port: int = SMTP_PORT
) -> Settings:
    database_url = database_url or os.environ.get(
        "DATABASE_URL", "postgresql://localhost/ripely_dev"
    )
    return Settings(
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL", "redis://localhost"),
        # Servers with different databases can then share one Redis.
        redis_key_prefix=parse_database_url(database_url).database or "ripely",
        secret_key=SecretStr("development-only-key-which-is-no-secret"),
        rate_limit_multiplier=100,
        s3_bucket="ripely-dev",
        s3_endpoint_url=f"http://{LOOPBACK_ADDRESS}:{s3_port}",
        s3_access_key_id="development",
        s3_secret_access_key=SecretStr("development"),
        mail_from="ripely@example.com",
        smtp_host=LOOPBACK_ADDRESS,
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_username="",
        apple_client_ids=[IDENTITY_CLIENT_ID],
        google_client_ids=[IDENTITY_CLIENT_ID],
    )
