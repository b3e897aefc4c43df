from fastapi import APIRouter, Request

from stallbook.auth import codes, sessions
from stallbook.auth.rate_limits import normalize_client_address
from stallbook.auth.schemas import (
    AuthSession,
    CodeRequest,
    CodeVerification,
    PushTokenCreate,
    RefreshTokenRequest,
)
from stallbook.dependencies import EngineDep, GatewaysDep, SettingsDep, UserIdDep

router = APIRouter(tags=["auth"])


@router.post("/auth/request-code", status_code=204)
async def request_code(
    request: CodeRequest,
    http_request: Request,
    engine: EngineDep,
    settings: SettingsDep,
    gateways: GatewaysDep,
) -> None:
    host = http_request.client.host if http_request.client else "unknown"
    client_address = normalize_client_address(host)
    await codes.request_code(engine, settings, gateways, request.contact, client_address)


@router.post("/auth/verify")
async def verify_code(
    request: CodeVerification, engine: EngineDep, settings: SettingsDep
) -> AuthSession:
    return await codes.verify_code(engine, settings, request.contact, request.code)


@router.post("/auth/refresh")
async def refresh_session(
    request: RefreshTokenRequest, engine: EngineDep, settings: SettingsDep
) -> AuthSession:
    return await sessions.refresh_session(engine, settings, request.refresh_token)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(request: RefreshTokenRequest, engine: EngineDep, settings: SettingsDep) -> None:
    await sessions.sign_out(engine, settings, request.refresh_token)


@router.post("/push-tokens", status_code=204)
async def register_push_token(
    request: PushTokenCreate, user_id: UserIdDep, gateways: GatewaysDep
) -> None:
    await gateways.push_gateway.register(user_id, request.token)
