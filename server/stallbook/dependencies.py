"""Route dependencies. All are async, because FastAPI runs a sync dependency in a thread."""

from typing import Annotated, cast
from uuid import UUID

from fastapi import Depends, Header, Path
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncEngine

from stallbook.auth.access_tokens import decode_access_token
from stallbook.config import Settings
from stallbook.errors import InvalidTokenError
from stallbook.gateways import Gateways
from stallbook.transactions import Caller


async def get_engine(request: HTTPConnection) -> AsyncEngine:
    return cast(AsyncEngine, request.app.state.engine)


async def get_settings(request: HTTPConnection) -> Settings:
    return cast(Settings, request.app.state.settings)


async def get_gateways(request: HTTPConnection) -> Gateways:
    return cast(Gateways, request.app.state.gateways)


async def get_user_id(
    request: HTTPConnection,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> UUID:
    if bearer is None:
        raise InvalidTokenError("Authorization header has no bearer token")
    return decode_access_token(request.app.state.settings, bearer.credentials).user_id


EngineDep = Annotated[AsyncEngine, Depends(get_engine)]
SettingsDep = Annotated[Settings, Depends(get_settings)]
GatewaysDep = Annotated[Gateways, Depends(get_gateways)]
UserIdDep = Annotated[UUID, Depends(get_user_id)]


async def get_caller_from_header(
    request: HTTPConnection,
    user_id: UserIdDep,
    business_id: Annotated[UUID, Header(alias="X-Business-Id")],
) -> Caller:
    return Caller(request.app.state.engine, business_id, user_id)


async def get_caller_from_path(
    request: HTTPConnection,
    user_id: UserIdDep,
    business_id: Annotated[UUID, Path(alias="businessId")],
) -> Caller:
    return Caller(request.app.state.engine, business_id, user_id)


CallerDep = Annotated[Caller, Depends(get_caller_from_header)]
PathCallerDep = Annotated[Caller, Depends(get_caller_from_path)]
