import pytest
from pydantic import ValidationError

from stallbook.config import Settings
from tests.servers import build_production_variables, run_module


def test_production_entry_names_each_missing_setting():
    result = run_module(["stallbook.main"], {})

    assert result.returncode != 0
    assert result.stderr.splitlines() == [
        "Fix these environment variables:",
        "  DATABASE_URL: not set",
        "  JWT_SECRET: not set",
        "  SMTP_HOST: not set",
        "  SMTP_FROM: not set",
    ]


def test_refused_secret_is_not_printed(settings):
    variables = build_production_variables(settings) | {"JWT_SECRET": "k3y-of-14-byte"}

    result = run_module(["stallbook.main"], variables)

    assert "JWT_SECRET: must be at least 32 bytes" in result.stderr
    assert "k3y-of-14-byte" not in result.stderr


@pytest.mark.parametrize(
    "secret",
    [
        "changeme" * 4,
        "REPLACE_WITH_A_RANDOM_VALUE_OF_32_BYTES",
        "your-256-bit-secret-goes-right-here",
        "<the output of openssl rand -hex 32>",
    ],
)
def test_placeholder_jwt_secret_is_refused(settings, secret):
    with pytest.raises(ValidationError, match="not a placeholder"):
        Settings(**settings.model_dump() | {"jwt_secret": secret})


def test_smtp_username_requires_a_password(settings):
    with pytest.raises(ValidationError, match="must be set together"):
        Settings(**settings.model_dump() | {"smtp_username": "stallbook"})


def test_remote_http_sms_webhook_is_refused(settings):
    with pytest.raises(ValidationError, match="must use https"):
        Settings(**settings.model_dump() | {"sms_webhook_url": "http://example.com/sms"})


@pytest.mark.parametrize(
    "url", ["https://example.com/", "http://localhost/", "http://127.0.0.1/", "http://[::1]/"]
)
def test_https_or_loopback_sms_webhook_is_accepted(settings, url):
    assert str(Settings(**settings.model_dump() | {"sms_webhook_url": url}).sms_webhook_url) == url
