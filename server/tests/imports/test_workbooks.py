import io
import secrets
import zipfile
from datetime import date
from pathlib import Path

import pytest
import xlsxwriter

from stallbook.errors import ImportFileInvalidError
from stallbook.imports.limits import MAX_CHARACTER_COUNT, MAX_INFLATED_BYTES
from stallbook.imports.parsing import parse_file
from tests.imports.import_files import (
    SAMPLE_VALUES,
    TODAY,
    build_workbook,
    build_xlsx,
    get_refusal_reason,
    parse_errors,
    parse_values,
    save_workbook,
)

SAMPLE_ROWS = [
    ["客户欠款表"],
    ["客户名称", "电话", "欠款", "预存款", "日期", "备注"],
    ["王姐水果店", 13900000012, 1200.5, 200, date(2025, 1, 5), "月底结"],
    [],
    ["阿堃", None, None, 500],
    ["合计", None, "=SUM(C3:C5)", "=SUM(D3:D5)"],
]
SAMPLE_XLSX = build_xlsx(SAMPLE_ROWS)
SAMPLE_XLS = (Path(__file__).parent / "fixtures" / "buyers.xls").read_bytes()
SHEET_ENTRY_NAME = "xl/worksheets/sheet1.xml"


def replace_in_sheet_xml(content, old_xml, new_xml):
    output = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(content)) as source,
        zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as target,
    ):
        entries = {name: source.read(name) for name in source.namelist()}
        assert old_xml in entries[SHEET_ENTRY_NAME]
        entries[SHEET_ENTRY_NAME] = entries[SHEET_ENTRY_NAME].replace(old_xml, new_xml)
        for name, entry in entries.items():
            target.writestr(name, entry)
    return output.getvalue()


def build_xlsx_with_debt_cell(cell_xml):
    content = build_xlsx([["姓名", "欠款"], ["阿堃", 1]])
    return replace_in_sheet_xml(content, b'<c r="B2" t="n"><v>1</v></c>', cell_xml)


@pytest.mark.parametrize("content", [SAMPLE_XLSX, SAMPLE_XLS], ids=["xlsx", "xls"])
def test_number_and_date_cells_give_the_sample_rows(content):
    assert parse_values(content) == SAMPLE_VALUES


@pytest.mark.parametrize(
    ("cell_xml", "expected_debt"),
    [
        (b'<c r="B2"><f>1000.1-1000</f><v>0.10000000000002274</v></c>', 10),
        (b'<c r="B2" t="str"><f>""</f><v></v></c>', 0),
    ],
)
def test_formula_gives_its_saved_result(cell_xml, expected_debt):
    [row] = parse_file(build_xlsx_with_debt_cell(cell_xml), TODAY).rows

    assert (row.debt, row.errors) == (expected_debt, [])


@pytest.mark.parametrize("value", ["=100+200", "#REF!"])
def test_formula_without_a_result_is_an_error(value):
    content = build_xlsx([["姓名", "欠款"], ["阿堃", value]])

    assert parse_errors(content) == [(2, "debt", "formula_without_value", value)]


def test_formulas_between_plain_rows_give_the_results_of_their_own_rows():
    output = io.BytesIO()
    with xlsxwriter.Workbook(output) as workbook:
        sheet = workbook.add_worksheet()
        sheet.write_column("A1", ["姓名", "老王", "老李", "老张", "老刘"])
        sheet.write_column("B1", ["欠款", 1, None, 3])
        sheet.write_formula("B3", "=1+1", None, 2)
        sheet.write_formula("B5", "=2+2", None, 4)

    rows = parse_file(output.getvalue(), TODAY).rows

    assert [row.debt for row in rows] == [100, 200, 300, 400]


def test_number_with_a_fraction_of_a_fen_is_not_rounded():
    content = build_xlsx([["姓名", "欠款"], ["阿堃", 1.234]])

    assert parse_errors(content) == [(2, "debt", "ambiguous_amount", "1.234")]


def test_first_visible_sheet_with_a_header_is_parsed():
    workbook = build_workbook(SAMPLE_ROWS)
    workbook.create_sheet("封面", 0).append(["陈记果蔬批发"])
    hidden_sheet = workbook.create_sheet("去年", 1)
    hidden_sheet.append(["姓名"])
    hidden_sheet.sheet_state = "hidden"

    assert parse_values(save_workbook(workbook)) == SAMPLE_VALUES


def test_other_sheets_with_content_are_reported():
    workbook = build_workbook(SAMPLE_ROWS)
    workbook.create_sheet("二月").append(["姓名"])
    workbook.create_sheet("空表")

    assert parse_file(save_workbook(workbook), TODAY).ignored_sheets == ["二月"]


def test_too_small_declared_dimension_drops_no_cell():
    content = replace_in_sheet_xml(SAMPLE_XLSX, b'ref="A1:F6"', b'ref="A1"')

    assert parse_values(content) == SAMPLE_VALUES


def test_huge_declared_dimension_is_refused():
    content = replace_in_sheet_xml(SAMPLE_XLSX, b'ref="A1:F6"', b'ref="A1:XFD1048576"')

    assert get_refusal_reason(content) == "sheet_too_large"


def test_huge_undeclared_row_number_is_refused():
    content = replace_in_sheet_xml(SAMPLE_XLSX, b'<row r="6"', b'<row r="999999999999"')

    assert get_refusal_reason(content) == "sheet_too_large"


@pytest.mark.parametrize("inflated_bytes", [MAX_INFLATED_BYTES // 10, MAX_INFLATED_BYTES])
def test_zip_bomb_is_refused(inflated_bytes):
    padding = b" " * inflated_bytes
    content = replace_in_sheet_xml(SAMPLE_XLSX, b"<sheetData>", b"<sheetData>" + padding)

    assert get_refusal_reason(content) == "sheet_too_large"


def test_shared_string_repeated_beyond_the_character_limit_is_refused():
    text = secrets.token_hex(16_000)
    output = io.BytesIO()
    with xlsxwriter.Workbook(output) as workbook:
        workbook.add_worksheet().write_row(0, 0, [text] * (MAX_CHARACTER_COUNT // len(text) + 1))

    with pytest.raises(ImportFileInvalidError, match="characterCount"):
        parse_file(output.getvalue(), TODAY)


def test_xml_entity_declaration_is_refused():
    declaration = b'<!DOCTYPE worksheet [<!ENTITY name "value">]>'
    content = replace_in_sheet_xml(SAMPLE_XLSX, b"<worksheet", declaration + b"<worksheet")

    assert get_refusal_reason(content) == "unreadable"


@pytest.mark.parametrize("content", [SAMPLE_XLSX, SAMPLE_XLS], ids=["xlsx", "xls"])
def test_truncated_workbook_is_unreadable(content):
    assert get_refusal_reason(content[:1000]) == "unreadable"


def test_other_zip_archive_is_unsupported():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        archive.writestr("word/document.xml", "<document/>")

    assert get_refusal_reason(output.getvalue()) == "unsupported_format"
