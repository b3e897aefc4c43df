from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from stallbook.businesses import invites, members, service
from stallbook.businesses.schemas import (
    BusinessCreate,
    BusinessUpdate,
    BusinessWithRole,
    Invite,
    InviteCreate,
    Member,
    MemberUpdate,
)
from stallbook.dependencies import EngineDep, PathCallerDep, UserIdDep
from stallbook.idempotency import describe_repeat_response

router = APIRouter(tags=["businesses"])

MemberId = Annotated[UUID, Path(alias="memberId")]


@router.get("/businesses")
async def list_businesses(engine: EngineDep, user_id: UserIdDep) -> list[BusinessWithRole]:
    return await service.list_businesses(engine, user_id)


@router.post("/businesses", status_code=201, responses=describe_repeat_response(BusinessWithRole))
async def create_business(
    request: BusinessCreate, engine: EngineDep, user_id: UserIdDep, response: Response
) -> BusinessWithRole:
    result = await service.create_business(engine, user_id, request)
    response.status_code = result.status_code
    return result.row


@router.patch("/businesses/{businessId}")
async def update_business(request: BusinessUpdate, caller: PathCallerDep) -> BusinessWithRole:
    return await service.update_business(caller, request)


@router.post(
    "/businesses/{businessId}/invites",
    status_code=201,
    responses={200: {"model": Member, "description": "The contact is already invited or active"}},
)
async def create_invite(request: InviteCreate, caller: PathCallerDep, response: Response) -> Member:
    result = await invites.create_invite(caller, request)
    response.status_code = result.status_code
    return result.row


@router.get("/invites")
async def list_invites(engine: EngineDep, user_id: UserIdDep) -> list[Invite]:
    return await invites.list_invites(engine, user_id)


@router.post("/invites/{memberId}/accept")
async def accept_invite(member_id: MemberId, engine: EngineDep, user_id: UserIdDep) -> Member:
    return await invites.accept_invite(engine, user_id, member_id)


@router.get("/businesses/{businessId}/members")
async def list_members(caller: PathCallerDep) -> list[Member]:
    return await members.list_members(caller)


@router.patch("/businesses/{businessId}/members/{memberId}")
async def update_member(
    member_id: MemberId, request: MemberUpdate, caller: PathCallerDep
) -> Member:
    return await members.update_member(caller, member_id, request)


@router.delete("/businesses/{businessId}/members/{memberId}", status_code=204)
async def remove_member(member_id: MemberId, caller: PathCallerDep) -> None:
    await members.remove_member(caller, member_id)
