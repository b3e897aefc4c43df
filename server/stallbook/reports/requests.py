"""Path and query parameters of the report routes."""

from datetime import date
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from stallbook.schemas import ApiModel, Identifier
from stallbook.spreadsheets.languages import Language

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
# Date arithmetic overflows near the years 1 and 9999.
MIN_YEAR = 1900
MAX_YEAR = 2999


def check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year={value.year} is outside {MIN_YEAR} to {MAX_YEAR}")
    return value


TradingDate = Annotated[date, AfterValidator(check_year)]


class ReportTab(StrEnum):
    SALES = "sales"
    UNPAID = "unpaid"
    PAID = "paid"
    REPAYMENTS = "repayments"
    DEPOSITS = "deposits"
    CORRECTIONS = "corrections"


class DateRange(ApiModel):
    """Inclusive trading dates; an omitted date leaves that end open."""

    from_date: TradingDate | None = Field(default=None, alias="from")
    to_date: TradingDate | None = Field(default=None, alias="to")

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.from_date and self.to_date and self.from_date > self.to_date:
            raise ValueError(f"from={self.from_date} is after to={self.to_date}")
        return self


class ReportFilter(DateRange):
    buyer: UUID | None = None
    clerk: UUID | None = None
    truckload: UUID | None = None
    receipt_no: Identifier | None = None


class ReportQuery(ReportFilter):
    cursor: str | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class ReportExportQuery(ReportFilter):
    language: Language = Language.ZH


class StatementExportQuery(DateRange):
    language: Language = Language.ZH
