from http import HTTPStatus

from fastapi import APIRouter, Request

from stallbook.auth import codes, sessions
from stallbook.auth.schemas import (
    AuthSession,
    CodeRequest,
    CodeVerification,
    PushTokenCreate,
    RefreshTokenRequest,
)
from stallbook.dependencies import EngineDep, GatewaysDep, SettingsDep, UserIdDep

router = APIRouter(tags=["auth"])


@router.post("/auth/request-code", status_code=HTTPStatus.NO_CONTENT)
async def request_code(
    body: CodeRequest,
    request: Request,
    engine: EngineDep,
    settings: SettingsDep,
    gateways: GatewaysDep,
) -> None:
    client_address = request.client.host if request.client else "unknown"
    await codes.request_code(engine, settings, gateways, body.contact, client_address)


@router.post("/auth/verify")
async def verify_code(
    body: CodeVerification, engine: EngineDep, settings: SettingsDep
) -> AuthSession:
    return await codes.verify_code(engine, settings, body.contact, body.code)


@router.post("/auth/refresh")
async def refresh_session(
    body: RefreshTokenRequest, engine: EngineDep, settings: SettingsDep
) -> AuthSession:
    return await sessions.refresh_session(engine, settings, body.refresh_token)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(body: RefreshTokenRequest, engine: EngineDep, settings: SettingsDep) -> None:
    await sessions.sign_out(engine, settings, body.refresh_token)


@router.post("/push-tokens", status_code=HTTPStatus.NO_CONTENT)
async def register_push_token(
    body: PushTokenCreate, user_id: UserIdDep, gateways: GatewaysDep
) -> None:
    await gateways.push_gateway.register(user_id, body.token)
