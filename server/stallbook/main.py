"""The production entry point: `uvicorn stallbook.main:app`."""

from stallbook.app import create_app, warm_up_process
from stallbook.config import Settings, load_settings_or_exit
from stallbook.gateways import Gateways
from stallbook.gateways.push import NullPushGateway
from stallbook.gateways.sms_webhook import WebhookSmsSender
from stallbook.gateways.smtp import SmtpEmailSender
from stallbook.logs import configure_logging


def create_gateways(settings: Settings) -> Gateways:
    sms_sender = None
    if settings.sms_webhook_url:
        sms_sender = WebhookSmsSender(str(settings.sms_webhook_url), settings.sms_webhook_token)
    return Gateways(SmtpEmailSender(settings), sms_sender, NullPushGateway())


configure_logging()
settings = load_settings_or_exit(Settings)
app = create_app(settings, create_gateways(settings))
warm_up_process(app)
