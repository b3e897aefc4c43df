"""Settings read from environment variables."""

import re
import sys
from ipaddress import ip_address
from typing import Annotated, Literal, Self, TypeVar

from pydantic import (
    AfterValidator,
    Field,
    HttpUrl,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict

CODE_TTL_MINUTES = 5
MIN_JWT_SECRET_BYTES = 32
PLACEHOLDER_PATTERN = re.compile(
    r"(change|replace)[-_ ]?(me|this|with)|placeholder|your[-_ ].*secret|^<.*>$", re.IGNORECASE
)
# On this exit status, uvicorn stops instead of restarting the worker.
STARTUP_FAILURE_STATUS = 3


def validate_jwt_secret(secret: SecretStr) -> SecretStr:
    text = secret.get_secret_value()
    if len(text.encode()) < MIN_JWT_SECRET_BYTES or PLACEHOLDER_PATTERN.search(text):
        raise ValueError(
            f"must be at least {MIN_JWT_SECRET_BYTES} bytes and not a placeholder;"
            " generate one with `openssl rand -hex 32`"
        )
    return secret


def validate_webhook_url(url: HttpUrl) -> HttpUrl:
    if url.scheme != "https" and not _is_loopback_host(url.host or ""):
        raise ValueError("must use https unless its host is a loopback address")
    return url


def _is_loopback_host(host: str) -> bool:
    try:
        return ip_address(host.strip("[]")).is_loopback
    except ValueError:
        return host == "localhost"


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]


class Settings(DatabaseSettings):
    jwt_secret: Annotated[SecretStr, AfterValidator(validate_jwt_secret)]
    access_token_ttl_seconds: PositiveInt = 15 * 60

    smtp_host: str
    smtp_from: str
    smtp_port: Annotated[int, Field(ge=1, le=65_535)] | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    sms_webhook_url: Annotated[HttpUrl, AfterValidator(validate_webhook_url)] | None = None
    sms_webhook_token: SecretStr | None = None

    code_resend_interval_seconds: NonNegativeInt = 60
    codes_per_hour_per_contact: PositiveInt = 10
    codes_per_hour_per_address: PositiveInt = 60

    heartbeat_interval_seconds: PositiveFloat = 15

    @model_validator(mode="after")
    def check_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings_or_exit(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        error_messages = [_describe_error(details) for details in error.errors()]
        print("Fix these environment variables:", *error_messages, sep="\n  ", file=sys.stderr)
        sys.exit(STARTUP_FAILURE_STATUS)


def _describe_error(details: ErrorDetails) -> str:
    message = "not set" if details["type"] == "missing" else details["msg"]
    variable_names = [str(field_name).upper() for field_name in details["loc"]]
    return ": ".join([*variable_names, message.removeprefix("Value error, ")])
