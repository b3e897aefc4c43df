"""Faults of a whole import file, and of one cell."""

from stallbook.errors import ImportFileInvalidError
from stallbook.imports.schemas import (
    ImportColumn,
    ImportErrorCode,
    ImportFileErrorDetails,
    ImportFileErrorReason,
)


class CellValueError(ValueError):
    def __init__(self, code: ImportErrorCode) -> None:
        super().__init__(code)
        self.code = code


def build_file_error(
    reason: ImportFileErrorReason, message: str, column: ImportColumn | None = None
) -> ImportFileInvalidError:
    details = ImportFileErrorDetails(reason=reason, column=column)
    return ImportFileInvalidError(message, details.model_dump(mode="json"))
