import pytest

from tests.api_client import build_truckload_body, get_refusal, parse_success


def list_plates(api, **params):
    return [truckload["plate"] for truckload in parse_success(api.get("/truckloads", **params))]


def test_repeated_create_returns_stored_truckload(api, truckload):
    response = api.post("/truckloads", build_truckload_body(clientId=truckload["id"]))

    assert (response.status_code, response.json()) == (200, truckload)


def test_clerk_cannot_create_truckload(clerk_api):
    response = clerk_api.post("/truckloads", build_truckload_body())

    assert get_refusal(response) == (403, "owner_required")


@pytest.mark.parametrize("arrived_on", ["0001-01-01", "9999-12-31"])
def test_extreme_arrival_date_is_readable(api, arrived_on):
    truckload = api.create_truckload(arrivedOn=arrived_on)

    assert api.get_truckload(truckload)["arrivedOn"] == arrived_on


def test_update_keeps_omitted_fields(api):
    truckload = api.create_truckload(commissionBasisPoints=600)

    updated = parse_success(api.patch(f"/truckloads/{truckload['id']}", {"supplier": "赣州货主"}))

    assert (updated["supplier"], updated["commissionBasisPoints"]) == ("赣州货主", 600)


def test_null_clears_commission(api):
    truckload = api.create_truckload(commissionBasisPoints=600)

    api.patch(f"/truckloads/{truckload['id']}", {"commissionBasisPoints": None})

    assert api.get_truckload(truckload)["commissionBasisPoints"] is None


def test_deleted_truckload_is_readable_only_by_id(api, truckload):
    api.delete(f"/truckloads/{truckload['id']}")

    assert list_plates(api) == []
    assert api.get_truckload(truckload)["deleted"] is True


@pytest.mark.usefixtures("linked_sale")
def test_truckload_with_sales_cannot_be_deleted(api, truckload):
    assert get_refusal(api.delete(f"/truckloads/{truckload['id']}")) == (409, "truckload_has_sales")


def test_truckload_with_only_void_sales_can_be_deleted(api, truckload, linked_sale):
    api.void_record(linked_sale)

    assert api.delete(f"/truckloads/{truckload['id']}").status_code == 204


def test_list_has_newest_arrival_first(api):
    api.create_truckload(plate="B", arrivedOn="2027-01-06")
    api.create_truckload(plate="C", arrivedOn="2027-01-07")
    api.create_truckload(plate="A", arrivedOn="2027-01-05")

    assert list_plates(api) == ["C", "B", "A"]


def test_pages_continue_within_one_arrival_date(api):
    truckloads = [api.create_truckload(plate=plate) for plate in "ABC"]

    assert list_plates(api, limit=2) == ["C", "B"]
    assert list_plates(api, limit=2, beforeId=truckloads[1]["id"]) == ["A"]


def test_list_filters_by_status(api):
    api.create_truckload(plate="A")
    api.settle_truckload(api.create_truckload(plate="B"))

    assert list_plates(api, status="settled") == ["B"]


@pytest.mark.parametrize(
    ("search", "expected_plates"),
    [("3k5", ["鲁V·3K582"]), ("赣州", ["赣B·100%"]), ("%", ["赣B·100%"]), ("_", []), ("\\", [])],
)
def test_search_matches_plate_or_supplier_literally(api, search, expected_plates):
    api.create_truckload(plate="鲁V·3K582", supplier="寿光货主")
    api.create_truckload(plate="赣B·100%", supplier="赣州货主")

    assert list_plates(api, search=search) == expected_plates


@pytest.mark.parametrize("params", [{"limit": 201}, {"limit": 0}, {"search": "\x00"}], ids=str)
def test_invalid_list_query_is_refused(api, params):
    assert get_refusal(api.get("/truckloads", **params)) == (422, "validation_failed")


def test_truckload_is_hidden_from_another_business(other_business_api, truckload):
    response = other_business_api.get(f"/truckloads/{truckload['id']}")

    assert get_refusal(response) == (404, "not_found")
    assert list_plates(other_business_api) == []
