import pytest

from tests.api_client import get_refusal
from tests.contract.operations import PROTECTED_OPERATIONS, build_valid_request, send_request

USER_OPERATION_IDS = {
    "list_businesses",
    "create_business",
    "list_invites",
    "accept_invite",
    "register_push_token",
}
BUSINESS_OPERATIONS = [
    operation for operation in PROTECTED_OPERATIONS if str(operation) not in USER_OPERATION_IDS
]
ROW_OPERATIONS = [
    operation
    for operation in PROTECTED_OPERATIONS
    if "Id}" in operation.path.replace("{businessId}", "")
]


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=str)
def test_route_accepts_the_owner(http_client, api, operation):
    request = build_valid_request(api, operation)

    response = send_request(http_client, operation, request, api.access_token)

    assert response.is_success, response.text


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=str)
def test_route_refuses_an_anonymous_caller(http_client, api, operation):
    request = build_valid_request(api, operation)

    response = send_request(http_client, operation, request, access_token=None)

    assert get_refusal(response) == (401, "invalid_token")


@pytest.mark.parametrize("operation", BUSINESS_OPERATIONS, ids=str)
def test_route_refuses_a_member_of_another_business(
    http_client, api, other_business_api, operation
):
    request = build_valid_request(api, operation)

    response = send_request(http_client, operation, request, other_business_api.access_token)

    assert get_refusal(response) == (403, "not_a_member")


@pytest.mark.parametrize("operation", ROW_OPERATIONS, ids=str)
def test_route_does_not_find_a_row_of_another_business(
    http_client, api, other_business_api, operation
):
    request = build_valid_request(other_business_api, operation)
    request["path"]["businessId"] = request["header"]["X-Business-Id"] = api.business_id

    response = send_request(http_client, operation, request, api.access_token)

    assert get_refusal(response) == (404, "not_found")
