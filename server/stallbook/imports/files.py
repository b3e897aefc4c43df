"""Chooses the reader by the file's signature, because a shared file often loses its extension."""

from stallbook.errors import ImportFileInvalidError, PayloadTooLargeError
from stallbook.imports.csv_reader import read_csv
from stallbook.imports.errors import build_file_error
from stallbook.imports.limits import MAX_FILE_BYTES
from stallbook.imports.schemas import ImportFileErrorReason
from stallbook.imports.sheets import Sheet
from stallbook.imports.xls_reader import read_xls
from stallbook.imports.xlsx_reader import read_xlsx

XLSX_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"


def read_sheets(content: bytes) -> list[Sheet]:
    if len(content) > MAX_FILE_BYTES:
        raise PayloadTooLargeError(
            f"file exceeds maxBytes={MAX_FILE_BYTES}", {"maxBytes": MAX_FILE_BYTES}
        )
    if content.startswith((XLSX_SIGNATURE, XLS_SIGNATURE)):
        return _read_workbook(content)
    return read_csv(content)


def _read_workbook(content: bytes) -> list[Sheet]:
    try:
        return read_xlsx(content) if content.startswith(XLSX_SIGNATURE) else read_xls(content)
    except ImportFileInvalidError:
        raise
    # zipfile, openpyxl and xlrd raise many unrelated exception types for a damaged file.
    except Exception as error:
        message = f"workbook is damaged or encrypted: {type(error).__name__}"
        raise build_file_error(ImportFileErrorReason.UNREADABLE, message) from error
