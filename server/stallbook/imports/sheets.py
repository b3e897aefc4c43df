"""The rows of text to which every file format is converted."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime

from stallbook.imports.errors import build_file_error
from stallbook.imports.limits import MAX_CELL_COUNT, MAX_CHARACTER_COUNT, MAX_SHEET_ROW_COUNT
from stallbook.imports.schemas import ImportFileErrorReason

ZERO_WIDTH_CHARACTERS = re.compile(r"[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
SPACES_AND_CONTROL_CHARACTERS = re.compile(r"[\s\x00-\x1f\x7f-\x9f\ud800-\udfff]+")


@dataclass(frozen=True)
class UnevaluatedFormula:
    """A formula that was saved without its result."""

    text: str

    def __str__(self) -> str:
        return self.text


Cell = str | UnevaluatedFormula


@dataclass(frozen=True, slots=True)
class SheetRow:
    number: int
    cells: list[Cell]

    def get_cell(self, index: int | None) -> Cell:
        return self.cells[index] if index is not None and index < len(self.cells) else ""


@dataclass(frozen=True)
class Sheet:
    """`rows` omits empty rows."""

    name: str
    rows: list[SheetRow]
    is_delimited_text: bool = False


class RowConverter:
    """Converts the rows of one file, and refuses the file as soon as it is too large."""

    def __init__(self) -> None:
        self._cell_count = 0
        self._character_count = 0

    def convert_rows(self, value_rows: Iterable[Iterable[object]]) -> list[SheetRow]:
        rows = []
        for number, values in enumerate(value_rows, start=1):
            cells = []
            for value in values:
                self._count_characters(value)
                cells.append(_convert_value(value))
            self._cell_count += len(cells)
            check_sheet_size(number, self._cell_count)
            if any(cells):
                rows.append(SheetRow(number, cells))
        return rows

    def _count_characters(self, value: object) -> None:
        if isinstance(value, Cell):
            self._character_count += len(str(value))
        if self._character_count > MAX_CHARACTER_COUNT:
            raise build_file_error(
                ImportFileErrorReason.SHEET_TOO_LARGE,
                f"characterCount={self._character_count} exceeds {MAX_CHARACTER_COUNT}",
            )


def check_sheet_size(row_count: int, cell_count: int) -> None:
    if row_count > MAX_SHEET_ROW_COUNT or cell_count > MAX_CELL_COUNT:
        raise build_file_error(
            ImportFileErrorReason.SHEET_TOO_LARGE,
            f"rowCount={row_count} exceeds {MAX_SHEET_ROW_COUNT}"
            f" or cellCount={cell_count} exceeds {MAX_CELL_COUNT}",
        )


def _convert_value(value: object) -> Cell:
    match value:
        case None | "":
            return ""
        case UnevaluatedFormula():
            return value
        case datetime():
            return value.date().isoformat()
        case float():
            # Six decimals remove the binary rounding error of a formula such as 1000.1 - 1000.
            return f"{value:.6f}".rstrip("0").rstrip(".")
        case _:
            text = ZERO_WIDTH_CHARACTERS.sub("", str(value))
            return SPACES_AND_CONTROL_CHARACTERS.sub(" ", text).strip()
