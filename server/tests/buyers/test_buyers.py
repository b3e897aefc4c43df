import json

import pytest

from tests.api_client import generate_id, get_refusal, parse_success


def test_new_buyer_has_zero_balances(api, buyer):
    assert api.get_balances(buyer) == {"debt": 0, "deposit": 0}


def test_repeated_create_returns_stored_buyer(api):
    body = {"clientId": generate_id(), "name": "城东老王"}
    first_response = api.post("/buyers", body)

    second_response = api.post("/buyers", body)

    assert (first_response.status_code, second_response.status_code) == (201, 200)
    assert second_response.json() == first_response.json()


def test_name_is_unique_after_normalization(api):
    api.create_buyer("a1 老王")

    response = api.post("/buyers", {"clientId": generate_id(), "name": "Ａ１　老王 "})

    assert get_refusal(response) == (409, "duplicate_buyer_name")


def test_same_name_from_two_devices_resolves_to_one_buyer(api, clerk_api, buyer):
    api.create_sale(buyer, total=5_000)
    response = clerk_api.post("/buyers", {"clientId": generate_id(), "name": buyer["name"]})

    clerk_api.create_sale({"id": response.json()["details"]["existingBuyerId"]}, total=7_000)

    assert [row["debtBalance"] for row in api.get("/buyers").json()] == [12_000]


def test_name_can_repeat_in_another_business(other_business_api, buyer):
    assert other_business_api.create_buyer(buyer["name"])["name"] == buyer["name"]


def test_name_length_counts_code_points(api):
    assert api.create_buyer("𠮷" * 40)["name"] == "𠮷" * 40


@pytest.mark.parametrize("name", ["", "　 ", "王" * 41, "a\x00b", "\ud800"], ids=ascii)
def test_invalid_name_is_refused(api, name):
    response = api.post_text("/buyers", json.dumps({"clientId": generate_id(), "name": name}))

    assert get_refusal(response) == (422, "validation_failed")


def test_clerk_creates_and_renames_buyer(clerk_api):
    buyer = clerk_api.create_buyer("城东老王")

    clerk_api.patch(f"/buyers/{buyer['id']}", {"name": "西门老王"})

    assert clerk_api.get_buyer(buyer)["name"] == "西门老王"


def test_update_clears_only_the_sent_field(api):
    buyer = api.create_buyer(phone="13800138000", note="月结")

    updated_buyer = parse_success(api.patch(f"/buyers/{buyer['id']}", {"phone": ""}))

    assert (updated_buyer["phone"], updated_buyer["note"]) == (None, "月结")


def test_rename_to_name_of_another_buyer_is_refused(api, buyer):
    other_buyer = api.create_buyer("惠民超市")

    response = api.patch(f"/buyers/{other_buyer['id']}", {"name": buyer["name"]})

    assert get_refusal(response) == (409, "duplicate_buyer_name")


def test_rename_can_change_only_the_case(api):
    buyer = api.create_buyer("corner shop")

    response = api.patch(f"/buyers/{buyer['id']}", {"name": "Corner Shop"})

    assert parse_success(response)["name"] == "Corner Shop"


def test_deleted_buyer_is_readable_only_by_id(api, buyer):
    api.delete(f"/buyers/{buyer['id']}")

    assert api.get("/buyers").json() == []
    assert api.get_buyer(buyer)["deleted"] is True


def test_deleted_buyer_cannot_be_updated(api, buyer):
    api.delete(f"/buyers/{buyer['id']}")

    assert get_refusal(api.patch(f"/buyers/{buyer['id']}", {"note": "月结"})) == (404, "not_found")


def test_repeated_delete_succeeds(api, buyer):
    status_codes = [api.delete(f"/buyers/{buyer['id']}").status_code for _ in range(2)]

    assert status_codes == [204, 204]


@pytest.mark.parametrize(("debt", "deposit"), [(5_000, 5_000), (1, 0), (0, 1)])
def test_delete_requires_each_balance_at_zero(api, debt, deposit):
    buyer = api.create_buyer(openingDebt=debt, openingDeposit=deposit)

    assert get_refusal(api.delete(f"/buyers/{buyer['id']}")) == (409, "buyer_has_balance")


def test_clerk_cannot_delete_buyer(clerk_api, buyer):
    assert get_refusal(clerk_api.delete(f"/buyers/{buyer['id']}")) == (403, "owner_required")


def test_late_sale_restores_deleted_buyer(api, buyer):
    api.delete(f"/buyers/{buyer['id']}")

    api.create_sale(buyer, total=25_600)

    [restored_buyer] = api.get("/buyers").json()
    assert (restored_buyer["name"], restored_buyer["debtBalance"]) == (buyer["name"], 25_600)


def test_void_restores_deleted_buyer(api, buyer):
    api.create_sale(buyer, total=10_000)
    repayment = api.create_repayment(buyer, received=10_000)
    assert api.delete(f"/buyers/{buyer['id']}").is_success

    api.void_record(repayment)

    assert api.get_buyer(buyer)["deleted"] is False


def test_restored_buyer_gets_lowest_unused_suffix(api):
    buyer = api.create_buyer("老王")
    api.delete(f"/buyers/{buyer['id']}")
    api.create_buyer("老王")
    api.create_buyer("老王 2")

    api.create_sale(buyer)

    assert api.get_buyer(buyer)["name"] == "老王 3"


def test_buyer_of_another_business_is_not_found(other_business_api, buyer):
    assert get_refusal(other_business_api.get(f"/buyers/{buyer['id']}")) == (404, "not_found")
