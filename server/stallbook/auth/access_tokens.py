"""Short-lived JWTs that name a user. Membership and role are always read from the database."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from stallbook.auth.signed_tokens import decode_token, encode_token
from stallbook.config import Settings

ACCESS_AUDIENCE = "stallbook:access"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    expires_at: datetime


def encode_access_token(settings: Settings, user_id: UUID) -> str:
    expires_at = datetime.now(UTC) + timedelta(seconds=settings.access_token_ttl_seconds)
    return encode_token(settings, ACCESS_AUDIENCE, {"sub": str(user_id), "exp": expires_at})


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    claims = decode_token(settings, ACCESS_AUDIENCE, token)
    return AccessClaims(UUID(claims["sub"]), datetime.fromtimestamp(claims["exp"], UTC))
