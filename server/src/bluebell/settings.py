from pathlib import Path
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def _split_on_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(_split_on_commas)]


class DatabaseSettings(BaseSettings):
    """The subset of `Settings` that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str
    # Namespaces the Celery queue and the event channel, so deployments can share one Redis.
    redis_key_prefix: str = "bluebell:"
    # Keys session tokens, signed URLs and the hashes of email codes.
    session_secret: SecretStr = Field(min_length=32)
    media_directory: Path
    log_level: Literal["debug", "info", "warning", "error"] = "info"
    # The number of CPU-bound calls that one API process runs at a time.
    cpu_concurrency: int = Field(default=2, ge=1)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str

    codes_per_address_per_hour: int = 10
    codes_per_client_per_hour: int = 30

    # Accepted audiences of identity tokens. An empty list disables the provider.
    google_client_ids: CommaSeparatedList = []
    apple_client_ids: CommaSeparatedList = []
    # Sign in with Apple credentials, needed only to revoke a token when an account is deleted.
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None

    # PEM-encoded Ed25519 key that verifies purchase events. Without it every event is rejected.
    purchase_public_key: str | None = None
    meal_backbone_path: Path | None = None
    video_cache_bytes: int = Field(default=2_000_000_000, ge=0)
