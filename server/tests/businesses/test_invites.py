import pytest

from tests.api_client import get_refusal, parse_success
from tests.businesses.team import (
    accept_invite,
    build_member_path,
    get_business,
    get_contact,
    get_own_member,
    send_invite,
)


@pytest.fixture
def invitee_api(api, other_business_api):
    other_business_api.business_id = api.business_id
    return other_business_api


@pytest.fixture
def invite(api, invitee_api):
    return parse_success(send_invite(api, get_contact(invitee_api)))


def test_invitee_sees_the_invite_with_the_business_name(invitee_api, invite):
    assert parse_success(invitee_api.get("/invites")) == [invite | {"businessName": "陈记果蔬批发"}]


def test_other_users_do_not_see_the_invite(clerk_api, invite):
    assert parse_success(clerk_api.get("/invites")) == []


def test_pending_invite_grants_no_access(invitee_api, invite):
    response = invitee_api.get(f"/businesses/{invite['businessId']}/members")

    assert get_refusal(response) == (403, "not_a_member")


def test_accepted_invite_grants_its_role(invitee_api, invite):
    accept_invite(invitee_api, invite)

    assert get_business(invitee_api)["role"] == "clerk"


def test_accepted_invite_leaves_the_pending_list(invitee_api, invite):
    accept_invite(invitee_api, invite)

    assert parse_success(invitee_api.get("/invites")) == []


def test_repeated_accept_changes_nothing(api, invitee_api, invite):
    member = parse_success(accept_invite(invitee_api, invite))

    assert parse_success(accept_invite(invitee_api, invite)) == member
    assert get_business(api)["version"] == member["version"]


def test_invite_of_another_contact_cannot_be_accepted(clerk_api, invite):
    assert get_refusal(accept_invite(clerk_api, invite)) == (404, "not_found")


def test_cancelled_invite_cannot_be_accepted(api, invitee_api, invite):
    api.delete(build_member_path(invite))

    assert get_refusal(accept_invite(invitee_api, invite)) == (404, "not_found")


def test_invite_is_idempotent_by_normalized_contact(api):
    first_response = send_invite(api, "138 0013 8000")

    second_response = send_invite(api, "+8613800138000")

    assert (first_response.status_code, second_response.status_code) == (201, 200)
    assert second_response.json() == first_response.json()


def test_inviting_an_active_member_changes_nothing(api):
    owner = get_own_member(api)

    assert parse_success(send_invite(api, get_contact(api))) == owner


def test_removed_member_can_be_invited_again(api, clerk_api):
    api.delete(build_member_path(get_own_member(clerk_api)))

    invite = parse_success(send_invite(api, get_contact(clerk_api), role="owner"))
    accept_invite(clerk_api, invite)

    assert get_business(clerk_api)["role"] == "owner"


def test_clerk_cannot_invite(clerk_api):
    assert get_refusal(send_invite(clerk_api, "13800138000")) == (403, "owner_required")
