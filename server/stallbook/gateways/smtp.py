"""Sends sign-in codes by e-mail."""

import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from stallbook.config import CODE_TTL_MINUTES, Settings
from stallbook.gateways import DELIVERY_TIMEOUT_SECONDS, DeliveryError
from stallbook.gateways.executor import run_delivery

DEFAULT_PORTS = {"starttls": 587, "tls": 465, "none": 25}

SUBJECT = "档口账验证码 / Stallbook sign-in code"
BODY_TEMPLATE = """\
你的档口账验证码是 {code} ，{minutes} 分钟内有效。
请勿告诉他人。如果不是你本人操作，请忽略这封邮件。

Your Stallbook sign-in code is {code}. It is valid for {minutes} minutes.
Do not share it. If you did not ask for it, ignore this e-mail.
"""


@dataclass(frozen=True)
class SmtpEmailSender:
    settings: Settings

    async def send_code(self, email_address: str, code: str, /) -> None:
        try:
            await run_delivery(lambda: self._send_message(email_address, code))
        except smtplib.SMTPResponseException as error:
            # The reply's text is left out, because a server can quote the message in it.
            raise DeliveryError(f"SMTP server replied with status={error.smtp_code}") from error
        except OSError as error:
            raise DeliveryError(f"SMTP delivery failed: {error!r}") from error

    def _build_message(self, email_address: str, code: str) -> EmailMessage:
        _, sender_address = parseaddr(self.settings.smtp_from)
        message = EmailMessage()
        message["From"] = self.settings.smtp_from
        message["To"] = email_address
        message["Subject"] = SUBJECT
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        body = BODY_TEMPLATE.format(code=code, minutes=CODE_TTL_MINUTES)
        message.set_content(body, cte="quoted-printable")
        return message

    def _send_message(self, email_address: str, code: str) -> None:
        settings = self.settings
        message = self._build_message(email_address, code)
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            # The To header would decode an RFC 2047 local part into a different recipient.
            connection.send_message(message, to_addrs=[email_address])

    def _open_connection(self) -> smtplib.SMTP:
        host = self.settings.smtp_host
        port = self.settings.smtp_port or DEFAULT_PORTS[self.settings.smtp_security]
        if self.settings.smtp_security == "tls":
            # smtplib verifies no certificate unless it is given a context.
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=DELIVERY_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=DELIVERY_TIMEOUT_SECONDS)
