"""Configuration, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from pydantic import Field, PositiveFloat, PositiveInt, PostgresDsn, RedisDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

Sha256Fingerprint = Annotated[str, Field(pattern=r"^([0-9A-Fa-f]{2}:){31}[0-9A-Fa-f]{2}$")]


class DatabaseSettings(BaseSettings):
    """The subset that migrations and CLI commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: PostgresDsn
    # Connections in each of an API process's two pools, for reading and for writing.
    database_pool_size: PositiveInt = 10
    # How long a request waits for a free connection before a 503. The app waits for 15 s.
    database_pool_timeout_seconds: PositiveFloat = 10


class Settings(DatabaseSettings):
    redis_url: RedisDsn
    secret_key: SecretStr = Field(min_length=32)
    session_lifetime_days: PositiveInt = 30
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["none", "starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    lab_name: str = "Zebu Lab"
    lab_address: str
    lab_time_zone: ZoneInfo
    order_code_prefix: str = Field(default="ZL", pattern=r"^[A-Z]{1,6}$")

    # The domain that serves /.well-known/. Without it, passkeys are unavailable.
    passkey_rp_id: str | None = Field(default=None, pattern=r"^[a-z0-9.-]*$")
    passkey_extra_origins: list[str] = []
    apple_team_id: str | None = None
    android_cert_fingerprints: list[Sha256Fingerprint] = []

    # Limits per 15-minute window.
    code_requests_per_address: PositiveInt = 5
    code_requests_per_ip: PositiveInt = 30
    code_attempts_per_address: PositiveInt = 10
    code_attempts_per_ip: PositiveInt = 60
    passkey_challenges_per_caller: PositiveInt = 60
