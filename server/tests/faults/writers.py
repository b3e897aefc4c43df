"""Devices that post sales without a pause, and retry each one until it is acknowledged."""

import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial

import httpx2

from tests.api_client import build_sale_body, get_refusal
from tests.servers import wait_until

DEVICE_COUNT = 4
CONNECTION_ERROR = "connection error"


class SaleWriters:
    def __init__(self, api):
        self._api = api
        self._buyer = api.create_buyer()
        self.stop_requested = threading.Event()
        self.receipt_nos_by_id = {}
        self.failures = set()

    def post_sales(self):
        while not self.stop_requested.is_set():
            wait_until(partial(self._try_sale, build_sale_body(self._buyer)))

    def wait_for_more_sales(self, sale_count=20):
        expected_count = len(self.receipt_nos_by_id) + sale_count
        wait_until(lambda: len(self.receipt_nos_by_id) >= expected_count)

    def _try_sale(self, body):
        try:
            response = self._api.post("/sales", body)
        except httpx2.TransportError:
            self.failures.add(CONNECTION_ERROR)
            return False
        if response.is_success:
            self.receipt_nos_by_id[body["clientId"]] = response.json()["receiptNo"]
        else:
            self.failures.add(get_refusal(response))
        return response.is_success


@contextmanager
def keep_posting_sales(api):
    """Post sales from before the block until after it."""
    writers = SaleWriters(api)
    with ThreadPoolExecutor(DEVICE_COUNT) as executor:
        futures = [executor.submit(writers.post_sales) for _ in range(DEVICE_COUNT)]
        try:
            writers.wait_for_more_sales()
            yield writers
            writers.wait_for_more_sales()
        finally:
            writers.stop_requested.set()
    for future in futures:
        future.result()
