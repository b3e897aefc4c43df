"""Reads the visible worksheets of an Excel 97-2003 workbook."""

import io
from collections.abc import Iterator

import xlrd

from stallbook.imports.sheets import RowConverter, Sheet

VISIBLE = 0
# The serial number of 9999-12-31, the last date that a spreadsheet shows.
MAX_DATE_SERIAL = 2_958_465


def read_xls(content: bytes) -> list[Sheet]:
    converter = RowConverter()
    # By default xlrd prints warnings that quote the file's content.
    with xlrd.open_workbook(
        file_contents=content, on_demand=True, ragged_rows=True, logfile=io.StringIO()
    ) as workbook:
        return [
            Sheet(sheet.name, converter.convert_rows(_iterate_values(sheet, workbook.datemode)))
            for sheet in workbook
            if sheet.visibility == VISIBLE
        ]


def _iterate_values(sheet: xlrd.sheet.Sheet, date_mode: int) -> Iterator[list[object]]:
    for cells in sheet.get_rows():
        yield [_get_value(cell, date_mode) for cell in cells]


def _get_value(cell: xlrd.sheet.Cell, date_mode: int) -> object:
    match cell.ctype:
        case xlrd.XL_CELL_DATE if 0 <= cell.value <= MAX_DATE_SERIAL:
            return xlrd.xldate_as_datetime(cell.value, date_mode)
        case xlrd.XL_CELL_BOOLEAN:
            return bool(cell.value)
        case xlrd.XL_CELL_ERROR:
            return xlrd.error_text_from_code[cell.value]
        case _:
            return cell.value
