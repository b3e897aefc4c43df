"""Reads comma-, semicolon- or tab-separated text in UTF-8 or GBK."""

import csv
import io
import re
from collections.abc import Iterator

import charset_normalizer

from stallbook.imports.errors import build_file_error
from stallbook.imports.headers import count_known_headers
from stallbook.imports.schemas import ImportFileErrorReason
from stallbook.imports.sheets import RowConverter, Sheet

# GB18030 is a superset of GBK.
ENCODINGS = ["utf_8", "gb18030"]
DELIMITERS = [",", ";", "\t"]
DELIMITER_SAMPLE_LENGTH = 10_000
# Exports write ="013800" so that a spreadsheet keeps the value as text.
TEXT_FORMULA = re.compile(r'^="([^"]*)"$')


def read_csv(content: bytes) -> list[Sheet]:
    text = _decode_text(content)
    try:
        rows = RowConverter().convert_rows(_iterate_values(text))
    except csv.Error as error:
        message = f"file is not valid CSV: {error}"
        raise build_file_error(ImportFileErrorReason.UNREADABLE, message) from error
    return [Sheet(name="", rows=rows, is_delimited_text=True)]


def _decode_text(content: bytes) -> str:
    # The default threshold rejects valid text that has many symbols or rare characters.
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1.0).best()
    if match is None:
        raise build_file_error(
            ImportFileErrorReason.UNSUPPORTED_FORMAT,
            "file is not .xlsx, .xls, or text in UTF-8 or GBK",
        )
    return str(match)


def _iterate_values(text: str) -> Iterator[list[str]]:
    lines = io.StringIO(text, newline="")
    # Without `strict`, an unclosed quote merges all later rows into one cell.
    reader = csv.reader(lines, delimiter=_find_delimiter(text), skipinitialspace=True, strict=True)
    for values in reader:
        yield [TEXT_FORMULA.sub(r"\1", value) for value in values]


def _find_delimiter(text: str) -> str:
    """Find the delimiter that splits one of the first lines into the most known headers."""
    lines = text[:DELIMITER_SAMPLE_LENGTH].splitlines()

    def count_headers(delimiter: str) -> int:
        rows = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
        return max(map(count_known_headers, rows), default=0)

    return max(DELIMITERS, key=count_headers)
