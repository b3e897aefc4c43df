"""Calls of the team routes."""

from uuid import UUID

from tests.api_client import parse_success


def get_contact(api):
    return f"{UUID(api.user_id).hex}@example.com"


def get_business(api):
    return next(
        row for row in parse_success(api.get("/businesses")) if row["id"] == api.business_id
    )


def list_members(api):
    return parse_success(api.get(f"/businesses/{api.business_id}/members"))


def get_own_member(api):
    return next(member for member in list_members(api) if member["userId"] == api.user_id)


def build_member_path(member):
    return f"/businesses/{member['businessId']}/members/{member['id']}"


def send_invite(api, contact, **fields):
    body = {"contact": contact, "role": "clerk", "displayName": "小陈"} | fields
    return api.post(f"/businesses/{api.business_id}/invites", body)


def accept_invite(api, invite):
    return api.post(f"/invites/{invite['id']}/accept")
