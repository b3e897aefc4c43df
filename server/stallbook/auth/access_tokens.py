"""Short-lived JWTs that name a user. Membership and role are always read from the database."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from stallbook.config import Settings
from stallbook.errors import InvalidTokenError

JWT_ALGORITHM = "HS256"
ACCESS_AUDIENCE = "stallbook:access"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    expires_at: datetime


def encode_access_token(settings: Settings, user_id: UUID) -> str:
    expires_at = datetime.now(UTC) + timedelta(seconds=settings.access_token_ttl_seconds)
    claims = {"sub": str(user_id), "aud": ACCESS_AUDIENCE, "exp": expires_at}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    try:
        claims = jwt.decode(
            token,
            settings.jwt_secret.get_secret_value(),
            algorithms=[JWT_ALGORITHM],
            audience=ACCESS_AUDIENCE,
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError("accessToken is invalid or expired") from error
    return AccessClaims(UUID(claims["sub"]), datetime.fromtimestamp(claims["exp"], UTC))
