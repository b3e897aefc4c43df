from tests.api_client import parse_success


def build_upload_body(entry_type, request, **fields):
    return {
        "clientId": request["clientId"],
        "entryType": entry_type,
        "request": request,
        "errorCode": "insufficient_deposit",
        **fields,
    }


def upload_entry(api, entry_type, request, **fields):
    body = build_upload_body(entry_type, request, **fields)
    return parse_success(api.post("/review-items", body))


def list_review_items(api):
    return parse_success(api.get("/review-items"))
