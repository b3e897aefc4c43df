"""Writes one .xlsx worksheet row by row, in constant memory."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from enum import Enum, StrEnum, auto
from typing import IO

import xlsxwriter

from stallbook.ledger.trading_days import CHINA_TIME_ZONE
from stallbook.spreadsheets.languages import Label, Language

FEN_PER_YUAN = 100

CellValue = str | Label | int | date | None


class NumberFormat(StrEnum):
    TEXT = "@"
    INTEGER = "0"
    MONEY = "#,##0.00"
    DATE = "yyyy-mm-dd"
    DATE_TIME = "yyyy-mm-dd hh:mm"


class RowStyle(Enum):
    NORMAL = auto()
    TITLE = auto()
    HEADER = auto()
    VOID = auto()
    TOTAL = auto()


STYLE_PROPERTIES: dict[RowStyle, dict[str, object]] = {
    RowStyle.NORMAL: {},
    RowStyle.TITLE: {"bold": True, "font_size": 14},
    RowStyle.HEADER: {"bold": True, "font_color": "#1f3a89", "bg_color": "#e6ecfd"},
    RowStyle.VOID: {"font_strikeout": True, "font_color": "#566074"},
    RowStyle.TOTAL: {"bold": True, "top": 1},
}


@dataclass(frozen=True)
class SheetColumn:
    """A MONEY column takes fen and shows yuan. `width` counts characters."""

    header: Label
    number_format: NumberFormat = NumberFormat.TEXT
    width: int = 16


class SheetWriter:
    """Every method blocks, so call it in a worker thread."""

    def __init__(self, output: IO[bytes], temporary_directory: str, language: Language) -> None:
        self.language = language
        self._workbook = xlsxwriter.Workbook(
            output, {"constant_memory": True, "tmpdir": temporary_directory}
        )
        self._formats = {
            (style, number_format): self._workbook.add_format(
                properties | {"num_format": number_format, "align": _get_alignment(number_format)}
            )
            for style, properties in STYLE_PROPERTIES.items()
            for number_format in NumberFormat
        }

    def start_sheet(self, name: Label, columns: Sequence[SheetColumn]) -> None:
        self._sheet = self._workbook.add_worksheet(name.get_text(self.language))
        self._columns = columns
        self._row_index = 0
        for index, column in enumerate(columns):
            cell_format = self._formats[RowStyle.NORMAL, column.number_format]
            self._sheet.set_column(index, index, column.width, cell_format)

    def write_caption(self, text: str | Label, style: RowStyle = RowStyle.NORMAL) -> None:
        self._write_cell(0, text, style, NumberFormat.TEXT)
        self._row_index += 1

    def write_header(self) -> None:
        self.write_row([column.header for column in self._columns], RowStyle.HEADER)
        self._sheet.freeze_panes(self._row_index, 0)

    def write_row(self, values: Sequence[CellValue], style: RowStyle = RowStyle.NORMAL) -> None:
        for index, (column, value) in enumerate(zip(self._columns, values, strict=True)):
            self._write_cell(index, value, style, column.number_format)
        self._row_index += 1

    def close(self) -> None:
        self._workbook.close()

    def _write_cell(
        self, column_index: int, value: CellValue, style: RowStyle, number_format: NumberFormat
    ) -> None:
        if value is None or value == "":
            return
        position = (self._row_index, column_index)
        cell_format = self._formats[style, number_format]
        match value:
            case int() if number_format is NumberFormat.MONEY:
                self._sheet.write_number(*position, value / FEN_PER_YUAN, cell_format)
            case int():
                self._sheet.write_number(*position, value, cell_format)
            case Label():
                self._sheet.write_string(*position, value.get_text(self.language), cell_format)
            case str() if value.startswith("<r>") and value.endswith("</r>"):
                # write_string would copy this text into the XML without escaping it.
                self._sheet.write_rich_string(*position, "<", "r", value[2:], cell_format)
            case str():
                self._sheet.write_string(*position, value, cell_format)
            case datetime():
                local_time = value.astimezone(CHINA_TIME_ZONE).replace(tzinfo=None)
                self._sheet.write_datetime(*position, local_time, cell_format)
            case date():
                self._sheet.write_datetime(*position, value, cell_format)


def _get_alignment(number_format: NumberFormat) -> str:
    return "right" if number_format is NumberFormat.MONEY else "left"
