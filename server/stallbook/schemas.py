"""The base model and field types of every request and response."""

from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, JsonValue, StringConstraints
from pydantic.alias_generators import to_camel

from stallbook.errors import ErrorCode
from stallbook.ledger import limits
from stallbook.ledger.enums import PaymentMethod


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
    )


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    details: dict[str, JsonValue]


def reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text contains U+0000")
    return text


def constrain_length(min_length: int, max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


WITHOUT_NUL = AfterValidator(reject_nul)

Name = Annotated[str, constrain_length(1, limits.MAX_NAME_LENGTH), WITHOUT_NUL]
Phone = Annotated[str, constrain_length(0, limits.MAX_NAME_LENGTH), WITHOUT_NUL]
Unit = Annotated[str, constrain_length(1, limits.MAX_UNIT_LENGTH), WITHOUT_NUL]
Note = Annotated[str, constrain_length(0, limits.MAX_NOTE_LENGTH), WITHOUT_NUL]
Reason = Annotated[str, constrain_length(1, limits.MAX_NOTE_LENGTH), WITHOUT_NUL]
Identifier = Annotated[str, constrain_length(1, limits.MAX_IDENTIFIER_LENGTH), WITHOUT_NUL]

Fen = Annotated[int, Field(strict=True, ge=0, le=limits.MAX_AMOUNT)]
PositiveFen = Annotated[int, Field(strict=True, ge=1, le=limits.MAX_AMOUNT)]
SignedFen = Annotated[int, Field(strict=True, ge=-limits.MAX_AMOUNT, le=limits.MAX_AMOUNT)]

Quantity = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,6}(\.[0-9]{1,3})?$")]

CashOrTransfer = Literal[PaymentMethod.CASH, PaymentMethod.TRANSFER]
