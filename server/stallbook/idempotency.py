"""The result of a create that is idempotent by `clientId`."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Generic, TypeVar

RowT = TypeVar("RowT")


@dataclass(frozen=True)
class CreateResult(Generic[RowT]):
    row: RowT
    is_new: bool

    @property
    def status_code(self) -> int:
        return HTTPStatus.CREATED if self.is_new else HTTPStatus.OK
