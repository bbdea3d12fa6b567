from pathlib import Path

from pydantic import SecretStr

from bluebell.settings import Settings
from dev.identity_provider import CLIENT_ID
from dev.infrastructure import get_redis_url
from dev.store import PUBLIC_KEY_PEM

DATA_DIRECTORY = Path(__file__).resolve().parent.parent / ".data"


def create_dev_settings(
    database_url: str, redis_key_prefix: str, media_directory: Path, smtp_port: int
) -> Settings:
    """Return development settings. A field that is not set here still comes from the environment."""
    return Settings(
        database_url=database_url,
        redis_url=get_redis_url(),
        redis_key_prefix=redis_key_prefix,
        media_directory=media_directory,
        session_secret=SecretStr("development-only-session-secret-0123456789"),
        log_level="warning",
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        smtp_sender="Bluebell <hello@bluebell.example>",
        codes_per_client_per_hour=1000,
        purchase_public_key=PUBLIC_KEY_PEM,
        apple_client_ids=[CLIENT_ID],
        google_client_ids=[CLIENT_ID],
    )
