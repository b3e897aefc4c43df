"""Parses one buyer's row and collects the errors of all its cells."""

import re
from collections.abc import Callable
from datetime import date
from typing import TypeVar

from stallbook.imports import values
from stallbook.imports.errors import CellValueError
from stallbook.imports.headers import Header
from stallbook.imports.schemas import (
    ImportColumn,
    ImportErrorCode,
    ImportRow,
    ImportRowError,
    ImportRowStatus,
)
from stallbook.imports.sheets import Cell, SheetRow, UnevaluatedFormula

ValueT = TypeVar("ValueT")

MAX_ERROR_VALUE_LENGTH = 60
FORMULA_ERROR = re.compile(r"#(N/A|NAME\?|(REF|VALUE|DIV/0|NUM|NULL|SPILL|CALC)!)")


def parse_row(row: SheetRow, header: Header, today: date) -> ImportRow:
    errors: list[ImportRowError] = []

    def parse_cell(column: ImportColumn, parse_text: Callable[[str], ValueT]) -> ValueT | None:
        cell = row.get_cell(header.column_indexes.get(column))
        try:
            return parse_text(_get_text(cell))
        except CellValueError as error:
            errors.append(_build_row_error(column, error.code, str(cell)))
            return None

    return ImportRow(
        row_number=row.number,
        name=parse_cell(ImportColumn.NAME, values.parse_name) or "",
        phone=parse_cell(ImportColumn.PHONE, values.parse_phone),
        debt=parse_cell(ImportColumn.DEBT, values.parse_amount) or 0,
        deposit=parse_cell(ImportColumn.DEPOSIT, values.parse_amount) or 0,
        date=parse_cell(ImportColumn.DATE, lambda text: values.parse_date(text, today)),
        note=parse_cell(ImportColumn.NOTE, values.parse_note),
        status=ImportRowStatus.ERROR if errors else ImportRowStatus.NEW,
        errors=errors,
    )


def add_row_error(
    row: ImportRow, column: ImportColumn | None, code: ImportErrorCode, value: str
) -> None:
    row.errors.append(_build_row_error(column, code, value))
    row.status = ImportRowStatus.ERROR


def _build_row_error(
    column: ImportColumn | None, code: ImportErrorCode, value: str
) -> ImportRowError:
    return ImportRowError(column=column, code=code, value=value[:MAX_ERROR_VALUE_LENGTH])


def _get_text(cell: Cell) -> str:
    if isinstance(cell, UnevaluatedFormula) or FORMULA_ERROR.fullmatch(cell):
        raise CellValueError(ImportErrorCode.FORMULA_WITHOUT_VALUE)
    return cell
