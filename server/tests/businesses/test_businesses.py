from uuid import UUID, uuid4

from stallbook.auth.access_tokens import encode_access_token
from tests.api_client import generate_id, get_refusal, parse_success
from tests.businesses.team import get_business


def create_business(api, **fields):
    return api.post("/businesses", {"clientId": generate_id(), "name": "二号档口"} | fields)


def list_display_names(api, business):
    members = parse_success(api.get(f"/businesses/{business['id']}/members"))
    return [member["displayName"] for member in members]


def test_creator_becomes_the_owner(api):
    business = parse_success(create_business(api))

    assert (business["role"], business["ownerId"]) == ("owner", api.user_id)


def test_creator_gets_the_given_display_name(api):
    business = parse_success(create_business(api, ownerDisplayName="陈老板"))

    assert list_display_names(api, business) == ["陈老板"]


def test_display_name_of_the_creator_defaults_to_the_contact(api):
    business = parse_success(create_business(api))

    assert list_display_names(api, business) == [UUID(api.user_id).hex]


def test_repeated_create_returns_the_stored_business(api):
    first_response = create_business(api)

    second_response = create_business(api, clientId=first_response.json()["id"], name="别的名字")

    assert (first_response.status_code, second_response.status_code) == (201, 200)
    assert second_response.json() == first_response.json()


def test_create_with_the_id_of_another_business_is_refused(api, other_business_api):
    response = create_business(api, clientId=other_business_api.business_id)

    assert get_refusal(response) == (403, "not_a_member")


def test_create_by_an_unknown_user_is_refused(api, settings):
    api.access_token = encode_access_token(settings, uuid4())

    assert get_refusal(create_business(api)) == (401, "invalid_token")


def test_list_has_only_the_businesses_of_the_caller(clerk_api, other_business_api):
    businesses = parse_success(clerk_api.get("/businesses"))

    assert [(row["id"], row["role"]) for row in businesses] == [(clerk_api.business_id, "clerk")]


def test_update_changes_only_the_given_fields(api):
    business = get_business(api)
    changes = {"receiptFooter": "谢谢惠顾", "dayStartHour": 2}

    response = api.patch(f"/businesses/{api.business_id}", changes)

    assert response.json() == get_business(api) == business | changes | {"version": 2}


def test_empty_text_clears_the_receipt_header(api):
    api.patch(f"/businesses/{api.business_id}", {"receiptHeader": "A区18号"})

    api.patch(f"/businesses/{api.business_id}", {"receiptHeader": ""})

    assert get_business(api)["receiptHeader"] == ""


def test_clerk_cannot_update_the_business(clerk_api):
    response = clerk_api.patch(f"/businesses/{clerk_api.business_id}", {"name": "新名字"})

    assert get_refusal(response) == (403, "owner_required")
