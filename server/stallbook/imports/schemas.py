"""Responses of the import routes."""

import datetime
from enum import StrEnum
from typing import Literal

from stallbook.errors import ErrorCode
from stallbook.schemas import ApiModel


class ImportColumn(StrEnum):
    NAME = "name"
    PHONE = "phone"
    DEBT = "debt"
    DEPOSIT = "deposit"
    DATE = "date"
    NOTE = "note"


class ImportErrorCode(StrEnum):
    MISSING_NAME = "missing_name"
    DUPLICATE_NAME = "duplicate_name"
    POSSIBLE_TOTAL = "possible_total"
    TEXT_TOO_LONG = "text_too_long"
    INVALID_AMOUNT = "invalid_amount"
    AMBIGUOUS_AMOUNT = "ambiguous_amount"
    NEGATIVE_AMOUNT = "negative_amount"
    AMOUNT_TOO_LARGE = "amount_too_large"
    INVALID_DATE = "invalid_date"
    AMBIGUOUS_DATE = "ambiguous_date"
    FUTURE_DATE = "future_date"
    SCIENTIFIC_NOTATION = "scientific_notation"
    FORMULA_WITHOUT_VALUE = "formula_without_value"
    TOO_MANY_CELLS = "too_many_cells"


class ImportRowError(ApiModel):
    """`column` is null for `too_many_cells`, which concerns the whole row."""

    column: ImportColumn | None
    code: ImportErrorCode
    value: str


class ImportRowStatus(StrEnum):
    NEW = "new"
    EXISTING = "existing"
    ERROR = "error"


class ImportRow(ApiModel):
    """`rowNumber` is the row that a spreadsheet shows. A field with an error is empty or 0."""

    row_number: int
    name: str
    phone: str | None
    debt: int
    deposit: int
    date: datetime.date | None
    note: str | None
    status: ImportRowStatus
    errors: list[ImportRowError]


class IgnoredColumn(ApiModel):
    """A column that has values under an unrecognized or empty header."""

    letter: str
    header: str
    has_amounts: bool


class ImportTotals(ApiModel):
    """`debt` and `deposit` are the sums of the new rows."""

    row_count: int
    new_count: int
    existing_count: int
    error_count: int
    debt: int
    deposit: int


class ImportPreview(ApiModel):
    rows: list[ImportRow]
    totals: ImportTotals
    ignored_columns: list[IgnoredColumn]
    ignored_sheets: list[str]


class ImportFileErrorReason(StrEnum):
    UNSUPPORTED_FORMAT = "unsupported_format"
    UNREADABLE = "unreadable"
    SHEET_TOO_LARGE = "sheet_too_large"
    NO_HEADER_ROW = "no_header_row"
    DUPLICATE_COLUMN = "duplicate_column"
    TOO_MANY_ROWS = "too_many_rows"
    NO_ROWS = "no_rows"
    ROWS_HAVE_ERRORS = "rows_have_errors"


class ImportFileErrorDetails(ApiModel):
    """`column` is set for `duplicate_column`."""

    reason: ImportFileErrorReason
    column: ImportColumn | None


class ImportFileErrorResponse(ApiModel):
    code: Literal[ErrorCode.IMPORT_FILE_INVALID]
    message: str
    details: ImportFileErrorDetails
