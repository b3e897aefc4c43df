"""Parses an import file to buyer rows, without the database."""

import hashlib
import re
import unicodedata
from dataclasses import dataclass
from datetime import date

from xlsxwriter.utility import xl_col_to_name

from stallbook.imports.errors import CellValueError, build_file_error
from stallbook.imports.files import read_sheets
from stallbook.imports.headers import Header, find_header
from stallbook.imports.limits import MAX_ROW_COUNT
from stallbook.imports.rows import add_row_error, parse_row
from stallbook.imports.schemas import (
    IgnoredColumn,
    ImportColumn,
    ImportErrorCode,
    ImportFileErrorReason,
    ImportRow,
)
from stallbook.imports.sheets import Cell, Sheet, SheetRow
from stallbook.imports.values import parse_amount
from stallbook.ledger.names import normalize_name

# The patterns are matched against lower-case text without spaces.
BUYER_COUNT = r"共? ?\d+ ?[户人家位个笔条]"
TOTAL_WORD = r"[合总共小累]计|汇总|总(欠款|金额|额|数|共|和)"
TOTAL_LABEL = re.compile(
    rf"(本[页月年]|以上|全部|欠款|金额|总)?({TOTAL_WORD})(金额|欠款)?({BUYER_COUNT})?:?"
    r"|(grand|sub-?)?totals?(owed|due|debt|amount|balance|outstanding)?:?"
)
LABEL_SUFFIX = re.compile(r"[:(].*")
FOOTNOTE = re.compile(
    r"(注|备注|说明|制表人?|审核人?|(制表|打印|导出)(日期|时间)|notes?|source):.*"
)
DIVIDER = re.compile(r"[-–—=_*~`./]+|\(?以下空白\)?")
# Searched in a normalized name, which keeps its spaces.
TOTAL_LIKE_NAME = re.compile(
    rf"{TOTAL_WORD}|一共|^(全部|所有|总欠)|^{BUYER_COUNT}$|\b((sub)?totals?|sum)\b"
)
ROW_NUMBER_HEADERS = {"序号", "编号", "#", "no", "no.", "id"}


@dataclass(frozen=True)
class ParsedFile:
    content_hash: str
    rows: list[ImportRow]
    ignored_columns: list[IgnoredColumn]
    ignored_sheets: list[str]


def parse_file(content: bytes, today: date) -> ParsedFile:
    """Parse the first sheet that has a header row. A date after `today` is an error."""
    sheets = read_sheets(content)
    sheet, header = _find_buyer_sheet(sheets)
    buyer_rows = [row for row in sheet.rows if _is_buyer_row(row, header)]
    _check_row_count(len(buyer_rows))
    rows = [parse_row(row, header, today) for row in buyer_rows]
    if sheet.is_delimited_text:
        _mark_shifted_rows(rows, buyer_rows, header)
    _mark_duplicate_names(rows)
    _mark_possible_total(rows)
    return ParsedFile(
        content_hash=hashlib.sha256(content).hexdigest(),
        rows=rows,
        ignored_columns=_find_ignored_columns(buyer_rows, header),
        ignored_sheets=[other.name for other in sheets if other is not sheet and other.rows],
    )


def _find_buyer_sheet(sheets: list[Sheet]) -> tuple[Sheet, Header]:
    for sheet in sheets:
        if header := find_header(sheet):
            return sheet, header
    raise build_file_error(ImportFileErrorReason.NO_HEADER_ROW, "no row has a name header")


def _is_buyer_row(row: SheetRow, header: Header) -> bool:
    """Exclude titles, repeated headers, numbered but empty rows, totals, footnotes and dividers."""
    if row.number <= header.row.number or row.cells == header.row.cells:
        return False
    if not any(row.get_cell(index) for index in header.column_indexes.values()):
        return False
    if _is_total_row(row, header):
        return False
    labels = [_normalize_label(cell) for cell in row.cells if cell]
    return not all(FOOTNOTE.fullmatch(label) or DIVIDER.fullmatch(label) for label in labels)


def _is_total_row(row: SheetRow, header: Header) -> bool:
    """The label replaces the name, or is alone in a first column that does not hold notes."""
    starts_with_note = header.column_indexes.get(ImportColumn.NOTE) == 0
    if not starts_with_note and TOTAL_LABEL.fullmatch(_normalize_label(row.cells[0])):
        return True
    name = row.get_cell(header.column_indexes[ImportColumn.NAME])
    label = _normalize_label(name or next(cell for cell in row.cells if cell))
    return TOTAL_LABEL.fullmatch(LABEL_SUFFIX.sub("", label)) is not None


def _normalize_label(cell: Cell) -> str:
    return unicodedata.normalize("NFKC", str(cell)).lower().replace(" ", "")


def _check_row_count(row_count: int) -> None:
    if row_count == 0:
        raise build_file_error(ImportFileErrorReason.NO_ROWS, "no buyer row follows the header")
    if row_count > MAX_ROW_COUNT:
        raise build_file_error(
            ImportFileErrorReason.TOO_MANY_ROWS,
            f"rowCount={row_count} exceeds maxRowCount={MAX_ROW_COUNT}",
        )


def _mark_shifted_rows(rows: list[ImportRow], sheet_rows: list[SheetRow], header: Header) -> None:
    """An unquoted 1,200 becomes two cells and moves every later value to the wrong column."""
    for row, sheet_row in zip(rows, sheet_rows, strict=True):
        if len(sheet_row.cells) > len(header.row.cells):
            value = " | ".join(map(str, sheet_row.cells))
            add_row_error(row, None, ImportErrorCode.TOO_MANY_CELLS, value)


def _mark_duplicate_names(rows: list[ImportRow]) -> None:
    seen_names = set()
    for row in rows:
        normalized_name = normalize_name(row.name)
        if row.name and normalized_name in seen_names:
            add_row_error(row, ImportColumn.NAME, ImportErrorCode.DUPLICATE_NAME, row.name)
        seen_names.add(normalized_name)


def _mark_possible_total(rows: list[ImportRow]) -> None:
    """A total under a label that `TOTAL_LABEL` lacks would double the imported debt."""
    last_row = rows[-1]
    if len(rows) > 1 and TOTAL_LIKE_NAME.search(normalize_name(last_row.name)):
        add_row_error(last_row, ImportColumn.NAME, ImportErrorCode.POSSIBLE_TOTAL, last_row.name)


def _find_ignored_columns(rows: list[SheetRow], header: Header) -> list[IgnoredColumn]:
    known_indexes = set(header.column_indexes.values())
    cells_by_index: dict[int, list[Cell]] = {}
    for row in rows:
        for index, cell in enumerate(row.cells):
            if cell and index not in known_indexes:
                cells_by_index.setdefault(index, []).append(cell)
    return [
        _build_ignored_column(index, header.row.get_cell(index), cells_by_index[index])
        for index in sorted(cells_by_index)
    ]


def _build_ignored_column(index: int, header_cell: Cell, cells: list[Cell]) -> IgnoredColumn:
    has_row_numbers = _normalize_label(header_cell) in ROW_NUMBER_HEADERS
    return IgnoredColumn(
        letter=xl_col_to_name(index),
        header=str(header_cell),
        has_amounts=not has_row_numbers and any(map(_is_amount, cells)),
    )


def _is_amount(cell: Cell) -> bool:
    try:
        return parse_amount(str(cell)) > 0
    except CellValueError as error:
        return error.code in (ImportErrorCode.AMBIGUOUS_AMOUNT, ImportErrorCode.NEGATIVE_AMOUNT)
