"""Reads the visible worksheets of an .xlsx workbook."""

import io
import zipfile
from collections.abc import Iterable, Iterator
from contextlib import closing

from openpyxl import load_workbook
from openpyxl.cell.cell import TYPE_FORMULA, TYPE_FORMULA_CACHE_STRING
from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.worksheet import Worksheet

from stallbook.imports.errors import build_file_error
from stallbook.imports.limits import MAX_COMPRESSION_RATIO, MAX_INFLATED_BYTES
from stallbook.imports.schemas import ImportFileErrorReason
from stallbook.imports.sheets import RowConverter, Sheet, UnevaluatedFormula, check_sheet_size

WORKBOOK_ENTRY_NAME = "xl/workbook.xml"
COMPRESSION_TYPES = {zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED}


def read_xlsx(content: bytes) -> list[Sheet]:
    archive = _inflate_archive(content)
    converter = RowConverter()
    # openpyxl gives either the formulas or their saved results, so the file is opened twice.
    with (
        closing(load_workbook(io.BytesIO(archive), read_only=True, data_only=True)) as results,
        closing(load_workbook(io.BytesIO(archive), read_only=True)) as formulas,
    ):
        return [
            Sheet(
                sheet.title, converter.convert_rows(_iterate_values(sheet, formulas[sheet.title]))
            )
            for sheet in results.worksheets
            if sheet.sheet_state == Worksheet.SHEETSTATE_VISIBLE
        ]


def _inflate_archive(content: bytes) -> bytes:
    """Copy the archive without compression, so that openpyxl cannot inflate a zip bomb."""
    output = io.BytesIO()
    with zipfile.ZipFile(io.BytesIO(content)) as source, zipfile.ZipFile(output, "w") as target:
        _check_archive(source)
        for entry in source.infolist():
            with source.open(entry) as stream:
                # The size argument bounds an entry that is larger than it declares.
                target.writestr(entry.filename, stream.read(entry.file_size))
    return output.getvalue()


def _check_archive(archive: zipfile.ZipFile) -> None:
    entries = archive.infolist()
    has_other_compression = any(entry.compress_type not in COMPRESSION_TYPES for entry in entries)
    if WORKBOOK_ENTRY_NAME not in archive.namelist() or has_other_compression:
        raise build_file_error(
            ImportFileErrorReason.UNSUPPORTED_FORMAT, "file is a ZIP archive but not .xlsx"
        )
    inflated_bytes = sum(entry.file_size for entry in entries)
    compressed_bytes = sum(entry.compress_size for entry in entries)
    max_inflated_bytes = min(MAX_INFLATED_BYTES, compressed_bytes * MAX_COMPRESSION_RATIO)
    if inflated_bytes > max_inflated_bytes:
        raise build_file_error(
            ImportFileErrorReason.SHEET_TOO_LARGE,
            f"inflatedBytes={inflated_bytes} exceeds maxInflatedBytes={max_inflated_bytes}",
        )


def _iterate_values(
    result_sheet: Worksheet, formula_sheet: Worksheet
) -> Iterator[Iterable[object]]:
    row_count = result_sheet.max_row or 0
    check_sheet_size(row_count, row_count * (result_sheet.max_column or 0))
    # Some programs declare a dimension smaller than the data, to which openpyxl would truncate it.
    result_sheet.reset_dimensions()
    formula_sheet.reset_dimensions()
    # Parsing is slow, so `result_sheet` is read only as far as the last row that has a formula.
    result_rows = enumerate(result_sheet.rows)
    for row_index, formula_cells in enumerate(formula_sheet.rows):
        result_cells = formula_cells
        if any(cell.data_type == TYPE_FORMULA for cell in formula_cells):
            result_cells = next(cells for index, cells in result_rows if index == row_index)
        # Lazy, so that the character limit applies before a whole row of strings is copied.
        yield map(_get_value, result_cells, formula_cells)


def _get_value(result_cell: ReadOnlyCell, formula_cell: ReadOnlyCell) -> object:
    value = result_cell.value
    has_result = value is not None or result_cell.data_type == TYPE_FORMULA_CACHE_STRING
    if formula_cell.data_type == TYPE_FORMULA and not has_result:
        # The value of an array or data table formula is an object, not text.
        formula = formula_cell.value
        return UnevaluatedFormula(formula if isinstance(formula, str) else "=")
    return unescape(value) if isinstance(value, str) else value
