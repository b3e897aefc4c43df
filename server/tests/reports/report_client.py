"""Requests and readers that the report tests share."""

import io

from openpyxl import load_workbook

from tests.api_client import parse_success


def build_date_range(from_date, to_date):
    return {"from": from_date, "to": to_date}


def build_line(product, qty, unit_price, unit="斤"):
    return {"product": product, "qty": qty, "unit": unit, "unitPrice": unit_price}


def get_ids(records):
    return [record["id"] for record in records]


def get_report(api, tab, **parameters):
    return parse_success(api.get(f"/reports/{tab}", **parameters))


def get_row_ids(api, tab, **parameters):
    return get_ids(get_report(api, tab, **parameters)["rows"])


def get_nonzero_totals(api, tab, **parameters):
    totals = get_report(api, tab, **parameters)["totals"]
    return {name: value for name, value in totals.items() if value}


def set_day_start_hour(api, hour):
    parse_success(api.patch(f"/businesses/{api.business_id}", {"dayStartHour": hour}))


def load_worksheet(response):
    assert response.status_code == 200, response.text
    return load_workbook(io.BytesIO(response.content)).active


def get_cells_by_header(worksheet, header_row_number=1):
    """Return one dictionary of cells for each row below the header."""
    header, *rows = worksheet.iter_rows(min_row=header_row_number)
    return [dict(zip((cell.value for cell in header), row, strict=True)) for row in rows]


def get_column_values(rows, header):
    return [row[header].value for row in rows]
