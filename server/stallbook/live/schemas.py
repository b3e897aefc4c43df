from enum import IntEnum
from typing import Literal

from stallbook.auth.schemas import Token
from stallbook.events import EventType
from stallbook.schemas import ApiModel


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_TOKEN = 4401
    NOT_A_MEMBER = 4403


class SocketCredentials(ApiModel):
    access_token: Token


class SocketEvent(ApiModel):
    type: EventType | Literal["ready", "heartbeat"]
    version: int
