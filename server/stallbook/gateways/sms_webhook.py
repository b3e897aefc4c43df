"""Sends sign-in codes to the operator's webhook, which forwards them to an SMS provider."""

import json
from dataclasses import dataclass
from http.client import HTTPException
from urllib.error import HTTPError
from urllib.request import HTTPRedirectHandler, Request, build_opener

from pydantic import SecretStr

from stallbook.gateways import DELIVERY_TIMEOUT_SECONDS, DeliveryError
from stallbook.gateways.executor import run_delivery


class NoRedirectHandler(HTTPRedirectHandler):
    """urllib would repeat a redirected POST as a GET, with the token and without the body."""

    def redirect_request(self, *_args: object, **_kwargs: object) -> None:
        return None


@dataclass(frozen=True)
class WebhookSmsSender:
    url: str
    token: SecretStr | None

    async def send_code(self, phone: str, code: str, /) -> None:
        try:
            await run_delivery(lambda: self._post_json({"phone": phone, "code": code}))
        except HTTPError as error:
            raise DeliveryError(f"SMS webhook replied with status={error.code}") from error
        except HTTPException as error:
            raise DeliveryError("SMS webhook sent no valid HTTP response") from error
        except OSError as error:
            raise DeliveryError(f"SMS webhook request failed: {error!r}") from error

    def _post_json(self, body: dict[str, str]) -> None:
        headers = {"Content-Type": "application/json"}
        if self.token:
            headers["Authorization"] = f"Bearer {self.token.get_secret_value()}"
        request = Request(self.url, json.dumps(body).encode(), headers, method="POST")
        build_opener(NoRedirectHandler).open(request, timeout=DELIVERY_TIMEOUT_SECONDS).close()
