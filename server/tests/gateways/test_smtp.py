import asyncio
import socket
import ssl
import subprocess
from contextlib import ExitStack

import pytest
from pydantic import SecretStr

from stallbook.gateways import DeliveryError, smtp
from tests.gateways.smtp_server import MockSmtpServer
from tests.servers import reserve_closed_port, serve_in_thread

CREATE_CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem -days 1"
    " -subj /CN=mock -addext subjectAltName=IP:127.0.0.1"
)


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    directory = tmp_path_factory.mktemp("tls")
    subprocess.run(CREATE_CERTIFICATE_COMMAND.split(), cwd=directory, check=True)
    return directory / "certificate.pem"


@pytest.fixture
def start_smtp_server(certificate_path):
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    with ExitStack() as exit_stack:

        def start(security):
            return exit_stack.enter_context(serve_in_thread(MockSmtpServer(security, tls_context)))

        yield start


def send_code(settings, port, security, **overrides):
    overrides |= {"smtp_port": port, "smtp_security": security}
    sender = smtp.SmtpEmailSender(settings.model_copy(update=overrides))
    asyncio.run(sender.send_code("owner@example.com", "042917"))


def test_email_is_plain_text_with_the_code_in_both_languages(settings, start_smtp_server):
    server = start_smtp_server("none")

    send_code(settings, server.server_address[1], "none")

    [message] = server.messages
    assert (message["To"], message.get_content_type()) == ("owner@example.com", "text/plain")
    assert "验证码是 042917" in message.get_content()
    assert "code is 042917" in message.get_content()


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_credentials_are_sent_to_a_trusted_server(
    settings, start_smtp_server, certificate_path, monkeypatch, security
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    server = start_smtp_server(security)
    credentials = {"smtp_username": "stallbook", "smtp_password": SecretStr("password")}

    send_code(settings, server.server_address[1], security, **credentials)

    assert server.credentials == [("stallbook", "password")]


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_fails_the_delivery(settings, start_smtp_server, security):
    server = start_smtp_server(security)

    with pytest.raises(DeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
        send_code(settings, server.server_address[1], security)


def test_server_without_starttls_fails_the_delivery(settings, start_smtp_server):
    server = start_smtp_server("none")

    with pytest.raises(DeliveryError, match="STARTTLS"):
        send_code(settings, server.server_address[1], "starttls")


def test_refused_connection_fails_the_delivery(settings):
    with reserve_closed_port() as port, pytest.raises(DeliveryError):
        send_code(settings, port, "none")


def test_unresponsive_server_fails_the_delivery(settings, monkeypatch):
    monkeypatch.setattr(smtp, "DELIVERY_TIMEOUT_SECONDS", 0.05)

    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        pytest.raises(DeliveryError, match="timed out"),
    ):
        send_code(settings, listener.getsockname()[1], "none")
