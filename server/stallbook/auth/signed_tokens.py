"""Signs and verifies the JWTs that serve as access and refresh tokens."""

from typing import Any

import jwt

from stallbook.config import Settings
from stallbook.errors import InvalidTokenError

JWT_ALGORITHM = "HS256"


def encode_token(settings: Settings, audience: str, claims: dict[str, Any]) -> str:
    return jwt.encode(
        claims | {"aud": audience}, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM
    )


def decode_token(settings: Settings, audience: str, token: str) -> dict[str, Any]:
    secret = settings.jwt_secret.get_secret_value()
    try:
        return jwt.decode(token, secret, algorithms=[JWT_ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError(f"token for audience={audience} is invalid or expired") from error
