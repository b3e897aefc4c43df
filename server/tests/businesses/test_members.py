from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.api_client import get_refusal, parse_success
from tests.businesses.team import (
    build_member_path,
    get_business,
    get_own_member,
    list_members,
    send_invite,
)


@pytest.fixture
def owner_path(api):
    return build_member_path(get_own_member(api))


@pytest.fixture
def clerk_path(clerk_api):
    return build_member_path(get_own_member(clerk_api))


def test_list_has_active_and_invited_members(api, clerk_path):
    send_invite(api, "13800138000")
    api.delete(clerk_path)

    assert [member["status"] for member in list_members(api)] == ["active", "invited"]


def test_owner_renames_a_member(api, clerk_api, clerk_path):
    api.patch(clerk_path, {"displayName": "小陈"})

    assert get_own_member(clerk_api)["displayName"] == "小陈"


def test_role_change_applies_without_a_new_token(api, clerk_api, clerk_path):
    api.patch(clerk_path, {"role": "owner"})

    assert send_invite(clerk_api, "13800138000").status_code == 201


def test_clerk_cannot_change_a_role(clerk_api, clerk_path):
    assert get_refusal(clerk_api.patch(clerk_path, {"role": "owner"})) == (403, "owner_required")


def test_clerk_cannot_remove_a_member(clerk_api, owner_path):
    assert get_refusal(clerk_api.delete(owner_path)) == (403, "owner_required")


def test_removed_member_is_refused(api, clerk_api, clerk_path):
    api.delete(clerk_path)

    response = clerk_api.get(f"/businesses/{api.business_id}/members")

    assert get_refusal(response) == (403, "not_a_member")


def test_removed_member_no_longer_lists_the_business(api, clerk_api, clerk_path):
    api.delete(clerk_path)

    assert parse_success(clerk_api.get("/businesses")) == []


def test_repeated_removal_changes_nothing(api, clerk_path):
    api.delete(clerk_path)
    business = get_business(api)

    assert api.delete(clerk_path).status_code == 204
    assert get_business(api) == business


def test_removed_member_cannot_be_updated(api, clerk_path):
    api.delete(clerk_path)

    assert get_refusal(api.patch(clerk_path, {"role": "owner"})) == (404, "not_found")


def test_last_owner_cannot_be_removed(api, owner_path):
    assert get_refusal(api.delete(owner_path)) == (409, "last_owner")


def test_last_owner_cannot_be_demoted(api, owner_path):
    response = api.patch(owner_path, {"role": "clerk"})

    assert get_refusal(response) == (409, "last_owner")
    assert get_business(api)["role"] == "owner"


def test_invited_owner_does_not_replace_the_last_owner(api, owner_path):
    send_invite(api, "13800138000", role="owner")

    assert get_refusal(api.delete(owner_path)) == (409, "last_owner")


def test_owner_id_moves_when_its_owner_is_removed(api, clerk_api, owner_path, clerk_path):
    api.patch(clerk_path, {"role": "owner"})

    api.delete(owner_path)

    assert get_business(clerk_api)["ownerId"] == clerk_api.user_id


def test_owner_id_moves_when_its_owner_is_demoted(api, clerk_api, owner_path, clerk_path):
    api.patch(clerk_path, {"role": "owner"})

    api.patch(owner_path, {"role": "clerk"})

    assert get_business(api)["ownerId"] == clerk_api.user_id


def test_two_owners_cannot_remove_each_other_concurrently(api, clerk_api, owner_path, clerk_path):
    api.patch(clerk_path, {"role": "owner"})

    with ThreadPoolExecutor() as executor:
        removals = [
            executor.submit(api.delete, clerk_path),
            executor.submit(clerk_api.delete, owner_path),
        ]

    assert sorted(removal.result().status_code for removal in removals) == [204, 403]
