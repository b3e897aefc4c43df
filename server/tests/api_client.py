"""A test client that calls the API as one user of one business."""

from uuid import uuid4


def generate_id():
    return str(uuid4())


def parse_success(response):
    assert response.is_success, response.text
    return response.json()


def get_refusal(response):
    return response.status_code, response.json()["code"]


def build_record_body(buyer, **fields):
    buyer_id = buyer["id"] if buyer else None
    return {"clientId": generate_id(), "deviceId": "device-1", "buyerId": buyer_id, **fields}


def build_sale_body(buyer, **fields):
    defaults = {"lines": [], "total": 10_000, "paidNow": 0, "depositUsed": 0}
    if fields.get("paidNow"):
        defaults["paymentMethod"] = "cash"
    return build_record_body(buyer, **(defaults | fields))


def build_repayment_body(buyer, **fields):
    return build_record_body(buyer, **({"received": 10_000, "method": "cash"} | fields))


def build_deposit_body(buyer, **fields):
    return build_record_body(buyer, **({"amount": 10_000, "method": "cash"} | fields))


def build_credit_note_body(sale, **fields):
    return build_record_body(None, **({"saleId": sale["id"], "reason": "烂果"} | fields))


def build_sale_line(**fields):
    return {"product": "西红柿", "qty": "25", "unit": "斤", "unitPrice": 280} | fields


def build_replaced_record(record):
    return {"id": record["id"], "reason": "金额错了"}


def build_truckload_body(**fields):
    defaults = {"plate": "鲁V·3K582", "supplier": "寿光货主", "arrivedOn": "2027-01-07"}
    return {"clientId": generate_id()} | defaults | fields


class ApiClient:
    """HTTP methods return the response; the other methods assert success and return its JSON."""

    def __init__(self, http_client, access_token, user_id, business_id):
        self.http_client = http_client
        self.access_token = access_token
        self.user_id = str(user_id)
        self.business_id = str(business_id)

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}", "X-Business-Id": self.business_id}

    def get(self, path, **params):
        return self.http_client.get(path, params=params, headers=self.headers)

    def post(self, path, body=None):
        return self.http_client.post(path, json=body, headers=self.headers)

    def post_text(self, path, json_text):
        headers = self.headers | {"Content-Type": "application/json"}
        return self.http_client.post(path, content=json_text, headers=headers)

    def post_void(self, record, reason="开错了"):
        return self.post(f"/records/{record['id']}/void", {"reason": reason})

    def patch(self, path, body):
        return self.http_client.patch(path, json=body, headers=self.headers)

    def delete(self, path):
        return self.http_client.delete(path, headers=self.headers)

    def create_buyer(self, name="王姐水果店", **fields):
        body = {"clientId": generate_id(), "name": name, **fields}
        return parse_success(self.post("/buyers", body))

    def get_buyer(self, buyer):
        return parse_success(self.get(f"/buyers/{buyer['id']}"))

    def get_balances(self, buyer):
        row = self.get_buyer(buyer)
        return {"debt": row["debtBalance"], "deposit": row["depositBalance"]}

    def create_sale(self, buyer, **fields):
        return parse_success(self.post("/sales", build_sale_body(buyer, **fields)))

    def create_repayment(self, buyer, **fields):
        return parse_success(self.post("/repayments", build_repayment_body(buyer, **fields)))

    def create_deposit(self, buyer, **fields):
        return parse_success(self.post("/deposits", build_deposit_body(buyer, **fields)))

    def create_credit_note(self, sale, **fields):
        return parse_success(self.post("/credit-notes", build_credit_note_body(sale, **fields)))

    def create_deposit_refund(self, buyer, **fields):
        return parse_success(self.post("/deposit-refunds", build_deposit_body(buyer, **fields)))

    def get_record(self, record):
        return parse_success(self.get(f"/records/{record['id']}"))

    def void_record(self, record, reason="开错了"):
        return parse_success(self.post_void(record, reason))

    def create_truckload(self, **fields):
        return parse_success(self.post("/truckloads", build_truckload_body(**fields)))

    def get_truckload(self, truckload):
        return parse_success(self.get(f"/truckloads/{truckload['id']}"))

    def create_settlement_line(self, truckload, label, amount):
        body = {"clientId": generate_id(), "label": label, "amount": amount}
        return parse_success(self.post(f"/truckloads/{truckload['id']}/settlement-lines", body))

    def settle_truckload(self, truckload):
        body = {"expectedNetAmount": self.get_truckload(truckload)["netAmount"]}
        return parse_success(self.post(f"/truckloads/{truckload['id']}/settle", body))

    def get_snapshot(self):
        return parse_success(self.get("/snapshot"))

    def get_changes(self, since):
        return parse_success(self.get("/changes", since=since))

    def get_ledger_state(self):
        """Return every row and the version of the business, for comparison with a later state."""
        state = self.get_changes(since=0)
        del state["serverTime"]
        return state
