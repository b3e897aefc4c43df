import io
from concurrent.futures import ThreadPoolExecutor
from datetime import date

import pytest
from openpyxl import load_workbook

from stallbook.imports import service
from stallbook.imports.limits import MAX_FILE_BYTES
from tests.api_client import get_refusal, parse_success
from tests.imports.import_files import SAMPLE_CSV, SAMPLE_VALUES, parse_values, save_workbook

PREVIEW_PATH = "/buyer-imports/preview"
IMPORT_PATH = "/buyer-imports"
TEMPLATE_PATH = "/buyer-imports/template"

SAMPLE_FILE = SAMPLE_CSV.encode()
FILE_WITH_ERROR = (SAMPLE_CSV + "二中食堂,,-50,,,\n").encode()


def upload_file(api, path, content=SAMPLE_FILE):
    return api.http_client.post(path, files={"file": ("buyers", content)}, headers=api.headers)


def get_balances_by_name(api):
    buyers = parse_success(api.get("/buyers"))
    return {buyer["name"]: (buyer["debtBalance"], buyer["depositBalance"]) for buyer in buyers}


def test_preview_shows_every_field_of_a_row(api):
    assert parse_success(upload_file(api, PREVIEW_PATH))["rows"][0] == {
        "rowNumber": 2,
        "name": "王姐水果店",
        "phone": "13900000012",
        "debt": 120_050,
        "deposit": 20_000,
        "date": "2025-01-05",
        "note": "月底结",
        "status": "new",
        "errors": [],
    }


def test_preview_gives_each_row_its_status(api, buyer):
    rows = parse_success(upload_file(api, PREVIEW_PATH, FILE_WITH_ERROR))["rows"]

    assert [row["status"] for row in rows] == ["existing", "new", "error"]


def test_preview_sums_only_the_new_rows(api, buyer):
    assert parse_success(upload_file(api, PREVIEW_PATH, FILE_WITH_ERROR))["totals"] == {
        "rowCount": 3,
        "newCount": 1,
        "existingCount": 1,
        "errorCount": 1,
        "debt": 0,
        "deposit": 50_000,
    }


def test_preview_stores_nothing(api):
    parse_success(upload_file(api, PREVIEW_PATH))

    assert get_balances_by_name(api) == {}


def test_import_adds_buyers_with_their_opening_balances(api):
    assert upload_file(api, IMPORT_PATH).status_code == 201

    assert get_balances_by_name(api) == {"王姐水果店": (120_050, 20_000), "阿堃": (0, 50_000)}


def test_rows_of_every_batch_are_imported(api, monkeypatch):
    monkeypatch.setattr(service, "BATCH_ROW_COUNT", 2)

    upload_file(api, IMPORT_PATH, b"name\nA\nB\nC\n")

    assert sorted(get_balances_by_name(api)) == ["A", "B", "C"]


def test_opening_debt_has_the_date_of_its_row(api):
    upload_file(api, IMPORT_PATH)

    report = api.get("/reports/unpaid", **{"from": "2025-01-05", "to": "2025-01-05"}).json()

    assert report["totals"]["outstanding"] == 120_050


def test_repeated_import_changes_nothing(api):
    upload_file(api, IMPORT_PATH)
    expected_version = parse_success(api.get("/snapshot"))["cursor"]

    assert upload_file(api, IMPORT_PATH).status_code == 200

    assert parse_success(api.get("/snapshot"))["cursor"] == expected_version


def test_repeated_import_skips_a_renamed_buyer(api):
    content = "姓名,欠款\n老王,100\n".encode()
    upload_file(api, IMPORT_PATH, content)
    [buyer] = parse_success(api.get("/buyers"))
    api.patch(f"/buyers/{buyer['id']}", {"name": "王记水果"})

    upload_file(api, IMPORT_PATH, content)

    assert get_balances_by_name(api) == {"王记水果": (10_000, 0)}


def test_concurrent_imports_add_each_buyer_once(api):
    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(upload_file, api, IMPORT_PATH) for _ in range(2)]

    assert sorted(future.result().json()["newCount"] for future in futures) == [0, 2]


def test_existing_buyer_keeps_its_balances(api, buyer):
    upload_file(api, IMPORT_PATH)

    assert get_balances_by_name(api) == {"王姐水果店": (0, 0), "阿堃": (0, 50_000)}


def test_name_of_a_deleted_buyer_is_new(api, buyer):
    api.delete(f"/buyers/{buyer['id']}")

    assert parse_success(upload_file(api, IMPORT_PATH))["newCount"] == 2


def test_name_in_another_business_is_new(other_business_api, buyer):
    assert parse_success(upload_file(other_business_api, PREVIEW_PATH))["totals"]["newCount"] == 2


def test_one_row_error_prevents_the_whole_import(api):
    response = upload_file(api, IMPORT_PATH, FILE_WITH_ERROR)

    assert get_refusal(response) == (422, "import_file_invalid")
    assert response.json()["details"]["reason"] == "rows_have_errors"
    assert get_balances_by_name(api) == {}


def test_control_character_in_a_name_becomes_a_space(api):
    upload_file(api, IMPORT_PATH, "姓名\n阿\x00堃\n".encode())

    assert list(get_balances_by_name(api)) == ["阿 堃"]


@pytest.mark.parametrize("path", [PREVIEW_PATH, IMPORT_PATH])
def test_file_over_the_size_limit_is_refused(api, path):
    response = upload_file(api, path, b"\n" * (MAX_FILE_BYTES + 1))

    assert get_refusal(response) == (413, "payload_too_large")


@pytest.mark.parametrize("path", [PREVIEW_PATH, IMPORT_PATH])
def test_clerk_cannot_upload(clerk_api, path):
    assert get_refusal(upload_file(clerk_api, path)) == (403, "owner_required")


def test_clerk_cannot_download_the_template(clerk_api):
    assert get_refusal(clerk_api.get(TEMPLATE_PATH)) == (403, "owner_required")


@pytest.mark.parametrize("language", ["zh", "en"])
def test_filled_template_gives_its_rows(api, language):
    workbook = load_workbook(io.BytesIO(api.get(TEMPLATE_PATH, language=language).content))
    workbook.active.append(["王姐水果店", "13900000012", 1200.5, 200, date(2025, 1, 5), "月底结"])
    workbook.active.append(["阿堃", None, None, 500])

    assert parse_values(save_workbook(workbook)) == SAMPLE_VALUES


@pytest.mark.parametrize("language", ["zh", "en"])
def test_unchanged_template_has_no_rows(api, language):
    template = api.get(TEMPLATE_PATH, language=language).content

    assert upload_file(api, IMPORT_PATH, template).json()["details"]["reason"] == "no_rows"
