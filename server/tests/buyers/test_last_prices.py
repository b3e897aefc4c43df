from tests.api_client import build_replaced_record, build_sale_line


def get_last_prices(api, buyer):
    return [(price["product"], price["unitPrice"]) for price in api.get_buyer(buyer)["lastPrices"]]


def test_last_prices_hold_one_price_per_product_newest_first(api, buyer):
    api.create_sale(buyer, lines=[build_sale_line(product="黄瓜", unitPrice=300)])
    api.create_sale(buyer, lines=[build_sale_line(product="土豆", unitPrice=110)])
    api.create_sale(buyer, lines=[build_sale_line(product="黄瓜", unitPrice=320)])

    assert get_last_prices(api, buyer) == [("黄瓜", 320), ("土豆", 110)]


def test_last_prices_keep_the_24_newest_products(api, buyer):
    products = [f"货品{index}" for index in range(24)]
    api.create_sale(buyer, lines=[build_sale_line(product="土豆")])

    api.create_sale(buyer, lines=[build_sale_line(product=product) for product in products])

    assert {product for product, _ in get_last_prices(api, buyer)} == set(products)


def test_late_sale_keeps_newer_price(api, buyer):
    api.create_sale(buyer, lines=[build_sale_line(unitPrice=300)])

    api.create_sale(buyer, lines=[build_sale_line(unitPrice=250)], createdAt="2025-01-01T00:00:00Z")

    assert get_last_prices(api, buyer) == [("西红柿", 300)]


def test_late_sale_keeps_newer_last_sale_time(api, buyer):
    newer_sale = api.create_sale(buyer)

    api.create_sale(buyer, createdAt="2025-01-01T00:00:00Z")

    assert api.get_buyer(buyer)["lastSaleAt"] == newer_sale["createdAt"]


def test_tare_is_kept_after_line_without_weighing(api, buyer):
    weighing = {"grossWeights": ["28"], "packageCount": 1, "tarePerPackage": "3"}
    api.create_sale(buyer, lines=[build_sale_line(qty="25", weighing=weighing)])

    api.create_sale(buyer, lines=[build_sale_line(unitPrice=300)])

    [price] = api.get_buyer(buyer)["lastPrices"]
    assert (price["unitPrice"], price["tarePerPackage"]) == (300, "3")


def test_void_restores_previous_price(api, buyer):
    api.create_sale(buyer, lines=[build_sale_line(unitPrice=280)])
    wrong_sale = api.create_sale(buyer, lines=[build_sale_line(unitPrice=2_800)])

    api.void_record(wrong_sale)

    assert get_last_prices(api, buyer) == [("西红柿", 280)]


def test_void_of_only_sale_clears_last_sale_time(api, buyer):
    api.void_record(api.create_sale(buyer))

    assert api.get_buyer(buyer)["lastSaleAt"] is None


def test_edit_moves_price_to_new_buyer(api, buyer):
    other_buyer = api.create_buyer("惠民超市")
    lines = [build_sale_line(unitPrice=280)]
    sale = api.create_sale(buyer, lines=lines)

    api.create_sale(other_buyer, lines=lines, replacedRecord=build_replaced_record(sale))

    assert get_last_prices(api, buyer) == []
    assert get_last_prices(api, other_buyer) == [("西红柿", 280)]
