"""Builds a valid request for each operation of the OpenAPI document."""

import json
from dataclasses import dataclass
from urllib.parse import quote, urlencode

from stallbook.app import create_api
from tests.api_client import generate_id, parse_success
from tests.businesses.team import get_own_member, send_invite

OPENAPI = create_api().openapi()

EXAMPLES_BY_NAME = {
    "contact": "contract@example.com",
    "qty": "1",
    "grossWeights": ["2"],
    "tarePerPackage": "1",
    "total": 100,
    "expectedNetAmount": 0,
}
EXAMPLES_BY_TYPE = {
    "boolean": False,
    "integer": 1,
    "date": "2027-01-07",
    "date-time": "2027-01-07T05:30:00+08:00",
}
IMPORT_FILE = ("buyers.csv", "姓名,欠款\n湘味小馆,120\n".encode())


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return self.definition["operationId"]

    @property
    def parameters(self):
        return self.definition.get("parameters", [])

    @property
    def body_content(self):
        return self.definition.get("requestBody", {}).get("content", {})


OPERATIONS = [
    Operation(method, path, definition)
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
]
PROTECTED_OPERATIONS = [
    operation for operation in OPERATIONS if not operation.path.startswith(("/health", "/auth/"))
]


class RequestBuilder:
    """Fills every field, optional ones included, and creates the rows that the ids name."""

    def __init__(self, api, operation):
        self.api = api
        self.operation = operation
        self.ids = {"businessId": api.business_id, "X-Business-Id": api.business_id}
        if str(operation) == "accept_invite":
            self.ids["memberId"] = get_own_member(api)["id"]
        if str(operation) == "delete_buyer":
            self.ids["buyerId"] = api.create_buyer(generate_id())["id"]

    def build_request(self):
        request = {"path": {}, "query": {}, "header": {}}
        for parameter in self.operation.parameters:
            name = parameter["name"]
            request[parameter["in"]][name] = self.build_value(name, parameter["schema"])
        if content := self.operation.body_content.get("application/json"):
            request["body"] = self.build_value("body", content["schema"])
        return request

    def build_value(self, name, schema):
        if name in EXAMPLES_BY_NAME:
            return EXAMPLES_BY_NAME[name]
        match schema:
            case {"$ref": reference}:
                component = OPENAPI["components"]["schemas"][reference.rpartition("/")[2]]
                return self.build_value(name, component)
            case {"anyOf": [first_schema, *_]}:
                return self.build_value(name, first_schema)
            case {"enum": [first_value, *_]}:
                return first_value
            case {"properties": properties}:
                return {key: self.build_value(key, value) for key, value in properties.items()}
            case {"items": item_schema}:
                return [self.build_value(name, item_schema)]
            case {"format": "uuid"}:
                return self.get_id(name)
        unique_text = generate_id()[:8]
        return EXAMPLES_BY_TYPE.get(schema.get("format", schema.get("type")), unique_text)

    def get_id(self, name):
        if name not in self.ids:
            self.ids[name] = self.create_row(name)["id"]
        return self.ids[name]

    def create_row(self, id_name):
        api = self.api
        match id_name:
            case "buyerId" | "buyer":
                return api.create_buyer(generate_id(), openingDebt=500, openingDeposit=500)
            case "truckloadId" | "truckload" | "beforeId":
                return api.create_truckload()
            case "lineId":
                return api.create_settlement_line({"id": self.get_id("truckloadId")}, "loss", -100)
            case "recordId" | "saleId" | "id":
                return api.create_sale({"id": self.get_id("buyerId")})
            case "memberId":
                return parse_success(send_invite(api, f"{generate_id()}@example.com"))
            case "reviewItemId":
                body = {"entryType": "sale", "request": {}, "errorCode": "validation_failed"}
                body["clientId"] = self.get_id("clientId")
                return parse_success(api.post("/review-items", body))
        return {"id": generate_id()}


def omit_mode_fields(request, kept_keys=()):
    """Omit the fields that turn a create into an edit, and a first page into a later one."""
    for part, key in [("body", "replacedRecord"), ("query", "cursor")]:
        if part in request and key not in kept_keys:
            request[part].pop(key, None)
    return request


def build_valid_request(api, operation):
    return omit_mode_fields(RequestBuilder(api, operation).build_request())


def send_request(http_client, operation, request, access_token):
    path_values = {name: quote(value, safe="") for name, value in _encode(request["path"]).items()}
    url = f"{operation.path.format(**path_values)}?{urlencode(_encode(request['query']))}"
    headers = {name: quote(value) for name, value in _encode(request["header"]).items()}
    if access_token:
        headers["Authorization"] = f"Bearer {access_token}"
    if "body" in request:
        body = request["body"]
        headers["Content-Type"] = request.get("content_type", "application/json")
        content = body if isinstance(body, bytes) else json.dumps(body)
        return http_client.request(operation.method, url, headers=headers, content=content)
    files = {"file": IMPORT_FILE} if "multipart/form-data" in operation.body_content else None
    return http_client.request(operation.method, url, headers=headers, files=files)


def _encode(values):
    return {name: str(value).encode(errors="surrogatepass") for name, value in values.items()}
