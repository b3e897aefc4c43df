"""Builders of import files, and the result that every variant of the sample must give."""

import io
from datetime import date

import pytest
from openpyxl import Workbook

from stallbook.errors import ImportFileInvalidError
from stallbook.imports.parsing import parse_file

TODAY = date(2027, 1, 8)

HEADER_LINE = "客户名称,电话,欠款,预存款,日期,备注\n"
FIRST_LINE = "王姐水果店,13900000012,1200.50,200,2025-01-05,月底结\n"
SECOND_LINE = "阿堃,,,500,,\n"
BUYER_LINES = FIRST_LINE + SECOND_LINE
SAMPLE_CSV = HEADER_LINE + BUYER_LINES
SAMPLE_VALUES = [
    ("王姐水果店", "13900000012", 120_050, 20_000, date(2025, 1, 5), "月底结", "new"),
    ("阿堃", None, 0, 50_000, None, None, "new"),
]


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(rows):
    return save_workbook(build_workbook(rows))


def parse_values(content):
    return [
        (row.name, row.phone, row.debt, row.deposit, row.date, row.note, row.status)
        for row in parse_file(content, TODAY).rows
    ]


def parse_errors(content):
    return [
        (row.row_number, error.column, error.code, error.value)
        for row in parse_file(content, TODAY).rows
        for error in row.errors
    ]


def get_refusal_reason(content):
    with pytest.raises(ImportFileInvalidError) as caught:
        parse_file(content, TODAY)
    return caught.value.details["reason"]
