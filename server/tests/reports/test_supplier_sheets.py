import pytest

from tests.api_client import get_refusal, parse_success
from tests.reports.report_client import build_line


def get_sheet(api, truckload):
    return parse_success(api.get(f"/truckloads/{truckload['id']}/supplier-sheet"))


@pytest.fixture
def truckload(api):
    return api.create_truckload(commissionBasisPoints=600)


@pytest.fixture
def create_linked_sale(api, buyer, truckload):
    return lambda **fields: api.create_sale(buyer, truckloadId=truckload["id"], **fields)


def test_product_has_its_quantity_average_price_and_proceeds(api, truckload, create_linked_sale):
    create_linked_sale(lines=[build_line("西红柿", "148", 280)])
    create_linked_sale(lines=[build_line("西红柿", "52.5", 300)])

    assert get_sheet(api, truckload)["products"] == [
        {"product": "西红柿", "unit": "斤", "qty": "200.5", "averagePrice": 285, "amount": 57_190}
    ]


def test_average_price_rounds_half_up(api, truckload, create_linked_sale):
    create_linked_sale(lines=[build_line("土豆", "1", 110), build_line("土豆", "1", 111)])

    assert get_sheet(api, truckload)["products"][0]["averagePrice"] == 111


def test_each_unit_of_a_product_has_its_own_row(api, truckload, create_linked_sale):
    create_linked_sale(lines=[build_line("香蕉", "2", 6_200, "件"), build_line("香蕉", "5", 300)])

    assert [row["unit"] for row in get_sheet(api, truckload)["products"]] == ["件", "斤"]


def test_spellings_of_one_product_share_a_row(api, truckload, create_linked_sale):
    create_linked_sale(lines=[build_line("Fuji 80", "2", 420), build_line("fuji ８０", "3", 420)])

    assert [row["qty"] for row in get_sheet(api, truckload)["products"]] == ["5"]


def test_lump_sales_are_totalled_separately(api, truckload, create_linked_sale):
    create_linked_sale(total=9_800)
    create_linked_sale(total=200)
    create_linked_sale(total=110, lines=[build_line("土豆", "1", 110)])

    sheet = get_sheet(api, truckload)

    assert (sheet["lumpSalesTotal"], sheet["lumpSaleCount"]) == (10_000, 2)


def test_overridden_totals_are_the_adjustment(api, truckload, create_linked_sale):
    create_linked_sale(total=25_600, lines=[build_line("红富士", "1", 25_660)])
    create_linked_sale(total=120, lines=[build_line("土豆", "1", 110)])
    create_linked_sale(total=9_800)

    assert get_sheet(api, truckload)["adjustmentTotal"] == -50


def test_void_and_unlinked_sales_are_omitted(api, buyer, truckload, create_linked_sale):
    api.void_record(create_linked_sale(lines=[build_line("土豆", "1", 110)]))
    api.create_sale(buyer, lines=[build_line("土豆", "1", 110)])

    assert get_sheet(api, truckload)["products"] == []


def test_credit_note_is_not_a_lump_sale(api, truckload, create_linked_sale):
    api.create_credit_note(create_linked_sale(total=9_800), amount=500, deductFromTruckload=True)

    assert get_sheet(api, truckload)["lumpSalesTotal"] == 9_800


def test_sheet_includes_the_truckload(api, clerk_api, truckload, create_linked_sale):
    create_linked_sale(total=3_690_000)
    api.create_settlement_line(truckload, "freight", -280_000)

    assert get_sheet(clerk_api, truckload)["truckload"] == api.get_truckload(truckload)


def test_truckload_of_another_business_is_not_found(other_business_api, truckload):
    response = other_business_api.get(f"/truckloads/{truckload['id']}/supplier-sheet")

    assert get_refusal(response) == (404, "not_found")
