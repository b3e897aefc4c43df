"""A route class that parses out-of-range JSON numbers as strings.

The default parser fails on an integer of over 4,300 digits, and reads `1e999` as infinity, which
has no JSON encoding. A rejected request must be storable whatever numbers it holds.
"""

import json
import math
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute


def parse_integer(text: str) -> int | str:
    try:
        return int(text)
    except ValueError:
        return text


def parse_float(text: str) -> float | str:
    number = float(text)
    return number if math.isfinite(number) else text


class LenientJsonRequest(Request):
    async def json(self) -> Any:
        return json.loads(
            await self.body(), parse_int=parse_integer, parse_float=parse_float, parse_constant=str
        )


class LenientJsonRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        default_handler = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            return await default_handler(LenientJsonRequest(request.scope, request.receive))

        return handle_request
