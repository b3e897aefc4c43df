"""Settings read from environment variables."""

from typing import Annotated, Literal

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]


class Settings(DatabaseSettings):
    jwt_secret: Annotated[SecretStr, Field(min_length=32)]
    access_token_ttl_seconds: int = 15 * 60

    smtp_host: str
    smtp_from: str
    smtp_port: int | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    sms_webhook_url: HttpUrl | None = None
    sms_webhook_token: SecretStr | None = None

    code_resend_interval_seconds: int = 60
    codes_per_hour_per_contact: int = 10
    codes_per_hour_per_address: int = 60
