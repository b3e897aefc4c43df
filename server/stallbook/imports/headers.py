"""Finds the header row and the column that each header names."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

from stallbook.imports.errors import build_file_error
from stallbook.imports.schemas import ImportColumn, ImportFileErrorReason
from stallbook.imports.sheets import Cell, Sheet, SheetRow

HEADER_SEARCH_ROW_COUNT = 20
# The first of these is imported, and the preview reports the others as ignored.
REPEATABLE_COLUMNS = {ImportColumn.PHONE, ImportColumn.NOTE}

# Matched against normalized headers. 金额, 余额, "amount" and "balance" are absent on purpose:
# each can mean either debt or deposit.
HEADER_PATTERNS = {
    ImportColumn.NAME: re.compile(
        r"(客户|顾客|买家)(名称|姓名|名字|名)?|姓名|名称|名字|店名"
        r"|(buyer|customer|client)(name)?|(full)?name"
    ),
    ImportColumn.PHONE: re.compile(
        r"(客户|联系)?(电话|手机)(号码|号)?|联系方式"
        r"|(phone|telephone|tel|mobile|mobilephone|cellphone)(number|no)?"
    ),
    ImportColumn.DEBT: re.compile(
        r"(期初|累计|当前|总)?(欠款|欠账|赊欠|赊账|应收款|应收账款|应收)(金额|余额|额)?|前欠|总欠|尚欠"
        r"|(opening|total)?(debt|outstanding|receivable|arrears)(amount|balance)?|(amount)?owed"
    ),
    ImportColumn.DEPOSIT: re.compile(
        r"(期初|当前)?(预存|预付|预收)款?(金额|余额)?"
        r"|(opening)?(deposit|prepaid|prepayment)(amount|balance)?"
    ),
    ImportColumn.DATE: re.compile(
        r"(期初)?(欠款|赊欠|记账)?(日期|时间)|(opening)?(debt)?date|(owed)?since"
    ),
    ImportColumn.NOTE: re.compile(r"备注(信息|说明)?|说明|(note|remark|comment|memo)s?"),
}

# A unit that changes the scale, such as 万元 or 分, is kept, so its column is not recognized.
HEADER_ANNOTATION = re.compile(
    r"[(\[/](单位)?(元|人民币|¥|yuan|rmb|cny|必填|选填|可选|required|optional|yyyymmdd)[)\]]?"
)
HEADER_PUNCTUATION = re.compile(r"[\s_\-*:.]")


@dataclass(frozen=True)
class Header:
    row: SheetRow
    column_indexes: dict[ImportColumn, int]


def find_header(sheet: Sheet) -> Header | None:
    """Find the first row that has a name header and the most known headers."""
    candidates = [
        row
        for row in sheet.rows[:HEADER_SEARCH_ROW_COUNT]
        if ImportColumn.NAME in map(_match_column, row.cells)
    ]
    if not candidates:
        return None
    header_row = max(candidates, key=lambda row: count_known_headers(row.cells))
    return Header(header_row, _index_columns(header_row))


def count_known_headers(cells: Sequence[Cell]) -> int:
    return sum(_match_column(cell) is not None for cell in cells)


def _index_columns(row: SheetRow) -> dict[ImportColumn, int]:
    column_indexes: dict[ImportColumn, int] = {}
    for index, cell in enumerate(row.cells):
        column = _match_column(cell)
        if column in column_indexes and column not in REPEATABLE_COLUMNS:
            message = f"rowNumber={row.number} has more than one header for column={column}"
            raise build_file_error(ImportFileErrorReason.DUPLICATE_COLUMN, message, column)
        if column is not None:
            column_indexes.setdefault(column, index)
    return column_indexes


def _match_column(cell: Cell) -> ImportColumn | None:
    if not cell:
        return None
    text = unicodedata.normalize("NFKC", str(cell)).lower()
    header = HEADER_ANNOTATION.sub("", HEADER_PUNCTUATION.sub("", text))
    for column, pattern in HEADER_PATTERNS.items():
        if pattern.fullmatch(header):
            return column
    return None
