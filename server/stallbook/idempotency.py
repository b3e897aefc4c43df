"""The result of a create that is idempotent by `clientId`."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Any, Generic, TypeVar

RowT = TypeVar("RowT")


@dataclass(frozen=True)
class CreateResult(Generic[RowT]):
    row: RowT
    is_new: bool

    @property
    def status_code(self) -> int:
        return HTTPStatus.CREATED if self.is_new else HTTPStatus.OK


def describe_repeat_response(model: type) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument that documents the 200 response of a create route."""
    return {200: {"model": model, "description": "`clientId` is already stored; nothing changed"}}
