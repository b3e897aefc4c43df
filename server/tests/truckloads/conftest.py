import pytest


@pytest.fixture
def truckload(api):
    return api.create_truckload()


@pytest.fixture
def linked_sale(api, buyer, truckload):
    return api.create_sale(buyer, total=200_000, truckloadId=truckload["id"])
