from typing import Annotated
from uuid import UUID

from stallbook.auth.contacts import Contact
from stallbook.schemas import WITHOUT_NUL, ApiModel, Identifier, constrain_length

MAX_TOKEN_LENGTH = 4096

Token = Annotated[str, constrain_length(1, MAX_TOKEN_LENGTH), WITHOUT_NUL]


class User(ApiModel):
    id: UUID
    contact: str


class AuthSession(ApiModel):
    access_token: str
    refresh_token: str
    user: User


class CodeRequest(ApiModel):
    contact: Contact


class CodeVerification(ApiModel):
    contact: Contact
    code: Identifier


class RefreshTokenRequest(ApiModel):
    refresh_token: Token


class PushTokenCreate(ApiModel):
    token: Token
